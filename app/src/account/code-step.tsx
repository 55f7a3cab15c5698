import { accountRoutes, CODE_DIGITS } from '@resort-taxi/domain/contract/accounts.ts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useSync } from '../sync/context.ts';
import { useWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { CodeField } from '../ui/code-field.tsx';
import { Screen } from '../ui/screen.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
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

  function changeCode(digits: string): void {
    setCode(digits);
    setShort(false);
    if (signIn.isError) signIn.reset();
    if (digits.length === CODE_DIGITS) submit(digits);
  }

  return (
    <Screen title={text.enterCode} back={onBack} maxWidth={FORM_WIDTH}>
      <Text color="muted">{text.codeSentTo(contact)}</Text>
      <CodeField
        label={text.code}
        value={code}
        error={isShort ? text.codeMissing : failure}
        digitCount={CODE_DIGITS}
        autoComplete="one-time-code"
        onChangeDigits={changeCode}
        onSubmitEditing={() => submit(code)}
      />
      <Button label={text.signIn} busy={signIn.isPending} onPress={() => submit(code)} />
      <Resend contact={contact} onSent={() => changeCode('')} />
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
