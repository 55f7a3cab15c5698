import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type { AuditEntry } from '@resort-taxi/domain/contract/staff.ts';
import { sql } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';

/** A user who has never signed in has a contact but no name. */
const subjectName = sql<string | null>`coalesce(
  nullif(subjects.name, ''), subjects.email, subjects.phone, bookings.guest_name
)`;

export async function listAuditEntries(
  { db }: Scope,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<AuditEntry>> {
  let query = db
    .selectFrom('agentActions')
    .innerJoin('users as agents', 'agents.id', 'agentActions.agentId')
    .leftJoin('trips', 'trips.id', 'agentActions.subjectId')
    .leftJoin('bookings', 'bookings.id', 'agentActions.subjectId')
    .leftJoin('users as subjects', (join) =>
      join.on('subjects.id', '=', ({ fn }) => fn.coalesce('bookings.riderId', 'subjectId')),
    )
    .select([
      'agentActions.id',
      'agentActions.at',
      'agentActions.action',
      'agentActions.reason',
      'agents.name as agentName',
      'trips.number as tripNumber',
      subjectName.as('subjectName'),
    ])
    .orderBy('agentActions.id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('agentActions.id', '<', numberInCursor(cursor));
  const entries = (await query.execute()).map((row) => ({ ...row, at: row.at.toISOString() }));
  return toPage(entries, limit, ({ id }) => id);
}
