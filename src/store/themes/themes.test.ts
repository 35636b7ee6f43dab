import { buildTheme } from '../../../test/builders';
import { openTestStore } from '../../../test/testStore';
import type { Theme } from '../../types/theme';
import {
  createThemeRecord,
  getThemeDesign,
} from '../../utils/themes/themeRecords';
import { updateSettings } from '../settings/slice';
import {
  selectActiveTheme,
  selectThemeRecords,
  selectThemeSyncStatus,
} from './selectors';
import { storeThemeRecords } from './slice';
import { commitTheme, deleteTheme } from './thunks';

const THEME = buildTheme({ savedBy: 'tablet' });
const RECORD = createThemeRecord(THEME);
const buildRecord = (overrides: Partial<Theme>) =>
  createThemeRecord({ ...THEME, ...overrides });

async function openThemeStore(records = [RECORD]) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const testStore = await openTestStore();
  const { store, computer } = testStore;
  store.dispatch(storeThemeRecords(records));
  store.dispatch(updateSettings({ themeId: THEME.id }));
  computer.connect();

  async function answerRequest(type: string, result?: object) {
    await jest.advanceTimersByTimeAsync(0);
    computer.answerLatest(type, result);
    await jest.advanceTimersByTimeAsync(0);
  }
  return {
    ...testStore,
    answerRequest,
    answerPull: (pulled: object[], hasMore = false) =>
      answerRequest('pullThemes', {
        ok: true,
        data: { records: pulled, cursor: pulled.length, hasMore },
      }),
    listPushes: () =>
      computer.listMessages('pushThemes').map(message => message.records),
    listRecords: () => selectThemeRecords(store.getState()),
  };
}

describe('saving', () => {
  test('a save follows the version that the editor opened, not one that synced since', async () => {
    const { store, listRecords } = await openThemeStore([
      buildRecord({ version: 5 }),
    ]);

    store.dispatch(commitTheme(THEME, getThemeDesign(THEME)));

    expect(listRecords()).toMatchObject([
      {
        version: 2,
        savedBy: store.getState().installation.id,
        seenVersions: { tablet: 1 },
      },
    ]);
  });

  test('deleting the active theme shows the default one', async () => {
    const { store } = await openThemeStore();

    store.dispatch(deleteTheme(THEME));

    expect(selectActiveTheme(store.getState()).id).toBe('graphite');
  });

  test('undo restores the active theme as a version later than its deletion', async () => {
    const { store } = await openThemeStore();
    const restoreTheme = store.dispatch(deleteTheme(THEME));

    restoreTheme();

    expect(selectActiveTheme(store.getState())).toMatchObject({
      id: THEME.id,
      version: 3,
    });
  });

  test('a deletion and the installation id survive a restart', async () => {
    const { store, services, flushChanges } = await openThemeStore();
    store.dispatch(deleteTheme(THEME));
    await flushChanges();

    const restartedState = (
      await openTestStore({ storage: services.storage })
    ).store.getState();

    expect(selectThemeRecords(restartedState)).toMatchObject([
      { design: null, savedBy: restartedState.installation.id },
    ]);
  });
});

describe('sync', () => {
  test('a theme that the computer has is not pushed', async () => {
    const { answerPull, listPushes } = await openThemeStore();

    await answerPull([RECORD]);

    expect(listPushes()).toEqual([]);
  });

  test("an offline save is pushed before the computer's version is adopted", async () => {
    const { answerPull, listPushes, listRecords } = await openThemeStore();

    await answerPull([buildRecord({ version: 9 })]);

    expect(listPushes()).toEqual([[RECORD]]);
    expect(listRecords()).toEqual([RECORD]);
  });

  test('a save during a push is pushed too, and is not overwritten', async () => {
    const { store, answerPull, answerRequest, listPushes, listRecords } =
      await openThemeStore();
    await answerPull([]);

    store.dispatch(
      commitTheme(THEME, getThemeDesign({ ...THEME, name: 'Later' })),
    );
    await answerRequest('pushThemes');
    await answerPull([RECORD]);

    expect(listRecords()).toMatchObject([{ design: { name: 'Later' } }]);
    expect(listPushes()).toEqual([[RECORD], listRecords()]);
  });

  test('many themes are pushed in batches of 100', async () => {
    const records = Array.from({ length: 130 }, (_, index) =>
      buildRecord({ id: `theme-${index}` }),
    );
    const { answerPull, answerRequest, listPushes } = await openThemeStore(
      records,
    );

    await answerPull([]);
    await answerRequest('pushThemes');
    await answerPull([]);

    expect(listPushes()).toEqual([records.slice(0, 100), records.slice(100)]);
  });

  test('every page of a pull is adopted', async () => {
    const { answerPull, listRecords } = await openThemeStore([]);

    await answerPull([RECORD], true);
    await answerPull([buildRecord({ id: 'second' })]);

    expect(listRecords().map(({ id }) => id)).toEqual([THEME.id, 'second']);
  });

  test('a theme from a newer app does not block the others', async () => {
    const { answerPull, listRecords } = await openThemeStore([]);

    await answerPull([
      { ...RECORD, id: 'newer', design: { ...RECORD.design, font: 'Unknown' } },
      RECORD,
    ]);

    expect(listRecords()).toEqual([RECORD]);
  });

  test('the deck keeps its look when its version becomes a conflict copy', async () => {
    const { store, answerPull, answerRequest } = await openThemeStore();

    await answerPull([buildRecord({ savedBy: 'phone', shape: 'round' })]);
    await answerRequest('pushThemes');
    await answerPull([buildRecord({ id: 'copy', conflictOf: THEME.id })]);

    expect(selectActiveTheme(store.getState())).toMatchObject({
      id: 'copy',
      shape: THEME.shape,
    });
  });

  test('a failed sync is reported until a retry succeeds', async () => {
    const { store, answerPull, answerRequest } = await openThemeStore();
    await answerRequest('pullThemes', { ok: false, error: 'failed' });
    expect(selectThemeSyncStatus(store.getState())).toBe('failed');

    await jest.advanceTimersByTimeAsync(30_000);
    await answerPull([RECORD]);

    expect(selectThemeSyncStatus(store.getState())).toBe('connected');
  });
});
