import { activeStatuses, type TripStatus } from '@resort-taxi/domain/trip.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { radius, space } from '../../ui/tokens.ts';
import { liveText } from './text.ts';

export function StatusSteps({ status }: { status: TripStatus }): ReactNode {
  const text = useText(liveText);
  const names = useText(tripText).status;
  const { colors } = useTheme();
  const current = activeStatuses.findIndex((step) => step === status);
  const last = activeStatuses.length - 1;

  /** Half of the line that leads to a step. */
  const lineTo = (step: number): ReactNode => (
    <View
      style={[
        styles.line,
        step > 0 &&
          step <= last && { backgroundColor: step <= current ? colors.accent : colors.line },
      ]}
    />
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={text.progress}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={current}
      aria-valuetext={names[status]}
      style={styles.steps}
    >
      {activeStatuses.map((name, step) => (
        <Column key={name} fill gap="xs">
          <Row style={{ gap: 0 }}>
            {lineTo(step)}
            <View
              style={[
                styles.dot,
                { borderColor: step > current ? colors.outline : colors.accent },
                step === current && styles.currentDot,
                step < current && { backgroundColor: colors.accent },
              ]}
            >
              {step < current && <Icon icon={Check} color="onAccent" size={15} />}
            </View>
            {lineTo(step + 1)}
          </Row>
          <Text
            variant="secondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            weight={step === current ? 700 : 500}
            color={step === current ? 'accent' : 'muted'}
          >
            {names[name]}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginHorizontal: -space.sm, marginVertical: space.xs },
  line: { flex: 1, height: 4 },
  dot: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentDot: { borderWidth: 7 },
});
