import { CODE_DIGITS } from '@resort-taxi/domain/contract/accounts.ts';
import { phoneRoutes } from '@resort-taxi/domain/contract/phone.ts';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { useMe } from '../sync/use-session.ts';
import { useWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { CodeField } from '../ui/code-field.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { FormField, validateWith } from '../ui/form.tsx';
import { useDiscardConfirmation } from '../ui/use-discard-confirmation.tsx';
import { phoneText } from './phone-text.ts';
import { accountText } from './text.ts';

interface PhoneDialogProps {
  onConfirmed: () => void;
  onClose: () => void;
}

/** Adds or replaces the user's phone number: first the number, then the code texted to it. */
export function PhoneDialog({ onConfirmed, onClose }: PhoneDialogProps): ReactNode {
  const text = useText(phoneText);
  const { code: codeLabel, codeSentTo, sendCode: sendCodeLabel } = useText(accountText);
  const title = useMe().phone ? text.change : text.add;
  const sendCode = useWrite(phoneRoutes.sendCode);
  const confirmPhone = useWrite(phoneRoutes.confirm);
  const [code, setCode] = useState('');
  const form = useFormik({
    initialValues: { phone: '' },
    validate: validateWith(phoneRoutes.sendCode.body, { phone: text.numberMissing }),
    onSubmit: (body) => sendCode.mutate({ body }),
  });
  const { requestClose, discardDialog } = useDiscardConfirmation(form.dirty, onClose);
  const textedPhone = sendCode.isSuccess ? sendCode.variables.body.phone.trim() : null;

  function submitNumber(): void {
    if (!sendCode.isPending) void form.submitForm();
  }

  function submitCode(digits: string): void {
    if (!textedPhone || digits.length < CODE_DIGITS || confirmPhone.isPending) return;
    confirmPhone.mutate({ body: { phone: textedPhone, code: digits } }, { onSuccess: onConfirmed });
  }

  function changeCode(digits: string): void {
    setCode(digits);
    if (confirmPhone.isError) confirmPhone.reset();
    submitCode(digits);
  }

  function returnToNumber(): void {
    changeCode('');
    sendCode.reset();
  }

  if (discardDialog) return discardDialog;
  if (!textedPhone) {
    return (
      <Dialog title={title} message={text.privacy} onClose={requestClose}>
        <FormikProvider value={form}>
          <FormField
            name="phone"
            label={text.number}
            error={sendCode.error?.message}
            autoFocus
            inputMode="tel"
            autoComplete="tel"
            onChange={() => sendCode.isError && sendCode.reset()}
            onSubmitEditing={submitNumber}
          />
          <Button label={sendCodeLabel} busy={sendCode.isPending} onPress={submitNumber} />
        </FormikProvider>
      </Dialog>
    );
  }
  return (
    <Dialog title={title} message={codeSentTo(textedPhone)} onClose={requestClose}>
      <CodeField
        label={codeLabel}
        digitCount={CODE_DIGITS}
        value={code}
        error={confirmPhone.error?.message}
        autoComplete="one-time-code"
        onChangeDigits={changeCode}
      />
      <Button
        label={text.confirm}
        disabled={code.length < CODE_DIGITS}
        busy={confirmPhone.isPending}
        onPress={() => submitCode(code)}
      />
      <Button label={text.restart} variant="link" size="compact" onPress={returnToNumber} />
    </Dialog>
  );
}
