import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useCloseAfterSave } from '../../hooks/useCloseAfterSave';
import { useEditHistory } from '../../hooks/useEditHistory';
import {
  deleteMacroDraft,
  saveMacroDraft,
} from '../../store/macros/draftSlice';
import {
  selectMacroById,
  selectMacroDraftById,
} from '../../store/macros/selectors';
import { saveMacro } from '../../store/macros/slice';
import type { RootState } from '../../store/types';
import type { EditorStep } from '../../types/macro';
import type { RouteParameters } from '../../types/navigation';
import { assignStepIds, removeStepIds } from '../../utils/macros/macroEdits';

export type EditSteps = (
  edit: (steps: EditorStep[]) => EditorStep[],
  mergeKey?: string,
) => void;

/** Returns what the editor opens: a stored draft, else the saved macro, else the route's new one. */
function useInitialMacro(parameters: RouteParameters['MacroEditor']) {
  const store = useStore<RootState>();
  const [initialMacro] = useState(() => {
    const newMacro =
      'draft' in parameters
        ? parameters.draft
        : { id: parameters.macroId, name: '', steps: [] };
    const storedDraft = selectMacroDraftById(store.getState(), newMacro.id);
    const macro =
      storedDraft ?? selectMacroById(store.getState(), newMacro.id) ?? newMacro;
    return {
      ...macro,
      steps: assignStepIds(macro.steps),
      isResumed: storedDraft !== undefined,
    };
  });
  return initialMacro;
}

/** Holds the edited macro with undo and redo, and stores it as a draft while it is unsaved. */
export function useMacroDraft(parameters: RouteParameters['MacroEditor']) {
  const dispatch = useAppDispatch();
  const initialMacro = useInitialMacro(parameters);
  const { value, applyEdit, ...history } = useEditHistory(() => initialMacro);
  const { id, name, steps } = value;
  const [isSaved, closeAfterSave] = useCloseAfterSave();
  const hasUnsavedChanges =
    !isSaved && (initialMacro.isResumed || value !== initialMacro);

  useEffect(() => {
    dispatch(
      hasUnsavedChanges
        ? saveMacroDraft({ id, name, steps: removeStepIds(steps) })
        : deleteMacroDraft(id),
    );
  }, [dispatch, hasUnsavedChanges, id, name, steps]);

  const editSteps = useCallback<EditSteps>(
    (edit, mergeKey) =>
      applyEdit(macro => {
        const editedSteps = edit(macro.steps);
        return editedSteps === macro.steps
          ? macro
          : { ...macro, steps: editedSteps };
      }, mergeKey),
    [applyEdit],
  );

  return {
    id,
    name,
    steps,
    history,
    hasUnsavedChanges,
    editSteps,
    setName(newName: string) {
      if (newName !== name) {
        applyEdit(macro => ({ ...macro, name: newName }));
      }
    },
    saveAndClose(savedName: string) {
      dispatch(saveMacro({ id, name: savedName, steps: removeStepIds(steps) }));
      closeAfterSave();
    },
    discardChanges() {
      dispatch(deleteMacroDraft(id));
    },
  };
}

export type MacroDraft = ReturnType<typeof useMacroDraft>;
