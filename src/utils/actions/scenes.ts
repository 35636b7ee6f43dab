import type { Action } from '../../types/action';

/** Returns the scene that `action` switches to, or undefined for another action or an index past `scenes`. */
export function resolveSceneName(
  { kind, payload }: Action,
  scenes: readonly string[],
): string | undefined {
  if (kind !== 'scene') {
    return undefined;
  }
  if ('sceneIndex' in payload) {
    return scenes[payload.sceneIndex];
  }
  return 'scene' in payload ? payload.scene : undefined;
}

export function createSceneAction(scene: string): Action {
  return { kind: 'scene', payload: { scene } };
}

/** Replaces a scene index with the scene's name. Returns null if `scenes` has none at that index. */
export function resolveSceneIndex(
  action: Action,
  scenes: readonly string[],
): Action | null {
  if (!('sceneIndex' in action.payload)) {
    return action;
  }
  const sceneName = resolveSceneName(action, scenes);
  return sceneName === undefined ? null : createSceneAction(sceneName);
}
