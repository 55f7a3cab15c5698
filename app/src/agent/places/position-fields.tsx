import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { findPositionError, movePoint } from '@resort-taxi/domain/places/coordinates.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { useFormikContext } from 'formik';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { FormField } from '../../ui/form.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { TaxiMap } from '../../ui/map/taxi-map';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { positionSchema, type PlaceFormValues } from './place-form-values.ts';
import { agentPlacesText } from './text.ts';

const STEP_METRES = 10;
/** The map shows at least this far around the pin. */
const FRAME_METRES = 100;
/** Six decimals resolve about 10 cm. */
const COORDINATE_DECIMALS = 6;

const arrows = [
  { direction: 'west', icon: ArrowLeft, heading: 270 },
  { direction: 'north', icon: ArrowUp, heading: 0 },
  { direction: 'south', icon: ArrowDown, heading: 180 },
  { direction: 'east', icon: ArrowRight, heading: 90 },
] as const;

/** Three ways to set a position: dragging the pin, arrow buttons and typed coordinates. */
export function PositionFields({ storedPosition }: { storedPosition: LatLng | null }): ReactNode {
  const text = useText(agentPlacesText);
  const format = useFormat();
  const form = useFormikContext<PlaceFormValues>();
  // The map captures drags, so a phone needs room around it to scroll the page.
  const mapHeight = useWindowDimensions().height * (useBreakpoints().isWide ? 0.68 : 0.4);

  const typed = positionSchema.safeParse(form.values).data;
  const position = typed && !findPositionError(typed) ? typed : (storedPosition ?? town.centre);
  const movedMetres = storedPosition ? metresBetween(storedPosition, position) : 0;

  function setPosition({ lat, lng }: LatLng): void {
    void form.setValues({
      ...form.values,
      lat: lat.toFixed(COORDINATE_DECIMALS),
      lng: lng.toFixed(COORDINATE_DECIMALS),
    });
  }

  return (
    <>
      <TaxiMap
        label={text.positionMap}
        pins={[
          { id: 'place', kind: 'dropoff', at: position, label: text.pin, onDragEnd: setPosition },
        ]}
        frame={[0, 180].map((heading) => movePoint(position, FRAME_METRES, heading))}
        style={{ height: mapHeight }}
      />
      <Column gap="md" style={styles.controls}>
        <Row wrap gap="md" align="flex-start">
          {(['lat', 'lng'] as const).map((axis) => (
            <View key={axis} style={styles.field}>
              <FormField
                name={axis}
                label={text.axes[axis]}
                size="desktop"
                // The decimal keypad of iOS has no minus sign.
                keyboardType="numbers-and-punctuation"
                onSubmitEditing={() => void form.submitForm()}
              />
            </View>
          ))}
          <Row style={styles.arrows}>
            {arrows.map(({ direction, icon, heading }) => (
              <IconButton
                key={direction}
                icon={icon}
                label={text.movePin(format.distance(STEP_METRES), text.directions[direction])}
                variant="tile"
                size={44}
                onPress={() => setPosition(movePoint(position, STEP_METRES, heading))}
              />
            ))}
          </Row>
        </Row>
        <Text role="status" variant="secondary" color="muted">
          {movedMetres > 0 ? text.movedBy(format.distance(movedMetres)) : text.positionHint}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { padding: space.lg },
  field: { flexGrow: 1, flexBasis: 120 },
  // Level with the inputs, below their labels.
  arrows: { marginTop: space.xl },
});
