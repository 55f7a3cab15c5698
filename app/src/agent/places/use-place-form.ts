import {
  MAX_ALIAS_COUNT,
  maxPlaceLengths,
  placeRefusals,
  placeRoutes,
  positionRefusals,
  type PlaceFields,
  type StoredPlace,
} from '@resort-taxi/domain/contract/places.ts';
import { metresBetween } from '@resort-taxi/domain/geo.ts';
import { findPositionError } from '@resort-taxi/domain/places/coordinates.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import type { FormikErrors, FormikHelpers } from 'formik';
import { useState } from 'react';
import { isRefusal } from '../../sync/errors.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useLanguage, useText } from '../../text/language.tsx';
import { validateWith } from '../../ui/form.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useDraftForm, type DraftForm } from '../../ui/use-draft-form.ts';
import {
  placeFormSchema,
  positionSchema,
  toFormValues,
  type PlaceFormValues,
} from './place-form-values.ts';
import { agentPlacesText } from './text.ts';

const blankPlace: PlaceFields = {
  ...town.centre,
  label: '',
  kind: 'other',
  area: '',
  aliases: [],
  pickupNote: '',
};

/** Edits `place`, or adds a place if it is null. `errorMessage` is a failure that no field shows. */
export function usePlaceForm(place: StoredPlace | null): {
  form: DraftForm<PlaceFormValues>;
  errorMessage: string | null;
} {
  const text = useText(agentPlacesText);
  const language = useLanguage();
  const router = useRouter();
  const showToast = useToast();
  const add = useWrite(placeRoutes.add);
  const update = useWrite(placeRoutes.update);
  const [newPlaceId] = useState(randomUUID);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const validateFields = validateWith<PlaceFormValues>(placeFormSchema, {
    label: text.missingLabel,
    aliases: text.invalidAliases(MAX_ALIAS_COUNT, maxPlaceLengths.alias),
    lat: text.invalidCoordinate(town.centre.lat),
    lng: text.invalidCoordinate(town.centre.lng),
  });

  function validatePosition(values: PlaceFormValues): FormikErrors<PlaceFormValues> {
    const position = positionSchema.safeParse(values).data;
    if (!position) return {};
    if (!place && metresBetween(position, blankPlace) === 0) return { lng: text.pinNotPlaced };
    const error = findPositionError(position);
    return error ? { lng: positionRefusals[error][language] } : {};
  }

  function savePlace(fields: PlaceFields): Promise<StoredPlace> {
    return place
      ? update.mutateAsync({ params: { id: place.id }, body: fields })
      : add.mutateAsync({ body: { id: newPlaceId, ...fields } });
  }

  function submitForm(
    values: PlaceFormValues,
    helpers: FormikHelpers<PlaceFormValues>,
  ): Promise<void> {
    setErrorMessage(null);
    return savePlace(placeFormSchema.parse(values)).then(
      ({ label }) => {
        helpers.resetForm({ values });
        showToast(text.saved(label));
        router.dismissTo('/agent/places');
      },
      (error: Error) => {
        const isLabelError = Object.values(placeRefusals).some((kind) => isRefusal(error, kind));
        if (isLabelError) helpers.setFieldError('label', error.message);
        else setErrorMessage(error.message);
      },
    );
  }

  const form = useDraftForm(`place-${place?.id ?? 'new'}`, {
    initialValues: toFormValues(place ?? blankPlace),
    validate: (values) => ({ ...validateFields(values), ...validatePosition(values) }),
    onSubmit: submitForm,
  });
  return { form, errorMessage };
}
