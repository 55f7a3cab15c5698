import { reason } from '@resort-taxi/domain/contract/fields.ts';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { FormField } from '../../ui/form.tsx';
import { partsText } from './text.ts';
import type { ReasonForm, ReasonValues } from './use-reason-form.ts';

interface ReasonFieldProps {
  reasonForm: Pick<ReasonForm<ReasonValues>, 'isReasonOptional' | 'submitForm'>;
  autoFocus?: boolean;
}

/** The reason for the audit log. It is a dialog's last field, so Enter submits the form. */
export function ReasonField({ reasonForm, autoFocus }: ReasonFieldProps): ReactNode {
  const text = useText(partsText);
  return (
    <FormField
      name="reason"
      label={reasonForm.isReasonOptional ? text.optionalReason : text.reason}
      hint={text.reasonHint}
      size="desktop"
      maxLength={reason.maxLength ?? undefined}
      autoFocus={autoFocus}
      enterKeyHint="done"
      onSubmitEditing={reasonForm.submitForm}
    />
  );
}
