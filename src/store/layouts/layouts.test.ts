import fc from 'fast-check';
import * as v from 'valibot';
import { buildControl, buildLayout } from '../../../test/builders';
import { openTestStore } from '../../../test/testStore';
import { LayoutSchema } from '../../types/layout';
import { isLayoutForApp } from '../../utils/layouts/layoutSelection';
import { showLayoutInPane } from '../deck/slice';
import { selectFallbackLayout, selectLayoutForApp } from './selectors';
import { layoutsSlice, saveLayout } from './slice';
import { commitLayout, discardLayout, reinstateBuiltInLayout } from './thunks';

const PHOTOSHOP = 'com.adobe.Photoshop';
const RETOUCH = buildLayout({
  id: 'retouch',
  appBundleIds: [PHOTOSHOP, 'com.example.app'],
});
const PAINTING = buildLayout({
  id: 'painting',
  appBundleIds: [PHOTOSHOP.toLowerCase()],
});
const MY_EVERYDAY = buildLayout({ id: 'mine', appBundleIds: ['*'] });

async function openStoreWith(layout = RETOUCH) {
  const { store } = await openTestStore();
  store.dispatch(saveLayout(layout));
  return store;
}

test('a user layout is preferred to the built-in one', async () => {
  const store = await openStoreWith();
  expect(selectLayoutForApp(store.getState(), PHOTOSHOP)).toEqual(RETOUCH);
});

test('a copy of Everyday is the fallback', async () => {
  const store = await openStoreWith(MY_EVERYDAY);
  expect(selectFallbackLayout(store.getState())).toEqual(MY_EVERYDAY);
});

test('a copy of Everyday does not replace the built-in layout of an app', async () => {
  const store = await openStoreWith(MY_EVERYDAY);
  expect(selectLayoutForApp(store.getState(), PHOTOSHOP)?.id).toBe('photoshop');
});

test('assigning an app removes only that app from the other layout', async () => {
  const store = await openStoreWith();
  store.dispatch(commitLayout(PAINTING));
  expect(store.getState().layouts.retouch.appBundleIds).toEqual([
    'com.example.app',
  ]);
});

test('assigning an app leaves the copy of Everyday in use', async () => {
  const store = await openStoreWith(MY_EVERYDAY);
  store.dispatch(commitLayout(PAINTING));
  expect(selectFallbackLayout(store.getState())).toEqual(MY_EVERYDAY);
});

test('no sequence of saves gives an app two user layouts', () => {
  const saveArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    appBundleIds: fc.subarray([
      'com.app',
      'COM.APP',
      'com.app*',
      'com.app.2',
      'org.other',
      '*',
    ]),
  });
  fc.assert(
    fc.property(
      fc.array(saveArbitrary),
      fc.constantFrom('com.app', 'com.app.2'),
      (saves, bundleId) => {
        const layouts = saves
          .map(save => saveLayout(buildLayout(save)))
          .reduce(layoutsSlice.reducer, {});
        const owners = Object.values(layouts).filter(layout =>
          isLayoutForApp(layout, bundleId),
        );
        expect(owners.length).toBeLessThanOrEqual(1);
      },
    ),
  );
});

test('undoing an assignment returns the app to the other layout', async () => {
  const store = await openStoreWith();
  const undoChange = store.dispatch(commitLayout(PAINTING));
  undoChange();
  expect(store.getState().layouts).toEqual({ retouch: RETOUCH });
});

test('deleting a layout returns its app to the built-in one', async () => {
  const store = await openStoreWith();
  store.dispatch(discardLayout(RETOUCH));
  expect(selectLayoutForApp(store.getState(), PHOTOSHOP)?.id).toBe('photoshop');
});

test('undoing a deletion restores the layout and its pin', async () => {
  const store = await openStoreWith();
  store.dispatch(showLayoutInPane({ layoutId: RETOUCH.id, paneIndex: 1 }));
  const { layouts, deck } = store.getState();
  const undoChange = store.dispatch(discardLayout(RETOUCH));
  undoChange();
  expect(store.getState()).toMatchObject({ layouts, deck });
});

test('reinstating a built-in layout keeps the user layout and its other apps', async () => {
  const store = await openStoreWith();
  store.dispatch(
    reinstateBuiltInLayout(
      buildLayout({ builtIn: true, appBundleIds: [PHOTOSHOP] }),
    ),
  );
  expect(store.getState().layouts.retouch).toEqual({
    ...RETOUCH,
    appBundleIds: ['com.example.app'],
  });
});

test.each([{ row: 4 }, { col: 7, w: 2 }])(
  'a layout with a control outside its grid at %j is invalid',
  area => {
    expect(
      v.is(LayoutSchema, buildLayout({ controls: [buildControl(area)] })),
    ).toBe(false);
  },
);
