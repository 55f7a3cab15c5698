import { createClient } from '../support/client.ts';

const DUPLICATE_PROBABILITY = 0.1;
const MAX_ATTEMPTS = 200;

const isRefusal = (error) => error?.status < 500;

/** Sends requests as an app behind a load balancer does: to any server, until one answers. */
export function createNetwork({ servers, clock, random, journal }) {
  const listServerUrls = () => servers.map(({ url }) => url).filter(Boolean);

  /** One URL, or two for a request that is sent twice at once. */
  function chooseTargets() {
    const urls = listServerUrls();
    if (urls.length === 0) return [];
    if (!random.bernoulli(DUPLICATE_PROBABILITY)) return [random.choice(urls)];
    journal.countFault('duplicated request');
    return [urls[0], urls.at(-1)];
  }

  async function sendOnce(token, route, input) {
    network.pendingCount++;
    const results = await Promise.allSettled(
      chooseTargets().map((url) => createClient(() => url, token).call(route, input)),
    );
    network.pendingCount--;
    return results;
  }

  const network = {
    pendingCount: 0,
    listServerUrls,
    /** Returns the response or throws the refusal. Connection errors and 5xx responses are retried. */
    async call(token, route, input) {
      for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
        const results = await sendOnce(token, route, input);
        const success = results.find(({ status }) => status === 'fulfilled');
        if (success) return success.value;
        const refusal = results.find(({ reason }) => isRefusal(reason));
        if (refusal && results.every(({ reason }) => isRefusal(reason))) throw refusal.reason;
        journal.countFault('retried request');
        await clock.sleep();
      }
      throw new Error(`${route.method} ${route.path} failed ${MAX_ATTEMPTS} times`);
    },
  };
  return network;
}

/** Resolves to null if `request` is refused with one of `codes`. */
export function allowRefusal(request, ...codes) {
  return request.catch((error) => {
    if (codes.includes(error.code)) return null;
    throw error;
  });
}
