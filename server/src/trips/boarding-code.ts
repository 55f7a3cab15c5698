import {
  BOARDING_CODE_DIGITS,
  boardingCodeRefusals,
} from '@resort-taxi/domain/contract/boarding-code.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context, Scope } from '../platform/context.ts';
import { generateDigits } from '../platform/random-digits.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { isBoardingLocked, MAX_WRONG_CODES } from './boarding-status.ts';
import { amendTrip, createStepRefusal, recordEvent } from './change-trip.ts';
import { lockTripFor, type TripRecord, type Viewer } from './trip-record.ts';

// Only the server checks a code. Anything that let the driver's app check it offline, a hash
// included, would reveal it after at most 10,000 guesses.

/** Returns a random code if the rider has turned boarding codes on, and null otherwise. */
export async function generateBoardingCode(
  { db }: Scope,
  riderId: string | null,
): Promise<string | null> {
  if (!riderId) return null;
  const { wantsBoardingCode } = await db
    .selectFrom('users')
    .select('wantsBoardingCode')
    .where('id', '=', riderId)
    .executeTakeFirstOrThrow();
  if (!wantsBoardingCode) return null;
  return generateDigits(BOARDING_CODE_DIGITS);
}

/**
 * Checks `enteredCode` against a locked trip row. The refusal is returned instead of thrown, so
 * that the transaction commits the failed attempt. A resent wrong code counts once.
 */
export async function checkBoardingCode(
  tx: Tx,
  trip: TripRecord,
  enteredCode: string | undefined,
): Promise<Refusal | null> {
  if (!trip.boardingCode) return null;
  if (isBoardingLocked(trip)) return new Refusal(boardingCodeRefusals.boarding_code_locked);
  if (!enteredCode) return new Refusal(boardingCodeRefusals.boarding_code_required);
  if (enteredCode === trip.boardingCode) return null;

  const wrongBoardingCodes = [...new Set([...trip.wrongBoardingCodes, enteredCode])];
  await amendTrip(tx, trip, { wrongBoardingCodes });
  const remainingAttempts = MAX_WRONG_CODES - wrongBoardingCodes.length;
  return remainingAttempts > 0
    ? new Refusal(boardingCodeRefusals.wrong_boarding_code, { remainingAttempts })
    : new Refusal(boardingCodeRefusals.boarding_code_locked);
}

export function waiveBoardingCode(
  context: Context,
  caller: Viewer,
  tripId: string,
  { reason }: { reason?: string },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = await lockTripFor(tx, caller, tripId);
    if (!trip.boardingCode) return;
    if (trip.startedAt || trip.endedAt) throw createStepRefusal(trip);
    await amendTrip(tx, trip, { boardingCode: null });
    await recordEvent(tx, tripId, 'boarding_code_waived', { userId: caller.id });
    if (caller.role === 'agent')
      await recordAction(tx, caller, { action: 'waive_boarding_code', subjectId: tripId, reason });
  });
}
