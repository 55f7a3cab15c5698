import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRefusals } from '@resort-taxi/domain/contract/trips.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { isApproaching, isAtPickup, nextStop } from '@resort-taxi/domain/trip.ts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useLanguage, useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { useShift } from '../shift/context.ts';
import { StepButton } from '../step-button.tsx';
import { BoardingCodeDialog } from './boarding-code-dialog.tsx';
import { NavigateButton } from './navigate-button.tsx';
import { driverTripText } from './text.ts';

/** The driver is still on the way after a refused Arrived, and needs the map back. */
const REFUSAL_DISPLAY_MS = 15_000;

export function TripActions({ trip, cab }: { trip: Trip; cab: LatLng | null }): ReactNode {
  const text = useText(driverTripText);
  const language = useLanguage();
  const { steps } = useShift();
  const step = isApproaching(trip.status) ? 'arrive' : trip.status === 'arrived' ? 'start' : 'end';
  const {
    mutate,
    reset,
    isPending,
    data: refusal,
  } = useMutation({ mutationFn: async () => steps[step]() });
  const isInRange = cab !== null && isAtPickup(cab, trip.pickup);
  const stop = nextStop(trip);
  const boarding = step === 'start' ? trip.boarding : null;
  const [isAskingForCode, setAskingForCode] = useState(false);

  useEffect(() => {
    if (!refusal) return;
    const timer = setTimeout(reset, REFUSAL_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [refusal, reset]);

  return (
    <>
      {refusal === 'too_far' && !isInRange && (
        <Banner title={tripRefusals.too_far_from_pickup[language]} message={text.tooFarHint} />
      )}
      {refusal === 'no_position' && (
        <Banner title={text.noPosition} message={text.noPositionHint} />
      )}
      {stop && <NavigateButton to={stop} />}
      <StepButton
        label={text[step]}
        busy={isPending}
        onPress={() => (boarding ? setAskingForCode(true) : mutate())}
      />
      {boarding && isAskingForCode && (
        <BoardingCodeDialog isLocked={boarding.isLocked} onClose={() => setAskingForCode(false)} />
      )}
    </>
  );
}
