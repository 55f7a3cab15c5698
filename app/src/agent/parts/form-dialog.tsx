import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { partsText } from './text.ts';

interface FormDialogProps {
  title: string;
  message?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The state of the request that submitting sends. */
  request: { isPending: boolean; error: Error | null };
  onSubmit: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function FormDialog({
  submitLabel,
  isDestructive,
  request,
  onSubmit,
  children,
  ...dialog
}: FormDialogProps): ReactNode {
  const text = useText(partsText);
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            size="compact"
            busy={request.isPending}
            onPress={onSubmit}
          />
          <Button label={text.goBack} variant="secondary" size="compact" onPress={dialog.onClose} />
        </>
      }
    >
      {children}
      <FieldError message={request.error?.message} />
    </Dialog>
  );
}
