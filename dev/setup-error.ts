/** A failure that the developer can fix. Its `message` is one line that says how. */
export class SetupError extends Error {}

/** Returns the `code` that Node or PostgreSQL set on `error`, if any. */
export function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}
