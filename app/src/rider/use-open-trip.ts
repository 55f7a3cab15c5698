import type { UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '../device/context.ts';
import { useCreate } from '../sync/use-create.ts';
import { useCardAuthentication } from './payment/use-card-authentication.ts';

/** Sends a request for a cab, and repeats it after the bank's challenge if there is one. */
export function useOpenTrip<Input, Result>(
  sendRequest: (id: string, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { notifications } = useDevice();
  const sendWithAuthentication = useCardAuthentication();
  return useCreate((id, input: Input) => {
    void notifications.askPermission();
    return sendWithAuthentication(() => sendRequest(id, input));
  });
}
