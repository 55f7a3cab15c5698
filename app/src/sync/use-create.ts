import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { isFinal } from './errors.ts';

/**
 * Creates something under a client-made id. The same input keeps its id until the server accepts
 * or refuses it, so neither repeated taps nor a lost response creates a duplicate.
 */
export function useCreate<Input, Result>(
  sendRequest: (id: string, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const pendingRequest = useRef<{ json: string; id: string }>(null);
  return useMutation({
    mutationFn(input) {
      const json = JSON.stringify(input);
      if (pendingRequest.current?.json !== json)
        pendingRequest.current = { json, id: randomUUID() };
      return sendRequest(pendingRequest.current.id, input);
    },
    onSettled(_result, error) {
      if (!error || isFinal(error)) pendingRequest.current = null;
    },
  });
}
