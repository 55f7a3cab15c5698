import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme.ts';
import { MIN_TARGET } from '../../tokens.ts';
import type { MapPin } from '../map-props.ts';
import { PEAK_HEIGHT } from './reach.ts';

const DROP = 'M0-4C-5-11-14-17-14-27a14 14 0 0 1 28 0C14-17 5-11 0-4z';
const PEAK = 'M0-34l7 12H-7z';
const dotRadii = { pickup: 10.5, me: 9, place: 7 };
export const pinSizes = { pickup: MIN_TARGET, dropoff: PEAK_HEIGHT * 2, me: MIN_TARGET, place: 24 };

/** A pin in a square whose middle is the spot that it marks. */
export function PinBody({ kind }: Pick<MapPin, 'kind'>): ReactNode {
  const { accent, ink, surface } = useTheme().colors;
  const size = pinSizes[kind];
  return (
    <Svg width={size} height={size} viewBox={[-size / 2, -size / 2, size, size].join(' ')}>
      {kind === 'dropoff' ? (
        <>
          <Circle r={4} fill={ink} stroke={surface} strokeWidth={1.5} />
          <Path d={DROP} fill={ink} stroke={surface} strokeWidth={1.5} />
          <Path d={PEAK} fill={surface} />
        </>
      ) : (
        <Circle r={dotRadii[kind]} fill={accent} stroke={surface} strokeWidth={3} />
      )}
      {kind === 'pickup' && <Circle r={3.5} fill={surface} />}
    </Svg>
  );
}
