import { MINUTE_MS } from '../constants/time';
import { selectEntitlement } from '../store/account/selectors';
import { calculatePlan, type Plan } from '../utils/account/entitlement';
import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';

export function usePlan(): Plan {
  const nowMs = useNow(MINUTE_MS);
  return useAppSelector(state =>
    calculatePlan(selectEntitlement(state), nowMs),
  );
}
