import { needsSchema, type TripNeeds } from '@resort-taxi/domain/contract/trip.ts';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { useAnnouncement } from '../ui/announcement.ts';
import { Chip } from '../ui/chip.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { TextField, type TextFieldProps } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { needFlags } from './needs.ts';
import { needsText } from './text.ts';

interface NeedsFieldsProps {
  value: TripNeeds;
  onChange: (needs: TripNeeds) => void;
  size?: 'compact' | 'desktop';
}

export function NeedsFields({ value, onChange, size = 'compact' }: NeedsFieldsProps): ReactNode {
  const text = useText(needsText);
  useAnnouncement(text.riders(value.passengers));

  const getStepProps = (passengers: number): { disabled: boolean; onPress: () => void } => ({
    disabled: !needsSchema.shape.passengers.safeParse(passengers).success,
    onPress: () => onChange({ ...value, passengers }),
  });

  return (
    <Column gap="md">
      <Row wrap justify="space-between">
        <Text variant="row">{text.passengers}</Text>
        <Row>
          <IconButton
            icon={Minus}
            label={text.fewerPassengers}
            variant="soft"
            {...getStepProps(value.passengers - 1)}
          />
          <Text role="status" variant="heading" align="center" tabular style={{ minWidth: 32 }}>
            {value.passengers}
          </Text>
          <IconButton
            icon={Plus}
            label={text.morePassengers}
            variant="soft"
            {...getStepProps(value.passengers + 1)}
          />
        </Row>
      </Row>
      <Row wrap>
        {needFlags.map(({ name, icon }) => (
          <Chip
            key={name}
            icon={icon}
            label={text[name]}
            size={size}
            selected={value[name]}
            onPress={() => onChange({ ...value, [name]: !value[name] })}
          />
        ))}
      </Row>
    </Column>
  );
}

export function NoteField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const text = useText(needsText);
  const { maxLength } = needsSchema.shape.note.unwrap();
  return (
    <TextField
      label={text.note}
      placeholder={text.noteExample}
      maxLength={maxLength ?? undefined}
      enterKeyHint="done"
      {...props}
    />
  );
}
