import type { Stop } from '@resort-taxi/domain/service-area.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Pixel } from '../mercator.ts';
import { Anchor, centred } from './anchor.tsx';
import { Halo } from './halo.tsx';
import { PinBody, pinSizes } from './pin-body.tsx';

/** The pin that stands still while the map is moved under it. */
export function PickerPin({ kind, x, y }: Pixel & { kind: Stop }): ReactNode {
  return (
    <Anchor x={x} y={y}>
      <Halo size={56} />
      <View style={[centred(pinSizes[kind]), { transform: [{ scale: 1.25 }] }]}>
        <PinBody kind={kind} />
      </View>
    </Anchor>
  );
}
