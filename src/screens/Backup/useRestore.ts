import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { restoreSnapshot, type RestoreReport } from '../../store/backup/thunks';
import type { Snapshot } from '../../types/backup';
import type { Result } from '../../types/result';

interface RestoreState {
  /** Set while the sheet is open. */
  snapshot?: Snapshot;
  isRunning?: boolean;
  result?: Result<RestoreReport>;
}

export type Restore = ReturnType<typeof useRestore>;

/** `onFailure` lets the screen reload its list, in which the snapshot may no longer be. */
export function useRestore(onFailure: () => void) {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RestoreState>({});
  return {
    ...state,
    openSheet: (snapshot: Snapshot) => setState({ snapshot }),
    closeSheet: () => setState({}),
    async confirmRestore(snapshot: Snapshot) {
      setState({ snapshot, isRunning: true });
      const result = await dispatch(restoreSnapshot(snapshot));
      // A sheet that was dismissed meanwhile opens again, so that no outcome goes unreported.
      setState({ snapshot, result });
      if (!result.ok) {
        onFailure();
      }
    },
  };
}
