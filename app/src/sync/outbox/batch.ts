import type { Route, RouteInput } from '@resort-taxi/domain/contract/route.ts';
import {
  MOST_POINTS_PER_UPLOAD,
  uploadPositionsRoute,
} from '@resort-taxi/domain/contract/tracking.ts';
import type { Write } from './write-queue.ts';

export function isWriteOf<R extends Route>(
  route: R,
  write: Write<unknown>,
): write is Write<RouteInput<R>> {
  return write.method === route.method && write.path === route.path;
}

export interface Batch {
  write: Write;
  /** The queued writes that it stands for. */
  ids: string[];
}

/** The write at the head of the queue, with the fixes that directly follow a fix folded in. */
export function nextBatch(pending: Write[]): Batch | undefined {
  const [head] = pending;
  if (!head) return undefined;
  const ids: string[] = [];
  const points: unknown[] = [];
  for (const write of pending) {
    if (!isWriteOf(uploadPositionsRoute, write)) break;
    if (points.length + write.input.body.points.length > MOST_POINTS_PER_UPLOAD) break;
    ids.push(write.id);
    points.push(...write.input.body.points);
  }
  return ids.length > 0
    ? { write: { ...head, input: { body: { points } } }, ids }
    : { write: head, ids: [head.id] };
}
