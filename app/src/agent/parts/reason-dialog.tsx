import { reason } from '@resort-taxi/domain/contract/fields.ts';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { FieldError } from '../../ui/text-field.tsx';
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
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const form = useFormik({
    initialValues: { reason: '' },
    validate: validateWith(z.object({ reason: isReasonOptional ? reason : reason.min(1) }), {
      reason: text.reasonMissing,
    }),
    onSubmit: (values) => {
      setErrorMessage(null);
      return onConfirm(values.reason.trim()).then(onClose, (error: Error) =>
        setErrorMessage(error.message),
      );
    },
  });
  const submitForm = (): void => {
    if (!form.isSubmitting) void form.submitForm();
  };
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            size="compact"
            busy={form.isSubmitting}
            onPress={submitForm}
          />
          <Button label={text.goBack} variant="secondary" size="compact" onPress={onClose} />
        </>
      }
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
      <FieldError message={errorMessage} />
    </Dialog>
  );
}
