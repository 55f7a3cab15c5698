import { nameField } from '@resort-taxi/domain/contract/accounts.ts';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { FormField } from '../ui/form.tsx';
import { accountText } from './text.ts';
import type { NameFormState } from './use-name-form.ts';

interface NameFormProps {
  form: NameFormState;
  hint?: string;
  submitLabel: string;
}

export function NameForm({ form, hint, submitLabel }: NameFormProps): ReactNode {
  const text = useText(accountText);
  const submitForm = (): void => void form.submitForm();
  return (
    <FormikProvider value={form}>
      <FormField
        name="name"
        label={text.name}
        hint={hint}
        maxLength={nameField.maxLength ?? undefined}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </FormikProvider>
  );
}
