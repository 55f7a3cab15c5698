import { MAX_ADVANCE_SECONDS } from '@resort-taxi/domain/reservations/schedule.ts';
import { addSeconds, MINUTE, townDate } from '@resort-taxi/domain/time.ts';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useNow } from '../sync/use-now.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Card } from '../ui/card.tsx';
import { DateField, TimeField } from '../ui/date-field/date-field.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { SegmentedControl } from '../ui/segmented-control.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { createSchedule, scheduleModes, type PickupPlan, type Schedule } from './schedule.ts';
import { scheduleText } from './text.ts';

const QUARTER_HOUR_MS = 15 * MINUTE * 1000;

interface ScheduleFieldsProps {
  value: Schedule;
  plan: PickupPlan;
  onChange: (schedule: Schedule) => void;
  /** False when changing a reservation, which always has a time. */
  allowsNow: boolean;
  size?: 'phone' | 'desktop';
  onSubmit?: () => void;
}

/** The first quarter hour that is at least an hour away. */
export function suggestSchedule(mode: Schedule['mode'], nowMs: number): Schedule {
  return createSchedule(mode, new Date((Math.ceil(nowMs / QUARTER_HOUR_MS) + 4) * QUARTER_HOUR_MS));
}

export function ScheduleFields({
  value,
  plan,
  onChange,
  allowsNow,
  ...fieldProps
}: ScheduleFieldsProps): ReactNode {
  const text = useText(scheduleText);
  const format = useFormat();
  const now = new Date(useNow(10_000));
  const modes = scheduleModes.filter((mode) => allowsNow || mode !== 'now');
  const { pickupAt, allowance } = plan;

  return (
    <Column gap="md">
      <SegmentedControl
        label={text.when}
        options={modes.map((mode) => ({ value: mode, label: text.modes[mode] }))}
        value={value.mode}
        onChange={(mode) =>
          onChange(value.date ? { ...value, mode } : suggestSchedule(mode, now.getTime()))
        }
      />
      {value.mode !== 'now' && (
        <Row wrap align="flex-start" gap="md">
          <Column style={styles.field}>
            <DateField
              {...fieldProps}
              // Saves the agent's keyboard several Tabs after leaving "Now".
              autoFocus={allowsNow && fieldProps.size === 'desktop'}
              label={text.date}
              value={value.date}
              min={townDate(now)}
              max={townDate(addSeconds(now, MAX_ADVANCE_SECONDS))}
              onChange={(date) => onChange({ ...value, date })}
            />
          </Column>
          <Column style={styles.field}>
            <TimeField
              {...fieldProps}
              label={text.time}
              value={value.time}
              onChange={(time) => onChange({ ...value, time })}
            />
          </Column>
        </Row>
      )}
      <FieldError message={plan.error} />
      {pickupAt && allowance && (
        <Card role="status" gap="xs">
          <Text variant="row">{text.pickupAt(format.dateTime(pickupAt))}</Text>
          <Text variant="secondary" color="muted">
            {text.allowance(
              format.duration(allowance.driveMinutes * MINUTE),
              format.duration(allowance.marginMinutes * MINUTE),
            )}{' '}
            {text.flightHint}
          </Text>
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // iOS expands its picker inside the field, which then needs the full width.
  field: { flexGrow: 1, flexBasis: Platform.OS === 'ios' ? '100%' : 160 },
});
