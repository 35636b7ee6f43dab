import { useCallback, useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { FullscreenCreative } from '../../services/commerce';
import { recordFullscreenImpression } from '../../store/account/adStateSlice';
import { canShowFullscreenAd } from '../../store/account/canShowFullscreenAd';
import {
  selectIsConnected,
  selectIsStreamOrCallActive,
} from '../../store/connection/selectors';
import { useAdProvider } from './useAdProvider';

const POLL_INTERVAL_MS = 5 * SECOND_MS;
/** How soon a provider that had no ad is asked again. */
const MIN_LOAD_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns the ad to show now, if any, and a function that closes it. */
export function useFullscreenCreative(): [
  FullscreenCreative | null,
  () => void,
] {
  const dispatch = useAppDispatch();
  const provider = useAdProvider();
  const isFocused = useIsFocused();
  // Without a connection, the deck cannot know whether a stream or a call is running.
  const isComputerIdle = useAppSelector(
    state => selectIsConnected(state) && !selectIsStreamOrCallActive(state),
  );
  const [creative, setCreative] = useState<FullscreenCreative | null>(null);
  const closeAd = useCallback(() => setCreative(null), []);

  useEffect(() => {
    if (!provider || !isFocused || !isComputerIdle) {
      return;
    }
    let isCancelled = false;
    const offerAd = async () => {
      if (!dispatch(canShowFullscreenAd())) {
        timer = setTimeout(offerAd, POLL_INTERVAL_MS);
        return;
      }
      timer = setTimeout(offerAd, MIN_LOAD_INTERVAL_MS);
      const loadedCreative = await provider.loadFullscreen().catch(() => null);
      // The user can touch the deck while the ad loads.
      if (loadedCreative && !isCancelled && dispatch(canShowFullscreenAd())) {
        dispatch(recordFullscreenImpression(Date.now()));
        setCreative(loadedCreative);
      }
    };
    let timer = setTimeout(offerAd, POLL_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      closeAd();
    };
  }, [closeAd, dispatch, isComputerIdle, isFocused, provider]);

  return [creative, closeAd];
}
