import { FIX_INTERVAL_SECONDS } from '@resort-taxi/domain/fix.ts';
import { headingBetween, metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { shallow } from 'zustand/vanilla/shallow';
import type { MapCar } from './map-props.ts';

export interface MovingCar extends MapCar {
  /** The fix before this one, or this one again where the car did not drive here. */
  from: LatLng;
  glides: boolean;
  /** The heading, counted on past 360 or below 0 so that each turn goes the short way round. */
  rotation: number;
}

/** With more marks than this, as on the live board, the costlier refinements are left out. */
export const CROWD = 40;
/** With more cars than this, gliding would repaint every frame, so cars jump to each fix. */
export const LARGE_FLEET_SIZE = 100;
export const TURN_MS = 600;
/** A parked phone's position wanders by about this much, which is no reason to turn. */
const DRIFT_M = 4;
const LONGEST_GLIDE_M = 1000;

const CAR_FIELDS = ['label', 'heading', 'tone', 'halo', 'small'] as const;

function isSameCar(previous: MapCar, car: MapCar): boolean {
  return (
    shallow(previous.at, car.at) &&
    shallow(previous.tag, car.tag) &&
    CAR_FIELDS.every((field) => previous[field] === car[field])
  );
}

/** An unchanged car keeps its object identity, so that its memoized marker does not render. */
export function moveCars(before: readonly MovingCar[], cars: readonly MapCar[]): MovingCar[] {
  const known = new Map(before.map((car) => [car.id, car]));
  return cars.map((car) => {
    const previous = known.get(car.id);
    if (previous && isSameCar(previous, car)) return previous;
    const was = previous ?? { at: car.at, from: car.at, glides: false, rotation: 0 };
    const metres = metresBetween(was.at, car.at);
    const heading =
      car.heading ?? (metres > DRIFT_M ? headingBetween(was.at, car.at) : was.rotation);
    const rotation = heading + 360 * Math.round((was.rotation - heading) / 360);
    if (metres === 0) return { ...car, from: was.from, glides: was.glides, rotation };
    const glides = metres < LONGEST_GLIDE_M && cars.length <= LARGE_FLEET_SIZE;
    return { ...car, from: glides ? was.at : car.at, glides, rotation };
  });
}

/** A glide lasts about as long as the wait for its fix did, so a driving car never seems to halt. */
export function glideMs(sinceLastFixMs: number): number {
  return Math.min(Math.max(sinceLastFixMs, 300), FIX_INTERVAL_SECONDS * 1000 - 200);
}
