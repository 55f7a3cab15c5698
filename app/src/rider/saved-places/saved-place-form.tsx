import {
  savedPlaceFieldsSchema,
  savedPlaceRoutes,
  type SavedPlace,
} from '@resort-taxi/domain/contract/saved-places.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import { isInServiceArea } from '@resort-taxi/domain/service-area.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { PinPicker } from '../../places/pin-picker.tsx';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { Divider, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useDraftForm } from '../../ui/use-draft-form.ts';
import { useMyLocation } from '../use-my-location.ts';
import { PlaceChooser } from './place-chooser.tsx';
import { RemoveButton } from './remove-button.tsx';
import { savedPlacesText } from './text.ts';

interface FormValues {
  name: string;
  /** The text of the place field. */
  query: string;
  place: Place | null;
}

/** Edits `savedPlace`, or saves a new place if it is null. */
export function SavedPlaceForm({ savedPlace }: { savedPlace: SavedPlace | null }): ReactNode {
  const text = useText(savedPlacesText);
  const router = useRouter();
  const showToast = useToast();
  const { fix } = useMyLocation();
  const save = useWrite(savedPlaceRoutes.save);
  const [id] = useState(() => savedPlace?.id ?? randomUUID());
  const [isPinning, setPinning] = useState(false);

  function closeForm(message: string): void {
    showToast(message);
    if (router.canGoBack()) router.back();
    else router.replace('/saved-places');
  }

  const form = useDraftForm<FormValues>(`saved-place-${savedPlace?.id ?? 'new'}`, {
    initialValues: {
      name: savedPlace?.name ?? '',
      query: savedPlace?.place.label ?? '',
      place: savedPlace?.place ?? null,
    },
    validate: validateWith(savedPlaceFieldsSchema, {
      name: text.missingName,
      place: text.missingPlace,
    }),
    onSubmit: (values, { resetForm }) =>
      save.mutate(
        { params: { id }, body: savedPlaceFieldsSchema.parse(values) },
        {
          onSuccess({ name }) {
            resetForm({ values });
            closeForm(text.saved(name));
          },
        },
      ),
  });
  const { values } = form;
  const submitForm = (): void => void form.submitForm();

  function choosePlace(place: Place): void {
    setPinning(false);
    void form.setValues({ ...values, place, query: place.label });
  }

  if (isPinning) {
    const isNearby = fix && isInServiceArea(fix.at, 'dropoff');
    const start = values.place ?? (isNearby ? fix.at : town.centre);
    return (
      <PinPicker
        stop="dropoff"
        start={start}
        onChoose={choosePlace}
        onBack={() => setPinning(false)}
      />
    );
  }
  return (
    <Screen
      title={savedPlace ? text.editTitle : text.add}
      back="/saved-places"
      actions={
        savedPlace && (
          <RemoveButton
            savedPlace={savedPlace}
            onRemoved={() => closeForm(text.removed(savedPlace.name))}
          />
        )
      }
      footer={
        <>
          {save.error && <Banner tone="danger" title={save.error.message} />}
          <Button label={text.save} busy={save.isPending} onPress={submitForm} />
        </>
      }
    >
      <PlaceChooser
        query={values.query}
        isChosen={values.place !== null}
        error={form.submitCount > 0 ? form.errors.place : undefined}
        onChangeQuery={(query) => void form.setValues({ ...values, query, place: null })}
        onChoose={choosePlace}
        onPin={() => setPinning(true)}
      />
      <Divider />
      <FormikProvider value={form}>
        <FormField
          name="name"
          label={text.name}
          hint={text.nameHint}
          maxLength={savedPlaceFieldsSchema.shape.name.maxLength ?? undefined}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </FormikProvider>
      <Row wrap>
        {text.suggestedNames.map((name) => (
          <Chip
            key={name}
            role="button"
            label={name}
            selected={name === values.name}
            onPress={() => void form.setFieldValue('name', name)}
          />
        ))}
      </Row>
    </Screen>
  );
}
