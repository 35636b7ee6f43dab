import { useMemo } from 'react';
import {
  Gesture,
  type GestureTouchEvent,
  type ManualGesture,
  type TouchData,
} from 'react-native-gesture-handler';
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

function listUnchangedTouches(event: GestureTouchEvent): TouchData[] {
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
  return useMemo(() => {
    const center = { x: width / 2 + touchMargin, y: height / 2 + touchMargin };
    return Gesture.Manual()
      .enabled(!isDisabled)
      .onTouchesDown((event, manager) => {
        const point = calculateCentroid(event.allTouches, center);
        if (listUnchangedTouches(event).length > 0) {
          onFingersChange(point, event.allTouches.length);
        } else {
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
        const remaining = listUnchangedTouches(event);
        if (remaining.length > 0) {
          onFingersChange(
            calculateCentroid(remaining, center),
            remaining.length,
          );
        } else {
          onEnd(false);
          manager.end();
        }
      })
      .onTouchesCancelled((_event, manager) => {
        onEnd(true);
        manager.fail();
      });
  }, [
    width,
    height,
    touchMargin,
    isDisabled,
    onStart,
    onMove,
    onFingersChange,
    onEnd,
  ]);
}
