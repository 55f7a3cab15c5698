export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

/** The value below which `fraction` of `values` lie, or 0 if `values` is empty. */
export function quantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}

export function median(values: readonly number[]): number {
  return quantile(values, 0.5);
}

/** Maps each pair of consecutive items. */
export function mapPairs<T, R>(
  items: readonly T[],
  map: (from: T, to: T, index: number) => R,
): R[] {
  return items.slice(1).map((to, index) => map(items[index] as T, to, index));
}

/** Maps each triple of consecutive items. */
export function mapTriples<T, R>(
  items: readonly T[],
  map: (a: T, b: T, c: T, index: number) => R,
): R[] {
  return items.slice(2).map((c, index) => map(items[index] as T, items[index + 1] as T, c, index));
}

export type Run<T> = [T, ...T[]];

export function getLast<T>(run: Run<T>): T {
  return run.at(-1) ?? run[0];
}

/** Splits `items` into consecutive runs. A new run starts where `continuesRun` returns false. */
export function splitIntoRuns<T>(
  items: readonly T[],
  continuesRun: (item: T, run: Run<T>) => boolean,
): Run<T>[] {
  const runs: Run<T>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continuesRun(item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
