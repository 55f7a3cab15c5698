import { metresBetween } from '@resort-taxi/domain/geo.ts';
import { startService } from './service.ts';

/** 6 km from any road. */
export const glacier = { lat: 50.02, lng: -122.82 };
/** Reached only by ferry. */
export const bowenIsland = { lat: 49.38, lng: -123.34 };

const refuse = (code, message) => ({ status: 400, body: { code, message } });
const isAt = (place) => (stop) => metresBetween(stop, place) < 100;

/** OSRM's route service, over a map where every journey is two straight roads and a corner. */
export function startOsrm() {
  return startService(({ path, query }) => {
    const [, list] = /^\/route\/v1\/\w+\/([-\d.,;]+)$/.exec(path) ?? [];
    if (!list) return refuse('InvalidUrl', 'Malformed URL');
    const stops = list.split(';').map((pair) => {
      const [lng, lat] = pair.split(',').map(Number);
      return { lat, lng };
    });
    if (stops.some(({ lat }) => Math.abs(lat) > 90)) return refuse('InvalidValue', 'Off the globe');

    const radiuses = query.get('radiuses')?.split(';').map(Number) ?? stops.map(() => Infinity);
    if (radiuses.length !== stops.length) return refuse('InvalidOptions', 'One radius a stop');
    if (stops.some((stop, index) => isAt(glacier)(stop) && radiuses[index] < 6000)) {
      return refuse('NoSegment', 'No road near a stop');
    }
    if (stops.some(isAt(bowenIsland)) && query.get('exclude') === 'ferry') {
      return refuse('NoRoute', 'No road joins the stops');
    }

    const [from, to] = stops;
    const corner = { lat: from.lat, lng: to.lng };
    const distance = metresBetween(from, corner) + metresBetween(corner, to);
    const line = query.get('overview') === 'full' ? [from, corner, to] : [from, to];
    const geometry =
      query.get('geometries') === 'geojson'
        ? { type: 'LineString', coordinates: line.map(({ lat, lng }) => [lng, lat]) }
        : 'an-encoded-polyline';
    return { body: { code: 'Ok', routes: [{ distance, duration: distance / 12.5, geometry }] } };
  });
}
