import { buildControl, buildLayout, buildMacro } from '../../../test/builders';
import { openTestStore, type TestStore } from '../../../test/testStore';
import { buildVoiceCommand } from '../../../test/widgetBuilders';
import type { Control } from '../../types/layout';
import { setIsAppInForeground } from '../connection/slice';
import { showLayoutInPane } from '../deck/slice';
import { saveLayout } from '../layouts/slice';
import { saveMacro } from '../macros/slice';
import { runSpokenCommand } from './runSpokenCommand';
import { selectMicrophonePermission, selectVoiceSession } from './selectors';
import { setMicrophonePermission } from './sessionSlice';
import { setAllowsOnlineRecognition } from './settingsSlice';
import { saveVoiceCommand } from './slice';
import { LISTENING_TIMEOUT_MS, startListening } from './startListening';

let app: TestStore;

const getSession = () => selectVoiceSession(app.store.getState());
const listActions = () =>
  app.computer.listMessages('action').map(({ action }) => action);

function showKey(overrides: Partial<Control> = {}) {
  const layout = buildLayout({ controls: [buildControl(overrides)] });
  app.store.dispatch(saveLayout(layout));
  app.store.dispatch(showLayoutInPane({ layoutId: layout.id, paneIndex: 0 }));
}

async function startSpeaking(transcript: string) {
  app.device.speech.transcript = transcript;
  const listening = app.store.dispatch(startListening());
  await jest.advanceTimersByTimeAsync(10);
  return listening;
}

async function speakPhrase(transcript: string) {
  await (await startSpeaking(transcript))?.finish();
}

async function answerRequest(type: string, result: object) {
  app.computer.answerLatest(type, result);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  app = await openTestStore();
  jest.useFakeTimers();
  await jest.advanceTimersByTimeAsync(0);
  app.computer.connect();
  app.store.dispatch(setMicrophonePermission('granted'));
  showKey();
});

afterEach(() => jest.useRealTimers());

describe('commands', () => {
  test('the transcript and its match are shown, and nothing runs before the release', async () => {
    await startSpeaking('copy');

    expect(getSession()).toMatchObject({
      phase: 'listening',
      transcript: 'copy',
      command: { name: 'Copy' },
    });
    expect(listActions()).toEqual([]);
  });

  test("a visible key's label runs its action", async () => {
    await speakPhrase('copy');

    expect(listActions()).toEqual([
      { kind: 'shortcut', payload: { keys: 'cmd+c' } },
    ]);
  });

  test("a scene key answers to its scene's name", async () => {
    showKey({
      type: 'sceneKey',
      label: 'Scene 2',
      action: { kind: 'scene', payload: { sceneIndex: 1 } },
    });
    app.computer.sendMessage({
      t: 'scene',
      live: 'Camera',
      scenes: ['Camera', 'Be right back'],
    });

    await speakPhrase('be right back');

    expect(listActions()).toEqual([
      { kind: 'scene', payload: { scene: 'Be right back' } },
    ]);
  });

  test("a macro's name runs it", async () => {
    app.store.dispatch(saveMacro(buildMacro({ name: 'Export for web' })));

    await speakPhrase('export for web');

    expect(listActions()).toMatchObject([
      { kind: 'macro', payload: { macroId: 'macro-1' } },
    ]);
  });

  test("the user's phrase has priority over a key's label", async () => {
    app.store.dispatch(
      saveVoiceCommand(buildVoiceCommand('Copy', 'shift+cmd+c')),
    );

    await speakPhrase('copy');

    expect(listActions()).toEqual([
      { kind: 'shortcut', payload: { keys: 'shift+cmd+c' } },
    ]);
  });

  test('a confirm key asks instead of running', async () => {
    showKey({ label: 'Leave', behavior: 'confirm' });

    await speakPhrase('leave');

    expect(getSession().phase).toBe('needsConfirmation');
    expect(listActions()).toEqual([]);
  });

  test("the name of a confirm key's macro asks instead of running", async () => {
    app.store.dispatch(saveMacro(buildMacro({ name: 'Go live' })));
    showKey({
      label: 'On air',
      behavior: 'confirm',
      action: { kind: 'macro', payload: { macroId: 'macro-1' } },
    });

    await speakPhrase('go live');

    expect(getSession().phase).toBe('needsConfirmation');
    expect(listActions()).toEqual([]);
  });

  test('a key that has left the deck does not run', async () => {
    await app.store.dispatch(
      runSpokenCommand({
        kind: 'control',
        name: 'Quit',
        control: buildControl({ id: 'gone' }),
      }),
    );

    expect(listActions()).toEqual([]);
  });

  test('launching an app that the computer lacks names that app', async () => {
    await speakPhrase('launch Blender');
    await answerRequest('query', { ok: true, data: [] });

    expect(getSession()).toMatchObject({
      phase: 'failed',
      failure: { error: 'notFound', detail: 'Blender' },
    });
  });

  test("the computer's refusal is shown", async () => {
    await speakPhrase('copy');
    await answerRequest('action', { ok: false, error: 'permission' });

    expect(getSession()).toMatchObject({
      phase: 'failed',
      failure: { error: 'permission' },
    });
  });

  test('a late result does not replace the next transcript', async () => {
    await speakPhrase('copy');
    await startSpeaking('paste');
    await answerRequest('action', { ok: true });

    expect(getSession().phase).toBe('listening');
  });

  test('"Not understood" disappears by itself', async () => {
    await speakPhrase('make coffee');
    expect(getSession().phase).toBe('notUnderstood');

    await jest.advanceTimersByTimeAsync(4000);

    expect(getSession().phase).toBe('idle');
  });
});

