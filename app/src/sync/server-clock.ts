import type { DurableStorage } from '../device/storage/storage.ts';
import { carryOn } from './errors.ts';
import type { Timers } from './timers.ts';

const KEY = 'server-clock';
const SAVE_EVERY_MS = 30_000;
const OFFSET_SLACK_MS = 1000;

interface Saved {
  /** Server time less the phone's clock. */
  offset: number;
  at: number;
}

export interface ServerClock {
  /** Server time as the app best knows it, in milliseconds since the epoch. */
  now(): number;
  /** Takes the `now` of a message, with the time since it was asked for if it is an answer. */
  heard(now: string, roundTripMs?: number): void;
  restore(): Promise<void>;
}

interface Parts {
  timers: Timers;
  storage: DurableStorage;
  /**
   * A phone that slept and a clock set forward look alike: the wall clock gains on the monotonic
   * one. A gain of up to this much counts as sleep, and a greater one is ignored.
   */
  getMaxSleepMs: () => number;
}

export function createServerClock({ timers, storage, getMaxSleepMs }: Parts): ServerClock {
  let last = { wall: timers.wall(), monotonic: timers.monotonic() };
  let time = last.wall;
  let saved: Saved | undefined;

  function advance(): void {
    const next = { wall: timers.wall(), monotonic: timers.monotonic() };
    const awake = next.monotonic - last.monotonic;
    const gain = next.wall - last.wall - awake;
    // The two clocks round differently, and a millisecond taken at every reading would add up.
    const slept = gain > 50 && gain <= getMaxSleepMs();
    time += awake + (slept ? gain : 0);
    last = next;
  }

  /** Keeps what a restart without signal needs. */
  function save(): void {
    if (!saved) return;
    const offset = time - last.wall;
    if (Math.abs(offset - saved.offset) < OFFSET_SLACK_MS && time - saved.at < SAVE_EVERY_MS)
      return;
    saved = { offset, at: time };
    storage.set(KEY, saved).catch(carryOn);
  }

  return {
    now() {
      advance();
      save();
      return Math.round(time);
    },
    heard(now, roundTripMs = Infinity) {
      advance();
      // A message can be held up for any time, so only an answer can show that we are ahead.
      const earliest = Date.parse(now);
      if (time < earliest || time > earliest + roundTripMs) time = earliest;
      save();
    },
    async restore() {
      saved = (await storage.get<Saved>(KEY).catch(carryOn)) ?? { offset: 0, at: 0 };
      advance();
      time = Math.max(last.wall + saved.offset, saved.at);
    },
  };
}
