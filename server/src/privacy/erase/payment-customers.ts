import { DELETION_DEADLINE_SECONDS } from '@resort-taxi/domain/erasure.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { sql } from 'kysely';
import { unsettledStates } from '../../billing/payments.ts';
import type { Context } from '../../platform/context.ts';

const isSettled = sql<boolean>`not exists (
  select from bookings
  join payments on payments.booking_id = bookings.id
  left join refunds on refunds.payment_id = payments.id
  where bookings.rider_id = users.id
    and (payments.state in (${sql.join(unsettledStates)}) or refunds.state = 'pending')
)`;

/**
 * Removes deleted users' cards, here and at the provider, once their payments and refunds have
 * settled. Every sweep retries it, because a job would give up during a long provider outage.
 */
export async function removePaymentCustomers({
  db,
  clock,
  providers,
  log,
}: Context): Promise<void> {
  const overdueRequestTime = addSeconds(clock.now(), -DELETION_DEADLINE_SECONDS);
  const customers = await db
    .selectFrom('paymentCustomers')
    .innerJoin('users', 'users.id', 'paymentCustomers.userId')
    .select(['userId', 'customer'])
    .where('deletedAt', 'is not', null)
    .where((row) => row.or([isSettled, row('deletionRequestedAt', '<=', overdueRequestTime)]))
    .execute();

  for (const { userId, customer } of customers) {
    await db.deleteFrom('cards').where('userId', '=', userId).execute();
    if (!providers.payments) continue;
    try {
      await providers.payments.removeCustomer({ customer });
      await db.deleteFrom('paymentCustomers').where('userId', '=', userId).execute();
    } catch (error) {
      log.error({ err: error, userId }, 'The payment provider did not remove a customer');
    }
  }
}
