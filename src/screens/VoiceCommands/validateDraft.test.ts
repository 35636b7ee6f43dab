import { buildVoiceCommand } from '../../../test/widgetBuilders';
import { getVocabulary } from '../../utils/voice/vocabulary';
import { validateDraft } from './validateDraft';

const STORED = buildVoiceCommand('Camera 2');

test.each([
  ['only punctuation', buildVoiceCommand(' ?! '), 'phraseRequired'],
  [
    'a phrase that sounds like another',
    buildVoiceCommand('camera TWO'),
    'phraseTaken',
  ],
  ['no action', { id: 'new', phrase: 'Camera 3' }, 'actionRequired'],
  ['its own unchanged phrase', STORED, null],
])('validates a draft with %s', (_description, draft, expected) => {
  expect(validateDraft(draft, [STORED], getVocabulary('en'))).toBe(expected);
});
