import { maxPlaceLengths } from '@resort-taxi/domain/contract/places.ts';
import { placeKinds } from '@resort-taxi/domain/places/known-place.ts';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { FormField } from '../../ui/form.tsx';
import { ChipsField } from '../parts/chips-field.tsx';
import type { PlaceFormValues } from './place-form-values.ts';
import { agentPlacesText } from './text.ts';

export function DetailFields(): ReactNode {
  const text = useText(agentPlacesText);
  const form = useFormikContext<PlaceFormValues>();
  const lineProps = {
    size: 'desktop',
    autoCapitalize: 'words',
    onSubmitEditing: () => void form.submitForm(),
  } as const;
  return (
    <>
      <FormField {...lineProps} name="label" label={text.label} maxLength={maxPlaceLengths.label} />
      <FormField {...lineProps} name="aliases" label={text.aliases} hint={text.aliasesHint} />
      <FormField
        name="pickupNote"
        label={text.pickupNote}
        hint={text.pickupNoteHint}
        maxLength={maxPlaceLengths.pickupNote}
        size="desktop"
        multiline
      />
      <FormField {...lineProps} name="area" label={text.area} maxLength={maxPlaceLengths.area} />
      <ChipsField
        name="kind"
        label={text.kind}
        options={placeKinds.map((value) => ({ value, label: text.kinds[value] }))}
      />
    </>
  );
}
