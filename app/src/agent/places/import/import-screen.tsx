import { MAX_IMPORT_ROWS, placeRoutes } from '@resort-taxi/domain/contract/places.ts';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { pickFile } from '../../../device/files/pick-file.ts';
import { useUpload } from '../../../sync/use-file-transfer.ts';
import { useText } from '../../../text/language.tsx';
import { Button } from '../../../ui/button.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useToast } from '../../../ui/toast.tsx';
import { AgentPage } from '../../parts/agent-page.tsx';
import { ManagersOnly } from '../../parts/managers-only.tsx';
import { Panel } from '../../parts/panel.tsx';
import { ExportButton } from '../export-button.tsx';
import { ImportErrors } from './import-errors.tsx';
import { ImportPreview } from './import-preview.tsx';
import { importText } from './text.ts';

const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

export function ImportScreen(): ReactNode {
  const text = useText(importText);
  const showToast = useToast();
  const preview = useUpload(placeRoutes.importCsv);

  async function previewFile(): Promise<void> {
    try {
      const file = await pickFile(MIME_TYPES);
      if (file) preview.mutate({ input: { query: { preview: '1' } }, file });
    } catch {
      showToast({ title: text.unreadableFile, tone: 'danger' });
    }
  }

  return (
    <ManagersOnly>
      <AgentPage title={text.title} back="/agent/places" actions={<ExportButton />} maxWidth={960}>
        <Panel>
          <Text>{text.format(MAX_IMPORT_ROWS)}</Text>
          <Text variant="secondary" color="muted">
            {text.effect}
          </Text>
          <Row wrap>
            <Button
              label={preview.isIdle ? text.chooseFile : text.chooseAnother}
              icon={FileUp}
              variant={preview.isSuccess ? 'outline' : 'primary'}
              size="desktop"
              busy={preview.isPending}
              onPress={() => void previewFile()}
            />
          </Row>
        </Panel>
        {preview.isError && (
          <ImportErrors filename={preview.variables.file.name} error={preview.error} />
        )}
        {preview.isSuccess && <ImportPreview file={preview.variables.file} result={preview.data} />}
      </AgentPage>
    </ManagersOnly>
  );
}
