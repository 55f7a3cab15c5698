export interface Tariff {
  baseCents: number;
  perKmCents: number;
  perMinuteCents: number;
  minimumCents: number;
  cancelFeeCents: number;
  /** Hundredths of a percent, so that tax is integer arithmetic too. */
  taxBasisPoints: number;
}

export const defaultTariff: Tariff = {
  baseCents: 400,
  perKmCents: 220,
  perMinuteCents: 45,
  minimumCents: 800,
  cancelFeeCents: 500,
  taxBasisPoints: 500,
};

export const FREE_CANCEL_SECONDS = 180;
const CAP_PERCENT = 125;

export interface Drive {
  metres: number;
  seconds: number;
}

/** The lines of a receipt. They always add up to the total. */
export interface Fare {
  distanceKm: number;
  seconds: number;
  baseFareCents: number;
  distanceFareCents: number;
  timeFareCents: number;
  /** Positive tops up to the minimum, negative brings down to the cap. */
  adjustmentCents: number;
  cancelFeeCents: number;
  taxCents: number;
  totalCents: number;
}

export interface Estimate {
  distanceKm: number;
  minutes: number;
  baseFareCents: number;
  distanceFareCents: number;
  timeFareCents: number;
  adjustmentCents: number;
  fareCents: number;
  taxCents: number;
  totalCents: number;
  /** The most that the rider pays, tax included. */
  holdCents: number;
}

function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

function taxOn(tariff: Tariff, cents: number): number {
  return divideHalfUp(cents * tariff.taxBasisPoints, 10_000);
}

function withTax(tariff: Tariff, cents: number): Pick<Fare, 'taxCents' | 'totalCents'> {
  const taxCents = taxOn(tariff, cents);
  return { taxCents, totalCents: cents + taxCents };
}

/** The highest fare before tax for a trip that keeps its destination. */
export function fareCap(estimatedFareCents: number): number {
  return divideHalfUp(estimatedFareCents * CAP_PERCENT, 100);
}

/** `meteredMetres` is null for a trip with no usable track, which is billed its estimated distance. */
export function getBilledMetres(
  meteredMetres: number | null,
  estimate: Pick<Estimate, 'distanceKm'> | null,
): number {
  return meteredMetres ?? (estimate?.distanceKm ?? 0) * 1000;
}

export function tripFare(tariff: Tariff, drive: Drive, capCents: number | null): Fare {
  const hundredthsOfKm = Math.round(drive.metres / 10);
  const seconds = Math.round(drive.seconds);
  const distanceFareCents = divideHalfUp(hundredthsOfKm * tariff.perKmCents, 100);
  const timeFareCents = divideHalfUp(seconds * tariff.perMinuteCents, 60);
  const linesCents = tariff.baseCents + distanceFareCents + timeFareCents;
  const fareCents = Math.min(Math.max(linesCents, tariff.minimumCents), capCents ?? Infinity);
  return {
    distanceKm: hundredthsOfKm / 100,
    seconds,
    baseFareCents: tariff.baseCents,
    distanceFareCents,
    timeFareCents,
    adjustmentCents: fareCents - linesCents,
    cancelFeeCents: 0,
    ...withTax(tariff, fareCents),
  };
}

export function estimateFare(tariff: Tariff, route: Drive): Estimate {
  const minutes = Math.round(route.seconds / 60);
  const drive = { metres: route.metres, seconds: minutes * 60 };
  const { seconds, cancelFeeCents, ...lines } = tripFare(tariff, drive, null);
  const fareCents = lines.totalCents - lines.taxCents;
  return {
    ...lines,
    minutes,
    fareCents,
    holdCents: withTax(tariff, fareCap(fareCents)).totalCents,
  };
}

/** What a rider pays for cancelling after the free period, or null if the tariff has no fee. */
export function calculateCancelFare(tariff: Tariff): Fare | null {
  if (tariff.cancelFeeCents === 0) return null;
  return {
    distanceKm: 0,
    seconds: 0,
    baseFareCents: 0,
    distanceFareCents: 0,
    timeFareCents: 0,
    adjustmentCents: 0,
    cancelFeeCents: tariff.cancelFeeCents,
    ...withTax(tariff, tariff.cancelFeeCents),
  };
}
