import type { Company } from '@resort-taxi/domain/contract/config.ts';
import type { Role } from '@resort-taxi/domain/contract/route.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Providers } from '../providers.ts';
import type { Tables } from './tables.ts';

export interface Clock {
  now(): Date;
}

export interface Settings {
  host: string;
  port: number;
  /** Signs sessions and keys every hash. */
  secret: string;
  /** Where people open the web app; links in mail and texts start with it. */
  publicUrl: string;
  company: Company;
  logLevel: string;
  /** Real time between sweep ticks. Defaults to 500. */
  sweepIntervalMs?: number;
  /** Browser origins other than the server's own that may call it. */
  allowedOrigins?: (string | RegExp)[];
  tls?: { cert: string | Buffer; key: string | Buffer };
  /** Addresses or ranges whose X-Forwarded headers are believed. */
  trustedProxies?: string[];
}

/** Enough to read and write rows: the whole context or one transaction. */
export interface Scope {
  db: Kysely<Tables>;
  clock: Clock;
}

export interface Context extends Scope {
  settings: Settings;
  providers: Providers;
  log: Logger;
}

export interface Person {
  id: string;
  role: Role;
  language: Language;
}

export interface Caller extends Person {
  isManager: boolean;
  sessionId: string;
}

/** Null for a token that is forged, expired or signed out. */
export type Authenticate = (token: string) => Promise<Caller | null>;
