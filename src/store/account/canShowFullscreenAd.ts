import { isFullscreenAdAllowed } from '../../utils/account/adSchedule';
import { selectIsStreamOrCallActive } from '../connection/selectors';
import type { AppThunk } from '../types';
import { selectAdState } from './selectors';

/** A thunk and not a selector, because the user's activity and the time are outside the store. */
export function canShowFullscreenAd(): AppThunk<boolean> {
  return (_dispatch, getState, { activity }) =>
    isFullscreenAdAllowed(
      selectAdState(getState()),
      {
        idleDurationMs: activity.getIdleDurationMs(),
        isStreamOrCallActive: selectIsStreamOrCallActive(getState()),
      },
      Date.now(),
    );
}
