import { memo, type ReactNode } from 'react';
import type { MapCar, MapPin } from '../map-props.ts';
import { Halo } from './halo.tsx';
import { Ripple } from './ripple';
import { Tag } from './tag.tsx';

const PULSE_SIZE = 288;

const MemoTag = memo(Tag);

/** The width of a mark's widest ring, or 0 when it has none. */
export function haloSize(mark: MapCar | MapPin): number {
  if (!('kind' in mark)) return mark.halo ? (mark.tag?.small ? 48 : 84) : 0;
  if (mark.pulse) return PULSE_SIZE;
  return mark.kind === 'me' ? 60 : 0;
}

/** What stands around a car or pin: its halo or pulse, and its call-out. */
export function Surround({
  mark,
  animates,
}: {
  mark: MapCar | MapPin;
  animates: boolean;
}): ReactNode {
  const { kind, pulse, tone, tag }: Partial<MapCar & MapPin> = mark;
  const size = haloSize(mark);
  return (
    <>
      {size > 0 && <Halo size={size} tone={tone} />}
      {pulse && [0.72, 0.44].map((share) => <Halo key={share} size={size * share} />)}
      {pulse && animates && (
        <Ripple periodMs={2400}>
          <Halo size={size} />
        </Ripple>
      )}
      {tag && <MemoTag {...tag} kind={kind} />}
    </>
  );
}
