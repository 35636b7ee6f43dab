import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface FrameBatch<Batch> {
  addToBatch(batch: Batch): void;
  /** Delivers the pending batch now, so that it precedes the end of its drag. */
  flushBatch(): void;
}

/** Returns worklets that merge the movement of one frame and pass it to `onBatch` on the JS thread. */
export function useFrameBatch<Batch extends object>(
  mergeBatches: (earlier: Batch, later: Batch) => Batch,
  onBatch: (batch: Batch) => void,
): FrameBatch<Batch> {
  const pendingBatch = useSharedValue<Batch | null>(null);
  return useMemo(() => {
    const flushBatch = () => {
      'worklet';
      const batch = pendingBatch.get();
      if (batch) {
        pendingBatch.set(null);
        scheduleOnRN(onBatch, batch);
      }
    };
    const addToBatch = (batch: Batch) => {
      'worklet';
      const earlier = pendingBatch.get();
      pendingBatch.set(earlier ? mergeBatches(earlier, batch) : batch);
      if (!earlier) {
        requestAnimationFrame(flushBatch);
      }
    };
    return { addToBatch, flushBatch };
  }, [pendingBatch, mergeBatches, onBatch]);
}
