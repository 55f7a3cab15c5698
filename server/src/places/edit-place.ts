import {
  placeRefusals,
  positionRefusals,
  type PlaceDetail,
  type PlaceFields,
  type StoredPlace,
} from '@resort-taxi/domain/contract/places.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { findPositionError } from '@resort-taxi/domain/places/coordinates.ts';
import { getLabelKey } from '@resort-taxi/domain/places/place-text.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Caller, Context } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { findPlace, lockPlaceList, publishPlaceList, readPlace } from './place-list.ts';

async function validatePlace(tx: Tx, place: StoredPlace): Promise<void> {
  const positionError = findPositionError(place);
  if (positionError) throw new Refusal(positionRefusals[positionError]);

  const duplicate = await tx.db
    .selectFrom('places')
    .select('retiredAt')
    .where('labelKey', '=', getLabelKey(place.label))
    .where('id', '<>', place.id)
    .executeTakeFirst();
  if (duplicate?.retiredAt) throw new Refusal(placeRefusals.label_retired);
  if (duplicate) throw new Refusal(placeRefusals.label_taken);
}

export function addPlace(
  context: Context,
  agent: Caller,
  place: StoredPlace,
): Promise<StoredPlace> {
  return inTransaction(context, async (tx) => {
    await lockPlaceList(tx);
    const existing = await findPlace(tx, place.id);
    if (existing) return existing;
    await validatePlace(tx, place);
    await tx.db
      .insertInto('places')
      .values({ ...place, labelKey: getLabelKey(place.label) })
      .execute();
    await recordAction(tx, agent, { action: 'add_place', subjectId: place.id });
    await publishPlaceList(tx);
    return place;
  });
}

export function updatePlace(
  context: Context,
  agent: Caller,
  id: string,
  fields: PlaceFields,
): Promise<PlaceDetail> {
  return inTransaction(context, async (tx) => {
    await lockPlaceList(tx);
    const place = { ...(await readPlace(tx, id)), ...fields };
    await validatePlace(tx, place);
    await tx.db
      .updateTable('places')
      .set({ ...fields, labelKey: getLabelKey(fields.label) })
      .where('id', '=', id)
      .execute();
    await recordAction(tx, agent, { action: 'update_place', subjectId: id });
    await publishPlaceList(tx);
    return place;
  });
}

export function setPlaceRetired(
  context: Context,
  agent: Caller,
  { id, isRetired }: { id: string; isRetired: boolean },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    await lockPlaceList(tx);
    const place = await readPlace(tx, id);
    if (place.isRetired === isRetired) return;
    await tx.db
      .updateTable('places')
      .set({ retiredAt: isRetired ? tx.clock.now() : null })
      .where('id', '=', id)
      .execute();
    const action = isRetired ? 'retire_place' : 'restore_place';
    await recordAction(tx, agent, { action, subjectId: id });
    await publishPlaceList(tx);
  });
}
