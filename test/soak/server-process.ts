import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import { INJECTED_FAULT } from './payment-service.ts';

/** A start fails when its database connection is terminated during the migration check. */
const MAX_START_ATTEMPTS = 10;

const injectedErrorPattern = new RegExp(
  [
    INJECTED_FAULT,
    cardRefusals.payments_unavailable.en,
    'terminating connection due to administrator command',
    'Connection terminated',
    'is not queryable',
    'ECONNRESET',
    'EPIPE',
  ].join('|'),
);

/** A server in a child process. A crash or a logged error that no injected fault explains is a violation. */
export function createServerProcess(options, journal) {
  let child;
  let exited;

  function checkLogLine(line) {
    const { msg, err } = JSON.parse(line);
    if (!injectedErrorPattern.test(err?.stack))
      journal.addViolation('no unexplained server error', `${msg}: ${err?.stack}`);
  }

  async function start(attempt = 1) {
    child = fork(new URL('server-entry.ts', import.meta.url), {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, SOAK_SERVER_OPTIONS: JSON.stringify(options) },
      silent: true,
    });
    createInterface(child.stdout).on('line', checkLogLine);
    const stderr = text(child.stderr);
    exited = once(child, 'exit').then(async () => {
      if (server.url) journal.addViolation('no server crash', await stderr);
      server.url = null;
      return [null];
    });

    [server.url] = await Promise.race([once(child, 'message'), exited]);
    if (server.url) return;
    if (attempt === MAX_START_ATTEMPTS) throw new Error(`Server start failed: ${await stderr}`);
    await start(attempt + 1);
  }

  const server = {
    /** Null while the process is down. */
    url: null,
    start,
    async kill() {
      server.url = null;
      child?.kill('SIGKILL');
      await exited;
    },
  };
  return server;
}
