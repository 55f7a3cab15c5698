import type { LatLng } from '@resort-taxi/domain/geo.ts';
import type { MapTag, MapViewport } from '../../../ui/map/map-props.ts';
import { SMALL_CAR_SIZE } from '../../../ui/map/marks/reach.ts';
import { pixelsBetween, type Pixel } from '../../../ui/map/mercator.ts';
import { LARGE_FLEET_SIZE } from '../../../ui/map/moving-cars.ts';
import { containsBox, createBoxIndex, doBoxesOverlap, type Box } from './box-index.ts';
import { getCarBox } from './mark-boxes.ts';
import { listTagCandidates, MAX_LIST_LENGTH, type TagCandidate } from './tag-candidates.ts';

export const TAG_PRIORITIES = { normal: 0, silent: 1, selected: 2 } as const;

export interface TagRequest {
  id: string;
  at: LatLng;
  cabNumber: number;
  tone: MapTag['tone'];
  priority: number;
}

type ProjectedCab = TagRequest & Pixel;

interface CabGroup extends Pixel {
  priority: number;
  cabs: ProjectedCab[];
}

function projectCab(cab: TagRequest, { centre, zoom, width, height }: MapViewport): ProjectedCab {
  const offset = pixelsBetween(centre, cab.at, zoom);
  return { ...cab, x: width / 2 + offset.x, y: height / 2 + offset.y };
}

/** A cab joins a group of its own priority if it overlaps that group's first cab. */
function groupCabs(cabs: ProjectedCab[]): CabGroup[] {
  const groups: CabGroup[] = [];
  const groupIndex = createBoxIndex<CabGroup>();
  for (const cab of cabs) {
    const { x, y, priority } = cab;
    const nearbyGroup = groupIndex.findItem(
      getCarBox(cab),
      (group) =>
        group.priority === priority && Math.hypot(group.x - x, group.y - y) < SMALL_CAR_SIZE,
    );
    if (nearbyGroup) {
      nearbyGroup.cabs.push(cab);
    } else {
      const group = { x, y, priority, cabs: [cab] };
      groups.push(group);
      groupIndex.addItem(getCarBox(cab), group);
    }
  }
  return groups;
}

/** Orders groups by priority, then by size. A single cab of normal priority gets 0. */
function getZIndex({ priority, cabs }: CabGroup): number {
  return priority * MAX_LIST_LENGTH + Math.min(cabs.length, MAX_LIST_LENGTH) - 1;
}

/**
 * Returns tags by cab id. They lie inside `viewport` and do not overlap each other. Cabs that
 * overlap share one tag, and a tag that has no room is omitted.
 */
export function layOutTags(requests: TagRequest[], viewport: MapViewport): Map<string, MapTag> {
  const bounds: Box = { left: 0, top: 0, right: viewport.width, bottom: viewport.height };
  const visibleCabs = requests
    .map((request) => projectCab(request, viewport))
    .filter((cab) => doBoxesOverlap(bounds, getCarBox(cab)));
  const groups = groupCabs(visibleCabs).sort((a, b) => getZIndex(b) - getZIndex(a));
  const carIndex = createBoxIndex<CabGroup>();
  for (const group of groups) {
    for (const cab of group.cabs) carIndex.addItem(getCarBox(cab), group);
  }
  const tagIndex = createBoxIndex<MapTag>();

  function chooseCandidate(group: CabGroup): TagCandidate | undefined {
    const candidates = listTagCandidates(group.cabs).filter(
      ({ box }) => containsBox(bounds, box) && !tagIndex.findItem(box),
    );
    const unobstructedCandidate = candidates.find(({ box }) => !carIndex.findItem(box));
    if (unobstructedCandidate) return unobstructedCandidate;
    const zIndex = getZIndex(group);
    const fallbackCandidate = candidates.find(
      ({ box }) => !carIndex.findItem(box, (otherGroup) => getZIndex(otherGroup) >= zIndex),
    );
    return fallbackCandidate && { ...fallbackCandidate, tag: { ...fallbackCandidate.tag, zIndex } };
  }

  // Each tag needs a marker of its own, which is too slow for every cab of a large fleet.
  const isLargeFleet = visibleCabs.length > LARGE_FLEET_SIZE;
  const tagsByCabId = new Map<string, MapTag>();
  for (const group of groups) {
    if (isLargeFleet && group.priority === TAG_PRIORITIES.normal) continue;
    const candidate = chooseCandidate(group);
    if (!candidate) continue;
    tagIndex.addItem(candidate.box, candidate.tag);
    tagsByCabId.set(candidate.cabId, candidate.tag);
  }
  return tagsByCabId;
}
