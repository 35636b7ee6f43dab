import fc from 'fast-check';
import { buildControl } from '../../../test/builders';
import { LANGUAGES, type Language } from '../../types/settings';
import type { SpokenCommand } from '../../types/voiceCommand';
import { matchCommand } from './matchCommand';
import { createPhraseIndex } from './phraseIndex';
import { calculateSimilarity } from './similarity';
import { getVocabulary } from './vocabulary';

type PhraseCase = [language: Language, transcript: string, phrase: string];

function findCommand(
  transcript: string,
  phrases: string[],
  language: Language = 'en',
) {
  const vocabulary = getVocabulary(language);
  const commands = phrases.map(
    (name): SpokenCommand => ({
      kind: 'control',
      name,
      control: buildControl(),
    }),
  );
  return matchCommand(
    transcript,
    createPhraseIndex(commands, ({ name }) => name, vocabulary),
    vocabulary,
  );
}

test.each<PhraseCase>([
  ['en', '  GO, live! ', 'Go live'],
  ['en', 'export', 'Export…'],
  ['en', 'cafe', 'Café'],
  ['en', 'back up', 'Backup'],
  ['en', 'zoom minus', 'Zoom −'],
  ['es', '¿camara?', 'Cámara'],
  ['de', 'gross', 'Groß'],
  ['ar', 'ابدا', 'اِبْدَأ'],
  ['ar', 'شاشه', 'شاشة'],
])(
  'in %s, "%s" matches "%s" despite case, accents and punctuation',
  (language, transcript, phrase) => {
    expect(findCommand(transcript, ['Zoom +', phrase], language)?.name).toBe(
      phrase,
    );
  },
);

test.each<PhraseCase>([
  ['en', 'camera two', 'Camera 2'],
  ['en', 'camera 2', 'Camera two'],
  ['en', 'scene twenty-five', 'Scene 25'],
  ['en', 'zoom one hundred', 'Zoom 100%'],
  ['es', 'cámara dos', 'Cámara 2'],
  ['es', 'escena veintidós', 'Escena 22'],
  ['es', 'escena treinta y uno', 'Escena 31'],
  ['de', 'Kamera zwei', 'Kamera 2'],
  ['de', 'Szene einundzwanzig', 'Szene 21'],
  ['ar', 'كاميرا اثنين', 'كاميرا ٢'],
  ['ar', 'مشهد ثلاثة عشر', 'مشهد 13'],
  ['ar', 'مشهد خمسة وعشرين', 'مشهد 25'],
])('in %s, the number in "%s" matches "%s"', (language, transcript, phrase) => {
  expect(findCommand(transcript, [phrase], language)?.name).toBe(phrase);
});

test.each<PhraseCase>([
  ['en', 'start streamin', 'start streaming'],
  ['en', 'mute my microphone', 'mute microphone'],
  ['en', 'add a marker', 'add marker'],
  ['en', 'haste', 'paste'],
  ['es', 'inicia grabación', 'iniciar grabación'],
  ['de', 'Aufnahme startet', 'Aufnahme starten'],
  ['ar', 'ابدأ تسجيل', 'ابدأ التسجيل'],
])('in %s, "%s" is similar enough to "%s"', (language, transcript, phrase) => {
  expect(findCommand(transcript, [phrase], language)?.name).toBe(phrase);
});

test('a similarity of 0.75 is not enough', () => {
  expect(findCommand('cope', ['copy'])).toBeUndefined();
});

test.each<PhraseCase>([
  ['en', 'stop streaming', 'start streaming'],
  ['en', 'unmute microphone', 'mute microphone'],
  ['en', 'camera 2', 'camera 1'],
  ['en', 'camera b', 'camera a'],
  ['en', 'playback speed 1.5', 'playback speed 15'],
  ['en', 'studio lights off', 'studio lights on'],
  ['en', 'deselect all layers', 'select all layers'],
  ['en', 'import project', 'export project'],
  ['en', 'increase brush size', 'decrease brush size'],
  ['es', 'desactivar micrófono', 'activar micrófono'],
  ['es', 'bajar el volumen principal', 'subir el volumen principal'],
  ['de', 'mikrofon ausschalten', 'mikrofon einschalten'],
  ['de', 'studiolicht aus', 'studiolicht an'],
  ['de', 'ebene entsperren', 'ebene sperren'],
  ['ar', 'أوقف تسجيل الشاشة الرئيسية', 'ابدأ تسجيل الشاشة الرئيسية'],
  ['ar', 'انتقل إلى المشهد السابق', 'انتقل إلى المشهد التالي'],
])(
  'in %s, "%s" and "%s" never match although they are similar',
  (language, first, second) => {
    expect(calculateSimilarity(first, second, 0)).toBeGreaterThanOrEqual(80);
    expect(findCommand(first, [second], language)).toBeUndefined();
    expect(findCommand(second, [first], language)).toBeUndefined();
  },
);

test('an exact match has priority over an earlier fuzzy one', () => {
  expect(findCommand('layers', ['layer', 'layers'])?.name).toBe('layers');
});

test('a transcript that is equally similar to two phrases matches neither', () => {
  expect(findCommand('track', ['trace', 'trick'])).toBeUndefined();
});

test('a fuzzy match has priority over launching an app', () => {
  expect(findCommand('open files', ['Open file'])?.kind).toBe('control');
});

test.each<PhraseCase>([
  ['en', 'Launch Capture One.', 'Capture One'],
  ['en', 'open Safari', 'Safari'],
  ['es', 'Abre Safari', 'Safari'],
  ['de', 'Öffne Safari', 'Safari'],
  ['de', 'Safari öffnen', 'Safari'],
  ['ar', 'افتح سفاري', 'Safari'],
  ['ar', 'شغّل Blender', 'Blender'],
])('in %s, "%s" launches %s', (language, transcript, name) => {
  expect(findCommand(transcript, [], language)).toEqual({
    kind: 'launch',
    name,
  });
});

test.each(['', ' ', '?!', 'launch'])(
  '"%s" matches nothing, not even a key without a label',
  transcript => {
    expect(findCommand(transcript, ['', '…'])).toBeUndefined();
  },
);

test('phrases that differ in a number never match', () => {
  fc.assert(
    fc.property(
      fc.lorem(),
      fc.uniqueArray(fc.nat(999), { minLength: 2, maxLength: 2 }),
      (words, [first, second]) => {
        expect(
          findCommand(`go ${words} ${first}`, [`go ${words} ${second}`]),
        ).toBeUndefined();
      },
    ),
  );
});

test('any phrase matches itself in any language', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom(...LANGUAGES),
      (text, language) => {
        expect(findCommand(`x${text}`, [`x${text}`], language)?.kind).toBe(
          'control',
        );
      },
    ),
  );
});
