import { randomUUID } from 'node:crypto';
import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { addTip, issueCreditNote, payBalance } from '../../support/billing.ts';
import { about, cards } from '../../support/rides.ts';
import { allowRefusal } from '../network.ts';
import { sendTripRequest, setDefaultCard } from '../rider-steps.ts';
import { pollUntil } from './poll-until.ts';
import { completeRide } from './trips.ts';

function waitForPaymentStatus(ride, trip, expectedStatus) {
  const readTrip = () => ride.rider.call(tripRoutes.get, about(trip));
  return pollUntil(ride, readTrip, ({ paymentStatus }) => paymentStatus === expectedStatus);
}

async function payCashAfterRefusal(ride, code) {
  const trip = await allowRefusal(sendTripRequest(ride, { id: randomUUID() }), code);
  if (trip) throw new Error(`Expected refusal ${code}, but trip ${trip.id} was opened`);
  await completeRide({ ...ride, paymentMethod: 'driver' });
}

export const payCashAfterDecline = (ride) => payCashAfterRefusal(ride, 'card_declined');

export const payCashAfterChallenge = (ride) => payCashAfterRefusal(ride, 'authentication_required');

/** The rider pays the balance while an agent retries the capture. Only one may charge the card. */
export async function payAfterFailedCapture(ride) {
  const trip = await waitForPaymentStatus(ride, await completeRide(ride), 'failed');
  await setDefaultCard(ride, cards.good);
  await Promise.all([
    allowRefusal(payBalance(ride.rider, trip), 'payment_in_progress', 'nothing_owing'),
    allowRefusal(ride.agent.call(agentTripRoutes.retryCapture, about(trip)), 'nothing_to_capture'),
  ]);
  await waitForPaymentStatus(ride, trip, 'captured');
}

export async function tipDriver(ride) {
  const trip = await waitForPaymentStatus(ride, await completeRide(ride), 'captured');
  const id = randomUUID();
  const captureCents = ride.random.integer(100, 800);
  await addTip(ride.rider, trip, captureCents, id);
  ride.journal.expectRow('payments', { id, purpose: 'tip', state: 'captured', captureCents });
}

export async function refundFare(ride) {
  const trip = await waitForPaymentStatus(ride, await completeRide(ride), 'captured');
  const amountCents = ride.random.integer(1, trip.totalCents);
  await issueCreditNote(ride.agent, trip, amountCents);
  ride.journal.expectRow('creditNotes', { tripId: trip.id, totalCents: amountCents });
  ride.journal.expectRow('refunds', { tripId: trip.id, state: 'refunded', amountCents });
}
