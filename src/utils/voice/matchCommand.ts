import type { SpokenCommand } from '../../types/voiceCommand';
import { parseLaunchRequest } from './launch';
import { parsePhrase } from './phrase';
import {
  findExactMatch,
  findFuzzyMatch,
  type PhraseIndex,
} from './phraseIndex';
import type { Vocabulary } from './vocabulary';

function createLaunchCommand(
  transcript: string,
  vocabulary: Vocabulary,
): SpokenCommand | undefined {
  const appName = parseLaunchRequest(transcript, vocabulary);
  return appName === undefined ? undefined : { kind: 'launch', name: appName };
}

/** Matches `transcript` exactly, then fuzzily, then as "launch <app>". */
export function matchCommand(
  transcript: string,
  index: PhraseIndex<SpokenCommand>,
  vocabulary: Vocabulary,
): SpokenCommand | undefined {
  const spoken = parsePhrase(transcript, vocabulary);
  return (
    findExactMatch(index, spoken) ??
    findFuzzyMatch(index, spoken) ??
    createLaunchCommand(transcript, vocabulary)
  );
}
