import type { CommerceServices } from '../commerce';
import type { Services } from '../services';
import { nativeAssets } from './assets';
import { nativeDevice } from './device';
import { nativeDiscovery } from './discovery';
import { nativeHaptics } from './haptics';
import { nativeLocation } from './location';
import NativeGradient from './NativeGradient';
import NativeVideoPlayer from './NativeVideoPlayer';
import { nativeNetwork } from './network';
import { nativeSecrets } from './secrets';
import { nativeSpeech } from './speech';
import { nativeStorage } from './storage';

export function createNativeServices(commerce: CommerceServices): Services {
  return {
    ...commerce,
    storage: nativeStorage,
    secrets: nativeSecrets,
    assets: nativeAssets,
    discovery: nativeDiscovery,
    network: nativeNetwork,
    haptics: nativeHaptics,
    device: nativeDevice,
    speech: nativeSpeech,
    location: nativeLocation,
    Gradient: NativeGradient,
    VideoPlayer: NativeVideoPlayer,
  };
}
