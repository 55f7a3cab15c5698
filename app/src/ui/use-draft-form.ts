import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useFormik, type FormikConfig, type FormikValues } from 'formik';
import { useEffect, useEffectEvent } from 'react';

export type DraftForm<Values extends FormikValues> = ReturnType<typeof useFormik<Values>>;

const DRAFT_KEY_PREFIX = 'form-draft';

export function hasDrafts(client: QueryClient): boolean {
  return client.getQueriesData({ queryKey: [DRAFT_KEY_PREFIX] }).length > 0;
}

/**
 * A Formik form over stored data. It follows `initialValues` while it is unedited, and keeps
 * unsaved edits under `draftKey` when its screen is left. Call `resetForm` after a save.
 */
export function useDraftForm<Values extends FormikValues>(
  draftKey: string,
  config: FormikConfig<Values>,
): DraftForm<Values> {
  // Drafts live in the query client because signing out clears it.
  const client = useQueryClient();
  const queryKey = [DRAFT_KEY_PREFIX, draftKey];
  const form = useFormik({ ...config, onReset: () => client.removeQueries({ queryKey }) });

  const followStoredValues = useEffectEvent(() => {
    const isOutdated = JSON.stringify(form.initialValues) !== JSON.stringify(config.initialValues);
    if (isOutdated && !form.dirty) form.resetForm({ values: config.initialValues });
  });
  const restoreDraft = useEffectEvent(() => {
    client.setQueryDefaults([DRAFT_KEY_PREFIX], { gcTime: Infinity });
    const draft = client.getQueryData<Values>(queryKey);
    if (draft) void form.setValues(draft);
  });
  const storeDraft = useEffectEvent(() => {
    if (form.dirty) client.setQueryData<Values>(queryKey, form.values);
    else client.removeQueries({ queryKey });
  });

  useEffect(() => restoreDraft(), []);
  useEffect(() => storeDraft(), [form.values]);
  useEffect(() => followStoredValues(), [config.initialValues, form.dirty]);
  return form;
}
