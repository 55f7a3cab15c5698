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
import { phoneText } from './phone-text.ts';
import { accountText } from './text.ts';

interface PhoneDialogProps {
  onConfirmed: () => void;
  onClose: () => void;
}

/** Adds or replaces the user's phone number: first the number, then the code texted to it. */
export function PhoneDialog({ onConfirmed, onClose }: PhoneDialogProps): ReactNode {
  const text = useText(phoneText);
  const { codeSentTo } = useText(accountText);
  const me = useMe();
  const [{ phone, isCodeSent }, setProgress] = useState({ phone: '', isCodeSent: false });
  return (
    <Dialog
      title={me.phone ? text.change : text.add}
      message={isCodeSent ? codeSentTo(phone) : text.privacy}
      onClose={onClose}
    >
      {isCodeSent ? (
        <CodeForm
          phone={phone}
          onConfirmed={onConfirmed}
          onRestart={() => setProgress({ phone, isCodeSent: false })}
        />
      ) : (
        <NumberForm
          initialPhone={phone}
          onSent={(sentTo) => setProgress({ phone: sentTo, isCodeSent: true })}
        />
      )}
    </Dialog>
  );
}

interface NumberFormProps {
  initialPhone: string;
  onSent: (phone: string) => void;
}

function NumberForm({ initialPhone, onSent }: NumberFormProps): ReactNode {
  const text = useText(phoneText);
  const { sendCode: submitLabel } = useText(accountText);
  const sendCode = useWrite(phoneRoutes.sendCode);
  const form = useFormik({
    initialValues: { phone: initialPhone },
    validate: validateWith(phoneRoutes.sendCode.body, { phone: text.numberMissing }),
    onSubmit: (body) => sendCode.mutate({ body }, { onSuccess: () => onSent(body.phone.trim()) }),
  });
  const submitForm = (): void => void (sendCode.isPending || form.submitForm());
  return (
    <FormikProvider value={form}>
      <FormField
        name="phone"
        label={text.number}
        error={sendCode.error?.message}
        autoFocus
        inputMode="tel"
        autoComplete="tel"
        onChange={() => sendCode.isError && sendCode.reset()}
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} busy={sendCode.isPending} onPress={submitForm} />
    </FormikProvider>
  );
}

interface CodeFormProps {
  phone: string;
  onConfirmed: () => void;
  onRestart: () => void;
}

function CodeForm({ phone, onConfirmed, onRestart }: CodeFormProps): ReactNode {
  const text = useText(phoneText);
  const { code: codeLabel } = useText(accountText);
  const confirmPhone = useWrite(phoneRoutes.confirm);
  const [code, setCode] = useState('');

  function submitCode(digits: string): void {
    if (digits.length < CODE_DIGITS || confirmPhone.isPending) return;
    confirmPhone.mutate({ body: { phone, code: digits } }, { onSuccess: onConfirmed });
  }

  function changeCode(digits: string): void {
    setCode(digits);
    if (confirmPhone.isError) confirmPhone.reset();
    submitCode(digits);
  }

  return (
    <>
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
      <Button label={text.restart} variant="link" size="compact" onPress={onRestart} />
    </>
  );
}
