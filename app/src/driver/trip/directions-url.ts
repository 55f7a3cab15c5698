import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { Platform } from 'react-native';

/** Opens driving directions in the phone's maps app, or in a browser where there is none. */
export function directionsUrl({ lat, lng }: LatLng): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=driving&dir_action=navigate`;
}
