import { readFileSync } from 'node:fs';
import { companySchema } from '@resort-taxi/domain/contract/settings.ts';
import { parsePhone } from '@resort-taxi/server/accounts/contact.ts';
import { z } from 'zod';
import { isLoopback, isPrivate } from './addresses.ts';

const text = z.string();
const count = z.coerce.number('must be a whole number').int().min(0);
const port = z.coerce.number('must be a port number').int().min(0).max(65_535);
const prefixed = (prefix: string): z.ZodString =>
  text.startsWith(prefix, `must start with ${prefix}`);

function url(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, abort: true, error: `must be an address like ${example}` });
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return text
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item).min(1, 'must list something'));
}

const origin = url(/^https$/, 'https://taxi.example.com')
  .refine((address) => new URL(address).pathname === '/', 'must have no path')
  .transform((address) => new URL(address).origin);

const webUrl = url(/^https?$/, 'https://example.com');
const noFinalSlash = (address: string): string => address.replace(/\/$/, '');
const isEncrypted = (address: string): boolean => new URL(address).protocol === 'https:';

const serviceUrl = webUrl
  .refine((address) => isEncrypted(address) || isLoopback(address), 'must start with https://')
  .transform(noFinalSlash);

const phone = text
  .transform(parsePhone)
  .pipe(z.string('must be a phone number with its area code'));

const gstNumber = text
  .refine(
    (value) => companySchema.shape.gstNumber.safeParse(value).success,
    'must be nine digits, RT and four digits',
  )
  .pipe(companySchema.shape.gstNumber);

const readableFile = text.refine((path) => {
  try {
    return readFileSync(path, 'utf8').includes('-----BEGIN');
  } catch {
    return false;
  }
}, 'must name a PEM file that the server can read');

export const databaseVariables = z.object({
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const coreVariables = databaseVariables.extend({
  SECRET: text.min(32, 'must be at least 32 characters; make one with: openssl rand -hex 32'),
  PUBLIC_URL: origin,
  COMPANY_NAME: text,
  COMPANY_GST_NUMBER: gstNumber,
  COMPANY_PHONE: phone,
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.email('must be a bare e-mail address, like rides@example.com'),
  // OSRM cannot speak TLS itself.
  OSRM_URL: webUrl
    .refine(
      (address) => isEncrypted(address) || isPrivate(address),
      'must start with https://, unless it is on this machine or a private network',
    )
    .transform(noFinalSlash),

  HOST: text.optional(),
  PORT: port.default(8443),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges'),
  ).optional(),

  MAP_STYLE_LIGHT_URL: serviceUrl.default('https://tiles.openfreemap.org/styles/positron'),
  MAP_STYLE_DARK_URL: serviceUrl.default('https://tiles.openfreemap.org/styles/dark'),
  MAP_EXTRA_ORIGINS: listOf(origin).default([]),

  EXPO_ACCESS_TOKEN: text.optional(),
  EXPO_API_URL: serviceUrl.default('https://exp.host'),

  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  METRICS_HOST: text.default('127.0.0.1'),
  METRICS_PORT: port.optional(),
});

export const tlsVariables = z.object({ TLS_CERT_FILE: readableFile, TLS_KEY_FILE: readableFile });

export const stripeVariables = z.object({
  STRIPE_SECRET_KEY: text.regex(/^[sr]k_/, 'must start with sk_ or rk_'),
  // Every visitor receives this one, so a secret key pasted here must not pass.
  STRIPE_PUBLISHABLE_KEY: prefixed('pk_'),
  STRIPE_WEBHOOK_SECRET: prefixed('whsec_'),
  STRIPE_API_URL: serviceUrl.default('https://api.stripe.com'),
});

export const twilioVariables = z.object({
  TWILIO_ACCOUNT_SID: prefixed('AC'),
  TWILIO_AUTH_TOKEN: text,
  TWILIO_NUMBER: phone,
  TWILIO_API_URL: serviceUrl.default('https://api.twilio.com'),
  SMS_DAILY_LIMIT_DOMESTIC: count.default(3000),
  SMS_DAILY_LIMIT_INTERNATIONAL: count.default(300),
  SMS_DAILY_LIMIT_PER_COUNTRY: count.default(60),
  SMS_DAILY_LIMIT_PER_NUMBER: count.default(30),
});
