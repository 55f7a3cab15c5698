import {
  matchRadiusField,
  MAX_MATCH_RADIUS_KM,
  MIN_MATCH_RADIUS_KM,
} from '@resort-taxi/domain/contract/settings.ts';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useText } from '../../text/language.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { FormPanel } from './form-panel.tsx';
import { settingsText } from './text.ts';
import { parseKilometres } from './typed-values.ts';
import { useSettingsForm } from './use-settings-form.ts';

const formSchema = z.object({
  matchRadiusKm: z.string().transform(parseKilometres).pipe(matchRadiusField),
});

export function DispatchPanel({ matchRadiusKm }: { matchRadiusKm: number }): ReactNode {
  const text = useText(settingsText);
  const { form, error } = useSettingsForm('dispatch', {
    initialValues: { matchRadiusKm: String(matchRadiusKm) },
    validate: validateWith(formSchema, {
      matchRadiusKm: text.invalidMatchRadius(MIN_MATCH_RADIUS_KM, MAX_MATCH_RADIUS_KM),
    }),
    toChange: (values) => formSchema.parse(values),
  });
  return (
    <FormPanel
      form={form}
      title={text.dispatch}
      hint={text.matchRadiusHint}
      submitLabel={text.saveMatchRadius}
      errorMessage={error?.message}
    >
      <FormField
        name="matchRadiusKm"
        label={text.matchRadius}
        size="desktop"
        inputMode="decimal"
        onSubmitEditing={() => void form.submitForm()}
      />
    </FormPanel>
  );
}
