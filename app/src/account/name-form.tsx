import { accountRoutes, nameField } from '@resort-taxi/domain/contract/accounts.ts';
import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useQueuedWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { FormField, validateWith } from '../ui/form.tsx';
import { accountText } from './text.ts';

interface NameFormProps {
  name: string;
  hint?: string;
  submitLabel: string;
  onSaved?: () => void;
}

export function NameForm({ name, hint, submitLabel, onSaved }: NameFormProps): ReactNode {
  const text = useText(accountText);
  const update = useQueuedWrite(accountRoutes.updateMe);
  const form = useFormik({
    initialValues: { name },
    validate: validateWith(accountRoutes.updateMe.body, { name: text.nameMissing }),
    onSubmit: (typed) =>
      update.mutate({ body: { name: nameField.parse(typed.name) } }, { onSuccess: onSaved }),
  });
  const submit = (): void => void form.submitForm();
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
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} onPress={submit} />
    </FormikProvider>
  );
}
