export interface PickerInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm on the town's clocks. Empty while nothing is selected. */
  value: string;
  onChange: (value: string) => void;
  /** Inclusive bounds of a date, as YYYY-MM-DD. Browsers still accept a typed date outside them. */
  min?: string;
  max?: string;
  size: 'phone' | 'desktop';
  isInvalid: boolean;
  /** This and `onSubmit`, which Enter calls, apply in a browser only. */
  autoFocus?: boolean;
  onSubmit?: () => void;
}
