import { town } from '@resort-taxi/domain/town.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitCamera, stillServes } from './camera.ts';
import { pixelsBetween } from './mercator.ts';
import { moveCars } from './moving-cars.ts';
import { subjectsOf } from './subjects.ts';

const phone = { width: 390, height: 300 };
const east = (metres) => ({ ...town.centre, lng: town.centre.lng + metres / 71_400 });
const onScreen = (camera, point) => pixelsBetween(camera.centre, point, camera.zoom);

test('every point of a frame is in view, however small the view', () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  const frames = fc.array(fc.record({ lat: degrees(49.2, 50.4), lng: degrees(-123.3, -122.7) }));
  const side = fc.integer({ min: 100, max: 2000 });
  fc.assert(
    fc.property(frames, side, side, (frame, width, height) => {
      const camera = fitCamera(subjectsOf(frame, [], []), { width, height }, 16);
      for (const { x, y } of frame.map((point) => onScreen(camera, point))) {
        expect(Math.abs(x)).toBeLessThan(width / 2);
        expect(Math.abs(y)).toBeLessThan(height / 2);
      }
    }),
    { seed: 1 },
  );
});

test('with nothing to frame, the map shows the town centre', () => {
  const { centre, zoom } = fitCamera(subjectsOf([], [], []), phone, 14);
  expect(centre).toEqual({ lat: expect.closeTo(50.1163, 6), lng: expect.closeTo(-122.9574, 6) });
  expect(zoom).toBe(14);
});

test('a call-out at the edge gets room', () => {
  const tag = { text: 'Arrive 9:54', side: 'right' };
  const pin = { id: 'end', kind: 'dropoff', at: east(3000), tag };
  const camera = fitCamera(subjectsOf([town.centre, pin.at], [pin], []), phone, 16);
  expect(phone.width / 2 - onScreen(camera, pin.at).x).toBeGreaterThan(120);
});

test('a car that is still gliding to its newest fix stays in view', () => {
  const before = moveCars([], [{ id: 'cab', at: east(900) }]);
  const cars = moveCars(before, [{ id: 'cab', at: east(400) }]);
  const camera = fitCamera(subjectsOf([town.centre, east(400)], [], cars), phone, 16);
  expect(onScreen(camera, east(900)).x).toBeLessThan(phone.width / 2);
});

test.each([
  ['holds still while the cab comes a little nearer', 1800, true],
  ['closes in once the cab is much nearer', 1000, false],
  ['backs off when the cab would leave the view', 2200, false],
])('the camera %s', (_, cabM, holds) => {
  const camera = fitCamera(subjectsOf([town.centre, east(2000)], [], []), phone, 16);
  const subjects = subjectsOf([town.centre, east(cabM)], [], []);
  expect(stillServes(camera, fitCamera(subjects, phone, 16), subjects, phone)).toBe(holds);
});
