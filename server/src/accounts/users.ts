import type { User } from '@resort-taxi/domain/contract/accounts.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { accessChanged, announce } from '../platform/live/messages.ts';
import type { Tables } from '../platform/tables.ts';
import type { Tx } from '../platform/transaction.ts';
import type { Contact } from './contact.ts';

/** The language to write to a user in. */
export const spokenLanguage = sql<Language>`coalesce(users.language, users.device_language)`.as(
  'language',
);

function toUser({ deviceLanguage, deletedAt, ...row }: Selectable<Tables['users']>): User {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
  };
}

export async function readUser({ db }: Scope, id: string): Promise<User> {
  return toUser(
    await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  );
}

/** The contact's account. A contact that has none gets a rider's, with no name yet. */
export async function findOrCreateUser({ db, clock }: Scope, contact: Contact): Promise<User> {
  const identity = { [contact.kind]: contact.value };
  const row = await db
    .insertInto('users')
    .values({ ...identity, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column(contact.kind).doUpdateSet(identity))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

/** Open apps follow the change, and a new role or right closes their sockets. */
export async function updateUser(
  tx: Tx,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<User> {
  if (Object.values(changes).some((value) => value !== undefined)) {
    await tx.db.updateTable('users').set(changes).where('id', '=', userId).execute();
    announce(tx, 'me', { userId });
    tx.signal(accessChanged, { userId });
  }
  return readUser(tx, userId);
}
