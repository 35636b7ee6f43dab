interface History<Value> {
  past: Value[];
  present: Value;
  future: Value[];
  /** The mergeKey of the edit that produced `present`. */
  mergeKey?: string;
}

const MAX_UNDO_COUNT = 100;

export function createHistory<Value>(present: Value): History<Value> {
  return { past: [], present, future: [] };
}

/** Consecutive edits with the same `mergeKey`, such as keystrokes in one field, are undone together. */
export function recordEdit<Value>(
  history: History<Value>,
  present: Value,
  mergeKey?: string,
): History<Value> {
  if (present === history.present) {
    return history;
  }
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const past = isMerged
    ? history.past
    : [...history.past, history.present].slice(-MAX_UNDO_COUNT);
  return { past, present, future: [], mergeKey };
}

export function undoEdit<Value>(history: History<Value>): History<Value> {
  const { past, present, future } = history;
  return past.length === 0
    ? history
    : {
        past: past.slice(0, -1),
        present: past[past.length - 1],
        future: [present, ...future],
      };
}

export function redoEdit<Value>(history: History<Value>): History<Value> {
  const { past, present, future } = history;
  return future.length === 0
    ? history
    : { past: [...past, present], present: future[0], future: future.slice(1) };
}
