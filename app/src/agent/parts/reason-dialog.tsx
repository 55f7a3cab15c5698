import { reason } from '@resort-taxi/domain/contract/fields.ts';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useText } from '../../text/language.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { FormDialog } from './form-dialog.tsx';
import { partsText } from './text.ts';

interface ReasonDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isReasonOptional?: boolean;
  /** The dialog closes when the promise resolves, and shows the error when it rejects. */
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
  /** Extra content above the reason field. */
  children?: ReactNode;
}

/** Confirms an agent's action and collects the reason for the audit log. */
export function ReasonDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  isReasonOptional,
  onConfirm,
  onClose,
  children,
}: ReasonDialogProps): ReactNode {
  const text = useText(partsText);
  const [error, setError] = useState<Error | null>(null);
  const form = useFormik({
    initialValues: { reason: '' },
    validate: validateWith(z.object({ reason: isReasonOptional ? reason : reason.min(1) }), {
      reason: text.reasonMissing,
    }),
    onSubmit: (values) => {
      setError(null);
      return onConfirm(values.reason.trim()).then(onClose, setError);
    },
  });
  const submitForm = (): void => {
    if (!form.isSubmitting) void form.submitForm();
  };
  return (
    <FormDialog
      title={title}
      message={message}
      onClose={onClose}
      submitLabel={confirmLabel}
      isDestructive={isDestructive}
      request={{ isPending: form.isSubmitting, error }}
      onSubmit={submitForm}
    >
      {children}
      <FormikProvider value={form}>
        <FormField
          name="reason"
          label={isReasonOptional ? text.optionalReason : text.reason}
          hint={text.reasonHint}
          maxLength={reason.maxLength ?? undefined}
          autoFocus={!children}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </FormikProvider>
    </FormDialog>
  );
}
