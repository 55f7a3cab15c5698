import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useText } from '../../text/language.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { radius, space, themes } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { riderText } from '../text.ts';

export function WhereToButton({ onPress }: { onPress: () => void }): ReactNode {
  const text = useText(riderText);
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.button, { backgroundColor: colors.accent }]} onPress={onPress}>
      <View aria-hidden style={styles.peaks}>
        <Svg width={128} height={58} viewBox="0 0 128 58" fill={colors.onAccent}>
          <Path d="M0 58 32 24l14 13L78 2l26 30 11-9 13 13v22Z" opacity={0.16} />
          <Path d="m34 58 28-24 16 12 22-17 28 24v5Z" opacity={0.14} />
          <Path d="M78 2 91 17l-8-3-5 8-5-8-9 3Z" fill={themes.light.colors.surface} />
        </Svg>
      </View>
      <Icon icon={Search} color="onAccent" size={26} />
      <Text variant="title" color="onAccent">
        {text.whereTo}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.gutter,
    paddingRight: 52,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  peaks: { position: 'absolute', right: -space.md, bottom: 0 },
});
