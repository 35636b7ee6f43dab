import type { TemperatureUnit } from '../../types/widget';

/** Each condition with the first and the last WMO weather code that it covers. */
const CONDITION_RANGES = [
  ['clear', 0, 0],
  ['mostlyClear', 1, 1],
  ['partlyCloudy', 2, 2],
  ['cloudy', 3, 3],
  ['fog', 45, 48],
  ['drizzle', 51, 55],
  ['freezingRain', 56, 57],
  ['rain', 61, 65],
  ['freezingRain', 66, 67],
  ['snow', 71, 77],
  ['showers', 80, 82],
  ['snow', 85, 86],
  ['thunderstorm', 95, 99],
] as const;

export type WeatherCondition = (typeof CONDITION_RANGES)[number][0] | 'unknown';

export function getWeatherCondition(code: number): WeatherCondition {
  return (
    CONDITION_RANGES.find(
      ([, first, last]) => code >= first && code <= last,
    )?.[0] ?? 'unknown'
  );
}

/** Returns whole degrees in `unit`. The result is never -0, which would be written with its sign. */
export function convertTemperature(
  celsius: number,
  unit: TemperatureUnit,
): number {
  return Math.round(unit === 'celsius' ? celsius : celsius * 1.8 + 32) || 0;
}
