import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { FlatListProps } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import type { StepListItem } from './useStepListItems';

/** A new row must be measured before the list can scroll to it. */
const LAYOUT_DELAY_MS = 80;

/** Scrolls a step into view, unless it is already between two visible steps. */
export function useStepScroller(stepCount: number) {
  const listRef = useRef<FlatList<StepListItem>>(null);
  const innerIndexesRef = useRef<(number | null)[]>([]);
  const [target, setTarget] = useState<{ index: number } | null>(null);

  useEffect(() => {
    if (!target) {
      return;
    }
    const timer = setTimeout(() => {
      const { index } = target;
      setTarget(null);
      if (index < stepCount && !innerIndexesRef.current.includes(index)) {
        listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
      }
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [target, stepCount]);

  const revealStep = useCallback((index: number | undefined) => {
    if (index !== undefined) {
      setTarget({ index });
    }
  }, []);

  const listHandlers = useMemo(
    () =>
      ({
        onViewableItemsChanged({ viewableItems }) {
          innerIndexesRef.current = viewableItems
            .slice(1, -1)
            .map(({ index }) => index);
        },
        // The row is not rendered yet. Scrolling to its estimated offset renders it.
        onScrollToIndexFailed({ index, averageItemLength }) {
          listRef.current?.scrollToOffset({
            offset: index * averageItemLength,
            animated: false,
          });
          setTarget({ index });
        },
      } satisfies Partial<FlatListProps<StepListItem>>),
    [],
  );

  return { listRef, listHandlers, revealStep };
}

export type StepScroller = ReturnType<typeof useStepScroller>;
