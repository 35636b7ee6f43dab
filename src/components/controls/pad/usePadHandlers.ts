import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  changePadFingers,
  isPadTap,
  mergePadBatches,
  movePadDrag,
  startPadDrag,
  type PadDrag,
  type PadKind,
} from '../../../utils/deck/padDrag';
import { createPulse } from '../motion';
import { useFrameBatch } from '../useFrameBatch';
import type { PadOutput } from './usePadOutput';
import type { TouchHandlers } from '../useTouchGesture';

/** What the UI thread knows about the fingers on a pad. */
export interface PadTouch {
  drag: SharedValue<PadDrag>;
  isTouched: SharedValue<boolean>;
  pulse: SharedValue<number>;
}

export function usePadHandlers(
  kind: PadKind,
  { handleBegin, handleBatch, handleTap, handleEnd }: PadOutput,
): TouchHandlers & PadTouch {
  const drag = useSharedValue(startPadDrag({ x: 0, y: 0 }, 0, 0));
  const isTouched = useSharedValue(false);
  const pulse = useSharedValue(0);
  const { addToBatch, flushBatch } = useFrameBatch(
    mergePadBatches,
    handleBatch,
  );

  return useMemo(
    () => ({
      drag,
      isTouched,
      pulse,
      onStart: (point, fingerCount) => {
        'worklet';
        drag.set(startPadDrag(point, fingerCount, Date.now()));
        isTouched.set(true);
        scheduleOnRN(handleBegin);
      },
      onMove: point => {
        'worklet';
        const next = movePadDrag(drag.get(), kind, point, Date.now());
        drag.set(next);
        if (next.output.x !== 0 || next.output.y !== 0) {
          addToBatch({ ...next.output, isMultiTouch: next.fingerCount > 1 });
          pulse.set(kind === 'steps' ? createPulse() : 0);
        }
      },
      onFingersChange: (point, fingerCount) => {
        'worklet';
        drag.set(changePadFingers(drag.get(), point, fingerCount));
      },
      onEnd: isCancelled => {
        'worklet';
        flushBatch();
        isTouched.set(false);
        if (!isCancelled && isPadTap(drag.get(), Date.now())) {
          scheduleOnRN(handleTap, drag.get().fingerCount);
        }
        scheduleOnRN(handleEnd);
      },
    }),
    [
      kind,
      drag,
      isTouched,
      pulse,
      addToBatch,
      flushBatch,
      handleBegin,
      handleTap,
      handleEnd,
    ],
  );
}
