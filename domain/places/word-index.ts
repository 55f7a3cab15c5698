import { usualSpelling, withOneSlip } from './search-words.ts';

/** Each method returns the items that match every word, in the order that they were indexed. */
export interface WordIndex<Item> {
  findByPrefix: (queryWords: string[]) => Item[];
  /** Tolerates one typo in each word. */
  findWithTypo: (queryWords: string[]) => Item[];
}

/** The index of the first element of `sortedWords` that is not less than `word`. */
function findLowerBound(sortedWords: string[], word: string): number {
  let low = 0;
  let high = sortedWords.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedWords[middle] ?? '') < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findWordsByPrefix(vocabulary: string[], prefix: string): string[] {
  const start = findLowerBound(vocabulary, prefix);
  const end = findLowerBound(vocabulary, `${prefix}\uffff`);
  return [...vocabulary.slice(start, end), usualSpelling(prefix)];
}

function findWordsWithTypo(vocabulary: string[], queryWord: string): string[] {
  const word = usualSpelling(queryWord);
  const pattern = new RegExp(`^(?:${withOneSlip(word)})`, 'u');
  // One typo leaves the text on one side of the middle letter intact, which is cheaper to test.
  const middle = Math.floor(word.length / 2);
  const head = word.slice(0, middle);
  const tail = word.slice(middle + 1);
  return vocabulary.filter(
    (candidate) =>
      (candidate.startsWith(head) || candidate.includes(tail)) && pattern.test(candidate),
  );
}

/** An inverted index, so that a query tests each distinct word once rather than each item. */
export function createWordIndex<Item>(
  items: Item[],
  getWords: (item: Item) => string[],
): WordIndex<Item> {
  const itemIndexesByWord = new Map<string, number[]>();
  items.forEach((item, index) => {
    for (const word of getWords(item)) {
      const itemIndexes = itemIndexesByWord.get(word);
      if (itemIndexes) itemIndexes.push(index);
      else itemIndexesByWord.set(word, [index]);
    }
  });
  const vocabulary = [...itemIndexesByWord.keys()].sort();

  function findItems(queryWords: string[], findWords: typeof findWordsByPrefix): Item[] {
    // For each item, how many query words it has matched without missing one.
    const matchCounts = new Uint8Array(items.length);
    for (const [wordIndex, queryWord] of queryWords.entries()) {
      for (const word of findWords(vocabulary, queryWord)) {
        for (const itemIndex of itemIndexesByWord.get(word) ?? []) {
          if (matchCounts[itemIndex] === wordIndex) matchCounts[itemIndex] = wordIndex + 1;
        }
      }
      if (!matchCounts.includes(wordIndex + 1)) return [];
    }
    return items.filter((_, index) => matchCounts[index] === queryWords.length);
  }

  return {
    findByPrefix: (queryWords) => findItems(queryWords, findWordsByPrefix),
    findWithTypo: (queryWords) => findItems(queryWords, findWordsWithTypo),
  };
}
