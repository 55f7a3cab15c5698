import { expect, test } from 'vitest';
import { computeMapLayout } from './map-layout.ts';

const smallPhone = {
  formFactor: 'portraitPhone',
  safeArea: { top: 20, right: 0, bottom: 0, left: 0 },
  screenHeight: 640,
  controlsHeight: 48,
  sheetHeight: 400,
} as const;

test('the map is framed beside a single corner button', () => {
  const { covered } = computeMapLayout(smallPhone, { frameBeside: 'left' });

  expect(covered).toEqual({ top: 20, right: 0, bottom: 400, left: 64 });
});

test('the map is framed below a banner, despite frameBeside', () => {
  const { covered } = computeMapLayout(
    { ...smallPhone, controlsHeight: 120 },
    { frameBeside: 'left' },
  );

  expect(covered).toEqual({ top: 152, right: 0, bottom: 400, left: 0 });
});

test('in landscape, the panel fills the height and avoids the notch and the home bar', () => {
  const { panel } = computeMapLayout(
    {
      ...smallPhone,
      formFactor: 'landscapePhone',
      screenHeight: 390,
      safeArea: { top: 0, right: 47, bottom: 21, left: 47 },
    },
    {},
  );

  expect(panel).toEqual({ top: 12, left: 63, width: 344, height: 345 });
});
