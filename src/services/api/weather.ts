import * as v from 'valibot';
import { TimestampSchema } from '../../types/common';
import type { components, operations } from './schema.generated';
import { sendRequest } from './sendRequest';

type Weather = components['schemas']['Weather'];
type WeatherQuery =
  | { lat: number; lon: number }
  | { city: string; language?: string };

const WeatherSchema: v.GenericSchema<Weather> = v.object({
  temp: v.number(),
  code: v.number(),
  isDay: v.boolean(),
  fetchedAt: TimestampSchema,
  forecast: v.array(
    v.object({
      date: v.pipe(v.string(), v.isoDate()),
      code: v.number(),
      tempMin: v.number(),
      tempMax: v.number(),
    }),
  ),
  location: v.object({
    name: v.optional(v.string()),
    country: v.optional(v.string()),
    lat: v.number(),
    lon: v.number(),
    timeZone: v.string(),
  }),
  attribution: v.optional(v.object({ text: v.string(), url: v.string() })),
});

/** Two decimals are about 1 km, so the exact position never leaves the device. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** Rejects with an ApiError, whose code is `cityNotFound` for an unknown city. */
export function fetchWeather(
  apiBaseUrl: string | null,
  location: WeatherQuery,
): Promise<Weather> {
  const query: operations['getWeather']['parameters']['query'] =
    'city' in location
      ? { city: location.city, language: location.language }
      : {
          lat: roundCoordinate(location.lat),
          lon: roundCoordinate(location.lon),
        };
  return sendRequest(apiBaseUrl, {
    method: 'get',
    path: '/weather',
    query,
    replySchema: WeatherSchema,
  });
}
