import type { FormikConfig, FormikValues } from 'formik';
import { useState } from 'react';
import { useDraftForm, type DraftForm } from '../../ui/use-draft-form.ts';

export interface DialogFormConfig<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validate'
> {
  /** The dialog closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (values: Values) => Promise<unknown>;
  onClose: () => void;
}

export interface DialogForm<Values extends FormikValues> {
  form: DraftForm<Values>;
  submitError: Error | null;
  /** Does nothing while a submission is pending. */
  submitForm: () => void;
  /** Also discards the draft. */
  closeDialog: () => void;
}

/**
 * The state of a FormDialog. If the dialog unmounts without `closeDialog`, as on the browser's Back
 * button, the next dialog with the same `draftKey` restores its values.
 */
export function useDialogForm<Values extends FormikValues>(
  draftKey: string,
  { onSubmit, onClose, ...config }: DialogFormConfig<Values>,
): DialogForm<Values> {
  const [submitError, setSubmitError] = useState<Error | null>(null);
  const form = useDraftForm(draftKey, {
    ...config,
    onSubmit(values) {
      setSubmitError(null);
      return onSubmit(values).then(closeDialog, setSubmitError);
    },
  });

  function submitForm(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  function closeDialog(): void {
    form.resetForm();
    onClose();
  }

  return { form, submitError, submitForm, closeDialog };
}
