import { useCallback, useState } from 'react';

type Task = () => Promise<unknown>;

export interface OperationFailure {
  error: unknown;
  retry(): void;
}

interface Operation<Name> {
  name: Name;
  failure?: OperationFailure;
}

/** Tracks the most recently started task: its name while it runs, and then its failure, if any. */
export function useOperation<Name extends string>() {
  const [operation, setOperation] = useState<Operation<Name> | null>(null);

  const runOperation = useCallback(async function runTask(
    name: Name,
    task: Task,
  ): Promise<void> {
    const started = { name };
    setOperation(started);
    const finished = await task().then(
      () => null,
      (error: unknown) => ({
        name,
        failure: { error, retry: () => runTask(name, task) },
      }),
    );
    setOperation(current => (current === started ? finished : current));
  },
  []);

  return {
    runningName: operation && !operation.failure ? operation.name : null,
    failure: operation?.failure ?? null,
    runOperation,
    clearFailure: () =>
      setOperation(current => (current?.failure ? null : current)),
  };
}
