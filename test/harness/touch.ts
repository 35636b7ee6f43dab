import type { CDPSession, Locator, Page } from '@playwright/test';
import type { Point } from '../../src/types/deck';

export async function getBounds(locator: Locator) {
  await locator.waitFor();
  const bounds = await locator.boundingBox();
  if (!bounds) {
    throw new Error(`${locator} has no bounding box`);
  }
  return bounds;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** One finger that is on the screen. */
class Finger {
  constructor(
    private readonly devTools: CDPSession,
    private readonly activePoints: Map<number, Point>,
    private readonly id: number,
  ) {}

  async moveTo(point: Point) {
    const type = this.activePoints.has(this.id) ? 'touchMove' : 'touchStart';
    this.activePoints.set(this.id, point);
    await this.devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...this.activePoints].map(([id, { x, y }]) => ({
        id,
        x,
        y,
      })),
    });
  }

  /** Moves along a straight line, in `eventCount` equal parts. */
  async moveBy({ x = 0, y = 0 }: Partial<Point>, eventCount = 10) {
    const start = this.getPoint();
    for (let eventIndex = 1; eventIndex <= eventCount; eventIndex++) {
      const ratio = eventIndex / eventCount;
      await this.moveTo({ x: start.x + x * ratio, y: start.y + y * ratio });
    }
  }

  async lift() {
    const touchPoints = [{ id: this.id, ...this.getPoint() }];
    this.activePoints.delete(this.id);
    await this.devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints,
    });
  }

  private getPoint() {
    const point = this.activePoints.get(this.id);
    if (!point) {
      throw new Error(`finger ${this.id} is not on the screen`);
    }
    return point;
  }
}

/** Multi-touch input, which passes through the browser's own hit testing and pointer events. */
export class Touchscreen {
  private readonly activePoints = new Map<number, Point>();
  private fingerCount = 0;

  private constructor(private readonly devTools: CDPSession) {}

  static async open(page: Page) {
    return new Touchscreen(await page.context().newCDPSession(page));
  }

  /** Puts a new finger on a point, or on the center of an element. */
  async press(target: Locator | Point) {
    const point = 'x' in target ? target : await getCenter(target);
    this.fingerCount += 1;
    const finger = new Finger(
      this.devTools,
      this.activePoints,
      this.fingerCount,
    );
    await finger.moveTo(point);
    return finger;
  }

  async tap(target: Locator | Point) {
    await (await this.press(target)).lift();
  }

  async drag(
    target: Locator | Point,
    offset: Partial<Point>,
    eventCount?: number,
  ) {
    const finger = await this.press(target);
    await finger.moveBy(offset, eventCount);
    await finger.lift();
  }
}
