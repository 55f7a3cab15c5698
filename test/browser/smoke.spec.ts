import { themes } from '@resort-taxi/app/ui/tokens.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

test.use({ hasSketchMap: true });

/** Returns whether any pixel of a screenshot of `page` has the colour `hexColor`. */
async function hasPixelColor(page, hexColor) {
  const pngBytes = [...(await page.screenshot())];
  return page.evaluate(
    async ([bytes, expectedRgb]) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const pixels = new DataView(canvas.getImageData(0, 0, image.width, image.height).data.buffer);
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        if (pixels.getUint32(offset) >>> 8 === expectedRgb) return true;
      }
      return false;
    },
    [pngBytes, parseInt(hexColor.slice(1), 16)],
  );
}

test('the home screen draws the sketch map with no tile server', async ({ world, openApp }) => {
  const page = await openApp(await world.rider());

  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
  await expect.poll(() => hasPixelColor(page, themes.light.map.forest)).toBe(true);
  await saveScreenshot(page, 'home');
});
