import fc from 'fast-check';
import { buildLayout, buildMacro } from '../../../test/builders';
import type { BackupContent } from '../../types/backup';
import { BackupDecoder, encodeBackup, MAX_CHUNK_LENGTH } from './backupFormat';

function buildContent(text: string): BackupContent {
  return {
    layouts: [buildLayout()],
    macros: [buildMacro({ steps: [{ type: 'text', value: text }] })],
    voiceCommands: [
      {
        id: 'voice-1',
        phrase: 'Go',
        action: { kind: 'macro', payload: { macroId: 'macro-1' } },
      },
    ],
  };
}

/** Each chunk passes through UTF-8, as it does on the computer. */
function decodeChunks(chunks: Iterable<string>) {
  const decoder = new BackupDecoder();
  for (const chunk of chunks) {
    decoder.addChunk(Buffer.from(chunk).toString());
  }
  return decoder;
}

test('any text survives encoding and decoding', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      const content = buildContent(text);

      expect(decodeChunks(encodeBackup(content)).content).toEqual(content);
    }),
  );
});

test.each(['', 'x'])(
  'an emoji at a chunk boundary stays whole after the prefix "%s"',
  prefix => {
    const content = buildContent(prefix + '🎛'.repeat(MAX_CHUNK_LENGTH));

    expect(decodeChunks(encodeBackup(content)).content).toEqual(content);
  },
);

test('an item larger than a link message is split into small chunks', () => {
  const chunks = [...encodeBackup(buildContent('語'.repeat(450_000)))];

  expect(Math.max(...chunks.map(chunk => chunk.length))).toBe(MAX_CHUNK_LENGTH);
});

test('unreadable items are counted, and the others are read', () => {
  const content = buildContent('Hello');

  const decoder = decodeChunks([
    'not JSON\n{"collection":"macros","item":{}}\n',
    ...encodeBackup(content),
  ]);

  expect(decoder).toMatchObject({ content, unreadableCount: 2 });
});
