import type { DriverDocument } from '@resort-taxi/domain/contract/documents.ts';
import { getDocumentStatus } from '@resort-taxi/domain/driver-documents.ts';
import type { ReactNode } from 'react';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { DocumentPreview } from './document-preview.tsx';
import { DocumentStatusPill, useDocumentDateFormatter, useStatusTime } from './document-status.tsx';

interface DocumentVersionProps {
  title: string;
  document: DriverDocument | undefined;
}

/** The status, date, rejection reason and preview of one document, to be placed in a card. */
export function DocumentVersion({ title, document }: DocumentVersionProps): ReactNode {
  const formatDocumentDate = useDocumentDateFormatter();
  const status = getDocumentStatus(document, useStatusTime());
  return (
    <>
      <Row wrap justify="space-between" align="flex-start">
        <Column style={{ flexShrink: 1 }}>
          <Text weight={700}>{title}</Text>
          {document && (
            <Text variant="secondary" color="muted">
              {formatDocumentDate(document)}
            </Text>
          )}
        </Column>
        <DocumentStatusPill status={status} />
      </Row>
      {document?.rejectionReason ? <Text color="danger">{document.rejectionReason}</Text> : null}
      {document && <DocumentPreview key={document.id} document={document} />}
    </>
  );
}
