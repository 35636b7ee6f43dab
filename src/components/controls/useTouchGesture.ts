import { useMemo } from 'react';
import {
  Gesture,
  type GestureTouchEvent,
  type ManualGesture,
  type TouchData,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Point } from '../../types/deck';
import type { ControlProps } from './controlProps';

/** Worklets. `point` is the centroid of the control's fingers, relative to the control's center. */
export interface TouchHandlers {
  onStart(point: Point, fingerCount: number): void;
  onMove(point: Point): void;
  /** A finger landed or lifted while another stays down, which displaces the centroid. */
  onFingersChange(point: Point, fingerCount: number): void;
  onEnd(isCancelled: boolean): void;
}

function calculateCentroid(touches: TouchData[], origin: Point): Point {
  'worklet';
  const x = touches.reduce((sum, touch) => sum + touch.x, 0) / touches.length;
  const y = touches.reduce((sum, touch) => sum + touch.y, 0) / touches.length;
  return { x: x - origin.x, y: y - origin.y };
}

function listRemainingTouches(event: GestureTouchEvent): TouchData[] {
  'worklet';
  return event.allTouches.filter(touch =>
    event.changedTouches.every(({ id }) => id !== touch.id),
  );
}

/** Tracks the fingers on one knob, slider or pad, independently of every other control. */
export function useTouchGesture(
  { width, height, touchMargin = 0, isDisabled = false }: ControlProps,
  { onStart, onMove, onFingersChange, onEnd }: TouchHandlers,
): ManualGesture {
  const isTracking = useSharedValue(false);
  return useMemo(() => {
    const center = { x: width / 2 + touchMargin, y: height / 2 + touchMargin };
    return Gesture.Manual()
      .enabled(!isDisabled)
      .onTouchesDown((event, manager) => {
        const point = calculateCentroid(event.allTouches, center);
        if (isTracking.get()) {
          onFingersChange(point, event.allTouches.length);
        } else {
          isTracking.set(true);
          // Activation keeps an enclosing scroll view or sheet from taking the drag.
          manager.activate();
          onStart(point, event.allTouches.length);
        }
      })
      .onTouchesMove(event =>
        onMove(calculateCentroid(event.allTouches, center)),
      )
      .onTouchesUp((event, manager) => {
        onMove(calculateCentroid(event.allTouches, center));
        const remaining = listRemainingTouches(event);
        if (remaining.length > 0) {
          onFingersChange(
            calculateCentroid(remaining, center),
            remaining.length,
          );
        } else {
          isTracking.set(false);
          onEnd(false);
          manager.end();
        }
      })
      .onTouchesCancelled((_event, manager) => {
        // Ending a gesture can also report its last touch as cancelled.
        if (isTracking.get()) {
          isTracking.set(false);
          onEnd(true);
          manager.fail();
        }
      });
  }, [
    width,
    height,
    touchMargin,
    isDisabled,
    isTracking,
    onStart,
    onMove,
    onFingersChange,
    onEnd,
  ]);
}
