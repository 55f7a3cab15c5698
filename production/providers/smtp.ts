import type { MailProvider } from '@resort-taxi/server/providers.ts';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { isLoopback } from '../settings/addresses.ts';

export interface SmtpSettings {
  url: string;
  from: { name: string; address: string };
}

const TIMEOUT_MS = 10_000;

/**
 * A 5xx reply to the recipient is final, unless its 5.7 status blames our own login or relay
 * rights, which the operator can put right.
 */
const refusedRecipient = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
  response: z.string().refine((reply) => !/^\d{3}[ -]5\.7\./.test(reply)),
});

export function createSmtpMail({ url, from }: SmtpSettings): MailProvider {
  const transport = createTransport({
    url,
    // Sign-in codes never cross a network in the clear. A relay on this machine crosses none.
    ...(isLoopback(url) ? { ignoreTLS: true } : { requireTLS: true }),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 3 * TIMEOUT_MS,
  });

  return {
    async send({ to, ...mail }) {
      try {
        // As an object, the address is never read as a list.
        await transport.sendMail({ ...mail, from, to: { name: '', address: to } });
        return 'sent';
      } catch (error) {
        if (refusedRecipient.safeParse(error).success) return 'undeliverable';
        throw error;
      }
    },
  };
}
