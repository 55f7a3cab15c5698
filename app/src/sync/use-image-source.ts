import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageRequest } from './api.ts';
import { useSync } from './context.ts';

/** The `source` of an image at a `path` on the server that requires the user's token. */
export function useImageSource(path: string | null): ImageRequest | undefined {
  const { api } = useSync();
  return useQuery({
    queryKey: ['image source', path],
    queryFn: path ? () => api.createImageRequest(path) : skipToken,
    staleTime: Infinity,
  }).data;
}
