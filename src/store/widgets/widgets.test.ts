import { buildComputer } from '../../../test/builders';
import { openTestStore, type TestStore } from '../../../test/testStore';
import { LISBON } from '../../../test/widgetBuilders';
import { saveComputer } from '../computers/slice';
import { updateReadings } from './dataSlices';
import { locateCity, locateDevice } from './locationThunks';
import { refreshFeed } from './refreshFeed';
import {
  selectEnabledWidgetKinds,
  selectStatsHistory,
  selectWidgetLocation,
  selectWidgetReadings,
} from './selectors';
import { moveWidget, setWidgetLocation } from './settingsSlice';

const REMINDERS = [
  {
    title: 'Send the invoice',
    dueAt: '2027-01-09T00:00:00+01:00',
    hasDueTime: false,
  },
];

let app: TestStore;

const getReadings = () => selectWidgetReadings(app.store.getState());

async function loadReminders(result: object = { ok: true, data: REMINDERS }) {
  const refresh = app.store.dispatch(refreshFeed('reminders'));
  app.computer.answerLatest('query', result);
  await refresh;
}

beforeEach(async () => {
  app = await openTestStore();
  app.computer.connect();
});

describe('readings', () => {
  test('the last value is kept while offline, across a restart', async () => {
    await loadReminders();
    await app.flushChanges();

    app = await openTestStore({ storage: app.services.storage });
    await app.store.dispatch(refreshFeed('reminders'));

    expect(getReadings().reminders?.value).toEqual(REMINDERS);
  });

  test('a revoked permission removes the stored value', async () => {
    await loadReminders();

    await loadReminders({
      ok: false,
      error: 'permission',
      detail: 'reminders',
    });

    expect(getReadings().reminders).toBeUndefined();
  });

  test('a malformed reply does not replace the stored value', async () => {
    await loadReminders();

    await loadReminders({ ok: true, data: [{ title: 7 }] });

    expect(getReadings().reminders?.value).toEqual(REMINDERS);
  });

  test("one computer's values are not shown for another", async () => {
    await loadReminders();

    app.store.dispatch(saveComputer(buildComputer()));

    expect(getReadings().reminders).toBeUndefined();
  });

  test("a new location removes the previous location's weather", () => {
    const value = { temp: 16, code: 0, isDay: true, forecast: [] };
    app.store.dispatch(
      updateReadings({ weather: { value, updatedAt: '2027-01-09T12:00:00Z' } }),
    );

    app.store.dispatch(setWidgetLocation(LISBON));

    expect(getReadings().weather).toBeUndefined();
  });

  test('the stats history holds the last 30 samples', () => {
    const samples = Array.from({ length: 40 }, (_, cpu) => ({ cpu, ram: 50 }));

    samples.forEach(sample =>
      app.computer.sendMessage({ t: 'stats', ...sample }),
    );

    expect(selectStatsHistory(app.store.getState())).toEqual(samples.slice(10));
  });

  test('stats become a reading when the connection ends', () => {
    app.computer.sendMessage({ t: 'stats', cpu: 23, ram: 61 });

    app.computer.disconnect();

    expect(getReadings().stats?.value).toEqual([{ cpu: 23, ram: 61 }]);
  });
});

describe('settings', () => {
  test.each([
    ['reminders', 1, ['clock', 'reminders', 'events', 'stats']],
    ['clock', -1, ['clock', 'events', 'stats', 'reminders']],
    ['clock', 7, ['events', 'stats', 'reminders', 'clock']],
  ] as const)(
    'moving %s to index %i gives %j',
    (kind, toIndex, expectedKinds) => {
      app.store.dispatch(moveWidget({ kind, toIndex }));

      expect(selectEnabledWidgetKinds(app.store.getState())).toEqual(
        expectedKinds,
      );
    },
  );

  test("the device's position is stored with the device's time zone", async () => {
    await app.store.dispatch(locateDevice());

    expect(selectWidgetLocation(app.store.getState())).toEqual({
      name: null,
      latitude: 38.72,
      longitude: -9.14,
      timeZone: app.services.device.getTimeZone(),
    });
  });

  test('typed coordinates need no server', async () => {
    await app.store.dispatch(locateCity('21,43 39,83'));

    expect(selectWidgetLocation(app.store.getState())).toMatchObject({
      latitude: 21.43,
      longitude: 39.83,
    });
  });

  test.each([
    ['  ', 'empty'],
    ['91, 0', 'outOfRange'],
    ['Paris', 'notConfigured'],
  ])(
    'without a server, entering "%s" fails with %s',
    async (text, expectedError) => {
      expect(await app.store.dispatch(locateCity(text))).toBe(expectedError);
    },
  );
});
