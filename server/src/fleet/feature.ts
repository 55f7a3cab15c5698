import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import type { Feature } from '../platform/feature.ts';
import { addDriver } from './add-driver.ts';
import { suspendDriver, verifyDriver } from './verification.ts';

export const fleet: Feature = {
  wire({ context, serve }) {
    serve(fleetRoutes.add, ({ caller, body }) => addDriver(context, caller, body));
    serve(fleetRoutes.verify, ({ caller, params, body }) =>
      verifyDriver(context, caller, params.userId, body.reason),
    );
    serve(fleetRoutes.suspend, ({ caller, params, body }) =>
      suspendDriver(context, caller, params.userId, body.reason),
    );
  },
};
