import { safetyRoutes } from '@resort-taxi/domain/contract/safety.ts';
import type { ReactNode } from 'react';
import { useRead } from '../sync/use-read.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Text } from '../ui/text.tsx';
import type { ColorName } from '../ui/tokens.ts';
import { emergencyText } from './emergency-text.ts';
import { useLocationDescription } from './use-location-description.ts';

interface EmergencyLocationProps {
  emergencyId: string;
  color?: ColorName;
}

/** Tells an agent where the caller's phone was. Renders nothing if it reported no position. */
export function EmergencyLocation({ emergencyId, color }: EmergencyLocationProps): ReactNode {
  const text = useText(emergencyText);
  const format = useFormat();
  const emergency = useRead(safetyRoutes.getEmergency, { params: { id: emergencyId } }).data;
  const description = useLocationDescription(emergency?.position ?? null);
  if (!emergency || !description) return null;
  const location = `${description.landmark} (${description.coordinates})`;
  return (
    <Text variant="secondary" color={color} selectable>
      {text.reportedAt(format.time(emergency.raisedAt), location)}
    </Text>
  );
}
