import { hailRefusals } from '@resort-taxi/domain/contract/hails.ts';
import { quoteRefusals, quoteRoute } from '@resort-taxi/domain/contract/quotes.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import { validateHailStops } from '@resort-taxi/domain/hail.ts';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { PlaceSearchBox } from '../../places/place-search-box.tsx';
import { RecentPlaceList } from '../../places/recent-place-list.tsx';
import { useSync } from '../../sync/context.ts';
import { useRead } from '../../sync/use-read.ts';
import { useLanguage, useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useShift } from '../shift/context.ts';
import type { Hail } from '../shift/hail-draft.ts';
import { startHail } from '../shift/start-hail.ts';
import { useStage } from '../stage.ts';
import { StepButton } from '../step-button.tsx';
import { driverTripText } from '../trip/text.ts';
import { HailEstimate, StopRow } from './hail-details.tsx';
import { hailText } from './text.ts';
import { useHailPickup } from './use-hail-pickup.ts';

/** The drive screen shows offers and the running meter. */
function useReturnToDrive(): void {
  const router = useRouter();
  const { kind } = useStage();
  useEffect(() => {
    if (kind === 'trip' || kind === 'request') router.dismissTo('/drive');
  }, [kind, router]);
}

export function HailScreen(): ReactNode {
  const text = useText(hailText);
  const { locating } = useText(driverTripText);
  const language = useLanguage();
  const sync = useSync();
  const shift = useShift();
  const isOnline = useStore(shift.duty.state, (state) => state.isOnline);
  const pickup = useHailPickup();
  const [dropoff, setDropoff] = useState<Place | null>(null);
  const stopError = pickup && validateHailStops(pickup, dropoff);
  const refusal = isOnline ? stopError && quoteRefusals[stopError] : hailRefusals.driver_offline;
  const quoteInput = pickup && dropoff && !refusal ? { body: { pickup, dropoff } } : null;
  const { data: quote = null, isFetching } = useRead(quoteRoute, quoteInput);
  const start = useMutation({ mutationFn: (hail: Hail) => startHail(sync, shift, hail) });
  useReturnToDrive();

  const clearButton = (
    <IconButton icon={X} label={text.clearDestination} size={56} onPress={() => setDropoff(null)} />
  );
  const summary = (
    <>
      <Card>
        <StopRow stop="pickup" label={pickup?.label ?? locating} />
        {dropoff && <StopRow stop="dropoff" label={dropoff.label} action={clearButton} />}
      </Card>
      {refusal && <Banner title={refusal[language]} />}
      {quoteInput && <HailEstimate quote={quote} isLoading={isFetching} />}
    </>
  );
  return (
    <Screen
      back="/drive"
      title={text.title}
      subtitle={text.subtitle}
      footer={
        <StepButton
          label={text.start}
          disabled={!pickup || refusal !== null}
          busy={start.isPending}
          onPress={() => pickup && start.mutate({ id: randomUUID(), pickup, dropoff, quote })}
        />
      }
    >
      {/* The search box comes first, so that its results are visible above the keyboard. */}
      {dropoff ? (
        summary
      ) : (
        <PlaceSearchBox
          stop="dropoff"
          label={text.destination}
          autoFocus={false}
          onChoose={setDropoff}
        >
          {summary}
          <RecentPlaceList stop="dropoff" otherEnd={pickup} onChoose={setDropoff} />
        </PlaceSearchBox>
      )}
    </Screen>
  );
}
