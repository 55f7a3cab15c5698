import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import twilio from 'twilio';
import { dialInstruction } from './calls.ts';
import { SMS_STATUS_PATH, type TwilioSettings } from './sms.ts';

interface TwilioWebhookOptions {
  settings: TwilioSettings;
  /** Read for each call, because a manager can change it. */
  getDispatchPhone: () => Promise<string>;
  /** The other party of the caller's open trip. */
  findCallee: (from: string) => Promise<string | null>;
}

interface Form {
  Body: Partial<Record<string, string>> | undefined;
}

function isSigned(request: FastifyRequest<Form>, settings: TwilioSettings): boolean {
  const signature = String(request.headers['x-twilio-signature']);
  // Twilio signs the address that it called, which a proxy hides from us.
  const url = settings.publicUrl + request.url;
  return twilio.validateRequest(settings.authToken, signature, url, request.body ?? {});
}

export async function twilioWebhooks(
  http: FastifyInstance,
  { settings, getDispatchPhone, findCallee }: TwilioWebhookOptions,
): Promise<void> {
  const unlisted = { schema: { hide: true } };
  http.removeAllContentTypeParsers();
  await http.register(formBody, { bodyLimit: 16_384 });

  http.addHook<Form>('preHandler', async (request, reply) => {
    if (isSigned(request, settings)) return;
    return reply.code(403).send({ code: 'bad_signature', message: 'Not signed by Twilio' });
  });

  http.post<Form>('/webhooks/twilio/voice', unlisted, async ({ body }, reply) => {
    const callee = body?.From ? await findCallee(body.From) : null;
    const twiml = callee
      ? dialInstruction(callee, settings.number)
      : dialInstruction(await getDispatchPhone());
    return reply.type('text/xml').send(twiml);
  });

  // Twilio accepts a text before any carrier has seen it, so most failures only show here.
  http.post<Form>(SMS_STATUS_PATH, unlisted, ({ body, log }, reply) => {
    if (body?.MessageStatus === 'failed' || body?.MessageStatus === 'undelivered') {
      log.warn({ sid: body.MessageSid, twilioError: body.ErrorCode }, 'A text was not delivered');
    }
    return reply.code(204).send();
  });
}
