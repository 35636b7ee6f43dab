import {
  CalculationMethod,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
  type CalculationParameters,
} from 'adhan';
import { RAMADAN_DATE_RANGES } from '../../constants/ramadan';
import { DAY_MS } from '../../constants/time';
import type { SettingsOfWidget, WidgetLocation } from '../../types/widget';
import { getLocalTime } from '../localTime';

const PRAYER_NAMES = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;

type PrayerSettings = SettingsOfWidget<'prayer'>;

export interface PrayerTime {
  name: (typeof PRAYER_NAMES)[number];
  timeMs: number;
}

export interface PrayerSchedule {
  /** Never the sunrise, which is not a prayer. */
  next: PrayerTime;
  /** The FOLLOWING_TIME_COUNT times after `next`. */
  following: PrayerTime[];
  /** The five prayers and the sunrise of the day that `next` belongs to. */
  timetable: PrayerTime[];
}

const FOLLOWING_TIME_COUNT = 3;
const HIGH_LATITUDE_DEGREES = 48;
const LATITUDE_STEP_DEGREES = 0.5;
const RAMADAN_ISHA_DELAY_MINUTES = 30;

export function isInRamadan(epochDay: number): boolean {
  const [date] = new Date(epochDay * DAY_MS).toISOString().split('T');
  return RAMADAN_DATE_RANGES.some(
    ([first, last]) => date >= first && date <= last,
  );
}

function createParameters(
  { method, madhab, highLatitudeRule }: PrayerSettings,
  latitude: number,
  epochDay: number,
): CalculationParameters {
  // HighLatitudeRule.recommended ignores the southern hemisphere.
  const automaticRule =
    Math.abs(latitude) > HIGH_LATITUDE_DEGREES
      ? 'SeventhOfTheNight'
      : 'MiddleOfTheNight';
  const parameters = CalculationMethod[method]();
  parameters.madhab = Madhab[madhab];
  parameters.highLatitudeRule =
    HighLatitudeRule[
      highLatitudeRule === 'Automatic' ? automaticRule : highLatitudeRule
    ];
  if (method === 'UmmAlQura' && isInRamadan(epochDay)) {
    parameters.adjustments.isha = RAMADAN_ISHA_DELAY_MINUTES;
  }
  return parameters;
}

/**
 * Where the sun does not rise or set, or barely does, this uses the nearest latitude that has six
 * ordered times. PolarCircleResolution.AqrabBalad covers only the first case.
 */
function calculateSolarDay(
  epochDay: number,
  latitude: number,
  longitude: number,
  parameters: CalculationParameters,
): PrayerTime[] {
  // adhan reads the year, month and day in the device's time zone.
  const date = new Date(epochDay * DAY_MS);
  const deviceNoon = new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    12,
  );
  const times = new PrayerTimes(
    new Coordinates(latitude, longitude),
    deviceNoon,
    parameters,
  );
  const timetable = PRAYER_NAMES.map(name => ({
    name,
    timeMs: times[name].getTime(),
  }));
  const isOrdered = timetable
    .slice(1)
    .every(({ timeMs }, index) => timeMs > timetable[index].timeMs);
  return isOrdered || Math.abs(latitude) <= HIGH_LATITUDE_DEGREES
    ? timetable
    : calculateSolarDay(
        epochDay,
        latitude - Math.sign(latitude) * LATITUDE_STEP_DEGREES,
        longitude,
        parameters,
      );
}

/** Returns the times of the calendar date `epochDay` at `location`, in any device time zone. */
export function calculateTimetable(
  epochDay: number,
  location: WidgetLocation,
  settings: PrayerSettings,
): PrayerTime[] {
  const { latitude, longitude, timeZone } = location;
  // Near the date line, as in Samoa, the civil date is one day ahead of the solar date.
  const solarNoonMs = (epochDay + 0.5 - longitude / 360) * DAY_MS;
  const dayOffset = getLocalTime(solarNoonMs, timeZone).epochDay - epochDay;
  return calculateSolarDay(
    epochDay - dayOffset,
    latitude,
    longitude,
    createParameters(settings, latitude, epochDay),
  );
}

export function calculatePrayerSchedule(
  nowMs: number,
  location: WidgetLocation,
  settings: PrayerSettings,
): PrayerSchedule {
  const today = getLocalTime(nowMs, location.timeZone).epochDay;
  // At high latitudes, yesterday's Isha can fall after midnight, and tomorrow's Fajr before it.
  const timetables = [today - 1, today, today + 1, today + 2].map(epochDay =>
    calculateTimetable(epochDay, location, settings),
  );
  const times = timetables.flat();
  const nextIndex = times.findIndex(
    ({ name, timeMs }) => name !== 'sunrise' && timeMs > nowMs,
  );
  return {
    next: times[nextIndex],
    following: times.slice(nextIndex + 1, nextIndex + 1 + FOLLOWING_TIME_COUNT),
    timetable: timetables[Math.floor(nextIndex / PRAYER_NAMES.length)],
  };
}
