/* eslint @typescript-eslint/no-require-imports: ['error', { allow: ['[.]woff2$'] }] -- Metro assets */
import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';
import type { FontWeight } from './tokens.ts';

/** Accented letters beyond French. The browser fetches this subset only for text that has one. */
const LATIN_EXTENDED_RANGE = 'U+100-151, U+154-24F, U+1E00-1E9F';

function addFontFace(asset: string, unicodeRange?: string): FontFace {
  const source = `url("${Asset.fromModule(asset).uri}")`;
  const face = new FontFace('Inter', source, { weight: '100 900', display: 'swap', unicodeRange });
  document.fonts.add(face);
  return face;
}

// One variable WOFF2 subset is a tenth of the size of the four TTF files that phones bundle.
const latinFace = addFontFace(
  require('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2') as string,
);
addFontFace(
  require('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2') as string,
  LATIN_EXTENDED_RANGE,
);
// Starts the download before any text needs it. On failure, text keeps the fallback font.
latinFace.load().catch(() => undefined);

/** Always true, because a browser draws text in the fallback font until Inter has loaded. */
export function useAppFonts(): boolean {
  return true;
}

export function font(weight: FontWeight): TextStyle {
  return { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: weight };
}
