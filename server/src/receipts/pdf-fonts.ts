import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

export const PLACEHOLDER = '□';

function readFontFile(variant: string): Buffer {
  const specifier = `@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

/** Embedded because PDF's standard fonts cover only Western European characters. */
export const fontFiles = { regular: readFontFile('400Regular'), bold: readFontFile('700Bold') };

const regularFont = create(fontFiles.regular);
if (!('characterSet' in regularFont)) throw new Error('Expected a single font, got a collection');
const supportedCodePoints = new Set(regularFont.characterSet);

/** Inter covers Latin, Greek and Cyrillic. Any other character becomes `PLACEHOLDER`. */
export function replaceUnsupportedCharacters(text: string): string {
  return Array.from(text.replace(/\p{Default_Ignorable_Code_Point}/gu, ''), (character) =>
    supportedCodePoints.has(character.codePointAt(0) ?? 0) ? character : PLACEHOLDER,
  ).join('');
}
