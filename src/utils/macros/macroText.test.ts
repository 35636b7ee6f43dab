import { utf8ToBytes } from '@noble/ciphers/utils.js';
import fc from 'fast-check';
import { buildMacro } from '../../../test/builders';
import { buildTextStep } from '../../../test/macroSteps';
import { MAX_STEP_COUNT } from '../../constants/limits';
import { MAX_MESSAGE_BYTES } from '../../constants/link';
import { MAX_TEXT_STEP_LENGTH } from '../../constants/macros';
import { encodeRecord } from '../../store/persistence/recordFormat';
import { MacroSchema } from '../../types/macro';
import { removeUntypableCharacters, splitStepText } from './macroText';

describe('MAX_TEXT_STEP_LENGTH', () => {
  test.each(['"', '\n', '語'])(
    'keeps the largest macro of %j within one record and one message',
    character => {
      const step = buildTextStep(character.repeat(MAX_TEXT_STEP_LENGTH));
      const macro = buildMacro({ steps: Array(MAX_STEP_COUNT).fill(step) });

      const record = encodeRecord(MacroSchema, macro);

      expect(utf8ToBytes(record).length).toBeLessThan(MAX_MESSAGE_BYTES);
    },
  );
});

describe('removeUntypableCharacters', () => {
  test('removes control characters and unpaired surrogates', () => {
    expect(removeUntypableCharacters('a\u0000b\u001bc\ud83c')).toBe('abc');
  });

  test('keeps tabs, line breaks, emoji and joiners', () => {
    const text = 'é\t語\r\n👩‍💻\n';

    expect(removeUntypableCharacters(text)).toBe(text);
  });
});

describe('splitStepText', () => {
  test.each(['🎬', '\r\n'])('does not split %j at the limit', unit => {
    const prefix = 'a'.repeat(MAX_TEXT_STEP_LENGTH - 1);

    expect(splitStepText(prefix + unit)).toEqual([prefix, unit]);
  });

  test('returns parts within the limit that join to the text', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary' }),
        fc.nat(500),
        (unit, repeatCount) => {
          const text = unit.repeat(repeatCount);

          const parts = splitStepText(text);

          expect(parts.join('')).toBe(text);
          expect(
            parts.filter(part => part.length > MAX_TEXT_STEP_LENGTH),
          ).toEqual([]);
        },
      ),
    );
  });
});
