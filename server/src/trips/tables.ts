import type { PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import type { TripEstimate } from '@resort-taxi/domain/contract/quotes.ts';
import type { Role } from '@resort-taxi/domain/contract/route.ts';
import type { BookingKind, TripNeeds, Vehicle } from '@resort-taxi/domain/contract/trip.ts';
import type { Tariff } from '@resort-taxi/domain/fare.ts';
import type { LatLng, Place } from '@resort-taxi/domain/geo.ts';
import type { TripEventKind, TripStatus } from '@resort-taxi/domain/trip.ts';
import type { Generated } from 'kysely';
import type { Json, Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    /** A wish for a ride: who, where, at what price and how paid. Each search for a cab is a trip under it. */
    bookings: {
      id: Generated<string>;
      kind: BookingKind;
      riderId: string | null;
      /** A passenger without an account, booked by an agent. The phone is E.164 and may be a hotel desk's. */
      guestName: string | null;
      guestPhone: string | null;
      /** When the passenger wants the cab. Set on reservations and phone bookings only. */
      pickupAt: Date | null;
      /** Set when the rider joins the waiting list. Failed searches are renewed until then. */
      waitlistEndsAt: Date | null;
      pickup: Json<Place>;
      dropoff: Json<Place | null>;
      needs: Json<TripNeeds>;
      tariff: Json<Tariff>;
      estimate: Json<TripEstimate | null>;
      quotedPath: Json<LatLng[] | null>;
      capCents: number | null;
      paymentMethod: PaymentMethod;
      cardId: string | null;
      createdAt: Date;
    };
    trips: {
      id: string;
      number: Generated<number>;
      version: Generated<number>;
      bookingId: string;
      nextTripId: string | null;
      /** The booking's, repeated here for the index that allows one open trip. */
      riderId: string | null;
      driverId: string | null;
      status: Generated<TripStatus>;
      /** Until its card is authorised a trip takes the rider's one slot, but nobody sees it. */
      awaitsCard: boolean;
      /** While it awaits its card, another request may take the slot from this moment. */
      replaceableAt: Date | null;
      /** Its place in the queue, which a continued search inherits. */
      waitingSince: Date;
      chosenDriverId: string | null;
      requestedAt: Date;
      searchEndsAt: Date;
      acceptedAt: Date | null;
      acceptedFrom: Json<LatLng | null>;
      vehicle: Json<Vehicle | null>;
      nearAlertedAt: Date | null;
      arrivedAt: Date | null;
      /** Required to start. Null when the rider has codes turned off or this one was waived. */
      boardingCode: string | null;
      wrongBoardingCodes: Generated<string[]>;
      /** The caps that stop changes replaced. An offline phone may still apply one. */
      previousCapsCents: Generated<number[]>;
      /** What the road adds to the track's gaps, as last sent to the driver's phone. */
      extraRoadMetres: Generated<number>;
      startedAt: Date | null;
      endedAt: Date | null;
      /** Null on a cancelled trip if the driver's next street hail closed it. */
      cancelledBy: Role | null;
      cancelReason: string | null;
      rating: number | null;
      ratingComment: string | null;
      /** The road to the next stop, its seconds per straight-line metre, and when to ask again. */
      aheadPath: Json<LatLng[] | null>;
      aheadPace: number | null;
      aheadDueAt: Date | null;
    };
    tripEvents: {
      id: Generated<number>;
      tripId: string;
      at: Date;
      kind: TripEventKind;
      /** Who did it, or whose offer it was. */
      userId: string | null;
    };
  }
}

export const migrations: Migrations = {
  '001-50-trips': `
    create table bookings (
      id uuid primary key default gen_random_uuid(),
      kind text not null check (kind in ('immediate', 'reservation', 'hail')),
      rider_id uuid references users,
      guest_name text,
      guest_phone text,
      pickup_at timestamptz,
      waitlist_ends_at timestamptz,
      pickup jsonb not null,
      dropoff jsonb,
      needs jsonb not null,
      tariff jsonb not null,
      estimate jsonb,
      quoted_path json,
      cap_cents integer,
      payment_method text not null check (payment_method in ('card', 'driver')),
      card_id uuid references cards on delete set null,
      created_at timestamptz not null
    );
    create index on bookings (rider_id);
    create index on bookings (card_id);
    create index on bookings (guest_phone, created_at) include (id) where guest_phone is not null;

    create table trips (
      id uuid primary key,
      number bigint generated always as identity (start with 1001) unique,
      version integer not null default 0,
      booking_id uuid not null references bookings,
      next_trip_id uuid unique references trips,
      rider_id uuid references users,
      driver_id uuid references drivers,
      status text not null default 'requested',
      awaits_card boolean not null,
      replaceable_at timestamptz,
      waiting_since timestamptz not null,
      chosen_driver_id uuid references drivers,
      requested_at timestamptz not null,
      search_ends_at timestamptz not null,
      accepted_at timestamptz,
      accepted_from jsonb,
      vehicle jsonb,
      near_alerted_at timestamptz,
      arrived_at timestamptz,
      boarding_code text,
      wrong_boarding_codes text[] not null default '{}',
      previous_caps_cents integer[] not null default '{}',
      extra_road_metres double precision not null default 0,
      started_at timestamptz,
      ended_at timestamptz,
      cancelled_by text,
      cancel_reason text,
      rating smallint check (rating between 1 and 5),
      rating_comment text,
      ahead_path json,
      ahead_pace double precision,
      ahead_due_at timestamptz,
      check ((ended_at is not null) = (status in ('completed', 'cancelled', 'no_driver')))
    );
    create unique index one_open_trip_per_rider on trips (rider_id) where ended_at is null;
    create unique index one_open_trip_per_driver on trips (driver_id) where ended_at is null;
    create unique index one_open_trip_per_booking on trips (booking_id) where ended_at is null;
    create index open_trips on trips (status) where ended_at is null;
    create index on trips (booking_id, number);
    create index on trips (status, number) where status <> 'completed';
    create index on trips (rider_id, number);
    create index on trips (driver_id, number);
    create index on trips (requested_at);

    create table trip_events (
      id bigint generated always as identity primary key,
      trip_id uuid not null references trips,
      at timestamptz not null,
      kind text not null,
      user_id uuid references users
    );
    create index on trip_events (trip_id);
  `,
};
