import { useCallback, useEffect, useState } from 'react';
import * as v from 'valibot';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { selectIsConnected } from '../../store/connection/selectors';
import { refreshFeed } from '../../store/widgets/refreshFeed';
import type { Result } from '../../types/result';

export interface RateSources {
  /** The source URLs, or null while they load. */
  result: Result<string[]> | null;
  changeSource(
    request: 'addRateSource' | 'removeRateSource',
    url: string,
  ): Promise<Result>;
}

const SourceListSchema = v.array(v.string());

/** Reads and edits the list of rate sources, which the computer stores. */
export function useRateSources(): RateSources {
  const dispatch = useAppDispatch();
  const { link } = useRuntime();
  const isConnected = useAppSelector(selectIsConnected);
  const [result, setResult] = useState<Result<string[]> | null>(null);

  useEffect(() => {
    link
      .requestData({ t: 'query', kind: 'rateSources' }, SourceListSchema)
      .then(setResult);
  }, [link, isConnected]);

  const changeSource: RateSources['changeSource'] = useCallback(
    async (request, url) => {
      const changed = await link.requestData(
        { t: request, url },
        SourceListSchema,
      );
      if (changed.ok) {
        setResult(changed);
        dispatch(refreshFeed('rates'));
      }
      return changed;
    },
    [dispatch, link],
  );

  return { result, changeSource };
}
