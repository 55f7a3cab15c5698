import { reason } from '@resort-taxi/domain/contract/fields.ts';
import { z } from 'zod';
import { useText } from '../../text/language.tsx';
import { validateWith } from '../../ui/form.tsx';
import { partsText } from './text.ts';
import { useDialogForm, type DialogForm, type DialogFormConfig } from './use-dialog-form.ts';

export interface ReasonValues {
  reason: string;
}

interface ReasonFormConfig<Values> extends Omit<DialogFormConfig<Values>, 'validate'> {
  isReasonOptional?: boolean;
}

export interface ReasonForm<Values extends ReasonValues> extends DialogForm<Values> {
  isReasonOptional: boolean;
}

/** A `useDialogForm` that validates `reason`, and trims it for `onSubmit`. */
export function useReasonForm<Values extends ReasonValues>(
  draftKey: string,
  { isReasonOptional = false, onSubmit, ...config }: ReasonFormConfig<Values>,
): ReasonForm<Values> {
  const text = useText(partsText);
  const schema = z.object({ reason: isReasonOptional ? reason : reason.min(1) });
  const dialogForm = useDialogForm<Values>(draftKey, {
    ...config,
    validate: validateWith(schema, { reason: text.reasonMissing }),
    onSubmit: (values) => onSubmit({ ...values, reason: values.reason.trim() }),
  });
  return { ...dialogForm, isReasonOptional };
}
