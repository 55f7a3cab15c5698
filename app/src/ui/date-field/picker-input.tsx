import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getTownTime, townDate, townInstant } from '@resort-taxi/domain/time.ts';
import { useCalendars } from 'expo-localization';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useFormat } from '../../text/format.ts';
import { Icon } from '../icon.tsx';
import { Text } from '../text.tsx';
import { useTheme } from '../theme.ts';
import { radius, space } from '../tokens.ts';
import { Touchable } from '../touchable.tsx';
import type { PickerInputProps } from './picker-input-props.ts';
import { fromPickerDate, toPickerDate } from './picker-value.ts';

/** Opens Android's picker dialog, or expands iOS's picker below the field. */
export function PickerInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  size,
  isInvalid,
}: PickerInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const format = useFormat();
  const [{ uses24hourClock }] = useCalendars();
  const [isExpanded, setExpanded] = useState(false);

  const getPickerOptions = (selected: string) => ({
    mode,
    value: toPickerDate(mode, selected),
    minimumDate: min ? toPickerDate(mode, min) : undefined,
    maximumDate: max ? toPickerDate(mode, max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(fromPickerDate(mode, date)),
  });

  function openPicker(): void {
    Keyboard.dismiss();
    const selected = value || min || (mode === 'date' ? townDate : getTownTime)(new Date());
    if (Platform.OS === 'android') {
      const is24Hour = uses24hourClock ?? undefined;
      DateTimePickerAndroid.open({ ...getPickerOptions(selected), is24Hour });
      return;
    }
    // iOS reports only changes, so the value that its picker first shows must already be set.
    if (!value) onChange(selected);
    setExpanded(!isExpanded);
  }

  const valueText =
    value &&
    (mode === 'date'
      ? format.date(townInstant(value))
      : format.time(townInstant('2001-01-15', value)));
  const borderColor = colors[isInvalid ? 'danger' : isExpanded ? 'accent' : 'outline'];
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={[styles.box, styles[size], { borderColor, backgroundColor: colors.surface }]}
      >
        <Text variant={size === 'phone' ? 'row' : 'secondary'} weight={500}>
          {valueText}
        </Text>
        <Icon icon={mode === 'date' ? CalendarDays : Clock} color="muted" size={20} />
      </Touchable>
      {isExpanded && value ? (
        <DateTimePicker
          {...getPickerOptions(value)}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.accent}
          themeVariant={scheme}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    borderWidth: 1,
    borderRadius: radius.tile,
    paddingHorizontal: space.md,
  },
  phone: { minHeight: 56 },
  desktop: { minHeight: 44 },
});
