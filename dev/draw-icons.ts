import { writeFile } from 'node:fs/promises';
import { logoPaths } from '@resort-taxi/app/ui/logo-paths.ts';
import { themes } from '@resort-taxi/app/ui/tokens.ts';
import { Resvg } from '@resvg/resvg-js';

const { light, dark } = themes;

/** The road is cut out of the peaks, since Android tints some icons by their outline alone. */
function mark(colour: string, scale: number): string {
  return `<g transform="translate(16 16) scale(${scale}) translate(-16 -16)">
    <mask id="road">
      <rect width="32" height="32" fill="white"/>
      <path d="${logoPaths.road}" fill="none" stroke="black" stroke-width="${logoPaths.roadWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <path d="${logoPaths.peaks}" fill="${colour}" mask="url(#road)"/>
  </g>`;
}

function badge({ colors }: typeof light): string {
  return `<circle cx="16" cy="16" r="16" fill="${colors.accent}"/>${mark(colors.onAccent, 1)}`;
}

const icons: Record<string, [pixels: number, drawing: string]> = {
  icon: [
    1024,
    `<rect width="32" height="32" fill="${light.colors.accent}"/>${mark('white', 1.05)}`,
  ],
  // A launcher may crop all but the middle 61%.
  'adaptive-icon': [1024, mark('white', 0.68)],
  notification: [96, mark('white', 1.4)],
  splash: [512, badge(light)],
  'splash-dark': [512, badge(dark)],
};

for (const [name, [pixels, drawing]] of Object.entries(icons)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${drawing}</svg>`;
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render().asPng();
  await writeFile(new URL(`../app/assets/icons/${name}.png`, import.meta.url), png);
}
