import type { User } from '@resort-taxi/domain/contract/accounts.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import type { Context } from '../platform/context.ts';
import { redeemCode, sendCode } from './codes.ts';
import { parseContact } from './contact.ts';
import { openSession } from './sessions.ts';
import { findOrCreateUser } from './users.ts';

const purpose = 'sign_in';

/** Never looks at the accounts, so its answer cannot show whether one exists. */
export function sendSignInCode(
  context: Context,
  request: { contact: string; language: Language; ip: string },
): Promise<void> {
  return sendCode(context, { ...request, contact: parseContact(request.contact), purpose });
}

export async function signIn(
  context: Context,
  request: { contact: string; code: string; language: Language },
): Promise<{ token: string; user: User }> {
  const contact = parseContact(request.contact);
  await redeemCode(context, { contact, purpose, code: request.code });
  const user = await findOrCreateUser(context, contact);
  await context.db
    .updateTable('users')
    .set({ deviceLanguage: request.language })
    .where('id', '=', user.id)
    .execute();
  return { token: await openSession(context, user), user };
}
