import { useTranslation } from 'react-i18next';
import { createTimeFormat, type TimeFormat } from '../i18n/timeFormat';
import { useRuntime } from './useRuntime';

/** Formats times with the device's 12 or 24-hour clock, in `timeZone` or else the device's zone. */
export function useTimeFormat(timeZone?: string): TimeFormat {
  const { t, i18n } = useTranslation();
  const { device } = useRuntime().services;
  return createTimeFormat({
    t,
    locale: i18n.language,
    timeZone: timeZone ?? device.getTimeZone(),
    uses24HourClock: device.uses24HourClock(),
  });
}
