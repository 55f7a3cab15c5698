import { estimateFare, type Tariff } from '@resort-taxi/domain/fare.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../text/format.ts';
import { useLanguage, useText } from '../../text/language.tsx';
import { formatDrive, typicalTrips, type TypicalTrip } from '../../trip/typical-trips.ts';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/tokens.ts';
import { CellText } from '../parts/cell-text.tsx';
import { DataTable, type TableColumn } from '../parts/data-table.tsx';
import { settingsText } from './text.ts';

interface FarePreviewProps {
  tariff: Tariff;
  /** Undefined while the form is invalid. */
  newTariff: Tariff | undefined;
}

export function FarePreview({ tariff, newTariff }: FarePreviewProps): ReactNode {
  const text = useText(settingsText);
  const language = useLanguage();
  const format = useFormat();

  function renderNewFare(trip: TypicalTrip): ReactNode {
    if (!newTariff) return '–';
    const { totalCents } = estimateFare(newTariff, trip);
    const differenceCents = totalCents - estimateFare(tariff, trip).totalCents;
    if (differenceCents === 0) return format.money(totalCents);
    const difference = `${differenceCents > 0 ? '+' : ''}${format.money(differenceCents)}`;
    return (
      <CellText
        align="right"
        color="accent"
        primary={format.money(totalCents)}
        secondary={difference}
      />
    );
  }

  const columns: TableColumn<TypicalTrip>[] = [
    {
      title: text.typicalFares,
      render: (trip) => (
        <>
          <Text variant="secondary" weight={600}>
            {trip.name[language]}
          </Text>
          <Text variant="caption" weight={500} color="muted">
            {formatDrive(format, trip)}
          </Text>
        </>
      ),
    },
    {
      title: text.currentFare,
      width: 80,
      align: 'right',
      render: (trip) => format.money(estimateFare(tariff, trip).totalCents),
    },
    { title: text.newFare, width: 80, align: 'right', render: renderNewFare },
  ];
  return (
    <View style={{ marginHorizontal: -space.lg }}>
      <DataTable
        label={text.typicalFares}
        columns={columns}
        items={typicalTrips}
        getKey={(trip) => trip.name.en}
        empty={null}
        scroll={false}
      />
    </View>
  );
}
