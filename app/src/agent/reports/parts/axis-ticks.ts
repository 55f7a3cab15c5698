const TARGET_INTERVAL_COUNT = 4;
const ROUND_MULTIPLIERS = [1, 2, 5];

/**
 * Returns ascending, evenly spaced round values that cover `values` and zero. Each is a whole
 * multiple of `unit`, such as 100 for cents shown as dollars.
 */
export function calculateAxisTicks(values: number[], unit: number): number[] {
  const min = Math.min(0, ...values) / unit;
  const max = Math.max(0, ...values) / unit;
  if (min === max) return [0, unit];

  const minStep = Math.max(1, (max - min) / TARGET_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * (ROUND_MULTIPLIERS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step * unit);
}
