import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useConfig } from '../sync/use-config.ts';
import { useWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { FormField, validateWith } from '../ui/form.tsx';
import { Column } from '../ui/layout.tsx';
import { Logo } from '../ui/logo.tsx';
import { Screen } from '../ui/screen.tsx';
import { Text } from '../ui/text.tsx';
import { useBreakpoints, useHasLargeText } from '../ui/theme.ts';
import { space } from '../ui/tokens.ts';
import { MountainRoad } from './mountain-road.tsx';
import { useSignInFailure } from './sign-in-failure.ts';
import { accountText } from './text.ts';

export const FORM_WIDTH = 440;

interface ContactStepProps {
  contact: string;
  onSent: (contact: string) => void;
}

export function ContactStep({ contact, onSent }: ContactStepProps): ReactNode {
  const text = useText(accountText);
  const { canText } = useConfig();
  const { formFactor } = useBreakpoints();
  const hasLargeText = useHasLargeText();
  const hasRoomForPicture = formFactor !== 'landscapePhone' && !hasLargeText;
  const sendCode = useWrite(accountRoutes.sendCode);
  const failure = useSignInFailure(sendCode.error);
  const form = useFormik({
    initialValues: { contact },
    validate: validateWith(accountRoutes.sendCode.body, {
      contact: canText ? text.contactMissing : text.emailMissing,
    }),
    onSubmit: (body) => sendCode.mutate({ body }, { onSuccess: () => onSent(body.contact.trim()) }),
  });
  const submit = (): void => void (sendCode.isPending || form.submitForm());
  return (
    <Screen maxWidth={FORM_WIDTH}>
      <Column style={{ paddingTop: space.sm }}>
        <Logo />
      </Column>
      {hasRoomForPicture && <MountainRoad />}
      <Column gap="xs">
        <Text variant="title" heading={1}>
          {text.signIn}
        </Text>
        <Text color="muted">{text.signInHint}</Text>
      </Column>
      <FormikProvider value={form}>
        <FormField
          name="contact"
          label={canText ? text.contact : text.email}
          error={failure}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChange={() => sendCode.isError && sendCode.reset()}
          onSubmitEditing={submit}
        />
      </FormikProvider>
      <Button label={text.sendCode} busy={sendCode.isPending} onPress={submit} />
    </Screen>
  );
}
