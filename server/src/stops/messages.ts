import { catalogue } from '@resort-taxi/domain/language.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { canChangeStop } from '@resort-taxi/domain/stop-change.ts';
import type { Context } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import type { Inbox } from '../platform/live/inbox.ts';
import { announce, queueMessage } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';
import { listPartyIds } from '../trips/change-trip.ts';
import { findTrip, type TripRecord } from '../trips/trip-record.ts';

const stopChangedMessage: Kind<{ tripId: string; stop: Stop }> = { name: 'stop_changed' };

const alertTitles = catalogue({
  en: { pickup: 'Pick-up moved', dropoff: 'Destination changed' },
  fr: { pickup: 'Point de départ déplacé', dropoff: 'Destination modifiée' },
});

/** Alerts each party except `authorId`, who made the change. */
export async function notifyStopChange(
  tx: Tx,
  trip: TripRecord,
  stop: Stop,
  authorId: string,
): Promise<void> {
  for (const userId of listPartyIds(trip)) {
    announce(tx, 'trip_lines', { userId });
    if (userId !== authorId)
      await queueMessage(
        tx,
        userId,
        stopChangedMessage,
        { tripId: trip.id, stop },
        { alerts: true },
      );
  }
}

export function describeStopMessages(context: Context, inbox: Inbox): void {
  inbox.describe(stopChangedMessage, async (reader, { tripId, stop }) => {
    const news = { type: 'news', about: stopChangedMessage.name, id: tripId } as const;
    const trip = await findTrip(context, tripId);
    const place = trip && canChangeStop(trip.status, stop) && trip[stop];
    if (!place) return { ...news, alert: null };
    const href = reader.role === 'driver' ? '/drive' : `/trips/${tripId}`;
    const title = alertTitles[reader.language][stop];
    return { ...news, alert: { title, body: place.label, href, channel: 'trips' } };
  });
}
