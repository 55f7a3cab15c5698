import type { Company } from '@resort-taxi/domain/contract/config.ts';
import { companySchema, settingsRefusals } from '@resort-taxi/domain/contract/settings.ts';
import type { ReactNode } from 'react';
import { isRefusal } from '../../sync/errors.ts';
import { useText } from '../../text/language.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { formatPhone } from '../../text/format-phone.ts';
import { FormPanel } from './form-panel.tsx';
import { settingsText } from './text.ts';
import { useSettingsForm } from './use-settings-form.ts';

export function CompanyPanel({ company }: { company: Company }): ReactNode {
  const text = useText(settingsText);
  const invalidPhone = useText(settingsRefusals.invalid_company_phone);
  const { form, error } = useSettingsForm('company', {
    initialValues: { ...company, phone: formatPhone(company.phone) },
    validate: validateWith(companySchema, {
      name: text.invalidCompanyName,
      gstNumber: text.invalidGstNumber,
      phone: invalidPhone,
    }),
    toChange: (values) => ({ company: values }),
  });
  const isPhoneRefused = isRefusal(error, settingsRefusals.invalid_company_phone);
  const fieldProps = { size: 'desktop', onSubmitEditing: () => void form.submitForm() } as const;
  return (
    <FormPanel
      form={form}
      title={text.company}
      hint={text.companyHint}
      submitLabel={text.saveCompany}
      errorMessage={isPhoneRefused ? undefined : error?.message}
    >
      <FormField
        {...fieldProps}
        name="name"
        label={text.companyName}
        maxLength={companySchema.shape.name.maxLength ?? undefined}
        autoCapitalize="words"
      />
      <FormField
        {...fieldProps}
        name="gstNumber"
        label={text.gstNumber}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        {...fieldProps}
        name="phone"
        label={text.phone}
        inputMode="tel"
        error={isPhoneRefused && form.dirty ? invalidPhone : null}
      />
    </FormPanel>
  );
}
