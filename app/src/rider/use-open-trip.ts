import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useDevice } from '../device/context.ts';
import { isFinal } from '../sync/errors.ts';
import { useCardAuthentication } from './payment/use-card-authentication.ts';

/**
 * Sends a request that opens a trip. The same wish keeps its id until the server has said yes or
 * no, so neither repeated taps nor a lost answer can order two cabs or hold the card twice.
 */
export function useOpenTrip<Wish>(
  send: (id: string, wish: Wish) => Promise<Trip>,
): UseMutationResult<Trip, Error, Wish> {
  const { notifications } = useDevice();
  const sendWithAuthentication = useCardAuthentication();
  const unanswered = useRef<{ wish: string; id: string }>(null);

  return useMutation({
    mutationFn(wish) {
      const written = JSON.stringify(wish);
      if (unanswered.current?.wish !== written)
        unanswered.current = { wish: written, id: randomUUID() };
      void notifications.askPermission();
      const { id } = unanswered.current;
      return sendWithAuthentication(() => send(id, wish));
    },
    onSettled(_trip, error) {
      if (!error || isFinal(error)) unanswered.current = null;
    },
  });
}
