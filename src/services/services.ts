import type { ComponentType } from 'react';
import type { CommerceServices } from './commerce';
import type { LocationProvider } from './location';
import type {
  AssetReader,
  Device,
  Discovery,
  GradientProps,
  Haptics,
  KeyValueStorage,
  NetworkMonitor,
  SecretStore,
  VideoPlayerProps,
} from './platform';
import type { SpeechRecognizer } from './speech';

/** Everything that the app needs from outside JavaScript. An entry point hands it to App. */
export interface Services extends CommerceServices {
  storage: KeyValueStorage;
  secrets: SecretStore;
  assets: AssetReader;
  discovery: Discovery;
  network: NetworkMonitor;
  haptics: Haptics;
  device: Device;
  speech: SpeechRecognizer;
  location: LocationProvider;
  /** A background without children. */
  Gradient: ComponentType<GradientProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
