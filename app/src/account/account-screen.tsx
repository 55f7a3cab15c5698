import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useMe } from '../sync/use-session.ts';
import { useText } from '../text/language.tsx';
import { Divider } from '../ui/layout.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Screen } from '../ui/screen.tsx';
import { AccountSection } from './account-section.tsx';
import { DeletionRow, PendingDeletionBanner } from './deletion-row.tsx';
import { DownloadDataRow } from './download-data-row.tsx';
import { LanguageChoice } from './language-choice.tsx';
import { PhoneRow } from './phone-row.tsx';
import { Profile } from './profile.tsx';
import { DriverSection, RiderSection } from './role-sections.tsx';
import { SignOutButton } from './sign-out-button.tsx';
import { accountText } from './text.ts';

/** `extraPreferences` is rendered after the language choice. */
export function AccountScreen({ extraPreferences }: { extraPreferences?: ReactNode }): ReactNode {
  const text = useText(accountText);
  const { email, role } = useMe();
  return (
    <Screen title={text.account} aboveTabs={role !== 'agent'}>
      <PendingDeletionBanner />
      <Profile />
      <AccountSection title={text.sections.contact}>
        {email ? <ListRow icon={Mail} title={email} subtitle={text.email} /> : null}
        <PhoneRow />
      </AccountSection>
      {role !== 'agent' && (
        <>
          <Divider />
          {role === 'rider' ? <RiderSection /> : <DriverSection />}
        </>
      )}
      <Divider />
      <LanguageChoice />
      {extraPreferences}
      <Divider />
      <AccountSection title={text.sections.privacy}>
        <DownloadDataRow />
        <DeletionRow />
      </AccountSection>
      <SignOutButton variant="secondary" />
    </Screen>
  );
}
