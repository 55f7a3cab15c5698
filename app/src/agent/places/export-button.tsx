import { placeRoutes } from '@resort-taxi/domain/contract/places.ts';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { DownloadButton } from '../parts/download-button.tsx';
import { agentPlacesText } from './text.ts';

export function ExportButton(): ReactNode {
  const text = useText(agentPlacesText);
  return (
    <DownloadButton
      label={text.exportCsv}
      variant="outline"
      route={placeRoutes.exportCsv}
      input={{}}
      filename="places.csv"
    />
  );
}
