import { createReadStream } from 'node:fs';
import type { FastifyInstance } from 'fastify';
import { mapPaths } from '../contract.ts';
import { sketchMapStyles } from '../sketch-map/sketch-map-styles.ts';

const WORKER_URL = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
const hiddenFromOpenApi = { schema: { hide: true } };

/** Built on the first request, because that takes about a second. */
let sketchStyles: ReturnType<typeof sketchMapStyles> | undefined;

/** Serves the browser's map: the sketch, or the style at `styleUrl`. */
export function serveMapFiles(http: FastifyInstance, styleUrl?: string): void {
  http.get(mapPaths.worker, hiddenFromOpenApi, (_, reply) =>
    reply.type('text/javascript').send(createReadStream(WORKER_URL)),
  );
  for (const scheme of ['light', 'dark'] as const) {
    http.get(mapPaths[scheme], hiddenFromOpenApi, (_, reply) =>
      styleUrl ? reply.redirect(styleUrl) : (sketchStyles ??= sketchMapStyles())[scheme],
    );
  }
}
