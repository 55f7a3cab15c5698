import { generalRefusals, refusalSchema } from '@resort-taxi/domain/contract/refusal.ts';
import {
  routeUrl,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@resort-taxi/domain/contract/route.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import type { DownloadedFile } from '../device/files/files.ts';
import { isRefusal, Refused, Unreachable } from './errors.ts';
import type { Timers } from './timers.ts';

const ANSWER_MS = 20_000;
const FILE_MS = 300_000;

/** A call of a route as plain data, which can be stored and sent later. */
export interface Call<Input = { params?: unknown; query?: unknown; body?: unknown }> extends Pick<
  Route,
  'method' | 'path' | 'topics'
> {
  url: string;
  input: Input;
}

export function callOf<R extends Route>(route: R, input: RouteInput<R>): Call {
  const { method, path, topics } = route;
  return { method, path, topics, url: routeUrl(route, input), input };
}

export interface ImageRequest {
  uri: string;
  headers: Record<string, string>;
}

/** Every method fails with `Refused` or `Unreachable`. */
export interface Api {
  call<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>>;
  send(call: Call, signal?: AbortSignal): Promise<unknown>;
  upload<R extends Route>(route: R, input: RouteInput<R>, content: Blob): Promise<RouteOutput<R>>;
  download<R extends Route>(route: R, input: RouteInput<R>): Promise<DownloadedFile>;
  /** For an image view, which fetches by itself. */
  createImageRequest(path: string): Promise<ImageRequest>;
}

export interface ApiParts {
  serverUrl: string;
  fetch: typeof fetch;
  timers: Timers;
  language: () => Language;
  token: () => Promise<string | null>;
  onSignedOut?: (token: string | null) => void;
}

interface Exchange<Answer> {
  body?: { content: RequestInit['body']; contentType: string };
  timeoutMs: number;
  signal?: AbortSignal;
  read: (response: Response) => Promise<Answer>;
}

async function readFile(response: Response): Promise<DownloadedFile> {
  return {
    bytes: new Uint8Array(await response.arrayBuffer()),
    contentType: response.headers.get('Content-Type') ?? 'application/octet-stream',
  };
}

export function createApi({ serverUrl, fetch, timers, language, ...parts }: ApiParts): Api {
  const url = (path: string): string => serverUrl + path;

  async function exchange<Answer>(
    call: Call,
    { body, timeoutMs, signal, read }: Exchange<Answer>,
  ): Promise<Answer> {
    const request = new AbortController();
    const cancelTimeout = timers.after(timeoutMs, () => request.abort());
    signal?.addEventListener('abort', () => request.abort());
    try {
      const token = await parts.token();
      const response = await fetch(url(call.url), {
        method: call.method,
        headers: {
          'Accept-Language': language(),
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body && { 'Content-Type': body.contentType }),
        },
        body: body?.content,
        signal: request.signal,
      });
      if (response.ok) return await read(response);
      // An answer in any other shape is a proxy's or a hotel's sign-in page, not our server's.
      const refused = new Refused(response.status, refusalSchema.parse(await response.json()));
      if (isRefusal(refused, generalRefusals.signed_out)) parts.onSignedOut?.(token);
      throw refused;
    } catch (error) {
      throw error instanceof Refused ? error : new Unreachable(language(), error);
    } finally {
      cancelTimeout();
    }
  }

  const json = <Answer>(response: Response): Promise<Answer> => response.json() as Promise<Answer>;

  function send<Answer>(call: Call, signal?: AbortSignal): Promise<Answer> {
    const hasBody = call.method !== 'GET';
    const body = {
      content: JSON.stringify(call.input.body ?? {}),
      contentType: 'application/json',
    };
    return exchange<Answer>(call, {
      ...(hasBody && { body }),
      timeoutMs: ANSWER_MS,
      signal,
      read: json,
    });
  }

  return {
    send,
    createImageRequest: async (path) => ({
      uri: url(path),
      headers: { Authorization: `Bearer ${await parts.token()}` },
    }),
    call: (route, input) => send(callOf(route, input)),
    upload: (route, input, content) =>
      exchange(callOf(route, input), {
        // The server detects the type from the bytes; a picker's MIME type comes from the extension.
        body: { content, contentType: 'application/octet-stream' },
        timeoutMs: FILE_MS,
        read: json<never>,
      }),
    download: (route, input) =>
      exchange(callOf(route, input), { timeoutMs: FILE_MS, read: readFile }),
  };
}
