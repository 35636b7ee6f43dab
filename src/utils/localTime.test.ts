import { getLocalTime, isKnownTimeZone } from './localTime';

const NOON_UTC_MS = Date.UTC(2027, 0, 9, 12);
const REJECTED_TIME_ZONES = ['Asia/Kolkata', 'US/Pacific'];
const DEVICE_TIME_ZONE = 'America/Los_Angeles';

// Imitates Hermes on iOS, which accepts only the names in NSTimeZone.knownTimeZoneNames.
const { DateTimeFormat } = Intl;
jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
  const timeZone = options?.timeZone ?? DEVICE_TIME_ZONE;
  if (REJECTED_TIME_ZONES.includes(timeZone)) {
    throw new RangeError(`timeZone ${timeZone} is invalid`);
  }
  return new DateTimeFormat(locale, { ...options, timeZone });
});

test("uses the default zone if the engine rejects the name of the device's zone", () => {
  expect(getLocalTime(NOON_UTC_MS, 'US/Pacific').hour).toBe(4);
});

test('resolves Asia/Kolkata by its former name', () => {
  expect(getLocalTime(NOON_UTC_MS, 'Asia/Kolkata')).toMatchObject({
    hour: 17,
    minute: 30,
  });
});

test('reports a zone that the engine lacks as unknown', () => {
  expect(isKnownTimeZone('Mars/Olympus_Mons')).toBe(false);
});
