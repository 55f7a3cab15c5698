import { lazy, Suspense, type ReactNode } from 'react';
import { PlainCanvas } from './browser/plain-canvas.tsx';
import type { CanvasProps } from './canvas-props.ts';

// MapLibre weighs almost as much as the rest of the app, so the screen does not wait for it.
const MapLibreCanvas = lazy(() =>
  import('./browser/maplibre-canvas.tsx').then(
    (loaded) => ({ default: loaded.MapLibreCanvas }),
    () => ({ default: PlainCanvas }),
  ),
);

export function MapCanvas(props: CanvasProps): ReactNode {
  return (
    <Suspense fallback={<PlainCanvas {...props} />}>
      <MapLibreCanvas {...props} />
    </Suspense>
  );
}
