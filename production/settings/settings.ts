import type { Settings as ServerSettings } from '@resort-taxi/server/platform/context.ts';
import type { DailyLimits } from '../providers/capped-sms.ts';
import type { ExpoPushSettings } from '../providers/expo-push.ts';
import type { OsrmSettings } from '../providers/osrm.ts';
import type { SmtpSettings } from '../providers/smtp.ts';
import type { StripeSettings } from '../providers/stripe/payments.ts';
import type { TwilioSettings } from '../providers/twilio/sms.ts';
import {
  isTurnedOn,
  problemsWith,
  refuseProblems,
  withoutBlanks,
  type Environment,
} from './environment.ts';
import {
  coreVariables,
  databaseVariables,
  stripeVariables,
  tlsVariables,
  twilioVariables,
} from './variables.ts';

export interface Settings {
  databaseUrl: string;
  server: Omit<ServerSettings, 'tls'>;
  map: { styles: { light: string; dark: string }; extraOrigins: string[] };
  smtp: SmtpSettings;
  osrm: OsrmSettings;
  expo: ExpoPushSettings;
  tls?: { certFile: string; keyFile: string };
  metrics?: { host: string; port: number };
  stripe?: StripeSettings & { webhookSecret: string };
  twilio?: TwilioSettings & { dailyLimits: DailyLimits };
}

function listProblems(variables: Environment): string[] {
  const optionalGroups = [tlsVariables, stripeVariables, twilioVariables];
  const groups = [coreVariables, ...optionalGroups.filter((group) => isTurnedOn(group, variables))];
  const problems = groups.flatMap((group) => problemsWith(group, variables));
  if (isTurnedOn(tlsVariables, variables) || variables.TRUSTED_PROXIES) return problems;
  return [
    ...problems,
    'TLS_CERT_FILE and TLS_KEY_FILE are missing. Behind a proxy that ends TLS, set TRUSTED_PROXIES instead',
  ];
}

function readStripeSettings(variables: Environment): Settings['stripe'] {
  const stripe = stripeVariables.safeParse(variables).data;
  if (!stripe) return undefined;
  return {
    apiUrl: stripe.STRIPE_API_URL,
    secretKey: stripe.STRIPE_SECRET_KEY,
    publishableKey: stripe.STRIPE_PUBLISHABLE_KEY,
    webhookSecret: stripe.STRIPE_WEBHOOK_SECRET,
  };
}

function readTwilioSettings(variables: Environment, publicUrl: string): Settings['twilio'] {
  const twilio = twilioVariables.safeParse(variables).data;
  if (!twilio) return undefined;
  return {
    apiUrl: twilio.TWILIO_API_URL,
    accountSid: twilio.TWILIO_ACCOUNT_SID,
    authToken: twilio.TWILIO_AUTH_TOKEN,
    number: twilio.TWILIO_NUMBER,
    publicUrl,
    dailyLimits: {
      domestic: twilio.SMS_DAILY_LIMIT_DOMESTIC,
      international: twilio.SMS_DAILY_LIMIT_INTERNATIONAL,
      country: twilio.SMS_DAILY_LIMIT_PER_COUNTRY,
      number: twilio.SMS_DAILY_LIMIT_PER_NUMBER,
    },
  };
}

/** Throws one error that names every missing or invalid variable, without its value. */
export function readSettings(environment: Environment): Settings {
  const variables = withoutBlanks(environment);
  refuseProblems(listProblems(variables));
  const core = coreVariables.parse(variables);
  const tls = tlsVariables.safeParse(variables).data;

  return {
    databaseUrl: core.DATABASE_URL,
    server: {
      host: core.HOST ?? (tls ? '0.0.0.0' : '127.0.0.1'),
      port: core.PORT,
      secret: core.SECRET,
      publicUrl: core.PUBLIC_URL,
      company: {
        name: core.COMPANY_NAME,
        gstNumber: core.COMPANY_GST_NUMBER,
        phone: core.COMPANY_PHONE,
      },
      trustedProxies: core.TRUSTED_PROXIES,
      logLevel: core.LOG_LEVEL,
    },
    map: {
      styles: { light: core.MAP_STYLE_LIGHT_URL, dark: core.MAP_STYLE_DARK_URL },
      extraOrigins: core.MAP_EXTRA_ORIGINS,
    },
    smtp: { url: core.SMTP_URL, from: { name: core.COMPANY_NAME, address: core.MAIL_FROM } },
    osrm: { url: core.OSRM_URL },
    expo: { apiUrl: core.EXPO_API_URL, accessToken: core.EXPO_ACCESS_TOKEN },
    tls: tls && { certFile: tls.TLS_CERT_FILE, keyFile: tls.TLS_KEY_FILE },
    metrics:
      core.METRICS_PORT === undefined
        ? undefined
        : { host: core.METRICS_HOST, port: core.METRICS_PORT },
    stripe: readStripeSettings(variables),
    twilio: readTwilioSettings(variables, core.PUBLIC_URL),
  };
}

export function readDatabaseUrl(environment: Environment): string {
  const variables = withoutBlanks(environment);
  refuseProblems(problemsWith(databaseVariables, variables));
  return databaseVariables.parse(variables).DATABASE_URL;
}
