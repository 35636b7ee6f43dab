import { View } from 'react-native';
import { FakeDevice } from '../../dev/fakes/device';
import type { Services } from '../../src/services/services';
import { diskAssets } from './assets';
import { createMemorySecrets, createMemoryStorage } from './storage';

export function createTestServices(overrides: Partial<Services> = {}) {
  const device = new FakeDevice('test-device', ['en-GB']);
  const services: Services = {
    ...device.createServices(),
    apiBaseUrl: null,
    storage: createMemoryStorage(),
    secrets: createMemorySecrets(),
    assets: diskAssets,
    discovery: { startScan: () => () => {} },
    Gradient: View,
    VideoPlayer: View,
    ...overrides,
  };
  return { services, device };
}
