import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { DocumentsLink } from '../documents/documents-link.tsx';
import { BoardingCodeSwitch } from '../safety/boarding-code-switch.tsx';
import { useMe } from '../sync/use-session.ts';
import { useText } from '../text/language.tsx';
import { Column, Divider } from '../ui/layout.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Screen } from '../ui/screen.tsx';
import { LanguageChoice } from './language-choice.tsx';
import { PhoneRow } from './phone-row.tsx';
import { Profile } from './profile.tsx';
import { RiderLinks } from './rider-links.tsx';
import { SignOutButton } from './sign-out-button.tsx';
import { accountText } from './text.ts';

export function AccountScreen(): ReactNode {
  const text = useText(accountText);
  const { email, role } = useMe();
  return (
    <Screen title={text.account} aboveTabs={role !== 'agent'}>
      <Profile />
      <Column>
        {email ? <ListRow icon={Mail} title={email} subtitle={text.email} /> : null}
        <PhoneRow />
        {role === 'rider' && <RiderLinks />}
        {role === 'driver' && <DocumentsLink />}
      </Column>
      {role === 'rider' && <BoardingCodeSwitch />}
      <Divider />
      <LanguageChoice />
      <Divider />
      <SignOutButton variant="secondary" />
    </Screen>
  );
}
