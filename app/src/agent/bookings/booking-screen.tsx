import { bookingRoutes, type Booking } from '@resort-taxi/domain/contract/bookings.ts';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BookingSummary } from '../../ride-options/booking-summary.tsx';
import { useWrite } from '../../sync/use-write.ts';
import { useFormat } from '../../text/format.ts';
import { formatPhone } from '../../text/format-phone.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Divider, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { ActionButton } from '../parts/action-button.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { CallButton } from '../parts/call-button.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { ReasonDialog } from '../parts/reason-dialog.tsx';
import { BookingLoader } from './booking-loader.tsx';
import { canPromise } from './needs-promise.ts';
import { PromisePanel } from './promise-panel.tsx';
import { bookingsText } from './text.ts';

export function BookingScreen(): ReactNode {
  return <BookingLoader>{(booking) => <BookingPage booking={booking} />}</BookingLoader>;
}

function BookingPage({ booking }: { booking: Booking }): ReactNode {
  const text = useText(bookingsText);
  const format = useFormat();
  const { passengerName, passengerPhone, guest, estimate, paymentMethod } = booking;
  return (
    <AgentPage
      title={passengerName || text.booking}
      subtitle={joinDetails(passengerPhone && formatPhone(passengerPhone), !guest && text.appRider)}
      back="/agent/bookings"
      actions={<BookingActions booking={booking} />}
    >
      <ProblemBanner booking={booking} />
      <Row wrap gap="lg" align="flex-start">
        <Panel style={styles.panel}>
          <BookingSummary booking={booking} />
          <Divider />
          <Row wrap justify="space-between">
            <Text color="muted">{text.payment[paymentMethod]}</Text>
            <Text variant="row">{`${text.fare} ${format.money(estimate.totalCents)}`}</Text>
          </Row>
        </Panel>
        {canPromise(booking) && <PromisePanel booking={booking} style={styles.panel} />}
      </Row>
    </AgentPage>
  );
}

function ProblemBanner({ booking: { id, status, problem } }: { booking: Booking }): ReactNode {
  const text = useText(bookingsText);
  const retry = useWrite(bookingRoutes.retryPayment);
  const alert = status === 'missed' ? status : problem;
  if (!alert) return null;
  return (
    <Banner
      title={text.alerts[alert]}
      message={retry.error?.message}
      action={
        alert === 'card_declined' && (
          <ActionButton
            label={text.payDriverInstead}
            busy={retry.isPending}
            onPress={() => retry.mutate({ params: { id }, body: { paymentMethod: 'driver' } })}
          />
        )
      }
    />
  );
}

function BookingActions({ booking }: { booking: Booking }): ReactNode {
  const text = useText(bookingsText);
  const router = useRouter();
  const cancellation = useWrite(bookingRoutes.cancel);
  const [isCancelling, setCancelling] = useState(false);
  const { id, status, tripId, tripStatus, passengerPhone } = booking;
  const canCancel =
    status !== 'completed' && status !== 'cancelled' && tripStatus !== 'in_progress';
  return (
    <>
      {passengerPhone ? <CallButton label={text.call} phone={passengerPhone} /> : null}
      {tripId ? (
        <ActionButton label={text.openTrip} onPress={() => router.push(`/agent/trips/${tripId}`)} />
      ) : null}
      {status === 'scheduled' && (
        <ActionButton
          label={text.change}
          onPress={() => router.push(`/agent/bookings/${id}/edit`)}
        />
      )}
      {canCancel && (
        <ActionButton label={text.cancel} variant="danger" onPress={() => setCancelling(true)} />
      )}
      {isCancelling && (
        <ReasonDialog
          draftKey={`cancel-booking-${id}`}
          title={text.cancel}
          message={text.cancelHint}
          confirmLabel={text.cancel}
          isDestructive
          onConfirm={(reason) => cancellation.mutateAsync({ params: { id }, body: { reason } })}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1, flexShrink: 1, flexBasis: 380 } });
