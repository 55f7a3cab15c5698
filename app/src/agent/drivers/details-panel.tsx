import type { FleetDriver } from '@resort-taxi/domain/contract/fleet.ts';
import { useState, type ReactNode } from 'react';
import { formatPhone } from '../../text/format-phone.ts';
import { useText } from '../../text/language.tsx';
import { ActionButton } from '../parts/action-button.tsx';
import { DetailRows, type Detail } from '../parts/detail-rows.tsx';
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
  const details: Detail[] = [
    [text.phone, driver.phone && formatPhone(driver.phone)],
    [text.email, driver.email],
    [labels.licenceNo, driver.licenceNo],
    [labels.plate, driver.plate],
    [text.vehicle, joinDetails(driver.vehicleMake, driver.vehicleColour)],
    [text.equipment, formatEquipment(driver)],
  ];
  return (
    <Panel
      title={text.details}
      actions={<ActionButton label={editLabel} onPress={() => setEditing(true)} />}
    >
      <DetailRows details={details} />
      {isEditing && <EditDriverDialog driver={driver} onClose={() => setEditing(false)} />}
    </Panel>
  );
}
