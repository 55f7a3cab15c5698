import {
  boardRoutes,
  type AttentionItem,
  type TripSummary,
} from '@resort-taxi/domain/contract/board.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../../sync/use-read.ts';
import { useText } from '../../../text/language.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Card } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { uiText } from '../../../ui/ui-text.ts';
import { ActionButton } from '../../parts/action-button.tsx';
import { AssignCabDialog } from '../../trips/actions/assign-cab-dialog.tsx';
import { AttentionCard } from './attention-card.tsx';
import { AttentionList } from './attention-list.tsx';
import { ClearItemDialog } from './clear-item-dialog.tsx';
import { attentionText } from './text.ts';

/** Owns the dialogs, so that they stay open when a more urgent item displaces their card. */
export function AttentionStrip(): ReactNode {
  const text = useText(attentionText);
  const { tryAgain } = useText(uiText);
  const { data, error, refetch } = useRead(boardRoutes.listAttention, {});
  const [itemToClear, setItemToClear] = useState<AttentionItem | null>(null);
  const [tripToAssign, setTripToAssign] = useState<TripSummary | null>(null);
  if (!data) {
    const retryButton = <ActionButton label={tryAgain} onPress={() => void refetch()} />;
    return error && <Banner title={text.loadFailed} action={retryButton} />;
  }
  return (
    <>
      {data.totalCount === 0 ? (
        <Card variant="outlined">
          <Row gap="md">
            <IconTile icon={CircleCheck} tone="ok" size={40} />
            <Text variant="secondary" weight={600}>
              {text.allClear}
            </Text>
          </Row>
        </Card>
      ) : (
        <AttentionList
          {...data}
          renderItem={(item) => (
            <AttentionCard item={item} onAssignCab={setTripToAssign} onClear={setItemToClear} />
          )}
        />
      )}
      {itemToClear && <ClearItemDialog item={itemToClear} onClose={() => setItemToClear(null)} />}
      {tripToAssign && (
        <AssignCabDialog trip={tripToAssign} onClose={() => setTripToAssign(null)} />
      )}
    </>
  );
}
