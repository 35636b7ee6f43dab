import type { CalendarEvent, Reminder } from '../../../types/widgetData';
import type { TimeContext } from './useTimeContext';

/** Returns "Now", "15:00", "Mon 10:00", or the day of an all-day event. */
export function describeEventStart(
  { startsAt, isAllDay }: CalendarEvent,
  { t, timeFormat, nowMs }: TimeContext,
): string {
  const { getEpochDay, formatDay, formatTime, formatWeekday } = timeFormat;
  const startMs = Date.parse(startsAt);
  if (startMs <= nowMs) {
    return t(isAllDay ? 'widgets.events.allDay' : 'widgets.events.now');
  }
  if (isAllDay) {
    return formatDay(startMs, nowMs);
  }
  const startDay = getEpochDay(startMs);
  return startDay === getEpochDay(nowMs)
    ? formatTime(startMs)
    : `${formatWeekday(startDay)} ${formatTime(startMs)}`;
}

/** Returns "Overdue", today's time, a day, or nothing for a reminder without a due date. */
export function describeDueDate(
  { dueAt, hasDueTime }: Reminder,
  { t, timeFormat, nowMs }: TimeContext,
): string {
  if (dueAt === undefined) {
    return '';
  }
  const dueMs = Date.parse(dueAt);
  const dayOffset =
    timeFormat.getEpochDay(dueMs) - timeFormat.getEpochDay(nowMs);
  if (hasDueTime ? dueMs < nowMs : dayOffset < 0) {
    return t('widgets.reminders.overdue');
  }
  return hasDueTime && dayOffset === 0
    ? timeFormat.formatTime(dueMs)
    : timeFormat.formatDay(dueMs, nowMs);
}
