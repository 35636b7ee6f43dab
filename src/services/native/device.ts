import { Linking } from 'react-native';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  getDeviceName,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';
import {
  getLocales,
  getTemperatureUnit,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { Device } from '../platform';

export const nativeDevice: Device = {
  appVersion: getVersion(),
  getUniqueId,
  getName: getDeviceName,
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimeZone,
  getTemperatureUnit,
  uses24HourClock,
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  openAppSettings: () => Linking.openSettings(),
};
