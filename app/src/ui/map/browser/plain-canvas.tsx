import type { LatLng } from '@resort-taxi/domain/geo.ts';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme.ts';
import type { CanvasProps } from '../canvas-props.ts';
import { linesOfKind, lineStrokes } from '../line-strokes.ts';
import { Anchor } from '../marks/anchor.tsx';
import { pixelsBetween, type Pixel } from '../mercator.ts';
import { Mark } from './mark.tsx';

/** Lines and marks on bare ground, until MapLibre has loaded and wherever it cannot run. */
export function PlainCanvas(props: CanvasProps): ReactNode {
  const { label, cars, pins, lines, camera, insets, view, onCarPress } = props;
  const { colors } = useTheme();

  function onScreen(point: LatLng): Pixel {
    const { x, y } = pixelsBetween(camera.centre, point, camera.zoom);
    return { x: insets.left + view.width / 2 + x, y: insets.top + view.height / 2 + y };
  }

  return (
    <div role="region" aria-label={label} style={{ position: 'absolute', inset: 0 }}>
      <svg
        aria-hidden
        width="100%"
        height="100%"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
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
                  .map(onScreen)
                  .map(({ x, y }) => `${x},${y}`)
                  .join(' ')}
              />
            ))}
          </g>
        ))}
      </svg>
      {pins.map((pin) => (
        <Anchor key={pin.id} {...onScreen(pin.at)}>
          <Mark mark={pin} animates={false} onPress={pin.onPress} />
        </Anchor>
      ))}
      {cars.map((car) => (
        <Anchor key={car.id} {...onScreen(car.at)}>
          <Mark mark={car} animates={false} onPress={onCarPress} />
        </Anchor>
      ))}
    </div>
  );
}
