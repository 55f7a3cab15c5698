import type { FleetDriver } from '@resort-taxi/domain/contract/fleet.ts';
import { useText } from '../../text/language.tsx';
import { CellText } from '../parts/cell-text.tsx';
import type { TableColumn } from '../parts/data-table.tsx';
import { joinDetails } from '../parts/join-details.ts';
import {
  DocumentSummaryPill,
  formatContact,
  getDisplayName,
  useEquipmentFormatter,
  VerificationPill,
} from './driver-summary.tsx';
import { driversText } from './text.ts';

type ColumnName = 'cab' | 'driver' | 'vehicle' | 'status' | 'documents' | 'shift';

export function useDriverColumns(): Record<ColumnName, TableColumn<FleetDriver>> {
  const text = useText(driversText);
  const formatEquipment = useEquipmentFormatter();
  return {
    cab: { title: text.cab, width: 44, render: ({ cabNumber }) => cabNumber },
    driver: {
      title: text.driver,
      flex: 2,
      render: (driver) => (
        <CellText
          primary={getDisplayName(driver)}
          secondary={driver.name && formatContact(driver)}
        />
      ),
    },
    vehicle: {
      title: text.vehicle,
      flex: 3,
      render: (driver) => (
        <CellText
          primary={joinDetails(driver.plate, driver.vehicleMake)}
          secondary={joinDetails(driver.vehicleColour, formatEquipment(driver))}
        />
      ),
    },
    status: {
      title: text.status,
      width: 110,
      render: (driver) => <VerificationPill driver={driver} />,
    },
    documents: {
      title: text.documents,
      width: 130,
      render: (driver) => <DocumentSummaryPill driver={driver} />,
    },
    shift: {
      title: text.shift,
      width: 90,
      render: ({ duty }) => (
        <CellText primary={text.duty[duty]} color={duty === 'offline' ? 'muted' : 'ink'} />
      ),
    },
  };
}
