import type { UseMutationResult } from '@tanstack/react-query';
import { useCreate } from '../../sync/use-create.ts';
import { useCardAuthentication } from './use-card-authentication.ts';

/** `useCreate` for a request that may charge or hold a card, and so may need 3-D Secure. */
export function useCardMutation<Input, Result>(
  sendRequest: (id: string, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const sendWithAuthentication = useCardAuthentication();
  return useCreate((id, input: Input) => sendWithAuthentication(() => sendRequest(id, input)));
}
