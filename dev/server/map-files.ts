import { createReadStream } from 'node:fs';
import type { FastifyInstance } from 'fastify';
import { mapPaths } from '../contract.ts';
import { sketchMapStyles } from '../sketch-map/sketch-map-styles.ts';

const WORKER_URL = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
const hiddenFromOpenApi = { schema: { hide: true } };

/** Serves the browser's map: the sketch, or the style at `styleUrl`. */
export function serveMapFiles(http: FastifyInstance, styleUrl?: string): void {
  let sketchStyles: ReturnType<typeof sketchMapStyles> | undefined;

  http.get(mapPaths.worker, hiddenFromOpenApi, (_, reply) =>
    reply.type('text/javascript').send(createReadStream(WORKER_URL)),
  );
  for (const scheme of ['light', 'dark'] as const) {
    http.get(mapPaths[scheme], hiddenFromOpenApi, (_, reply) =>
      styleUrl ? reply.redirect(styleUrl) : (sketchStyles ??= sketchMapStyles())[scheme],
    );
  }
}
