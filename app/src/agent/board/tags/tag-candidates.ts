import type { MapTag } from '../../../ui/map/map-props.ts';
import { WIDEST_TAG } from '../../../ui/map/marks/reach.ts';
import type { Pixel } from '../../../ui/map/mercator.ts';
import type { Box } from './box-index.ts';
import { estimateTagWidth, getTagBox } from './mark-boxes.ts';

export const MAX_LIST_LENGTH = 5;
/** How many cab numbers a tag lists before it counts the rest, in order of preference. */
const LIST_LENGTHS = [MAX_LIST_LENGTH, 3, 1];

/** In order of preference. */
const SIDES = [
  { side: 'top', isFurtherOut: (a: Pixel, b: Pixel) => a.y < b.y },
  { side: 'right', isFurtherOut: (a: Pixel, b: Pixel) => a.x > b.x },
  { side: 'left', isFurtherOut: (a: Pixel, b: Pixel) => a.x < b.x },
  { side: 'bottom', isFurtherOut: (a: Pixel, b: Pixel) => a.y > b.y },
] as const;

interface GroupedCab extends Pixel {
  id: string;
  cabNumber: number;
  tone: MapTag['tone'];
}

export interface TagCandidate {
  /** The cab whose marker draws the tag. */
  cabId: string;
  tag: MapTag;
  box: Box;
}

/** Such as "4, 7, 12 +2", for a `listLength` of 3. */
function formatCabNumbers(cabNumbers: number[], listLength: number): string {
  const list = cabNumbers.slice(0, listLength).join(', ');
  const omittedCount = cabNumbers.length - listLength;
  return omittedCount > 0 ? `${list} +${omittedCount}` : list;
}

/** The texts and sides that the one tag of `group` may have, best first. */
export function listTagCandidates(group: GroupedCab[]): TagCandidate[] {
  const cabNumbers = group.map(({ cabNumber }) => cabNumber).sort((a, b) => a - b);
  const texts = new Set(LIST_LENGTHS.map((length) => formatCabNumbers(cabNumbers, length)));
  return [...texts]
    .filter((text) => estimateTagWidth(text) <= WIDEST_TAG)
    .flatMap((text) =>
      SIDES.map(({ side, isFurtherOut }) => {
        const outermostCab = group.reduce((best, cab) => (isFurtherOut(cab, best) ? cab : best));
        const tag = { text, side, tone: outermostCab.tone, small: true };
        return { cabId: outermostCab.id, tag, box: getTagBox(outermostCab, tag) };
      }),
    );
}
