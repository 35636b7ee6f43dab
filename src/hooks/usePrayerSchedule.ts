import { useMemo } from 'react';
import { MINUTE_MS } from '../constants/time';
import type { TimeFormat } from '../i18n/timeFormat';
import {
  selectWidgetConfigs,
  selectWidgetLocation,
} from '../store/widgets/selectors';
import {
  calculatePrayerSchedule,
  type PrayerSchedule,
} from '../utils/widgets/prayerTimes';
import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';
import { useTimeFormat } from './useTimeFormat';

interface CurrentPrayerSchedule {
  /** null until the user has set a location. */
  schedule: PrayerSchedule | null;
  nowMs: number;
  /** Uses the location's time zone. */
  timeFormat: TimeFormat;
}

export function usePrayerSchedule(): CurrentPrayerSchedule {
  const nowMs = useNow(MINUTE_MS);
  const location = useAppSelector(selectWidgetLocation);
  const { settings } = useAppSelector(selectWidgetConfigs).prayer;
  const schedule = useMemo(
    () => location && calculatePrayerSchedule(nowMs, location, settings),
    [nowMs, location, settings],
  );
  return { schedule, nowMs, timeFormat: useTimeFormat(location?.timeZone) };
}
