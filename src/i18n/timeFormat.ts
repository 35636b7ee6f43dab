import type { TFunction } from 'i18next';
import { MINUTE_MS } from '../constants/time';
import { formatEpochDay, getLocalTime } from '../utils/localTime';

export interface ClockParts {
  hour: string;
  minute: string;
  /** The hour and the minute, joined by a colon. */
  time: string;
  /** Empty on a 24-hour clock. */
  period: string;
}

interface TimeFormatOptions {
  t: TFunction;
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
}

export type TimeFormat = ReturnType<typeof createTimeFormat>;

const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;

/** Returns functions that write times and dates as a reader in `timeZone` expects them. */
export function createTimeFormat({
  t,
  locale,
  timeZone,
  uses24HourClock,
}: TimeFormatOptions) {
  function getEpochDay(timeMs: number): number {
    return getLocalTime(timeMs, timeZone).epochDay;
  }

  function formatClockParts(timeMs: number): ClockParts {
    const { hour, minute } = getLocalTime(timeMs, timeZone);
    const formatDigits = (value: number, minimumIntegerDigits: number) =>
      t('widgets.time.digits', { value, minimumIntegerDigits });
    const hourText = uses24HourClock
      ? formatDigits(hour, 2)
      : formatDigits(hour % 12 || 12, 1);
    const minuteText = formatDigits(minute, 2);
    return {
      hour: hourText,
      minute: minuteText,
      time: `${hourText}:${minuteText}`,
      period: uses24HourClock
        ? ''
        : t(hour < 12 ? 'widgets.time.am' : 'widgets.time.pm'),
    };
  }

  function formatTime(timeMs: number): string {
    const { time, period } = formatClockParts(timeMs);
    return `${time} ${period}`.trim();
  }

  function formatDate(timeMs: number, length: 'long' | 'short'): string {
    return formatEpochDay(getEpochDay(timeMs), locale, {
      weekday: length,
      day: 'numeric',
      month: length,
    });
  }

  function formatWeekday(epochDay: number): string {
    return formatEpochDay(epochDay, locale, { weekday: 'short' });
  }

  /** Returns "Today", "Tomorrow", a weekday within the next week, or a date. */
  function formatDay(timeMs: number, nowMs: number): string {
    const epochDay = getEpochDay(timeMs);
    const dayOffset = epochDay - getEpochDay(nowMs);
    if (dayOffset === 0 || dayOffset === 1) {
      return t(
        dayOffset === 0 ? 'widgets.time.today' : 'widgets.time.tomorrow',
      );
    }
    return dayOffset > 0 && dayOffset < DAYS_PER_WEEK
      ? formatWeekday(epochDay)
      : formatEpochDay(epochDay, locale, { day: 'numeric', month: 'short' });
  }

  /** Returns "in 42 min" or "in 2h 5m", rounded up to a minute. */
  function formatCountdown(timeMs: number, nowMs: number): string {
    const minuteCount = Math.ceil((timeMs - nowMs) / MINUTE_MS);
    const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = minuteCount % MINUTES_PER_HOUR;
    if (hours === 0) {
      return t('widgets.time.inMinutes', { minutes });
    }
    return t(
      minutes === 0 ? 'widgets.time.inWholeHours' : 'widgets.time.inHours',
      { hours, minutes },
    );
  }

  return {
    getEpochDay,
    formatClockParts,
    formatTime,
    formatDate,
    formatWeekday,
    formatDay,
    formatCountdown,
  };
}
