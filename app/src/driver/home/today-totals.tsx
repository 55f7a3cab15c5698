import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { homeText } from './text.ts';

const UNKNOWN = '–';

export function TodayTotals({ isOnline }: { isOnline: boolean }): ReactNode {
  const text = useText(homeText);
  const format = useFormat();
  const { colors } = useTheme();
  // The time online grows with no word from the server.
  const today = useRead(driverRoutes.today, {}, { refetchInterval: isOnline && 60_000 }).data;
  const figures = [
    { name: text.trips, value: today?.trips },
    { name: text.driven, value: today && format.km(today.distanceKm) },
    { name: text.timeOnline, value: today && format.duration(today.onlineSeconds) },
  ];
  const divided = { borderLeftWidth: 1, borderColor: colors.line, paddingLeft: space.lg };

  return (
    <>
      <Column accessible>
        <Text variant="secondary" color="muted">
          {text.todaysFares}
        </Text>
        <Text variant="display">{today ? format.money(today.faresCents) : UNKNOWN}</Text>
      </Column>
      <Row wrap align="stretch">
        {figures.map(({ name, value }, index) => (
          <Column
            key={name}
            accessible
            style={[{ flexGrow: 1, minWidth: 64 }, index > 0 && divided]}
          >
            <Text variant="heading">{value ?? UNKNOWN}</Text>
            <Text variant="secondary" color="muted">
              {name}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}
