import { createHmac } from 'node:crypto';
import { startService } from './service.ts';

export const twilioAccount = {
  accountSid: `AC${'0'.repeat(32)}`,
  authToken: 'loopback-auth-token',
  number: '+16045550199',
  publicUrl: 'https://taxi.example.com',
};

export const twilioError = (status, code) => ({
  status,
  body: { status, code, message: `Error ${code}` },
});

/** Twilio's Messages resource. */
export async function startTwilio() {
  const { accountSid, authToken, number } = twilioAccount;
  const messages = [];
  const service = await startService(({ path, headers, body }) => {
    if (headers.authorization !== `Basic ${btoa(`${accountSid}:${authToken}`)}`) {
      return twilioError(401, 20003);
    }
    if (path !== `/2010-04-01/Accounts/${accountSid}/Messages.json`) return twilioError(404, 20404);
    const form = Object.fromEntries(new URLSearchParams(body));
    if (form.From !== number) return twilioError(400, 21606);
    messages.push(form);
    return { status: 201, body: { sid: `SM${messages.length}`, status: 'queued' } };
  });
  return { ...service, messages };
}

/** A webhook request, signed by the documented recipe and not by the SDK that will check it. */
export function twilioWebhook(path, form, { authToken, publicUrl } = twilioAccount) {
  const signed = Object.keys(form)
    .sort()
    .reduce((all, name) => all + name + form[name], publicUrl + path);
  return {
    method: 'POST',
    url: path,
    headers: {
      'content-type': 'application/x-www-form-urlencoded',
      'x-twilio-signature': createHmac('sha1', authToken).update(signed).digest('base64'),
    },
    body: new URLSearchParams(form).toString(),
  };
}
