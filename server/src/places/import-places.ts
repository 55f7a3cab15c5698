import { isDeepStrictEqual } from 'node:util';
import type {
  ImportResult,
  PlaceChange,
  PlaceFields,
} from '@resort-taxi/domain/contract/places.ts';
import { sql } from 'kysely';
import { recordAction } from '../audit/record-action.ts';
import type { Caller, Context, Scope } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import type { ParsedPlaces } from './csv/parse-places.ts';
import { lockPlaceList, placeFieldColumns, publishPlaceList } from './place-list.ts';

const MAX_LISTED_CHANGES = 100;

const defaultFields = {
  kind: 'other',
  area: '',
  aliases: [],
  pickupNote: '',
} satisfies Partial<PlaceFields>;

type PlannedChange = PlaceChange & { labelKey: string };

/** Compares each row with the place of the same label. A field that the file lacks is kept. */
async function planChanges({ db }: Scope, { rows }: ParsedPlaces): Promise<PlannedChange[]> {
  const stored = await db
    .selectFrom('places')
    .select(['labelKey', 'retiredAt', ...placeFieldColumns])
    .execute();
  const storedByKey = new Map(
    stored.map(({ labelKey, retiredAt, ...fields }) => [labelKey, { retiredAt, fields }]),
  );

  return rows.flatMap(({ row, labelKey, fields }): PlannedChange[] => {
    const existing = storedByKey.get(labelKey);
    const before = existing?.fields ?? null;
    const after = { ...defaultFields, ...before, ...fields };
    const change = { row, labelKey, before, after };
    if (!existing) return [{ ...change, action: 'add' }];
    if (existing.retiredAt) return [{ ...change, action: 'restore' }];
    return isDeepStrictEqual(before, after) ? [] : [{ ...change, action: 'update' }];
  });
}

function summarizeChanges(parsed: ParsedPlaces, changes: PlaceChange[]): ImportResult {
  const added = changes.filter(({ action }) => action === 'add');
  const updated = changes.filter(({ action }) => action === 'update');
  const restored = changes.filter(({ action }) => action === 'restore');
  return {
    addedCount: added.length,
    updatedCount: updated.length,
    restoredCount: restored.length,
    unchangedCount: parsed.rows.length - changes.length,
    ignoredColumns: parsed.ignoredColumns,
    changes: [...updated, ...restored, ...added].slice(0, MAX_LISTED_CHANGES),
  };
}

/** One JSON parameter, because a statement takes at most 65,535 parameters. */
async function upsertPlaces(tx: Tx, changes: PlannedChange[]): Promise<void> {
  const records = changes.map(({ labelKey, after: { pickupNote, ...fields } }) => ({
    ...fields,
    label_key: labelKey,
    pickup_note: pickupNote,
  }));
  await sql`
    insert into places (label_key, label, lat, lng, kind, area, aliases, pickup_note)
    select label_key, label, lat, lng, kind, area, aliases, pickup_note
    from json_populate_recordset(null::places, ${JSON.stringify(records)})
    on conflict (label_key) do update set
      label = excluded.label, lat = excluded.lat, lng = excluded.lng, kind = excluded.kind,
      area = excluded.area, aliases = excluded.aliases, pickup_note = excluded.pickup_note,
      retired_at = null
  `.execute(tx.db);
}

export async function previewImport(scope: Scope, parsed: ParsedPlaces): Promise<ImportResult> {
  return summarizeChanges(parsed, await planChanges(scope, parsed));
}

export function importPlaces(
  context: Context,
  manager: Caller,
  parsed: ParsedPlaces,
): Promise<ImportResult> {
  return inTransaction(context, async (tx) => {
    await lockPlaceList(tx);
    const changes = await planChanges(tx, parsed);
    if (changes.length > 0) {
      await upsertPlaces(tx, changes);
      await recordAction(tx, manager, { action: 'import_places' });
      await publishPlaceList(tx);
    }
    return summarizeChanges(parsed, changes);
  });
}
