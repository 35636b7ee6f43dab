import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectMacroById } from '../../store/macros/selectors';
import type { Action, ActionSuggestion } from '../../types/action';
import type { Step } from '../../types/macro';
import { createId } from '../../utils/id';
import { suggestControl } from './suggestControl';
import { useDescriptionContext } from './useDescriptionContext';

function createToggleBranches(toggleName: string): Step[] {
  return [
    { type: 'if', condition: { field: 'toggle', equals: toggleName } },
    { type: 'else' },
    { type: 'end' },
  ];
}

/** Returns a function that opens the editor on a new macro. Saving that macro calls `onSelect`. */
export function useMacroCreation(
  toggleName: string | undefined,
  onSelect: (action: Action, suggestion: ActionSuggestion) => void,
): () => void {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const [macroId, setMacroId] = useState<string | null>(null);
  const savedMacro = useAppSelector(
    state => macroId && selectMacroById(state, macroId),
  );

  useEffect(() => {
    if (savedMacro) {
      const action: Action = {
        kind: 'macro',
        payload: { macroId: savedMacro.id },
      };
      setMacroId(null);
      onSelect(action, suggestControl(action, context));
    }
  }, [savedMacro, context, onSelect]);

  return () => {
    const id = createId();
    const steps = toggleName ? createToggleBranches(toggleName) : [];
    setMacroId(id);
    navigation.navigate('MacroEditor', { draft: { id, name: '', steps } });
  };
}
