import { bookingRoutes, type Booking } from '@resort-taxi/domain/contract/bookings.ts';
import type { PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import { isActive } from '@resort-taxi/domain/trip.ts';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CallDispatchButton } from '../../calls/call-dispatch-dialog.tsx';
import { useSync } from '../../sync/context.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { PaymentDialog } from '../payment/payment-dialog.tsx';
import { usePayment } from '../payment/use-payment.ts';
import { useOpenTrip } from '../use-open-trip.ts';
import { reservationText } from './text.ts';

export function ReservationActions({ reservation }: { reservation: Booking }): ReactNode {
  const text = useText(reservationText);
  const router = useRouter();
  const { id, status, problem, tripId, tripStatus } = reservation;

  if (status === 'missed') return <CallDispatchButton />;
  if (status === 'cancelled')
    return <Button label={text.reserveRide} onPress={() => router.replace('/reservations/new')} />;
  if (status === 'completed')
    return (
      <Button
        label={text.viewRide}
        onPress={() => router.navigate(`/trips/${tripId}?from=history`)}
      />
    );

  function renderMainAction(): ReactNode {
    if (problem === 'card_declined') return <RetryPaymentButton id={id} />;
    if (tripId)
      return <Button label={text.trackRide} onPress={() => router.navigate(`/trips/${tripId}`)} />;
    return (
      <Button label={text.change} onPress={() => router.navigate(`/reservations/${id}/edit`)} />
    );
  }

  // Once a cab has accepted, the trip's screen cancels, because it shows any fee.
  const hasCab = tripStatus !== null && isActive(tripStatus);
  return (
    <>
      {renderMainAction()}
      {!hasCab && <CancelButton id={id} />}
    </>
  );
}

function RetryPaymentButton({ id }: { id: string }): ReactNode {
  const text = useText(reservationText);
  const { outbox } = useSync();
  const payment = usePayment('card');
  const [isChoosing, setChoosing] = useState(false);
  const retry = useOpenTrip((_requestId, paymentMethod: PaymentMethod) =>
    outbox.attempt(bookingRoutes.retryPayment, { params: { id }, body: { paymentMethod } }),
  );
  return (
    <>
      <FieldError message={retry.error?.message} />
      <Button label={text.choosePayment} busy={retry.isPending} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <PaymentDialog
          payment={payment}
          onClose={() => setChoosing(false)}
          onChoose={(paymentMethod) => {
            setChoosing(false);
            retry.mutate(paymentMethod);
          }}
        />
      )}
    </>
  );
}

function CancelButton({ id }: { id: string }): ReactNode {
  const text = useText(reservationText);
  const [isConfirming, setConfirming] = useState(false);
  const cancellation = useWrite(bookingRoutes.cancel);
  const closeDialog = (): void => setConfirming(false);
  return (
    <>
      <Button
        label={text.cancel}
        variant="secondary"
        size="compact"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={text.cancelQuestion}
          message={text.cancelIsFree}
          onClose={closeDialog}
          actions={
            <>
              <Button
                label={text.cancel}
                variant="danger"
                busy={cancellation.isPending}
                onPress={() => cancellation.mutate({ params: { id }, body: { agreedFeeCents: 0 } })}
              />
              <Button label={text.keep} variant="secondary" onPress={closeDialog} />
            </>
          }
        >
          <FieldError message={cancellation.error?.message} />
        </Dialog>
      )}
    </>
  );
}
