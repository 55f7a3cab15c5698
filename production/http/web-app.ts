import { extname } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

interface WebAppOptions {
  /** The folder that the build exported. */
  root: string;
  mapStyles: { light: string; dark: string };
}

/** Expo names scripts and assets after a hash of their contents. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/]*$/;
const SERVER_PATH = /^\/(v1|webhooks|dev|metrics)(\/|$)/;
const unlisted = { schema: { hide: true } };

export async function webApp(
  http: FastifyInstance,
  { root, mapStyles }: WebAppOptions,
): Promise<void> {
  await http.register(staticFiles, {
    root,
    wildcard: false,
    globIgnore: ['**/*.{br,gz,map}'],
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const lifetime = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', lifetime);
      response.setHeader('vary', 'accept-encoding');
    },
  });

  // The app asks here, so that changing the map's host needs no new build.
  for (const [scheme, url] of Object.entries(mapStyles)) {
    http.get(`/map/${scheme}.json`, unlisted, (_request, reply) => reply.redirect(url));
  }

  // Any other address is one of the app's screens, unless it is the server's or names a file.
  http.get<{ Params: { '*': string } }>('/*', unlisted, (request, reply) => {
    const path = `/${request.params['*']}`;
    if (SERVER_PATH.test(path) || extname(path)) return reply.callNotFound();
    return reply.sendFile('index.html');
  });
}
