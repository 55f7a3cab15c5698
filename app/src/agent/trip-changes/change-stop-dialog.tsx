import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { LatLng, Place } from '@resort-taxi/domain/geo.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { useState, type ReactNode } from 'react';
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
import { ReasonDialog } from '../parts/reason-dialog.tsx';
import { tripChangesText } from './text.ts';

interface ChangeStopDialogProps {
  trip: Trip;
  stop: Stop;
  onClose: () => void;
}

export function ChangeStopDialog({ trip, stop, onClose }: ChangeStopDialogProps): ReactNode {
  const text = useText(tripChangesText);
  const { title, search, confirm, current } = useText(stopChangeText);
  const [searchResult, setSearchResult] = useState<Place | null>(null);
  const [draggedPoint, setDraggedPoint] = useState<LatLng | null>(null);
  const place = useNamedPoint(draggedPoint) ?? searchResult;
  const currentPlace = trip[stop] ?? trip.pickup;
  const params = { id: trip.id };
  const quote = useRead(stopRoutes.quote, place && { params, body: { stop, place } });
  const changeStop = useWrite(stopRoutes.change);

  function chooseSearchResult(result: Place): void {
    setDraggedPoint(null);
    setSearchResult(result);
  }

  async function confirmChange(reason: string): Promise<void> {
    if (!place || !quote.isSuccess) throw new Error(text.quoteMissing);
    await changeStop.mutateAsync({ params, body: { stop, place, reason } });
  }

  return (
    <ReasonDialog
      draftKey={`change-${stop}-${trip.bookingId}`}
      hasOtherEdits={place !== null}
      title={title[stop]}
      confirmLabel={confirm[stop]}
      onConfirm={confirmChange}
      onClose={onClose}
    >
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
    </ReasonDialog>
  );
}

const styles = StyleSheet.create({
  map: { height: 170, borderRadius: radius.card, overflow: 'hidden' },
});
