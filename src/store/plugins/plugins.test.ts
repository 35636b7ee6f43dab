import { buildComputer } from '../../../test/builders';
import { buildPlugin } from '../../../test/pluginBuilder';
import { openTestStore } from '../../../test/testStore';
import { deleteComputer, saveComputer } from '../computers/slice';
import { updateSettings } from '../settings/slice';
import {
  selectIsPluginActionMissing,
  selectPluginControls,
  selectPlugins,
} from './selectors';

const COMPUTER = buildComputer();
const POWER = { pluginId: 'lamp', actionId: 'power' };

async function openPairedStore() {
  const app = await openTestStore();
  app.store.dispatch(saveComputer(COMPUTER));
  return app;
}

async function openStoreWithPlugin() {
  const app = await openPairedStore();
  app.computer.sendMessage({ t: 'plugins', plugins: [buildPlugin()] });
  return app;
}

test('keeps the plugin list after a disconnection', async () => {
  const { store, computer } = await openStoreWithPlugin();
  computer.disconnect();
  expect(selectPlugins(store.getState())).toEqual([buildPlugin()]);
});

test('shows no plugin of another computer', async () => {
  const { store } = await openStoreWithPlugin();
  store.dispatch(saveComputer({ ...COMPUTER, id: 'laptop' }));
  store.dispatch(updateSettings({ activeComputerId: 'laptop' }));
  expect(selectPlugins(store.getState())).toEqual([]);
});

test('deletes the list of a forgotten computer', async () => {
  const { store } = await openStoreWithPlugin();
  store.dispatch(deleteComputer(COMPUTER.id));
  expect(store.getState().pluginLists).toEqual({});
});

test('reports an action as missing once its plugin is removed', async () => {
  const { store, computer } = await openStoreWithPlugin();
  expect(selectIsPluginActionMissing(store.getState(), POWER)).toBe(false);
  computer.sendMessage({ t: 'plugins', plugins: [] });
  expect(selectIsPluginActionMissing(store.getState(), POWER)).toBe(true);
});

test('reports no action as missing before the computer has sent its list', async () => {
  const { store } = await openPairedStore();
  expect(selectIsPluginActionMissing(store.getState(), POWER)).toBe(false);
});

test('gives a ready-made control the range and icon of its action', async () => {
  const { store } = await openStoreWithPlugin();
  expect(selectPluginControls(store.getState())).toEqual([
    {
      pluginName: 'Lamp',
      control: {
        type: 'slider',
        label: 'Lamp',
        icon: 'sun',
        min: 3,
        max: 100,
        step: 1,
        action: {
          kind: 'plugin',
          payload: { pluginId: 'lamp', actionId: 'brightness' },
        },
      },
    },
  ]);
});
