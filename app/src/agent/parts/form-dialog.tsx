import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { DialogButtons } from '../../ui/dialog-buttons.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation.tsx';
import { partsText } from './text.ts';
import type { DialogForm } from './use-dialog-form.ts';

export interface FormDialogContent {
  title: string;
  message?: string;
  isDestructive?: boolean;
  children?: ReactNode;
}

interface FormDialogProps<Values extends FormikValues> extends FormDialogContent {
  dialogForm: DialogForm<Values>;
  submitLabel: string;
}

/** A form in a dialog. Closing it with unsaved edits asks for confirmation. */
export function FormDialog<Values extends FormikValues>({
  dialogForm: { form, submitError, submitForm, closeDialog },
  title,
  message,
  submitLabel,
  isDestructive,
  children,
}: FormDialogProps<Values>): ReactNode {
  const text = useText(partsText);
  const { requestClose, discardDialog } = useDiscardConfirmation(form.dirty, closeDialog);

  if (discardDialog) return discardDialog;
  return (
    <Dialog
      title={title}
      message={message}
      onClose={requestClose}
      actions={
        <DialogButtons
          primary={{
            label: submitLabel,
            variant: isDestructive ? 'danger' : 'primary',
            busy: form.isSubmitting,
            onPress: submitForm,
          }}
          secondary={{ label: text.goBack, onPress: requestClose }}
        />
      }
    >
      <FormikProvider value={form}>{children}</FormikProvider>
      <FieldError message={submitError?.message} />
    </Dialog>
  );
}
