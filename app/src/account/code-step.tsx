import { accountRoutes, CODE_DIGITS } from '@resort-taxi/domain/contract/accounts.ts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useSync } from '../sync/context.ts';
import { useWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { Screen } from '../ui/screen.tsx';
import { FieldError, TextField } from '../ui/text-field.tsx';
import { Text, textStyle } from '../ui/text.tsx';
import { useToast } from '../ui/toast.tsx';
import { FORM_WIDTH } from './contact-step.tsx';
import { useSignInFailure } from './sign-in-failure.ts';
import { accountText } from './text.ts';

/** Long enough for a text to come, so that nobody uses up their five codes by impatience. */
const RESEND_SECONDS = 20;

export function CodeStep({ contact, onBack }: { contact: string; onBack: () => void }): ReactNode {
  const text = useText(accountText);
  const { session } = useSync();
  const [code, setCode] = useState('');
  const [isShort, setShort] = useState(false);
  const signIn = useMutation({
    mutationFn: (digits: string) => session.signIn({ contact, code: digits }),
  });
  const failure = useSignInFailure(signIn.error);

  function submit(digits: string): void {
    if (digits.length < CODE_DIGITS) setShort(true);
    else if (!signIn.isPending) signIn.mutate(digits);
  }

  function type(typed: string): void {
    const digits = typed.replace(/\D/g, '').slice(0, CODE_DIGITS);
    if (digits === code) return;
    setCode(digits);
    setShort(false);
    if (signIn.isError) signIn.reset();
    if (digits.length === CODE_DIGITS) submit(digits);
  }

  return (
    <Screen title={text.enterCode} back={onBack} maxWidth={FORM_WIDTH}>
      <Text color="muted">{text.codeSentTo(contact)}</Text>
      <TextField
        label={text.code}
        value={code}
        error={isShort ? text.codeMissing : failure}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
        style={[textStyle('title'), { minHeight: 64, letterSpacing: 10, textAlign: 'center' }]}
      />
      <Button label={text.signIn} busy={signIn.isPending} onPress={() => submit(code)} />
      <Resend contact={contact} onSent={() => type('')} />
    </Screen>
  );
}

function Resend({ contact, onSent }: { contact: string; onSent: () => void }): ReactNode {
  const text = useText(accountText);
  const toast = useToast();
  const sendCode = useWrite(accountRoutes.sendCode);
  const failure = useSignInFailure(sendCode.error);
  const [wait, setWait] = useState(RESEND_SECONDS);

  useEffect(() => {
    if (wait === 0) return;
    const timer = setTimeout(() => setWait(wait - 1), 1000);
    return () => clearTimeout(timer);
  }, [wait]);

  function onSuccess(): void {
    setWait(RESEND_SECONDS);
    toast(text.resent);
    onSent();
  }

  return (
    <>
      <Button
        variant="link"
        size="compact"
        label={wait > 0 ? text.resendIn(wait) : text.resend}
        disabled={wait > 0}
        busy={sendCode.isPending}
        onPress={() => sendCode.mutate({ body: { contact } }, { onSuccess })}
      />
      <FieldError message={failure} />
    </>
  );
}
