import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import type { Feature } from '../platform/feature.ts';
import { readDriverStatus, setDriverStatus } from './shifts.ts';
import { migrations } from './tables.ts';

export const drivers: Feature = {
  migrations,
  wire({ context, serve }) {
    serve(driverRoutes.status, ({ caller }) => readDriverStatus(context, caller.id));
    serve(driverRoutes.setStatus, ({ caller, body }) => setDriverStatus(context, caller, body));
  },
};
