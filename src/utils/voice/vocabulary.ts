import {
  VOICE_LEXICONS,
  type VoiceLexicon,
} from '../../constants/voiceLexicons';
import type { Language } from '../../types/settings';
import { splitWords } from './words';

/** The lexicons of one language and of English, normalized for lookups. Built-in labels are English. */
export interface Vocabulary {
  /** The keys have no spaces, because recognizers differ in how they split a number. */
  numbersBySpelling: Map<string, number>;
  contrastWords: Set<string>;
  /** Matches the longest contrast prefix of a word. */
  contrastPrefixPattern: RegExp;
  launchVerbs: Set<string>;
  trailingLaunchVerbs: Set<string>;
}

const vocabularies = new Map<Language, Vocabulary>();

function splitSpellings(list: string): string[][] {
  return list.split(/\s+/).map(entry => entry.split('/'));
}

/** Returns each spelling of the numbers from 0 to 100 with its value. */
function listNumberSpellings(lexicon: VoiceLexicon): [string, number][] {
  const entries: [string, number][] = [];
  const addSpellings = (spellings: string[], value: number) =>
    spellings.forEach(spelling =>
      entries.push([splitWords(spelling).join(''), value]),
    );

  const smallNumbers = splitSpellings(lexicon.smallNumbers);
  smallNumbers.forEach(addSpellings);
  splitSpellings(lexicon.tens).forEach((tensSpellings, tensIndex) => {
    const tensValue = (tensIndex + 2) * 10;
    addSpellings(tensSpellings, tensValue);
    for (let unit = 1; unit < 10 && tensValue < 100; unit++) {
      const compounds = tensSpellings.flatMap(tens =>
        smallNumbers[unit].map(spelling =>
          lexicon.spellCompound(tens, spelling),
        ),
      );
      addSpellings(compounds, tensValue + unit);
    }
  });
  return entries;
}

function createVocabulary(lexicons: VoiceLexicon[]): Vocabulary {
  const listWords = (
    selectList: (lexicon: VoiceLexicon) => string | undefined,
  ) => lexicons.flatMap(lexicon => splitWords(selectList(lexicon) ?? ''));
  const prefixes = listWords(lexicon => lexicon.contrastPrefixes).sort(
    (first, second) => second.length - first.length,
  );
  return {
    numbersBySpelling: new Map(lexicons.flatMap(listNumberSpellings)),
    contrastWords: new Set(listWords(lexicon => lexicon.contrastWords)),
    contrastPrefixPattern: new RegExp(`^(?:${prefixes.join('|')})`),
    launchVerbs: new Set(listWords(lexicon => lexicon.launchVerbs)),
    trailingLaunchVerbs: new Set(
      listWords(lexicon => lexicon.trailingLaunchVerbs),
    ),
  };
}

export function getVocabulary(language: Language): Vocabulary {
  const vocabulary =
    vocabularies.get(language) ??
    createVocabulary([
      ...new Set([VOICE_LEXICONS.en, VOICE_LEXICONS[language]]),
    ]);
  vocabularies.set(language, vocabulary);
  return vocabulary;
}
