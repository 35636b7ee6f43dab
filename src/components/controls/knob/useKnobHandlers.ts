import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Point } from '../../../types/deck';
import {
  calculateStepDegrees,
  moveKnobDrag,
  startKnobDrag,
} from '../../../utils/deck/knobDrag';
import { findNearestStepIndex } from '../../../utils/deck/stepScale';
import type { KnobLayout } from './knobLayout';
import type { Stepper } from '../useStepper';
import type { TouchHandlers } from '../useTouchGesture';

const DOUBLE_TAP_WINDOW_MS = 400;

interface KnobHandlers extends TouchHandlers {
  /** The tick at which an endless knob's current drag began. */
  originIndex: SharedValue<number>;
}

export function useKnobHandlers(
  stepper: Stepper,
  { diameter, centerOffset }: KnobLayout,
  resetValue: number | undefined,
): KnobHandlers {
  const drag = useSharedValue(startKnobDrag({ x: 0, y: 0 }));
  const originIndex = useSharedValue(0);
  const tappedAtMs = useSharedValue(0);

  return useMemo(() => {
    const { scale, stepIndex, beginSteps, moveSteps, jumpToStep, endSteps } =
      stepper;
    const stepDegrees = calculateStepDegrees(scale?.stepCount ?? null);
    const resetIndex =
      scale && resetValue !== undefined
        ? findNearestStepIndex(scale, resetValue)
        : null;
    const convertToDialPoint = ({ x, y }: Point) => {
      'worklet';
      return { x, y: y + centerOffset };
    };
    return {
      originIndex,
      onStart: point => {
        'worklet';
        drag.set(startKnobDrag(convertToDialPoint(point)));
        originIndex.set(originIndex.get() + stepIndex.get());
        beginSteps();
      },
      onMove: point => {
        'worklet';
        const previous = drag.get();
        const next = moveKnobDrag(
          previous,
          convertToDialPoint(point),
          diameter / 2,
        );
        drag.set(next);
        moveSteps(
          (next.rotationDegrees - previous.rotationDegrees) / stepDegrees,
        );
      },
      onFingersChange: point => {
        'worklet';
        drag.set(startKnobDrag(convertToDialPoint(point)));
      },
      onEnd: isCancelled => {
        'worklet';
        const isTap = !isCancelled && drag.get().mode === 'undecided';
        const isDoubleTap =
          isTap && Date.now() - tappedAtMs.get() < DOUBLE_TAP_WINDOW_MS;
        tappedAtMs.set(isTap && !isDoubleTap ? Date.now() : 0);
        if (isDoubleTap && resetIndex !== null) {
          jumpToStep(resetIndex);
        }
        endSteps();
      },
    };
  }, [
    stepper,
    diameter,
    centerOffset,
    resetValue,
    drag,
    originIndex,
    tappedAtMs,
  ]);
}
