import { selectDeviceLanguage } from '../utils/language';
import { getVocabulary, type Vocabulary } from '../utils/voice/vocabulary';
import { i18n } from '.';

/** Speech is recognized and matched in the language of the interface. */
export function getCurrentVocabulary(): Vocabulary {
  return getVocabulary(selectDeviceLanguage([i18n.language]));
}
