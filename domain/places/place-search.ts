import { metresBetween } from '../geo.ts';
import { isInServiceArea, type Stop } from '../service-area.ts';
import { town } from '../town.ts';
import type { KnownPlace } from './known-place.ts';
import { kindWords, usualSpelling, withOneSlip, withoutFiller, wordsOf } from './search-words.ts';
import { createWordIndex } from './word-index.ts';

export const MAX_RESULT_COUNT = 5;
const MAX_QUERY_LENGTH = 200;
const IN_TOWN_M = 10_000;
const MIN_TOWN_PREFIX_LENGTH = 4;

export interface PlaceMatches<Found extends KnownPlace = KnownPlace> {
  /** At most five, nearest to the town centre first. */
  places: Found[];
  /** Something matches, but nothing that this stop may be. */
  onlyOutsideArea: boolean;
}

export type PlaceSearch<Found extends KnownPlace = KnownPlace> = (
  query: string,
  stop: Stop,
) => PlaceMatches<Found>;

interface Entry<Found> {
  place: Found;
  metresFromCentre: number;
  /** The label and each alias, with their words joined. */
  names: string[];
  nameWords: string[];
  /** Area, kind and town, for "Legends Creekside" or "Westin hotel Whistler". */
  contextWords: string[];
}

/** Indexes `places` once, and returns the function to call on each keystroke. */
export function createPlaceSearch<Found extends KnownPlace>(
  places: readonly Found[],
): PlaceSearch<Found> {
  const findMatches = createMatcher(createEntries(places).sort(compareDistance));

  return (query, stop) => {
    const words = withoutFiller(wordsOf(query.slice(0, MAX_QUERY_LENGTH)));
    const matches = words.length > 0 ? findMatches(words) : [];
    const candidates = [
      ...findPriorityMatches(matches, words),
      ...matches.slice(0, MAX_RESULT_COUNT),
    ];
    const results = [...new Set(candidates)]
      .filter(({ place }) => isInServiceArea(place, stop))
      .slice(0, MAX_RESULT_COUNT)
      .sort(compareDistance);
    return {
      places: results.map(({ place }) => place),
      onlyOutsideArea: results.length === 0 && matches.length > 0,
    };
  };
}

function createEntries<Found extends KnownPlace>(places: readonly Found[]): Entry<Found>[] {
  const wordsByContext = new Map<string, string[]>();
  return places.map((place) => {
    const names = [place.label, ...place.aliases].map(wordsOf);
    const metresFromCentre = metresBetween(town.centre, place);
    const townName = metresFromCentre < IN_TOWN_M ? town.name : '';
    const context = [place.area, kindWords[place.kind], townName].join(' ');
    const contextWords = wordsByContext.get(context) ?? addUsualSpellings(wordsOf(context));
    wordsByContext.set(context, contextWords);
    return {
      place,
      metresFromCentre,
      names: names.map((words) => joinWords(withoutFiller(words))),
      nameWords: addUsualSpellings(names.flat()),
      contextWords,
    };
  });
}

function addUsualSpellings(words: string[]): string[] {
  return [...new Set(words.concat(words.map(usualSpelling)))];
}

function joinWords(words: string[]): string {
  return words.map(usualSpelling).join('');
}

function compareDistance(a: Entry<unknown>, b: Entry<unknown>): number {
  return a.metresFromCentre - b.metresFromCentre;
}

/** The returned function gives the matches of the strictest strategy that finds any. */
function createMatcher<Found>(entries: Entry<Found>[]): (words: string[]) => Entry<Found>[] {
  const nameIndex = createWordIndex(entries, (entry) => entry.nameWords);
  const fullIndex = createWordIndex(entries, (entry) => entry.nameWords.concat(entry.contextWords));
  const joinedNames = entries.map(({ names }) => names.join(' '));

  function findBySubstring(words: string[]): Entry<Found>[] {
    const joinedQuery = joinWords(words);
    return entries.filter((_, index) => joinedNames[index]?.includes(joinedQuery));
  }

  const strategies = [
    nameIndex.findByPrefix,
    fullIndex.findByPrefix,
    findBySubstring,
    nameIndex.findWithTypo,
    fullIndex.findWithTypo,
  ];
  return (words) => {
    for (const findMatches of strategies) {
      const matches = findMatches(words);
      if (matches.length > 0) return matches;
    }
    return [];
  };
}

/**
 * Matches that nearer ones must not displace. By distance alone, five places with "Vancouver" in
 * their names would hide both the city and its airport.
 */
function findPriorityMatches<Found extends KnownPlace>(
  matches: Entry<Found>[],
  words: string[],
): Entry<Found>[] {
  const joinedQuery = joinWords(words);
  const prefixPattern = new RegExp(`^(?:${withOneSlip(joinedQuery)})`, 'u');
  const exactMatches = matches.filter(({ names }) => names.includes(joinedQuery));
  const townMatches = matches.filter(
    ({ place, names }) =>
      joinedQuery.length >= MIN_TOWN_PREFIX_LENGTH &&
      (place.kind === 'town' || place.kind === 'airport') &&
      names.some((name) => prefixPattern.test(name)),
  );
  return [...exactMatches.slice(0, MAX_RESULT_COUNT), ...townMatches.slice(0, MAX_RESULT_COUNT)];
}
