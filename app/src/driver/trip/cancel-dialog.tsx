import { reason as reasonSchema } from '@resort-taxi/domain/contract/fields.ts';
import { useState, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Column } from '../../ui/layout.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useShift } from '../shift/context.ts';
import { driverTripText } from './text.ts';

export function CancelDialog({ onClose }: { onClose: () => void }): ReactNode {
  const text = useText(driverTripText);
  const { steps } = useShift();
  const [choice, setChoice] = useState('');
  const [typed, setTyped] = useState('');
  const isTyping = choice === text.otherReason;
  const reason = isTyping ? typed.trim() : choice;

  return (
    <Dialog
      title={text.cancelTitle}
      message={text.cancelMessage}
      onClose={onClose}
      actions={
        <>
          <Button
            label={text.cancelTrip}
            variant="danger"
            disabled={!reason}
            onPress={() => void steps.cancel(reason)}
          />
          <Button label={text.keepTrip} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Column role="radiogroup" aria-label={text.cancelTitle} gap="sm">
        {[...text.cancelReasons, text.otherReason].map((label) => (
          <Chip
            key={label}
            role="radio"
            size="phone"
            label={label}
            selected={label === choice}
            onPress={() => setChoice(label)}
          />
        ))}
      </Column>
      {isTyping && (
        <TextField
          autoFocus
          label={text.reason}
          maxLength={reasonSchema.maxLength ?? undefined}
          value={typed}
          onChangeText={setTyped}
        />
      )}
    </Dialog>
  );
}
