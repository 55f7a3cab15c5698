import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '../device/context.ts';
import { useCardMutation } from './payment/use-card-mutation.ts';

/** Sends a request that opens a trip, and asks for permission to show that trip's alerts. */
export function useOpenTrip<Input>(
  sendRequest: (id: string, input: Input) => Promise<Trip>,
): UseMutationResult<Trip, Error, Input> {
  const { notifications } = useDevice();
  return useCardMutation((id, input) => {
    void notifications.askPermission();
    return sendRequest(id, input);
  });
}
