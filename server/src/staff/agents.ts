import { fleetRefusals } from '@resort-taxi/domain/contract/fleet.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { staffRefusals, type Agent, type NewAgent } from '@resort-taxi/domain/contract/staff.ts';
import { parseContact } from '../accounts/contact.ts';
import { findOrCreateUser, updateUser } from '../accounts/users.ts';
import { recordAction } from '../audit/record-action.ts';
import { assertNoOpenRide } from '../bookings/rider-limits.ts';
import type { Caller, Context, Scope } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import { inTransaction, takeTurn, type Tx } from '../platform/transaction.ts';

export function listAgents({ db }: Scope): Promise<Agent[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'isManager'])
    .where('role', '=', 'agent')
    .where('deletedAt', 'is', null)
    .orderBy('name')
    .orderBy('id')
    .execute();
}

/** Serializes staff changes, so that two managers cannot demote each other concurrently. */
async function lockAgent(tx: Tx, agentId: string): Promise<Agent & { isLastManager: boolean }> {
  await takeTurn(tx, 'staff');
  const agents = await listAgents(tx);
  const agent = agents.find(({ id }) => id === agentId);
  if (!agent) throw new Refusal(generalRefusals.not_found);
  const hasOtherManager = agents.some(({ id, isManager }) => isManager && id !== agentId);
  return { ...agent, isLastManager: !hasOtherManager };
}

export function addAgent(
  context: Context,
  manager: Caller,
  { contact, isManager, reason }: NewAgent,
): Promise<Agent> {
  return inTransaction(context, async (tx) => {
    const { id, role } = await findOrCreateUser(tx, parseContact(contact));
    if (role !== 'rider') throw new Refusal(fleetRefusals.not_a_rider);
    await assertNoOpenRide(tx, id);
    const action = isManager ? 'add_manager' : 'add_agent';
    await recordAction(tx, manager, { action, subjectId: id, reason });
    announce(tx, 'staff', { role: 'agent' });
    return updateUser(tx, id, { role: 'agent', isManager });
  });
}

export function updateAgent(
  context: Context,
  manager: Caller,
  agentId: string,
  { isManager, reason }: { isManager: boolean; reason?: string },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const agent = await lockAgent(tx, agentId);
    if (agent.isManager === isManager) return;
    if (agent.isLastManager) throw new Refusal(staffRefusals.last_manager);
    await updateUser(tx, agentId, { isManager });
    const action = isManager ? 'grant_manager' : 'revoke_manager';
    await recordAction(tx, manager, { action, subjectId: agentId, reason });
    announce(tx, 'staff', { role: 'agent' });
  });
}

/** Every manager is an agent, so keeping one manager also keeps one agent. */
export function removeAgent(
  context: Context,
  manager: Caller,
  agentId: string,
  reason?: string,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const agent = await lockAgent(tx, agentId);
    if (agent.isLastManager) throw new Refusal(staffRefusals.last_manager);
    await updateUser(tx, agentId, { role: 'rider', isManager: false });
    await recordAction(tx, manager, { action: 'remove_agent', subjectId: agentId, reason });
    announce(tx, 'staff', { role: 'agent' });
  });
}
