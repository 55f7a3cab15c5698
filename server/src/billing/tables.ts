import type { Fare } from '@resort-taxi/domain/fare.ts';
import type { Generated } from 'kysely';
import type { Migrations } from '../platform/tables.ts';
import type { Authorization, SavedCard } from '../providers.ts';

export type PaymentState = Authorization['state'] | 'pending' | 'failed';

/** Charges are positive and whatever settles them is negative, so a trip's sum is what is owing. */
export type LedgerKind = 'fare' | 'cancel_fee' | 'tax' | 'card_payment' | 'cash_kept' | 'waived';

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
      kind: LedgerKind;
      amountCents: number;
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
    create index on receipts (issued_at);
    create trigger append_only before update or delete on receipts execute function refuse_change();

    create table ledger (
      id bigint generated always as identity primary key,
      at timestamptz not null,
      trip_id uuid not null references receipts (trip_id),
      kind text not null,
      amount_cents integer not null
    );
    create index on ledger (trip_id);
    create index on ledger (at);
    create trigger append_only before update or delete on ledger execute function refuse_change();
  `,
};
