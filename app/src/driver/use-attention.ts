import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../device/context.ts';
import type { Stage } from './stage.ts';

const RING_EVERY_MS = 3000;

/** Rings, and brings the driver here from any other screen, for a request or a cancelled trip. */
export function useAttention(stage: Stage): void {
  const { chime } = useDevice();
  const requestedId = stage.kind === 'request' && stage.offer.tripId;
  const cancelledId =
    stage.kind === 'outcome' &&
    stage.trip.status === 'cancelled' &&
    stage.trip.cancelledBy !== 'driver' &&
    stage.trip.id;

  useEffect(() => {
    if (!requestedId && !cancelledId) return;
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/drive');
    chime.ring();
    if (!requestedId) return;
    const ringing = setInterval(() => chime.ring(), RING_EVERY_MS);
    return () => clearInterval(ringing);
  }, [chime, requestedId, cancelledId]);
}
