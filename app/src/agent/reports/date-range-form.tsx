import { addDays, getMonthRange } from '@resort-taxi/domain/calendar.ts';
import { dateRangeSchema, type DateRange } from '@resort-taxi/domain/contract/reports.ts';
import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../text/language.tsx';
import { DateField } from '../../ui/date-field/date-field.tsx';
import { validateWith } from '../../ui/form.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { FilterChips } from '../parts/filter-chips.tsx';
import { reportText } from './text.ts';

/** A year typed digit by digit passes through 0002, 0020 and 0202, which must not be queried. */
const MIN_DATE = '2000-01-01';
const formSchema = dateRangeSchema.refine(({ from }) => from >= MIN_DATE, { path: ['from'] });

const presetNames = ['today', 'lastSevenDays', 'thisMonth', 'lastMonth', 'thisYear'] as const;
type PresetName = (typeof presetNames)[number];

function getPresetRanges(today: string): Record<PresetName, DateRange> {
  const year = today.slice(0, 4);
  return {
    today: { from: today, to: today },
    lastSevenDays: { from: addDays(today, -6), to: today },
    thisMonth: getMonthRange(today),
    lastMonth: getMonthRange(today, -1),
    thisYear: { from: `${year}-01-01`, to: `${year}-12-31` },
  };
}

interface DateRangeFormProps {
  today: string;
  range: DateRange;
  /** Called with valid ranges only. */
  onChange: (range: DateRange) => void;
}

export function DateRangeForm({ today, range, onChange }: DateRangeFormProps): ReactNode {
  const text = useText(reportText);
  const { isWide } = useBreakpoints();
  const [isCustom, setCustom] = useState(false);
  const form = useFormik({
    initialValues: range,
    enableReinitialize: true,
    validate: validateWith(formSchema, { from: text.fromInvalid, to: text.toInvalid }),
    onSubmit: (values) => onChange(values),
  });
  const presetRanges = getPresetRanges(today);
  const selectedPreset = presetNames.find(
    (name) =>
      presetRanges[name].from === form.values.from && presetRanges[name].to === form.values.to,
  );

  function submitRange(values: DateRange): void {
    void form.setValues(values).then(form.submitForm);
  }

  function selectOption(name: PresetName | 'custom'): void {
    setCustom(name === 'custom');
    if (name !== 'custom') submitRange(presetRanges[name]);
  }

  const selectedOption = isCustom ? 'custom' : (selectedPreset ?? 'custom');
  // A phone hides the fields behind the "custom" option, to leave room for the report.
  const showsFields = isWide || selectedOption === 'custom';
  const optionNames = isWide ? presetNames : ([...presetNames, 'custom'] as const);
  return (
    <Row wrap gap="md" align="flex-end" justify="space-between">
      <FilterChips
        label={text.dates}
        options={optionNames.map((name) => ({ value: name, label: text.presets[name] }))}
        value={selectedOption}
        onChange={selectOption}
      />
      {showsFields && (
        <Row wrap gap="md" align="flex-start" style={!isWide && styles.fullWidth}>
          {(['from', 'to'] as const).map((name) => (
            <Column key={name} style={isWide ? styles.field : styles.fullWidth}>
              <DateField
                size="desktop"
                label={text[name]}
                min={MIN_DATE}
                value={form.values[name]}
                error={form.errors[name]}
                onChange={(date) => submitRange({ ...form.values, [name]: date })}
              />
            </Column>
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { minWidth: 170 },
  fullWidth: { width: '100%' },
});
