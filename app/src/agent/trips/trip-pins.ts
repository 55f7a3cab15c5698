import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import type { MapPin } from '../../ui/map/map-props.ts';

export function buildTripPins({
  pickup,
  dropoff,
}: Pick<TripSummary, 'pickup' | 'dropoff'>): MapPin[] {
  const pins: MapPin[] = [{ id: 'pickup', kind: 'pickup', at: pickup }];
  if (dropoff) pins.push({ id: 'dropoff', kind: 'dropoff', at: dropoff });
  return pins;
}
