import { staffRoutes } from '@resort-taxi/domain/contract/staff.ts';
import type { Feature } from '../platform/feature.ts';
import { addAgent, listAgents, removeAgent, updateAgent } from './agents.ts';
import { listAuditEntries } from './audit-log.ts';

export const staff: Feature = {
  wire({ context, serve }) {
    serve(staffRoutes.list, async () => ({ items: await listAgents(context), next: null }));
    serve(staffRoutes.add, ({ caller, body }) => addAgent(context, caller, body));
    serve(staffRoutes.update, ({ caller, params, body }) =>
      updateAgent(context, caller, params.id, body),
    );
    serve(staffRoutes.remove, ({ caller, params, body }) =>
      removeAgent(context, caller, params.id, body.reason),
    );
    serve(staffRoutes.listAudit, ({ query }) => listAuditEntries(context, query));
  },
};
