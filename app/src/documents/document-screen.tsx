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
import { FileField } from './file-field.tsx';
import { documentsText } from './text.ts';
import { useUploadForm } from './use-upload-form.ts';

function StoredVersions({ kind }: { kind: DocumentKind }): ReactNode {
  const text = useText(documentsText);
  const documents = useRead(documentRoutes.list, {}).data?.items ?? [];
  const { accepted, submitted, latest } = findVersions(documents, kind);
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
      <Text variant="heading" heading={2}>
        {text.sendNew}
      </Text>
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
      {!form.values.file && <StoredVersions kind={kind} />}
      <Text color="muted">{text.hints[kind]}</Text>
      <FileField
        kind={kind}
        value={form.values.file}
        error={form.errors.file}
        onChange={(file) => form.updateValues({ file })}
      />
      {hasExpiryDate(kind) && (
        <DateField
          {...dateRange}
          label={text.expiryDate}
          value={form.values.expiresOn}
          error={form.errors.expiresOn}
          onChange={(expiresOn) => form.updateValues({ expiresOn })}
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
