import * as v from 'valibot';
import { i18n } from '../../i18n';
import { getApiErrorCode } from '../../services/api/ApiError';
import { fetchWeather } from '../../services/api/weather';
import { LocationSchema, type WidgetLocation } from '../../types/widget';
import {
  parseCoordinates,
  type Coordinates,
} from '../../utils/widgets/coordinates';
import { selectDeviceLanguage } from '../../utils/language';
import { isKnownTimeZone } from '../../utils/localTime';
import { collapseWhiteSpace } from '../../utils/text';
import type { AppThunk } from '../types';
import { setWidgetLocation } from './settingsSlice';

export type DeviceLocationError = 'denied' | 'unavailable';
export type CitySearchError =
  | 'empty'
  | 'cityNotFound'
  | 'notConfigured'
  | 'unreachable'
  | 'outOfRange'
  | 'unknownTimeZone';

function createUnnamedLocation(
  { latitude, longitude }: Coordinates,
  timeZone: string,
): WidgetLocation {
  return { name: null, latitude, longitude, timeZone };
}

async function fetchCityLocation(
  apiBaseUrl: string | null,
  city: string,
): Promise<WidgetLocation> {
  const language = selectDeviceLanguage([i18n.language]);
  const {
    name = city,
    country,
    lat,
    lon,
    timeZone,
  } = (await fetchWeather(apiBaseUrl, { city, language })).location;
  return { name, country, latitude: lat, longitude: lon, timeZone };
}

function classifySearchError(error: unknown): CitySearchError {
  const code = getApiErrorCode(error);
  return code === 'cityNotFound' || code === 'notConfigured'
    ? code
    : 'unreachable';
}

function saveLocation(
  location: WidgetLocation,
): AppThunk<CitySearchError | null> {
  return dispatch => {
    if (!v.is(LocationSchema, location)) {
      return 'outOfRange';
    }
    if (!isKnownTimeZone(location.timeZone)) {
      return 'unknownTimeZone';
    }
    dispatch(setWidgetLocation(location));
    return null;
  };
}

/** Sets the location to the device's position, which needs no server. Resolves with null on success. */
export function locateDevice(): AppThunk<Promise<DeviceLocationError | null>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.location.requestLocation();
    if (result.status !== 'located') {
      return result.status;
    }
    dispatch(
      setWidgetLocation(
        createUnnamedLocation(result, services.device.getTimeZone()),
      ),
    );
    return null;
  };
}

/** Sets the location to a typed city, or to typed coordinates. Resolves with null on success. */
export function locateCity(
  text: string,
): AppThunk<Promise<CitySearchError | null>> {
  return async (dispatch, _getState, { services }) => {
    const city = collapseWhiteSpace(text);
    if (city === '') {
      return 'empty';
    }
    const coordinates = parseCoordinates(city);
    if (coordinates) {
      return dispatch(
        saveLocation(
          createUnnamedLocation(coordinates, services.device.getTimeZone()),
        ),
      );
    }
    return fetchCityLocation(services.apiBaseUrl, city).then(
      location => dispatch(saveLocation(location)),
      classifySearchError,
    );
  };
}
