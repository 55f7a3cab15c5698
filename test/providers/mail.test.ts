import { createMessageStandIns } from '@resort-taxi/dev/stand-ins/messages.ts';
import { createSmtpMail } from '@resort-taxi/production/providers/smtp.ts';
import { describe, expect, test } from 'vitest';
import { forThisTest } from './for-this-test.ts';
import { startSmtp } from './loopback/smtp.ts';

const from = { name: 'Côté "Taxi", Ltd.', address: 'rides@example.com' };
const receipt = { to: 'zoe@example.com', subject: 'Votre reçu', text: 'Merci, Zoé. À bientôt.' };

async function withSmtp() {
  const mailbox = await forThisTest(startSmtp);
  return { mailbox, mail: createSmtpMail({ url: mailbox.url, from }) };
}

describe.each([
  ['the stand-in', async () => createMessageStandIns()],
  ['SMTP', withSmtp],
])('mail through %s', (_name, setUp) => {
  test('arrives with its accents and its attachment', async () => {
    const { mail, mailbox } = await setUp();
    const content = Buffer.from([0x25, 0x50, 0, 0xff]);
    const attachments = [{ filename: 'reçu.pdf', contentType: 'application/pdf', content }];

    expect(await mail.send({ ...receipt, attachments })).toBe('sent');

    expect(mailbox.to(receipt.to)).toMatchObject([
      { subject: receipt.subject, text: expect.stringContaining(receipt.text), attachments },
    ]);
  });

  test('reaches nobody else, whatever the subject holds', async () => {
    const { mail, mailbox } = await setUp();
    await mail.send({ ...receipt, subject: 'Lost skis\r\nBcc: other@example.com' });
    expect(mailbox.to(receipt.to)).toHaveLength(1);
    expect(mailbox.to('other@example.com')).toEqual([]);
  });
});

describe('SMTP', () => {
  test('sends in the company’s name', async () => {
    const { mail, mailbox } = await withSmtp();
    await mail.send(receipt);
    expect(mailbox.to(receipt.to)[0].from.value).toEqual([from]);
  });

  test('gives up on a mailbox that does not exist', async () => {
    const { mail } = await withSmtp();
    expect(await mail.send({ ...receipt, to: 'nobody@example.com' })).toBe('undeliverable');
  });

  test.each(['greylisted@example.com', 'no-relay@example.com'])(
    'throws on a refusal that may pass: %s',
    async (to) => {
      const { mail } = await withSmtp();
      await expect(mail.send({ ...receipt, to })).rejects.toMatchObject({ code: 'EENVELOPE' });
    },
  );

  test('throws on a wrong login', async () => {
    const { mailbox } = await withSmtp();
    const mail = createSmtpMail({ url: mailbox.url.replace('taxi:', 'other:'), from });
    await expect(mail.send(receipt)).rejects.toMatchObject({ code: 'EAUTH' });
  });
});
