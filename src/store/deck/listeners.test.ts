import { buildControl, buildMacro } from '../../../test/builders';
import { CONTROLS } from '../../../test/deckLayouts';
import { openDeckStore } from '../../../test/deckStore';
import { createSceneAction } from '../../utils/actions/scenes';
import { saveMacroDraft } from '../macros/draftSlice';
import { saveMacro } from '../macros/slice';
import { saveVoiceCommand } from '../voice/slice';
import { MESSAGE_DURATION_MS } from './listeners';
import { selectDeckMessage } from './selectors';

const CONTROL_ERROR = { t: 'controlError', controlId: 'size', error: 'locked' };

test('knobs and pads are bound, and keys are not', async () => {
  const { computer } = await openDeckStore([
    CONTROLS.pressKey,
    CONTROLS.endlessKnob,
    { ...CONTROLS.trackpad, w: 1 },
  ]);
  expect(computer.listMessages('bind').at(-1)).toMatchObject({
    controls: [{ id: 'size' }, { id: 'trackpad' }, { id: 'trackpad/scroll' }],
  });
});

test('a new connection receives the bindings again', async () => {
  const { computer } = await openDeckStore([CONTROLS.endlessKnob]);
  computer.disconnect();
  computer.messages.length = 0;
  computer.connect();
  expect(computer.listMessages('bind')).toMatchObject([
    { controls: [{ id: 'size' }] },
  ]);
});

test('a control error is shown for a limited time', async () => {
  const { store, computer } = await openDeckStore([CONTROLS.endlessKnob]);
  computer.sendMessage(CONTROL_ERROR);
  expect(selectDeckMessage(store.getState())).toMatchObject({
    failure: { error: 'locked' },
  });

  jest.advanceTimersByTime(MESSAGE_DURATION_MS);
  expect(selectDeckMessage(store.getState())).toBeNull();
});

test('an error of a control that is no longer visible is ignored', async () => {
  const { store, computer } = await openDeckStore();
  computer.sendMessage(CONTROL_ERROR);
  expect(selectDeckMessage(store.getState())).toBeNull();
});

test('a renamed scene is updated in layouts, macros and voice commands', async () => {
  const [action, expectedAction, otherAction] = [
    'Camera',
    'Face',
    'Screen',
  ].map(createSceneAction);
  const { store, computer } = await openDeckStore([
    buildControl({ label: 'Camera', action }),
    buildControl({ label: 'Me', action }),
    buildControl({ label: 'Camera', action: otherAction }),
  ]);
  store.dispatch(
    saveMacro(buildMacro({ steps: [{ type: 'action', action }] })),
  );
  store.dispatch(
    saveVoiceCommand({ id: 'command-1', phrase: 'show me', action }),
  );

  computer.sendMessage({ t: 'sceneRenamed', from: 'Camera', to: 'Face' });

  const { layouts, macros, voiceCommands } = store.getState();
  expect(layouts['layout-1'].controls).toMatchObject([
    { label: 'Face', action: expectedAction },
    { label: 'Me', action: expectedAction },
    { label: 'Camera', action: otherAction },
  ]);
  expect(macros['macro-1'].steps).toMatchObject([{ action: expectedAction }]);
  expect(voiceCommands['command-1'].action).toEqual(expectedAction);
});

test("a renamed scene is updated in a macro's unsaved draft", async () => {
  const [action, expectedAction] = ['Camera', 'Face'].map(createSceneAction);
  const { store, computer } = await openDeckStore();
  store.dispatch(
    saveMacroDraft(buildMacro({ steps: [{ type: 'action', action }] })),
  );
  computer.sendMessage({ t: 'sceneRenamed', from: 'Camera', to: 'Face' });
  expect(store.getState().macroDrafts['macro-1'].steps).toMatchObject([
    { action: expectedAction },
  ]);
});
