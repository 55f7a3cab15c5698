import type { AttentionItem } from '@resort-taxi/domain/contract/board.ts';
import type { ReactNode } from 'react';
import { useIsReconnecting } from '../../sync/use-connection.ts';
import { useText } from '../../text/language.tsx';
import { ReconnectingBanner } from '../../trip/reconnecting-banner.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Column } from '../../ui/layout.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { EmergencyBanner } from '../board/attention/emergency-banner.tsx';
import { shellText } from './text.ts';
import { useFailedRefresh } from './use-failed-refresh.ts';

/** The banners above every console page. */
export function ConsoleBanners({ emergency }: { emergency?: AttentionItem }): ReactNode {
  const text = useText(shellText);
  const { isWide } = useBreakpoints();
  const isReconnecting = useIsReconnecting();
  const hasFailedRefresh = useFailedRefresh();
  if (!emergency && !isReconnecting && !hasFailedRefresh) return null;
  return (
    <Column
      gap="sm"
      style={{ paddingTop: space.md, paddingHorizontal: isWide ? space.xl : space.md }}
    >
      {emergency && <EmergencyBanner key={emergency.id} item={emergency} />}
      <ReconnectingBanner message={text.offlineHint} />
      {hasFailedRefresh && !isReconnecting && (
        <Banner title={text.refreshFailed} message={text.refreshFailedHint} />
      )}
    </Column>
  );
}
