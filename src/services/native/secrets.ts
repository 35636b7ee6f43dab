import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStore } from '../platform';

export const nativeSecrets: SecretStore = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, secret) {
    // A secret identifies this device, so a system backup must not copy it to another.
    const result = await setGenericPassword(name, secret, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`the keychain did not store secret "${name}"`);
    }
  },

  async deleteSecret(name) {
    await resetGenericPassword({ service: name });
  },
};
