import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { isFinal } from '../../sync/errors.ts';
import { useCardAuthentication } from './use-card-authentication.ts';

/**
 * A mutation that may charge or hold a card, 3-D Secure included. Equal input keeps its request id
 * until the server accepts or refuses it, so neither repeated taps nor a lost response charge twice.
 */
export function useCardMutation<Input, Result>(
  sendRequest: (id: string, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const sendWithAuthentication = useCardAuthentication();
  const pendingRequest = useRef<{ inputJson: string; id: string }>(null);

  return useMutation({
    mutationFn(input) {
      const inputJson = JSON.stringify(input);
      if (pendingRequest.current?.inputJson !== inputJson)
        pendingRequest.current = { inputJson, id: randomUUID() };
      const { id } = pendingRequest.current;
      return sendWithAuthentication(() => sendRequest(id, input));
    },
    onSettled(_result, error) {
      if (!error || isFinal(error)) pendingRequest.current = null;
    },
  });
}
