import { catalogue } from '@resort-taxi/domain/language.ts';
import type { Person, Scope } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import { queueMessage, type MessageBody } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';

export const emergencyMessage: Kind<{ emergencyId: string }> = { name: 'emergency' };

// Names no one, because a push passes through third parties and shows on a lock screen.
const alertText = catalogue({
  en: { title: 'Emergency', body: 'Someone pressed SOS. Open the live board and take it.' },
  fr: { title: 'Urgence', body: 'Quelqu’un a appuyé sur SOS. Ouvrez la console pour intervenir.' },
});

export async function alertAgents(tx: Tx, emergencyId: string): Promise<void> {
  const agents = await tx.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'agent')
    .where('deletedAt', 'is', null)
    // Each message locks its inbox row, so a fixed order prevents deadlocks.
    .orderBy('id')
    .execute();
  for (const { id } of agents)
    await queueMessage(tx, id, emergencyMessage, { emergencyId }, { alerts: true });
}

/** The message carries no alert once the emergency is taken or cleared. */
export async function describeEmergency(
  { db }: Scope,
  reader: Person,
  emergencyId: string,
): Promise<MessageBody> {
  const untakenItem = await db
    .selectFrom('attentionItems')
    .select('id')
    .where('kind', '=', 'emergency')
    .where('subjectId', '=', emergencyId)
    .where('takenBy', 'is', null)
    .where('clearedAt', 'is', null)
    .executeTakeFirst();
  const hasAlert = untakenItem !== undefined && reader.role === 'agent';
  return {
    type: 'news',
    about: 'emergency',
    id: emergencyId,
    alert: hasAlert
      ? { ...alertText[reader.language], href: '/agent', channel: 'emergencies' }
      : null,
  };
}
