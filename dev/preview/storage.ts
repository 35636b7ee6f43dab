import type { KeyValueStorage, SecretStore } from '../../src/services/platform';

const SECRET_PREFIX = 'secret/';

export const browserStorage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const browserSecrets: SecretStore = {
  getSecret: name => browserStorage.getItem(SECRET_PREFIX + name),
  setSecret: (name, secret) =>
    browserStorage.setItem(SECRET_PREFIX + name, secret),
  deleteSecret: name => browserStorage.removeItem(SECRET_PREFIX + name),
};

export function loadOrCreateDeviceId(): string {
  const deviceId =
    localStorage.getItem('previewDeviceId') ?? crypto.randomUUID();
  localStorage.setItem('previewDeviceId', deviceId);
  return deviceId;
}
