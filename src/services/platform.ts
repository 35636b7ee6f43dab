import type { StyleProp, ViewStyle } from 'react-native';
import type { Unsubscribe } from '../types/common';
import type { DiscoveredComputer } from '../types/computer';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SecretStore {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, secret: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface AssetReader {
  /** Returns the text of every JSON file in a subdirectory of assets/, ordered by file name. */
  readJsonFiles(directory: 'layouts' | 'themes'): Promise<string[]>;
}

export interface DiscoveryListener {
  /** Receives all resolved computers after each change. */
  onComputers(computers: DiscoveredComputer[]): void;
  onPermissionDenied(): void;
}

export interface Discovery {
  startScan(listener: DiscoveryListener): Unsubscribe;
}

export interface NetworkMonitor {
  /** Reports the current state and each change. A hotspot can report false while the link works. */
  subscribe(listener: (isOnWifi: boolean) => void): Unsubscribe;
}

/** `press`: a key. `tick`: one step. `limit`: the end of a range. */
export type HapticEffect = 'press' | 'tick' | 'limit' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect, strength: 'light' | 'strong'): void;
}

export interface Device {
  readonly appVersion: string;
  /** Returns an identifier that is stable for this device. */
  getUniqueId(): Promise<string>;
  getName(): Promise<string>;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  getTimeZone(): string;
  getTemperatureUnit(): 'celsius' | 'fahrenheit';
  uses24HourClock(): boolean;
  setKeepAwake(isEnabled: boolean): void;
  openAppSettings(): Promise<void>;
}

export interface GradientProps {
  colors: string[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}

export interface VideoPlayerProps {
  uri: string;
  isMuted: boolean;
  onEnd(): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}
