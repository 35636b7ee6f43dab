import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { Point } from '../../types/deck';

export type DragPhase = 'move' | 'drop' | 'cancel';

/** Below the touch slop of a scroll view, so that a drag starts before the canvas scrolls. */
const MIN_DRAG_DISTANCE = 6;

/** Returns a pan gesture, and its offset for styles that follow the finger on the UI thread. */
export function useDragGesture(
  isEnabled: boolean,
  onDrag: (offset: Point, phase: DragPhase) => void,
): [PanGesture, SharedValue<Point>] {
  const origin = useSharedValue({ x: 0, y: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });
  const handleDrag = useStableCallback(onDrag);
  const gesture = useMemo(() => {
    // The event's own translation omits the movement before activation, so it lags behind a fast finger.
    const reportPosition = (x: number, y: number, phase: DragPhase) => {
      'worklet';
      offset.set({ x: x - origin.get().x, y: y - origin.get().y });
      scheduleOnRN(handleDrag, offset.get(), phase);
    };
    return Gesture.Pan()
      .enabled(isEnabled)
      .minDistance(MIN_DRAG_DISTANCE)
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY }) => {
        'worklet';
        origin.set({ x: absoluteX, y: absoluteY });
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        'worklet';
        reportPosition(absoluteX, absoluteY, 'move');
      })
      .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
        'worklet';
        reportPosition(absoluteX, absoluteY, isCompleted ? 'drop' : 'cancel');
      });
  }, [isEnabled, origin, offset, handleDrag]);
  return [gesture, offset];
}
