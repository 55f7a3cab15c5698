import { metresBetween, type Place } from '@resort-taxi/domain/geo.ts';
import { useState } from 'react';
import { useNamedPoint } from '../../places/use-places.ts';
import { useCab } from '../use-cab.ts';

const MOVE_THRESHOLD_M = 50;

/** The cab's position as a place. It ignores GPS jitter, which would request a quote per fix. */
export function useHailPickup(): Place | null {
  const cab = useCab();
  const [position, setPosition] = useState(cab);
  if (cab && (!position || metresBetween(position, cab) > MOVE_THRESHOLD_M)) setPosition(cab);
  return useNamedPoint(position);
}
