import { startService } from '../../providers/loopback/service.ts';

export const MAP_DATA_PATH = '/roads.json';

/** A map host on another origin. MapLibre's page code fetches the style, and its worker the data. */
export async function startMapHost() {
  const headers = { 'access-control-allow-origin': '*' };
  const service = await startService(({ path }) => {
    if (path === MAP_DATA_PATH)
      return { headers, body: { type: 'FeatureCollection', features: [] } };
    const sources = { roads: { type: 'geojson', data: service.url + MAP_DATA_PATH } };
    const layers = [{ id: 'roads', type: 'line', source: 'roads' }];
    return { headers, body: { version: 8, sources, layers } };
  });
  return { ...service, styleUrl: `${service.url}/style.json` };
}
