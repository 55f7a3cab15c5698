import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useId } from 'react';
import { isFinal } from './errors.ts';

const PENDING_KEY_PREFIX = 'pending-create';

interface PendingRequest {
  json: string;
  id: string;
}

/**
 * Creates something under a client-made id. The same input keeps its id until the server accepts
 * or refuses it, so neither repeated taps nor a lost response creates a duplicate. With `draftKey`,
 * the id outlasts the screen, as the values of a `useDraftForm` do.
 */
export function useCreate<Input, Result>(
  sendRequest: (id: string, input: Input) => Promise<Result>,
  draftKey?: string,
): UseMutationResult<Result, Error, Input> {
  // Kept in the query client because signing out clears it.
  const client = useQueryClient();
  const instanceId = useId();
  const queryKey = [PENDING_KEY_PREFIX, draftKey ?? instanceId];
  return useMutation({
    mutationFn(input) {
      const json = JSON.stringify(input);
      const pendingRequest = client.getQueryData<PendingRequest>(queryKey);
      const id = pendingRequest?.json === json ? pendingRequest.id : randomUUID();
      client.setQueryDefaults([PENDING_KEY_PREFIX], { gcTime: Infinity });
      client.setQueryData<PendingRequest>(queryKey, { json, id });
      return sendRequest(id, input);
    },
    onSettled(_result, error) {
      if (!error || isFinal(error)) client.removeQueries({ queryKey });
    },
  });
}
