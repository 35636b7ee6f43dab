import fc from 'fast-check';
import { PRAYER_REFERENCES } from '../../../test/prayerReferences';
import { LISBON } from '../../../test/widgetBuilders';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import {
  HIGH_LATITUDE_RULES,
  MADHABS,
  PRAYER_METHODS,
  type SettingsOfWidget,
} from '../../types/widget';
import { getLocalTime } from '../localTime';
import {
  calculatePrayerSchedule,
  calculateTimetable,
  isInRamadan,
} from './prayerTimes';

const SETTINGS: SettingsOfWidget<'prayer'> = {
  method: 'MuslimWorldLeague',
  madhab: 'Shafi',
  highLatitudeRule: 'Automatic',
};
const MAKKAH = {
  name: 'Makkah',
  latitude: 21.43,
  longitude: 39.83,
  timeZone: 'Asia/Riyadh',
};
const REYKJAVIK = {
  name: 'Reykjavík',
  latitude: 64.15,
  longitude: -21.94,
  timeZone: 'Atlantic/Reykjavik',
};
const USHUAIA = {
  name: 'Ushuaia',
  latitude: -54.8,
  longitude: -68.3,
  timeZone: 'America/Argentina/Ushuaia',
};

const parseEpochDay = (date: string) => Date.parse(date) / DAY_MS;

describe('calculateTimetable', () => {
  test.each(PRAYER_REFERENCES)(
    'agrees with the published times of $location.name',
    ({ location, settings, date, minutesOfDay, toleranceMinutes }) => {
      const differences = calculateTimetable(
        parseEpochDay(date),
        location,
        settings,
      ).map(({ timeMs }, index) => {
        const { hour, minute } = getLocalTime(timeMs, location.timeZone);
        return Math.abs(hour * 60 + minute - minutesOfDay[index]);
      });

      expect(Math.max(...differences)).toBeLessThanOrEqual(toleranceMinutes);
    },
  );

  test.each([
    ['UmmAlQura', '2027-02-07', 90],
    ['UmmAlQura', '2027-02-08', 120],
    ['UmmAlQura', '2027-03-08', 120],
    ['UmmAlQura', '2027-03-09', 90],
    ['Qatar', '2027-02-20', 90],
  ] as const)(
    '%s on %s puts Isha %i minutes after Maghrib',
    (method, date, expectedMinutes) => {
      const [maghrib, isha] = calculateTimetable(parseEpochDay(date), MAKKAH, {
        ...SETTINGS,
        method,
      }).slice(-2);

      expect((isha.timeMs - maghrib.timeMs) / MINUTE_MS).toBe(expectedMinutes);
    },
  );

  test.each([
    {
      name: 'Apia',
      latitude: -13.83,
      longitude: -171.77,
      timeZone: 'Pacific/Apia',
    },
    {
      name: 'Suva',
      latitude: -18.14,
      longitude: 178.44,
      timeZone: 'Pacific/Fiji',
    },
    {
      name: 'Pago Pago',
      latitude: -14.28,
      longitude: -170.7,
      timeZone: 'Pacific/Pago_Pago',
    },
  ])(
    'keeps Dhuhr on the requested date in $name, near the date line',
    location => {
      fc.assert(
        fc.property(
          fc.integer({
            min: parseEpochDay('2027-01-01'),
            max: parseEpochDay('2027-12-31'),
          }),
          epochDay => {
            const [, , dhuhr] = calculateTimetable(
              epochDay,
              location,
              SETTINGS,
            );

            expect(getLocalTime(dhuhr.timeMs, location.timeZone).epochDay).toBe(
              epochDay,
            );
          },
        ),
      );
    },
  );

  test('uses one seventh of the night automatically in the far south', () => {
    const epochDay = parseEpochDay('2026-12-21');

    expect(calculateTimetable(epochDay, USHUAIA, SETTINGS)).toEqual(
      calculateTimetable(epochDay, USHUAIA, {
        ...SETTINGS,
        highLatitudeRule: 'SeventhOfTheNight',
      }),
    );
  });
});

describe('calculatePrayerSchedule', () => {
  test("continues with tomorrow's Fajr after Isha", () => {
    const { next } = calculatePrayerSchedule(
      Date.parse('2027-01-09T22:00:00Z'),
      LISBON,
      SETTINGS,
    );

    expect(next.name).toBe('fajr');
    expect(getLocalTime(next.timeMs, LISBON.timeZone).epochDay).toBe(
      parseEpochDay('2027-01-10'),
    );
  });

  test('does not count sunrise as a prayer', () => {
    expect(
      calculatePrayerSchedule(
        Date.parse('2027-01-09T07:00:00Z'),
        LISBON,
        SETTINGS,
      ).next.name,
    ).toBe('dhuhr');
  });

  test("finds the previous day's Isha when it falls after midnight", () => {
    expect(
      calculatePrayerSchedule(
        Date.parse('2027-06-21T00:15:00Z'),
        REYKJAVIK,
        SETTINGS,
      ).next.name,
    ).toBe('isha');
  });

  test('has ordered times and a prayer within a day, at any latitude, date and setting', () => {
    const inputs = fc.record({
      nowMs: fc.integer({
        min: Date.parse('2026-01-01'),
        max: Date.parse('2030-01-01'),
      }),
      latitude: fc.integer({ min: -900, max: 900 }).map(tenths => tenths / 10),
      longitude: fc.integer({ min: -180, max: 180 }),
      timeZone: fc.constantFrom(
        'UTC',
        'Pacific/Kiritimati',
        'Pacific/Pago_Pago',
      ),
      method: fc.constantFrom(...PRAYER_METHODS),
      madhab: fc.constantFrom(...MADHABS),
      highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
    });
    fc.assert(
      fc.property(
        inputs,
        ({ nowMs, latitude, longitude, timeZone, ...settings }) => {
          const { next, timetable } = calculatePrayerSchedule(
            nowMs,
            { name: null, latitude, longitude, timeZone },
            settings,
          );

          expect(
            timetable
              .slice(1)
              .every(({ timeMs }, index) => timeMs > timetable[index].timeMs),
          ).toBe(true);
          expect(next.timeMs - nowMs).toBeLessThan(DAY_MS);
        },
      ),
      { numRuns: 1000 },
    );
  });
});

test("the table of Ramadan dates agrees with ICU's Umm al-Qura calendar", () => {
  const monthFormat = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
    month: 'numeric',
    timeZone: 'UTC',
  });
  const firstDay = parseEpochDay('2026-01-01');
  const epochDays = Array.from(
    { length: parseEpochDay('2071-01-01') - firstDay },
    (_, index) => firstDay + index,
  );

  expect(epochDays.filter(isInRamadan)).toEqual(
    epochDays.filter(epochDay => monthFormat.format(epochDay * DAY_MS) === '9'),
  );
});
