import type { KeyValueStorage } from '../../services/platform';
import { createId } from '../../utils/id';
import type { PersistedSlice } from './persistedSlice';
import { decodeRecord, encodeRecord } from './recordFormat';

export interface StorageReport {
  /** Records that are kept on the device but could not be loaded. */
  unreadableKeys: string[];
  /** Records whose latest change is in memory only. */
  unsavedKeys: string[];
}

type PersistedState = Record<string, unknown>;

const QUARANTINE_PREFIX = 'unreadable/';

/**
 * Stores the state as one record for each slice or entity, under the key `<slice>` or
 * `<slice>/<id>`, and writes only the records that changed.
 */
export class RecordStorage {
  /** The value of each record as it was last loaded or saved. */
  private readonly savedValues = new Map<string, unknown>();
  private readonly unreadableKeys = new Set<string>();
  private readonly unsavedKeys = new Set<string>();
  private latestState: PersistedState | null = null;
  private hasLoaded = false;
  private writeQueue: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly slices: PersistedSlice[],
    private readonly onReport: (report: StorageReport) => void,
  ) {}

  /** Returns every valid record. An invalid one stays in storage and is reported. */
  async loadState(): Promise<PersistedState> {
    const keys = await this.storage.getAllKeys();
    await Promise.all(keys.map(key => this.loadRecord(key)));
    this.hasLoaded = true;
    this.publishReport();

    const state: PersistedState = {};
    for (const { name, kind } of this.slices) {
      if (kind === 'collection') {
        state[name] = this.collectEntities(`${name}/`);
      } else if (this.savedValues.has(name)) {
        state[name] = this.savedValues.get(name);
      }
    }
    return state;
  }

  /** Never rejects: a failed write is reported, and is tried again with the next save. */
  saveState(state: PersistedState): Promise<void> {
    this.latestState = state;
    return this.retrySave();
  }

  retrySave(): Promise<void> {
    this.writeQueue = this.writeQueue.then(() => this.writeChanges());
    return this.writeQueue;
  }

  private async loadRecord(key: string): Promise<void> {
    if (key.startsWith(QUARANTINE_PREFIX)) {
      this.unreadableKeys.add(key);
    }
    const slice = this.findSlice(key);
    if (!slice) {
      return;
    }
    // A read error fails the whole load: the record may be valid, so defaults must not replace it.
    const text = await this.storage.getItem(key);
    try {
      this.savedValues.set(key, decodeRecord(slice.schema, text ?? ''));
    } catch {
      this.unreadableKeys.add(key);
    }
  }

  private findSlice(key: string): PersistedSlice | undefined {
    return this.slices.find(({ name, kind }) =>
      kind === 'record' ? key === name : key.startsWith(`${name}/`),
    );
  }

  private collectEntities(keyPrefix: string): Record<string, unknown> {
    const entries = [...this.savedValues].filter(([key]) =>
      key.startsWith(keyPrefix),
    );
    return Object.fromEntries(
      entries.map(([key, value]) => [key.slice(keyPrefix.length), value]),
    );
  }

  private async writeChanges(): Promise<void> {
    const state = this.latestState;
    // Without a completed load, the state holds defaults that must not replace stored data.
    if (!state || !this.hasLoaded) {
      return;
    }
    this.unsavedKeys.clear();
    const obsoleteKeys = new Set(this.savedValues.keys());
    for (const slice of this.slices) {
      for (const [key, value] of listRecords(slice, state[slice.name])) {
        obsoleteKeys.delete(key);
        if (this.savedValues.get(key) !== value) {
          await this.writeRecord(key, value, slice).catch(() =>
            this.unsavedKeys.add(key),
          );
        }
      }
    }
    // A deleted record, such as a draft, can be the only stored copy of one whose write failed.
    if (this.unsavedKeys.size === 0) {
      await this.deleteRecords(obsoleteKeys);
    }
    this.publishReport();
  }

  private async deleteRecords(keys: Set<string>): Promise<void> {
    for (const key of keys) {
      await this.storage.removeItem(key).then(
        () => this.savedValues.delete(key),
        () => this.unsavedKeys.add(key),
      );
    }
  }

  private async writeRecord(
    key: string,
    value: unknown,
    { schema }: PersistedSlice,
  ): Promise<void> {
    const text = encodeRecord(schema, value);
    if (this.unreadableKeys.has(key)) {
      await this.quarantineRecord(key);
    }
    await this.storage.setItem(key, text);
    this.savedValues.set(key, value);
  }

  /** Copies an unreadable record to a key that is never written again. */
  private async quarantineRecord(key: string): Promise<void> {
    const quarantineKey = `${QUARANTINE_PREFIX}${key}/${createId()}`;
    await this.storage.setItem(
      quarantineKey,
      (await this.storage.getItem(key)) ?? '',
    );
    this.unreadableKeys.delete(key);
    this.unreadableKeys.add(quarantineKey);
  }

  private publishReport(): void {
    this.onReport({
      unreadableKeys: [...this.unreadableKeys].sort(),
      unsavedKeys: [...this.unsavedKeys].sort(),
    });
  }
}

function listRecords(
  { name, kind }: PersistedSlice,
  sliceState: unknown,
): [string, unknown][] {
  if (kind === 'record') {
    return [[name, sliceState]];
  }
  return Object.entries(sliceState as object).map(([id, entity]) => [
    `${name}/${id}`,
    entity,
  ]);
}
