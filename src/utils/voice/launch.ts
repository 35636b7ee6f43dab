import { SPOKEN_APP_NAMES } from '../../constants/voiceLexicons';
import type { ComputerApp } from '../../types/query';
import { parsePhrase } from './phrase';
import {
  createPhraseIndex,
  findExactMatch,
  findFuzzyMatch,
} from './phraseIndex';
import type { Vocabulary } from './vocabulary';
import { splitWords } from './words';

const TRAILING_PUNCTUATION = /[.,!?\u061f]+$/;

function createLookupKey(text: string): string {
  return splitWords(text).join('');
}

function translateAppName(spokenName: string): string {
  const spokenKey = createLookupKey(spokenName);
  return (
    Object.keys(SPOKEN_APP_NAMES).find(
      name => createLookupKey(SPOKEN_APP_NAMES[name]) === spokenKey,
    ) ?? spokenName
  );
}

function removeLaunchVerb(
  words: string[],
  { launchVerbs, trailingLaunchVerbs }: Vocabulary,
): string[] {
  if (launchVerbs.has(createLookupKey(words[0]))) {
    return words.slice(1);
  }
  return trailingLaunchVerbs.has(createLookupKey(words[words.length - 1]))
    ? words.slice(0, -1)
    : [];
}

/** Returns the app's name in a transcript such as "launch Safari" or "Safari öffnen". */
export function parseLaunchRequest(
  transcript: string,
  vocabulary: Vocabulary,
): string | undefined {
  const spokenName = removeLaunchVerb(
    transcript.trim().split(/\s+/),
    vocabulary,
  )
    .join(' ')
    .replace(TRAILING_PUNCTUATION, '');
  return spokenName === '' ? undefined : translateAppName(spokenName);
}

/**
 * Returns the apps that `spokenName` can mean: the one of that name, else those whose names contain
 * it, else the most similar. Of several versions of an app, only the last in `apps` is returned.
 */
export function findAppsByName(
  apps: ComputerApp[],
  spokenName: string,
  vocabulary: Vocabulary,
): ComputerApp[] {
  const index = createPhraseIndex(apps, app => app.name, vocabulary);
  const spoken = parsePhrase(spokenName, vocabulary);
  const exactMatch = findExactMatch(index, spoken);
  if (exactMatch) {
    return [exactMatch];
  }
  const appsByUnversionedName = new Map(
    index
      .filter(({ phrase }) => ` ${phrase.text} `.includes(` ${spoken.text} `))
      .map(({ phrase, item }) => [phrase.text.replace(/[\d ]/g, ''), item]),
  );
  if (appsByUnversionedName.size > 0) {
    return [...appsByUnversionedName.values()];
  }
  const fuzzyMatch = findFuzzyMatch(index, spoken);
  return fuzzyMatch ? [fuzzyMatch] : [];
}
