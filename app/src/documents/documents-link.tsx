import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import {
  documentKinds,
  documentNames,
  findVersions,
  getDocumentStatus,
  listOutstandingKinds,
} from '@resort-taxi/domain/driver-documents.ts';
import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useRead } from '../sync/use-read.ts';
import { useText } from '../text/language.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { useStatusTime } from './document-status.tsx';
import { documentsText } from './text.ts';

/** A row that opens the driver's documents and states how many are outstanding. */
export function DocumentsLink(): ReactNode {
  const text = useText(documentsText);
  const router = useRouter();
  const now = useStatusTime();
  const documents = useRead(documentRoutes.list, {}).data?.items;
  const outstandingCount = documents ? listOutstandingKinds(documents, now).length : 0;
  return (
    <ListRow
      icon={FileText}
      tone={outstandingCount > 0 ? 'warn' : 'neutral'}
      title={text.title}
      subtitle={outstandingCount > 0 ? text.outstanding(outstandingCount) : undefined}
      onPress={() => router.push('/documents')}
    />
  );
}

/** A row for each document that expires soon or whose latest submission was rejected. */
export function RenewalReminders(): ReactNode {
  const text = useText(documentsText);
  const names = useText(documentNames);
  const router = useRouter();
  const now = useStatusTime();
  const documents = useRead(documentRoutes.list, {}).data?.items ?? [];
  return documentKinds.map((kind) => {
    const status = getDocumentStatus(findVersions(documents, kind).latest, now);
    if (status !== 'expiring' && status !== 'rejected') return null;
    return (
      <ListRow
        key={kind}
        icon={FileText}
        tone="warn"
        title={names[kind]}
        subtitle={`${text.status[status]} · ${text.sendNew}`}
        onPress={() => router.push(`/documents/${kind}`)}
      />
    );
  });
}
