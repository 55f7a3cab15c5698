import { town } from '@resort-taxi/domain/town.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useText } from '../text/language.tsx';
import { Text } from '../ui/text.tsx';
import { useTheme } from '../ui/theme.ts';
import { radius, space, themes } from '../ui/tokens.ts';
import { accountText } from './text.ts';

const SNOW = themes.light.colors.surface;
const NIGHT = themes.light.colors.ink;

/** The valley road under the peaks: by day on a bluebird sky, by night on a dark one. */
export function MountainRoad(): ReactNode {
  const text = useText(accountText);
  const { colors, scheme } = useTheme();
  const sky = scheme === 'dark' ? colors.accentSoft : colors.accent;
  return (
    <View style={[styles.frame, { backgroundColor: sky }]}>
      <View aria-hidden style={styles.picture}>
        <Svg width="100%" height="100%" viewBox="0 0 360 150" preserveAspectRatio="xMidYMax slice">
          <Path
            d="M0 92 46 58l34 24 52-46 58 54 72-80 50 54 22-16 26 24v78H0Z"
            fill={SNOW}
            opacity={0.24}
          />
          <Path
            d="m262 10 27 29-14-4-9 12-10-13-20 5ZM132 36l20 19-12-2-8 8-7-9-13 2Z"
            fill={SNOW}
          />
          <Path d="m0 118 70-28 74 20 60-14 70-16 86 32v38H0Z" fill={sky} />
          <Path d="m0 118 70-28 74 20 60-14 70-16 86 32v38H0Z" fill={NIGHT} opacity={0.4} />
          <Path
            d="M204 96c-26 8-34 13-8 20 30 8-6 20-62 34h74c46-16 44-29 2-37-22-4-20-9-2-18Z"
            fill={SNOW}
          />
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.1} style={styles.tagline}>
        {text.tagline(town.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, maxHeight: 500, borderRadius: radius.sheet, overflow: 'hidden' },
  picture: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 360 / 150 },
  tagline: { color: SNOW, padding: space.gutter, paddingBottom: 128 },
});
