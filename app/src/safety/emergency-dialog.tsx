import type { Trip, Vehicle } from '@resort-taxi/domain/contract/trip.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';
import { openDialer } from '../device/dialer.ts';
import { useText } from '../text/language.tsx';
import { VehicleSummary } from '../trip/vehicle-summary.tsx';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { Column, Divider } from '../ui/layout.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { emergencyText } from './emergency-text.ts';
import { useEmergencyAlert } from './use-emergency-alert.ts';
import { useEmergencyPosition, type EmergencyPosition } from './use-emergency-position.ts';
import { useLocationDescription } from './use-location-description.ts';

const EMERGENCY_NUMBER = '911';

const statusTones = {
  sending: 'neutral',
  queued: 'warn',
  failed: 'danger',
  raised: 'ok',
  taken: 'ok',
  cleared: 'neutral',
} as const;

export interface EmergencyDetails {
  trip: Trip | null;
  vehicle: Vehicle | null;
  /** The driver's own last fix. */
  cab?: LatLng | null;
}

export function EmergencyDialog({
  trip,
  vehicle,
  cab = null,
  onClose,
}: EmergencyDetails & { onClose: () => void }): ReactNode {
  const text = useText(emergencyText);
  const location = useEmergencyPosition(trip, cab);
  const { status, canSend, sendAlert } = useEmergencyAlert(trip?.id ?? null);
  const [hasDialer, setHasDialer] = useState(true);

  // Agents already see the trip's positions, so only the device's own is reported.
  const alertDispatch = (): void =>
    sendAlert(location?.source === 'device' ? location.position : cab);

  function callEmergencyNumber(): void {
    if (canSend) alertDispatch();
    void openDialer(EMERGENCY_NUMBER).then(setHasDialer);
  }

  return (
    <Dialog title={text.title} onClose={onClose}>
      <Column gap="sm">
        <Button
          label={text.call}
          icon={Phone}
          variant="emergency"
          size="driver"
          onPress={callEmergencyNumber}
        />
        <FieldError message={hasDialer ? null : text.noDialer} />
        <Text variant="secondary" color="muted">
          {text.callHint}
        </Text>
      </Column>
      <Card>
        <Text weight={700} heading={3}>
          {text.readOut}
        </Text>
        <LocationSummary location={location} />
        {vehicle && (
          <>
            <Divider />
            <VehicleSummary vehicle={vehicle} />
          </>
        )}
      </Card>
      {status && (
        <Banner
          icon={Siren}
          tone={statusTones[status]}
          title={text.status[status]}
          message={status === 'queued' ? text.queuedHint : undefined}
        />
      )}
      {canSend && <Button label={text.alertDispatch} variant="secondary" onPress={alertDispatch} />}
    </Dialog>
  );
}

function LocationSummary({ location }: { location: EmergencyPosition | null }): ReactNode {
  const text = useText(emergencyText);
  const description = useLocationDescription(location?.position ?? null);
  if (!location || !description) return <Text variant="row">{text.noLocation}</Text>;
  return (
    <Column accessible>
      <Text variant="secondary" color="muted">
        {text.source[location.source]}
      </Text>
      <Text variant="heading">{description.landmark}</Text>
      <Text variant="row" tabular selectable>
        {description.coordinates}
      </Text>
    </Column>
  );
}
