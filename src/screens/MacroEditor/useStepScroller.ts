import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { FlatListProps } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import type { StepListItem } from './useStepListItems';

/** A new row must be measured before the list can scroll to it. */
const LAYOUT_DELAY_MS = 80;

interface ScrollTarget {
  index: number;
  isForced?: boolean;
}

/** `centerStep` scrolls a step to the middle. `revealStep` does so unless it is between two visible steps. */
export function useStepScroller(stepCount: number) {
  const listRef = useRef<FlatList<StepListItem>>(null);
  const innerIndexesRef = useRef<(number | null)[]>([]);
  const [target, setTarget] = useState<ScrollTarget | null>(null);

  useEffect(() => {
    if (!target) {
      return;
    }
    const timer = setTimeout(() => {
      const { index, isForced } = target;
      const isVisible = innerIndexesRef.current.includes(index);
      setTarget(null);
      if (index < stepCount && (isForced || !isVisible)) {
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

  const centerStep = useCallback((index: number | undefined) => {
    if (index !== undefined) {
      setTarget({ index, isForced: true });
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

  return { listRef, listHandlers, revealStep, centerStep };
}

export type StepScroller = ReturnType<typeof useStepScroller>;
