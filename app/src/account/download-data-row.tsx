import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useDownload } from '../sync/use-file-transfer.ts';
import { useText } from '../text/language.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { privacyText } from './privacy-text.ts';

export function DownloadDataRow(): ReactNode {
  const text = useText(privacyText);
  const download = useDownload(privacyRoutes.exportData);
  return (
    <>
      <ListRow
        icon={Download}
        title={text.download}
        subtitle={download.isPending ? text.downloading : text.downloadHint}
        trailing={null}
        disabled={download.isPending}
        onPress={() => download.mutate({ input: {}, filename: 'my-data.json' })}
      />
      <FieldError message={download.error?.message} />
    </>
  );
}
