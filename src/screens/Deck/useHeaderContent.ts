import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActiveComputer } from '../../store/computers/selectors';
import { selectStateValue } from '../../store/connection/selectors';
import { selectFocusedPane, selectIsSplit } from '../../store/deck/selectors';
import type { RootState } from '../../store/types';
import { getTitleApp } from '../../utils/deck/panes';
import { usePaneCommands } from './useDeckCommands';

function selectStreamStartMs(state: RootState): number | null {
  const startedAt = selectStateValue(state, 'obs.streamStartedAt');
  return typeof startedAt === 'number' ? startedAt : null;
}

/** Describes the focused pane and the computer. In Split, each pane has its own Pin button. */
export function useHeaderContent() {
  const pane = useAppSelector(selectFocusedPane);
  const isSplit = useAppSelector(selectIsSplit);
  const { pin, edit } = usePaneCommands(pane);
  const app = getTitleApp(pane, isSplit);
  return {
    title: app?.name ?? pane.layout.name,
    iconProps: { bundleId: app?.bundleId, layout: pane.layout },
    commands: isSplit ? [edit] : [pin, edit],
    computerName: useAppSelector(
      state => selectActiveComputer(state)?.name ?? '',
    ),
    streamStartMs: useAppSelector(selectStreamStartMs),
  };
}
