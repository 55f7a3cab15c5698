import { bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import type { KnownPlace } from '@resort-taxi/domain/places/known-place.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { groups, mean } from 'd3-array';
import type { Feature } from 'geojson';
import { toPoint, type Point } from '../roads/plane.ts';
import { roads } from '../roads/roads.ts';
import { spot } from './features.ts';
import { waters } from './waters.ts';

export type LabelRank = 'town' | 'neighbourhood' | 'water' | 'shield' | 'landmark' | 'place';

const TOWN_RADIUS_M = 9000;
const POINTS_PER_SHIELD = 45;

function label(rank: LabelRank, name: string, at: Point, fame = 0): Feature {
  return spot(at, { rank, name, fame });
}

function middleOf(points: Point[]): Point {
  return [mean(points, ([x]) => x) ?? 0, mean(points, ([, y]) => y) ?? 0];
}

function isInTown(place: KnownPlace): boolean {
  return Math.hypot(...toPoint(place)) < TOWN_RADIUS_M;
}

function ranksOf(place: KnownPlace): LabelRank[] {
  if (place.kind === 'town') return ['town', 'neighbourhood'];
  if (place.kind === 'area') return isInTown(place) ? [] : ['neighbourhood'];
  if (place.kind === 'street') return isInTown(place) ? [] : ['place'];
  // A place that goes by several names is one that people know.
  return place.aliases.length > 0 || !isInTown(place) ? ['landmark'] : ['place'];
}

/** Where two labels collide, the one with more places and names to it stays. */
function fameOf(name: string, aliases: readonly string[] = []): number {
  return aliases.length + bundledPlaces.filter(({ area }) => area === name).length;
}

export function labels(): Feature[] {
  const areas = groups(bundledPlaces.filter(isInTown), ({ area }) => area);
  const neighbourhoods = areas.filter(([, places]) => places.length > 1);
  const shields = roads
    .filter(({ grade }) => grade === 'highway')
    .flatMap(({ name, points }) =>
      points
        .filter((_, index) => index % POINTS_PER_SHIELD === 0)
        .map((point) => label('shield', name.replace(/\D/g, ''), point)),
    );
  return [
    label('town', town.name, toPoint(town.centre), bundledPlaces.length),
    ...neighbourhoods.map(([area, places]) =>
      label('neighbourhood', area, middleOf(places.map(toPoint)), fameOf(area)),
    ),
    ...waters.map(({ name, shore }) => label('water', name, middleOf(shore))),
    ...shields,
    ...bundledPlaces.flatMap((place) =>
      ranksOf(place).map((rank) =>
        label(rank, place.label, toPoint(place), fameOf(place.label, place.aliases)),
      ),
    ),
  ];
}
