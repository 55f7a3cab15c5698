import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../text.tsx';
import { useTheme } from '../../theme.ts';
import type { MapPin, MapTag } from '../map-props.ts';
import { sideOf, tagOffset, WIDEST_TAG } from './reach.ts';

const SLOT_HEIGHT = 48;

export function Tag({ kind, ...tag }: MapTag & { kind?: MapPin['kind'] }): ReactNode {
  const { colors, raised } = useTheme();
  const { text, tone = 'ink', small } = tag;
  const { gap, lift } = tagOffset({ kind, tag });
  const beside = { top: -SLOT_HEIGHT / 2 - lift, justifyContent: 'center' } as const;
  const centred = { left: -WIDEST_TAG / 2, alignItems: 'center' } as const;
  const slots = {
    top: { ...centred, top: -gap - SLOT_HEIGHT, justifyContent: 'flex-end' },
    bottom: { ...centred, top: gap, justifyContent: 'flex-start' },
    left: { ...beside, left: -gap - WIDEST_TAG, alignItems: 'flex-end' },
    right: { ...beside, left: gap, alignItems: 'flex-start' },
  } satisfies Record<string, ViewStyle>;

  return (
    <View style={[styles.slot, slots[sideOf(tag)]]}>
      <View
        style={[small ? styles.small : styles.usual, raised, { backgroundColor: colors[tone] }]}
      >
        <Text
          variant={small ? 'caption' : 'secondary'}
          weight={700}
          color={tone === 'surface' ? 'ink' : 'onAccent'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', width: WIDEST_TAG, height: SLOT_HEIGHT },
  usual: { maxWidth: WIDEST_TAG, paddingHorizontal: 10, paddingVertical: 6, borderRadius: 10 },
  small: { maxWidth: WIDEST_TAG, paddingHorizontal: 5, paddingVertical: 1, borderRadius: 6 },
});
