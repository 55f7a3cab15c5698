import type { SmsProvider } from '@resort-taxi/server/providers.ts';
import twilio from 'twilio';

export interface TwilioSettings {
  apiUrl: string;
  accountSid: string;
  authToken: string;
  /** The company's Twilio number, for texts and calls alike. */
  number: string;
  publicUrl: string;
}

export const SMS_STATUS_PATH = '/webhooks/twilio/sms-status';

const LONGEST_VALIDITY_SECONDS = 36_000;

const finalErrors = new Set<number | undefined>([
  21211, // not a phone number
  21408, // in a country that the account may not text
  21610, // replied STOP
  21612, // cannot be reached from our number
  21614, // not a mobile
]);

export function createTwilioSms(settings: TwilioSettings): SmsProvider {
  // The SDK retries only a 429, which means that nothing was sent.
  const client = twilio(settings.accountSid, settings.authToken, {
    timeout: 10_000,
    autoRetry: true,
  });
  client.api.baseUrl = settings.apiUrl;

  return {
    async send({ to, text, validSeconds }) {
      try {
        await client.messages.create({
          to,
          from: settings.number,
          body: text,
          validityPeriod: Math.min(Math.max(Math.ceil(validSeconds), 1), LONGEST_VALIDITY_SECONDS),
          // One curly apostrophe would otherwise cut a segment from 160 characters to 70.
          smartEncoded: true,
          statusCallback: settings.publicUrl + SMS_STATUS_PATH,
        });
        return 'sent';
      } catch (error) {
        if (error instanceof twilio.RestException && finalErrors.has(error.code)) {
          return 'undeliverable';
        }
        throw error;
      }
    },
  };
}
