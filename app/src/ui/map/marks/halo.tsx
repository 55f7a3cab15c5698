import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme.ts';
import type { MapTone } from '../map-props.ts';
import { centred } from './anchor.tsx';

export function Halo({ size, tone = 'accent' }: { size: number; tone?: MapTone }): ReactNode {
  const color = useTheme().colors[tone];
  const paint = { backgroundColor: `${color}16`, borderColor: `${color}4D`, borderWidth: 1 };
  return <View style={[centred(size), paint, { borderRadius: size / 2 }]} />;
}
