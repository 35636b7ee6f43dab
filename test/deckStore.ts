import type { Control } from '../src/types/layout';
import { saveLayout } from '../src/store/layouts/slice';
import { buildFrontLayout, FRONT_BUNDLE_ID } from './deckLayouts';
import { openTestStore } from './testStore';

/** Opens a connected store under fake timers. The front app shows a layout of `controls`. */
export async function openDeckStore(controls: Control[] = []) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const testStore = await openTestStore();
  const { store, computer } = testStore;
  const setFrontApp = (bundleId: string) =>
    computer.sendMessage({ t: 'frontApp', bundleId, name: bundleId });
  store.dispatch(saveLayout(buildFrontLayout(controls)));
  computer.connect();
  setFrontApp(FRONT_BUNDLE_ID);
  return { ...testStore, setFrontApp };
}
