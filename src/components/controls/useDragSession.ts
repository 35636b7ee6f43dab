import { useAppDispatch } from '../../hooks/useAppDispatch';
import { sendMovement, type Movement } from '../../store/deck/sendMovement';
import { reportControlDefect } from '../../store/deck/triggerControl';
import type { ControlProps } from './controlProps';
import { useTouchSession } from './useTouchSession';

interface DragSession {
  /** `onEnd` runs once, when the finger lifts or the drag is interrupted. */
  beginDrag(onEnd: () => void): void;
  endDrag(): void;
  isDragging(): boolean;
  sendMessage(movement: Movement): void;
}

/** The JS thread's side of a drag on a knob, slider or pad. */
export function useDragSession(props: ControlProps): DragSession {
  const { control, mode } = props;
  const dispatch = useAppDispatch();
  const { openSession, closeSession, isSessionOpen } = useTouchSession(props);
  const isLive = mode === 'live';
  return {
    beginDrag: onEnd =>
      openSession(() => {
        if (isLive) {
          dispatch(reportControlDefect(control));
        }
        return onEnd;
      }),
    endDrag: closeSession,
    isDragging: isSessionOpen,
    sendMessage: movement => {
      if (isLive && isSessionOpen()) {
        dispatch(sendMovement(control, movement));
      }
    },
  };
}
