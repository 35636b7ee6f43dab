import type { Action, ActionOfKind } from '../../types/action';

type StateKeys = Record<string, string | undefined>;

const VOLUME_STATE_KEYS: StateKeys = {
  mute: 'volume.muted',
  level: 'volume.level',
};

const OBS_STATE_KEYS: StateKeys = {
  toggleStream: 'obs.streaming',
  toggleRecord: 'obs.recording',
  toggleVirtualCamera: 'obs.virtualCamera',
  toggleReplayBuffer: 'obs.replayBuffer',
  toggleStudioMode: 'obs.studioMode',
};

const APP_COMMAND_STATE_KEYS: StateKeys = {
  toggleMute: 'zoom.muted',
  toggleVideo: 'zoom.video',
  toggleShare: 'zoom.sharing',
  brushSize: 'photoshop.brushSize',
  brushHardness: 'photoshop.brushHardness',
  brushOpacity: 'photoshop.brushOpacity',
  brushFlow: 'photoshop.brushFlow',
  layerOpacity: 'photoshop.layerOpacity',
};

function getObsStateKey({ payload }: ActionOfKind<'scene'>) {
  if ('input' in payload) {
    const property = payload.command === 'volume' ? 'volume' : 'muted';
    return `obs.${property}.${payload.input}`;
  }
  return 'command' in payload ? OBS_STATE_KEYS[payload.command] : undefined;
}

/** Returns the key of the state value that `action` changes. docs/protocol.md lists the keys. */
export function getStateKey(action: Action | undefined): string | undefined {
  switch (action?.kind) {
    case 'volume':
      return VOLUME_STATE_KEYS[action.payload.command];
    case 'scene':
      return getObsStateKey(action);
    case 'appCommand':
      return APP_COMMAND_STATE_KEYS[action.payload.command];
    case 'plugin':
      return `plugin.${action.payload.pluginId}.${action.payload.actionId}`;
    default:
      return undefined;
  }
}

/** Whether the state of `action` is true while a sound source is silent. */
export function isMuteAction(action: Action | undefined): boolean {
  return /^(volume|obs|zoom)\.muted/.test(getStateKey(action) ?? '');
}

export function isPercentageAction(action: Action | undefined): boolean {
  return /^(volume\.level|obs\.volume|photoshop\.(?!brushSize))/.test(
    getStateKey(action) ?? '',
  );
}
