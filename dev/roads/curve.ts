import { CurveInterpolator } from 'curve-interpolator';
import { distance, type Point } from './plane.ts';

/** A smooth line that passes through each of the points exactly. */
export function curveThrough(points: Point[], { closed = false } = {}): Point[] {
  // A centripetal spline never loops where a short span meets a long one.
  const spline = new CurveInterpolator(points, { tension: 0.15, alpha: 0.5, closed });
  const stops = closed ? [...points, ...points.slice(0, 1)] : points;
  return stops.flatMap((stop, span) => {
    const next = stops[span + 1];
    if (!next) return [stop];
    const steps = Math.ceil(Math.sqrt(distance(stop, next)) / 2);
    return Array.from({ length: steps }, (_, step) =>
      step === 0
        ? stop
        : (spline.getPointAtTime((span + step / steps) / (stops.length - 1)) as Point),
    );
  });
}
