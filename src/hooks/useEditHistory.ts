import { useMemo, useState } from 'react';
import {
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
} from '../utils/history';

export interface EditHistory<Value> {
  value: Value;
  canUndo: boolean;
  canRedo: boolean;
  applyEdit(edit: (value: Value) => Value, mergeKey?: string): void;
  undo(): void;
  redo(): void;
}

/** Holds an editor's draft with undo and redo. The returned functions are stable. */
export function useEditHistory<Value>(
  createInitialValue: () => Value,
): EditHistory<Value> {
  const [history, setHistory] = useState(() =>
    createHistory(createInitialValue()),
  );
  const operations = useMemo(
    () => ({
      applyEdit: (edit: (value: Value) => Value, mergeKey?: string) =>
        setHistory(current =>
          recordEdit(current, edit(current.present), mergeKey),
        ),
      undo: () => setHistory(undoEdit),
      redo: () => setHistory(redoEdit),
    }),
    [],
  );
  return {
    value: history.present,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    ...operations,
  };
}
