import { documentRoutes, type DriverDocument } from '@resort-taxi/domain/contract/documents.ts';
import {
  documentKinds,
  documentNames,
  findVersions,
  getDocumentStatus,
  listOutstandingKinds,
  type DocumentKind,
} from '@resort-taxi/domain/driver-documents.ts';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import FileCheck from 'lucide-react-native/icons/file-check';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment, type ReactNode } from 'react';
import { QueryFallback } from '../sync/query-fallback.tsx';
import { useRead } from '../sync/use-read.ts';
import { useText } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';
import { IconTile, type Glyph } from '../ui/icon.tsx';
import { Column } from '../ui/layout.tsx';
import { ListDivider, ListRow } from '../ui/list-row.tsx';
import { Screen } from '../ui/screen.tsx';
import { Text } from '../ui/text.tsx';
import {
  documentStatusTones,
  useDocumentDateFormatter,
  useStatusTime,
} from './document-status.tsx';
import { documentsText } from './text.ts';

const icons: Record<DocumentKind, Glyph> = {
  photo: CircleUser,
  licence: IdCard,
  record_check: FileCheck,
  insurance: ShieldCheck,
};

function ProgressBanner({ documents }: { documents: DriverDocument[] }): ReactNode {
  const text = useText(documentsText);
  const outstandingCount = listOutstandingKinds(documents, useStatusTime()).length;
  if (outstandingCount > 0) return <Banner title={text.outstanding(outstandingCount)} />;
  if (!documents.some(({ reviewStatus }) => reviewStatus === 'pending')) return null;
  return <Banner tone="ok" icon={CircleCheck} title={text.allSent} message={text.allSentHint} />;
}

function DocumentList({ documents }: { documents: DriverDocument[] }): ReactNode {
  const text = useText(documentsText);
  const names = useText(documentNames);
  const formatDocumentDate = useDocumentDateFormatter();
  const now = useStatusTime();
  const router = useRouter();
  return documentKinds.map((kind, index) => {
    const { latest } = findVersions(documents, kind);
    const status = getDocumentStatus(latest, now);
    const details = [
      status !== 'expired' && status !== 'expiring' && text.status[status],
      latest && formatDocumentDate(latest),
    ];
    return (
      <Fragment key={kind}>
        {index > 0 && <ListDivider />}
        <ListRow
          leading={<IconTile icon={icons[kind]} tone={documentStatusTones[status]} />}
          title={names[kind]}
          subtitle={details.filter(Boolean).join(' · ')}
          onPress={() => router.push(`/documents/${kind}`)}
        />
      </Fragment>
    );
  });
}

export function DocumentsScreen(): ReactNode {
  const text = useText(documentsText);
  const { data, error, refetch } = useRead(documentRoutes.list, {});
  if (!data) {
    return (
      <Screen back="/drive" title={text.title}>
        <QueryFallback query={{ error, refetch }} />
      </Screen>
    );
  }
  return (
    <Screen back="/drive" title={text.title}>
      <ProgressBanner documents={data.items} />
      <Column gap="xs">
        <DocumentList documents={data.items} />
      </Column>
      <Text variant="secondary" color="muted">
        {text.privacy}
      </Text>
    </Screen>
  );
}
