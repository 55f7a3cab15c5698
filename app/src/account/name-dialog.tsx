import type { ReactNode } from 'react';
import { useMe } from '../sync/use-session.ts';
import { useText } from '../text/language.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { useDiscardConfirmation } from '../ui/use-discard-confirmation.tsx';
import { NameForm } from './name-form.tsx';
import { accountText } from './text.ts';
import { useNameForm } from './use-name-form.ts';

export function NameDialog({ onClose }: { onClose: () => void }): ReactNode {
  const text = useText(accountText);
  const form = useNameForm(useMe().name, onClose);
  const { requestClose, discardDialog } = useDiscardConfirmation(form.dirty, onClose);

  if (discardDialog) return discardDialog;
  return (
    <Dialog title={text.editName} onClose={requestClose}>
      <NameForm form={form} submitLabel={text.save} />
    </Dialog>
  );
}
