import type { DriverDocument } from '@resort-taxi/domain/contract/documents.ts';
import {
  documentKinds,
  documentNames,
  findVersions,
} from '@resort-taxi/domain/driver-documents.ts';
import { Fragment, type ReactNode } from 'react';
import { DocumentVersion } from '../../documents/document-version.tsx';
import { documentsText } from '../../documents/text.ts';
import { useText } from '../../text/language.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { ReviewActions } from './review-actions.tsx';
import { driversText } from './text.ts';

function DocumentCard({
  title,
  document,
}: {
  title: string;
  document?: DriverDocument;
}): ReactNode {
  const text = useText(driversText);
  return (
    <Card role="group" aria-label={title} style={{ flexGrow: 1, flexBasis: '45%', minWidth: 240 }}>
      <DocumentVersion title={title} document={document} />
      {document ? (
        <ReviewActions key={document.id} document={document} />
      ) : (
        <Text variant="secondary" color="muted">
          {text.notUploaded}
        </Text>
      )}
    </Card>
  );
}

export function DocumentsPanel({ documents }: { documents: DriverDocument[] }): ReactNode {
  const text = useText(driversText);
  const { renewal } = useText(documentsText);
  const names = useText(documentNames);
  return (
    <Panel title={text.documents}>
      <Row wrap gap="md" align="stretch">
        {documentKinds.map((kind) => {
          const { accepted, submitted } = findVersions(documents, kind);
          return (
            <Fragment key={kind}>
              <DocumentCard title={names[kind]} document={accepted ?? submitted} />
              {accepted && submitted && (
                <DocumentCard title={joinDetails(names[kind], renewal)} document={submitted} />
              )}
            </Fragment>
          );
        })}
      </Row>
    </Panel>
  );
}
