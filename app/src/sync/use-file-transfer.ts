import { generalRefusals } from '@resort-taxi/domain/contract/refusal.ts';
import type { Route, RouteInput, RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveFile } from '../device/files/device-files';
import type { PickedFile } from '../device/files/files.ts';
import { callOf } from './api.ts';
import { useSync } from './context.ts';
import { Refused } from './errors.ts';

const tooLargeText = catalogue({
  en: (megabytes: number) => `That file is too large: the limit is ${megabytes} MB`,
  fr: (megabytes) => `Ce fichier est trop volumineux : la limite est de ${megabytes} Mo`,
});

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
        const { status, code } = generalRefusals.too_large;
        const message = tooLargeText[language()](route.upload.maxBytes / 2 ** 20);
        throw new Refused(status, { code, message });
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
