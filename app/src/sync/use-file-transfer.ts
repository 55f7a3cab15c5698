import { createTooLargeRefusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Route, RouteInput, RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveFile } from '../device/files/device-files';
import type { PickedFile } from '../device/files/files.ts';
import { callOf } from './api.ts';
import { useSync } from './context.ts';
import { Refused } from './errors.ts';

type UploadRoute = Route & Required<Pick<Route, 'upload'>>;

/** Sends a picked file as the body of an `upload` route. Fails without a connection. */
export function useUpload<R extends UploadRoute>(
  route: R,
): UseMutationResult<RouteOutput<R>, Error, { input: RouteInput<R>; file: PickedFile }> {
  const { api, reads, session, language } = useSync();
  return useMutation({
    async mutationFn({ input, file }) {
      // The server closes the connection on an oversized body, which would read as "No connection".
      if (file.content.size > route.upload.maxBytes) {
        const refusal = createTooLargeRefusal(route.upload.maxBytes);
        throw new Refused(refusal.status, { code: refusal.code, message: refusal[language()] });
      }
      const userId = session.state.getState().user?.id;
      const response = await api.upload(route, input, file.content);
      if (session.state.getState().user?.id === userId) {
        reads.absorb(callOf(route, input), response);
      }
      return response;
    },
  });
}

/** Fetches a file route, then opens the phone's share sheet or starts a browser download. */
export function useDownload<R extends Route>(
  route: R,
): UseMutationResult<void, Error, { input: RouteInput<R>; filename: string }> {
  const { api } = useSync();
  return useMutation({
    mutationFn: async ({ input, filename }) => saveFile(filename, await api.download(route, input)),
  });
}
