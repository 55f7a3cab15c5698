import { safetyRoutes } from '@resort-taxi/domain/contract/safety.ts';
import type { Feature } from '../platform/feature.ts';
import { raiseEmergency, readEmergency } from './emergencies.ts';
import { describeEmergency, emergencyMessage } from './emergency-alerts.ts';
import { migrations } from './tables.ts';

export const safety: Feature = {
  migrations,
  wire({ context, serve, live }) {
    serve(safetyRoutes.raiseEmergency, async ({ caller, body }) => {
      await raiseEmergency(context, caller, body);
      return readEmergency(context, caller, body.id);
    });
    serve(safetyRoutes.getEmergency, ({ caller, params }) =>
      readEmergency(context, caller, params.id),
    );
    live.inbox.describe(emergencyMessage, (reader, { emergencyId }) =>
      describeEmergency(context, reader, emergencyId),
    );
  },
};
