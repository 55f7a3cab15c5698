/** Storage that keeps only what JSON can, like the real ones. */
export function memoryStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    get: async (key) => (entries.has(key) ? JSON.parse(entries.get(key)) : undefined),
    list: async (prefix) =>
      [...entries.keys()]
        .filter((key) => key.startsWith(prefix))
        .sort()
        .map((key) => [key, JSON.parse(entries.get(key))]),
    set: async (key, value) => void entries.set(key, JSON.stringify(value)),
    remove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

export function memoryTokenStore() {
  const store = {
    token: null,
    unrevokedTokens: [],
    isLocked: false,
    async read() {
      if (store.isLocked) throw new Error('The keychain is locked');
      return store.token;
    },
    write: async (token) => void (store.token = token),
    clear: async () => void (store.token = null),
    readUnrevoked: async () => store.unrevokedTokens,
    writeUnrevoked: async (tokens) => void (store.unrevokedTokens = tokens),
  };
  return store;
}

/** Lets every promise that is not waiting on a timer run to its end. */
export async function settle() {
  for (let turn = 0; turn < 5; turn++) await new Promise(setImmediate);
}

/** A phone's clocks and timers, beside the true time that the server keeps. */
export function manualTimers(start = Date.parse('2027-01-15T12:00:00Z')) {
  const waiting = new Set<{ due: number; run: () => void }>();
  let [awake, asleep, error] = [0, 0, 0];
  return {
    trueTime: () => start + awake + asleep,
    wall: () => start + awake + asleep + error,
    monotonic: () => awake,
    after(ms, run) {
      const timer = { due: awake + ms, run };
      waiting.add(timer);
      return () => void waiting.delete(timer);
    },
    async pass(ms) {
      const until = awake + ms;
      for (;;) {
        await settle();
        const [next] = [...waiting].sort((a, b) => a.due - b.due);
        if (!next || next.due > until) break;
        waiting.delete(next);
        awake = next.due;
        next.run();
      }
      awake = until;
    },
    sleep: (ms) => void (asleep += ms),
    setClockBy: (ms) => void (error += ms),
  };
}
