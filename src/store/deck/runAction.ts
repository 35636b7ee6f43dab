import type { Action } from '../../types/action';
import type { Result } from '../../types/result';
import type { AppThunk } from '../types';

/** Runs `action` on the computer. While disconnected it fails at once and is never sent. */
export function runAction(action: Action): AppThunk<Promise<Result>> {
  return (_dispatch, _getState, { link }) =>
    link.request({ t: 'action', action });
}
