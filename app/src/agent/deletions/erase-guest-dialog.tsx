import { guestErasureSchema, privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { useToast } from '../../ui/toast.tsx';
import { FormDialog } from '../parts/form-dialog.tsx';
import { deletionsText } from './text.ts';

export function EraseGuestDialog({ onClose }: { onClose: () => void }): ReactNode {
  const text = useText(deletionsText);
  const showToast = useToast();
  const erase = useWrite(privacyRoutes.eraseGuest);

  function handleErased({ bookingCount }: { bookingCount: number }): void {
    onClose();
    showToast(text.erased(bookingCount));
  }

  const form = useFormik({
    initialValues: { phone: '', name: '' },
    validate: validateWith(guestErasureSchema, { phone: text.phoneMissing }),
    onSubmit: (body) => erase.mutate({ body }, { onSuccess: handleErased }),
  });
  return (
    <FormDialog
      title={text.eraseGuest}
      message={text.eraseGuestHint}
      onClose={onClose}
      isDestructive
      submitLabel={text.erase}
      request={erase}
      onSubmit={() => void form.submitForm()}
    >
      <FormikProvider value={form}>
        <FormField name="phone" label={text.phone} inputMode="tel" autoComplete="off" autoFocus />
        <FormField
          name="name"
          label={text.name}
          hint={text.nameHint}
          maxLength={guestErasureSchema.shape.name.unwrap().maxLength ?? undefined}
          autoComplete="off"
          autoCorrect={false}
        />
      </FormikProvider>
    </FormDialog>
  );
}
