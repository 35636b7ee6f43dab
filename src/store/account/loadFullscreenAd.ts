import type { AdProvider, FullscreenCreative } from '../../services/commerce';
import { isFullscreenAdAllowed } from '../../utils/adSchedule';
import { selectIsStreamOrCallActive } from '../connection/selectors';
import type { AppThunk } from '../types';
import { selectAdState } from './selectors';

/** Resolves with an ad that the schedule allows at this moment, or with null. */
export function loadFullscreenAd(
  provider: AdProvider,
): AppThunk<Promise<FullscreenCreative | null>> {
  return async (_dispatch, getState, { activity }) => {
    const isAllowed = () =>
      isFullscreenAdAllowed(
        selectAdState(getState()),
        {
          idleDurationMs: activity.getIdleDurationMs(),
          isStreamOrCallActive: selectIsStreamOrCallActive(getState()),
        },
        Date.now(),
      );
    if (!isAllowed()) {
      return null;
    }
    const creative = await provider.loadFullscreen().catch(() => null);
    // The user can touch the deck while the ad loads.
    return isAllowed() ? creative : null;
  };
}
