import type { Booking } from '@resort-taxi/domain/contract/bookings.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { BookingSummary } from '../../ride-options/booking-summary.tsx';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { ReconnectingBanner } from '../../trip/reconnecting-banner.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Column, Divider } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { bookingText } from '../booking/text.ts';
import { ReservationActions } from './reservation-actions.tsx';
import { ReservationLoader } from './reservation-loader.tsx';
import { reservationText } from './text.ts';

export function ReservationScreen(): ReactNode {
  return (
    <ReservationLoader>
      {(reservation) => <ReservationDetails reservation={reservation} />}
    </ReservationLoader>
  );
}

function ReservationDetails({ reservation }: { reservation: Booking }): ReactNode {
  const text = useText(reservationText);
  const priceText = useText(bookingText);
  const { money } = useFormat();
  const { status, problem, estimate, paymentMethod } = reservation;
  const alert = status === 'missed' ? status : problem;
  const estimateKind = estimate.approximate ? priceText.approximate : priceText.estimate;
  const paymentTerms = paymentMethod === 'card' ? text.cardTerms : text.driverTerms;

  return (
    <Screen
      title={text.title}
      back="/reservations"
      footer={<ReservationActions reservation={reservation} />}
    >
      <ReconnectingBanner />
      {alert && <Banner title={text.alerts[alert]} />}
      <BookingSummary booking={reservation} />
      {(status === 'scheduled' || status === 'dispatched') && (
        <Column gap="xs">
          <Divider />
          <ListRow
            icon={paymentMethod === 'card' ? CreditCard : Banknote}
            title={`${money(estimate.totalCents)} · ${estimateKind}`}
            subtitle={`${priceText.mostYouPay(money(estimate.holdCents))}. ${paymentTerms}`}
          />
          <ListRow icon={ShieldCheck} title={text.cancelTerms} subtitle={text.cancelTermsHint} />
        </Column>
      )}
    </Screen>
  );
}
