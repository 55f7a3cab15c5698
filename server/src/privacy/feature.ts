import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { HOUR, MINUTE } from '@resort-taxi/domain/time.ts';
import type { Feature } from '../platform/feature.ts';
import { listPendingDeletions, requestDeletion, withdrawDeletion } from './deletion-requests.ts';
import { eraseExpiredDriverRecords } from './erase/driver.ts';
import { eraseGuest } from './erase/guest.ts';
import { exportUserData } from './export/export-user-data.ts';
import { runDueDeletions } from './run-deletions.ts';
import { migrations } from './tables.ts';

export const privacy: Feature = {
  migrations,
  wire({ context, serve, sweep }) {
    serve(privacyRoutes.requestDeletion, ({ caller }) => requestDeletion(context, caller));
    serve(privacyRoutes.withdrawDeletion, ({ caller }) => withdrawDeletion(context, caller.id));
    serve(privacyRoutes.exportData, ({ caller }) => exportUserData(context, caller.id));
    serve(privacyRoutes.listDeletions, ({ query }) => listPendingDeletions(context, query));
    serve(privacyRoutes.eraseGuest, ({ caller, body }) => eraseGuest(context, caller, body));
    sweep(runDueDeletions, { everySeconds: MINUTE });
    sweep(eraseExpiredDriverRecords, { everySeconds: HOUR });
  },
};
