import { town } from '@resort-taxi/domain/town.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { project, unproject } from '../../../ui/map/mercator.ts';
import { doBoxesOverlap } from './box-index.ts';
import { getCarBox, getTagBox } from './mark-boxes.ts';
import { layOutTags, TAG_PRIORITIES } from './tag-layout.ts';

const viewport = { centre: town.centre, zoom: 13, width: 400, height: 400 };

/** `x` and `y` are pixels from the centre of `viewport`. Cabs are numbered from 1 by default. */
function listTags(cabs) {
  const origin = project(viewport.centre, viewport.zoom);
  const requests = cabs.map(({ x, y, ...overrides }, index) => ({
    id: String(index),
    cabNumber: index + 1,
    at: unproject({ x: origin.x + x, y: origin.y + y }, viewport.zoom),
    priority: TAG_PRIORITIES.normal,
    ...overrides,
  }));
  return [...layOutTags(requests, viewport)].map(([id, tag]) => ({
    ...tag,
    box: getTagBox(cabs[Number(id)], tag),
  }));
}

const listTexts = (cabs) => listTags(cabs).map(({ text }) => text);

const createRank = (cabCount, overrides = {}) =>
  Array.from({ length: cabCount }, () => ({ x: 0, y: 0, ...overrides }));

const surroundingCabs = [
  { x: 0, y: -35 },
  { x: 35, y: 0 },
  { x: -35, y: 0 },
  { x: 0, y: 35 },
];

test('distant cabs each have a tag on top', () => {
  expect(
    listTags([
      { x: -100, y: 0 },
      { x: 100, y: 0 },
    ]),
  ).toMatchObject([
    { text: '1', side: 'top' },
    { text: '2', side: 'top' },
  ]);
});

test('five cabs at a rank share one tag', () => {
  expect(listTexts(createRank(5))).toEqual(['1, 2, 3, 4, 5']);
});

test('a tag counts the cabs after the fifth', () => {
  expect(listTexts(createRank(8))).toEqual(['1, 2, 3, 4, 5 +3']);
});

test('a tag lists fewer numbers if five would be truncated', () => {
  const cabs = createRank(5).map((cab, index) => ({ ...cab, cabNumber: 9001 + index }));

  expect(listTexts(cabs)).toEqual(['9001, 9002, 9003 +2']);
});

test('a rank that is surrounded by cabs keeps its tag', () => {
  expect(listTexts([...createRank(5), ...surroundingCabs])).toContain('1, 2, 3, 4, 5');
});

test('the selected cab and a silent cab at a rank have tags of their own', () => {
  const cabs = [
    ...createRank(3),
    { x: 0, y: 0, priority: TAG_PRIORITIES.silent },
    { x: 0, y: 0, priority: TAG_PRIORITIES.selected },
  ];

  expect(listTexts(cabs)).toEqual(['5', '4', '1, 2, 3']);
});

test('the selected cab keeps its tag when it is surrounded by cabs', () => {
  const selectedCab = { x: 0, y: 0, priority: TAG_PRIORITIES.selected };

  expect(listTexts([...surroundingCabs, selectedCab])).toContain('5');
});

test('a tag at the edge of the viewport moves to the inner side', () => {
  expect(listTags(createRank(5, { x: 180 }))).toMatchObject([{ side: 'left' }]);
});

test('with over 100 cabs in view, normal cabs have no tag', () => {
  const silentCab = { x: 100, y: 0, priority: TAG_PRIORITIES.silent };

  expect(listTexts([silentCab, ...createRank(100)])).toEqual(['1']);
});

test('cabs outside the viewport do not count towards that limit', () => {
  expect(listTexts([...createRank(2), ...createRank(300, { x: 1000 })])).toEqual(['1, 2']);
});

// Multiples of 7.001 keep boxes from touching exactly, where the projection's rounding would decide.
const offsetArbitrary = fc.integer({ min: -30, max: 30 }).map((step) => step * 7.001);
const fleetArbitrary = fc.array(
  fc.record({
    x: offsetArbitrary,
    y: offsetArbitrary,
    priority: fc.constantFrom(...Object.values(TAG_PRIORITIES)),
  }),
  { maxLength: 150, size: 'max' },
);

test('no two tags overlap in any fleet', () => {
  fc.assert(
    fc.property(fleetArbitrary, (cabs) => {
      const tags = listTags(cabs);
      for (const tag of tags) {
        expect(tags.filter(({ box }) => doBoxesOverlap(box, tag.box))).toEqual([tag]);
      }
    }),
    { seed: 1 },
  );
});

test('a tag that overlaps a car is raised in any fleet', () => {
  fc.assert(
    fc.property(fleetArbitrary, (cabs) => {
      for (const { box, zIndex = 0 } of listTags(cabs)) {
        expect(zIndex > 0).toBe(cabs.some((cab) => doBoxesOverlap(getCarBox(cab), box)));
      }
    }),
    { seed: 1 },
  );
});
