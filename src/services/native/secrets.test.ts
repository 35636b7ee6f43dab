import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { nativeSecrets } from './secrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

test.each([
  [{ password: 'secret' }, 'secret'],
  [false, null],
])('reads %j as %j', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);

  expect(await nativeSecrets.getSecret('session')).toBe(expected);
});

test('stores each secret under its own service, for this device only', async () => {
  setGenericPassword.mockResolvedValue({ service: 'session' });

  await nativeSecrets.setSecret('session', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'secret', {
    service: 'session',
    accessible: 'thisDeviceOnly',
  });
});

test('rejects when the keychain answers false', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(nativeSecrets.setSecret('session', 'secret')).rejects.toThrow(
    'did not store',
  );
});

test('deletes only the named secret', async () => {
  await nativeSecrets.deleteSecret('session');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
