import { paymentMethods, type PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import { settingsRefusals } from '@resort-taxi/domain/contract/settings.ts';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { Column } from '../../ui/layout.tsx';
import { Switch } from '../../ui/switch.tsx';
import { FormPanel } from './form-panel.tsx';
import { settingsText } from './text.ts';
import { useSettingsForm } from './use-settings-form.ts';

interface PaymentMethodsPanelProps {
  enabledMethods: PaymentMethod[];
  canTakeCards: boolean;
}

export function PaymentMethodsPanel({
  enabledMethods,
  canTakeCards,
}: PaymentMethodsPanelProps): ReactNode {
  const text = useText(settingsText);
  const noProviderHint = useText(settingsRefusals.no_payment_provider);
  const { form, error } = useSettingsForm('payment-methods', {
    initialValues: {
      card: enabledMethods.includes('card'),
      driver: enabledMethods.includes('driver'),
    },
    validate: ({ card, driver }) => (card || driver ? {} : { driver: text.noPaymentMethod }),
    toChange: (values) => ({ paymentMethods: paymentMethods.filter((method) => values[method]) }),
  });
  return (
    <FormPanel
      form={form}
      title={text.paymentMethods}
      hint={text.paymentMethodsHint}
      submitLabel={text.savePaymentMethods}
      errorMessage={form.errors.driver ?? error?.message}
    >
      <Column>
        <Switch
          label={text.methodNames.card}
          hint={canTakeCards ? undefined : noProviderHint}
          disabled={!canTakeCards}
          value={form.values.card}
          onChange={(isOn) => void form.setFieldValue('card', isOn)}
        />
        <Switch
          label={text.methodNames.driver}
          value={form.values.driver}
          onChange={(isOn) => void form.setFieldValue('driver', isOn)}
        />
      </Column>
    </FormPanel>
  );
}
