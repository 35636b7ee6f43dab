import * as v from 'valibot';
import {
  BACKUP_COLLECTIONS,
  type BackupContent,
  type BackupCounts,
} from '../../types/backup';
import { LayoutSchema } from '../../types/layout';
import { MacroSchema } from '../../types/macro';
import { VoiceCommandSchema } from '../../types/voiceCommand';
import { truncateText } from '../text';

/** In UTF-16 units. A chunk is encoded and encrypted in one task, so it must be small. */
export const MAX_CHUNK_LENGTH = 32_768;

const LineSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('collection', [
    v.object({ collection: v.literal('layouts'), item: LayoutSchema }),
    v.object({ collection: v.literal('macros'), item: MacroSchema }),
    v.object({
      collection: v.literal('voiceCommands'),
      item: VoiceCommandSchema,
    }),
  ]),
);

export function countItems(content: BackupContent): BackupCounts {
  return {
    layouts: content.layouts.length,
    macros: content.macros.length,
    voiceCommands: content.voiceCommands.length,
  };
}

export function hasItems(counts: BackupCounts): boolean {
  return BACKUP_COLLECTIONS.some(collection => counts[collection] > 0);
}

/** Yields JSON Lines, one item a line, in chunks. An item is serialized only when its chunk is requested. */
export function* encodeBackup(content: BackupContent): Generator<string> {
  let text = '';
  for (const collection of BACKUP_COLLECTIONS) {
    for (const item of content[collection]) {
      text += `${JSON.stringify({ collection, item })}\n`;
      while (text.length > MAX_CHUNK_LENGTH) {
        // Half of a surrogate pair has no UTF-8 encoding.
        const chunk = truncateText(text, MAX_CHUNK_LENGTH);
        text = text.slice(chunk.length);
        yield chunk;
      }
    }
  }
  yield text;
}

/** Reads the chunks of encodeBackup in order. An invalid item is counted, and does not affect the others. */
export class BackupDecoder {
  readonly content: BackupContent = {
    layouts: [],
    macros: [],
    voiceCommands: [],
  };
  unreadableCount = 0;
  private partialLine = '';

  addChunk(chunk: string): void {
    const lines = (this.partialLine + chunk).split('\n');
    this.partialLine = lines.pop() ?? '';
    for (const line of lines) {
      const parsed = v.safeParse(LineSchema, line);
      if (parsed.success) {
        const items: unknown[] = this.content[parsed.output.collection];
        items.push(parsed.output.item);
      } else {
        this.unreadableCount += 1;
      }
    }
  }
}
