import { placeRoutes } from '@resort-taxi/domain/contract/places.ts';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useDownload } from '../../sync/use-file-transfer.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { useToast } from '../../ui/toast.tsx';
import { agentPlacesText } from './text.ts';

export function ExportButton(): ReactNode {
  const text = useText(agentPlacesText);
  const showToast = useToast();
  const download = useDownload(placeRoutes.exportCsv);
  const exportPlaces = (): void =>
    download.mutate(
      { input: {}, filename: 'places.csv' },
      { onError: (error) => showToast({ title: error.message, tone: 'danger' }) },
    );
  return (
    <Button
      label={text.exportCsv}
      icon={Download}
      variant="outline"
      size="desktop"
      busy={download.isPending}
      onPress={exportPlaces}
    />
  );
}
