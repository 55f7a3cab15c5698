import type { Feature, GeoJsonProperties, Geometry, Position } from 'geojson';
import { toLatLng, type Point } from '../roads/plane.ts';

function position(point: Point): Position {
  const { lat, lng } = toLatLng(point);
  return [lng, lat];
}

function feature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function spot(point: Point, properties: GeoJsonProperties): Feature {
  return feature({ type: 'Point', coordinates: position(point) }, properties);
}

export function line(points: Point[], properties?: GeoJsonProperties): Feature {
  return feature({ type: 'LineString', coordinates: points.map(position) }, properties);
}

export function shape(rings: Point[][], properties?: GeoJsonProperties): Feature {
  return feature(
    { type: 'Polygon', coordinates: rings.map((ring) => ring.map(position)) },
    properties,
  );
}
