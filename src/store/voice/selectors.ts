import { createSelector } from '@reduxjs/toolkit';
import { MUTE_VERBS } from '../../constants/voiceLexicons';
import type { Control } from '../../types/layout';
import type { SpokenCommand } from '../../types/voiceCommand';
import { resolveSceneName } from '../../utils/actions/scenes';
import { getStateKey } from '../../utils/actions/stateKeys';
import {
  expandMuteCommand,
  getCommandAction,
} from '../../utils/voice/muteIntent';
import { createPhraseIndex } from '../../utils/voice/phraseIndex';
import type { Vocabulary } from '../../utils/voice/vocabulary';
import { selectScenes, selectStateValue } from '../connection/selectors';
import { selectFocusedPane, selectVisibleLayouts } from '../deck/selectors';
import { selectUserLayouts } from '../layouts/selectors';
import type { RootState } from '../types';

export const selectVoiceSession = (state: RootState) =>
  state.voiceInput.session;
export const selectMicrophonePermission = (state: RootState) =>
  state.voiceInput.permission;
export const selectAllowsOnlineRecognition = (state: RootState) =>
  state.voiceSettings.allowsOnlineRecognition;

export const selectVoiceCommands = createSelector(
  [(state: RootState) => state.voiceCommands],
  voiceCommands =>
    Object.values(voiceCommands).sort((first, second) =>
      first.phrase.localeCompare(second.phrase),
    ),
);

/** A key that selects a scene by its index shows that scene's name. */
function getVisibleLabel({ label, action }: Control, scenes: string[]): string {
  return action && 'sceneIndex' in action.payload
    ? resolveSceneName(action, scenes) ?? label
    : label;
}

/** The keys of the focused pane come first, so they have priority when both panes have a label. */
export const selectKeyCommands = createSelector(
  [selectFocusedPane, selectVisibleLayouts, selectScenes],
  (focusedPane, layouts, scenes) =>
    [...new Set([focusedPane.layout, ...layouts])]
      .flatMap(layout => layout.controls)
      .filter(({ type }) => type === 'key' || type === 'sceneKey')
      .map(control => ({
        kind: 'control' as const,
        name: getVisibleLabel(control, scenes),
        control,
      })),
);

const MEETING_MUTE_COMMANDS = MUTE_VERBS.map(
  ({ mute }): SpokenCommand => ({
    kind: 'action',
    name: mute,
    action: {
      kind: 'appCommand',
      payload: { app: 'zoom', command: 'toggleMute' },
    },
  }),
);

/** In a meeting, "mute" means the microphone on any layout, so it has priority over a volume key. */
const selectKeyAndMeetingCommands = createSelector(
  [
    selectKeyCommands,
    (state: RootState) => selectStateValue(state, 'zoom.inMeeting'),
  ],
  (keys, isInMeeting) =>
    isInMeeting
      ? [
          ...keys.filter(({ control }) => control.action?.kind !== 'volume'),
          ...MEETING_MUTE_COMMANDS,
          ...keys.filter(({ control }) => control.action?.kind === 'volume'),
        ]
      : keys,
);

export const selectMacroCommands = createSelector(
  [(state: RootState) => state.macros],
  (macros): SpokenCommand[] =>
    Object.values(macros).map(({ id, name }) => ({
      kind: 'action',
      name,
      action: { kind: 'macro', payload: { macroId: id } },
    })),
);

const selectPhraseCommands = createSelector(
  [(state: RootState) => state.voiceCommands],
  (voiceCommands): SpokenCommand[] =>
    Object.values(voiceCommands).map(({ phrase, action }) => ({
      kind: 'action',
      name: phrase,
      action,
    })),
);

function createIndexSelector(
  selectCommands: (state: RootState) => SpokenCommand[],
) {
  return createSelector(
    [selectCommands, (_state: RootState, vocabulary: Vocabulary) => vocabulary],
    (commands, vocabulary) =>
      createPhraseIndex(
        commands.flatMap(expandMuteCommand),
        command => command.name,
        vocabulary,
      ),
  );
}

/** In order of priority. The parts are memoized separately, so a layout change reindexes only the keys. */
export const selectCommandIndex = createSelector(
  [
    createIndexSelector(selectPhraseCommands),
    createIndexSelector(selectKeyAndMeetingCommands),
    createIndexSelector(selectMacroCommands),
  ],
  (phrases, keys, macros) => [...phrases, ...keys, ...macros],
);

/** Whether the computer reports the state that a spoken "mute" or "unmute" asks for. */
export function selectIsIntentSatisfied(
  state: RootState,
  command: SpokenCommand,
): boolean {
  if (command.kind === 'launch' || !command.intent) {
    return false;
  }
  const stateKey = getStateKey(getCommandAction(command)) ?? '';
  return selectStateValue(state, stateKey) === (command.intent === 'mute');
}

/** A confirm key asks first, and so does its macro when it is spoken by another name. */
export function selectNeedsConfirmation(
  state: RootState,
  command: SpokenCommand,
): boolean {
  if (command.kind === 'control') {
    return command.control.behavior === 'confirm';
  }
  if (command.kind === 'launch' || command.action.kind !== 'macro') {
    return false;
  }
  const { macroId } = command.action.payload;
  return selectUserLayouts(state)
    .flatMap(({ controls }) => controls)
    .some(
      ({ behavior, action }) =>
        behavior === 'confirm' &&
        action?.kind === 'macro' &&
        action.payload.macroId === macroId,
    );
}
