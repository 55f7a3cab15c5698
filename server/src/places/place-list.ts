import { randomUUID } from 'node:crypto';
import {
  placeRoutes,
  type PlaceDetail,
  type StoredPlace,
} from '@resort-taxi/domain/contract/places.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { roles } from '@resort-taxi/domain/contract/route.ts';
import type { Scope } from '../platform/context.ts';
import { EncodedBody } from '../platform/http/encoded-body.ts';
import { announce } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';

type PlaceListBody = EncodedBody<typeof placeRoutes.list.response>;

export const placeFieldColumns = [
  'label',
  'lat',
  'lng',
  'kind',
  'area',
  'aliases',
  'pickupNote',
] as const;

export function listPlaces({ db }: Scope, status: 'active' | 'retired'): Promise<StoredPlace[]> {
  return db
    .selectFrom('places')
    .select(['id', ...placeFieldColumns])
    .where('retiredAt', status === 'active' ? 'is' : 'is not', null)
    .orderBy('labelKey')
    .execute();
}

export async function findPlace({ db }: Scope, id: string): Promise<PlaceDetail | null> {
  const row = await db
    .selectFrom('places')
    .select(['id', 'retiredAt', ...placeFieldColumns])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return null;
  const { retiredAt, ...place } = row;
  return { ...place, isRetired: retiredAt !== null };
}

export async function readPlace(scope: Scope, id: string): Promise<PlaceDetail> {
  const place = await findPlace(scope, id);
  if (!place) throw new Refusal(generalRefusals.not_found);
  return place;
}

export function readListVersion({ db }: Scope): Promise<{ version: string }> {
  return db.selectFrom('placeList').select('version').executeTakeFirstOrThrow();
}

/** Returns a reader that loads and encodes the active places once per version of the list. */
export function createPlaceListReader(scope: Scope): () => Promise<PlaceListBody> {
  let cachedList: { version: string; body: PlaceListBody } | undefined;
  return async () => {
    // Version first: a write between the two reads then causes a refetch, never a stale cache.
    const { version } = await readListVersion(scope);
    if (cachedList?.version !== version) {
      const items = await listPlaces(scope, 'active');
      cachedList = {
        version,
        body: new EncodedBody(placeRoutes.list.response, { version, items }),
      };
    }
    return cachedList.body;
  };
}

/** Serialises writers of `places`. */
export async function lockPlaceList(tx: Tx): Promise<void> {
  await tx.db.selectFrom('placeList').select('version').forUpdate().execute();
}

/** Invalidates every app's cached list. */
export async function publishPlaceList(tx: Tx): Promise<void> {
  await tx.db.updateTable('placeList').set({ version: randomUUID() }).execute();
  announce(tx, 'places', ...roles.map((role) => ({ role })));
}
