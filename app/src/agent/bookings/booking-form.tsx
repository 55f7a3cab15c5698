import { guestSchema } from '@resort-taxi/domain/contract/bookings.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { PinPicker } from '../../places/pin-picker.tsx';
import { NeedsFields, NoteField } from '../../ride-options/needs-fields.tsx';
import { ScheduleFields } from '../../ride-options/schedule-fields.tsx';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { AgentPage } from '../parts/agent-page.tsx';
import { Panel } from '../parts/panel.tsx';
import { CallerPanel, FareSummary } from './form-panels.tsx';
import { PlaceCombobox } from './place-combobox.tsx';
import { ReplaceableField } from './replaceable-field.tsx';
import { ResetButton } from './reset-button.tsx';
import { formText } from './text.ts';
import { useBookingForm, type BookingFormOptions } from './use-booking-form.ts';

interface BookingFormProps extends BookingFormOptions {
  title: string;
}

/** Enter runs through phone, name, pick-up, destination and note, and then books. */
export function BookingForm({ title, ...options }: BookingFormProps): ReactNode {
  const text = useText(formText);
  const { isWide } = useBreakpoints();
  const form = useBookingForm(options);
  const { values, setValues } = form;
  const [pinnedStop, setPinnedStop] = useState<Stop | null>(null);
  const phoneInput = useRef<TextInput>(null);
  const nameInput = useRef<TextInput>(null);
  const pickupInput = useRef<TextInput>(null);
  const dropoffInput = useRef<TextInput>(null);
  const noteInput = useRef<TextInput>(null);

  function submitForm(): void {
    if (form.isSubmitting) return;
    form.submitForm();
    const inputs = {
      phone: phoneInput,
      name: nameInput,
      pickup: pickupInput,
      dropoff: dropoffInput,
    };
    if (form.firstInvalidField) inputs[form.firstInvalidField].current?.focus();
  }

  function resetForm(): void {
    form.resetForm();
    phoneInput.current?.focus();
  }

  if (pinnedStop) {
    const current = values[pinnedStop];
    return (
      <PinPicker
        stop={pinnedStop}
        start={typeof current === 'string' ? town.centre : current}
        onBack={() => setPinnedStop(null)}
        onChoose={(place) => {
          setValues({ [pinnedStop]: place });
          setPinnedStop(null);
        }}
      />
    );
  }

  const getStopProps = (stop: Stop) => ({
    stop,
    value: values[stop],
    usualPlaces: form.caller?.usualPlaces[stop] ?? [],
    error: form.getError(stop),
    onPin: () => setPinnedStop(stop),
  });
  const createLabel = values.schedule.mode === 'now' ? text.bookNow : text.reserve;
  const resetLabel = options.existing ? text.discardChanges : text.clearForm;

  return (
    <AgentPage
      title={title}
      subtitle={isWide ? text.keyboardHint : undefined}
      back="/agent/bookings"
      actions={form.isDirty && <ResetButton label={resetLabel} onReset={resetForm} />}
      maxWidth={1200}
    >
      <Row wrap gap="lg" align="flex-start">
        <Panel style={[styles.column, styles.raised]}>
          {form.hasGuest && (
            <>
              <ReplaceableField
                ref={phoneInput}
                autoFocus
                label={text.phone}
                inputMode="tel"
                maxLength={guestSchema.shape.phone.maxLength ?? undefined}
                value={values.phone}
                isPrefilled={form.isPrefilled.phone}
                error={form.getError('phone')}
                onChangeText={(phone) => setValues({ phone })}
                onSubmitEditing={() => nameInput.current?.focus()}
              />
              <ReplaceableField
                ref={nameInput}
                label={text.name}
                autoCapitalize="words"
                maxLength={guestSchema.shape.name.maxLength ?? undefined}
                value={values.name}
                isPrefilled={form.isPrefilled.name}
                error={form.getError('name')}
                onChangeText={(name) => setValues({ name })}
                onSubmitEditing={() => pickupInput.current?.focus()}
              />
            </>
          )}
          <PlaceCombobox
            {...getStopProps('pickup')}
            ref={pickupInput}
            onChange={(pickup) => setValues({ pickup })}
            onSubmit={() => dropoffInput.current?.focus()}
          />
          <PlaceCombobox
            {...getStopProps('dropoff')}
            ref={dropoffInput}
            onChange={(dropoff) => setValues({ dropoff })}
            onSubmit={() => noteInput.current?.focus()}
          />
          <NoteField
            ref={noteInput}
            size="desktop"
            hint={isWide ? text.submitHint : undefined}
            value={values.needs.note}
            onChangeText={(note) => setValues({ needs: { ...values.needs, note } })}
            // On a phone the time, passengers and fare are still out of view.
            onSubmitEditing={isWide ? submitForm : undefined}
          />
        </Panel>

        <Column gap="lg" style={styles.column}>
          <Panel>
            <ScheduleFields
              size="desktop"
              value={values.schedule}
              plan={form.plan}
              allowsNow={!options.existing}
              onChange={(schedule) => setValues({ schedule })}
              onSubmit={submitForm}
            />
            <NeedsFields
              size="desktop"
              value={values.needs}
              onChange={(needs) => setValues({ needs })}
            />
            {!options.existing && (
              <Row>
                <Chip
                  size="desktop"
                  label={text.textsInFrench}
                  selected={values.language === 'fr'}
                  onPress={() => setValues({ language: values.language === 'fr' ? 'en' : 'fr' })}
                />
              </Row>
            )}
            <FareSummary estimate={form.estimate} quoteState={form.quoteState} />
            <FieldError message={form.formError} />
            <Button
              size="desktop"
              label={options.existing ? text.save : createLabel}
              busy={form.isSubmitting}
              onPress={submitForm}
            />
          </Panel>
          {!options.existing && <CallerPanel caller={form.caller} />}
        </Column>
      </Row>
    </AgentPage>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 380 },
  // A place list floats over whatever follows its panel.
  raised: { overflow: 'visible', zIndex: 1 },
});
