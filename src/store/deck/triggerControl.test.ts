import { buildControl, buildMacro } from '../../../test/builders';
import { CONTROLS, FRONT_BUNDLE_ID } from '../../../test/deckLayouts';
import { openDeckStore } from '../../../test/deckStore';
import { createSceneAction } from '../../utils/actions/scenes';
import { selectFallbackLayout } from '../layouts/selectors';
import { saveMacro } from '../macros/slice';
import { selectKeyState } from './controlSelectors';
import { selectActiveToggles, selectDeckMessage } from './selectors';
import { showLayoutInPane, togglePin } from './slice';
import { triggerControl } from './triggerControl';

const { pressKey, toggleKey, macroKey, muteKey } = CONTROLS;
const SCENE_KEY = buildControl({
  action: { kind: 'scene', payload: { sceneIndex: 1 } },
});
const SCENE_MESSAGE = {
  t: 'scene',
  live: 'Camera',
  scenes: ['Camera', 'Screen'],
};

test('a key requires its app to be in front', async () => {
  const { store, computer } = await openDeckStore([pressKey]);
  store.dispatch(triggerControl(pressKey));
  expect(computer.listMessages('action')[0].target).toEqual({
    bundleIds: [FRONT_BUNDLE_ID],
    activate: false,
  });
});

test('a key in a pinned pane brings its app forward', async () => {
  const { store, computer } = await openDeckStore([pressKey]);
  store.dispatch(togglePin(0));
  store.dispatch(triggerControl(pressKey));
  expect(computer.listMessages('action')[0].target).toMatchObject({
    activate: true,
  });
});

test('a key of Everyday runs in any app', async () => {
  const { store, computer } = await openDeckStore();
  const { id, controls } = selectFallbackLayout(store.getState());
  store.dispatch(showLayoutInPane({ layoutId: id, paneIndex: 0 }));
  store.dispatch(triggerControl(controls[0]));
  expect(computer.listMessages('action')[0]).not.toHaveProperty('target');
});

test('a scene index is sent as the name of that scene', async () => {
  const { store, computer } = await openDeckStore();
  computer.sendMessage(SCENE_MESSAGE);
  store.dispatch(triggerControl(SCENE_KEY));
  expect(computer.listMessages('action')[0].action).toEqual(
    createSceneAction('Screen'),
  );
});

test('a macro receives its steps and the toggles that are on', async () => {
  const { store, computer } = await openDeckStore();
  const macro = buildMacro();
  store.dispatch(saveMacro(macro));
  store.dispatch(triggerControl(toggleKey));
  store.dispatch(triggerControl(macroKey));
  expect(computer.listMessages('action')[0].action).toMatchObject({
    payload: { steps: macro.steps, activeToggles: ['Draft'] },
  });
});

test('a running macro blocks its own key and no other', async () => {
  const { store, computer } = await openDeckStore();
  computer.sendMessage(SCENE_MESSAGE);
  store.dispatch(saveMacro(buildMacro()));
  [macroKey, macroKey, SCENE_KEY].forEach(key =>
    store.dispatch(triggerControl(key)),
  );
  expect(computer.listMessages('action')).toMatchObject([
    { action: { kind: 'macro' } },
    { action: { kind: 'scene' } },
  ]);
});

test('keys whose toggle names differ in case share one state', async () => {
  const { store } = await openDeckStore();
  store.dispatch(
    triggerControl({ ...toggleKey, id: 'other', toggleName: ' DRAFT ' }),
  );
  expect(selectKeyState(store.getState(), toggleKey)).toBe('on');
});

test('a toggle whose action fails returns to its previous state', async () => {
  const { store, computer } = await openDeckStore();
  const result = store.dispatch(
    triggerControl({ ...pressKey, behavior: 'toggle' }),
  );
  computer.answerLatest('action', { ok: false, error: 'locked' });
  await result;
  expect(selectActiveToggles(store.getState())).toEqual([]);
});

test('a state that the computer reports is never derived from presses', async () => {
  const { store } = await openDeckStore();
  const key = { ...muteKey, behavior: 'toggle' as const };
  store.dispatch(triggerControl(key));
  expect(selectKeyState(store.getState(), key)).toBe('unknown');
});

test.each([
  ['noAction', buildControl({ action: undefined })],
  ['deletedMacro', macroKey],
  ['noScene', SCENE_KEY],
])(
  'a key with the defect %s reports it and sends nothing',
  async (defect, key) => {
    const { store, computer } = await openDeckStore();
    await store.dispatch(triggerControl(key));
    expect(selectDeckMessage(store.getState())).toEqual({
      kind: 'defect',
      defect,
    });
    expect(computer.listMessages('action')).toEqual([]);
  },
);

test('the deck is not idle while an action runs', async () => {
  const { store, runtime } = await openDeckStore();
  store.dispatch(triggerControl(pressKey));
  jest.advanceTimersByTime(30_000);
  expect(runtime.activity.getIdleDurationMs()).toBe(0);
});
