import { useState } from 'react';
import { useStore } from 'react-redux';
import { useHaptics } from '../../hooks/useHaptics';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { RootState } from '../../store/types';
import type { StepBatch } from '../../utils/deck/steps';
import { getStepValue } from '../../utils/deck/stepScale';
import type { ControlProps } from './controlProps';
import { useDragSession } from './useDragSession';
import {
  selectReportedStepIndex,
  useReportedStep,
  type StepSource,
} from './useReportedStep';

/** A flick across a range of thousands must not queue more ticks than a motor can play. */
const MAX_TICKS_PER_FRAME = 32;

/** Stable functions that run on the JS thread. */
interface StepOutput {
  /** The step at the end of the last drag or report, or null while it is unknown. */
  settledStepIndex: number | null;
  handleBegin(): void;
  handleBatch(batch: StepBatch): void;
  handleEnd(stepIndex: number | null): void;
}

/** Connects a knob's or slider's steps to the computer and to the haptic motor. */
export function useStepOutput(
  props: ControlProps,
  source: StepSource,
  onReport: (stepIndex: number | null) => void,
): StepOutput {
  const { scale } = source;
  const store = useStore<RootState>();
  const playHaptic = useHaptics();
  const { beginDrag, endDrag, isDragging, sendMessage } = useDragSession(props);
  const [settledStepIndex, setSettledStepIndex] = useState(() =>
    selectReportedStepIndex(store.getState(), source),
  );

  const startSettling = useReportedStep(source, isDragging, stepIndex => {
    onReport(stepIndex);
    setSettledStepIndex(stepIndex);
  });

  function playTicks({ tickCount, stepIndex }: StepBatch): void {
    const isAtLimit =
      scale !== null && (stepIndex === 0 || stepIndex === scale.stepCount);
    const effectCount = Math.min(tickCount, MAX_TICKS_PER_FRAME);
    for (let effectIndex = 1; effectIndex <= effectCount; effectIndex++) {
      playHaptic(isAtLimit && effectIndex === effectCount ? 'limit' : 'tick');
    }
  }

  return {
    settledStepIndex,
    handleBegin: useStableCallback(() => beginDrag(startSettling)),
    handleBatch: useStableCallback(batch => {
      if (scale) {
        sendMessage({
          t: 'value',
          value: getStepValue(scale, batch.stepIndex),
        });
      } else if (batch.delta !== 0) {
        sendMessage({ t: 'knob', delta: batch.delta });
      }
      playTicks(batch);
    }),
    handleEnd: useStableCallback(stepIndex => {
      endDrag();
      setSettledStepIndex(scale ? stepIndex : null);
    }),
  };
}
