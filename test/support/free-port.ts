import { once } from 'node:events';
import { createServer } from 'node:net';

/** For a server whose URL must be known before it starts. */
export async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
