import type { ReportedPosition } from '@resort-taxi/domain/contract/safety.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDevice } from '../device/context.ts';
import type { Reading } from '../device/location/location.ts';

export interface EmergencyPosition {
  position: ReportedPosition;
  source: 'device' | 'cab' | 'pickup';
}

/** Never prompts for permission, because the system dialog would cover the Call button. */
function useDeviceReading(): Reading | null {
  const { location } = useDevice();
  const [reading, setReading] = useState<Reading | null>(null);
  const { data: permission } = useQuery({
    queryKey: ['emergency-location-permission'],
    queryFn: () => location.permission(),
    gcTime: 0,
  });
  // An approximate reading can be kilometres off, which is worse than the trip's own positions.
  const isPrecise = permission?.access === 'precise';
  useEffect(() => (isPrecise ? location.watch(setReading) : undefined), [location, isPrecise]);
  return reading;
}

/** The best position available without a connection. `cab` is the driver's own last fix. */
export function useEmergencyPosition(
  trip: Trip | null,
  cab: LatLng | null,
): EmergencyPosition | null {
  const reading = useDeviceReading();
  if (reading) return { position: reading, source: 'device' };
  const cabPosition = cab ?? (trip?.startedAt ? trip.driver?.position : null);
  if (cabPosition) return { position: cabPosition, source: 'cab' };
  return trip && !trip.startedAt ? { position: trip.pickup, source: 'pickup' } : null;
}
