import { placeRoutes, type ImportResult } from '@resort-taxi/domain/contract/places.ts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PickedFile } from '../../../device/files/files.ts';
import { useUpload } from '../../../sync/use-file-transfer.ts';
import { useText } from '../../../text/language.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Pill } from '../../../ui/pill.tsx';
import { Text } from '../../../ui/text.tsx';
import { useToast } from '../../../ui/toast.tsx';
import { space } from '../../../ui/tokens.ts';
import { Panel } from '../../parts/panel.tsx';
import { ChangesTable } from './changes-table.tsx';
import { importText } from './text.ts';

function countChanges({ addedCount, updatedCount, restoredCount }: ImportResult): number {
  return addedCount + updatedCount + restoredCount;
}

export function ImportPreview({
  file,
  result,
}: {
  file: PickedFile;
  result: ImportResult;
}): ReactNode {
  const text = useText(importText);
  const router = useRouter();
  const showToast = useToast();
  const upload = useUpload(placeRoutes.importCsv);
  const changeCount = countChanges(result);
  const { changes, ignoredColumns } = result;

  const importFile = (): void =>
    upload.mutate(
      { input: { query: {} }, file },
      {
        onSuccess(imported) {
          showToast(text.imported(countChanges(imported)));
          router.dismissTo('/agent/places');
        },
      },
    );

  return (
    <Panel
      flush
      title={text.preview(file.name)}
      actions={
        changeCount > 0 && (
          <Button
            label={text.confirm(changeCount)}
            size="desktop"
            busy={upload.isPending}
            onPress={importFile}
          />
        )
      }
      footer={
        changeCount > changes.length && (
          <Text variant="secondary">{text.listLimit(changes.length, changeCount)}</Text>
        )
      }
    >
      <Column gap="md" style={styles.summary}>
        <Row wrap role="status">
          <Pill tone="ok" label={text.added(result.addedCount)} />
          <Pill tone="accent" label={text.updated(result.updatedCount)} />
          {result.restoredCount > 0 && (
            <Pill tone="warn" label={text.restored(result.restoredCount)} />
          )}
          <Pill label={text.unchanged(result.unchangedCount)} />
        </Row>
        {ignoredColumns.length > 0 && <Banner title={text.ignoredColumns(ignoredColumns)} />}
        {upload.error && <Banner tone="danger" title={upload.error.message} />}
      </Column>
      <ChangesTable changes={changes} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
