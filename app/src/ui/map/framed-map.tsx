import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { IconButton } from '../icon-button.tsx';
import { useReducedMotion } from '../reduced-motion.ts';
import { useBreakpoints } from '../theme.ts';
import { space } from '../tokens.ts';
import type { Size } from './camera.ts';
import { MapCanvas } from './map-canvas';
import type { MapCar, MapProps } from './map-props.ts';
import { PickerPin } from './marks/picker-pin.tsx';
import { moveCars, type MovingCar } from './moving-cars.ts';
import { subjectsOf } from './subjects.ts';
import { mapText } from './text.ts';
import { useCamera } from './use-camera.ts';
import { useViewportListener } from './use-viewport-listener.ts';

const NONE = [] as const;
const NEIGHBOURHOOD_ZOOM = 14.2;
const STREET_ZOOM = 16;

export function FramedMap({
  size,
  label,
  cars = NONE,
  pins = NONE,
  lines = NONE,
  frame = NONE,
  frameKey,
  insets: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  picker,
  onCarPress,
  onViewportChange,
  still = false,
}: MapProps & { size: Size }): ReactNode {
  const text = useText(mapText);
  const animates = !useReducedMotion() && !still;
  const insets = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const view = {
    width: Math.max(1, size.width - left - right),
    height: Math.max(1, size.height - top - bottom),
  };
  // A wide window has room to spare, and zoom buttons to keep clear of.
  const margin = useBreakpoints().isWide && !still ? 64 : 0;
  const movingCars = useMovingCars(cars);
  const subjects = subjectsOf(frame, pins, movingCars);
  const { camera, isReleased, release, recentre } = useCamera({
    subjects,
    view: {
      width: Math.max(1, view.width - margin * 2),
      height: Math.max(1, view.height - margin),
    },
    closestZoom: subjects.length === 1 && !picker ? NEIGHBOURHOOD_ZOOM : STREET_ZOOM,
    frameKey: [frameKey, picker?.kind].join(),
  });
  const onCameraChange = useViewportListener(camera, view, onViewportChange);

  // The pin marks a spot from the start, before the map has loaded or moved.
  const pickCentre = useEffectEvent(() => picker?.onPick(camera.centre));
  useEffect(() => {
    pickCentre();
  }, [camera]);

  return (
    <>
      <MapCanvas
        {...{ label, pins, lines, camera, isReleased, insets, view, still, animates, onCarPress }}
        cars={movingCars}
        onUserMove={release}
        onRest={picker?.onPick}
        onCameraChange={onCameraChange}
      />
      {picker && (
        <PickerPin kind={picker.kind} x={left + view.width / 2} y={top + view.height / 2} />
      )}
      {isReleased && (
        <IconButton
          icon={LocateFixed}
          label={text.recentre}
          variant="floating"
          style={{ position: 'absolute', right: right + space.lg, bottom: bottom + space.lg }}
          onPress={recentre}
        />
      )}
    </>
  );
}

function useMovingCars(cars: readonly MapCar[]): MovingCar[] {
  const [seen, setSeen] = useState(() => ({ cars, moving: moveCars([], cars) }));
  if (seen.cars === cars) return seen.moving;
  const moving = moveCars(seen.moving, cars);
  setSeen({ cars, moving });
  return moving;
}
