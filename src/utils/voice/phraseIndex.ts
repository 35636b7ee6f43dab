import { parsePhrase, type Phrase } from './phrase';
import { calculateSimilarity } from './similarity';
import type { Vocabulary } from './vocabulary';

export type PhraseIndex<Item> = { phrase: Phrase; item: Item }[];

const MIN_SIMILARITY_PERCENT = 80;

/** Of items that have the same phrase, the earliest is the one that matches. */
export function createPhraseIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  vocabulary: Vocabulary,
): PhraseIndex<Item> {
  return items
    .map(item => ({ phrase: parsePhrase(getText(item), vocabulary), item }))
    .filter(({ phrase }) => phrase.text !== '');
}

export function findExactMatch<Item>(
  index: PhraseIndex<Item>,
  spoken: Phrase,
): Item | undefined {
  return index.find(({ phrase }) => phrase.exactKey === spoken.exactKey)?.item;
}

function hasOwnLetter(phrase: Phrase, other: Phrase): boolean {
  return phrase.words.some(
    word => word.length === 1 && !other.words.includes(word),
  );
}

function canMatchFuzzily(first: Phrase, second: Phrase): boolean {
  return (
    first.contrastKey === second.contrastKey &&
    // Single letters enumerate as numbers do: "camera a" is not "camera b".
    !(hasOwnLetter(first, second) && hasOwnLetter(second, first))
  );
}

/** Returns the most similar item, unless it is below MIN_SIMILARITY_PERCENT or ties with a different phrase. */
export function findFuzzyMatch<Item>(
  index: PhraseIndex<Item>,
  spoken: Phrase,
): Item | undefined {
  const candidates = index
    .filter(({ phrase }) => canMatchFuzzily(phrase, spoken))
    .map(({ phrase, item }) => ({
      phrase,
      item,
      similarity: calculateSimilarity(
        phrase.text,
        spoken.text,
        MIN_SIMILARITY_PERCENT,
      ),
    }));
  const bestSimilarity = candidates.reduce(
    (best, { similarity }) => Math.max(best, similarity),
    MIN_SIMILARITY_PERCENT,
  );
  const [best, ...tied] = candidates.filter(
    ({ similarity }) => similarity === bestSimilarity,
  );
  return tied.every(({ phrase }) => phrase.text === best.phrase.text)
    ? best?.item
    : undefined;
}
