import { MUTE_VERBS } from '../../constants/voiceLexicons';
import type { Action } from '../../types/action';
import type { SpokenCommand } from '../../types/voiceCommand';
import { isMuteAction } from '../actions/stateKeys';

type ActionCommand = Exclude<SpokenCommand, { kind: 'launch' }>;

export function getCommandAction(command: ActionCommand): Action | undefined {
  return command.kind === 'control' ? command.control.action : command.action;
}

function startsWithWords(name: string, words: string): boolean {
  return `${name} `.toLowerCase().startsWith(`${words} `.toLowerCase());
}

/** Gives a mute toggle the direction that its name states. "Mute mic" also yields "Unmute mic". */
export function expandMuteCommand(command: SpokenCommand): SpokenCommand[] {
  if (command.kind === 'launch' || !isMuteAction(getCommandAction(command))) {
    return [command];
  }
  const name = command.name.trim();
  for (const { mute, unmute } of MUTE_VERBS) {
    if (startsWithWords(name, unmute)) {
      return [{ ...command, intent: 'unmute' }];
    }
    if (startsWithWords(name, mute)) {
      return [
        { ...command, intent: 'mute' },
        {
          ...command,
          intent: 'unmute',
          name: unmute + name.slice(mute.length),
        },
      ];
    }
  }
  return [command];
}
