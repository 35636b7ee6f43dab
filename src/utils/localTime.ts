import { DAY_MS } from '../constants/time';

interface LocalTime {
  /** The calendar date, as the number of days since 1970-01-01. */
  epochDay: number;
  hour: number;
  minute: number;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Returns the date and time that clocks in the IANA `timeZone` show at `timeMs`. */
export function getLocalTime(timeMs: number, timeZone: string): LocalTime {
  // The text is parsed because formatToParts differs between the platforms of Hermes.
  const [month, day, year, hour, minute] = getZoneFormat(timeZone)
    .format(timeMs)
    .split(/\D+/)
    .map(Number);
  // With hour12 set to false, some engines write midnight as 24.
  return {
    epochDay: Date.UTC(year, month - 1, day) / DAY_MS,
    hour: hour % 24,
    minute,
  };
}

export function formatEpochDay(
  epochDay: number,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Intl.DateTimeFormat(locale, {
    ...options,
    timeZone: 'UTC',
  }).format(epochDay * DAY_MS);
}

/** A device whose time zone database is old can lack a zone that the server reports. */
export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getZoneFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}
