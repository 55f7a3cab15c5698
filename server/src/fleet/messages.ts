import type { Alert } from '@resort-taxi/domain/contract/live.ts';
import { documentNames, getDocumentStatus } from '@resort-taxi/domain/driver-documents.ts';
import { listCurrentDocuments } from '../documents/read-documents.ts';
import { readDriverStatus } from '../drivers/shifts.ts';
import type { Person, Scope } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import type { Inbox } from '../platform/live/inbox.ts';
import { queueMessage } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';
import { fleetAlertText } from './text.ts';

interface DocumentEvent {
  documentId: string;
  status: 'valid' | 'rejected' | 'expiring' | 'expired';
}

const documentMessage: Kind<DocumentEvent> = { name: 'driver_document' };
const verifiedMessage: Kind<object> = { name: 'driver_verified' };

export function notifyDocumentStatus(
  tx: Tx,
  { id: documentId, driverId }: { id: string; driverId: string },
  status: DocumentEvent['status'],
): Promise<void> {
  return queueMessage(tx, driverId, documentMessage, { documentId, status }, { alerts: true });
}

export function notifyVerified(tx: Tx, driverId: string): Promise<void> {
  return queueMessage(tx, driverId, verifiedMessage, {}, { alerts: true });
}

/** Returns null if the document was replaced or no longer has `status`. */
async function buildDocumentAlert(
  scope: Scope,
  { id: driverId, language }: Person,
  { documentId, status }: DocumentEvent,
): Promise<Alert | null> {
  const documents = await listCurrentDocuments(scope, [driverId]);
  const document = documents.find(({ id }) => id === documentId);
  if (!document || getDocumentStatus(document, scope.clock.now()) !== status) return null;
  const text = fleetAlertText[language];
  return {
    title: text.documentTitle[status],
    body: `${documentNames[language][document.kind]}. ${text.documentHint[status]}`,
    href: `/documents/${document.kind}`,
    channel: 'messages',
  };
}

async function buildVerifiedAlert(scope: Scope, driver: Person): Promise<Alert | null> {
  const { verification, expiredDocuments } = await readDriverStatus(scope, driver.id);
  if (verification !== 'verified' || expiredDocuments.length > 0) return null;
  return { ...fleetAlertText[driver.language].verified, href: '/drive', channel: 'messages' };
}

export function describeFleetMessages(scope: Scope, inbox: Inbox): void {
  inbox.describe(documentMessage, async (driver, event) => ({
    type: 'news',
    about: documentMessage.name,
    id: event.documentId,
    alert: await buildDocumentAlert(scope, driver, event),
  }));
  inbox.describe(verifiedMessage, async (driver) => ({
    type: 'news',
    about: verifiedMessage.name,
    id: driver.id,
    alert: await buildVerifiedAlert(scope, driver),
  }));
}
