import type { Services } from '../../src/services/services';
import { createFakeCommerce } from '../fakes/commerce';
import { FakeDevice } from '../fakes/device';
import { bundledAssets } from './assets';
import CssGradient from './CssGradient';
import { createPollingDiscovery } from './discovery';
import HtmlVideoPlayer from './HtmlVideoPlayer';
import { API_BASE_URL } from './settings';
import {
  browserSecrets,
  browserStorage,
  loadOrCreateDeviceId,
} from './storage';

const fakeDevice = new FakeDevice(loadOrCreateDeviceId(), [
  ...navigator.languages,
]);
const fakeCommerce = createFakeCommerce(API_BASE_URL);

// The browser's console and the browser tests read and change the fakes through these globals.
Object.assign(window, { fakeDevice, fakeCommerce });
window.dispatchEvent(new Event('fakesCreated'));

export const previewServices: Services = {
  ...fakeDevice.createServices(),
  ...fakeCommerce,
  storage: browserStorage,
  secrets: browserSecrets,
  assets: bundledAssets,
  discovery: createPollingDiscovery(fakeDevice),
  Gradient: CssGradient,
  VideoPlayer: HtmlVideoPlayer,
};
