import { addSeconds, DAY, HOUR } from '@resort-taxi/domain/time.ts';
import { jwtVerify, SignJWT } from 'jose';
import type { Authenticate, Caller, Context, Person } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { accessChanged } from '../platform/live/messages.ts';
import { inTransaction } from '../platform/transaction.ts';
import { spokenLanguage } from './users.ts';

const SESSION_SECONDS = 30 * DAY;
/** Renewing on every request would turn each read into a write. */
const RENEW_AFTER_SECONDS = HOUR;

export const driverSignedOutJob: Kind<{ driverId: string }> = { name: 'driver_signed_out' };

function getSigningKey({ settings }: Context): Uint8Array {
  return new TextEncoder().encode(settings.secret);
}

/** The token has no expiry of its own: its session row has one, which moves on with use. */
export async function openSession(
  context: Context,
  user: Pick<Person, 'id' | 'role'>,
): Promise<string> {
  const now = context.clock.now();
  const session = await context.db
    .insertInto('sessions')
    .values({ userId: user.id, expiresAt: addSeconds(now, SESSION_SECONDS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return new SignJWT({ role: user.role })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setJti(session.id)
    .setIssuedAt(now)
    .sign(getSigningKey(context));
}

/** Role and rights come from the database, so that a change to them holds from the next request. */
export function createAuthenticate(context: Context): Authenticate {
  const { db, clock } = context;
  const key = getSigningKey(context);
  return async (token) => {
    const verified = await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => null);
    const sessionId = verified?.payload.jti;
    if (!sessionId) return null;

    const now = clock.now();
    const session = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'role', 'isManager', spokenLanguage, 'expiresAt'])
      .where('sessions.id', '=', sessionId)
      .where('expiresAt', '>', now)
      .executeTakeFirst();
    if (!session) return null;

    const { expiresAt, ...user } = session;
    if (expiresAt < addSeconds(now, SESSION_SECONDS - RENEW_AFTER_SECONDS)) {
      await db
        .updateTable('sessions')
        .set({ expiresAt: addSeconds(now, SESSION_SECONDS) })
        .where('id', '=', sessionId)
        .execute();
    }
    return { ...user, sessionId };
  };
}

export function signOut(context: Context, caller: Caller): Promise<void> {
  return inTransaction(context, async (tx) => {
    await tx.db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    tx.signal(accessChanged, { userId: caller.id });
    if (caller.role === 'driver') await enqueue(tx, driverSignedOutJob, { driverId: caller.id });
  });
}

/** A phone that changes hands must stop getting its last user's alerts. */
export function setPushToken(context: Context, caller: Caller, pushToken: string): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    await db
      .updateTable('sessions')
      .set({ pushToken: null })
      .where('pushToken', '=', pushToken)
      .execute();
    await db
      .updateTable('sessions')
      .set({ pushToken })
      .where('id', '=', caller.sessionId)
      .execute();
  });
}

export function pruneSessions(context: Context): Promise<void> {
  return inTransaction(context, async (tx) => {
    const expired = await tx.db
      .deleteFrom('sessions')
      .where('expiresAt', '<=', tx.clock.now())
      .returning('userId')
      .execute();
    for (const user of expired) tx.signal(accessChanged, user);
  });
}
