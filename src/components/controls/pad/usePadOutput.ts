import { useState } from 'react';
import { useAppDispatch } from '../../../hooks/useAppDispatch';
import { useHaptics } from '../../../hooks/useHaptics';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { triggerControl } from '../../../store/deck/triggerControl';
import type { Action } from '../../../types/action';
import type { KeyPhase } from '../../../types/deck';
import { getScrollBindingId } from '../../../utils/deck/bindings';
import { getPadKind, type PadBatch } from '../../../utils/deck/padDrag';
import {
  TrackpadButtons,
  type PointerButton,
} from '../../../utils/deck/TrackpadButtons';
import type { ControlProps } from '../controlProps';
import { useDragSession } from '../useDragSession';

/** Stable functions that run on the JS thread. */
export interface PadOutput {
  handleBegin(): void;
  handleBatch(batch: PadBatch): void;
  /** Precedes `handleEnd` if the touch was a tap. */
  handleTap(fingerCount: number): void;
  handleEnd(): void;
  sendButton(button: PointerButton): void;
}

/** Connects a pad's movement and taps to the computer and to the haptic motor. */
export function usePadOutput(props: ControlProps): PadOutput {
  const { control, mode } = props;
  const kind = getPadKind(control.action);
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const { beginDrag, endDrag, isDragging, sendMessage } = useDragSession(props);

  const sendButton = useStableCallback(
    (button: PointerButton, phase?: KeyPhase) => {
      if (mode === 'live') {
        const action: Action = {
          kind: 'pointer',
          payload: { command: 'click', button },
        };
        dispatch(triggerControl({ ...control, action }, phase));
      }
      playHaptic('press');
    },
  );
  const [buttons] = useState(() => new TrackpadButtons(sendButton));

  return {
    sendButton,
    handleBegin: useStableCallback(() => {
      buttons.handleTouch();
      beginDrag(() => buttons.handleRelease());
    }),
    handleBatch: useStableCallback(({ x, y, isMultiTouch }) => {
      const isScroll = kind === 'trackpad' && isMultiTouch;
      if (!isScroll) {
        buttons.handleMove();
      }
      const controlId = isScroll ? getScrollBindingId(control.id) : control.id;
      sendMessage({ t: 'pad', controlId, dx: x, dy: y });
      const tickCount = kind === 'steps' ? Math.abs(x) + Math.abs(y) : 0;
      for (let tickIndex = 0; tickIndex < tickCount; tickIndex++) {
        playHaptic('tick');
      }
    }),
    handleTap: useStableCallback(fingerCount => {
      if (kind === 'trackpad' && isDragging()) {
        buttons.handleTap(fingerCount);
      }
    }),
    handleEnd: useStableCallback(endDrag),
  };
}
