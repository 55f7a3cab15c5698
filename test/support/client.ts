import { routeUrl } from '@resort-taxi/domain/contract/route.ts';
import { openSocket } from './socket.ts';

/** Someone who uses the API. The address is a function, as a restarted server may have a new one. */
export function createClient(serverUrl, token = null) {
  /** Answers the raw Response. `file` is sent as the body's bytes. */
  function send(route, { body, file, headers, ...input } = {}) {
    const json = route.method === 'GET' ? undefined : JSON.stringify(body ?? {});
    return fetch(serverUrl() + routeUrl(route, input), {
      method: route.method,
      headers: {
        ...(json && { 'content-type': file ? 'application/octet-stream' : 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: file ?? json,
    });
  }

  return {
    token,
    send,
    /** Answers the JSON, or throws an error that carries the refusal's `status`, `code` and other fields. */
    async call(route, input) {
      const response = await send(route, input);
      const answer = await response.json();
      if (response.ok) return answer;
      throw Object.assign(new Error(answer.message), answer, {
        status: response.status,
        route: route.path,
      });
    },
    async connect({ after } = {}) {
      const live = await openSocket(serverUrl());
      live.send({ type: 'hello', token, after });
      await live.next({ type: 'ready' });
      return live;
    },
  };
}
