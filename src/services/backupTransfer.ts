import * as v from 'valibot';
import type { BackupContent, Snapshot } from '../types/backup';
import type { Result } from '../types/result';
import {
  BackupDecoder,
  countItems,
  encodeBackup,
} from '../utils/backup/backupFormat';
import type { Link } from './link/Link';

/** Sends one chunk at a time, so that a key press never waits behind more than one. */
export async function uploadBackup(
  link: Link,
  content: BackupContent,
  waitBeforeChunk: () => Promise<void>,
): Promise<Result> {
  let chunkCount = 0;
  for (const text of encodeBackup(content)) {
    await waitBeforeChunk();
    const result = await link.request({
      t: 'writeBackupChunk',
      index: chunkCount,
      text,
    });
    if (!result.ok) {
      return result;
    }
    chunkCount += 1;
  }
  return link.request({
    t: 'commitBackup',
    chunkCount,
    counts: countItems(content),
  });
}

export async function downloadBackup(
  link: Link,
  { id: snapshotId, chunkCount }: Snapshot,
): Promise<Result<{ content: BackupContent; unreadableCount: number }>> {
  const decoder = new BackupDecoder();
  for (let index = 0; index < chunkCount; index++) {
    const result = await link.requestData(
      { t: 'readBackupChunk', snapshotId, index },
      v.string(),
    );
    if (!result.ok) {
      return result;
    }
    decoder.addChunk(result.data);
  }
  return { ok: true, data: decoder };
}
