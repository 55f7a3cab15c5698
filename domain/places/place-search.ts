import { metresBetween } from '../geo.ts';
import { isInServiceArea, type Stop } from '../service-area.ts';
import { town } from '../town.ts';
import type { KnownPlace } from './known-place.ts';
import { kindWords, usualSpelling, withOneSlip, withoutFiller, wordsOf } from './search-words.ts';

const SHOWN = 5;
const LONGEST_QUERY = 200;
const IN_TOWN_M = 10_000;
const LETTERS_THAT_NAME_A_TOWN = 4;

export interface PlaceMatches<Found extends KnownPlace = KnownPlace> {
  /** At most five, nearest to the town centre first. */
  places: Found[];
  /** Something matches, but nothing that this stop may be. */
  onlyOutsideArea: boolean;
}

interface Entry<Found> {
  place: Found;
  metresFromCentre: number;
  /** The label and each alias, with their words run together. */
  names: string[];
  /** The words of the label and aliases, each after a space. */
  nameWords: string;
  /** The same with area, kind and town, for "Legends Creekside" or "Westin hotel Whistler". */
  allWords: string;
}

/** Indexes the places once, and gives the function to call on each keystroke. */
export function placeSearch<Found extends KnownPlace>(
  places: readonly Found[],
): (query: string, stop: Stop) => PlaceMatches<Found> {
  const entries = places.map(toEntry).sort(nearestFirst);

  return (query, stop) => {
    const words = withoutFiller(wordsOf(query.slice(0, LONGEST_QUERY)));
    const matches = words.length > 0 ? matching(entries, words) : [];
    const shown = [...new Set([...plainlyMeant(matches, words), ...matches.slice(0, SHOWN)])]
      .filter(({ place }) => isInServiceArea(place, stop))
      .slice(0, SHOWN)
      .sort(nearestFirst);
    return {
      places: shown.map(({ place }) => place),
      onlyOutsideArea: shown.length === 0 && matches.length > 0,
    };
  };
}

function toEntry<Found extends KnownPlace>(place: Found): Entry<Found> {
  const names = [place.label, ...place.aliases].map(wordsOf);
  const nameWords = spaced(names.flat());
  const metresFromCentre = metresBetween(town.centre, place);
  const context = [
    place.area,
    kindWords[place.kind],
    metresFromCentre < IN_TOWN_M ? town.name : '',
  ];
  return {
    place,
    metresFromCentre,
    names: names.map((words) => runTogether(withoutFiller(words))),
    nameWords,
    allWords: nameWords + spaced(wordsOf(context.join(' '))),
  };
}

function spaced(words: string[]): string {
  return ['', ...new Set([...words, ...words.map(usualSpelling)])].join(' ');
}

function runTogether(words: string[]): string {
  return words.map(usualSpelling).join('');
}

function nearestFirst(a: Entry<unknown>, b: Entry<unknown>): number {
  return a.metresFromCentre - b.metresFromCentre;
}

/** The matches of the strictest reading of the query that finds any. */
function matching<Found>(entries: Entry<Found>[], words: string[]): Entry<Found>[] {
  const exact = words.map((word) => new RegExp(` (?:${word}|${usualSpelling(word)}\\b)`, 'u'));
  const slipped = words.map((word) => new RegExp(` (?:${withOneSlip(usualSpelling(word))})`, 'u'));
  const typed = runTogether(words);
  const readings: ((entry: Entry<Found>) => boolean)[] = [
    ({ nameWords }) => exact.every((word) => word.test(nameWords)),
    ({ allWords }) => exact.every((word) => word.test(allWords)),
    ({ names }) => names.some((name) => name.includes(typed)),
    ({ nameWords }) => slipped.every((word) => word.test(nameWords)),
    ({ allWords }) => slipped.every((word) => word.test(allWords)),
  ];
  for (const fits of readings) {
    const matches = entries.filter(fits);
    if (matches.length > 0) return matches;
  }
  return [];
}

/**
 * Matches that nearer ones must not crowd out. By distance alone, five places with "Vancouver" in
 * their names would hide both the city and its airport.
 */
function plainlyMeant<Found extends KnownPlace>(
  matches: Entry<Found>[],
  words: string[],
): Entry<Found>[] {
  const typed = runTogether(words);
  const start = new RegExp(`^(?:${withOneSlip(typed)})`, 'u');
  const named = matches.filter(({ names }) => names.includes(typed));
  const begun = matches.filter(
    ({ place, names }) =>
      typed.length >= LETTERS_THAT_NAME_A_TOWN &&
      (place.kind === 'town' || place.kind === 'airport') &&
      names.some((name) => start.test(name)),
  );
  return [...named.slice(0, SHOWN), ...begun.slice(0, SHOWN)];
}
