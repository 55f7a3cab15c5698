import type { MapTag } from '../../../ui/map/map-props.ts';
import { sideOf, SMALL_CAR_SIZE, tagOffset } from '../../../ui/map/marks/reach.ts';
import type { Pixel } from '../../../ui/map/mercator.ts';
import type { Box } from './box-index.ts';

// Upper bounds for a small `Tag` at its largest font scale, in pixels. Nothing is measured, because
// the layout decides which tags are rendered.
const TAG_HEIGHT = 21;
const TAG_PADDING = 12;
const DIGIT_WIDTH = 9;
const SEPARATOR_WIDTH = 4;

function createCentredBox({ x, y }: Pixel, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

/** `text` holds digits, commas, spaces and a plus sign. */
export function estimateTagWidth(text: string): number {
  const separatorCount = text.match(/[, ]/g)?.length ?? 0;
  const digitCount = text.length - separatorCount;
  return TAG_PADDING + digitCount * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
}

export function getCarBox(carCentre: Pixel): Box {
  return createCentredBox(carCentre, SMALL_CAR_SIZE, SMALL_CAR_SIZE);
}

export function getTagBox({ x, y }: Pixel, tag: MapTag): Box {
  const width = estimateTagWidth(tag.text);
  const { gap } = tagOffset({ tag });
  const centresBySide = {
    top: { x, y: y - gap - TAG_HEIGHT / 2 },
    bottom: { x, y: y + gap + TAG_HEIGHT / 2 },
    left: { x: x - gap - width / 2, y },
    right: { x: x + gap + width / 2, y },
  };
  return createCentredBox(centresBySide[sideOf(tag)], width, TAG_HEIGHT);
}
