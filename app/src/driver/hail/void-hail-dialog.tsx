import { hailRefusals } from '@resort-taxi/domain/contract/hails.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { MAX_VOID_METRES } from '@resort-taxi/domain/hail.ts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLanguage, useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { useShift } from '../shift/context.ts';
import { StepButton } from '../step-button.tsx';
import { meteredMetres } from '../trip/phone-meter.ts';
import { hailText } from './text.ts';

export function VoidHailDialog({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactNode {
  const text = useText(hailText);
  const language = useLanguage();
  const { job, steps } = useShift();
  const canVoid = useStore(job.state, ({ fixes }) => meteredMetres(trip, fixes) <= MAX_VOID_METRES);
  return (
    <Dialog
      title={text.voidHail}
      message={canVoid ? text.voidHint : hailRefusals.hail_too_long_to_void[language]}
      onClose={onClose}
      actions={
        <>
          {canVoid && (
            <StepButton
              label={text.confirmVoid}
              variant="danger"
              onPress={() => void steps.cancel(text.voidReason)}
            />
          )}
          <Button label={text.keepMeter} variant="secondary" size="driver" onPress={onClose} />
        </>
      }
    />
  );
}
