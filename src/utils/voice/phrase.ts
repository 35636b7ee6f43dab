import type { Vocabulary } from './vocabulary';
import { splitWords } from './words';

export interface Phrase {
  /** Normalized, with digits for number words. */
  words: string[];
  /** `words` separated by spaces. */
  text: string;
  /** Equal for two phrases that match exactly. It ignores spaces, except between numbers. */
  exactKey: string;
  /** The numbers and opposites in order. A fuzzy match requires equal values. */
  contrastKey: string;
}

/** "treinta y dos" has the most words of any number up to 100. */
const MAX_NUMBER_WORD_COUNT = 3;
const ARABIC_ARTICLE = /^\u0627\u0644/;

function readWordOrNumber(
  words: string[],
  startIndex: number,
  { numbersBySpelling }: Vocabulary,
) {
  for (let wordCount = MAX_NUMBER_WORD_COUNT; wordCount > 0; wordCount--) {
    const value = numbersBySpelling.get(
      words.slice(startIndex, startIndex + wordCount).join(''),
    );
    if (value !== undefined) {
      return { word: String(value), wordCount };
    }
  }
  return { word: words[startIndex], wordCount: 1 };
}

function replaceNumberWords(words: string[], vocabulary: Vocabulary): string[] {
  const replaced: string[] = [];
  for (let index = 0; index < words.length; ) {
    const { word, wordCount } = readWordOrNumber(words, index, vocabulary);
    replaced.push(word);
    index += wordCount;
  }
  return replaced;
}

function findContrast(
  word: string,
  vocabulary: Vocabulary,
): string | undefined {
  if (vocabulary.contrastWords.has(word)) {
    return word;
  }
  return (
    word.match(/\d+/g)?.join(' ') ??
    vocabulary.contrastPrefixPattern.exec(word)?.[0]
  );
}

export function parsePhrase(
  spokenText: string,
  vocabulary: Vocabulary,
): Phrase {
  const words = replaceNumberWords(splitWords(spokenText), vocabulary);
  const text = words.join(' ');
  const contrasts = words.flatMap(
    word =>
      findContrast(word, vocabulary) ??
      findContrast(word.replace(ARABIC_ARTICLE, ''), vocabulary) ??
      [],
  );
  return {
    words,
    text,
    exactKey: text.replace(/(\d) (?=\d)/g, '$1,').replace(/ /g, ''),
    contrastKey: contrasts.join(' '),
  };
}
