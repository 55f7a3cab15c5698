import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export const PLACEHOLDER = '□';

// Embedded because PDF's standard fonts cover only Western European characters.
const fontFiles = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  hanAndKana: '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  hangul: '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
};
export type FontName = keyof typeof fontFiles;

/** For characters outside Inter's Latin, Greek and Cyrillic. */
const fallbackFontNames: FontName[] = ['hanAndKana', 'hangul'];

/** Consecutive characters that one font prints. */
export interface TextRun {
  fontName: FontName;
  text: string;
}

const fontCache = new Map<FontName, Font>();

/** Parses a font on first use, because the fallback fonts take 17 MB and few documents need them. */
export function loadFont(fontName: FontName): Font {
  const cachedFont = fontCache.get(fontName);
  if (cachedFont) return cachedFont;

  const path = createRequire(import.meta.url).resolve(fontFiles[fontName]);
  const font = create(readFileSync(path));
  if (!('layout' in font)) throw new Error(`Expected one font in ${path}, found a collection`);
  fontCache.set(fontName, font);
  return font;
}

function chooseFont(character: string, preferredFontName: FontName): TextRun {
  const codePoint = character.codePointAt(0) ?? 0;
  const fontName = [preferredFontName, ...fallbackFontNames].find((name) =>
    loadFont(name).hasGlyphForCodePoint(codePoint),
  );
  return fontName
    ? { fontName, text: character }
    : { fontName: preferredFontName, text: PLACEHOLDER };
}

/** PDFKit has no font fallback. A character that no font has becomes `PLACEHOLDER`. */
export function splitIntoRuns(text: string, preferredFontName: FontName): TextRun[] {
  const runs: TextRun[] = [];
  for (const character of text.replace(/\p{Default_Ignorable_Code_Point}/gu, '')) {
    const run = chooseFont(character, preferredFontName);
    const lastRun = runs.at(-1);
    if (lastRun?.fontName === run.fontName) lastRun.text += run.text;
    else runs.push(run);
  }
  return runs;
}
