import type { BookingOutcome, BookingProblem } from '@resort-taxi/domain/contract/bookings.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import type { SnowMargin } from '@resort-taxi/domain/reservations/schedule.ts';
import type { Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    /** The schedule of a booking that the server dispatches itself: reserved, or made by phone. */
    reservations: {
      bookingId: string;
      /** A copy of the booking's `pickupAt`, for the index on open reservations. */
      dueAt: Date;
      arriveBy: Date | null;
      /** Null once the reminder is sent, or if the booking was made too late for one. */
      remindAt: Date | null;
      promisedDriverId: string | null;
      guestLanguage: Language | null;
      /** The last problem that was reported, so that each is reported once. */
      problem: BookingProblem | null;
      /** Null while the reservation is open. */
      outcome: BookingOutcome | null;
    };
    /** At most one row. */
    snowMargin: SnowMargin;
  }
}

export const migrations: Migrations = {
  '001-77-reservations': `
    create table reservations (
      booking_id uuid primary key references bookings on delete cascade,
      due_at timestamptz not null,
      arrive_by timestamptz,
      remind_at timestamptz,
      promised_driver_id uuid references drivers on delete set null,
      guest_language text,
      problem text check (problem in ('no_driver', 'card_declined', 'rider_busy')),
      outcome text check (outcome in ('completed', 'cancelled', 'missed'))
    );
    create index on reservations (due_at) where outcome is null;
    create index on reservations (due_at, booking_id) where outcome is null or outcome = 'missed';
    create index on reservations (remind_at) where remind_at is not null;

    create table snow_margin (minutes integer not null, last_date date not null);
    create unique index one_snow_margin on snow_margin ((true));
  `,
};
