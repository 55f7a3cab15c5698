import type { PaymentPurpose } from '@resort-taxi/domain/contract/billing.ts';
import type { Fare } from '@resort-taxi/domain/fare.ts';
import type { Generated } from 'kysely';
import type { Migrations } from '../platform/tables.ts';
import type { Authorization, RefundResult, SavedCard } from '../providers.ts';

export type PaymentState = Authorization['state'] | 'pending' | 'failed';

/** The sum of a trip's entries is what its rider owes; a negative sum is a refund not yet paid. */
export type LedgerKind =
  // Positive:
  | 'fare'
  | 'cancel_fee'
  | 'tax'
  | 'tip'
  | 'card_refund'
  | 'manual_refund'
  // Negative:
  | 'credit'
  | 'tax_credit'
  | 'tip_credit'
  | 'card_payment'
  | 'manual_payment'
  | 'cash_kept'
  | 'write_off';

declare module '../platform/tables.ts' {
  interface Tables {
    paymentCustomers: { userId: string; customer: string };
    cards: SavedCard & {
      id: Generated<string>;
      userId: string;
      /** The highest is the default. */
      preference: Generated<number>;
      removedAt: Date | null;
    };
    payments: {
      /** Also the idempotency key of every call about it. */
      id: Generated<string>;
      number: Generated<number>;
      bookingId: string;
      /** The trip whose receipt it pays; null while it is only a hold. */
      tripId: string | null;
      cardId: string | null;
      purpose: Generated<PaymentPurpose>;
      amountCents: number;
      /** How much to take: null while undecided, 0 to release. */
      captureCents: number | null;
      riderPresent: boolean;
      state: Generated<PaymentState>;
      reference: string | null;
      createdAt: Date;
    };
    receipts: Fare & {
      number: number;
      tripId: string;
      issuedAt: Date;
      companyName: string;
      gstNumber: string;
    };
    ledger: {
      id: Generated<number>;
      at: Date;
      tripId: string;
      /** Copied from the trip, so that driver statements need no join. */
      driverId: string | null;
      kind: LedgerKind;
      amountCents: number;
    };
    creditNotes: {
      id: string;
      number: number;
      tripId: string;
      issuedAt: Date;
      totalCents: number;
      taxCents: number;
      refundCents: number;
      /** The audit row holds the agent and the reason, which is erasable personal text. */
      agentActionId: number;
    };
    refunds: {
      /** Also the idempotency key of the provider call. */
      id: Generated<string>;
      tripId: string;
      /** Null for a manual refund. */
      paymentId: string | null;
      amountCents: number;
      state: RefundResult['state'];
      reference: string | null;
      createdAt: Date;
    };
  }
}

export const migrations: Migrations = {
  '001-40-cards': `
    create table payment_customers (
      user_id uuid primary key references users,
      customer text not null
    );

    create table cards (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references payment_customers,
      reference text not null,
      brand text not null,
      last4 text not null,
      preference bigint generated always as identity,
      removed_at timestamptz,
      unique (user_id, reference)
    );
  `,
  '001-60-payments': `
    create table payments (
      id uuid primary key default gen_random_uuid(),
      number bigint generated always as identity,
      booking_id uuid not null references bookings,
      trip_id uuid references trips,
      card_id uuid references cards on delete set null,
      purpose text not null default 'fare' check (purpose in ('fare', 'balance', 'tip')),
      amount_cents integer not null check (amount_cents > 0),
      capture_cents integer check (capture_cents between 0 and amount_cents),
      rider_present boolean not null,
      state text not null default 'pending',
      reference text unique,
      created_at timestamptz not null,
      check ((trip_id is not null) = (coalesce(capture_cents, 0) > 0))
    );
    create index on payments (booking_id);
    create index on payments (trip_id);
    create index on payments (card_id);

    create table receipts (
      number bigint primary key,
      trip_id uuid not null unique references trips,
      issued_at timestamptz not null,
      company_name text not null,
      gst_number text not null,
      distance_km double precision not null,
      seconds integer not null,
      base_fare_cents integer not null,
      distance_fare_cents integer not null,
      time_fare_cents integer not null,
      adjustment_cents integer not null,
      cancel_fee_cents integer not null,
      tax_cents integer not null,
      total_cents integer not null check (
        total_cents = base_fare_cents + distance_fare_cents + time_fare_cents
          + adjustment_cents + cancel_fee_cents + tax_cents
      )
    );
    create index on receipts (issued_at, number);
    create trigger append_only before update or delete on receipts execute function refuse_change();

    create table ledger (
      id bigint generated always as identity primary key,
      at timestamptz not null,
      trip_id uuid not null references receipts (trip_id),
      driver_id uuid references drivers,
      kind text not null,
      amount_cents integer not null
    );
    create index on ledger (trip_id);
    create index on ledger (at);
    create index on ledger (driver_id, at);
    create trigger append_only before update or delete on ledger execute function refuse_change();
  `,
  '001-62-credit-notes': `
    create table credit_notes (
      id uuid primary key,
      number bigint not null unique,
      trip_id uuid not null references receipts (trip_id),
      issued_at timestamptz not null,
      total_cents integer not null check (total_cents > 0),
      tax_cents integer not null check (tax_cents between 0 and total_cents),
      refund_cents integer not null check (refund_cents between 0 and total_cents),
      agent_action_id bigint not null references agent_actions
    );
    create index on credit_notes (trip_id);
    create index on credit_notes (issued_at);
    create trigger append_only before update or delete on credit_notes execute function refuse_change();

    create table refunds (
      id uuid primary key default gen_random_uuid(),
      trip_id uuid not null references receipts (trip_id),
      payment_id uuid references payments,
      amount_cents integer not null check (amount_cents > 0),
      state text not null check (state in ('pending', 'refunded', 'failed')),
      reference text unique,
      created_at timestamptz not null
    );
    create index on refunds (trip_id);
    create index on refunds (payment_id);
  `,
};
