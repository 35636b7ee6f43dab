import type { KeyValueStorage, SecretStore } from '../../src/services/platform';

export function createMemoryStorage(
  records = new Map<string, string>(),
): KeyValueStorage {
  return {
    getAllKeys: async () => [...records.keys()],
    getItem: async key => records.get(key) ?? null,
    setItem: async (key, value) => {
      records.set(key, value);
    },
    removeItem: async key => {
      records.delete(key);
    },
  };
}

export function createMemorySecrets(
  secrets = new Map<string, string>(),
): SecretStore {
  const { getItem, setItem, removeItem } = createMemoryStorage(secrets);
  return { getSecret: getItem, setSecret: setItem, deleteSecret: removeItem };
}
