import type { ReactNode } from 'react';
import { FormDialog, type FormDialogContent } from './form-dialog.tsx';
import { ReasonField } from './reason-field.tsx';
import { useReasonForm } from './use-reason-form.ts';

interface ReasonDialogProps extends FormDialogContent {
  /** Identifies the action and its subject. See `useDialogForm`. */
  draftKey: string;
  confirmLabel: string;
  isReasonOptional?: boolean;
  /** The dialog closes when the promise resolves, and shows the error when it rejects. */
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/**
 * Confirms an agent's action and collects the reason, below read-only `children`. A dialog with
 * other inputs calls `useReasonForm` itself, so that their values are part of the draft.
 */
export function ReasonDialog({
  draftKey,
  confirmLabel,
  isReasonOptional,
  onConfirm,
  onClose,
  children,
  ...content
}: ReasonDialogProps): ReactNode {
  const reasonForm = useReasonForm(draftKey, {
    initialValues: { reason: '' },
    isReasonOptional,
    onSubmit: ({ reason }) => onConfirm(reason),
    onClose,
  });
  return (
    <FormDialog {...content} dialogForm={reasonForm} submitLabel={confirmLabel}>
      {children}
      <ReasonField reasonForm={reasonForm} autoFocus={!children} />
    </FormDialog>
  );
}
