import { cards } from '../support/rides.ts';
import * as billing from './scenarios/billing.ts';
import * as bookings from './scenarios/bookings.ts';
import * as trips from './scenarios/trips.ts';

/** Rides take these in rotation. Without a `card` the passenger pays the driver. */
export const scenarios = [
  { run: bookings.completeReservation, card: cards.good },
  { run: bookings.payDeclinedReservationInCash, card: cards.declined },
  { run: bookings.cancelReservation, card: cards.good },
  { run: bookings.completePhoneBooking },
  { run: trips.completeRide },
  { run: trips.completeRide, card: cards.good },
  { run: trips.completeRide, card: cards.challenged },
  { run: trips.requestTwoRides, card: cards.good },
  { run: trips.cancelDuringOffer, card: cards.good },
  { run: trips.cancelBeforeFee, card: cards.good },
  { run: trips.cancelAfterFee, card: cards.good },
  { run: trips.cancelAfterFee },
  { run: trips.abandonFailedSearch, card: cards.good },
  { run: trips.joinWaitingList, card: cards.good },
  { run: trips.searchAfterDriverCancel, card: cards.good },
  { run: trips.replaceCab, card: cards.good },
  { run: trips.changeDestination, card: cards.good },
  { run: trips.changeDestination, card: cards.challenged },
  { run: trips.completeStreetHail },
  { run: billing.payCashAfterDecline, card: cards.declined },
  { run: billing.payCashAfterChallenge, card: cards.challenged },
  { run: billing.payAfterFailedCapture, card: cards.failsAtCapture },
  { run: trips.completeRide, card: cards.failsAtCapture },
  { run: billing.tipDriver, card: cards.good },
  { run: billing.refundFare, card: cards.good },
];
