import type { LatLng } from '@resort-taxi/domain/geo.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import type { StyleProp, ViewStyle } from 'react-native';

export type MapTone = 'ink' | 'accent' | 'ok' | 'warn' | 'danger';

/** A call-out such as "Meet here" or "3 min". */
export interface MapTag {
  text: string;
  /** Default: ink. */
  tone?: MapTone | 'surface';
  /** Default: top. */
  side?: 'top' | 'bottom' | 'left' | 'right';
  /** For crowded maps. Framing ignores a small tag, so the screen must choose a `side` in view. */
  small?: boolean;
  /** A car and its tag are drawn over the cars with a lower value. Default: 0. */
  zIndex?: number;
}

interface MapMark {
  id: string;
  at: LatLng;
  /** What a screen reader says. Without it the mark is decoration. */
  label?: string;
  tag?: MapTag;
}

/** A car glides and turns to each new position, so its id must stay the same between fixes. */
export interface MapCar extends MapMark {
  /** Degrees clockwise from north. Without it the car points the way it last moved. */
  heading?: number | null;
  /** Default: ink. */
  tone?: MapTone;
  halo?: boolean;
  /** For crowded maps. */
  small?: boolean;
}

export interface MapPin extends MapMark {
  /** A ring, a peak pin, a dot with a halo, or a small dot. */
  kind: Stop | 'me' | 'place';
  /** Rings spread from the pin, as while a cab is searched for. */
  pulse?: boolean;
  onPress?: () => void;
  /** Makes the pin draggable. */
  onDragEnd?: (to: LatLng) => void;
}

export interface MapLine {
  kind: 'route' | 'driven' | 'unsent';
  points: readonly LatLng[];
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The part of the map within its insets. `width` and `height` are in pixels. */
export interface MapViewport {
  centre: LatLng;
  zoom: number;
  width: number;
  height: number;
}

export interface MapProps {
  /** The map's accessible name. */
  label: string;
  cars?: readonly MapCar[];
  pins?: readonly MapPin[];
  lines?: readonly MapLine[];
  /**
   * The points to keep in view; the town centre when there are none. Once the user pans or zooms,
   * the map leaves the view to them and offers a button that goes back to this.
   */
  frame?: readonly LatLng[];
  /** When it changes, as at a new stage of a trip, the map takes the view back from the user. */
  frameKey?: string;
  /** How much of each edge is covered by sheets and bars. Framing and buttons keep clear of it. */
  insets?: Partial<MapInsets>;
  /** "Pin on map": a pin stands in the middle of the uncovered part, and the map moves under it. */
  picker?: { kind: Stop; onPick: (point: LatLng) => void };
  /** Cars overlap, so the screen must also offer this action in a list. */
  onCarPress?: (id: string) => void;
  /** Called on mount, after each move and after a resize. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** A picture that takes no gestures and has no buttons, as on a receipt. */
  still?: boolean;
  /** By default the map fills its parent. */
  style?: StyleProp<ViewStyle>;
}
