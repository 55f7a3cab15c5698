import { randomUUID } from 'node:crypto';
import { cardRefusals, type Card } from '@resort-taxi/domain/contract/cards.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { DAY } from '@resort-taxi/domain/time.ts';
import { sql } from 'kysely';
import type { Caller, Context, Scope } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { announce } from '../platform/live/messages.ts';
import { takeQuota } from '../platform/quota.ts';
import { inTransaction } from '../platform/transaction.ts';
import { unsettledStates } from './payments.ts';
import { callPaymentProvider } from './provider.ts';

/** Enough for any rider, and too few for trying out stolen numbers. */
const MOST_CARD_STEPS_PER_DAY = 100;

export const forgetCardJob: Kind<{ cardId: string }> = { name: 'forget_card' };

export async function listCards({ db }: Scope, userId: string): Promise<Card[]> {
  const cards = await db
    .selectFrom('cards')
    .select(['id', 'brand', 'last4'])
    .where('userId', '=', userId)
    .where('removedAt', 'is', null)
    .orderBy('preference', 'desc')
    .execute();
  return cards.map((card, index) => ({ ...card, isDefault: index === 0 }));
}

/** The card to pay with: the preferred one while the rider still has it, else their default. */
export async function chooseCard(
  scope: Scope,
  riderId: string,
  preferredId: string | null = null,
): Promise<string> {
  const cards = await listCards(scope, riderId);
  const card = cards.find(({ id }) => id === preferredId) ?? cards[0];
  if (!card) throw new Refusal(cardRefusals.no_card);
  return card.id;
}

async function customerAddingCard(context: Context, userId: string): Promise<{ customer: string }> {
  const quota = { key: `cards:${userId}`, limit: MOST_CARD_STEPS_PER_DAY, windowSeconds: DAY };
  if (!(await takeQuota(context, quota))) throw new Refusal(generalRefusals.too_many_requests);

  const known = context.db
    .selectFrom('paymentCustomers')
    .select('customer')
    .where('userId', '=', userId);
  if (!(await known.executeTakeFirst())) {
    // A fresh key, because a provider replays a failure for as long as it remembers the key.
    const created = await callPaymentProvider(context, (payments) =>
      payments.createCustomer({ key: randomUUID() }),
    );
    await context.db
      .insertInto('paymentCustomers')
      .values({ userId, ...created })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return known.executeTakeFirstOrThrow();
}

export async function beginCardSetup(
  context: Context,
  rider: Caller,
): Promise<{ clientSecret: string }> {
  const customer = await customerAddingCard(context, rider.id);
  return callPaymentProvider(context, (payments) => payments.beginCardSetup(customer));
}

export async function saveCard(
  context: Context,
  { id: userId }: Pick<Caller, 'id'>,
  token: string,
): Promise<Card> {
  const customer = await customerAddingCard(context, userId);
  const saved = await callPaymentProvider(context, (payments) =>
    payments.saveCard({ ...customer, token }),
  );
  if (!saved) throw new Refusal(cardRefusals.card_not_saved);
  return inTransaction(context, async (tx) => {
    const card = await tx.db
      .insertInto('cards')
      .values({ userId, ...saved })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'reference'])
          .doUpdateSet({ preference: sql`default`, removedAt: null }),
      )
      .returning(['id', 'brand', 'last4'])
      .executeTakeFirstOrThrow();
    announce(tx, 'cards', { userId });
    return { ...card, isDefault: true };
  });
}

export function makeDefaultCard(
  context: Context,
  { id: userId }: Caller,
  cardId: string,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    await tx.db
      .updateTable('cards')
      .set({ preference: sql`default` })
      .where('id', '=', cardId)
      .where('userId', '=', userId)
      .where('removedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal(generalRefusals.not_found));
    announce(tx, 'cards', { userId });
  });
}

export function removeCard(
  context: Context,
  { id: userId }: Caller,
  cardId: string,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    await tx.db
      .updateTable('cards')
      .set({ removedAt: tx.clock.now() })
      .where('id', '=', cardId)
      .where('userId', '=', userId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal(generalRefusals.not_found));
    const inUse = await tx.db
      .selectFrom('payments')
      .select('id')
      .where('cardId', '=', cardId)
      .where('state', 'in', unsettledStates)
      .where('captureCents', 'is distinct from', 0)
      .executeTakeFirst();
    if (inUse) throw new Refusal(cardRefusals.card_in_use);
    await enqueue(tx, forgetCardJob, { cardId });
    announce(tx, 'cards', { userId });
  });
}

export async function forgetCard(context: Context, { cardId }: { cardId: string }): Promise<void> {
  const removed = await context.db
    .selectFrom('cards')
    .select('reference as card')
    .where('id', '=', cardId)
    .where('removedAt', 'is not', null)
    .executeTakeFirst();
  if (removed) await callPaymentProvider(context, (payments) => payments.removeCard(removed));
}
