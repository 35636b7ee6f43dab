import { useEffect, useReducer, useState } from 'react';
import { selectIsConnected } from '../store/connection/selectors';
import { QUERY_SCHEMAS, type QueryData, type QueryKind } from '../types/query';
import type { Result } from '../types/result';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

interface ComputerQuery<Data> {
  /** null while loading. Offline, it is a `disconnected` failure. */
  result: Result<Data> | null;
  reload(): void;
}

/** Loads a list from the computer, and again after each reconnection. `bundleId` selects whose menus. */
export function useComputerQuery<Kind extends QueryKind>(
  kind: Kind,
  bundleId?: string,
): ComputerQuery<QueryData<Kind>> {
  const { link } = useRuntime();
  const isConnected = useAppSelector(selectIsConnected);
  const [reloadCount, reload] = useReducer(count => count + 1, 0);
  const [result, setResult] = useState<Result<QueryData<Kind>> | null>(null);

  useEffect(() => {
    let isCurrent = true;
    setResult(null);
    link
      .requestData(
        { t: 'query', kind, parameters: { bundleId } },
        QUERY_SCHEMAS[kind],
      )
      .then(received => {
        if (isCurrent) {
          setResult(received);
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [link, kind, bundleId, isConnected, reloadCount]);

  return { result, reload };
}
