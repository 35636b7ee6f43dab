import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../constants/time';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { TimeFormat } from '../../../i18n/timeFormat';

/** What a widget needs to write a time relative to the current minute. */
export interface TimeContext {
  t: TFunction;
  timeFormat: TimeFormat;
  nowMs: number;
}

export function useTimeContext(): TimeContext {
  return {
    t: useTranslation().t,
    timeFormat: useTimeFormat(),
    nowMs: useNow(MINUTE_MS),
  };
}
