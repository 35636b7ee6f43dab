import type { CalendarEvent } from '../../types/widgetData';

/** Returns the events that have not ended. An all-day event follows the timed events of its day. */
export function listUpcomingEvents(
  events: CalendarEvent[],
  nowMs: number,
  getEpochDay: (timeMs: number) => number,
): CalendarEvent[] {
  const getListedDay = ({ startsAt }: CalendarEvent) =>
    getEpochDay(Math.max(Date.parse(startsAt), nowMs));
  return events
    .filter(({ endsAt }) => Date.parse(endsAt) > nowMs)
    .sort(
      (first, second) =>
        getListedDay(first) - getListedDay(second) ||
        Number(first.isAllDay) - Number(second.isAllDay) ||
        Date.parse(first.startsAt) - Date.parse(second.startsAt),
    );
}
