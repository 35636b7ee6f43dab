import { useAppSelector } from '../../hooks/useAppSelector';
import { usePlan } from '../../hooks/usePlan';
import { useRuntime } from '../../hooks/useRuntime';
import type { AdProvider } from '../../services/commerce';
import { selectIsAppInForeground } from '../../store/connection/selectors';

/** Returns the provider while ads may appear. A build without a server shows none, since Pro could not remove them. */
export function useAdProvider(): AdProvider | undefined {
  const { ads, apiBaseUrl } = useRuntime().services;
  const plan = usePlan();
  const isAppInForeground = useAppSelector(selectIsAppInForeground);
  return plan === 'free' && apiBaseUrl !== null && isAppInForeground
    ? ads
    : undefined;
}
