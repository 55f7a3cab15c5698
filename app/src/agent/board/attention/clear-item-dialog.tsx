import { boardRoutes, type AttentionItem } from '@resort-taxi/domain/contract/board.ts';
import type { ReactNode } from 'react';
import { useWrite } from '../../../sync/use-write.ts';
import { useText } from '../../../text/language.tsx';
import { ReasonDialog } from '../../parts/reason-dialog.tsx';
import { attentionText } from './text.ts';
import { useItemDescription } from './use-item-description.ts';

interface ClearItemDialogProps {
  item: AttentionItem;
  onClose: () => void;
}

export function ClearItemDialog({ item, onClose }: ClearItemDialogProps): ReactNode {
  const text = useText(attentionText);
  const { title } = useItemDescription(item);
  const clear = useWrite(boardRoutes.clearAttention);
  return (
    <ReasonDialog
      draftKey={`clear-attention-${item.id}`}
      title={title}
      message={text.clearHint}
      confirmLabel={text.clear}
      isReasonOptional={item.kind !== 'emergency'}
      onConfirm={(reason) => clear.mutateAsync({ params: { id: item.id }, body: { reason } })}
      onClose={onClose}
    />
  );
}
