import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { town } from '@resort-taxi/domain/town.ts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';
import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useIsConnected } from '../../sync/use-connection.ts';
import { useNow } from '../../sync/use-now.ts';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Pill } from '../../ui/pill.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { NewBookingButton } from '../bookings/new-booking-button.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { AttentionStrip } from './attention/attention-strip.tsx';
import { BoardPanels } from './board-panels.tsx';
import { BoardSearch } from './board-search.tsx';
import { boardText } from './text.ts';

const SIDE_BY_SIDE_MIN_SIZE = { width: 1000, height: 600 };

export function BoardScreen(): ReactNode {
  const text = useText(boardText);
  const format = useFormat();
  const now = new Date(useNow(10_000));
  const isConnected = useIsConnected();
  const { isWide, isDesktop } = useBreakpoints();
  const { width, height } = useWindowDimensions();
  const isSideBySide =
    width >= SIDE_BY_SIDE_MIN_SIZE.width && height >= SIDE_BY_SIDE_MIN_SIZE.height;
  const { data: board, error, refetch } = useRead(boardRoutes.get, {});
  // Cached positions are stale, because none were streamed while the board was unmounted.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  return (
    <AgentPage
      title={text.title}
      badge={
        isConnected && !error ? (
          <Pill size="small" tone="ok" icon={Radio} label={text.live} />
        ) : (
          <Pill size="small" tone="warn" icon={CloudOff} label={text.connecting} />
        )
      }
      subtitle={joinDetails(isDesktop && town.name, format.dateTime(now))}
      search={isWide && <BoardSearch />}
      actions={<NewBookingButton />}
      scroll={!isSideBySide}
    >
      <AttentionStrip />
      {board ? (
        <BoardPanels {...board} isSideBySide={isSideBySide} />
      ) : (
        <QueryFallback query={{ error, refetch }} />
      )}
    </AgentPage>
  );
}
