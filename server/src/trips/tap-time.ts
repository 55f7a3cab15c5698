/** The time from which a driver's tap counts: `tappedAt`, but between `earliest` and `now`. */
export function clampTapTime(tappedAt: string | undefined, earliest: Date, now: Date): Date {
  const tapMs = tappedAt ? Math.min(Date.parse(tappedAt), now.getTime()) : now.getTime();
  return new Date(Math.max(tapMs, earliest.getTime()));
}
