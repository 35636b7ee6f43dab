import type { LocationResult } from '../../src/services/location';
import type { HapticEffect, NetworkMonitor } from '../../src/services/platform';
import type { Services } from '../../src/services/services';
import type { Unsubscribe } from '../../src/types/common';
import { FakeSpeechRecognizer } from './speech';

class FakeNetworkMonitor implements NetworkMonitor {
  private isOnWifi = true;
  private readonly listeners = new Set<(isOnWifi: boolean) => void>();

  subscribe(listener: (isOnWifi: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnWifi);
    return () => this.listeners.delete(listener);
  }

  setIsOnWifi(isOnWifi: boolean): void {
    this.isOnWifi = isOnWifi;
    this.listeners.forEach(listener => listener(isOnWifi));
  }
}

/** A phone's hardware and system settings. Its fields record calls and select responses. */
export class FakeDevice {
  readonly network = new FakeNetworkMonitor();
  readonly speech = new FakeSpeechRecognizer();
  hapticEffects: HapticEffect[] = [];
  isKeptAwake = false;
  isLocalNetworkDenied = false;
  openSettingsCount = 0;
  locationRequestCount = 0;
  locationResult: LocationResult = {
    status: 'located',
    latitude: 38.72,
    longitude: -9.14,
  };

  constructor(
    private readonly uniqueId: string,
    private readonly languageTags: string[],
  ) {}

  createServices(): Pick<
    Services,
    'network' | 'speech' | 'haptics' | 'location' | 'device'
  > {
    return {
      network: this.network,
      speech: this.speech,
      haptics: { playEffect: effect => this.hapticEffects.push(effect) },
      location: {
        requestLocation: async () => {
          this.locationRequestCount += 1;
          return this.locationResult;
        },
      },
      device: {
        appVersion: '1.0.0',
        getUniqueId: async () => this.uniqueId,
        getName: async () => 'Preview phone',
        getLanguageTags: () => this.languageTags,
        getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
        getTemperatureUnit: () =>
          this.languageTags[0] === 'en-US' ? 'fahrenheit' : 'celsius',
        uses24HourClock: () => this.languageTags[0] !== 'en-US',
        setKeepAwake: isEnabled => {
          this.isKeptAwake = isEnabled;
        },
        openAppSettings: async () => {
          this.openSettingsCount += 1;
        },
      },
    };
  }
}
