import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme.ts';
import type { MapCar, MapTone } from '../map-props.ts';
import { SMALL_CAR_SIZE } from './reach.ts';

export const CAR_VIEW_BOX_SIZE = 40;
export const CAR_OUTLINE_WIDTH = 1.5;
export const CAR_SHELL_PATH =
  'M20 2c5.5 0 8.5 2.5 8.5 8v22c0 4-2.5 6-8.5 6s-8.5-2-8.5-6V10c0-5.5 3-8 8.5-8z';
const WINDSCREEN = 'M14 12.3q6-2.8 12 0l-1.3 4.7q-4.7-1.3-9.4 0z';
const ROOF_SIGN = 'M17.5 21h5v2.4h-5z';
const REAR_WINDOW = 'M15.3 28q4.7 1 9.4 0l.9 3.7q-5.6 1.8-11.2 0z';
export const CAR_DETAILS_PATH = WINDSCREEN + ROOF_SIGN + REAR_WINDOW;

export function carSize({ tag, halo, small }: MapCar): number {
  if (small) return SMALL_CAR_SIZE;
  return tag || halo ? 46 : 38;
}

/** A cab from above, facing north, in a square. */
export const CarBody = memo(function CarBody({
  tone = 'ink',
  size,
}: {
  tone?: MapTone;
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${CAR_VIEW_BOX_SIZE} ${CAR_VIEW_BOX_SIZE}`}>
      <Path
        d={CAR_SHELL_PATH}
        fill={colors[tone]}
        stroke={colors.surface}
        strokeWidth={CAR_OUTLINE_WIDTH}
      />
      <Path d={CAR_DETAILS_PATH} fill={colors.surface} fillOpacity={0.92} />
    </Svg>
  );
});
