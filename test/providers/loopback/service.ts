import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * A JSON service on loopback. `answer` gives `{status, body, headers}` for a request. An
 * interceptor stands in front of it to play a fault, and answers nothing to leave a caller hanging.
 */
export async function startService(answer) {
  const requests = [];
  let interceptor = null;

  const server = createServer(async (incoming, outgoing) => {
    const { pathname: path, searchParams: query } = new URL(incoming.url, 'http://loopback');
    const { method, headers } = incoming;
    const request = { method, path, query, headers, body: await text(incoming) };
    requests.push(request);
    const reply = interceptor ? await interceptor(request, answer) : answer(request);
    if (!reply) return;
    outgoing.writeHead(reply.status ?? 200, {
      'content-type': 'application/json',
      ...reply.headers,
    });
    outgoing.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    intercept(next) {
      interceptor = next;
    },
    async stop() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
