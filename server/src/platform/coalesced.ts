/**
 * Never runs `work` twice at once. Calls made during a run share the one run that follows it, so
 * each caller's promise stands for a run that began after the call.
 */
export function coalesced<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | null = null;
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
