import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { usePending } from '../../sync/use-outbox.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { receiptActionsText } from '../../trip/receipt-actions-text.ts';
import { TripStops } from '../../trip/trip-stops.tsx';
import { useAnnouncement } from '../../ui/announcement.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { IconTile, type Glyph } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { hailText } from '../hail/text.ts';
import { useShift } from '../shift/context.ts';
import { StepButton } from '../step-button.tsx';
import { driverTripText } from './text.ts';
import { usePhoneFare } from './use-phone-fare.ts';

interface Outcome {
  icon: Glyph;
  tone: 'accent' | 'ok' | 'warn';
  title: string;
  amount?: string;
  hint?: string;
}

/** Between End and either the server's answer or the phone giving up on it. */
function useIsAwaitingFare(trip: Trip): boolean {
  const ends = usePending(tripRoutes.end);
  return trip.totalCents === null && ends.some(({ input }) => !input.body.offline);
}

function useOutcome(trip: Trip): Outcome {
  const text = useText(driverTripText);
  const { offlineFare } = useText(hailText);
  const ownFare = usePhoneFare(trip);
  const amount = useFormat().money(trip.totalCents ?? ownFare.totalCents);

  if (useIsAwaitingFare(trip)) return { icon: Clock, tone: 'accent', title: text.workingOutFare };
  if (trip.status === 'cancelled') {
    const title = text.cancelledBy[trip.cancelledBy ?? 'agent'];
    return { icon: CircleX, tone: 'warn', title, hint: text.cancelledHint(trip.pickup.label) };
  }
  if (trip.paymentMethod === 'driver') {
    const offlineHint = trip.kind === 'hail' ? offlineFare : text.ownFare;
    const hint = trip.totalCents === null ? offlineHint : undefined;
    return { icon: Banknote, tone: 'accent', title: text.collect, amount, hint };
  }
  return trip.paymentStatus === 'failed'
    ? { icon: CircleAlert, tone: 'warn', title: text.cardFailed, amount, hint: text.cardFailedHint }
    : { icon: CreditCard, tone: 'ok', title: text.paidByCard, amount, hint: text.nothingToCollect };
}

export function TripOutcome({ trip }: { trip: Trip }): ReactNode {
  const { icon, tone, title, amount, hint } = useOutcome(trip);
  useAnnouncement([title, amount].join(' '));
  return (
    <>
      <Row role="status" gap="md">
        <Column fill accessible>
          <Text variant={amount ? 'row' : 'title'} color={amount ? tone : 'ink'} heading={1}>
            {title}
          </Text>
          {amount ? <Text variant="display">{amount}</Text> : null}
        </Column>
        <IconTile icon={icon} tone={tone} size={56} />
      </Row>
      {hint ? <Text color="muted">{hint}</Text> : null}
      {trip.status === 'completed' && (
        <Card>
          <TripStops trip={trip} withTimes />
        </Card>
      )}
    </>
  );
}

interface OutcomeActionsProps {
  trip: Trip;
  onEmailReceipt: (tripId: string) => void;
}

export function OutcomeActions({ trip, onEmailReceipt }: OutcomeActionsProps): ReactNode {
  const text = useText(driverTripText);
  const { email: emailLabel } = useText(receiptActionsText);
  const { job } = useShift();
  return (
    <>
      {trip.kind === 'hail' && (
        <Button
          label={emailLabel}
          icon={Mail}
          variant="secondary"
          size="driver"
          disabled={trip.totalCents === null}
          onPress={() => onEmailReceipt(trip.id)}
        />
      )}
      <StepButton
        label={text.done}
        disabled={useIsAwaitingFare(trip)}
        onPress={() => job.dismiss()}
      />
    </>
  );
}

/** Keeps the last trip's outcome in sight over a new request. */
export function OutcomeReminder({ trip }: { trip: Trip }): ReactNode {
  const text = useText(driverTripText);
  const { icon, tone, title, amount } = useOutcome(trip);
  return (
    <Column fill>
      <Banner
        icon={icon}
        tone={tone}
        title={amount ? `${title} · ${amount}` : title}
        message={text.lastTrip}
      />
    </Column>
  );
}
