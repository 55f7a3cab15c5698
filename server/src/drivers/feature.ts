import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { driverSignedOutJob } from '../accounts/sessions.ts';
import type { Feature } from '../platform/feature.ts';
import { endShiftIfSignedOut, readDriverStatus, setDriverStatus } from './shifts.ts';
import { migrations } from './tables.ts';

export const drivers: Feature = {
  migrations,
  wire({ context, serve, handleJob }) {
    serve(driverRoutes.status, ({ caller }) => readDriverStatus(context, caller.id));
    serve(driverRoutes.setStatus, ({ caller, body }) => setDriverStatus(context, caller, body));
    handleJob(driverSignedOutJob, endShiftIfSignedOut);
  },
};
