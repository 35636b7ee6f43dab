import { act, renderHook } from '@testing-library/react-native';
import { useStepScroller } from './useStepScroller';

const VISIBLE_INDEXES = [0, 1, 2];

function renderScroller() {
  const scrollToIndex = jest.fn();
  const scroller = renderHook(() => useStepScroller(10)).result.current;
  scroller.listRef.current = { scrollToIndex };
  scroller.listHandlers.onViewableItemsChanged({
    viewableItems: VISIBLE_INDEXES.map(index => ({ index })),
  });
  return { scroller, scrollToIndex };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('revealStep does not scroll to a step between two visible steps', () => {
  const { scroller, scrollToIndex } = renderScroller();

  act(() => scroller.revealStep(1));
  act(() => jest.runAllTimers());

  expect(scrollToIndex).not.toHaveBeenCalled();
});

test('centerStep scrolls to a step between two visible steps', () => {
  const { scroller, scrollToIndex } = renderScroller();

  act(() => scroller.centerStep(1));
  act(() => jest.runAllTimers());

  expect(scrollToIndex).toHaveBeenCalledWith({ index: 1, viewPosition: 0.5 });
});
