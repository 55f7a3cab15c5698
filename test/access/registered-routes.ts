import { startWorld } from '../support/world.ts';

/** Starts a world and records every route that its server registers, keyed by "METHOD /path". */
export async function startWorldWithRoutes() {
  const routes = new Map();
  const world = await startWorld({
    extend(http) {
      http.addHook('onRoute', ({ method, url: path, schema = {} }) => {
        const { params, querystring: query, body } = schema;
        // Fastify derives each HEAD route from a GET route, with the same hooks.
        if (method === 'HEAD') return;
        routes.set(`${method} ${path}`, { method, path, schemas: { params, query, body } });
      });
    },
  });
  return { world, routes };
}
