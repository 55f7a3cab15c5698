import type { PlaceChange } from '@resort-taxi/domain/contract/places.ts';
import { metresBetween } from '@resort-taxi/domain/geo.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useFormat } from '../../../text/format.ts';
import { useText } from '../../../text/language.tsx';
import { Pill } from '../../../ui/pill.tsx';
import { EmptyState } from '../../../ui/states.tsx';
import { CellText } from '../../parts/cell-text.tsx';
import { DataTable, type TableColumn } from '../../parts/data-table.tsx';
import { joinDetails } from '../../parts/join-details.ts';
import { toFormValues } from '../place-form-values.ts';
import { agentPlacesText } from '../text.ts';
import { importText } from './text.ts';

const actionTones = { add: 'ok', update: 'accent', restore: 'warn' } as const;
const textFields = ['label', 'kind', 'area', 'aliases', 'pickupNote'] as const;

export function ChangesTable({ changes }: { changes: PlaceChange[] }): ReactNode {
  const text = useText(importText);
  const placeText = useText(agentPlacesText);
  const format = useFormat();

  function describeChange({ before, after }: PlaceChange): string {
    const kindName = placeText.kinds[after.kind];
    if (!before) return joinDetails(kindName, after.area, after.pickupNote);

    const [oldValues, newValues] = [toFormValues(before), toFormValues(after)];
    const fieldChanges = textFields
      .filter((field) => oldValues[field] !== newValues[field])
      .map((field) =>
        text.fieldChange(placeText[field], field === 'kind' ? kindName : newValues[field]),
      );
    const movedMetres = metresBetween(before, after);
    return joinDetails(
      movedMetres > 0 && placeText.movedBy(format.distance(movedMetres)),
      ...fieldChanges,
    );
  }

  const rowColumn: TableColumn<PlaceChange> = {
    title: text.row,
    width: 56,
    render: ({ row }) => row,
  };
  const placeColumn: TableColumn<PlaceChange> = {
    title: placeText.place,
    flex: 2,
    render: ({ after }) => (
      <CellText primary={after.label} secondary={`${after.lat}, ${after.lng}`} />
    ),
  };
  const actionColumn: TableColumn<PlaceChange> = {
    title: text.change,
    width: 100,
    render: ({ action }) => (
      <Pill size="small" tone={actionTones[action]} label={text.actions[action]} />
    ),
  };
  const detailsColumn = { title: text.details, flex: 3, render: describeChange };
  return (
    <DataTable
      label={text.title}
      columns={[rowColumn, placeColumn, actionColumn, detailsColumn]}
      compactLines={[[placeColumn, actionColumn], [detailsColumn]]}
      items={changes}
      getKey={({ row }) => String(row)}
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="ok"
          title={text.noChanges}
          message={text.noChangesHint}
        />
      }
      scroll={false}
    />
  );
}
