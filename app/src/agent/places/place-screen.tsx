import { placeRoutes, type PlaceDetail } from '@resort-taxi/domain/contract/places.ts';
import { useLocalSearchParams } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { AgentPage } from '../parts/agent-page.tsx';
import { Panel } from '../parts/panel.tsx';
import { DetailFields } from './detail-fields.tsx';
import { PositionFields } from './position-fields.tsx';
import { RetireButton } from './retire-button.tsx';
import { agentPlacesText } from './text.ts';
import { usePlaceForm } from './use-place-form.ts';

export function NewPlaceScreen(): ReactNode {
  return <PlaceEditor place={null} />;
}

export function PlaceScreen(): ReactNode {
  const text = useText(agentPlacesText);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(placeRoutes.get, { params: { id } });
  const place = query.data;
  if (place) return <PlaceEditor key={id} place={place} />;

  return (
    <AgentPage title={text.place} back="/agent/places">
      <QueryFallback query={query} />
    </AgentPage>
  );
}

function PlaceEditor({ place }: { place: PlaceDetail | null }): ReactNode {
  const text = useText(agentPlacesText);
  const { form, errorMessage } = usePlaceForm(place);
  const { isWide } = useBreakpoints();
  // On a phone the invalid field can be out of view when Save is pressed.
  const [firstFieldError] = form.submitCount > 0 ? Object.values(form.errors) : [];
  return (
    <AgentPage
      title={place?.label ?? text.newPlace}
      error={errorMessage ?? (isWide ? undefined : firstFieldError)}
      badge={place?.isRetired && <Pill label={text.retired} tone="warn" />}
      back="/agent/places"
      actions={
        <>
          {form.dirty && (
            <Button
              label={text.discard}
              variant="outline"
              size="desktop"
              onPress={() => form.resetForm()}
            />
          )}
          {place && !form.dirty && <RetireButton placeId={place.id} isRetired={place.isRetired} />}
          <Button
            label={text.save}
            size="desktop"
            busy={form.isSubmitting}
            onPress={() => void form.submitForm()}
          />
        </>
      }
    >
      <FormikProvider value={form}>
        <Row wrap gap="lg" align="stretch">
          <Panel style={styles.details}>
            <DetailFields />
          </Panel>
          <Panel flush style={styles.position}>
            <PositionFields storedPosition={place} />
          </Panel>
        </Row>
      </FormikProvider>
    </AgentPage>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  position: { flexGrow: 4, flexShrink: 1, flexBasis: 460 },
});
