/**
 * Never runs `work` twice at once. Calls made during a run share the one run that follows it, so
 * each caller's promise stands for a run that began after the call.
 */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  let previous: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () => {
    if (!next) {
      next = previous.then(() => {
        next = null;
        return work();
      });
      previous = next.catch(() => {});
    }
    return next;
  };
}
