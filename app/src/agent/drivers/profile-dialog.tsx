import { driverProfileSchema, type DriverProfile } from '@resort-taxi/domain/contract/fleet.ts';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useText } from '../../text/language.tsx';
import { Chip } from '../../ui/chip.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { useHasLargeText } from '../../ui/theme.ts';
import { FormDialog } from '../parts/form-dialog.tsx';
import { useDialogForm } from '../parts/use-dialog-form.ts';
import { profileText } from './profile-text.ts';

const textFields = [
  'cabNumber',
  'plate',
  'vehicleMake',
  'vehicleColour',
  'seats',
  'licenceNo',
] as const;
const equipmentFields = ['hasSkiRack', 'hasRamp'] as const;

type ProfileValues = Record<(typeof textFields)[number] | 'contact' | 'reason', string> &
  Pick<DriverProfile, (typeof equipmentFields)[number]>;

const emptyValues: ProfileValues = {
  contact: '',
  reason: '',
  cabNumber: '',
  plate: '',
  vehicleMake: '',
  vehicleColour: '',
  seats: '4',
  licenceNo: '',
  hasSkiRack: false,
  hasRamp: false,
};

function toFormValues({ cabNumber, seats, ...profile }: DriverProfile): ProfileValues {
  return { ...emptyValues, ...profile, cabNumber: String(cabNumber), seats: String(seats) };
}

function parseNumbers(values: ProfileValues): unknown {
  return { ...values, cabNumber: Number(values.cabNumber), seats: Number(values.seats) };
}

interface ProfileDialogProps<Body> {
  draftKey: string;
  title: string;
  submitLabel: string;
  /** The request body's schema, which extends `driverProfileSchema`. */
  schema: z.ZodType<Body>;
  profile?: DriverProfile;
  /** Form fields rendered before and after the profile's. */
  header?: ReactNode;
  footer?: ReactNode;
  onSubmit: (body: Body) => Promise<unknown>;
  onClose: () => void;
}

export function ProfileDialog<Body>({
  draftKey,
  title,
  submitLabel,
  schema,
  profile,
  header,
  footer,
  onSubmit,
  onClose,
}: ProfileDialogProps<Body>): ReactNode {
  const text = useText(profileText);
  const hasLargeText = useHasLargeText();
  const formSchema = z.preprocess(parseNumbers, schema);
  const dialogForm = useDialogForm(draftKey, {
    initialValues: profile ? toFormValues(profile) : emptyValues,
    validate: validateWith(formSchema, text.errors),
    onSubmit: (values) => onSubmit(formSchema.parse(values)),
    onClose,
  });
  const { form, submitForm } = dialogForm;

  return (
    <FormDialog dialogForm={dialogForm} title={title} submitLabel={submitLabel}>
      {header}
      <Row wrap gap="md" align="flex-start">
        {textFields.map((name) => {
          const fieldSchema = driverProfileSchema.shape[name];
          const isText = fieldSchema instanceof z.ZodString;
          return (
            <Column key={name} style={{ flexGrow: 1, flexBasis: hasLargeText ? '100%' : 140 }}>
              <FormField
                name={name}
                label={text.labels[name]}
                size="desktop"
                inputMode={isText ? 'text' : 'numeric'}
                maxLength={isText ? (fieldSchema.maxLength ?? undefined) : undefined}
                autoCapitalize={name === 'plate' ? 'characters' : 'words'}
                autoComplete="off"
                autoCorrect={false}
                onSubmitEditing={submitForm}
              />
            </Column>
          );
        })}
      </Row>
      <Row wrap>
        {equipmentFields.map((name) => (
          <Chip
            key={name}
            size="desktop"
            label={text.labels[name]}
            selected={form.values[name]}
            onPress={() => void form.setFieldValue(name, !form.values[name])}
          />
        ))}
      </Row>
      {footer}
    </FormDialog>
  );
}
