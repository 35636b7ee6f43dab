import { useCallback, useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '../../constants/time';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { FullscreenCreative } from '../../services/commerce';
import { recordFullscreenImpression } from '../../store/account/adStateSlice';
import { loadFullscreenAd } from '../../store/account/loadFullscreenAd';
import {
  selectIsConnected,
  selectIsStreamOrCallActive,
} from '../../store/connection/selectors';
import { useAdProvider } from './useAdProvider';

const POLL_INTERVAL_MS = 20 * SECOND_MS;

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
    const timer = setInterval(async () => {
      const loadedCreative = await dispatch(loadFullscreenAd(provider));
      if (loadedCreative && !isCancelled) {
        dispatch(recordFullscreenImpression(Date.now()));
        setCreative(loadedCreative);
      }
    }, POLL_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearInterval(timer);
      closeAd();
    };
  }, [closeAd, dispatch, isComputerIdle, isFocused, provider]);

  return [creative, closeAd];
}
