import { createShift } from '@resort-taxi/app/driver/shift/create-shift.ts';
import { getPendingExtraRoadMetres } from '@resort-taxi/app/driver/shift/unsent.ts';
import { fareFor, meteredMetres } from '@resort-taxi/app/driver/trip/phone-meter.ts';
import { createSync } from '@resort-taxi/app/sync/create-sync.ts';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { FIX_INTERVAL_SECONDS } from '@resort-taxi/domain/fix.ts';
import { expect, onTestFinished } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { about, basePoint, requestRide } from '../support/rides.ts';
import { manualTimers, memoryStorage, memoryTokenStore, settle } from './device.ts';
import { createNetwork } from './network.ts';

const toReading = ({ lat, lng }) => ({ lat, lng, accuracyM: 5, speedMps: null, ageMs: 0 });

function createManualLocation() {
  let reading = null;
  let shiftListener;
  const getPermission = async () => ({ access: 'precise', background: true });
  return {
    permission: getPermission,
    request: getPermission,
    read: async () => reading,
    startShift: async () => {},
    stopShift: async () => {},
    onShiftReadings: (listener) => (shiftListener = listener),
    /** Runs the location task once. Resolves after its upload attempt. */
    reportPosition(position) {
      reading = toReading(position);
      return shiftListener([reading]);
    },
  };
}

/** The app's sync and shift code, without screens, signed in to `world`'s server as `user`. */
export async function startPhone(world, user, { clockErrorMs = 0 } = {}) {
  const timers = manualTimers(world.clock.now().getTime());
  const network = createNetwork();
  const device = {
    timers,
    storage: memoryStorage(),
    tokens: memoryTokenStore(),
    location: createManualLocation(),
    foreground: createStore(() => true),
  };

  async function launchApp() {
    phone.sync = createSync({
      ...device,
      ...network,
      serverUrl: world.url,
      deviceLanguage: () => 'en',
      notifications: { show: async (alert) => phone.alerts.push(alert) > 0, clear() {} },
    });
    phone.shift = createShift({ ...device, sync: phone.sync });
    await phone.sync.ready;
    await settle();
  }

  const phone = {
    ...device,
    alerts: [],
    sync: undefined,
    shift: undefined,
    getConnection: () => phone.sync.live.state.getState(),
    getOutbox: () => phone.sync.outbox.state.getState(),
    /** The copy of `trip` that a rider's screen renders. */
    getCachedTrip: (trip) => phone.sync.reads.peek(tripRoutes.get, { params: { id: trip.id } }),
    /** The trip that a driver's screen renders, unsent steps included. */
    getJobTrip: () => phone.shift.job.state.getState().trip,
    getMeterTotalCents() {
      const { trip, fixes } = phone.shift.job.state.getState();
      const extraRoadMetres = getPendingExtraRoadMetres(phone.getOutbox().pending, trip.id);
      const metres = meteredMetres(trip, fixes) + extraRoadMetres;
      return fareFor(trip, metres, phone.sync.clock.now()).totalCents;
    },
    /** Advances this phone's timers and the server's clock together. */
    async advanceTime(seconds) {
      await timers.pass(seconds * 1000);
      world.clock.advance(seconds);
    },
    /** Reports the base trip's fixes from `firstIndex` through `lastIndex`. */
    async driveBaseTrip(firstIndex = 1, lastIndex = 120) {
      for (let index = firstIndex; index <= lastIndex; index++) {
        await phone.advanceTime(FIX_INTERVAL_SECONDS);
        const task = device.location.reportPosition(basePoint(index));
        // An upload into a dead socket settles only once the timers reach its timeout.
        await (network.hasSignal() ? task : settle());
      }
    },
    cutSignal: network.cutSignal,
    cutSignalBeforeReply: network.cutSignalBeforeReply,
    /** Advances time until the app has reconnected by itself, then waits for an empty outbox. */
    async restoreSignal() {
      network.restoreSignal();
      while (!network.hasWorkingSocket()) await phone.advanceTime(1);
      await phone.waitUntilSynced();
    },
    async waitUntilSynced() {
      await expect.poll(() => phone.getConnection().isOpen).toBe(true);
      await expect.poll(() => phone.getOutbox().pending).toEqual([]);
    },
    async restartApp() {
      await settle();
      phone.sync.stop();
      await launchApp();
    },
  };

  onTestFinished(() => {
    phone.sync.stop();
    network.dispose();
  });
  timers.setClockBy(clockErrorMs);
  await launchApp();
  await phone.sync.api.call(accountRoutes.sendCode, { body: { contact: user.email } });
  const [code] = world.providers.mailbox.to(user.email).at(-1).text.match(/\d{6}/);
  await phone.sync.session.signIn({ contact: user.email, code });
  await phone.waitUntilSynced();
  return phone;
}

/** A driver's phone, online at the base trip's pick-up, with an open offer for that trip. */
export async function offerBaseTrip(world, phoneOptions = {}) {
  const [rider, driver] = [await world.rider(), await world.driver()];
  const cab = await startPhone(world, driver, phoneOptions);
  await cab.shift.duty.goOnline();
  await cab.location.reportPosition(basePoint(0));
  const trip = await requestRide(rider);
  await world.advance();
  const acceptOffer = () => cab.sync.outbox.attempt(dispatchRoutes.accept, about(trip));
  return { cab, rider, driver, trip, acceptOffer };
}

export async function acceptBaseTrip(world, phoneOptions = {}) {
  const ride = await offerBaseTrip(world, phoneOptions);
  await ride.acceptOffer();
  await expect.poll(() => ride.cab.getJobTrip()?.id).toBe(ride.trip.id);
  return ride;
}

export async function startBaseTrip(world, phoneOptions = {}) {
  const ride = await acceptBaseTrip(world, phoneOptions);
  await ride.cab.shift.steps.arrive();
  await ride.cab.shift.steps.start();
  await ride.cab.waitUntilSynced();
  return ride;
}

export const readReceipt = ({ rider, trip }) => rider.call(tripRoutes.receipt, about(trip));

export const BASE_RECEIPT = { distanceKm: 5, seconds: 600, totalCents: 2048 };
