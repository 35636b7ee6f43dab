import NetInfo from '@react-native-community/netinfo';
import { nativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('reports each change of the connection type once', () => {
  const listener = jest.fn();
  nativeNetwork.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  ['wifi', 'wifi', 'cellular', 'ethernet'].forEach(type => emitState({ type }));

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test("turns off the library's reachability requests", () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
