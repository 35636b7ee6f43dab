import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import {
  calculateStepLength,
  measureSliderMove,
} from '../../../utils/deck/sliderDrag';
import type { SliderLayout } from './sliderLayout';
import type { Stepper } from '../useStepper';
import type { TouchHandlers } from '../useTouchGesture';

/** Only movement counts, never the point of touch-down, so the value cannot jump. */
export function useSliderHandlers(
  { scale, beginSteps, moveSteps, endSteps }: Stepper,
  { isVertical, travel }: SliderLayout,
  breadth: number,
): TouchHandlers {
  const previousPoint = useSharedValue({ x: 0, y: 0 });
  return useMemo(() => {
    const stepLength = calculateStepLength(travel, scale?.stepCount ?? null);
    const track = { isVertical, breadth, stepLength };
    return {
      onStart: point => {
        'worklet';
        previousPoint.set(point);
        beginSteps();
      },
      onMove: point => {
        'worklet';
        moveSteps(measureSliderMove(track, previousPoint.get(), point));
        previousPoint.set(point);
      },
      onFingersChange: point => {
        'worklet';
        previousPoint.set(point);
      },
      onEnd: endSteps,
    };
  }, [
    scale,
    isVertical,
    travel,
    breadth,
    previousPoint,
    beginSteps,
    moveSteps,
    endSteps,
  ]);
}
