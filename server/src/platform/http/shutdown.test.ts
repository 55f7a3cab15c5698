import { PassThrough } from 'node:stream';
import { startWorld } from '@resort-taxi/test/support/world.ts';
import { expect, test } from 'vitest';

test('stopping the server finishes a download in progress and then closes its connection', async () => {
  const download = new PassThrough();
  let nodeServer;
  const world = await startWorld({
    extend(http) {
      nodeServer = http.server;
      http.get('/download', () => download);
    },
  });
  download.write('first half, ');
  const response = await fetch(`${world.url}/download`);

  const stopped = world.stop();
  await expect.poll(() => nodeServer.listening).toBe(false);
  download.end('second half');

  expect(await response.text()).toBe('first half, second half');
  await stopped;
});
