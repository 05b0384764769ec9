import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

type Target = Locator | Point;
type Stroke = [start: Point, end: Point];

const STEP_COUNT = 12;
const LONG_PRESS_MS = 700;
/** Velocity trackers discard the samples before a pause of more than 40 ms. */
const VELOCITY_RESET_MS = 60;

async function getCenter(target: Target): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`${target} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Multi-step touch gestures, which Playwright has only through the DevTools protocol. */
export class Touchscreen {
  constructor(private readonly page: Page) {}

  /** `beforeRelease` runs while the finger is still down. */
  async swipe(
    target: Target,
    { x = 0, y = 0 }: Partial<Point>,
    beforeRelease?: () => Promise<void>,
  ): Promise<void> {
    const start = await getCenter(target);
    await this.performStrokes([[start, { x: start.x + x, y: start.y + y }]], 0, beforeRelease);
  }

  /** Holds before it moves and before it releases, as a reorder gesture needs. */
  async drag(from: Target, to: Target): Promise<void> {
    // Scrolling to one target moves the other, and a sortable list ignores drags until it has been measured.
    await getCenter(to);
    await getCenter(from);
    await this.waitInPage(LONG_PRESS_MS);
    await this.performStrokes([[await getCenter(from), await getCenter(to)]], LONG_PRESS_MS);
  }

  async longPress(target: Target): Promise<void> {
    await this.drag(target, target);
  }

  /** Sends all events without waiting for the page, so that a slow machine does not separate the taps. */
  async doubleTap(target: Target): Promise<void> {
    const point = await getCenter(target);
    const session = await this.page.context().newCDPSession(this.page);
    await Promise.all(
      (['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const).map(type =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints: type === 'touchStart' ? [point] : [] }),
      ),
    );
    await session.detach();
  }

  /** A `scale` above 1 zooms in. */
  async pinch(target: Target, scale: number): Promise<void> {
    const { x, y } = await getCenter(target);
    const startRadius = 140 / Math.max(scale, 1);
    const strokes = [-startRadius, startRadius].map((offset): Stroke => [
      { x: x + offset, y },
      { x: x + offset * scale, y },
    ]);
    await this.performStrokes(strokes, 0);
  }

  private async performStrokes(
    strokes: Stroke[],
    holdMs: number,
    beforeRelease?: () => Promise<void>,
  ): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    const getTouchPoints = (progress: number): Point[] =>
      strokes.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      }));

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
    await this.waitInPage(holdMs);
    for (let step = 1; step <= STEP_COUNT; step++) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: getTouchPoints(step / STEP_COUNT),
      });
      // A velocity would depend on the machine's load, so only the distance of a stroke counts.
      await this.waitInPage(step >= STEP_COUNT - 1 ? VELOCITY_RESET_MS : 0);
    }
    await this.waitInPage(holdMs);
    await beforeRelease?.();
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  // The page's own timers keep their order on a slow machine, so a long-press timer always fires first.
  private async waitInPage(durationMs: number): Promise<void> {
    await this.page.evaluate(
      delay => new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), delay)),
      durationMs,
    );
  }
}
