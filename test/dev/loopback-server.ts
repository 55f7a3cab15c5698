import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Listens on an ephemeral loopback port until the test finishes, and returns the port. */
export async function listenOnLoopback(handleConnection = undefined) {
  const server = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}
