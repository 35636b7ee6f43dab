import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';

// Only native libraries are replaced, by their own mocks where they publish one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  deactivateKeepAwake() {},
}));
jest.mock('@react-native-voice/voice', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-fs', () => {
  const { readdir, readFile } = require('node:fs/promises');
  return {
    MainBundlePath: 'assets',
    readDir: async directory =>
      (await readdir(directory)).map(name => ({
        path: `${directory}/${name}`,
      })),
    readFile,
  };
});

NativeModules.RNZeroconf = { scan() {}, stop() {} };
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');

test('the release entry point starts on Pairing and lists a discovered computer', async () => {
  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === 'MacControlPad',
  );
  const Root = getRoot();

  render(<Root />);
  await screen.findByText('Enter IP address', {}, { timeout: 20_000 });
  act(() =>
    DeviceEventEmitter.emit('RNZeroconfResolved', {
      name: 'Studio Mac',
      port: 47810,
      addresses: ['127.0.0.1'],
      txt: { id: 'computer-1', os: 'macOS 26.1', version: '1' },
    }),
  );

  expect(screen.getByText('macOS 26.1 · Ready to pair')).toBeOnTheScreen();
});
