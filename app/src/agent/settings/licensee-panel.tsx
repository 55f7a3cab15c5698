import type { Licensee } from '@resort-taxi/domain/contract/config.ts';
import { licenseeSchema } from '@resort-taxi/domain/contract/settings.ts';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { FormField } from '../../ui/form.tsx';
import { FormPanel } from './form-panel.tsx';
import { settingsText } from './text.ts';
import { useSettingsForm } from './use-settings-form.ts';

export function LicenseePanel({ licensee }: { licensee: Licensee }): ReactNode {
  const text = useText(settingsText);
  const { form, error } = useSettingsForm('licensee', {
    initialValues: licensee,
    toChange: (values) => ({ licensee: values }),
  });
  return (
    <FormPanel
      form={form}
      title={text.licensee}
      hint={text.licenseeHint}
      submitLabel={text.saveLicensee}
      errorMessage={error?.message}
    >
      {licenseeSchema.keyof().options.map((name) => (
        <FormField
          key={name}
          name={name}
          label={text[name]}
          size="desktop"
          maxLength={licenseeSchema.shape[name].maxLength ?? undefined}
          autoCorrect={false}
          onSubmitEditing={() => void form.submitForm()}
        />
      ))}
    </FormPanel>
  );
}
