import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { MapCar, MapPin } from '../map-props.ts';
import { Anchor } from '../marks/anchor.tsx';
import { reachOf } from '../marks/reach.ts';
import { haloSize, Surround } from '../marks/surround.tsx';
import { PictureMarker, type PictureMarkerProps } from './picture-marker.tsx';

export const SURROUND_Z_INDEX = 1;

interface SurroundMarkerProps extends Pick<
  PictureMarkerProps,
  'coordinate' | 'onPress' | 'zIndex'
> {
  mark: MapCar | MapPin;
  animates: boolean;
}

/** A halo and call-out as a marker of their own, so that they stay upright while a car turns. */
export function SurroundMarker({ mark, animates, ...marker }: SurroundMarkerProps): ReactNode {
  const halo = haloSize(mark);
  if (halo === 0 && !mark.tag) return null;
  // Android cuts off whatever overflows a marker's view.
  const reach = reachOf(mark);
  const width = Math.max(halo, 2 * reach.left, 2 * reach.right);
  const height = Math.max(halo, 2 * reach.top, 2 * reach.bottom);
  const tone = 'tone' in mark ? mark.tone : null;

  return (
    <PictureMarker looks={[halo, tone, mark.tag]} zIndex={SURROUND_Z_INDEX} {...marker}>
      <View collapsable={false} style={{ width, height }}>
        <Anchor x={width / 2} y={height / 2}>
          <Surround mark={mark} animates={animates && Platform.OS === 'ios'} />
        </Anchor>
      </View>
    </PictureMarker>
  );
}
