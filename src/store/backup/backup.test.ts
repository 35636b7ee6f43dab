import { buildComputer, buildLayout, buildMacro } from '../../../test/builders';
import { openTestStore } from '../../../test/testStore';
import type { Services } from '../../services/services';
import type { Snapshot } from '../../types/backup';
import { encodeBackup } from '../../utils/backup/backupFormat';
import { saveComputer } from '../computers/slice';
import { deleteMacro, saveMacro } from '../macros/slice';
import { selectBackupContent, selectBackupStatus } from './selectors';
import { backUpDevice, restoreSnapshot } from './thunks';

const TIMESTAMP = '2027-01-01T00:00:00Z';

const TWO_CHUNK_MACRO = buildMacro({
  steps: [{ type: 'text', value: 'x'.repeat(40_000) }],
});
/** Longer than the delay before an automatic backup. */
const SETTLE_MS = 10_000;

async function openBackupStore(services?: Partial<Services>) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const testStore = await openTestStore(services);
  const { store, computer } = testStore;
  store.dispatch(saveComputer(buildComputer()));
  await jest.advanceTimersByTimeAsync(0);
  computer.connect();

  async function answerRequest(type: string, result?: object) {
    computer.answerLatest(type, result);
    await jest.advanceTimersByTimeAsync(0);
  }
  return {
    ...testStore,
    answerRequest,
    async saveAndSettle(macro = buildMacro()) {
      store.dispatch(saveMacro(macro));
      await jest.advanceTimersByTimeAsync(SETTLE_MS);
    },
    async acceptUpload() {
      await answerRequest('writeBackupChunk');
      await answerRequest('commitBackup');
    },
    listChunkIndexes: () =>
      computer.listMessages('writeBackupChunk').map(({ index }) => index),
    getStatus: () => selectBackupStatus(store.getState()),
  };
}

describe('backing up', () => {
  test('a change is backed up without being asked', async () => {
    const { computer, saveAndSettle, acceptUpload, getStatus } =
      await openBackupStore();

    await saveAndSettle();
    await acceptUpload();

    expect(computer.listMessages('commitBackup')).toMatchObject([
      { chunkCount: 1, counts: { layouts: 0, macros: 1, voiceCommands: 0 } },
    ]);
    expect(getStatus()).toBe('current');
  });

  test('an emptied device sends nothing, even when asked', async () => {
    const { store, listChunkIndexes } = await openBackupStore();
    store.dispatch(saveMacro(buildMacro()));
    store.dispatch(deleteMacro(buildMacro().id));

    await store.dispatch(backUpDevice());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(listChunkIndexes()).toEqual([]);
  });

  test('an upload pauses while a control is in use', async () => {
    const { runtime, saveAndSettle, answerRequest, listChunkIndexes } =
      await openBackupStore();
    await saveAndSettle(TWO_CHUNK_MACRO);

    const endActivity = runtime.activity.beginActivity();
    await answerRequest('writeBackupChunk');
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(listChunkIndexes()).toEqual([0]);

    endActivity();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(listChunkIndexes()).toEqual([0, 1]);
  });

  test('a change during an upload needs another backup', async () => {
    const { saveAndSettle, acceptUpload, getStatus } = await openBackupStore();
    await saveAndSettle();

    await saveAndSettle(buildMacro({ name: 'Renamed' }));
    await acceptUpload();

    expect(getStatus()).toBe('pending');
  });

  test('an interrupted upload starts again after reconnecting', async () => {
    const { computer, saveAndSettle, listChunkIndexes } =
      await openBackupStore();
    await saveAndSettle(TWO_CHUNK_MACRO);

    computer.disconnect();
    computer.connect();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(listChunkIndexes()).toEqual([0, 0]);
  });

  test('a failed upload is reported, and tried again after a minute', async () => {
    const { saveAndSettle, answerRequest, getStatus } = await openBackupStore();
    await saveAndSettle();

    await answerRequest('writeBackupChunk', { ok: false, error: 'failed' });
    await jest.advanceTimersByTimeAsync(59_000);
    expect(getStatus()).toBe('failed');

    await jest.advanceTimersByTimeAsync(1000);
    expect(getStatus()).toBe('running');
  });

  test('unchanged data is not sent again after a restart', async () => {
    const { services, saveAndSettle, acceptUpload, flushChanges } =
      await openBackupStore();
    await saveAndSettle();
    await acceptUpload();
    await flushChanges();

    const restarted = await openBackupStore({ storage: services.storage });
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(restarted.listChunkIndexes()).toEqual([]);
    expect(restarted.getStatus()).toBe('current');
  });
});

describe('restoring', () => {
  const content = {
    layouts: [buildLayout()],
    macros: [TWO_CHUNK_MACRO],
    voiceCommands: [],
  };
  const [firstChunk, secondChunk] = encodeBackup(content);
  const snapshot: Snapshot = {
    id: 'snapshot-1',
    pairingId: 'other',
    deviceName: 'Old phone',
    savedAt: TIMESTAMP,
    chunkCount: 2,
    counts: { layouts: 1, macros: 1, voiceCommands: 0 },
  };

  async function restoreWithLastResult(lastResult: object) {
    const { store, answerRequest } = await openBackupStore();
    const result = store.dispatch(restoreSnapshot(snapshot));
    await answerRequest('readBackupChunk', { ok: true, data: firstChunk });
    await answerRequest('readBackupChunk', lastResult);
    return {
      result: await result,
      deviceContent: selectBackupContent(store.getState()),
    };
  }

  test("a snapshot's items are added and counted", async () => {
    expect(
      await restoreWithLastResult({ ok: true, data: secondChunk }),
    ).toEqual({
      result: {
        ok: true,
        data: { addedCounts: snapshot.counts, unreadableCount: 0 },
      },
      deviceContent: content,
    });
  });

  test('a download that fails part of the way adds nothing', async () => {
    expect(
      await restoreWithLastResult({ ok: false, error: 'failed' }),
    ).toMatchObject({
      result: { ok: false, error: 'failed' },
      deviceContent: { layouts: [], macros: [] },
    });
  });
});
