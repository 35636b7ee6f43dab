import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { nativeDevice } from './device';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));

test("lists the user's language tags in order of preference", () => {
  expect(nativeDevice.getLanguageTags()).toEqual(['en-US', 'fr-FR']);
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('passes setKeepAwake(%s) to the library', (isEnabled, expectedCall) => {
  nativeDevice.setKeepAwake(isEnabled);

  expect(expectedCall).toHaveBeenCalledTimes(1);
});
