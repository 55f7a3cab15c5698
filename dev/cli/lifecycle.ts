import { SetupError } from '../setup-error.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface Lifecycle {
  /** Registers a shutdown handler. Handlers run in reverse order of registration. */
  onShutdown: (handler: () => Promise<void>) => void;
  /** Prints `error`, runs the shutdown handlers and exits with code 1. */
  exitWithError: (error: unknown) => void;
}

/** Calls `start`, then keeps the process alive until a termination signal or a failure. */
export function runUntilStopped(start: (lifecycle: Lifecycle) => Promise<void>): void {
  const shutdownHandlers: (() => Promise<void>)[] = [];
  let isShuttingDown = false;

  async function shutDown(exitCode: number): Promise<void> {
    // SIGINT arrives twice: from the terminal, and forwarded by npm.
    if (isShuttingDown) return;
    isShuttingDown = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    for (const handler of shutdownHandlers.toReversed()) await handler().catch(console.error);
    process.exit(exitCode);
  }

  function exitWithError(error: unknown): void {
    if (isShuttingDown) return;
    console.error(error instanceof SetupError ? error.message : error);
    void shutDown(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(0));
  start({ onShutdown: (handler) => shutdownHandlers.push(handler), exitWithError }).catch(
    exitWithError,
  );
}
