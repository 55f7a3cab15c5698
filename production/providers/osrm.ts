import type { RoutingProvider } from '@resort-taxi/server/providers.ts';
import { z } from 'zod';

export interface OsrmSettings {
  url: string;
  timeoutMs?: number;
}

/** Left unlimited, OSRM would move a pin on a glacier to the nearest road and price that. */
const SNAP_METRES = 500;

const routeSchema = z.object({
  distance: z.number().min(0),
  duration: z.number().min(0),
  geometry: z.object({ coordinates: z.array(z.tuple([z.number(), z.number()])) }),
});

const answerSchema = z.object({
  code: z.string(),
  message: z.string().optional(),
  routes: z.array(routeSchema).default([]),
});

export function createOsrmRouting({ url, timeoutMs = 3000 }: OsrmSettings): RoutingProvider {
  const options = [
    'overview=full',
    'geometries=geojson',
    'exclude=ferry',
    `radiuses=${SNAP_METRES};${SNAP_METRES}`,
  ].join('&');

  return {
    async route(from, to) {
      const stops = [from, to].map(({ lat, lng }) => `${lng.toFixed(6)},${lat.toFixed(6)}`);
      const response = await fetch(`${url}/route/v1/driving/${stops.join(';')}?${options}`, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      const { code, message, routes } = answerSchema.parse(await response.json());
      if (code === 'NoRoute' || code === 'NoSegment') return null;

      const [best] = routes;
      if (code !== 'Ok' || !best) throw new Error(`OSRM answered ${code}: ${message}`);
      return {
        metres: best.distance,
        seconds: best.duration,
        path: best.geometry.coordinates.map(([lng, lat]) => ({ lat, lng })),
        approximate: false,
      };
    },
  };
}
