import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useText } from '../text/language.tsx';
import { Card } from './card.tsx';
import { Column, Divider, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { MIN_TARGET, space } from './tokens.ts';
import { uiText } from './ui-text.ts';

const MARK_SIZE = 18;

/** A ring for the pick-up and a peak for the destination, as on the map. */
export const StopMark = memo(function StopMark({ kind }: { kind: Stop }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 18 18">
        {kind === 'pickup' ? (
          <Circle cx={9} cy={9} r={5.5} fill="none" stroke={colors.accent} strokeWidth={5} />
        ) : (
          <Path
            d="M9 3 16 15H2Z"
            fill={colors.ink}
            stroke={colors.ink}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
});

/** Joins whatever stands for the two ends of a trip: text, buttons or fields. */
export function StopsFrame({ pickup, dropoff }: Record<Stop, ReactNode>): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <StopMark kind="pickup" />
        {pickup}
      </Row>
      <View style={styles.between}>
        <View style={[styles.link, { backgroundColor: colors.outline }]} />
        <Divider />
      </View>
      <Row gap="md">
        <StopMark kind="dropoff" />
        {dropoff}
      </Row>
    </Card>
  );
}

interface StopLabelProps {
  kind: Stop;
  label: string;
  note?: string;
  /** Leaves out the caption and limits `label` to two lines. */
  isCompact?: boolean;
}

export function StopLabel({ kind, label, note, isCompact }: StopLabelProps): ReactNode {
  const text = useText(uiText);
  if (isCompact) {
    return (
      <Column fill justify="center" style={styles.compactLabel}>
        <Text variant="row" numberOfLines={2}>
          {label}
        </Text>
      </Column>
    );
  }
  return (
    <Column fill style={styles.label}>
      <Text variant={note ? 'secondary' : 'caption'} color="muted">
        {note ? `${text[kind]} · ${note}` : text[kind]}
      </Text>
      <Text variant="row">{label}</Text>
    </Column>
  );
}

interface StopsProps {
  pickup: string;
  dropoff: string;
  /** Follows the word "Pick-up", such as "1.2 km away". */
  pickupNote?: string;
  dropoffNote?: string;
}

export function Stops({ pickup, dropoff, pickupNote, dropoffNote }: StopsProps): ReactNode {
  return (
    <StopsFrame
      pickup={<StopLabel kind="pickup" label={pickup} note={pickupNote} />}
      dropoff={<StopLabel kind="dropoff" label={dropoff} note={dropoffNote} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  between: { paddingLeft: MARK_SIZE + space.md },
  link: {
    position: 'absolute',
    left: MARK_SIZE / 2 - 1,
    top: -13,
    width: 2,
    height: 27,
    borderRadius: 1,
  },
  label: { paddingVertical: space.sm },
  compactLabel: { minHeight: MIN_TARGET, paddingVertical: space.xs },
});
