import type { z } from 'zod';

export const roles = ['rider', 'driver', 'agent'] as const;
export type Role = (typeof roles)[number];

/** Who may call a route. A manager is an agent who is marked as one. */
export type Access = 'public' | 'manager' | readonly Role[];

/** One declaration serves the server's validation, the OpenAPI page and the app's typed client. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file's bytes instead of JSON. */
  upload?: { maxBytes: number };
  /** Exempts a route that stores nothing, or has its own limit, from the daily write limit. */
  skipsWriteLimit?: boolean;
  /** Left out where the answer is a file. */
  response?: z.ZodType;
  /** A `changed` live message that names one of these makes the app read the route again. */
  topics?: readonly string[];
}

export function route<const Definition extends Route>(definition: Definition): Definition {
  return definition;
}

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** The same once validated, with defaults filled in. */
export type ParsedInput<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type RouteOutput<R extends Route> = z.output<R['response']>;

/** A route's path with its parameters and query filled in. */
export function routeUrl(
  definition: Route,
  input: { params?: unknown; query?: unknown } = {},
): string {
  const params = input.params as Record<string, string>;
  const path = definition.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value != null)
    .map(([name, value]): [string, string] => [name, String(value)]);
  return query.length > 0 ? `${path}?${new URLSearchParams(query).toString()}` : path;
}
