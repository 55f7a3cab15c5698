import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import {
  documentKinds,
  documentNames,
  findVersions,
  getExpiryDateRange,
  hasExpiryDate,
  type DocumentKind,
} from '@resort-taxi/domain/driver-documents.ts';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryFallback } from '../sync/query-fallback.tsx';
import { useRead } from '../sync/use-read.ts';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { DateField } from '../ui/date-field/date-field.tsx';
import { Screen } from '../ui/screen.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { useToast } from '../ui/toast.tsx';
import { useStatusTime } from './document-status.tsx';
import { DocumentVersion } from './document-version.tsx';
import { FilePicker, SelectedFile } from './file-picker.tsx';
import { documentsText } from './text.ts';
import { useUploadForm } from './use-upload-form.ts';

function StoredVersions({ kind }: { kind: DocumentKind }): ReactNode {
  const text = useText(documentsText);
  const documents = useRead(documentRoutes.list, {});
  if (!documents.data) return <QueryFallback query={documents} />;
  const { accepted, submitted, latest } = findVersions(documents.data.items, kind);
  if (!latest) return null;
  return (
    <>
      {accepted && submitted && (
        <Card>
          <DocumentVersion title={text.renewal} document={submitted} />
        </Card>
      )}
      <Card>
        <DocumentVersion title={text.current} document={accepted ?? submitted} />
      </Card>
    </>
  );
}

function UploadScreen({ kind }: { kind: DocumentKind }): ReactNode {
  const text = useText(documentsText);
  const name = useText(documentNames)[kind];
  const router = useRouter();
  const showToast = useToast();
  const dateRange = getExpiryDateRange(useStatusTime());
  const form = useUploadForm(kind, () => {
    showToast(text.sent);
    router.dismissTo('/documents');
  });
  const { file, expiresOn } = form.values;

  if (!file) {
    const picker = (
      <FilePicker kind={kind} onPick={(picked) => form.updateValues({ file: picked })} />
    );
    return (
      <Screen back="/documents" title={name} footer={picker}>
        <Text color="muted">
          {text.hints[kind]} {kind === 'photo' ? text.photoFormats : text.documentFormats}
        </Text>
        <StoredVersions kind={kind} />
      </Screen>
    );
  }
  return (
    <Screen
      back="/documents"
      title={name}
      footer={
        <>
          <FieldError message={form.uploadError?.message} />
          <Button
            label={text.send}
            size="driver"
            busy={form.isUploading}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <SelectedFile file={file} onRemove={() => form.updateValues({ file: null })} />
      {hasExpiryDate(kind) && (
        <DateField
          {...dateRange}
          label={text.expiryDate}
          value={expiresOn}
          error={form.errors.expiresOn}
          onChange={(date) => form.updateValues({ expiresOn: date })}
        />
      )}
    </Screen>
  );
}

export function DocumentScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = documentKinds.find((candidate) => candidate === params.kind);
  return kind ? <UploadScreen key={kind} kind={kind} /> : <Redirect href="/documents" />;
}
