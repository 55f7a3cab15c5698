import type { FleetDriver } from '@resort-taxi/domain/contract/fleet.ts';
import { useState, type ReactNode } from 'react';
import { formatPhone } from '../../text/format-phone.ts';
import { useText } from '../../text/language.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { ActionButton } from '../parts/action-button.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { useEquipmentFormatter } from './driver-summary.tsx';
import { EditDriverDialog } from './edit-driver-dialog.tsx';
import { profileText } from './profile-text.ts';
import { driversText } from './text.ts';

export function DetailsPanel({ driver }: { driver: FleetDriver }): ReactNode {
  const text = useText(driversText);
  const { labels, edit: editLabel } = useText(profileText);
  const formatEquipment = useEquipmentFormatter();
  const [isEditing, setEditing] = useState(false);
  const details = [
    { label: text.phone, value: driver.phone && formatPhone(driver.phone) },
    { label: text.email, value: driver.email },
    { label: labels.licenceNo, value: driver.licenceNo },
    { label: labels.plate, value: driver.plate },
    { label: text.vehicle, value: joinDetails(driver.vehicleMake, driver.vehicleColour) },
    { label: text.equipment, value: formatEquipment(driver) },
  ].filter(({ value }) => value);
  return (
    <Panel
      title={text.details}
      actions={<ActionButton label={editLabel} onPress={() => setEditing(true)} />}
    >
      {details.map(({ label, value }) => (
        <Row key={label} wrap justify="space-between">
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Text selectable variant="secondary" weight={600}>
            {value}
          </Text>
        </Row>
      ))}
      {isEditing && <EditDriverDialog driver={driver} onClose={() => setEditing(false)} />}
    </Panel>
  );
}
