import { useRouter } from 'expo-router';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { DocumentsLink } from '../documents/documents-link.tsx';
import { BoardingCodeSwitch } from '../safety/boarding-code-switch.tsx';
import { useText } from '../text/language.tsx';
import { IconTile, type Glyph } from '../ui/icon.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { space } from '../ui/tokens.ts';
import { AccountSection } from './account-section.tsx';
import { accountText } from './text.ts';

function LinkRow({ icon, title, href }: { icon: Glyph; title: string; href: string }): ReactNode {
  const router = useRouter();
  return <ListRow icon={icon} title={title} onPress={() => router.navigate(href)} />;
}

export function RiderSection(): ReactNode {
  const text = useText(accountText);
  return (
    <AccountSection title={text.sections.rides}>
      <LinkRow icon={CreditCard} title={text.cards} href="/cards" />
      <LinkRow icon={Star} title={text.savedPlaces} href="/saved-places" />
      <LinkRow icon={CircleDollarSign} title={text.rates} href="/rates" />
      <Row gap="md" style={{ paddingTop: space.sm }}>
        <IconTile icon={KeyRound} />
        <Column fill>
          <BoardingCodeSwitch />
        </Column>
      </Row>
    </AccountSection>
  );
}

export function DriverSection(): ReactNode {
  const text = useText(accountText);
  return (
    <AccountSection title={text.sections.driving}>
      <DocumentsLink />
      <LinkRow icon={ReceiptText} title={text.statement} href="/driver-trips/statement" />
      <LinkRow icon={CircleDollarSign} title={text.rates} href="/rates" />
    </AccountSection>
  );
}
