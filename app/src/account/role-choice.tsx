import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useConfig } from '../sync/use-config.ts';
import { useText } from '../text/language.tsx';
import { Icon } from '../ui/icon.tsx';
import { Column } from '../ui/layout.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Text } from '../ui/text.tsx';
import { useTheme } from '../ui/theme.ts';
import { radius, space } from '../ui/tokens.ts';
import { accountText } from './text.ts';

const option = {
  borderRadius: radius.card,
  borderWidth: 2,
  paddingHorizontal: space.md,
  paddingVertical: space.xs,
};

/** Everyone starts as a rider. Asking for Driver explains how to become one. */
export function RoleChoice(): ReactNode {
  const text = useText(accountText);
  const { colors } = useTheme();
  const { name: companyName, phone } = useConfig().company;
  const [wantsToDrive, setWantsToDrive] = useState(false);
  return (
    <Column gap="sm">
      <Text color="muted">{text.welcomeHint(companyName)}</Text>
      <Column role="radiogroup" aria-label={text.welcomeHint(companyName)} gap="sm">
        <ListRow
          role="radio"
          aria-checked
          icon={UserRound}
          tone="solid"
          title={text.roles.rider}
          subtitle={text.riderHint}
          trailing={<Icon icon={CircleCheck} color="accent" />}
          onPress={() => setWantsToDrive(false)}
          style={[option, { borderColor: colors.accent, backgroundColor: colors.accentSoft }]}
        />
        <ListRow
          role="radio"
          aria-checked={false}
          icon={CarTaxiFront}
          title={text.roles.driver}
          subtitle={text.driverHint}
          trailing={<Icon icon={Lock} color="muted" />}
          onPress={() => setWantsToDrive(true)}
          style={[option, { borderColor: colors.line }]}
        />
      </Column>
      {wantsToDrive && (
        <Text role="alert" variant="secondary">
          {text.driverHow} {phone ? text.callDispatch(phone) : null}
        </Text>
      )}
    </Column>
  );
}
