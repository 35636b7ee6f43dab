import { DAY_MS } from '../../constants/time';
import type { CalendarEvent } from '../../types/widgetData';
import { listUpcomingEvents } from './calendar';

function buildEvent(
  title: string,
  start: string,
  end: string,
  isAllDay = false,
): CalendarEvent {
  return {
    title,
    startsAt: `2027-01-${start}:00:00Z`,
    endsAt: `2027-01-${end}:00:00Z`,
    isAllDay,
  };
}

function listTitlesAtNoon(events: CalendarEvent[]): string[] {
  return listUpcomingEvents(
    events,
    Date.parse('2027-01-09T12:00:00Z'),
    timeMs => Math.floor(timeMs / DAY_MS),
  ).map(({ title }) => title);
}

test('an event is listed until it ends', () => {
  expect(
    listTitlesAtNoon([
      buildEvent('Ended', '09T10', '09T12'),
      buildEvent('Running', '09T11', '09T13'),
    ]),
  ).toEqual(['Running']);
});

test("an all-day event is after today's timed events and before tomorrow's", () => {
  const events = [
    buildEvent('Holiday', '07T00', '12T00', true),
    buildEvent('Today', '09T15', '09T16'),
    buildEvent('Tomorrow', '10T09', '10T10'),
  ];

  expect(listTitlesAtNoon(events)).toEqual(['Today', 'Holiday', 'Tomorrow']);
});
