import type { LatLng } from '@resort-taxi/domain/geo.ts';
import type { Camera, Size } from './camera.ts';
import type { MapInsets, MapLine, MapPin } from './map-props.ts';
import type { MovingCar } from './moving-cars.ts';

/** What each platform's map is told to draw. */
export interface CanvasProps {
  label: string;
  cars: readonly MovingCar[];
  pins: readonly MapPin[];
  lines: readonly MapLine[];
  camera: Camera;
  /** The user has the view: leave `camera` aside. */
  isReleased: boolean;
  insets: MapInsets;
  /** The size of the part within the insets. */
  view: Size;
  still: boolean;
  animates: boolean;
  onUserMove: () => void;
  /** Told what lies in the middle of the view, each time that the map comes to rest. */
  onRest?: (centre: LatLng) => void;
  /** Called with the map's actual camera at the end of each move. */
  onCameraChange?: (camera: Camera) => void;
  onCarPress?: (id: string) => void;
}
