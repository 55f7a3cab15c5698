import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import {
  addTip,
  cancelWithFee,
  dropNextResponse,
  endRide,
  issueCreditNote,
  payBalance,
  recordManualPayment,
  recordManualRefund,
  refundTip,
  saveCard,
} from '../../support/billing.ts';
import { about, cards, rideUntil } from '../../support/rides.ts';

/** A new rider completes a ride of random length, by `card` or else in cash. */
async function completeRide({ world, driver, getRandomInt }, card = undefined) {
  const ride = await rideUntil(world, 'in_progress', { driver, card });
  const trip = await endRide(world, ride, getRandomInt(15, 120));
  return { rider: ride.rider, trip, totalCents: trip.totalCents };
}

/**
 * Each scenario runs one trip through the API and returns the cents that it expects the books to
 * show: billed, credited, tip, cardPayment, cardRefund, manualPayment, manualRefund, cashKept and
 * owing. Omitted amounts are zero. The seeded month runs every scenario in this object several times.
 */
export const scenarios = {
  async payByCard(context) {
    const { totalCents } = await completeRide(context, cards.good);
    return { billed: totalCents, cardPayment: totalCents };
  },

  /** Listed early, so that the seven days of its last run pass before the month ends. */
  async deleteRiderAfterRefund(context) {
    const { rider, trip, totalCents } = await completeRide(context, cards.good);
    const credited = context.getRandomInt(1, totalCents);
    await issueCreditNote(context.manager, trip, credited);
    await rider.call(privacyRoutes.requestDeletion);
    return { billed: totalCents, cardPayment: totalCents, credited, cardRefund: credited };
  },

  async payDriver(context) {
    const { totalCents } = await completeRide(context);
    return { billed: totalCents, cashKept: totalCents };
  },

  async tipByCard(context) {
    const { rider, trip, totalCents } = await completeRide(context, cards.good);
    const tip = context.getRandomInt(50, 900);
    await addTip(rider, trip, tip);
    return { billed: totalCents, tip, cardPayment: totalCents + tip };
  },

  async refundMistakenTip(context) {
    const { rider, trip, totalCents } = await completeRide(context, cards.good);
    await addTip(rider, trip, 2000);
    await refundTip(context.manager, trip);
    return { billed: totalCents, cardPayment: totalCents + 2000, cardRefund: 2000 };
  },

  async refundFareInTwoParts(context) {
    const { trip, totalCents } = await completeRide(context, cards.good);
    const firstPartCents = context.getRandomInt(1, totalCents - 1);
    await issueCreditNote(context.manager, trip, firstPartCents);
    await issueCreditNote(context.manager, trip, totalCents - firstPartCents);
    return {
      billed: totalCents,
      cardPayment: totalCents,
      credited: totalCents,
      cardRefund: totalCents,
    };
  },

  async refundWithLostResponse(context) {
    const { trip, totalCents } = await completeRide(context, cards.good);
    const credited = context.getRandomInt(1, totalCents);
    dropNextResponse(context.world, 'refund');
    await issueCreditNote(context.manager, trip, credited);
    return { billed: totalCents, cardPayment: totalCents, credited, cardRefund: credited };
  },

  async refundCashFare(context) {
    const { trip, totalCents } = await completeRide(context);
    const credited = context.getRandomInt(1, totalCents);
    await issueCreditNote(context.manager, trip, credited);
    await recordManualRefund(context.manager, trip, credited);
    return { billed: totalCents, cashKept: totalCents, credited, manualRefund: credited };
  },

  async leaveFailedCaptureUnpaid(context) {
    const { totalCents } = await completeRide(context, cards.failsAtCapture);
    return { billed: totalCents, owing: totalCents };
  },

  async payFailedCapture(context) {
    const { rider, trip, totalCents } = await completeRide(context, cards.failsAtCapture);
    await saveCard(rider, cards.good);
    await payBalance(rider, trip);
    return { billed: totalCents, cardPayment: totalCents };
  },

  async cancelWithoutFee({ world, driver }) {
    const { rider, trip } = await rideUntil(world, 'accepted', { driver, card: cards.good });
    await rider.call(tripRoutes.cancel, about(trip));
    return {};
  },

  async payFeeFromHold({ world, driver }) {
    await cancelWithFee(world, { driver, card: cards.good });
    return { billed: 525, cardPayment: 525 };
  },

  async leaveFeeUnpaid({ world, driver }) {
    await cancelWithFee(world, { driver });
    return { billed: 525, owing: 525 };
  },

  async payFeeAtOffice({ world, driver, manager }) {
    const { trip } = await cancelWithFee(world, { driver });
    await recordManualPayment(manager, trip, 525);
    return { billed: 525, manualPayment: 525 };
  },

  async waiveFee({ world, driver, manager }) {
    const { trip } = await cancelWithFee(world, { driver });
    await issueCreditNote(manager, trip, 525);
    return { billed: 525, credited: 525 };
  },
};
