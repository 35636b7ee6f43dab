import type { SettingsOfWidget } from '../src/types/widget';

/**
 * Local times from batoulapps/adhan-js v4.4.6 (MIT): the first four rows from its timetables in
 * Shared/Times/, and the last two from test/adhan.test.ts. The columns are the city, latitude,
 * longitude, time zone, method, madhab, high-latitude rule, date, the six times from Fajr to Isha,
 * and the tolerance in minutes.
 */
const REFERENCE_ROWS = [
  'Ankara 39.939382 32.819713 Europe/Istanbul Turkey Shafi MiddleOfTheNight 2019-06-01 03:24 05:15 12:51 16:48 20:17 22:00 2',
  'London 51.507194 -0.116711 Europe/London MoonsightingCommittee Hanafi MiddleOfTheNight 2016-06-01 02:55 04:49 13:03 18:31 21:12 22:23 0',
  'Makkah 21.427009 39.828685 Asia/Riyadh UmmAlQura Shafi MiddleOfTheNight 2016-03-05 05:22 06:38 12:32 15:55 18:27 19:57 0',
  'Singapore 1.370844612058886 103.80145644060552 Asia/Singapore Singapore Shafi MiddleOfTheNight 2020-02-29 05:58 07:15 13:19 16:31 19:20 20:29 2',
  'Raleigh 35.775 -78.6336 America/New_York MoonsightingCommittee Shafi MiddleOfTheNight 2016-01-31 05:48 07:16 12:33 15:20 17:43 19:05 0',
  'Edinburgh 55.983226 -3.216649 Europe/London MuslimWorldLeague Shafi SeventhOfTheNight 2020-06-15 03:31 04:26 13:14 17:46 22:01 22:56 0',
];

export function parseMinuteOfDay(time: string): number {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

export const PRAYER_REFERENCES = REFERENCE_ROWS.map(row => {
  const [
    name,
    latitude,
    longitude,
    timeZone,
    method,
    madhab,
    highLatitudeRule,
    date,
    ...figures
  ] = row.split(' ');
  return {
    location: {
      name,
      latitude: Number(latitude),
      longitude: Number(longitude),
      timeZone,
    },
    settings: {
      method,
      madhab,
      highLatitudeRule,
    } as SettingsOfWidget<'prayer'>,
    date,
    minutesOfDay: figures.slice(0, -1).map(parseMinuteOfDay),
    toleranceMinutes: Number(figures.at(-1)),
  };
});
