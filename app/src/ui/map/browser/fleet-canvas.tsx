import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useMap, type MapRef } from 'react-map-gl/maplibre';
import { useTheme } from '../../theme.ts';
import type { Theme } from '../../tokens.ts';
import { carSize } from '../marks/car-body.tsx';
import type { Pixel } from '../mercator.ts';
import type { MovingCar } from '../moving-cars.ts';
import { getCarSprite } from './car-sprite.ts';

interface Fleet {
  map: MapRef;
  cars: readonly MovingCar[];
}

function drawFleet(canvas: HTMLCanvasElement, { map, cars }: Fleet, colors: Theme['colors']): void {
  const pixelRatio = map.getPixelRatio();
  // Setting the size also clears the canvas.
  canvas.width = map.getCanvas().width;
  canvas.height = map.getCanvas().height;
  const context = canvas.getContext('2d');
  if (!context) return;
  for (const car of cars) {
    const { x, y } = map.project(car.at);
    const size = Math.round(carSize(car) * pixelRatio);
    const sprite = getCarSprite({
      size,
      rotation: car.rotation,
      bodyColor: colors[car.tone ?? 'ink'],
      outlineColor: colors.surface,
    });
    // At whole pixels, the sprite is copied without resampling.
    const left = Math.round(x * pixelRatio - size / 2);
    const top = Math.round(y * pixelRatio - size / 2);
    context.drawImage(sprite, left, top);
  }
}

/** Returns the topmost car under `pointer`. */
function findCarAt(pointer: Pixel, { map, cars }: Fleet): MovingCar | undefined {
  return cars.findLast((car) => {
    const { x, y } = map.project(car.at);
    return Math.hypot(x - pointer.x, y - pointer.y) <= carSize(car) / 2;
  });
}

interface FleetCanvasProps {
  cars: readonly MovingCar[];
  onPress?: (id: string) => void;
}

/**
 * Draws a large fleet on one canvas over the map. Hundreds of DOM markers would stall the page, and
 * a MapLibre layer would repaint the whole map several times for each update.
 */
export function FleetCanvas({ cars, onPress }: FleetCanvasProps): ReactNode {
  const { colors } = useTheme();
  const { current: map } = useMap();
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const canvas = canvasRef.current;
    if (!map || !canvas) return;
    const redrawFleet = (): void => drawFleet(canvas, { map, cars }, colors);
    redrawFleet();
    // A resize fires `move` too.
    const subscription = map.on('move', redrawFleet);
    return () => subscription.unsubscribe();
  }, [map, cars, colors]);

  useEffect(() => {
    const subscription = map?.on('click', ({ point }) => {
      const car = findCarAt(point, { map, cars });
      if (car) onPress?.(car.id);
    });
    return () => subscription?.unsubscribe();
  }, [map, cars, onPress]);

  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        pointerEvents: 'none',
      }}
    />
  );
}
