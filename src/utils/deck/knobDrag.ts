import type { Point } from '../../types/deck';
import { clamp } from '../number';
import { calculateFineGain } from './steps';

export const ENDLESS_STEP_DEGREES = 10;
export const BOUNDED_SWEEP_DEGREES = 270;
/** The rotation for each dp of a straight drag. */
const DEGREES_PER_DP = 1;

const MIN_STEP_DEGREES = 1;
const MAX_STEP_DEGREES = 45;
/** The movement, in dp, whose direction selects a circular or a straight drag. */
const DECISION_DISTANCE = 5;
/** Within this fraction of the knob's radius, the finger's angle is too unstable to use. */
const CENTER_RATIO = 0.35;
/** A path is straight if its chord exceeds this fraction of its length. An arc of one radian has 0.96. */
const MIN_STRAIGHTNESS = 0.985;
/** No straight line sweeps more than 180° around the center. */
const MIN_CIRCLE_DEGREES = 190;

const UP: Point = { x: 0, y: -1 };
const RIGHT: Point = { x: 1, y: 0 };

/** One finger's drag on a knob. Points are relative to the knob's center. */
interface KnobDrag {
  mode: 'undecided' | 'circular' | 'straight';
  start: Point;
  point: Point;
  /** The unit vector along which a straight drag turns the knob clockwise. */
  axis: Point;
  pathLength: number;
  /** The angle that the finger has swept around the center. */
  sweptDegrees: number;
  /** The knob's clockwise rotation since touch-down. */
  rotationDegrees: number;
}

export function calculateStepDegrees(stepCount: number | null): number {
  return stepCount === null
    ? ENDLESS_STEP_DEGREES
    : clamp(
        BOUNDED_SWEEP_DEGREES / stepCount,
        MIN_STEP_DEGREES,
        MAX_STEP_DEGREES,
      );
}

export function startKnobDrag(point: Point): KnobDrag {
  'worklet';
  return {
    mode: 'undecided',
    start: point,
    point,
    axis: UP,
    pathLength: 0,
    sweptDegrees: 0,
    rotationDegrees: 0,
  };
}

/** Returns the clockwise angle from `from` to `to`. Near the center it is limited by the distance moved. */
function measureSweep(from: Point, to: Point, radius: number): number {
  'worklet';
  const radians = Math.atan2(
    from.x * to.y - from.y * to.x,
    from.x * to.x + from.y * to.y,
  );
  const centerDistance = Math.hypot(from.x + to.x, from.y + to.y) / 2;
  const damping = Math.min(centerDistance / (radius * CENTER_RATIO), 1) ** 2;
  return (radians * damping * 180) / Math.PI;
}

/** A drag that starts along the rim is circular. One from the center, or across the rim, is straight. */
function selectInitialMode(
  drag: KnobDrag,
  point: Point,
  radius: number,
): KnobDrag {
  'worklet';
  const { start } = drag;
  const dx = point.x - start.x;
  const dy = point.y - start.y;
  const isOnRim = Math.hypot(start.x, start.y) > radius * CENTER_RATIO;
  const isTangential =
    Math.abs(start.x * dy - start.y * dx) >
    Math.abs(start.x * dx + start.y * dy);
  return {
    ...drag,
    mode: isOnRim && isTangential ? 'circular' : 'straight',
    axis: Math.abs(dx) > Math.abs(dy) ? RIGHT : UP,
  };
}

/** Corrects the initial mode once the path's shape is evident. The direction of rotation is kept. */
function correctMode(drag: KnobDrag, previousPathLength: number): KnobDrag {
  'worklet';
  const { mode, start, point, pathLength, sweptDegrees } = drag;
  if (mode === 'straight') {
    return Math.abs(sweptDegrees) > MIN_CIRCLE_DEGREES
      ? { ...drag, mode: 'circular' }
      : drag;
  }
  const reviewLength = Math.hypot(start.x, start.y);
  const chordLength = Math.hypot(point.x - start.x, point.y - start.y);
  const isUnderReview =
    previousPathLength > 0 &&
    previousPathLength < reviewLength &&
    pathLength >= reviewLength;
  if (!isUnderReview || chordLength < pathLength * MIN_STRAIGHTNESS) {
    return drag;
  }
  const scale = (sweptDegrees < 0 ? -1 : 1) / chordLength;
  const axis = {
    x: (point.x - start.x) * scale,
    y: (point.y - start.y) * scale,
  };
  return { ...drag, mode: 'straight', axis };
}

function measureStraightRotation(
  { axis, point: from }: KnobDrag,
  to: Point,
  radius: number,
): number {
  'worklet';
  const distance = (to.x - from.x) * axis.x + (to.y - from.y) * axis.y;
  const sideOffset = to.x * axis.y - to.y * axis.x;
  return distance * calculateFineGain(sideOffset, radius) * DEGREES_PER_DP;
}

/** Moves the finger to `point`. In both modes, a finger farther from the center turns the knob less. */
export function moveKnobDrag(
  previous: KnobDrag,
  point: Point,
  radius: number,
): KnobDrag {
  'worklet';
  const distance = Math.hypot(
    point.x - previous.point.x,
    point.y - previous.point.y,
  );
  const isUndecided = previous.mode === 'undecided';
  if (isUndecided && distance < DECISION_DISTANCE) {
    return previous;
  }
  const drag = isUndecided
    ? selectInitialMode(previous, point, radius)
    : previous;
  const sweep = measureSweep(drag.point, point, radius);
  const rotation =
    drag.mode === 'circular'
      ? sweep
      : measureStraightRotation(drag, point, radius);
  return correctMode(
    {
      ...drag,
      point,
      pathLength: drag.pathLength + distance,
      sweptDegrees: drag.sweptDegrees + sweep,
      rotationDegrees: drag.rotationDegrees + rotation,
    },
    drag.pathLength,
  );
}
