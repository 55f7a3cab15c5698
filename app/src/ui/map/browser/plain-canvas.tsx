import type { LatLng } from '@resort-taxi/domain/geo.ts';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme.ts';
import type { CanvasProps } from '../canvas-props.ts';
import { linesOfKind, lineStrokes } from '../line-strokes.ts';
import { Anchor } from '../marks/anchor.tsx';
import { pixelsBetween, type Pixel } from '../mercator.ts';
import { Mark } from './mark.tsx';
import { PlaceBackdrop } from './place-backdrop.tsx';

function createProjection({ camera, insets, view }: CanvasProps): (point: LatLng) => Pixel {
  return (point) => {
    const { x, y } = pixelsBetween(camera.centre, point, camera.zoom);
    return { x: insets.left + view.width / 2 + x, y: insets.top + view.height / 2 + y };
  };
}

/** Place names and lines, drawn without MapLibre. */
export function PlainBaseMap(props: CanvasProps): ReactNode {
  const { pins, lines, insets, view } = props;
  const { colors } = useTheme();
  const toPixel = createProjection(props);
  return (
    <>
      <PlaceBackdrop
        width={insets.left + view.width + insets.right}
        height={insets.top + view.height + insets.bottom}
        toPixel={toPixel}
        pinPositions={pins.map(({ at }) => at)}
      />
      <svg
        aria-hidden
        width="100%"
        height="100%"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={{ position: 'absolute' }}
      >
        {lineStrokes.map(({ id, kind, color, width, dotPitch }) => (
          <g
            key={id}
            stroke={colors[color]}
            strokeWidth={width}
            strokeDasharray={dotPitch && `0 ${dotPitch}`}
          >
            {linesOfKind(lines, kind).map((points, index) => (
              <polyline
                key={index}
                points={points
                  .map(toPixel)
                  .map(({ x, y }) => `${x},${y}`)
                  .join(' ')}
              />
            ))}
          </g>
        ))}
      </svg>
    </>
  );
}

/** The whole map, until MapLibre has loaded and wherever it cannot run. */
export function PlainCanvas(props: CanvasProps): ReactNode {
  const { label, cars, pins, onCarPress } = props;
  const toPixel = createProjection(props);
  return (
    <div
      role="region"
      aria-label={label}
      style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}
    >
      <PlainBaseMap {...props} />
      {pins.map((pin) => (
        <Anchor key={pin.id} {...toPixel(pin.at)}>
          <Mark mark={pin} animates={false} onPress={pin.onPress} />
        </Anchor>
      ))}
      {cars.map((car) => (
        <Anchor key={car.id} {...toPixel(car.at)} zIndex={car.tag?.zIndex}>
          <Mark mark={car} animates={false} onPress={onCarPress} />
        </Anchor>
      ))}
    </div>
  );
}
