export interface Listeners<Args extends unknown[]> {
  /** Returns the way to stop listening. */
  add: (listener: (...args: Args) => void) => () => void;
  tell: (...args: Args) => void;
}

export function createListeners<Args extends unknown[]>(): Listeners<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (...args) => listeners.forEach((listener) => listener(...args)),
  };
}
