import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { LatLng, Place } from '@resort-taxi/domain/geo.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceSearchBox } from '../../places/place-search-box.tsx';
import { useNamedPoint } from '../../places/use-places.ts';
import { useRead } from '../../sync/use-read.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { stopChangeText } from '../../trip/stop-change-text.ts';
import { StopQuoteSummary } from '../../trip/stop-quote-summary.tsx';
import { Row } from '../../ui/layout.tsx';
import { TaxiMap } from '../../ui/map/taxi-map';
import { StopMark } from '../../ui/stops.tsx';
import { Text } from '../../ui/text.tsx';
import { radius } from '../../ui/tokens.ts';
import { FormDialog } from '../parts/form-dialog.tsx';
import { ReasonField } from '../parts/reason-field.tsx';
import { useReasonForm, type ReasonValues } from '../parts/use-reason-form.ts';
import { tripChangesText } from './text.ts';

interface StopChangeValues extends ReasonValues {
  searchResult: Place | null;
  /** Overrides `searchResult`. */
  draggedPoint: LatLng | null;
}

interface ChangeStopDialogProps {
  trip: Trip;
  stop: Stop;
  onClose: () => void;
}

export function ChangeStopDialog({ trip, stop, onClose }: ChangeStopDialogProps): ReactNode {
  const text = useText(tripChangesText);
  const { title, search, confirm, current } = useText(stopChangeText);
  const reasonForm = useReasonForm<StopChangeValues>(`change-${stop}-${trip.bookingId}`, {
    initialValues: { searchResult: null, draggedPoint: null, reason: '' },
    onSubmit: confirmChange,
    onClose,
  });
  const { form } = reasonForm;
  const { searchResult, draggedPoint } = form.values;
  const place = useNamedPoint(draggedPoint) ?? searchResult;
  const currentPlace = trip[stop] ?? trip.pickup;
  const params = { id: trip.id };
  const quote = useRead(stopRoutes.quote, place && { params, body: { stop, place } });
  const changeStop = useWrite(stopRoutes.change);

  function chooseSearchResult(result: Place): void {
    void form.setValues({ ...form.values, searchResult: result, draggedPoint: null });
  }

  function setDraggedPoint(point: LatLng): void {
    void form.setFieldValue('draggedPoint', point);
  }

  async function confirmChange({ reason }: StopChangeValues): Promise<void> {
    if (!place || !quote.isSuccess) throw new Error(text.quoteMissing);
    await changeStop.mutateAsync({ params, body: { stop, place, reason } });
  }

  return (
    <FormDialog dialogForm={reasonForm} title={title[stop]} submitLabel={confirm[stop]}>
      <PlaceSearchBox
        stop={stop}
        size="desktop"
        label={search[stop]}
        hint={text.searchHint}
        onChoose={chooseSearchResult}
      />
      <View style={styles.map}>
        <TaxiMap
          label={text.map}
          pins={[{ id: stop, kind: stop, at: place ?? currentPlace, onDragEnd: setDraggedPoint }]}
          frame={[searchResult ?? currentPlace]}
          frameKey={searchResult?.label}
        />
      </View>
      <Row gap="md">
        <StopMark kind={stop} />
        <Text variant="row">{place?.label ?? (trip[stop] && current(currentPlace.label))}</Text>
      </Row>
      {place && <StopQuoteSummary trip={trip} stop={stop} quote={quote} />}
      <ReasonField reasonForm={reasonForm} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  map: { height: 170, borderRadius: radius.card, overflow: 'hidden' },
});
