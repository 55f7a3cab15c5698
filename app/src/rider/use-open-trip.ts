import type { UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '../device/context.ts';
import { useCardMutation } from './payment/use-card-mutation.ts';

/** Sends a request for a cab, and asks for permission to show its alerts. */
export function useOpenTrip<Input, Result>(
  sendRequest: (id: string, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { notifications } = useDevice();
  return useCardMutation((id, input: Input) => {
    void notifications.askPermission();
    return sendRequest(id, input);
  });
}
