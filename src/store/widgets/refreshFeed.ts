import { getApiErrorCode } from '../../services/api/ApiError';
import { fetchWeather } from '../../services/api/weather';
import { createFailure } from '../../services/link/Link';
import type { Runtime } from '../../services/runtime';
import type { Result } from '../../types/result';
import type { WidgetLocation } from '../../types/widget';
import {
  EventListSchema,
  RatesResponseSchema,
  ReminderListSchema,
  type FeedError,
  type FeedKind,
  type WidgetReadings,
} from '../../types/widgetData';
import type { AppThunk } from '../types';
import { setFeedError, updateReadings } from './dataSlices';
import { selectWidgetLocation } from './selectors';

type FeedLoader = (
  runtime: Runtime,
  location: WidgetLocation | null,
) => Promise<Result<WidgetReadings>>;

/** These errors mean that the permission or the source is gone, so the last reading is removed. */
const PERMANENT_ERRORS: FeedError[] = ['permission', 'unsupported', 'notFound'];

function createReading<Value>(
  value: Value,
  updatedAt = new Date().toISOString(),
) {
  return { value, updatedAt };
}

function mapResult<Data>(
  result: Result<Data>,
  convertData: (data: Data) => WidgetReadings,
): Result<WidgetReadings> {
  return result.ok ? { ok: true, data: convertData(result.data) } : result;
}

const loadWeather: FeedLoader = async ({ services }, location) => {
  if (!location) {
    return createFailure('notFound');
  }
  try {
    const { temp, code, isDay, forecast, attribution, fetchedAt } =
      await fetchWeather(services.apiBaseUrl, {
        lat: location.latitude,
        lon: location.longitude,
      });
    return {
      ok: true,
      data: {
        weather: createReading(
          { temp, code, isDay, forecast, attribution },
          fetchedAt,
        ),
      },
    };
  } catch (error) {
    const hasNoServer = getApiErrorCode(error) === 'notConfigured';
    return createFailure(hasNoServer ? 'unsupported' : 'failed');
  }
};

const FEED_LOADERS: Record<FeedKind, FeedLoader> = {
  events: async ({ link }) =>
    mapResult(
      await link.requestData({ t: 'query', kind: 'events' }, EventListSchema),
      events => ({ events: createReading(events) }),
    ),
  reminders: async ({ link }) =>
    mapResult(
      await link.requestData(
        { t: 'query', kind: 'reminders' },
        ReminderListSchema,
      ),
      reminders => ({ reminders: createReading(reminders) }),
    ),
  rates: async ({ link }) =>
    mapResult(
      await link.requestData(
        { t: 'query', kind: 'rates' },
        RatesResponseSchema,
      ),
      ({ rates, fetchedAt }) => ({ rates: createReading(rates, fetchedAt) }),
    ),
  weather: loadWeather,
};

/** Loads the data of one widget. Resolves with whether it succeeded. */
export function refreshFeed(kind: FeedKind): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, runtime) => {
    const location = selectWidgetLocation(getState());
    const result = await FEED_LOADERS[kind](runtime, location);
    if (kind === 'weather' && location !== selectWidgetLocation(getState())) {
      return false;
    }
    if (result.ok) {
      dispatch(updateReadings(result.data));
    } else if (PERMANENT_ERRORS.includes(result.error)) {
      dispatch(updateReadings({ [kind]: undefined }));
    }
    dispatch(
      setFeedError({ kind, error: result.ok ? undefined : result.error }),
    );
    return result.ok;
  };
}
