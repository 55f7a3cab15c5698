import { reason } from '@resort-taxi/domain/contract/fields.ts';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useText } from '../../text/language.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { FormDialog, type FormDialogContent } from './form-dialog.tsx';
import { partsText } from './text.ts';
import { useDialogForm } from './use-dialog-form.ts';

interface ReasonDialogProps extends FormDialogContent {
  /** Identifies the action and its subject. See `useDialogForm`. */
  draftKey: string;
  confirmLabel: string;
  isReasonOptional?: boolean;
  /** The dialog closes when the promise resolves, and shows the error when it rejects. */
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an agent's action and collects the reason for the audit log, below `children`. */
export function ReasonDialog({
  draftKey,
  confirmLabel,
  isReasonOptional,
  onConfirm,
  onClose,
  children,
  ...content
}: ReasonDialogProps): ReactNode {
  const text = useText(partsText);
  const dialogForm = useDialogForm(draftKey, {
    initialValues: { reason: '' },
    validate: validateWith(z.object({ reason: isReasonOptional ? reason : reason.min(1) }), {
      reason: text.reasonMissing,
    }),
    onSubmit: (values) => onConfirm(values.reason.trim()),
    onClose,
  });
  return (
    <FormDialog {...content} dialogForm={dialogForm} submitLabel={confirmLabel}>
      {children}
      <FormField
        name="reason"
        label={isReasonOptional ? text.optionalReason : text.reason}
        hint={text.reasonHint}
        size="desktop"
        maxLength={reason.maxLength ?? undefined}
        autoFocus={!children}
        enterKeyHint="done"
        onSubmitEditing={dialogForm.submitForm}
      />
    </FormDialog>
  );
}
