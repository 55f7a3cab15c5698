import type { PaymentStatus } from '@resort-taxi/domain/contract/trip.ts';
import { sql } from 'kysely';

/** Derived from the ledger and the payments, in a query over `trips` joined to `bookings`. */
export const paymentStatus = sql<PaymentStatus>`(
  select case
    when trips.ended_at is null then
      case bookings.payment_method when 'card' then 'authorized' else 'none' end
    when sum(ledger.amount_cents) > 0 then (
      select case
        when bool_or(state in ('pending', 'authorized')) then 'authorized'
        when bool_or(state = 'failed') then 'failed'
        else 'none'
      end
      from payments where payments.trip_id = trips.id
    )
    when bool_or(ledger.kind = 'manual_payment') then 'none'
    when bool_or(ledger.kind = 'cash_kept') then 'paid_to_driver'
    when bool_or(ledger.kind = 'card_payment') then 'captured'
    else 'none'
  end
  from ledger where ledger.trip_id = trips.id
)`;

/** What the rider still owes, in a query over `trips`. */
export const owingCents = sql<number>`(
  select greatest(sum(ledger.amount_cents), 0) from ledger where ledger.trip_id = trips.id
)`;

/** The total of the trip's credit notes, in a query over `trips`. */
export const creditedCents = sql<number>`(
  select coalesce(sum(credit_notes.total_cents), 0)
  from credit_notes where credit_notes.trip_id = trips.id
)`;
