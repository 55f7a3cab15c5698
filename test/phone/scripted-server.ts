import { HEARTBEAT_SECONDS } from '@resort-taxi/domain/contract/live.ts';

export const refusal = (status, code, details = {}) =>
  Response.json({ code, message: `Refused: ${code}`, ...details }, { status });

/**
 * The far end of a phone's `fetch` and `WebSocket`, for faults of the network that a real server
 * cannot show on cue. `signal` is "up", "down" (fails at once) or "dead" (says nothing).
 */
export function scriptedServer(timers) {
  const now = () => new Date(timers.trueTime()).toISOString();
  const stored = (points) => ({ stored: points.length, rejected: 0, seenAt: now(), now: now() });
  const userFor = (id) => ({ id, role: id.replace(/\d/, ''), name: id, language: null });

  const server = {
    signal: 'up',
    /** What arrived, over either HTTP or the socket. */
    requests: [],
    said: [],
    queued: [],
    socket: undefined,
    answers: {
      'POST /v1/auth/session': ({ body }) => ({ token: body.contact, user: userFor(body.contact) }),
      'GET /v1/me': ({ token }) => userFor(token),
      'POST /v1/driver/positions': ({ body }) => stored(body.points),
    },
    writes: () => server.requests.filter(({ line }) => !/^GET|auth/.test(line)),
    tell: (message) => server.socket?.deliver(message),
    queue(message) {
      server.queued.push({ seq: server.queued.length + 1, alert: null, ...message });
      server.tell(server.queued.at(-1));
    },
    async fetch(url, { method, headers, body, signal }) {
      if (server.signal === 'down') throw new TypeError('Network request failed');
      const aborted = new Promise((_, reject) => (signal.onabort = () => reject(signal.reason)));
      if (server.signal === 'dead') return aborted;
      const request = {
        line: `${method} ${new URL(url).pathname}`,
        token: headers.Authorization?.replace('Bearer ', ''),
        body: typeof body === 'string' ? JSON.parse(body) : body,
        headers,
      };
      server.requests.push(request);
      const answer = await Promise.race([server.answers[request.line]?.(request) ?? {}, aborted]);
      return answer instanceof Response ? answer : Response.json(answer);
    },
    WebSocket: class {
      static OPEN = 1;
      readyState = 0;

      constructor() {
        queueMicrotask(() => {
          if (server.signal === 'down') this.close(1006);
          if (server.signal !== 'up') return;
          this.readyState = 1;
          this.onopen();
        });
      }

      /** A connection that has once lost a message never carries another. */
      carries() {
        this.isBroken ||= server.signal !== 'up';
        return this.readyState === 1 && !this.isBroken;
      }

      deliver(message) {
        if (this.carries()) this.onmessage({ data: JSON.stringify(message) });
      }

      beat() {
        this.stopBeating = timers.after(HEARTBEAT_SECONDS * 1000, () => {
          this.beat();
          this.deliver({ type: 'heartbeat', now: now() });
        });
      }

      async send(text) {
        if (!this.carries()) return;
        const message = await JSON.parse(text);
        server.said.push(message);
        if (message.type === 'positions') {
          server.requests.push({ line: 'socket', body: { points: message.points } });
          this.deliver({ type: 'positions_stored', ref: message.ref, ...stored(message.points) });
        }
        if (message.type !== 'hello') return;
        server.socket = this;
        server.queued.slice(message.after ?? Infinity).forEach((missed) => this.deliver(missed));
        this.deliver({ type: 'ready', now: now(), seq: server.queued.length });
        this.beat();
      }

      close(code = 1000) {
        this.readyState = 3;
        this.stopBeating?.();
        queueMicrotask(() => this.onclose({ code }));
      }
    },
  };
  return server;
}
