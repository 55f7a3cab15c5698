import { accountRefusals } from '@resort-taxi/domain/contract/accounts.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

export interface Contact {
  kind: 'email' | 'phone';
  /** A lower-case address or an E.164 number. */
  value: string;
}

/** Address books wrap what is copied from them in invisible direction marks. */
function visible(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** E.164, or null where the text is no phone number. */
export function parsePhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(visible(typed), {
    defaultCountry: town.country,
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

/** The lower-case address, or null if `typed` is not one e-mail address. */
export function parseEmail(typed: string): string | null {
  return z.email().safeParse(visible(typed).toLowerCase()).data ?? null;
}

export function parseContact(typed: string): Contact {
  const email = parseEmail(typed);
  if (email) return { kind: 'email', value: email };
  const phone = parsePhone(typed);
  if (phone) return { kind: 'phone', value: phone };
  throw new Refusal(accountRefusals.invalid_contact);
}
