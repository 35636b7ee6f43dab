import { BOUNDED_SWEEP_DEGREES, ENDLESS_STEP_DEGREES } from './knobDrag';

const TICK_LENGTH_RATIO = 0.14;

/** Returns an SVG path for each tick of a dial, clockwise from its first. The origin is the dial's center. */
export function createTickPaths(radius: number, isBounded: boolean): string[] {
  const tickCount = isBounded
    ? BOUNDED_SWEEP_DEGREES / ENDLESS_STEP_DEGREES + 1
    : 360 / ENDLESS_STEP_DEGREES;
  const startDegrees = isBounded ? -BOUNDED_SWEEP_DEGREES / 2 : 0;
  return Array.from({ length: tickCount }, (_, tickIndex) => {
    const radians =
      ((startDegrees + tickIndex * ENDLESS_STEP_DEGREES) * Math.PI) / 180;
    const [inner, outer] = [radius * (1 - TICK_LENGTH_RATIO), radius].map(
      distance =>
        [Math.sin(radians), -Math.cos(radians)]
          .map(component => (component * distance).toFixed(2))
          .join(' '),
    );
    return `M${inner}L${outer}`;
  });
}

/** Joins `tickCount` ticks from `firstIndex`, counterclockwise if negative. Indexes wrap around the dial. */
export function joinTickPaths(
  tickPaths: string[],
  firstIndex: number,
  tickCount: number,
): string {
  'worklet';
  const { length } = tickPaths;
  // A path without any command would leave the previous one on screen.
  let path = 'M0 0';
  for (let offset = 0; offset < Math.abs(tickCount); offset++) {
    const tickIndex = firstIndex + offset * Math.sign(tickCount);
    path += tickPaths[((tickIndex % length) + length) % length];
  }
  return path;
}

/** Joins the ticks of a bounded dial up to `ratio` (0 to 1) of its range. None is lit at the minimum. */
export function joinValueTicks(tickPaths: string[], ratio: number): string {
  'worklet';
  const tickCount =
    ratio > 0 ? Math.round(ratio * (tickPaths.length - 1)) + 1 : 0;
  return joinTickPaths(tickPaths, 0, tickCount);
}

/** Returns the clockwise angle from the top of a bounded dial to `ratio` (0 to 1) of its range. */
export function calculateValueDegrees(ratio: number): number {
  'worklet';
  return (ratio - 0.5) * BOUNDED_SWEEP_DEGREES;
}
