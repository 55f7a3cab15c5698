import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { memo, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { Marker, useMap, type MarkerInstance } from 'react-map-gl/maplibre';
import { pixelsBetween } from '../mercator.ts';
import { glideMs, type MovingCar } from '../moving-cars.ts';
import { Mark } from './mark.tsx';

/** A smaller step can't be seen. Leaving those out is what keeps hundreds of cabs cheap. */
const STEP_PX = 0.4;
const LONGEST_PAUSE_MS = 500;
/** Above the pins. */
const CAR_Z_INDEX = 1;

interface Glide {
  from: LatLng;
  to: LatLng;
  startMs: number;
  durationMs: number;
}

interface CarMarkerProps {
  car: MovingCar;
  glides: boolean;
  turns: boolean;
  onPress?: (id: string) => void;
}

export const CarMarker = memo(function CarMarker({
  car,
  glides,
  turns,
  onPress,
}: CarMarkerProps): ReactNode {
  const { current: map } = useMap();
  const marker = useRef<MarkerInstance>(null);
  const latest = useRef<Glide>(null);
  const zIndex = CAR_Z_INDEX + (car.tag?.zIndex ?? 0);
  const style = useMemo(() => ({ zIndex }), [zIndex]);

  // After every render, since rendering a Marker puts it at its final position.
  useLayoutEffect(() => {
    const glide = glideTo(car.at, latest.current, glides && car.glides);
    latest.current = glide;
    let timer: number | undefined;
    let frame = 0;

    function step(): void {
      const nowMs = performance.now();
      marker.current?.setLngLat(positionAt(glide, nowMs));
      if (nowMs >= glide.startMs + glide.durationMs) return;
      const { x, y } = pixelsBetween(glide.from, glide.to, map?.getZoom() ?? 0);
      const pauseMs = Math.min((glide.durationMs * STEP_PX) / Math.hypot(x, y), LONGEST_PAUSE_MS);
      timer = window.setTimeout(() => (frame = requestAnimationFrame(step)), pauseMs);
    }

    step();
    return () => {
      clearTimeout(timer);
      cancelAnimationFrame(frame);
    };
  });

  return (
    <Marker
      ref={marker}
      latitude={car.at.lat}
      longitude={car.at.lng}
      subpixelPositioning
      style={style}
    >
      <Mark mark={car} animates={turns} onPress={onPress} />
    </Marker>
  );
});

function glideTo(to: LatLng, last: Glide | null, glides: boolean): Glide {
  if (last?.to.lat === to.lat && last.to.lng === to.lng) return last;
  const startMs = performance.now();
  if (!last || !glides) return { from: to, to, startMs, durationMs: 0 };
  return {
    from: positionAt(last, startMs),
    to,
    startMs,
    durationMs: glideMs(startMs - last.startMs),
  };
}

function positionAt({ from, to, startMs, durationMs }: Glide, nowMs: number): LatLng {
  if (nowMs >= startMs + durationMs) return to;
  const share = (nowMs - startMs) / durationMs;
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}
