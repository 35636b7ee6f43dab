import type { Action } from '../../types/action';
import type { Macro, Step } from '../../types/macro';
import {
  createSceneAction,
  resolveSceneName,
} from '../../utils/actions/scenes';
import { saveLayout } from '../layouts/slice';
import { saveMacroDraft } from '../macros/draftSlice';
import { saveMacro } from '../macros/slice';
import type { AppThunk } from '../types';
import { saveVoiceCommand } from '../voice/slice';

/** Updates every stored action that names the scene `from`, and each key label that repeats that name. */
export function renameScene(from: string, to: string): AppThunk {
  const action = createSceneAction(to);
  const isAffected = (owner: { action?: Action }) =>
    owner.action !== undefined && resolveSceneName(owner.action, []) === from;
  const isStepAffected = (step: Step) =>
    step.type === 'action' && isAffected(step);
  const listRenamedMacros = (macros: Record<string, Macro>) =>
    Object.values(macros)
      .filter(({ steps }) => steps.some(isStepAffected))
      .map(macro => ({
        ...macro,
        steps: macro.steps.map(step =>
          isStepAffected(step) ? { ...step, action } : step,
        ),
      }));

  return (dispatch, getState) => {
    const { layouts, macros, macroDrafts, voiceCommands } = getState();
    for (const layout of Object.values(layouts)) {
      if (layout.controls.some(isAffected)) {
        const controls = layout.controls.map(control => {
          const label = control.label === from ? to : control.label;
          return isAffected(control) ? { ...control, action, label } : control;
        });
        dispatch(saveLayout({ ...layout, controls }));
      }
    }
    listRenamedMacros(macros).forEach(macro => dispatch(saveMacro(macro)));
    listRenamedMacros(macroDrafts).forEach(draft =>
      dispatch(saveMacroDraft(draft)),
    );
    for (const command of Object.values(voiceCommands).filter(isAffected)) {
      dispatch(saveVoiceCommand({ ...command, action }));
    }
  };
}
