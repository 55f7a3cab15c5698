import { attentionKinds } from '@resort-taxi/domain/contract/attention.ts';
import type { AttentionItem } from '@resort-taxi/domain/contract/board.ts';
import { sql } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { matchAnyId } from '../platform/match-any-id.ts';
import { positionOf } from '../tracking/position.ts';
import { listTripSummaries } from './trip-summaries.ts';

const MAX_ITEM_COUNT = 200;

/** The linked trip, the subject if it is a trip, or the newest trip if the subject is a booking. */
const relatedTripId = sql<string | null>`coalesce(
  attention_items.trip_id,
  (select id from trips where id = subject_id),
  (select id from trips where booking_id = subject_id order by number desc limit 1)
)`;

const urgencyRank = sql<number>`array_position(${attentionKinds}::text[], attention_items.kind)`;

/** Returns open items by urgency, newest first within a kind. */
export async function listAttentionItems(
  scope: Scope,
): Promise<{ items: AttentionItem[]; totalCount: number }> {
  const rows = await scope.db
    .with('items', (query) =>
      query
        .selectFrom('attentionItems')
        .select(['id', 'kind', 'subjectId', 'userId', 'raisedAt', 'takenBy'])
        .select(({ fn }) => [
          relatedTripId.as('tripId'),
          urgencyRank.as('urgencyRank'),
          fn.countAll<number>().over().as('totalCount'),
        ])
        .where('clearedAt', 'is', null)
        .orderBy('urgencyRank')
        .orderBy('raisedAt', 'desc')
        .limit(MAX_ITEM_COUNT),
    )
    .selectFrom('items')
    .leftJoin('bookings', 'bookings.id', 'items.subjectId')
    .leftJoin('users as person', (join) =>
      join.on('person.id', '=', ({ fn }) => fn.coalesce('items.userId', 'bookings.riderId')),
    )
    .leftJoin('users as agent', 'agent.id', 'items.takenBy')
    .leftJoin('trips', (join) =>
      join.onRef('trips.id', '=', 'items.tripId').on('trips.endedAt', 'is', null),
    )
    .leftJoin('cabPositions', 'cabPositions.driverId', 'trips.driverId')
    .selectAll('items')
    .select(({ fn, selectFrom }) => [
      'agent.name as agentName',
      'person.id as personId',
      'person.role',
      'bookings.pickup',
      'bookings.pickupAt',
      'cabPositions.marker',
      'cabPositions.heading',
      fn.coalesce('person.name', 'bookings.guestName').as('name'),
      fn.coalesce('person.phone', 'bookings.guestPhone').as('phone'),
      selectFrom('ledger')
        .select((ledger) => ledger.fn.sum<number | null>('amountCents').as('sum'))
        .whereRef('ledger.tripId', '=', 'items.tripId')
        .as('owingCents'),
    ])
    .orderBy('items.urgencyRank')
    .orderBy('items.raisedAt', 'desc')
    .orderBy('items.id')
    .execute();

  const tripIds = rows.flatMap(({ tripId }) => tripId ?? []);
  const summaries = await listTripSummaries(scope, (trips) =>
    trips.where('id', '=', matchAnyId(tripIds)),
  );
  const items = rows.map(({ name, phone, pickup, pickupAt, ...row }) => ({
    id: row.id,
    kind: row.kind,
    subjectId: row.subjectId,
    raisedAt: row.raisedAt.toISOString(),
    takenBy: row.agentName,
    person: name === null ? null : { id: row.personId, role: row.role ?? 'rider', name, phone },
    trip: summaries.find(({ id }) => id === row.tripId) ?? null,
    reservation: pickup && pickupAt && { pickup, pickupAt: pickupAt.toISOString() },
    owingCents: row.owingCents ?? 0,
    cabPosition: positionOf(row),
  }));
  return { items, totalCount: rows[0]?.totalCount ?? 0 };
}
