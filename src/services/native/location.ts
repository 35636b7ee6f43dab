import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoOptions,
} from 'react-native-geolocation-service';
import { PERMISSIONS, request } from 'react-native-permissions';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { LocationProvider, LocationResult } from '../location';

const POSITION_OPTIONS: GeoOptions = {
  accuracy: { android: 'balanced', ios: 'kilometer' },
  timeout: 15 * SECOND_MS,
  maximumAge: 30 * MINUTE_MS,
  // The system's provider also works on tablets without Google Play services.
  forceLocationManager: true,
};

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'located', latitude, longitude }),
      ({ code }) =>
        resolve({
          status:
            code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      POSITION_OPTIONS,
    ),
  );
}

export const nativeLocation: LocationProvider = {
  async requestLocation() {
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
        : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    );
    if (status === 'granted' || status === 'limited') {
      return readPosition();
    }
    return { status: status === 'unavailable' ? 'unavailable' : 'denied' };
  },
};
