import type { PickerInputProps } from './picker-input-props.ts';

type Mode = PickerInputProps['mode'];

// Native pickers work in the device's zone. They are given a Date whose local fields equal the town
// value, so no offset is ever applied. Noon and this date avoid daylight-saving gaps.
const REFERENCE_DATE = '2001-01-15';
const REFERENCE_TIME = '12:00';

export function toPickerDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T${REFERENCE_TIME}` : `${REFERENCE_DATE}T${value}`);
}

export function fromPickerDate(mode: Mode, date: Date): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-')
    : [date.getHours(), date.getMinutes()].map(padNumber).join(':');
}
