import { accountRefusals, CODE_DIGITS } from '@resort-taxi/domain/contract/accounts.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import { addSeconds, DAY, MINUTE, secondsBetween } from '@resort-taxi/domain/time.ts';
import type { Selectable } from 'kysely';
import { readConfig } from '../config/read-config.ts';
import type { Context } from '../platform/context.ts';
import { keyedHash } from '../platform/keyed-hash.ts';
import { takeQuota } from '../platform/quota.ts';
import { generateDigits } from '../platform/random-digits.ts';
import type { Tables } from '../platform/tables.ts';
import { inTransaction, takeTurn, type Tx } from '../platform/transaction.ts';
import type { Delivery } from '../providers.ts';
import type { Contact } from './contact.ts';
import { codeText } from './text.ts';

const CODE_SECONDS = 10 * MINUTE;
const MOST_TRIES_PER_CODE = 5;
const MOST_WRONG_TRIES_PER_DAY = 20;
/** In the lifetime of one code. An address gets enough for a full hotel; texts cost money. */
const MOST_CODES_PER_CONTACT = 5;
const MOST_CODES_PER_ADDRESS = { email: 600, phone: 150 };

interface CodeFor {
  contact: Contact;
  /** A code works only for the purpose that it was sent for. */
  purpose: string;
}

/** The contact's codes of the last day, newest first. Refuses a contact that is locked out. */
async function lockCodes(tx: Tx, contactHash: string): Promise<Selectable<Tables['codes']>[]> {
  await takeTurn(tx, contactHash);
  const codes = await tx.db
    .selectFrom('codes')
    .selectAll()
    .where('contactHash', '=', contactHash)
    .where('sentAt', '>', addSeconds(tx.clock.now(), -DAY))
    .orderBy('id', 'desc')
    .execute();
  const wrongTries = codes.reduce((sum, code) => sum + code.wrongTries, 0);
  if (wrongTries >= MOST_WRONG_TRIES_PER_DAY)
    throw new Refusal(accountRefusals.too_many_wrong_codes);
  return codes;
}

async function deliver(
  context: Context,
  contact: Contact,
  code: string,
  language: Language,
): Promise<Delivery> {
  const { mail, sms } = context.providers;
  const { company } = await readConfig(context);
  const { subject, body } = codeText[language];
  const message = { to: contact.value, text: body(company.name, code) };
  try {
    return contact.kind === 'email'
      ? await mail.send({ ...message, subject: subject(company.name) })
      : ((await sms?.send({ ...message, validSeconds: CODE_SECONDS })) ?? 'undeliverable');
  } catch (error) {
    context.log.error({ err: error }, 'Cannot send a code');
    throw new Refusal(accountRefusals.code_not_sent);
  }
}

export async function sendCode(
  context: Context,
  { contact, purpose, language, ip }: CodeFor & { language: Language; ip: string },
): Promise<void> {
  const quota = {
    key: `codes:${contact.kind}:${ip}`,
    limit: MOST_CODES_PER_ADDRESS[contact.kind],
    windowSeconds: CODE_SECONDS,
  };
  if (!(await takeQuota(context, quota))) throw new Refusal(accountRefusals.too_many_codes);

  const code = generateDigits(CODE_DIGITS);
  const contactHash = keyedHash(context, 'contact', contact.value);
  const codeHash = keyedHash(context, 'code', contact.value, purpose, code);
  await inTransaction(context, async (tx) => {
    const codes = await lockCodes(tx, contactHash);
    const sentAt = tx.clock.now();
    const recent = codes.filter((earlier) => secondsBetween(earlier.sentAt, sentAt) < CODE_SECONDS);
    if (recent.length >= MOST_CODES_PER_CONTACT) throw new Refusal(accountRefusals.too_many_codes);
    await tx.db.insertInto('codes').values({ contactHash, codeHash, sentAt }).execute();
  });

  if ((await deliver(context, contact, code, language)) === 'undeliverable') {
    throw new Refusal(
      contact.kind === 'email' ? accountRefusals.cannot_mail : accountRefusals.cannot_text,
    );
  }
}

/** Uses up the contact's newest code, or refuses. */
export async function redeemCode(
  context: Context,
  { contact, purpose, code }: CodeFor & { code: string },
): Promise<void> {
  const typedHash = keyedHash(
    context,
    'code',
    contact.value,
    purpose,
    code.normalize('NFKC').replace(/\D/g, ''),
  );
  const isRight = await inTransaction(context, async (tx) => {
    const [newest] = await lockCodes(tx, keyedHash(context, 'contact', contact.value));
    if (!newest) return false;
    const matches =
      newest.codeHash === typedHash &&
      !newest.used &&
      newest.wrongTries < MOST_TRIES_PER_CODE &&
      secondsBetween(newest.sentAt, tx.clock.now()) <= CODE_SECONDS;
    await tx.db
      .updateTable('codes')
      .set(matches ? { used: true } : { wrongTries: newest.wrongTries + 1 })
      .where('id', '=', newest.id)
      .execute();
    return matches;
  });
  // Outside the transaction, or the refusal would undo the count of wrong tries.
  if (!isRight) throw new Refusal(accountRefusals.wrong_code);
}

export async function pruneCodes({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('codes').where('sentAt', '<=', addSeconds(clock.now(), -DAY)).execute();
}
