import type { Alert, QueuedMessage } from '@resort-taxi/domain/contract/live.ts';
import { HOUR, MINUTE } from '@resort-taxi/domain/time.ts';
import { OFFER_SECONDS } from '@resort-taxi/domain/trip.ts';
import { spokenLanguage } from '../accounts/users.ts';
import type { Context } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import type { Inbox } from '../platform/live/inbox.ts';
import { inTransaction } from '../platform/transaction.ts';

const TICKET_READY_SECONDS = 15 * MINUTE;
const validSeconds: Record<Alert['channel'], number> = {
  offers: OFFER_SECONDS,
  trips: 5 * MINUTE,
  messages: 12 * HOUR,
  emergencies: HOUR,
};

export const checkTicketJob: Kind<{ sessionId: string; ticket: string }> = {
  name: 'check_push_ticket',
};

async function retireToken({ db }: Context, sessionId: string): Promise<void> {
  await db.updateTable('sessions').set({ pushToken: null }).where('id', '=', sessionId).execute();
}

export async function checkTicket(
  context: Context,
  { sessionId, ticket }: { sessionId: string; ticket: string },
): Promise<void> {
  if ((await context.providers.push?.checkTicket(ticket)) === 'undeliverable')
    await retireToken(context, sessionId);
}

/** True if any of the user's phones could be sent the alert. */
async function pushToPhones(
  context: Context,
  userId: string,
  seq: number,
  alert: Alert,
): Promise<boolean> {
  const { push } = context.providers;
  if (!push) return false;
  const phones = await context.db
    .selectFrom('sessions')
    .select(['id as sessionId', 'pushToken as token'])
    .where('userId', '=', userId)
    .where('pushToken', 'is not', null)
    .$narrowType<{ token: string }>()
    .execute();
  const results = await Promise.allSettled(
    phones.map(async ({ sessionId, token }) => {
      const sent = await push.send({
        token,
        alert,
        seq,
        validSeconds: validSeconds[alert.channel],
      });
      await (sent
        ? inTransaction(context, (tx) =>
            enqueue(
              tx,
              checkTicketJob,
              { sessionId, ...sent },
              { afterSeconds: TICKET_READY_SECONDS },
            ),
          )
        : retireToken(context, sessionId));
      return sent;
    }),
  );
  // A retry would alert a phone twice, so a failure counts only where none was reached.
  if (results.some((result) => result.status === 'fulfilled' && result.value)) return true;
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return false;
}

async function textArrival(
  context: Context,
  phone: string | null,
  message: QueuedMessage,
  alert: Alert,
): Promise<boolean> {
  if (!phone || message.type !== 'trip_status' || message.status !== 'arrived') return false;
  const text = `${alert.title}. ${alert.body}`;
  return (
    (await context.providers.sms?.send({ to: phone, text, validSeconds: validSeconds.trips })) ===
    'sent'
  );
}

/** Returns whether `alert` was sent. A push error is rethrown for a retry, unless a text replaces the push. */
async function deliverAlert(
  context: Context,
  { id: userId, phone }: { id: string; phone: string | null },
  message: QueuedMessage,
  alert: Alert,
): Promise<boolean> {
  try {
    if (await pushToPhones(context, userId, message.seq, alert)) return true;
  } catch (error) {
    if (await textArrival(context, phone, message, alert)) return true;
    throw error;
  }
  return textArrival(context, phone, message, alert);
}

/** A locked phone has no socket, so an alert that no app has acknowledged goes another way. */
export async function escalate(
  context: Context,
  inbox: Inbox,
  { userId, seq }: { userId: string; seq: number },
): Promise<void> {
  if ((await inbox.progress(userId)).ackedSeq >= seq) return;
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'role', 'phone', spokenLanguage])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const [message] = await inbox.read(user, { after: seq - 1, limit: 1 });
  if (message?.seq !== seq || !message.alert) return;

  if (!(await deliverAlert(context, user, message, message.alert))) return;
  await context.db
    .updateTable('messages')
    .set({ escalated: true })
    .where('userId', '=', userId)
    .where('seq', '=', seq)
    .execute();
}
