import { estimateDenseJitter } from './jitter.ts';
import { getCentroid, getDistance, type Point } from './plane.ts';
import { splitIntoRuns } from './series.ts';
import { simplifyLine } from './simplify.ts';

/** Most noise stays within this many standard deviations of the road. */
const ROAD_DEVIATIONS = 2.5;
/** Two fixes within this many standard deviations may have the same true position. */
const SAME_POSITION_DEVIATIONS = 5;
/** Long enough to average out noise, short enough to follow a crawl round a corner. */
const AVERAGING_WINDOW_SECONDS = 20;
/** Noise rises between buildings, so it is estimated again for each window of this many points. */
const WINDOW_POINT_COUNT = 10;

/** Averages consecutive points that differ only by noise. With `jitterM` 0, distinct points stay. */
export function averageNeighbours(points: readonly Point[], jitterM: number): Point[] {
  return splitIntoRuns(
    points,
    (point, [first]) =>
      point.seconds - first.seconds < AVERAGING_WINDOW_SECONDS &&
      getDistance(first, point) <= SAME_POSITION_DEVIATIONS * jitterM,
  ).map(getCentroid);
}

/** Smooths a driven segment, because noise only ever adds distance. */
export function removeJitter(points: readonly Point[], minJitterM: number): Point[] {
  const windows = splitIntoRuns(points, (_, window) => window.length < WINDOW_POINT_COUNT);
  const averaged = windows.flatMap((window, index) => {
    // The sample includes half of each adjacent window.
    const sampleStart = Math.max(index - 0.5, 0) * WINDOW_POINT_COUNT;
    const sample = points.slice(sampleStart, (index + 1.5) * WINDOW_POINT_COUNT);
    const jitterM = Math.max(estimateDenseJitter(sample), minJitterM);
    return averageNeighbours(window, jitterM).map((point) => ({ ...point, jitterM }));
  });
  return simplifyLine(averaged, (_, furthest) => ROAD_DEVIATIONS * furthest.jitterM);
}
