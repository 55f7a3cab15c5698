import type { LatLng } from '@resort-taxi/domain/geo.ts';
import type { MapInsets } from './map-props.ts';
import { pixelsBetween, project, unproject } from './mercator.ts';

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  /** What lies in the middle of the uncovered part of the map. */
  centre: LatLng;
  zoom: number;
}

/** A point to keep in view, and the pixels that it needs on each side. */
export interface Subject {
  at: LatLng;
  reach: MapInsets;
}

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 18;
export const MOVE_MS = 600;

const ZOOM_SLACK = 0.6;
const DRIFT_SHARE = 0.2;
/** Where call-outs alone would fill the view, the points still get this share of it. */
const LEAST_SHARE = 0.3;

/** A subject along one axis: its position at zoom 0, and its reach before and after. */
type Span = [at: number, before: number, after: number];

/** The closest camera that shows every subject in a view of this size. */
export function fitCamera(subjects: readonly Subject[], view: Size, closestZoom: number): Camera {
  const across = subjects.map(({ at, reach }): Span => [project(at, 0).x, reach.left, reach.right]);
  const down = subjects.map(({ at, reach }): Span => [project(at, 0).y, reach.top, reach.bottom]);
  const fitting = Math.log2(Math.min(scaleFor(across, view.width), scaleFor(down, view.height)));
  const zoom = Math.max(MIN_ZOOM, Math.min(closestZoom, fitting));
  return { centre: unproject({ x: middle(across, zoom), y: middle(down, zoom) }, zoom), zoom };
}

function scaleFor(spans: Span[], room: number): number {
  const scales = spans.flatMap(([first, before]) =>
    spans
      .filter(([last]) => last > first)
      .map(
        ([last, , after]) => Math.max(room - before - after, room * LEAST_SHARE) / (last - first),
      ),
  );
  return Math.min(...scales);
}

function middle(spans: Span[], zoom: number): number {
  const start = Math.min(...spans.map(([at, before]) => at * 2 ** zoom - before));
  const end = Math.max(...spans.map(([at, , after]) => at * 2 ** zoom + after));
  return (start + end) / 2;
}

/** Whether a camera is still near enough to the best one. A map that moves at every fix tires. */
export function stillServes(
  camera: Camera,
  best: Camera,
  subjects: readonly Subject[],
  { width, height }: Size,
): boolean {
  const drift = pixelsBetween(camera.centre, best.centre, camera.zoom);
  return (
    Math.abs(best.zoom - camera.zoom) < ZOOM_SLACK &&
    Math.abs(drift.x) < width * DRIFT_SHARE &&
    Math.abs(drift.y) < height * DRIFT_SHARE &&
    subjects.every(({ at, reach }) => {
      const { x, y } = pixelsBetween(camera.centre, at, camera.zoom);
      return (
        Math.max(reach.left - x, reach.right + x) < width / 2 + 1 &&
        Math.max(reach.top - y, reach.bottom + y) < height / 2 + 1
      );
    })
  );
}
