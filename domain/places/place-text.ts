import { foldText } from '../fold-text.ts';

/** Removes what copying from a web page or word processor adds to a text. */
export function normalizePlaceText(value: string): string {
  return value
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2014]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Labels with the same key name the same place: case, accents and spacing are ignored. */
export function getLabelKey(label: string): string {
  return foldText(normalizePlaceText(label));
}

export const ALIAS_SEPARATOR = /[,;|\n]/;

export function parseAliases(list: string): string[] {
  return [...new Set(list.split(ALIAS_SEPARATOR).map(normalizePlaceText))].filter(Boolean);
}

export function formatAliases(aliases: readonly string[]): string {
  return aliases.join(', ');
}
