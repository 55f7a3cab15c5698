import type { UseQueryResult } from '@tanstack/react-query';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../../sync/query-fallback.tsx';
import { useText } from '../../../text/language.tsx';
import { EmptyState } from '../../../ui/states.tsx';
import { reportText } from '../text.ts';

export function EmptyReport(): ReactNode {
  const text = useText(reportText);
  return <EmptyState icon={CalendarSearch} title={text.empty} message={text.emptyHint} />;
}

interface ReportContentProps<Data> {
  result: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a report's loading and failed states. */
export function ReportContent<Data>({ result, children }: ReportContentProps<Data>): ReactNode {
  return result.data === undefined ? <QueryFallback query={result} /> : children(result.data);
}
