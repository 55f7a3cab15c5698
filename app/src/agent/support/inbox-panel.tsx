import {
  REPLY_WARNING_MINUTES,
  supportRoutes,
  threadStatuses,
  type ThreadStatus,
  type ThreadSummary,
} from '@resort-taxi/domain/contract/support.ts';
import { MINUTE, secondsBetween } from '@resort-taxi/domain/time.ts';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { supportText } from '../../support/text.ts';
import { ThreadList } from '../../support/thread-list.tsx';
import type { ThreadRowContent } from '../../support/thread-row.tsx';
import { useNow } from '../../sync/use-now.ts';
import { usePages, useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Divider } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { FilterChips, type FilterOption } from '../parts/filter-chips.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { partsText } from '../parts/text.ts';
import { inboxText } from './text.ts';

const WAIT_REFRESH_MS = 5000;

type InboxFilter = ThreadStatus | 'all';

interface InboxPanelProps {
  selectedId?: string;
  filter: InboxFilter;
  onFilterChange: (filter: InboxFilter) => void;
  onOpen: (threadId: string) => void;
}

function useInboxRows(threads: ThreadSummary[]): ThreadRowContent[] {
  const text = useText(inboxText);
  const { categories, trip } = useText(supportText);
  const { roles } = useText(partsText);
  const format = useFormat();
  const now = useNow(WAIT_REFRESH_MS);

  function getStatus({ status, waitingSince }: ThreadSummary): ThreadRowContent['status'] {
    if (!waitingSince) {
      return { label: text.statuses[status], tone: status === 'answered' ? 'ok' : 'neutral' };
    }
    const waitSeconds = secondsBetween(new Date(waitingSince), new Date(now));
    return {
      label: text.waiting(format.wait(waitSeconds)),
      tone: waitSeconds >= REPLY_WARNING_MINUTES * MINUTE ? 'danger' : 'warn',
    };
  }

  function getCaption({ category, customer, tripNumber }: ThreadSummary): string {
    const tripLabel = tripNumber === null ? null : trip(tripNumber);
    return joinDetails(categories[category], roles[customer.role], tripLabel);
  }

  return threads.map((thread) => ({
    id: thread.id,
    category: thread.category,
    title: thread.customer.name,
    status: getStatus(thread),
    preview: thread.lastMessage.text,
    caption: getCaption(thread),
    isHighlighted: thread.status === 'open',
  }));
}

export function InboxPanel({
  selectedId,
  filter,
  onFilterChange,
  onOpen,
}: InboxPanelProps): ReactNode {
  const text = useText(inboxText);
  const unansweredCount = useRead(supportRoutes.unanswered, {}).data?.threadCount;
  const status = filter === 'all' ? undefined : filter;
  const threads = usePages(supportRoutes.list, { query: { status } });
  const rows = useInboxRows(threads.items);
  const options: FilterOption<InboxFilter>[] = [
    { value: 'all', label: text.all },
    ...threadStatuses.map((value) => ({
      value,
      label: text.statuses[value],
      count: value === 'open' ? unansweredCount : undefined,
    })),
  ];

  return (
    <Panel
      fill
      flush
      actions={
        <FilterChips
          label={text.filter}
          options={options}
          value={filter}
          onChange={onFilterChange}
        />
      }
    >
      <Divider />
      <ThreadList
        key={filter}
        rows={rows}
        query={threads}
        selectedId={selectedId}
        empty={<EmptyState icon={Inbox} title={text.noThreads} message={text.noThreadsHint} />}
        onOpen={onOpen}
      />
    </Panel>
  );
}
