import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { destination } from '../navigation/access.ts';
import { Leave } from '../navigation/leave.tsx';
import { useUser } from '../sync/use-session.ts';
import { useText } from '../text/language.tsx';
import { Screen } from '../ui/screen.tsx';
import { FORM_WIDTH } from './contact-step.tsx';
import { NameForm } from './name-form.tsx';
import { RoleChoice } from './role-choice.tsx';
import { SignOutButton } from './sign-out-button.tsx';
import { accountText } from './text.ts';
import { useNameForm } from './use-name-form.ts';

export function WelcomeScreen(): ReactNode {
  const text = useText(accountText);
  const user = useUser();
  const { next } = useLocalSearchParams();
  const form = useNameForm('');
  if (!user) return <Leave to="/sign-in" />;
  if (user.name) return <Leave to={destination(next, user.role)} />;
  const isRider = user.role === 'rider';
  return (
    <Screen title={text.welcome} maxWidth={FORM_WIDTH}>
      {isRider && <RoleChoice />}
      <NameForm
        form={form}
        hint={isRider ? text.nameHint : undefined}
        submitLabel={text.continue}
      />
      <SignOutButton variant="link" />
    </Screen>
  );
}
