import type { MapInsets, MapPin, MapTag } from '../map-props.ts';

type Mark = Partial<Pick<MapPin, 'kind' | 'tag'>>;

export const PEAK_HEIGHT = 42;
export const SMALL_CAR_SIZE = 28;
export const WIDEST_TAG = 200;
const BODY_REACH = 18;
const BREATHING_ROOM = 12;
const TAG_HEIGHT = 32;
const TAG_PADDING = 20;
const LETTER_WIDTH = 7.5;

/** How far a mark's call-out begins from its position, and how far up it is lifted. */
export function tagOffset({ kind, tag }: Mark): { gap: number; lift: number } {
  const gap = tag?.small ? BODY_REACH : BODY_REACH + 4;
  if (kind !== 'dropoff') return { gap, lift: 0 };
  return sideOf(tag) === 'top' ? { gap: PEAK_HEIGHT + 6, lift: 0 } : { gap, lift: 24 };
}

export function sideOf(tag: MapTag | undefined): NonNullable<MapTag['side']> {
  return tag?.side ?? 'top';
}

/** About how many pixels a mark and its call-out need on each side of their position. */
export function reachOf(mark: Mark): MapInsets {
  const reach = {
    top: mark.kind === 'dropoff' ? PEAK_HEIGHT : BODY_REACH,
    bottom: BODY_REACH,
    left: BODY_REACH,
    right: BODY_REACH,
  };
  if (mark.tag) {
    const side = sideOf(mark.tag);
    const width = mark.tag.text.length * LETTER_WIDTH + TAG_PADDING;
    const isVertical = side === 'top' || side === 'bottom';
    reach[side] = tagOffset(mark).gap + (isVertical ? TAG_HEIGHT : Math.min(width, WIDEST_TAG));
    if (isVertical) reach.left = reach.right = Math.min(width, WIDEST_TAG) / 2;
  }
  return {
    top: reach.top + BREATHING_ROOM,
    right: reach.right + BREATHING_ROOM,
    bottom: reach.bottom + BREATHING_ROOM,
    left: reach.left + BREATHING_ROOM,
  };
}
