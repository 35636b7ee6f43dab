import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { Point } from '../../types/deck';

export type DragPhase = 'move' | 'drop' | 'cancel';

const MIN_DRAG_DISTANCE = 6;

/** Returns a pan gesture, and its offset for styles that follow the finger on the UI thread. */
export function useDragGesture(
  isEnabled: boolean,
  onDrag: (offset: Point, phase: DragPhase) => void,
): [PanGesture, SharedValue<Point>] {
  const offset = useSharedValue({ x: 0, y: 0 });
  const handleDrag = useStableCallback(onDrag);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .minDistance(MIN_DRAG_DISTANCE)
        .onUpdate(({ translationX: x, translationY: y }) => {
          'worklet';
          offset.set({ x, y });
          scheduleOnRN(handleDrag, { x, y }, 'move');
        })
        .onEnd(({ translationX: x, translationY: y }, isCompleted) => {
          'worklet';
          scheduleOnRN(handleDrag, { x, y }, isCompleted ? 'drop' : 'cancel');
        }),
    [isEnabled, offset, handleDrag],
  );
  return [gesture, offset];
}
