import * as v from 'valibot';
import type { Failure } from '../types/result';
import { ThemeRecordSchema, type ThemeRecord } from '../types/theme';
import { formatCanonicalJson } from '../utils/canonicalJson';
import type { Link } from './link/Link';

/** The device's custom themes, deleted ones included. */
interface ThemeReplica {
  listRecords(): ThemeRecord[];
  storeRecords(records: ThemeRecord[]): void;
}

/** The computer accepts up to 8 KiB a record, so a batch stays within the link's message limit. */
const PUSH_BATCH_SIZE = 100;

const PageSchema = v.object({
  records: v.array(v.looseObject({ id: v.string() })),
  cursor: v.number(),
  hasMore: v.boolean(),
});

/**
 * Syncs themes over one connection. The computer does all merging: the device pushes each record
 * that the computer has not seen, and only then adopts the computer's records.
 */
export class ThemeSync {
  private cursor = 0;
  private readonly remoteRecords = new Map<string, unknown>();
  /** The canonical JSON of every record that the computer has sent or merged. */
  private readonly seenRecords = new Set<string>();
  private latestRun: Promise<Failure | null> = Promise.resolve(null);

  constructor(
    private readonly link: Link,
    private readonly replica: ThemeReplica,
  ) {}

  /** Runs after any earlier call has finished. Resolves with the reason if the sync is incomplete. */
  syncRecords(): Promise<Failure | null> {
    this.latestRun = this.latestRun.then(() => this.exchangeRecords());
    return this.latestRun;
  }

  private async exchangeRecords(): Promise<Failure | null> {
    const pullFailure = await this.pullRecords();
    if (pullFailure) {
      return pullFailure;
    }
    const records = this.replica
      .listRecords()
      .filter(record => !this.seenRecords.has(formatCanonicalJson(record)))
      .slice(0, PUSH_BATCH_SIZE);
    if (records.length === 0) {
      // No await separates the check from the adoption, so no save can be overwritten.
      this.adoptRemoteRecords();
      return null;
    }
    const result = await this.link.request({ t: 'pushThemes', records });
    if (!result.ok) {
      return result;
    }
    this.markAsSeen(records);
    return this.exchangeRecords();
  }

  private async pullRecords(): Promise<Failure | null> {
    const result = await this.link.requestData(
      { t: 'pullThemes', cursor: this.cursor },
      PageSchema,
    );
    if (!result.ok) {
      return result;
    }
    const { records, cursor, hasMore } = result.data;
    records.forEach(record => this.remoteRecords.set(record.id, record));
    this.markAsSeen(records);
    this.cursor = cursor;
    return hasMore ? this.pullRecords() : null;
  }

  private markAsSeen(records: unknown[]): void {
    records.forEach(record =>
      this.seenRecords.add(formatCanonicalJson(record)),
    );
  }

  /** Skips a record that this version of the app cannot read, such as one with a newer font. */
  private adoptRemoteRecords(): void {
    const localRecords = new Set(
      this.replica.listRecords().map(formatCanonicalJson),
    );
    const changedRecords = [...this.remoteRecords.values()]
      .map(record => v.safeParse(ThemeRecordSchema, record))
      .flatMap(parsed => (parsed.success ? [parsed.output] : []))
      .filter(record => !localRecords.has(formatCanonicalJson(record)));
    if (changedRecords.length > 0) {
      this.replica.storeRecords(changedRecords);
    }
  }
}
