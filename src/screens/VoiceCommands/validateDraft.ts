import type { Action } from '../../types/action';
import type { VoiceCommand } from '../../types/voiceCommand';
import { parsePhrase } from '../../utils/voice/phrase';
import {
  createPhraseIndex,
  findExactMatch,
} from '../../utils/voice/phraseIndex';
import type { Vocabulary } from '../../utils/voice/vocabulary';

export interface CommandDraft {
  id: string;
  phrase: string;
  action?: Action;
}

export type DraftError = 'phraseRequired' | 'phraseTaken' | 'actionRequired';

/** A phrase is taken if it sounds the same as another, as "Camera two" and "camera 2" do. */
export function validateDraft(
  draft: CommandDraft,
  commands: VoiceCommand[],
  vocabulary: Vocabulary,
): DraftError | null {
  const phrase = parsePhrase(draft.phrase, vocabulary);
  if (phrase.text === '') {
    return 'phraseRequired';
  }
  const otherCommands = commands.filter(({ id }) => id !== draft.id);
  if (
    findExactMatch(
      createPhraseIndex(otherCommands, command => command.phrase, vocabulary),
      phrase,
    )
  ) {
    return 'phraseTaken';
  }
  return draft.action ? null : 'actionRequired';
}
