import type { RunningServer } from '@resort-taxi/server/start.ts';
import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 20_000;
const EXIT_TIMEOUT_MS = 30_000;

/** The listeners stay registered, because npm forwards a signal that the terminal already sent. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Closes stalled connections during shutdown, which leaves running jobs time to finish. */
export function limitDrainTime(http: FastifyInstance): void {
  http.addHook('preClose', (done) => {
    setTimeout(() => http.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    done();
  });
}

export async function stopAndExit(server: RunningServer): Promise<never> {
  const { log } = server.context;
  log.info('Stopping');
  setTimeout(() => {
    log.error(`Shutdown timed out after ${EXIT_TIMEOUT_MS} ms; unfinished jobs will be retried`);
    process.exit(1);
  }, EXIT_TIMEOUT_MS);

  await server.stop();
  log.info('Stopped');
  process.exit(0);
}
