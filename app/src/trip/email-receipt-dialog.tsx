import {
  emailReceiptSchema,
  receiptRefusals,
  receiptRoutes,
} from '@resort-taxi/domain/contract/receipts.ts';
import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useWrite } from '../sync/use-write.ts';
import { useLanguage, useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { FormField, validateWith } from '../ui/form.tsx';
import { useToast } from '../ui/toast.tsx';
import { useDiscardConfirmation } from '../ui/use-discard-confirmation.tsx';
import { receiptActionsText } from './receipt-actions-text.ts';

interface EmailReceiptDialogProps {
  tripId: string;
  /** Prefills the address field. */
  defaultAddress?: string | null;
  onClose: () => void;
}

export function EmailReceiptDialog({
  tripId,
  defaultAddress,
  onClose,
}: EmailReceiptDialogProps): ReactNode {
  const text = useText(receiptActionsText);
  const language = useLanguage();
  const showToast = useToast();
  const email = useWrite(receiptRoutes.email);
  const form = useFormik({
    initialValues: { address: defaultAddress ?? '' },
    validate: validateWith(emailReceiptSchema, {
      address: receiptRefusals.invalid_email[language],
    }),
    onSubmit(body) {
      const onSuccess = (): void => {
        showToast(text.sent(body.address.trim()));
        onClose();
      };
      if (!email.isPending) email.mutate({ params: { id: tripId }, body }, { onSuccess });
    },
  });
  const submitForm = (): void => void form.submitForm();
  const { requestClose, discardDialog } = useDiscardConfirmation(form.dirty, onClose);

  if (discardDialog) return discardDialog;
  return (
    <Dialog
      title={text.email}
      onClose={requestClose}
      actions={<Button label={text.send} busy={email.isPending} onPress={submitForm} />}
    >
      <FormikProvider value={form}>
        <FormField
          name="address"
          label={text.address}
          hint={text.addressHint}
          error={email.error?.message}
          autoFocus={!defaultAddress}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChange={() => email.isError && email.reset()}
          onSubmitEditing={submitForm}
        />
      </FormikProvider>
    </Dialog>
  );
}
