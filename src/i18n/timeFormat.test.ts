import { i18n } from '.';
import { createTimeFormat } from './timeFormat';

const OPTIONS = {
  t: i18n.getFixedT('en'),
  locale: 'en-GB',
  timeZone: 'America/New_York',
  uses24HourClock: true,
};
const NOW_MS = Date.parse('2027-01-09T22:00:00-05:00');

test.each([
  ['00:05', '12:05 AM'],
  ['09:30', '9:30 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('%s is %s on a 12-hour clock', (time, expected) => {
  const timeMs = Date.parse(`2027-01-09T${time}:00-05:00`);

  expect(createTimeFormat(OPTIONS).formatTime(timeMs)).toBe(time);
  expect(
    createTimeFormat({ ...OPTIONS, uses24HourClock: false }).formatTime(timeMs),
  ).toBe(expected);
});

test.each([
  ['2027-01-09T23:59', 'Today'],
  ['2027-01-10T00:00', 'Tomorrow'],
  ['2027-01-15T12:00', 'Fri'],
  ['2027-01-16T12:00', '16 Jan'],
])('the local day of %s is %s', (time, expected) => {
  expect(
    createTimeFormat(OPTIONS).formatDay(Date.parse(`${time}:00-05:00`), NOW_MS),
  ).toBe(expected);
});

test.each([
  [1, 'in 1 min'],
  [42 * 60, 'in 42 min'],
  [3599, 'in 1 h'],
  [125 * 60, 'in 2h 5m'],
])('a countdown of %i seconds is "%s"', (seconds, expected) => {
  expect(
    createTimeFormat(OPTIONS).formatCountdown(NOW_MS + seconds * 1000, NOW_MS),
  ).toBe(expected);
});
