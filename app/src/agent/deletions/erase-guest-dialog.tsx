import { guestErasureSchema, privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import type { ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { useToast } from '../../ui/toast.tsx';
import { FormDialog } from '../parts/form-dialog.tsx';
import { useDialogForm } from '../parts/use-dialog-form.ts';
import { deletionsText } from './text.ts';

export function EraseGuestDialog({ onClose }: { onClose: () => void }): ReactNode {
  const text = useText(deletionsText);
  const showToast = useToast();
  const erase = useWrite(privacyRoutes.eraseGuest);
  const dialogForm = useDialogForm('erase-guest', {
    initialValues: { phone: '', name: '' },
    validate: validateWith(guestErasureSchema, { phone: text.phoneMissing }),
    async onSubmit(body) {
      const { bookingCount } = await erase.mutateAsync({ body });
      showToast(text.erased(bookingCount));
    },
    onClose,
  });
  return (
    <FormDialog
      dialogForm={dialogForm}
      title={text.eraseGuest}
      message={text.eraseGuestHint}
      isDestructive
      submitLabel={text.erase}
    >
      <FormField
        name="phone"
        label={text.phone}
        size="desktop"
        inputMode="tel"
        autoComplete="off"
        autoFocus
      />
      <FormField
        name="name"
        label={text.name}
        hint={text.nameHint}
        size="desktop"
        maxLength={guestErasureSchema.shape.name.unwrap().maxLength ?? undefined}
        autoComplete="off"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
