import { accountRoutes, nameField } from '@resort-taxi/domain/contract/accounts.ts';
import { useFormik, type FormikContextType } from 'formik';
import { useQueuedWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { validateWith } from '../ui/form.tsx';
import { accountText } from './text.ts';

export type NameFormState = FormikContextType<{ name: string }>;

export function useNameForm(initialName: string, onSaved?: () => void): NameFormState {
  const text = useText(accountText);
  const update = useQueuedWrite(accountRoutes.updateMe);
  return useFormik({
    initialValues: { name: initialName },
    validate: validateWith(accountRoutes.updateMe.body, { name: text.nameMissing }),
    onSubmit: ({ name }) =>
      update.mutate({ body: { name: nameField.parse(name) } }, { onSuccess: onSaved }),
  });
}
