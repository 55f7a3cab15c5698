import { newTariffSchema, settingsRoutes } from '@resort-taxi/domain/contract/settings.ts';
import type { Tariff } from '@resort-taxi/domain/fare.ts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWrite } from '../../sync/use-write.ts';
import { useFormat } from '../../text/format.ts';
import { useLanguage, useText } from '../../text/language.tsx';
import { formatRate, tariffFields, tariffText, type TariffField } from '../../trip/tariff-text.ts';
import { FormField, validateWith } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';
import { useHasLargeText } from '../../ui/theme.ts';
import { useToast } from '../../ui/toast.tsx';
import { useDraftForm } from '../../ui/use-draft-form.ts';
import { ReasonDialog } from '../parts/reason-dialog.tsx';
import { FarePreview } from './fare-preview.tsx';
import { FormPanel } from './form-panel.tsx';
import { findChangedFields, RateChanges } from './rate-changes.tsx';
import { settingsText } from './text.ts';
import { toTypedTariff, typedTariffSchema } from './typed-values.ts';

export function TariffPanel({ tariff }: { tariff: Tariff }): ReactNode {
  const text = useText(settingsText);
  const fieldNames = useText(tariffText);
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const showToast = useToast();
  const update = useWrite(settingsRoutes.update);
  const [tariffToConfirm, setTariffToConfirm] = useState<Tariff | null>(null);

  function describeRange(field: TariffField): string {
    const { minValue, maxValue } = newTariffSchema.shape[field];
    return text.invalidAmount(
      formatRate(format, field, minValue ?? 0),
      formatRate(format, field, maxValue ?? 0),
    );
  }

  const form = useDraftForm('tariff', {
    initialValues: toTypedTariff(tariff, useLanguage()),
    validate: validateWith(
      typedTariffSchema,
      Object.fromEntries(tariffFields.map((field) => [field, describeRange(field)])),
    ),
    onSubmit(values, { resetForm, setSubmitting }) {
      const submitted = typedTariffSchema.parse(values);
      if (findChangedFields(tariff, submitted).length > 0) setTariffToConfirm(submitted);
      else resetForm();
      setSubmitting(false);
    },
  });

  async function saveTariff(fareConfig: Tariff, reason: string): Promise<void> {
    await update.mutateAsync({ body: { fareConfig, reason } });
    form.resetForm({ values: form.values });
    showToast(text.saved);
  }

  return (
    <FormPanel
      form={form}
      title={text.tariff}
      hint={text.tariffHint}
      submitLabel={text.changeTariff}
    >
      <Row wrap gap="md" align="flex-start">
        {tariffFields.map((field) => (
          <View key={field} style={[styles.field, hasLargeText && { flexBasis: '100%' }]}>
            <FormField
              name={field}
              label={`${fieldNames[field]} (${field === 'taxBasisPoints' ? '%' : '$'})`}
              size="desktop"
              inputMode="decimal"
              onSubmitEditing={() => void form.submitForm()}
            />
          </View>
        ))}
      </Row>
      <FarePreview tariff={tariff} newTariff={typedTariffSchema.safeParse(form.values).data} />
      {tariffToConfirm && (
        <ReasonDialog
          draftKey="tariff-reason"
          title={text.confirmTitle}
          message={text.confirmMessage}
          confirmLabel={text.confirm}
          onConfirm={(reason) => saveTariff(tariffToConfirm, reason)}
          onClose={() => setTariffToConfirm(null)}
        >
          <RateChanges before={tariff} after={tariffToConfirm} />
        </ReasonDialog>
      )}
    </FormPanel>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: '30%', minWidth: 140 },
});
