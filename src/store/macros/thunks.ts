import { i18n } from '../../i18n';
import type { Macro } from '../../types/macro';
import { createId } from '../../utils/id';
import type { AppThunk } from '../types';
import { deleteMacroDraft, saveMacroDraft } from './draftSlice';
import { selectMacroDraftById } from './selectors';
import { deleteMacro, saveMacro } from './slice';

/** Also renames the macro's draft, which would otherwise restore the old name when it is saved. */
export function renameMacro(macro: Macro, name: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectMacroDraftById(getState(), macro.id);
    dispatch(saveMacro({ ...macro, name }));
    if (draft) {
      dispatch(saveMacroDraft({ ...draft, name }));
    }
  };
}

export function duplicateMacro({ name, steps }: Macro) {
  return saveMacro({
    id: createId(),
    name: i18n.t('common.copyName', { name }),
    steps,
  });
}

/** Returns a function that restores the macro and its draft. Keys that use it keep its id meanwhile. */
export function deleteMacroWithDraft(macro: Macro): AppThunk<() => void> {
  return (dispatch, getState) => {
    const draft = selectMacroDraftById(getState(), macro.id);
    dispatch(deleteMacro(macro.id));
    dispatch(deleteMacroDraft(macro.id));
    return () => {
      dispatch(saveMacro(macro));
      if (draft) {
        dispatch(saveMacroDraft(draft));
      }
    };
  };
}
