import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type {
  DriverDetail,
  DriverFilter,
  DutyStatus,
  FleetDriver,
  fleetRoutes,
} from '@resort-taxi/domain/contract/fleet.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { ParsedInput } from '@resort-taxi/domain/contract/route.ts';
import { getWarningCutoffDate } from '@resort-taxi/domain/driver-documents.ts';
import { sql, type Expression } from 'kysely';
import { listCurrentDocuments } from '../documents/read-documents.ts';
import type { Scope } from '../platform/context.ts';
import { formatKeysetCursor, parseKeysetCursor, toPage } from '../platform/paging.ts';
import { searchDriverIds } from './search-drivers.ts';

const MAX_HISTORY_ENTRIES = 100;

const dutyStatus = sql<DutyStatus>`case
  when exists (select from trips where trips.driver_id = drivers.user_id and trips.ended_at is null)
    then 'on_trip'
  when shifts.id is null then 'offline'
  when shifts.break_started_at is not null then 'on_break'
  else 'online'
end`;

async function selectDrivers(
  scope: Scope,
  conditions: Expression<boolean>[],
  limit: number,
): Promise<FleetDriver[]> {
  const rows = await scope.db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.userId')
    .leftJoin('shifts', (join) =>
      join.onRef('shifts.driverId', '=', 'drivers.userId').on('shifts.endedAt', 'is', null),
    )
    .selectAll('drivers')
    .select(['name', 'email', 'phone', dutyStatus.as('duty')])
    .where('role', '=', 'driver')
    .where('deletedAt', 'is', null)
    .where(({ and }) => and(conditions))
    .orderBy('cabNumber')
    .orderBy('userId')
    .limit(limit)
    .execute();
  const documents = await listCurrentDocuments(
    scope,
    rows.map(({ userId }) => userId),
  );
  return rows.map((row) => ({
    ...row,
    verifiedAt: row.verifiedAt?.toISOString() ?? null,
    documents: documents.filter(({ driverId }) => driverId === row.userId),
  }));
}

function buildFilterCondition(filter: DriverFilter, now: Date): Expression<boolean> {
  if (filter === 'all') return sql`true`;
  if (filter !== 'documents_due') return sql`verification = ${filter}`;
  return sql`user_id in (
    select driver_id from driver_documents
    where replaced_at is null and (
      review_status = 'pending'
      or (review_status = 'accepted' and expires_on <= ${getWarningCutoffDate(now)})
    )
  )`;
}

function buildCursorCondition(cursor: string): Expression<boolean> {
  const { sortKey, rowId } = parseKeysetCursor(cursor);
  return sql`(cab_number, user_id) > (${sortKey}::bigint, ${rowId}::uuid)`;
}

export async function listDrivers(
  scope: Scope,
  { search, filter, cursor, limit }: ParsedInput<typeof fleetRoutes.list>['query'],
): Promise<Page<FleetDriver>> {
  const conditions = [buildFilterCondition(filter, scope.clock.now())];
  if (cursor) conditions.push(buildCursorCondition(cursor));
  if (search) conditions.push(sql`user_id = any(${await searchDriverIds(scope, search)}::uuid[])`);
  const drivers = await selectDrivers(scope, conditions, limit + 1);
  return toPage(drivers, limit, ({ cabNumber, userId }) => formatKeysetCursor(cabNumber, userId));
}

export async function readDriverDetail(scope: Scope, driverId: string): Promise<DriverDetail> {
  const [driver] = await selectDrivers(scope, [sql`user_id = ${driverId}`], 1);
  if (!driver) throw new Refusal(generalRefusals.not_found);
  const actions = await scope.db
    .selectFrom('agentActions')
    .innerJoin('users', 'users.id', 'agentActions.agentId')
    .select(['agentActions.id', 'at', 'action', 'reason', 'users.name as agentName'])
    .where('subjectId', '=', driverId)
    .orderBy('agentActions.id', 'desc')
    .limit(MAX_HISTORY_ENTRIES)
    .execute();
  return { ...driver, history: actions.map((entry) => ({ ...entry, at: entry.at.toISOString() })) };
}
