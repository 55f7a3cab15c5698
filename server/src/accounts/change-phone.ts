import { accountRefusals, type User } from '@resort-taxi/domain/contract/accounts.ts';
import { phoneRefusals } from '@resort-taxi/domain/contract/phone.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import pg from 'pg';
import type { Context } from '../platform/context.ts';
import { takeQuota } from '../platform/quota.ts';
import { inTransaction } from '../platform/transaction.ts';
import { redeemCode, sendCode } from './codes.ts';
import { parsePhone, type Contact } from './contact.ts';
import { updateUser } from './users.ts';

const UNIQUE_VIOLATION = '23505';
const CODES_PER_USER = { limit: 5, windowSeconds: 10 * MINUTE };

/** `sendCode` words these refusals for the sign-in screen. */
const rewordedRefusals = new Map([
  [accountRefusals.cannot_text, phoneRefusals.phone_not_textable],
  [accountRefusals.code_not_sent, phoneRefusals.phone_code_not_sent],
]);

/** The purpose includes `userId`, so the code neither signs in nor works for another account. */
function buildCodeScope(userId: string, typedPhone: string): { contact: Contact; purpose: string } {
  const phone = parsePhone(typedPhone);
  if (!phone) throw new Refusal(phoneRefusals.invalid_phone);
  return { contact: { kind: 'phone', value: phone }, purpose: `change_phone:${userId}` };
}

export async function sendPhoneCode(
  context: Context,
  userId: string,
  { phone, ...request }: { phone: string; language: Language; ip: string },
): Promise<void> {
  const scope = buildCodeScope(userId, phone);
  if (!(await takeQuota(context, { key: scope.purpose, ...CODES_PER_USER })))
    throw new Refusal(accountRefusals.too_many_codes);
  try {
    await sendCode(context, { ...scope, ...request });
  } catch (error) {
    const reworded = error instanceof Refusal && rewordedRefusals.get(error.kind);
    throw reworded ? new Refusal(reworded) : error;
  }
}

/** Reveals that a number has an account only to someone who received its code. */
export async function confirmPhone(
  context: Context,
  userId: string,
  { phone, code }: { phone: string; code: string },
): Promise<User> {
  const scope = buildCodeScope(userId, phone);
  await redeemCode(context, { ...scope, code });
  try {
    return await inTransaction(context, (tx) =>
      updateUser(tx, userId, { phone: scope.contact.value }),
    );
  } catch (error) {
    const isTaken = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
    throw isTaken ? new Refusal(phoneRefusals.phone_taken) : error;
  }
}
