import { getMonthRange } from '@resort-taxi/domain/calendar.ts';
import { reportRoutes } from '@resort-taxi/domain/contract/reports.ts';
import { townInstant } from '@resort-taxi/domain/time.ts';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useMe } from '../../sync/use-session.ts';
import { useTownDate } from '../../sync/use-town-date.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { StatementDetails } from './statement-details.tsx';
import { statementText } from './text.ts';

export function StatementScreen(): ReactNode {
  const text = useText(statementText);
  const format = useFormat();
  const today = useTownDate();
  const date = z.iso.date().catch(today).parse(useLocalSearchParams().month);
  const range = getMonthRange(date < today ? date : today);
  const isCurrentMonth = range.to >= today;
  const { id } = useMe();
  const {
    data: statement,
    error,
    refetch,
  } = useRead(reportRoutes.statement, { params: { id }, query: range });
  const changeMonth = (offset: number): void =>
    router.setParams({ month: getMonthRange(range.from, offset).from });

  return (
    <Screen title={text.statement} back="/driver-trips">
      <Row justify="space-between">
        <IconButton icon={ChevronLeft} label={text.previousMonth} onPress={() => changeMonth(-1)} />
        <Text variant="row" aria-live="polite">
          {format.month(townInstant(range.from))}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={text.nextMonth}
          disabled={isCurrentMonth}
          onPress={() => changeMonth(1)}
        />
      </Row>
      {statement && <StatementDetails statement={statement} range={range} />}
      {!statement && <QueryFallback query={{ error, refetch }} />}
    </Screen>
  );
}
