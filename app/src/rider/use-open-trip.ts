import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useDevice } from '../device/context.ts';
import { isFinal, isRefusal } from '../sync/errors.ts';
import { useConfig } from '../sync/use-config.ts';

/**
 * Sends a request that opens a trip. The same wish keeps its id until the server has said yes or
 * no, so neither repeated taps nor a lost answer can order two cabs or hold the card twice.
 */
export function useOpenTrip<Wish>(
  send: (id: string, wish: Wish) => Promise<Trip>,
): UseMutationResult<Trip, Error, Wish> {
  const { cardEntry, notifications } = useDevice();
  const { cardFormKey } = useConfig();
  const unanswered = useRef<{ wish: string; id: string }>(null);

  async function sendConfirmed(id: string, wish: Wish): Promise<Trip> {
    try {
      return await send(id, wish);
    } catch (error) {
      if (!isRefusal(error, cardRefusals.authentication_required) || !cardFormKey) throw error;
      const clientSecret = String(error.details.clientSecret);
      if (!(await cardEntry.authenticate({ clientSecret, cardFormKey }))) throw error;
      return send(id, wish);
    }
  }

  return useMutation({
    mutationFn(wish) {
      const written = JSON.stringify(wish);
      if (unanswered.current?.wish !== written)
        unanswered.current = { wish: written, id: randomUUID() };
      void notifications.askPermission();
      return sendConfirmed(unanswered.current.id, wish);
    },
    onSettled(_trip, error) {
      if (!error || isFinal(error)) unanswered.current = null;
    },
  });
}
