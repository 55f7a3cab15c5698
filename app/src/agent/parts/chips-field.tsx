import { useField } from 'formik';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout.tsx';
import type { RadioOption } from '../../ui/radio-group.tsx';
import { Text } from '../../ui/text.tsx';
import { ChoiceChips } from './choice-chips.tsx';

interface ChipsFieldProps {
  name: string;
  label: string;
  options: readonly RadioOption<string>[];
}

/** A labelled single choice, bound to the surrounding Formik form. */
export function ChipsField({ name, label, options }: ChipsFieldProps): ReactNode {
  const [{ value }, , { setValue }] = useField<string>(name);
  return (
    <Column gap="xs">
      <Text variant="secondary" weight={600} color="muted" aria-hidden>
        {label}
      </Text>
      <ChoiceChips
        label={label}
        options={options}
        value={value}
        onChange={(selected) => void setValue(selected)}
      />
    </Column>
  );
}
