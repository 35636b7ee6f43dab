import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { useRuntime } from '../../hooks/useRuntime';
import { selectIsDeckInteractive } from '../../store/deck/selectors';
import type { RootState } from '../../store/types';
import type { ControlProps } from './controlProps';

interface TouchSession {
  /** Calls `start`, unless a session is open or the deck is inactive. Its result runs once, when the session ends. */
  openSession(start: () => () => void): void;
  closeSession(): void;
  isSessionOpen(): boolean;
}

/**
 * Tracks one press or drag on the JS thread. It ends when the finger lifts, and also when the control
 * changes, resizes or unmounts, the link is lost, or another screen covers the deck.
 */
export function useTouchSession({
  control,
  width,
  height,
  mode,
  onTouch,
}: ControlProps): TouchSession {
  const store = useStore<RootState>();
  const { activity } = useRuntime();
  const cleanups = useRef<(() => void)[]>([]).current;

  useEffect(
    () => () => runCleanups(cleanups),
    [cleanups, control, width, height],
  );

  const isInactive = () =>
    mode === 'live' && !selectIsDeckInteractive(store.getState());
  const isSessionOpen = () => cleanups.length > 0;
  const closeSession = () => runCleanups(cleanups);

  function openSession(start: () => () => void): void {
    if (isSessionOpen() || isInactive()) {
      return;
    }
    cleanups.push(
      start(),
      activity.beginActivity(),
      store.subscribe(() => isInactive() && closeSession()),
    );
    onTouch?.();
  }

  return { openSession, closeSession, isSessionOpen };
}

function runCleanups(cleanups: (() => void)[]): void {
  cleanups.splice(0).forEach(cleanup => cleanup());
}
