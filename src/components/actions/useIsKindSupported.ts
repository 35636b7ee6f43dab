import { useAppSelector } from '../../hooks/useAppSelector';
import { selectWelcome } from '../../store/connection/selectors';
import type { ActionKind } from '../../types/action';

/** False only when the connected computer has said that it lacks `kind`. */
export function useIsKindSupported(kind: ActionKind): boolean {
  return useAppSelector(
    state => selectWelcome(state)?.actionKinds.includes(kind) ?? true,
  );
}
