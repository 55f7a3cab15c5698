import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { town } from '@resort-taxi/domain/town.ts';
import type { Subject } from './camera.ts';
import type { MapPin } from './map-props.ts';
import { reachOf } from './marks/reach.ts';
import { CROWD, type MovingCar } from './moving-cars.ts';

/** What the camera must show for a frame: its corners, and the marks in it with their call-outs. */
export function subjectsOf(
  frame: readonly LatLng[],
  pins: readonly MapPin[],
  cars: readonly MovingCar[],
): Subject[] {
  const points = frame.length > 0 ? frame : [town.centre];
  const corner = (pick: typeof Math.min): LatLng =>
    points.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lng: pick(a.lng, b.lng) }));
  const [low, high] = [corner(Math.min), corner(Math.max)];
  const bare = (at: LatLng): Subject => ({ at, reach: reachOf({}) });
  if (low.lat === high.lat && low.lng === high.lng) return [bare(low)];

  const isFramed = ({ at: { lat, lng } }: { at: LatLng }): boolean =>
    lat >= low.lat && lat <= high.lat && lng >= low.lng && lng <= high.lng;
  // A car is drawn on its way to its newest fix, so both ends of that glide belong in view.
  const marks = [
    ...pins.filter(isFramed),
    ...cars.filter(isFramed).flatMap((car) => [car, { ...car, at: car.from }]),
  ];
  const noticed = marks.length > CROWD ? [] : marks;
  // Small tags are laid out for the camera, so framing them would be a feedback loop.
  const markSubjects = noticed.map((mark) =>
    mark.tag?.small ? bare(mark.at) : { at: mark.at, reach: reachOf(mark) },
  );
  return [bare(low), bare(high), ...markSubjects];
}
