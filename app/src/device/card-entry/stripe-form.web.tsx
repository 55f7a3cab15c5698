import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import { CardElement, Elements, useElements } from '@stripe/react-stripe-js';
import type { Stripe } from '@stripe/stripe-js';
import { loadStripe } from '@stripe/stripe-js/pure';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../text/language.tsx';
import { Column } from '../../ui/layout.tsx';
import { FailedState, LoadingState } from '../../ui/states.tsx';
import { useTheme } from '../../ui/theme.ts';
import { radius, space, typeScale } from '../../ui/tokens.ts';
import type { CardEntry, CardFormProps } from './card-entry.ts';
import { SaveCardButton } from './save-card-button.tsx';

const stripeLocales = { en: 'en-CA', fr: 'fr-CA' } as const;

export function StripeForm(props: CardFormProps): ReactNode {
  const locale = useText(stripeLocales);
  const {
    data: stripe,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['stripe', props.cardFormKey],
    queryFn: () => loadStripe(props.cardFormKey),
    staleTime: Infinity,
    structuralSharing: false,
  });
  if (!stripe) return isFetching ? <LoadingState /> : <FailedState onRetry={refetch} />;
  return (
    <Elements stripe={stripe} options={{ locale }}>
      <CardFields stripe={stripe} {...props} />
    </Elements>
  );
}

function CardFields({
  stripe,
  beginSetup,
  onToken,
}: CardFormProps & { stripe: Stripe }): ReactNode {
  const { colors } = useTheme();
  const notSaved = useText(cardRefusals.card_not_saved);
  const elements = useElements();

  async function save(): Promise<void> {
    const card = elements?.getElement(CardElement);
    if (!card) throw new Error(notSaved);
    const { clientSecret } = await beginSetup();
    const { setupIntent, error } = await stripe.confirmCardSetup(clientSecret, {
      payment_method: { card },
    });
    const token = setupIntent?.payment_method;
    if (typeof token !== 'string') throw new Error(error?.message ?? notSaved);
    await onToken(token);
  }

  const style = {
    base: {
      color: colors.ink,
      iconColor: colors.muted,
      fontSize: `${typeScale.row.fontSize}px`,
      '::placeholder': { color: colors.muted },
    },
    invalid: { color: colors.danger, iconColor: colors.danger },
  };
  const box = { borderWidth: 1, borderRadius: radius.tile, padding: space.lg };
  return (
    <Column gap="md">
      <View style={[box, { borderColor: colors.outline }]}>
        <CardElement options={{ style, hidePostalCode: true, disableLink: true }} />
      </View>
      <SaveCardButton save={save} />
    </Column>
  );
}

export const authenticate: CardEntry['authenticate'] = async ({ clientSecret, cardFormKey }) => {
  const stripe = await loadStripe(cardFormKey);
  return stripe !== null && !(await stripe.handleNextAction({ clientSecret })).error;
};
