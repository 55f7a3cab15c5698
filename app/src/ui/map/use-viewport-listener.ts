import { useEffect, useEffectEvent, useState } from 'react';
import type { Camera, Size } from './camera.ts';
import type { CanvasProps } from './canvas-props.ts';
import type { MapProps, MapViewport } from './map-props.ts';

/**
 * Calls `listener` when the viewport changes, and returns the canvas's `onCameraChange`. Until the
 * canvas calls that, it shows `requestedCamera`.
 */
export function useViewportListener(
  requestedCamera: Camera,
  { width, height }: Size,
  listener: MapProps['onViewportChange'],
): CanvasProps['onCameraChange'] {
  const [actualCamera, setActualCamera] = useState<Camera | null>(null);
  const camera = actualCamera ?? requestedCamera;
  const notifyListener = useEffectEvent((viewport: MapViewport) => listener?.(viewport));

  useEffect(() => {
    notifyListener({ ...camera, width, height });
  }, [camera, width, height]);

  // A map without a listener need not render after each move.
  return listener ? setActualCamera : undefined;
}
