import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { isFinal } from './errors.ts';

export interface CreateRequest {
  json: string;
  id: string;
}

/** Returns `previous` if it had the same `input`, and otherwise a request with a new id. */
export function identifyRequest(input: unknown, previous: CreateRequest | null): CreateRequest {
  const json = JSON.stringify(input);
  return previous?.json === json ? previous : { json, id: randomUUID() };
}

/**
 * Creates something under a client-made id. The same input keeps its id until the server accepts
 * or refuses it, so neither repeated taps nor a lost response creates a duplicate.
 */
export function useCreate<Input, Result>(
  sendRequest: (id: string, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const pendingRequest = useRef<CreateRequest>(null);
  return useMutation({
    mutationFn(input) {
      pendingRequest.current = identifyRequest(input, pendingRequest.current);
      return sendRequest(pendingRequest.current.id, input);
    },
    onSettled(_result, error) {
      if (!error || isFinal(error)) pendingRequest.current = null;
    },
  });
}
