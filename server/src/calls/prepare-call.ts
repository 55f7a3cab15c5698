import { callRefusals } from '@resort-taxi/domain/contract/calls.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Context } from '../platform/context.ts';
import { createStepRefusal } from '../trips/change-trip.ts';
import { findTripFor, type Viewer } from '../trips/trip-record.ts';
import { listTripPhones } from './trip-phones.ts';

/** Returns the company number that `caller` dials to reach the other party. */
export async function prepareMaskedCall(
  context: Context,
  caller: Viewer,
  tripId: string,
): Promise<string> {
  const trip = await findTripFor(context, caller, tripId);
  const [phones] = await listTripPhones(context, { tripId });
  if (!phones) throw createStepRefusal(trip);
  const { calls } = context.providers;
  if (!calls) throw new Refusal(callRefusals.calls_not_offered);

  const isDriver = caller.id === trip.driverId;
  const from = isDriver ? phones.driver : phones.passenger;
  const to = isDriver ? phones.passenger : phones.driver;
  // Checked first, so that nobody confirms a number for a call that cannot connect.
  if (!to) throw new Refusal(callRefusals.callee_unreachable);
  if (!from) throw new Refusal(callRefusals.phone_required);
  return calls.numberToDial({ from, to });
}
