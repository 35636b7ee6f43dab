import {
  buildFullLayout,
  buildLayout,
  buildSettings,
} from '../../test/builders';
import { createMemoryStorage } from '../../test/fakes/storage';
import { openTestStore } from '../../test/testStore';
import { deleteLayout, saveLayout } from './layouts/slice';
import { updateSettings } from './settings/slice';

const encodeData = (data, formatVersion = 1) =>
  JSON.stringify({ formatVersion, data });
const openStoreOn = (records, overrides) =>
  openTestStore({ storage: { ...createMemoryStorage(records), ...overrides } });

test('a saved layout is loaded after a restart', async () => {
  const records = new Map();
  const first = await openStoreOn(records);
  first.store.dispatch(saveLayout(buildLayout()));
  await first.flushChanges();

  const second = await openStoreOn(records);

  expect(second.store.getState().layouts).toEqual({
    'layout-1': buildLayout(),
  });
});

test('a deleted layout stays deleted after a restart', async () => {
  const records = new Map([['layouts/layout-1', encodeData(buildLayout())]]);
  const first = await openStoreOn(records);
  first.store.dispatch(deleteLayout('layout-1'));
  await first.flushChanges();

  const second = await openStoreOn(records);

  expect(second.store.getState().layouts).toEqual({});
});

describe('with 3 MB of layouts and three invalid records', () => {
  const validRecords = Array.from({ length: 250 }, (_, index) => [
    `layouts/full-${index}`,
    encodeData(buildFullLayout({ id: `full-${index}` })),
  ]);
  const invalidRecords = [
    ['layouts/newer', encodeData(buildLayout({ id: 'newer' }), 2)],
    ['layouts/tall', encodeData(buildLayout({ id: 'tall', rows: 100 }))],
    [
      'layouts/truncated',
      encodeData(buildLayout({ id: 'truncated' })).slice(0, 80),
    ],
  ];
  const createRecords = () => new Map([...validRecords, ...invalidRecords]);

  test('loads every valid layout', async () => {
    const { store } = await openStoreOn(createRecords());

    expect(Object.keys(store.getState().layouts)).toHaveLength(250);
    expect(JSON.stringify(store.getState().layouts).length).toBeGreaterThan(
      3_000_000,
    );
  });

  test('reports the invalid records', async () => {
    const { store } = await openStoreOn(createRecords());

    expect(store.getState().storage.unreadableKeys).toEqual(
      invalidRecords.map(([key]) => key),
    );
  });

  test('keeps the invalid records through a save', async () => {
    const records = createRecords();
    const { store, flushChanges } = await openStoreOn(records);

    store.dispatch(saveLayout(buildLayout()));
    await flushChanges();

    expect(invalidRecords.map(([key]) => [key, records.get(key)])).toEqual(
      invalidRecords,
    );
  });

  test('writes only the record that changed', async () => {
    const setItem = jest.fn(async () => {});
    const { store, flushChanges } = await openStoreOn(createRecords(), {
      setItem,
    });
    await flushChanges();
    setItem.mockClear();

    store.dispatch(saveLayout(buildLayout()));
    await flushChanges();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'layouts/layout-1',
    ]);
  });
});

test('defaults do not destroy unreadable settings', async () => {
  const damaged = '{"formatVersion":1,"data":{"themeId":"pap';
  const records = new Map([['settings', damaged]]);
  const { store, flushChanges } = await openStoreOn(records);

  store.dispatch(updateSettings({ hapticStrength: 'off' }));
  await flushChanges();

  expect([...records.values()]).toContain(damaged);
});

test('a record that the device fails to read once is not replaced by defaults', async () => {
  const stored = encodeData(buildSettings({ themeId: 'paper' }));
  const records = new Map([['settings', stored]]);
  const getItem = jest
    .fn(async key => records.get(key))
    .mockRejectedValueOnce(new Error('database is locked'));

  await expect(openStoreOn(records, { getItem })).rejects.toThrow(
    'database is locked',
  );

  const { store } = await openStoreOn(records, { getItem });
  expect(store.getState().settings.themeId).toBe('paper');
});

test('a failed save is reported until a retry succeeds', async () => {
  const setItem = jest.fn(async () => {});
  const { store, flushChanges } = await openStoreOn(new Map(), { setItem });
  await flushChanges();
  setItem.mockRejectedValue(new Error('disk full'));
  store.dispatch(saveLayout(buildLayout()));
  await flushChanges();
  expect(store.getState().storage.unsavedKeys).toEqual(['layouts/layout-1']);

  setItem.mockResolvedValue();
  await flushChanges();

  expect(store.getState().storage.unsavedKeys).toEqual([]);
});

test('a record is not deleted while its replacement is unsaved', async () => {
  const records = new Map([['layouts/layout-1', encodeData(buildLayout())]]);
  const { store, flushChanges } = await openStoreOn(records, {
    setItem: () => Promise.reject(new Error('disk full')),
  });

  store.dispatch(saveLayout(buildLayout({ id: 'replacement' })));
  store.dispatch(deleteLayout('layout-1'));
  await flushChanges();

  expect([...records.keys()]).toEqual(['layouts/layout-1']);
});

test('an invalid value does not replace the stored one', async () => {
  const records = new Map([['layouts/layout-1', encodeData(buildLayout())]]);
  const { store, flushChanges } = await openStoreOn(records);

  store.dispatch(saveLayout(buildLayout({ rows: 100 })));
  await flushChanges();

  expect(records.get('layouts/layout-1')).toBe(encodeData(buildLayout()));
});

test.each([0, 1, 2])(
  'an app killed after %i of 3 writes loses no earlier layout',
  async writeCount => {
    const ids = ['a', 'b', 'c'];
    const records = new Map(
      ids.map(id => [`layouts/${id}`, encodeData(buildLayout({ id }))]),
    );
    const snapshots = [];
    const setItem = async (key, value) => {
      snapshots.push(new Map(records));
      records.set(key, value);
    };
    const killed = await openStoreOn(records, { setItem });
    await killed.flushChanges();
    snapshots.length = 0;
    ids.forEach(id =>
      killed.store.dispatch(saveLayout(buildLayout({ id, name: 'Renamed' }))),
    );
    await killed.flushChanges();

    const { store } = await openStoreOn(snapshots[writeCount]);

    expect(Object.keys(store.getState().layouts)).toEqual(ids);
  },
);
