import {
  MOST_POINTS_PER_UPLOAD,
  uploadPositionsRoute,
} from '@resort-taxi/domain/contract/tracking.ts';
import { isWriteOf, type Write } from './write-queue.ts';

export interface Batch {
  write: Write;
  /** The ids of the queued writes that `write` combines. */
  ids: string[];
}

/** The write at the head of the queue, merged with the fix uploads that follow it if it is one. */
export function getNextBatch(pending: Write[]): Batch | undefined {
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
