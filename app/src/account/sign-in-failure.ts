import { accountRefusals } from '@resort-taxi/domain/contract/accounts.ts';
import { Refused } from '../sync/errors.ts';
import { useText } from '../text/language.tsx';

/** The server's reason where the user can act on it, and otherwise "Can't sign in, try again". */
export function useSignInFailure(error: Error | null): string | null {
  const cannotSignIn = useText(accountRefusals.code_not_sent);
  return error && (error instanceof Refused && error.status < 500 ? error.message : cannotSignIn);
}
