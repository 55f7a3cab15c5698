import type { ReactNode } from 'react';
import { Column } from '../layout.tsx';
import { FieldError } from '../text-field.tsx';
import { Text } from '../text.tsx';
import { PickerInput } from './picker-input';
import type { PickerInputProps } from './picker-input-props.ts';

interface PickerFieldProps extends Omit<PickerInputProps, 'size' | 'isInvalid'> {
  size?: PickerInputProps['size'];
  error?: string | null;
}

function PickerField({ size = 'phone', error, ...input }: PickerFieldProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="secondary" weight={600} color="muted" aria-hidden>
        {input.label}
      </Text>
      <PickerInput {...input} size={size} isInvalid={Boolean(error)} />
      <FieldError message={error} />
    </Column>
  );
}

/** A town date as YYYY-MM-DD, whatever the device's time zone. */
export function DateField(props: Omit<PickerFieldProps, 'mode'>): ReactNode {
  return <PickerField mode="date" {...props} />;
}

/** A town time as HH:mm, whatever the device's time zone. */
export function TimeField(props: Omit<PickerFieldProps, 'mode' | 'min' | 'max'>): ReactNode {
  return <PickerField mode="time" {...props} />;
}
