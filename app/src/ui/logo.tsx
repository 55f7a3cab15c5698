import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Row } from './layout.tsx';
import { logoPaths } from './logo-paths.ts';
import { FloatingPill } from './pill.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { space } from './tokens.ts';

export const CompanyNameContext = createContext('');

export function LogoMark({ size = 32 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Circle cx={16} cy={16} r={16} fill={colors.accent} />
        <Path d={logoPaths.peaks} fill={colors.onAccent} />
        <Path
          d={logoPaths.road}
          fill="none"
          stroke={colors.accent}
          strokeWidth={logoPaths.roadWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** The mark with the company's name. A floating one sits on the map. */
export function Logo({ floating }: { floating?: boolean }): ReactNode {
  const companyName = use(CompanyNameContext);
  const Frame = floating ? FloatingPill : Row;
  return (
    <Frame style={floating && { paddingLeft: space.sm }}>
      <LogoMark />
      <Text
        variant={floating ? 'body' : 'heading'}
        weight={700}
        numberOfLines={2}
        allowFontScaling={false}
      >
        {companyName}
      </Text>
    </Frame>
  );
}
