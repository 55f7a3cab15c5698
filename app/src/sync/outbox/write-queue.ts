import type { Route, RouteInput } from '@resort-taxi/domain/contract/route.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DurableStorage } from '../../device/storage/storage.ts';
import type { Call } from '../api.ts';
import type { SessionState } from '../credentials.ts';
import { carryOn } from '../errors.ts';

export interface Write<Input = Call['input']> extends Call<Input> {
  /** Sorts in the order of queueing. */
  id: string;
  userId: string;
  /** Set once the server has refused it for good. */
  refusal?: { code: string; message: string };
}

export function isWriteOf<R extends Route>(
  route: R,
  write: Write<unknown>,
): write is Write<RouteInput<R>> {
  return write.method === route.method && write.path === route.path;
}

/** The signed-in user's writes, oldest first. */
export type OutboxState = StoreApi<{ pending: Write[]; refused: Write[] }>;

export interface WriteQueue {
  state: OutboxState;
  restore(): Promise<void>;
  append(call: Call, options: { durable: boolean }): Write;
  change(id: string, changes: Pick<Partial<Write>, 'input' | 'refusal'>): void;
  remove(ids: string[]): void;
  /** Resolves once every change so far is on the device. */
  saved(): Promise<void>;
}

/** Holds every user's writes, so that they survive a sign-out and are sent at the next sign-in. */
export function createWriteQueue(storage: DurableStorage, session: SessionState): WriteQueue {
  const state: OutboxState = createStore(() => ({ pending: [], refused: [] }));
  let writes: Write[] = [];
  let lastSequenceNumber = 0;
  let saving: Promise<void> = Promise.resolve();

  function setWrites(next: Write[]): void {
    writes = next;
    const own = writes.filter(({ userId }) => userId === session.getState().user?.id);
    state.setState({
      pending: own.filter(({ refusal }) => !refusal),
      refused: own.filter(({ refusal }) => refusal),
    });
  }

  function save(step: () => Promise<void>): void {
    saving = saving.then(step).catch(carryOn);
  }

  session.subscribe(() => setWrites(writes));

  return {
    state,
    saved: () => saving,
    async restore() {
      const stored = (await storage.list<Write>('').catch(carryOn)) ?? [];
      setWrites(stored.map(([, write]) => write));
      lastSequenceNumber = Number.parseInt(writes.at(-1)?.id ?? '0', 10);
    },
    append(call, { durable }) {
      const { user } = session.getState();
      if (!user) throw new Error('Nobody is signed in');
      // The random part keeps two browser tabs from overwriting each other's writes.
      const id = `${String(++lastSequenceNumber).padStart(12, '0')}-${Math.random().toString(36).slice(2)}`;
      const write = { ...call, id, userId: user.id };
      if (durable) save(() => storage.set(id, write));
      setWrites([...writes, write]);
      return write;
    },
    change(id, changes) {
      const write = writes.find((other) => other.id === id);
      if (!write) return;
      const changed = { ...write, ...changes };
      save(() => storage.set(id, changed));
      setWrites(writes.map((other) => (other === write ? changed : other)));
    },
    remove(ids) {
      const gone = new Set(ids);
      save(() => storage.remove(ids));
      setWrites(writes.filter(({ id }) => !gone.has(id)));
    },
  };
}