describe('a mute key', () => {
  test.each([
    ['Mute', 'mute', false, 1],
    ['Mute', 'mute', true, 0],
    ['Mute', 'unmute', true, 1],
    ['Mute', 'unmute', false, 0],
    ['MUTE mic', 'unmute mic', true, 1],
    ['Unmute', 'unmute', false, 0],
    ['Silenciar', 'silenciar', true, 0],
    ['Microphone', 'microphone', true, 1],
  ])(
    'labelled "%s", on "%s" while muted is %s, toggles %d times',
    async (label, transcript, isMuted, expectedCount) => {
      showKey({
        label,
        action: {
          kind: 'appCommand',
          payload: { app: 'zoom', command: 'toggleMute' },
        },
      });
      app.computer.sendMessage({
        t: 'state',
        values: { 'zoom.muted': isMuted },
      });

      await speakPhrase(transcript);
      await answerRequest('action', { ok: true });

      expect(getSession().phase).toBe('succeeded');
      expect(listActions()).toHaveLength(expectedCount);
    },
  );

  test.each([
    [true, 'appCommand'],
    [false, 'volume'],
  ])(
    'for the volume, on "mute" while inMeeting is %s, gives the action kind %s',
    async (isInMeeting, expectedKind) => {
      showKey({
        label: 'Mute',
        action: { kind: 'volume', payload: { command: 'mute' } },
      });
      app.computer.sendMessage({
        t: 'state',
        values: { 'zoom.inMeeting': isInMeeting },
      });

      await speakPhrase('mute');

      expect(listActions()).toMatchObject([{ kind: expectedKind }]);
    },
  );
});

describe('recording', () => {
  test('a cancelled recording runs nothing', async () => {
    const listening = await startSpeaking('copy');

    listening?.cancel();
    await listening?.finish();

    expect(listActions()).toEqual([]);
  });

  test('a recording that is never released stops without running', async () => {
    await startSpeaking('copy');

    await jest.advanceTimersByTimeAsync(LISTENING_TIMEOUT_MS);

    expect(getSession().phase).toBe('noSpeech');
    expect(listActions()).toEqual([]);
  });

  test('nothing is recorded while disconnected', async () => {
    app.computer.disconnect();

    expect(await startSpeaking('copy')).toBeNull();
  });
});

describe('privacy', () => {
  test('without consent, no online recognition starts', async () => {
    app.device.speech.supportsOnDevice = false;
    const startRecognition = jest.spyOn(app.device.speech, 'startRecognition');

    await speakPhrase('copy');

    expect(getSession().phase).toBe('needsConsent');
    expect(startRecognition.mock.calls).toMatchObject([
      [{ requiresOnDevice: true }],
    ]);
  });

  test('with consent, a capable device still recognizes speech itself', async () => {
    app.store.dispatch(setAllowsOnlineRecognition(true));
    const startRecognition = jest.spyOn(app.device.speech, 'startRecognition');

    await speakPhrase('copy');

    expect(startRecognition.mock.calls).toMatchObject([
      [{ requiresOnDevice: true }],
    ]);
  });

  test('a permission that was granted in Settings is noticed on return', async () => {
    app.store.dispatch(setMicrophonePermission('denied'));
    app.store.dispatch(setIsAppInForeground(false));
    app.device.speech.permission = 'granted';

    app.store.dispatch(setIsAppInForeground(true));
    await jest.advanceTimersByTimeAsync(0);

    expect(selectMicrophonePermission(app.store.getState())).toBe('granted');
  });
});
