import { settingsRoutes, type SettingsChange } from '@resort-taxi/domain/contract/settings.ts';
import type { FormikConfig, FormikValues } from 'formik';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useDraftForm, type DraftForm } from '../../ui/use-draft-form.ts';
import { settingsText } from './text.ts';

interface SettingsFormConfig<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validate'
> {
  toChange: (values: Values) => SettingsChange;
}

/** A form that saves one group of settings. */
export function useSettingsForm<Values extends FormikValues>(
  draftKey: string,
  { toChange, ...config }: SettingsFormConfig<Values>,
): { form: DraftForm<Values>; error: Error | null } {
  const text = useText(settingsText);
  const showToast = useToast();
  const update = useWrite(settingsRoutes.update);
  const form = useDraftForm(draftKey, {
    ...config,
    onSubmit: (values, { resetForm, setSubmitting }) =>
      update.mutate(
        { body: toChange(values) },
        {
          onSuccess() {
            resetForm({ values });
            showToast(text.saved);
          },
          onError: () => setSubmitting(false),
        },
      ),
  });
  return { form, error: update.error };
}
