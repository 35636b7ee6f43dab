import type { Action } from '../../types/action';
import type { Point } from '../../types/deck';
import { clamp } from '../number';

/** The distance, in dp, of one step of a pad with a shortcut for each direction. */
const PAD_STEP_LENGTH = 24;
export const SCROLL_GAIN = 2;

const TAP_SLOP = 5;
const MAX_TAP_DURATION_MS = 250;
const MIN_POINTER_GAIN = 1;
const MAX_POINTER_GAIN = 6;
/** The pointer gain that each dp per millisecond adds. */
const POINTER_ACCELERATION = 3.5;
/** Events that arrive together would otherwise appear infinitely fast. */
const MIN_EVENT_INTERVAL_MS = 4;

export type PadKind = 'trackpad' | 'scroll' | 'steps';

export interface PadDrag {
  /** The centroid of the fingers. */
  point: Point;
  startedAtMs: number;
  movedAtMs: number;
  /** The greatest number of fingers that were down at once. */
  fingerCount: number;
  hasMoved: boolean;
  /** The fractions of a point or step that have not been sent. */
  remainder: Point;
  /** The whole points or steps of the latest move. */
  output: Point;
}

/** The movement of one frame. */
export interface PadBatch extends Point {
  /** Whether two fingers made it, which scrolls on a trackpad. */
  isMultiTouch: boolean;
}

export function getPadKind(action: Action | undefined): PadKind {
  if (action?.kind === 'pointer') {
    return 'trackpad';
  }
  return action?.kind === 'scroll' ? 'scroll' : 'steps';
}

export function startPadDrag(
  point: Point,
  fingerCount: number,
  timeMs: number,
): PadDrag {
  'worklet';
  return {
    point,
    startedAtMs: timeMs,
    movedAtMs: timeMs,
    fingerCount,
    hasMoved: false,
    remainder: { x: 0, y: 0 },
    output: { x: 0, y: 0 },
  };
}

/** A finger that lands or lifts displaces the centroid, which must not count as movement. */
export function changePadFingers(
  drag: PadDrag,
  point: Point,
  fingerCount: number,
): PadDrag {
  'worklet';
  return {
    ...drag,
    point,
    fingerCount: Math.max(drag.fingerCount, fingerCount),
  };
}

/** Scrolling has a negative gain, so the content follows the finger. `speed` is in dp per millisecond. */
function calculateGain(
  kind: PadKind,
  fingerCount: number,
  speed: number,
): number {
  'worklet';
  if (kind === 'steps') {
    return 1 / PAD_STEP_LENGTH;
  }
  if (kind === 'scroll' || fingerCount > 1) {
    return -SCROLL_GAIN;
  }
  return clamp(
    MIN_POINTER_GAIN + speed * POINTER_ACCELERATION,
    MIN_POINTER_GAIN,
    MAX_POINTER_GAIN,
  );
}

export function movePadDrag(
  drag: PadDrag,
  kind: PadKind,
  point: Point,
  timeMs: number,
): PadDrag {
  'worklet';
  const dx = point.x - drag.point.x;
  const dy = point.y - drag.point.y;
  const distance = Math.hypot(dx, dy);
  if (!drag.hasMoved && distance < TAP_SLOP) {
    return drag;
  }
  const intervalMs = Math.max(timeMs - drag.movedAtMs, MIN_EVENT_INTERVAL_MS);
  const gain = calculateGain(kind, drag.fingerCount, distance / intervalMs);
  const x = drag.remainder.x + dx * gain;
  const y = drag.remainder.y + dy * gain;
  const output = { x: Math.trunc(x), y: Math.trunc(y) };
  // A step on one axis discards the drift on the other, so a swipe sends one shortcut only.
  const remainder = {
    x: kind === 'steps' && output.x === 0 && output.y !== 0 ? 0 : x - output.x,
    y: kind === 'steps' && output.y === 0 && output.x !== 0 ? 0 : y - output.y,
  };
  return {
    ...drag,
    point,
    movedAtMs: timeMs,
    hasMoved: true,
    remainder,
    output,
  };
}

export function isPadTap(drag: PadDrag, endedAtMs: number): boolean {
  'worklet';
  return !drag.hasMoved && endedAtMs - drag.startedAtMs <= MAX_TAP_DURATION_MS;
}

export function mergePadBatches(earlier: PadBatch, later: PadBatch): PadBatch {
  'worklet';
  return { ...later, x: earlier.x + later.x, y: earlier.y + later.y };
}
