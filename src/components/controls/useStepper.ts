import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { getStateKey } from '../../utils/actions/stateKeys';
import {
  advanceSteps,
  createStepBatch,
  mergeStepBatches,
} from '../../utils/deck/steps';
import {
  createStepScale,
  findNearestStepIndex,
  type StepScale,
} from '../../utils/deck/stepScale';
import type { ControlProps } from './controlProps';
import { createPulse } from './motion';
import { getPreviewStepIndex } from './readoutFormat';
import { useFrameBatch } from './useFrameBatch';
import { useStepOutput } from './useStepOutput';

/** The state of a knob or slider, which lives on the UI thread. Its functions are worklets. */
export interface Stepper {
  /** Null for an endless knob or a relative slider, whose `stepIndex` counts the steps of the current drag. */
  scale: StepScale | null;
  stepIndex: SharedValue<number>;
  /** False until the computer reports a value or the user sets one. */
  isKnown: SharedValue<boolean>;
  isTouched: SharedValue<boolean>;
  /** Jumps to 1 at each step and fades to 0. */
  pulse: SharedValue<number>;
  beginSteps(): void;
  /** `distance` counts steps, and can be a fraction. */
  moveSteps(distance: number): void;
  jumpToStep(stepIndex: number): void;
  endSteps(): void;
}

/** A live control whose value is unknown starts from its reset value, else from its minimum. */
function getDefaultStepIndex(
  { control, mode }: ControlProps,
  scale: StepScale | null,
): number {
  return scale && mode === 'live'
    ? findNearestStepIndex(scale, control.resetValue ?? scale.min)
    : getPreviewStepIndex(scale);
}

/** Returns the stepper, and the step at which it last came to rest, which is null while unknown. */
export function useStepper(props: ControlProps): [Stepper, number | null] {
  const { min, max, step, action } = props.control;
  const isLive = props.mode === 'live';
  const stateKey = isLive ? getStateKey(action) : undefined;
  const source = useMemo(
    () => ({ scale: createStepScale({ min, max, step }), stateKey }),
    [min, max, step, stateKey],
  );
  const { scale } = source;
  const isAlwaysKnown = scale === null || !isLive;
  const { settledStepIndex, handleBegin, handleBatch, handleEnd } =
    useStepOutput(props, source, reportedIndex =>
      scheduleOnUI(applyReport, reportedIndex),
    );
  const stepIndex = useSharedValue(
    settledStepIndex ?? getDefaultStepIndex(props, scale),
  );
  const position = useSharedValue(0);
  const isKnown = useSharedValue(isAlwaysKnown || settledStepIndex !== null);
  const isTouched = useSharedValue(false);
  const pulse = useSharedValue(0);

  const applyReport = (reportedIndex: number | null): void => {
    'worklet';
    if (!isTouched.get()) {
      isKnown.set(isAlwaysKnown || reportedIndex !== null);
      stepIndex.set(reportedIndex ?? stepIndex.get());
    }
  };
  const { addToBatch, flushBatch } = useFrameBatch(
    mergeStepBatches,
    handleBatch,
  );

  const stepper = useMemo((): Stepper => {
    const showStep = (nextIndex: number) => {
      'worklet';
      stepIndex.set(nextIndex);
      isKnown.set(true);
      pulse.set(createPulse());
    };
    return {
      scale,
      stepIndex,
      isKnown,
      isTouched,
      pulse,
      beginSteps: () => {
        'worklet';
        stepIndex.set(scale ? stepIndex.get() : 0);
        position.set(stepIndex.get());
        isTouched.set(true);
        scheduleOnRN(handleBegin);
      },
      moveSteps: distance => {
        'worklet';
        const previous = {
          position: position.get(),
          stepIndex: stepIndex.get(),
        };
        const next = advanceSteps(previous, distance, scale?.stepCount ?? null);
        position.set(next.position);
        if (next.stepIndex !== previous.stepIndex) {
          addToBatch(createStepBatch(previous.stepIndex, next.stepIndex));
          showStep(next.stepIndex);
        }
      },
      jumpToStep: nextIndex => {
        'worklet';
        addToBatch({
          ...createStepBatch(stepIndex.get(), nextIndex),
          tickCount: 1,
        });
        position.set(nextIndex);
        showStep(nextIndex);
      },
      endSteps: () => {
        'worklet';
        flushBatch();
        isTouched.set(false);
        scheduleOnRN(handleEnd, isKnown.get() ? stepIndex.get() : null);
      },
    };
  }, [
    scale,
    stepIndex,
    position,
    isKnown,
    isTouched,
    pulse,
    addToBatch,
    flushBatch,
    handleBegin,
    handleEnd,
  ]);

  return [stepper, settledStepIndex];
}
