import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { phoneRoutes } from '@resort-taxi/domain/contract/phone.ts';
import { HOUR } from '@resort-taxi/domain/time.ts';
import type { Feature } from '../platform/feature.ts';
import { inTransaction } from '../platform/transaction.ts';
import { confirmPhone, sendPhoneCode } from './change-phone.ts';
import { pruneCodes } from './codes.ts';
import { pruneSessions, setPushToken, signOut } from './sessions.ts';
import { sendSignInCode, signIn } from './sign-in.ts';
import { migrations } from './tables.ts';
import { readUser, updateUser } from './users.ts';

export const accounts: Feature = {
  migrations,
  wire({ context, serve, sweep }) {
    serve(accountRoutes.sendCode, ({ body, language, ip }) =>
      sendSignInCode(context, { ...body, language, ip }),
    );
    serve(accountRoutes.signIn, ({ body, language }) => signIn(context, { ...body, language }));
    serve(accountRoutes.signOut, ({ caller }) => signOut(context, caller));
    serve(accountRoutes.me, ({ caller }) => readUser(context, caller.id));
    serve(accountRoutes.updateMe, ({ caller, body }) =>
      inTransaction(context, (tx) => updateUser(tx, caller.id, body)),
    );
    serve(accountRoutes.setPushToken, ({ caller, body }) =>
      setPushToken(context, caller, body.token),
    );
    serve(phoneRoutes.sendCode, ({ caller, body, language, ip }) =>
      sendPhoneCode(context, caller.id, { ...body, language, ip }),
    );
    serve(phoneRoutes.confirm, ({ caller, body }) => confirmPhone(context, caller.id, body));
    sweep(pruneCodes, { everySeconds: HOUR });
    sweep(pruneSessions, { everySeconds: HOUR });
  },
};
