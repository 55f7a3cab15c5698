import { languageOf } from '@resort-taxi/domain/language.ts';
import { namePoint, pointText } from '@resort-taxi/domain/places/name-point.ts';
import { listPlaces } from '../places/place-list.ts';
import type { Tx } from '../platform/transaction.ts';
import { lastGoodFix } from '../tracking/tracks.ts';
import type { Ride } from './measure-ride.ts';

/** Sets the booking's drop-off to the ride's last good fix, labelled in the driver's language. */
export async function recordDropoff(tx: Tx, bookingId: string, ride: Ride): Promise<void> {
  const fix = await lastGoodFix(tx, ride.driverId, ride.endedAt);
  if (!fix || fix.at <= ride.startedAt.getTime()) return;

  const { language } = await tx.db
    .selectFrom('users')
    .select('language')
    .where('id', '=', ride.driverId)
    .executeTakeFirstOrThrow();
  const dropoff = namePoint(await listPlaces(tx, 'active'), fix, pointText[languageOf(language)]);
  await tx.db
    .updateTable('bookings')
    .set({ dropoff: JSON.stringify(dropoff) })
    .where('id', '=', bookingId)
    .execute();
}
