import { buildLayout } from '../../../test/builders';
import { openDeckStore } from '../../../test/deckStore';
import { deleteLayout, saveLayout } from '../layouts/slice';
import type { AppStore } from '../types';
import { FALLBACK_DELAY_MS } from './paneListeners';
import { selectFocusedPane, selectVisibleLayouts } from './selectors';
import { focusPane, showLayoutInPane, togglePin, toggleSplit } from './slice';

const PHOTOSHOP = 'com.adobe.Photoshop';
const OBS = 'com.obsproject.obs-studio';
const UNKNOWN_APP = 'org.example.unknown';

const listLayoutIds = (store: AppStore) =>
  selectVisibleLayouts(store.getState()).map(({ id }) => id);

/** The user's layout is in the first pane, and Photoshop in the focused second pane. */
async function openSplitDeck() {
  const deck = await openDeckStore();
  deck.store.dispatch(toggleSplit());
  deck.setFrontApp(PHOTOSHOP);
  return deck;
}

test('an app with a layout is shown without delay', async () => {
  const { store, setFrontApp } = await openDeckStore();
  setFrontApp(PHOTOSHOP);
  expect(listLayoutIds(store)).toEqual(['photoshop']);
});

test('an app without a layout shows Everyday', async () => {
  const { store, setFrontApp } = await openDeckStore();
  setFrontApp(UNKNOWN_APP);
  jest.advanceTimersByTime(FALLBACK_DELAY_MS);
  expect(listLayoutIds(store)).toEqual(['everyday']);
});

test('three front apps 40 ms apart end on the last, without a flash of Everyday', async () => {
  const { store, setFrontApp } = await openDeckStore();
  const shownIds: string[] = [];
  store.subscribe(() => shownIds.push(...listLayoutIds(store)));
  for (const bundleId of [OBS, UNKNOWN_APP, PHOTOSHOP]) {
    setFrontApp(bundleId);
    jest.advanceTimersByTime(40);
  }
  jest.advanceTimersByTime(FALLBACK_DELAY_MS);

  expect(shownIds).not.toContain('everyday');
  expect(shownIds.at(-1)).toBe('photoshop');
});

test('the focused pane follows the front app', async () => {
  const { store, setFrontApp } = await openSplitDeck();
  store.dispatch(focusPane(0));
  setFrontApp(OBS);
  expect(listLayoutIds(store)).toEqual(['obs-studio', 'photoshop']);
});

test('the focused pane stays when the other already shows the front app', async () => {
  const { store, setFrontApp } = await openSplitDeck();
  store.dispatch(focusPane(0));
  setFrontApp(PHOTOSHOP);
  expect(listLayoutIds(store)).toEqual(['layout-1', 'photoshop']);
});

test('the other pane follows the front app when the focused one is pinned', async () => {
  const { store, setFrontApp } = await openSplitDeck();
  store.dispatch(togglePin(1));
  setFrontApp(OBS);
  expect(listLayoutIds(store)).toEqual(['obs-studio', 'photoshop']);
});

test('leaving Split shows the front app', async () => {
  const { store } = await openSplitDeck();
  store.dispatch(toggleSplit());
  expect(listLayoutIds(store)).toEqual(['photoshop']);
});

test('showing a layout in the second pane turns Split on', async () => {
  const { store } = await openDeckStore();
  store.dispatch(showLayoutInPane({ layoutId: 'obs-studio', paneIndex: 1 }));
  expect(listLayoutIds(store)).toEqual(['layout-1', 'obs-studio']);
});

test('a pin moves from a built-in layout to its edited copy', async () => {
  const { store } = await openDeckStore();
  store.dispatch(showLayoutInPane({ layoutId: 'photoshop', paneIndex: 0 }));
  store.dispatch(
    saveLayout(buildLayout({ id: 'copy', appBundleIds: [PHOTOSHOP] })),
  );
  expect(listLayoutIds(store)).toEqual(['copy']);
});

test('deleting a pinned layout unpins its pane', async () => {
  const { store } = await openDeckStore();
  store.dispatch(showLayoutInPane({ layoutId: 'layout-1', paneIndex: 0 }));
  store.dispatch(deleteLayout('layout-1'));
  expect(selectFocusedPane(store.getState()).isPinned).toBe(false);
});
