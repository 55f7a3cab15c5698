import { tripSchema } from '@resort-taxi/domain/contract/trip.ts';
import { defaultTariff } from '@resort-taxi/domain/fare.ts';

export const TRIP_ID = '0b0e7c1e-5a52-4c0e-9d0a-6f1f6f6b1a01';

const blank = (names) => Object.fromEntries(names.split(' ').map((name) => [name, null]));

export function sampleTrip({ position = null, ...changes } = {}) {
  return tripSchema.parse({
    ...blank('nextTripId dropoff estimate capCents card totalCents rider etaSeconds'),
    freeCancelUntil: null,
    waitlistEndsAt: null,
    ...blank('arrivedAt startedAt endedAt cancelledBy cancelReason rating ratingComment'),
    id: TRIP_ID,
    bookingId: TRIP_ID,
    number: 1,
    version: 1,
    kind: 'immediate',
    status: 'accepted',
    pickup: { label: 'Fairmont', lat: 50.1167, lng: -122.9468 },
    tariff: defaultTariff,
    needs: {},
    boarding: null,
    paymentMethod: 'driver',
    owingCents: 0,
    creditedCents: 0,
    paymentStatus: 'none',
    requestedAt: '2027-01-15T12:00:00Z',
    acceptedAt: '2027-01-15T12:00:00Z',
    pickupAt: null,
    searchEndsAt: '2027-01-15T12:02:00Z',
    driver: {
      name: 'Sam',
      cabNumber: 12,
      vehicleMake: 'Toyota Sienna',
      vehicleColour: 'White',
      plate: 'ABC 123',
      seats: 6,
      hasSkiRack: true,
      hasRamp: false,
      verified: true,
      photoUrl: null,
      position,
    },
    ...changes,
  });
}
