import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import {
  CardField,
  confirmSetupIntent,
  handleNextAction,
  initStripe,
  StripeProvider,
} from '@stripe/stripe-react-native';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { Column } from '../../ui/layout.tsx';
import { useTheme } from '../../ui/theme.ts';
import { radius, typeScale } from '../../ui/tokens.ts';
import type { CardEntry, CardFormProps } from './card-entry.ts';
import { SaveCardButton } from './save-card-button.tsx';

export function StripeForm({ cardFormKey, beginSetup, onToken }: CardFormProps): ReactNode {
  const { colors } = useTheme();
  const notSaved = useText(cardRefusals.card_not_saved);

  async function save(): Promise<void> {
    const { clientSecret } = await beginSetup();
    const { setupIntent, error } = await confirmSetupIntent(clientSecret, {
      paymentMethodType: 'Card',
    });
    const token = setupIntent?.paymentMethod?.id;
    if (!token) throw new Error(error?.localizedMessage ?? notSaved);
    await onToken(token);
  }

  return (
    <StripeProvider publishableKey={cardFormKey}>
      <Column gap="md">
        <CardField
          autofocus
          postalCodeEnabled={false}
          style={{ height: 56 }}
          cardStyle={{
            backgroundColor: colors.surface,
            borderColor: colors.outline,
            borderRadius: radius.tile,
            borderWidth: 1,
            fontSize: typeScale.row.fontSize,
            placeholderColor: colors.muted,
            textColor: colors.ink,
            textErrorColor: colors.danger,
          }}
        />
        <SaveCardButton save={save} />
      </Column>
    </StripeProvider>
  );
}

export const authenticate: CardEntry['authenticate'] = async ({ clientSecret, cardFormKey }) => {
  await initStripe({ publishableKey: cardFormKey });
  return !(await handleNextAction(clientSecret)).error;
};
