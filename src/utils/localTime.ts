import { DAY_MS } from '../constants/time';

interface LocalTime {
  /** The calendar date, as the number of days since 1970-01-01. */
  epochDay: number;
  hour: number;
  minute: number;
}

/** Hermes on iOS knows these zones only by their former names, which every engine accepts. */
const TIME_ZONE_ALIASES = new Map([['Asia/Kolkata', 'Asia/Calcutta']]);

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createZoneFormat(timeZone?: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone: timeZone && (TIME_ZONE_ALIASES.get(timeZone) ?? timeZone),
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
}

function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  // Hermes can reject the name of the device's own zone, such as US/Pacific, which is its default.
  const format =
    formatsByTimeZone.get(timeZone) ??
    createZoneFormat(isKnownTimeZone(timeZone) ? timeZone : undefined);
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
    createZoneFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}
