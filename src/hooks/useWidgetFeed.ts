import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '../constants/time';
import {
  selectIsAppInForeground,
  selectIsConnected,
} from '../store/connection/selectors';
import { refreshFeed } from '../store/widgets/refreshFeed';
import {
  selectWidgetLocation,
  selectWidgetReadings,
} from '../store/widgets/selectors';
import type { FeedError, FeedKind, WidgetReadings } from '../types/widgetData';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';

export interface WidgetFeed<Kind extends FeedKind> {
  /** The last value that was loaded, possibly before the app started. */
  reading: WidgetReadings[Kind];
  /** Set while the latest attempt has failed. */
  error: FeedError | undefined;
}

const RETRY_INTERVAL_MS = MINUTE_MS;
const POLL_INTERVALS_MS: Record<FeedKind, number> = {
  events: 2 * MINUTE_MS,
  reminders: 2 * MINUTE_MS,
  rates: 5 * MINUTE_MS,
  weather: 15 * MINUTE_MS,
};

/** Polls a widget's data while the calling component is on the visible screen. */
export function useWidgetFeed<Kind extends FeedKind>(
  kind: Kind,
): WidgetFeed<Kind> {
  const dispatch = useAppDispatch();
  const isAppInForeground = useAppSelector(selectIsAppInForeground);
  const isVisible = useIsFocused() && isAppInForeground;
  // A change of this value starts a new poll immediately.
  const source = useAppSelector(state =>
    kind === 'weather' ? selectWidgetLocation(state) : selectIsConnected(state),
  );

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function pollFeed(): Promise<void> {
      const hasSucceeded = await dispatch(refreshFeed(kind));
      if (isCurrent) {
        timer = setTimeout(
          pollFeed,
          hasSucceeded ? POLL_INTERVALS_MS[kind] : RETRY_INTERVAL_MS,
        );
      }
    }
    pollFeed();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, kind, isVisible, source]);

  return {
    reading: useAppSelector(state => selectWidgetReadings(state)[kind]),
    error: useAppSelector(state => state.feedErrors[kind]),
  };
}
