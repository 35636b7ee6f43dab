import { i18n } from '../../../i18n';
import { createTimeFormat } from '../../../i18n/timeFormat';
import { describeDueDate, describeEventStart } from './describeCalendarTimes';

const t = i18n.getFixedT('en');
const context = {
  t,
  timeFormat: createTimeFormat({
    t,
    locale: 'en-GB',
    timeZone: 'UTC',
    uses24HourClock: true,
  }),
  nowMs: Date.parse('2027-01-09T12:00:00Z'),
};

test.each([
  ['2027-01-09T11:30:00Z', false, 'Now'],
  ['2027-01-09T15:00:00Z', false, '15:00'],
  ['2027-01-11T10:00:00Z', false, 'Mon 10:00'],
  ['2027-01-09T00:00:00Z', true, 'All day'],
  ['2027-01-10T00:00:00Z', true, 'Tomorrow'],
])(
  'an event at %s with isAllDay %s shows "%s"',
  (startsAt, isAllDay, expected) => {
    expect(
      describeEventStart(
        { title: '', startsAt, endsAt: '2027-01-12T00:00:00Z', isAllDay },
        context,
      ),
    ).toBe(expected);
  },
);

test.each([
  [undefined, false, ''],
  ['2027-01-08T00:00:00Z', false, 'Overdue'],
  ['2027-01-09T00:00:00Z', false, 'Today'],
  ['2027-01-09T11:00:00Z', true, 'Overdue'],
  ['2027-01-09T17:00:00Z', true, '17:00'],
  ['2027-01-10T09:00:00Z', true, 'Tomorrow'],
])(
  'a reminder due at %s with hasDueTime %s shows "%s"',
  (dueAt, hasDueTime, expected) => {
    expect(describeDueDate({ title: '', dueAt, hasDueTime }, context)).toBe(
      expected,
    );
  },
);
