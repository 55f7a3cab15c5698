import { foldText } from '../fold-text.ts';
import type { PlaceKind } from './known-place.ts';

const spelledOut = new Map([
  ['ave', 'avenue'],
  ['blvd', 'boulevard'],
  ['center', 'centre'],
  ['harbor', 'harbour'],
  ['hwy', 'highway'],
  ['ln', 'lane'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['rd', 'road'],
  ['saint', 'st'],
]);

const filler = new Set(['the', 'and', 'at', 'of', 'de', 'du', 'le', 'la']);

/** What people add to a name, as in "Hilton hotel". */
export const kindWords: Partial<Record<PlaceKind, string>> = {
  lodging: 'hotel',
  lift: 'ski lift base télécabine',
  health: 'clinic clinique',
  park: 'park parc',
  school: 'school école',
};

/** The words of a text, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  return foldText(text)
    .replace(/\bl['’]|['’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** "The Westin" is the Westin, but "the" alone may be the start of "theatre". */
export function withoutFiller(words: string[]): string[] {
  const telling = words.filter((word) => !filler.has(word));
  return telling.length > 0 ? telling : words;
}

export function usualSpelling(word: string): string {
  return spelledOut.get(word) ?? word;
}

const SHORTEST_SLIP = 4;

/** A pattern for a word with one letter added, missed, wrong, or swapped with the next. */
export function withOneSlip(word: string): string {
  const letters = [...word];
  if (letters.length < SHORTEST_SLIP || /\d/.test(word)) return word;
  return letters
    .flatMap((letter, index) => {
      const before = letters.slice(0, index).join('');
      const [next = '', ...rest] = letters.slice(index + 1);
      const after = rest.join('');
      return [`${before}\\S?${letter}?${next}${after}`, `${before}${next}${letter}${after}`];
    })
    .join('|');
}
