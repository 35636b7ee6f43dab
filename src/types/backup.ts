import * as v from 'valibot';
import { createIntegerSchema, IdSchema, TimestampSchema } from './common';
import type { Layout } from './layout';
import type { Macro } from './macro';
import type { VoiceCommand } from './voiceCommand';

export const BACKUP_COLLECTIONS = [
  'layouts',
  'macros',
  'voiceCommands',
] as const;

const CountSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

/** Describes one backup that the computer holds. */
export const SnapshotSchema = v.object({
  id: IdSchema,
  /** The pairing that made it. A device that is reset or paired again starts a new series. */
  pairingId: v.string(),
  deviceName: v.string(),
  savedAt: TimestampSchema,
  chunkCount: CountSchema,
  counts: v.object({
    layouts: CountSchema,
    macros: CountSchema,
    voiceCommands: CountSchema,
  }),
});

export type Snapshot = v.InferOutput<typeof SnapshotSchema>;
export type BackupCounts = Snapshot['counts'];

export interface BackupContent {
  layouts: Layout[];
  macros: Macro[];
  voiceCommands: VoiceCommand[];
}
