import { Text } from 'react-native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { renderInApp } from '../../test/renderInApp';
import { openTestStore, type TestStore } from '../../test/testStore';
import { MINUTE_MS } from '../constants/time';
import { updateSettings } from '../store/settings/slice';
import { useIdleScreensaver } from './useIdleScreensaver';
import { useWidgetFeed } from './useWidgetFeed';

const Stack = createNativeStackNavigator();

const Deck = () => {
  useIdleScreensaver();
  useWidgetFeed('events');
  return null;
};
const Screensaver = () => <Text>Screensaver</Text>;

let app: TestStore;

const advanceMinutes = (minuteCount: number) =>
  act(() => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS));
const isScreensaverShown = () => screen.queryByText('Screensaver') !== null;
const reportState = (values: object) =>
  act(() => app.computer.sendMessage({ t: 'state', values }));

beforeEach(async () => {
  app = await openTestStore();
  app.computer.connect();
  jest.useFakeTimers();
  await renderInApp(
    <Stack.Navigator>
      <Stack.Screen name="Deck" component={Deck} />
      <Stack.Screen name="Screensaver" component={Screensaver} />
    </Stack.Navigator>,
    app,
  );
});

afterEach(() => jest.useRealTimers());

test('starts five minutes after the last touch', async () => {
  await advanceMinutes(4);
  app.runtime.activity.recordInteraction();

  await advanceMinutes(4);
  expect(isScreensaverShown()).toBe(false);

  await advanceMinutes(1);
  expect(isScreensaverShown()).toBe(true);
});

test('does not start while a key is held', async () => {
  app.runtime.activity.beginActivity();

  await advanceMinutes(20);

  expect(isScreensaverShown()).toBe(false);
});

test('does not start when it is turned off', async () => {
  await act(async () =>
    app.store.dispatch(updateSettings({ idleTimeoutMinutes: null })),
  );

  await advanceMinutes(20);

  expect(isScreensaverShown()).toBe(false);
});

test.each(['obs.streaming', 'obs.recording', 'zoom.inMeeting'])(
  'does not start while %s is true',
  async stateKey => {
    reportState({ [stateKey]: true });

    await advanceMinutes(20);

    expect(isScreensaverShown()).toBe(false);
  },
);

test('waits for a whole timeout after a call ends', async () => {
  reportState({ 'zoom.inMeeting': true });
  await advanceMinutes(20);
  reportState({ 'zoom.inMeeting': false });

  await advanceMinutes(4);
  expect(isScreensaverShown()).toBe(false);

  await advanceMinutes(1);
  expect(isScreensaverShown()).toBe(true);
});

test('the widgets of the covered deck stop polling', async () => {
  await advanceMinutes(5);
  await act(async () =>
    app.computer.answerLatest('query', { ok: true, data: [] }),
  );

  await advanceMinutes(20);

  expect(
    app.computer.listMessages('query').filter(({ kind }) => kind === 'events'),
  ).toHaveLength(1);
});
