import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export const PLACEHOLDER = '□';

function openFont(variant: string): Font {
  const specifier = `@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`;
  const font = create(readFileSync(createRequire(import.meta.url).resolve(specifier)));
  if (!('layout' in font)) throw new Error(`Expected one font in ${specifier}, found a collection`);
  return font;
}

// Embedded because PDF's standard fonts cover only Western European characters. Parsed once
// because parsing costs several times as much as rendering a document.
const fonts = { regular: openFont('400Regular'), bold: openFont('700Bold') };

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  for (const [name, font] of Object.entries(fonts)) {
    // @ts-expect-error PDFKit accepts a parsed fontkit font, but @types/pdfkit does not list it.
    pdf.registerFont(name, font);
  }
}

/** Inter covers Latin, Greek and Cyrillic. Any other character becomes `PLACEHOLDER`. */
export function replaceUnsupportedCharacters(text: string): string {
  return Array.from(text.replace(/\p{Default_Ignorable_Code_Point}/gu, ''), (character) =>
    fonts.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : PLACEHOLDER,
  ).join('');
}
