import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../text/language.tsx';
import { Text } from '../ui/text.tsx';
import { useTheme } from '../ui/theme.ts';
import { radius, space } from '../ui/tokens.ts';
import { tripText } from './text.ts';

export function Plate({ plate }: { plate: string }): ReactNode {
  const text = useText(tripText);
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={text.plate(plate)}
      style={[styles.plate, { borderColor: colors.ink, backgroundColor: colors.surface }]}
    >
      <Text variant="title" style={styles.characters}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    borderWidth: 2,
    borderRadius: radius.plate,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  characters: { letterSpacing: 0 },
});
