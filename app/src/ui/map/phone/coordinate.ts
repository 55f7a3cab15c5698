import type { LatLng } from '@resort-taxi/domain/geo.ts';
import type { LatLng as Coordinate, Region } from 'react-native-maps';
import type { Camera, Size } from '../camera.ts';
import { project, unproject } from '../mercator.ts';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

/** Apple Maps has no zoom levels, but both platforms take a region. */
export function toRegion({ centre, zoom }: Camera, { width, height }: Size): Region {
  const { x, y } = project(centre, zoom);
  const northEast = unproject({ x: x + width / 2, y: y - height / 2 }, zoom);
  const southWest = unproject({ x: x - width / 2, y: y + height / 2 }, zoom);
  return {
    ...toCoordinate(centre),
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lng - southWest.lng,
  };
}

/** The inverse of `toRegion`. The platforms agree on `region` only for a map without padding. */
export function fromRegion(region: Region, { width }: Size): Camera {
  const widthAtZoomZero = project({ lat: 0, lng: region.longitudeDelta }, 0).x;
  return { centre: fromCoordinate(region), zoom: Math.log2(width / widthAtZoomZero) };
}
