import { z } from 'zod';
import { contactField, userSchema } from './accounts.ts';
import { byId, instant, nothing, page, pageQuery, reason } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

const agentSchema = userSchema.pick({
  id: true,
  name: true,
  email: true,
  phone: true,
  isManager: true,
});
export type Agent = z.infer<typeof agentSchema>;

export const newAgentSchema = z.object({
  contact: contactField,
  isManager: z.boolean().default(false),
  reason: reason.optional(),
});
export type NewAgent = z.infer<typeof newAgentSchema>;

const auditEntrySchema = z.object({
  id: z.int(),
  at: instant,
  agentName: z.string(),
  action: z.string(),
  reason: z.string().nullable(),
  /** Set when the subject is a user or a booking. */
  subjectName: z.string().nullable(),
  /** Set when the subject is a trip. */
  tripNumber: z.int().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const staffRoutes = {
  list: route({
    method: 'GET',
    path: '/v1/agents',
    summary: 'All agents, by name',
    access: 'manager',
    response: page(agentSchema),
    topics: ['staff'],
  }),
  add: route({
    method: 'POST',
    path: '/v1/agents',
    summary: 'Grant the Agent role',
    access: 'manager',
    body: newAgentSchema,
    response: agentSchema,
    topics: ['staff'],
  }),
  update: route({
    method: 'PATCH',
    path: '/v1/agents/:id',
    summary: 'Grant or revoke manager rights',
    access: 'manager',
    params: byId,
    body: z.object({ isManager: z.boolean(), reason: reason.optional() }),
    response: nothing,
  }),
  remove: route({
    method: 'POST',
    path: '/v1/agents/:id/remove',
    summary: 'Revoke the Agent role; the account becomes a rider’s',
    access: 'manager',
    params: byId,
    body: z.object({ reason: reason.optional() }),
    response: nothing,
  }),
  listAudit: route({
    method: 'GET',
    path: '/v1/agent-actions',
    summary: 'What agents changed, newest first',
    access: 'manager',
    query: pageQuery,
    response: page(auditEntrySchema),
    topics: ['audit'],
  }),
};

export const staffRefusals = refusals({
  last_manager: {
    status: 409,
    en: 'The company needs at least one manager. Make someone else a manager first',
    fr: 'L’entreprise doit garder un gestionnaire. Nommez d’abord quelqu’un d’autre',
  },
});
