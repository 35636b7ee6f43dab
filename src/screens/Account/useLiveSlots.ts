import { useEffect } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { watchSlots } from '../../services/api/watchSlots';
import { loadSessionToken } from '../../services/sessionToken';
import { selectHasSession } from '../../store/account/selectors';
import { verifyProSilently } from '../../store/account/verification';
import { selectIsAppInForeground } from '../../store/connection/selectors';

/** Keeps the stored slots current while the calling component is mounted. */
export function useLiveSlots(): void {
  const dispatch = useAppDispatch();
  const { apiBaseUrl, secrets } = useRuntime().services;
  const hasSession = useAppSelector(selectHasSession);
  const isAppInForeground = useAppSelector(selectIsAppInForeground);

  useEffect(() => {
    if (apiBaseUrl === null || !hasSession || !isAppInForeground) {
      return;
    }
    const subscription = loadSessionToken(secrets).then(
      sessionToken =>
        watchSlots(apiBaseUrl, sessionToken, () =>
          dispatch(verifyProSilently()),
        ),
      // The screen's own verification reads the same token, and reports the failure.
      () => null,
    );
    return () => {
      subscription.then(unsubscribe => unsubscribe?.());
    };
  }, [apiBaseUrl, dispatch, hasSession, isAppInForeground, secrets]);
}
