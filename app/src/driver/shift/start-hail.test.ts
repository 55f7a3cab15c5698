import { defaultConfig } from '@resort-taxi/domain/contract/config.ts';
import { defaultTariff } from '@resort-taxi/domain/fare.ts';
import { settle } from '@resort-taxi/test/phone/device.ts';
import { signedInPhone } from '@resort-taxi/test/phone/phone.ts';
import { sampleTrip, TRIP_ID } from '@resort-taxi/test/phone/sample-trip.ts';
import { refusal } from '@resort-taxi/test/phone/scripted-server.ts';
import { basePoint, dropoff, pickup } from '@resort-taxi/test/support/rides.ts';
import { expect, test } from 'vitest';
import { fareFor, meteredMetres } from '../trip/phone-meter.ts';
import { createShift } from './create-shift.ts';
import { startHail } from './start-hail.ts';

const HAIL_REQUEST = 'POST /v1/driver/hails';
const hail = { id: TRIP_ID, pickup, dropoff: null, quote: null };

/** A driver's phone that has cached `tariff` and then lost its connection. */
async function createOfflineCab(tariff = defaultTariff) {
  const phone = await signedInPhone('driver1');
  phone.server.answers['GET /v1/config'] = () => ({ ...defaultConfig, fareConfig: tariff });
  let reading = { ...basePoint(0), accuracyM: null, speedMps: null, ageMs: 0 };
  let deliverReadings;
  const location = {
    permission: async () => ({ access: 'precise', background: true }),
    read: async () => reading,
    startShift: async () => {},
    stopShift: async () => {},
    onShiftReadings: (listener) => (deliverReadings = listener),
  };
  const cab = {
    phone,
    shift: createShift({ ...phone, location }),
    startHail: (overrides = {}) => startHail(phone.sync, cab.shift, { ...hail, ...overrides }),
    getTrip: () => cab.shift.job.state.getState().trip,
    /** Reports the base trip's fixes from `firstIndex` through `lastIndex`. */
    async driveBaseTrip(firstIndex = 1, lastIndex = 120) {
      for (let index = firstIndex; index <= lastIndex; index++) {
        await phone.timers.pass(5000);
        reading = { ...reading, ...basePoint(index) };
        // The upload attempt fails only once the timers advance.
        void deliverReadings([reading]);
        await settle();
      }
    },
    async endTrip() {
      await cab.shift.steps.end();
      const { trip, fixes } = cab.shift.job.state.getState();
      return fareFor(trip, meteredMetres(trip, fixes), phone.sync.clock.now());
    },
    async restartApp() {
      await phone.restart();
      cab.shift = createShift({ ...phone, location });
      await settle();
    },
    async restoreConnection() {
      phone.server.signal = 'up';
      await phone.timers.pass(10_000);
    },
  };
  await settle();
  phone.server.signal = 'down';
  return cab;
}

test('a hail is metered from the tap without a connection', async () => {
  const cab = await createOfflineCab();
  await cab.startHail();
  await cab.driveBaseTrip();
  expect(await cab.endTrip()).toMatchObject({ distanceKm: 5, totalCents: 2048 });
});

test('an unsent hail uses the cached tariff', async () => {
  const tariff = { ...defaultTariff, baseCents: 600 };
  const cab = await createOfflineCab(tariff);
  await cab.startHail();
  expect(cab.getTrip().tariff).toEqual(tariff);
});

test('an unsent hail is capped by the quote that the driver saw', async () => {
  const cab = await createOfflineCab();
  const quote = { distanceKm: 0.8, minutes: 3, approximate: false, signature: 'signed' };
  await cab.startHail({ dropoff, quote });
  await cab.driveBaseTrip();
  expect((await cab.endTrip()).totalCents).toBe(1050);
});

test('an unsent hail survives an app restart', async () => {
  const cab = await createOfflineCab();
  await cab.startHail();
  await cab.driveBaseTrip(1, 60);
  await cab.restartApp();
  await cab.driveBaseTrip(61, 120);
  expect((await cab.endTrip()).totalCents).toBe(2048);
});

test('the server’s trip replaces the draft once the hail is sent', async () => {
  const cab = await createOfflineCab();
  const serverTrip = sampleTrip({ kind: 'hail', status: 'in_progress', number: 1042 });
  cab.phone.server.answers[HAIL_REQUEST] = () => serverTrip;
  cab.phone.server.answers[`GET /v1/trips/${TRIP_ID}`] = () => serverTrip;
  await cab.startHail();
  await cab.restoreConnection();
  expect(cab.getTrip()).toEqual(serverTrip);
});

test('a refused hail stops the meter', async () => {
  const cab = await createOfflineCab();
  cab.phone.server.answers[HAIL_REQUEST] = () => refusal(403, 'suspended');
  await cab.startHail();
  await cab.restoreConnection();
  expect(cab.getTrip()).toBeNull();
});

test('a hail carries the tariff that the phone’s meter uses', async () => {
  const tariff = { ...defaultTariff, baseCents: 600 };
  const cab = await createOfflineCab(tariff);

  await cab.startHail();

  const write = cab.phone.sync.outbox.state.getState().pending.at(-1);
  expect(write.input.body.tariff).toEqual(tariff);
});
