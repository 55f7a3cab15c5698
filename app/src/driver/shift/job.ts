import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import type { Fix } from '@resort-taxi/domain/fix.ts';
import { isActive } from '@resort-taxi/domain/trip.ts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Sync } from '../../sync/create-sync.ts';
import { carryOn } from '../../sync/errors.ts';
import { containsHail, withUnsentSteps } from './unsent.ts';

const TRIP_KEY = 'job/trip';
const DRAFT_KEY = 'job/draft';
const fixesKey = (tripId: string): string => `job/fixes/${tripId}/`;

interface JobState {
  /** With the steps that are still in the outbox. Once over, it stays until it is dismissed. */
  trip: Trip | null;
  /** What the phone's own meter reads. */
  fixes: Fix[];
}

/** The trip that the driver has in hand, kept on the phone so that it needs no signal. */
export interface Job {
  state: StoreApi<JobState>;
  /** Reads back what the signed-in driver had in hand when the app last ran. */
  restore(): Promise<void>;
  /** Keeps up with the server and the outbox. Returns the way to stop and forget. */
  follow(): () => void;
  isUnderWay(): boolean;
  /** Takes up a street hail that is in the outbox. `trip` is shown until the server responds. */
  startDraft(trip: Trip): void;
  record(fixes: Fix[]): Promise<void>;
  dismiss(): void;
}

export function createJob({ reads, outbox, userStorage }: Sync): Job {
  const state = createStore<JobState>(() => ({ trip: null, fixes: [] }));
  let tripId: string | undefined;
  let draft: Trip | undefined;
  let stopObserving: (() => void) | undefined;

  const asKnownHere = (trip: Trip): Trip => withUnsentSteps(trip, outbox.state.getState().pending);

  function refresh(): void {
    const stored = draft ?? (tripId && reads.peek(tripRoutes.get, { params: { id: tripId } }));
    const shown = state.getState().trip;
    const trip = stored ? replaceEqualDeep(shown, asKnownHere(stored)) : null;
    if (trip !== shown) state.setState({ trip });
  }

  function hold(id: string): void {
    tripId = id;
    stopObserving = reads.observe(tripRoutes.get, { params: { id } }, refresh);
  }

  function forget(): void {
    stopObserving?.();
    tripId = undefined;
    draft = undefined;
    state.setState({ trip: null, fixes: [] });
  }

  function dismiss(): void {
    if (!tripId) return;
    const prefix = fixesKey(tripId);
    const keys = state.getState().fixes.map(({ at }) => prefix + at);
    userStorage.remove([TRIP_KEY, DRAFT_KEY, ...keys]).catch(carryOn);
    forget();
  }

  function takeUpCurrentTrip(): void {
    // A hail that is being metered stays until the server has accepted or refused it.
    if (draft) return;
    const current = reads.peek(tripRoutes.current, {})?.trip;
    if (!current || current.id === tripId || !isActive(asKnownHere(current).status)) return;
    dismiss();
    userStorage.set(TRIP_KEY, current.id).catch(carryOn);
    hold(current.id);
  }

  /** Replaces the draft with the server's trip once its hail is sent, or drops it if refused. */
  function resolveDraft(): void {
    const { pending, refused } = outbox.state.getState();
    if (!draft || containsHail(pending, draft.id)) return;
    if (containsHail(refused, draft.id)) return dismiss();
    const { id } = draft;
    draft = undefined;
    userStorage.remove([DRAFT_KEY]).catch(carryOn);
    hold(id);
  }

  function isUnderWay(): boolean {
    const { trip } = state.getState();
    return trip !== null && isActive(trip.status);
  }

  return {
    state,
    isUnderWay,
    dismiss,
    startDraft(trip) {
      dismiss();
      tripId = trip.id;
      draft = trip;
      userStorage.set(DRAFT_KEY, trip).catch(carryOn);
      userStorage.set(TRIP_KEY, trip.id).catch(carryOn);
      resolveDraft();
      refresh();
    },
    async restore() {
      tripId = await userStorage.get<string>(TRIP_KEY);
      draft = await userStorage.get<Trip>(DRAFT_KEY);
      const kept = tripId ? await userStorage.list<Fix>(fixesKey(tripId)) : [];
      state.setState({ fixes: kept.map(([, fix]) => fix) });
    },
    follow() {
      if (tripId && !draft) hold(tripId);
      resolveDraft();
      refresh();
      const stops = [
        outbox.state.subscribe(resolveDraft),
        reads.observe(tripRoutes.current, {}, takeUpCurrentTrip),
        // A refused End or cancel brings a trip back, even one that was dismissed.
        outbox.state.subscribe(takeUpCurrentTrip),
        outbox.state.subscribe(refresh),
        forget,
      ];
      return () => stops.forEach((stop) => stop());
    },
    async record(taken) {
      if (!tripId || !isUnderWay()) return;
      const prefix = fixesKey(tripId);
      const { fixes } = state.getState();
      // The server too keeps only the first fix of any one instant.
      const fresh = taken.filter((fix) => !fixes.some(({ at }) => at === fix.at));
      state.setState({ fixes: [...fixes, ...fresh] });
      await Promise.all(fresh.map((fix) => userStorage.set(prefix + fix.at, fix))).catch(carryOn);
    },
  };
}
