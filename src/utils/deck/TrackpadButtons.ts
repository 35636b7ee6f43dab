import type { KeyPhase } from '../../types/deck';

/** A touch that follows a tap within this time continues it, as a drag or a double click. */
export const TAP_DRAG_WINDOW_MS = 180;

export type PointerButton = 'left' | 'right';

/** Turns the taps on a trackpad into clicks, and a tap followed by a move into a drag. */
export class TrackpadButtons {
  private state: 'idle' | 'tapped' | 'clickPending' | 'dragging' = 'idle';
  private clickTimer: ReturnType<typeof setTimeout> | undefined;

  /** Without `phase`, `sendButton` sends a whole click. */
  constructor(
    private readonly sendButton: (
      button: PointerButton,
      phase?: KeyPhase,
    ) => void,
  ) {}

  handleTouch(): void {
    clearTimeout(this.clickTimer);
  }

  handleMove(): void {
    if (this.state === 'clickPending') {
      this.state = 'dragging';
      this.sendButton('left', 'down');
    }
  }

  /** Precedes the `handleRelease` of a touch that was a tap. */
  handleTap(fingerCount: number): void {
    if (this.state === 'idle' && fingerCount === 1) {
      this.state = 'tapped';
    } else {
      this.finishButton();
      this.sendButton(fingerCount === 1 ? 'left' : 'right');
    }
  }

  handleRelease(): void {
    if (this.state === 'tapped') {
      // An immediate click would make the computer read the drag that may follow as a double click.
      this.state = 'clickPending';
      this.clickTimer = setTimeout(
        () => this.finishButton(),
        TAP_DRAG_WINDOW_MS,
      );
    } else {
      this.finishButton();
    }
  }

  /** Sends the pending click, or ends the drag. */
  private finishButton(): void {
    if (this.state !== 'idle') {
      this.sendButton('left', this.state === 'dragging' ? 'up' : undefined);
    }
    this.state = 'idle';
  }
}
