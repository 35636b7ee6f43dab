import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../constants/time';
import { calculateElapsedTime } from '../utils/elapsedTime';
import { useNow } from './useNow';

/** Returns a label such as "21m ago" for an ISO `timestamp`, and keeps it current. */
export function useElapsedLabel(timestamp: string): string {
  const { t } = useTranslation();
  const { unit, count } = calculateElapsedTime(
    Date.parse(timestamp),
    useNow(MINUTE_MS),
  );
  return t(`common.elapsed.${unit}`, { amount: count });
}
