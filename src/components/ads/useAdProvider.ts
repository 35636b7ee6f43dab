import { useAppSelector } from '../../hooks/useAppSelector';
import { usePlan } from '../../hooks/usePlan';
import { useRuntime } from '../../hooks/useRuntime';
import { getAdProvider, type AdProvider } from '../../services/commerce';
import { selectIsAppInForeground } from '../../store/connection/selectors';

/** Returns the provider while ads may appear. */
export function useAdProvider(): AdProvider | undefined {
  const provider = getAdProvider(useRuntime().services);
  const plan = usePlan();
  const isAppInForeground = useAppSelector(selectIsAppInForeground);
  return plan === 'free' && isAppInForeground ? provider : undefined;
}
