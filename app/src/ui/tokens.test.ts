import { describe, expect, test } from 'vitest';
import { themes, tones } from './tokens.ts';

/** WCAG 2.2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexes) {
  const luminances = hexes.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const softTones = [tones.neutral, tones.accent, tones.ok, tones.warn, tones.danger];
const textPairs = [
  ['ink', 'surface'],
  ['onAccent', 'accent'],
  ...softTones.flatMap(({ color, ground }) => [
    [color, ground],
    [color, 'surface'],
    [color, 'bg'],
    ['ink', ground],
    ['muted', ground],
  ]),
];

describe.each(Object.values(themes))('the $scheme theme', ({ colors, map }) => {
  test('text has a contrast of at least 4.5 on each of its backgrounds', () => {
    const failingPairs = textPairs.filter(
      ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  test.each(['surface', 'bg'])('input borders have a contrast of at least 3 on %s', (name) => {
    expect(getContrastRatio(colors.outline, colors[name])).toBeGreaterThanOrEqual(3);
  });

  test.each(['land', 'forest', 'water'])(
    'map labels have a contrast of at least 4.5 on %s',
    (name) => {
      expect(getContrastRatio(map.label, map[name])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
