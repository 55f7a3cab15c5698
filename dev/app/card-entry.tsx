import type { CardEntry, CardFormProps } from '@resort-taxi/app/device/card-entry/card-entry.ts';
import { SaveCardButton } from '@resort-taxi/app/device/card-entry/save-card-button.tsx';
import { useSync } from '@resort-taxi/app/sync/context.ts';
import { useText } from '@resort-taxi/app/text/language.tsx';
import { Button } from '@resort-taxi/app/ui/button.tsx';
import { Dialog } from '@resort-taxi/app/ui/dialog.tsx';
import { Column } from '@resort-taxi/app/ui/layout.tsx';
import { TextField } from '@resort-taxi/app/ui/text-field.tsx';
import { useState, type ComponentType, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { devRoutes } from '../contract.ts';
import { standInText } from './text.ts';

const VALID_CARD_NUMBER = '4242 4242 4242 4242';

interface Challenge {
  clientSecret: string;
  resolve: (passed: boolean) => void;
}

/** Accepts test card numbers, and simulates the bank's 3-D Secure challenge. */
export function createStandInCardEntry(): CardEntry & { Challenge: ComponentType } {
  const challengeStore = createStore<Challenge | null>(() => null);
  return {
    Form: TestCardForm,
    authenticate: ({ clientSecret }) =>
      new Promise<boolean>((resolve) => challengeStore.setState({ clientSecret, resolve })).finally(
        () => challengeStore.setState(null),
      ),
    Challenge: function OpenChallenge() {
      const challenge = useStore(challengeStore);
      return challenge && <ChallengeDialog {...challenge} />;
    },
  };
}

function TestCardForm({ onToken }: CardFormProps): ReactNode {
  const text = useText(standInText);
  const [number, setNumber] = useState(VALID_CARD_NUMBER);
  return (
    <Column gap="lg">
      <TextField
        label={text.cardNumber}
        hint={text.testCards}
        inputMode="numeric"
        selectTextOnFocus
        value={number}
        onChangeText={setNumber}
      />
      <SaveCardButton save={() => onToken(number)} />
    </Column>
  );
}

function ChallengeDialog({ clientSecret, resolve }: Challenge): ReactNode {
  const text = useText(standInText);
  const { api } = useSync();

  function answerChallenge(passes: boolean): void {
    api.call(devRoutes.answerChallenge, { body: { clientSecret, passes } }).then(
      () => resolve(passes),
      () => resolve(false),
    );
  }

  return (
    <Dialog
      title={text.challengeTitle}
      message={text.challengeMessage}
      onClose={() => resolve(false)}
      actions={
        <>
          <Button label={text.approve} onPress={() => answerChallenge(true)} />
          <Button label={text.refuse} variant="secondary" onPress={() => answerChallenge(false)} />
        </>
      }
    />
  );
}
