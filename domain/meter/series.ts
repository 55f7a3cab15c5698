export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

/** The value that this share of the values lie below, or 0 where there are none. */
export function quantile(values: readonly number[], share: number): number {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;
}

export function median(values: readonly number[]): number {
  return quantile(values, 0.5);
}

/** Maps each item together with the one after it. */
export function mapPairs<T, R>(items: readonly T[], map: (from: T, to: T) => R): R[] {
  return items.slice(1).map((to, index) => map(items[index] as T, to));
}

/** Maps each item that has two neighbours, together with them. */
export function mapTriples<T, R>(items: readonly T[], map: (a: T, b: T, c: T) => R): R[] {
  return items.slice(2).map((c, index) => map(items[index] as T, items[index + 1] as T, c));
}

export type Run<T> = [T, ...T[]];

export function lastOf<T>(run: Run<T>): T {
  return run.at(-1) ?? run[0];
}

/** Cuts items into runs, starting a new one at each item that does not belong to the last. */
export function runsOf<T>(
  items: readonly T[],
  belongs: (item: T, run: Run<T>) => boolean,
): Run<T>[] {
  const runs: Run<T>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && belongs(item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
