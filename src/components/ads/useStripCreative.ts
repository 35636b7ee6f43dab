import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '../../constants/time';
import type { StripCreative } from '../../services/commerce';
import { useAdProvider } from './useAdProvider';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** Returns null while ads are off, and when the provider has no ad or fails. */
export function useStripCreative(): StripCreative | null {
  const provider = useAdProvider();
  const isFocused = useIsFocused();
  const [creative, setCreative] = useState<StripCreative | null>(null);

  useEffect(() => {
    if (!provider || !isFocused) {
      return;
    }
    const loadCreative = () =>
      provider.loadStrip().then(setCreative, () => setCreative(null));
    loadCreative();
    const timer = setInterval(loadCreative, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, provider]);

  return provider ? creative : null;
}
