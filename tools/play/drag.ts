import type { Locator, Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

export type Point = { x: number; y: number };

export type Pointer = {
  press(point: Point): Promise<unknown>;
  move(point: Point): Promise<unknown>;
  release(): Promise<unknown>;
};

const MOVE_COUNT = 10;
/** Without this delay Chromium detects a fling and suppresses the next tap. */
const RELEASE_DELAY_MS = 150;

export async function createMousePointer({ mouse }: Page): Promise<Pointer> {
  return {
    async press({ x, y }) {
      await mouse.move(x, y);
      await mouse.down();
    },
    move: ({ x, y }) => mouse.move(x, y),
    release: () => mouse.up(),
  };
}

/** Uses the DevTools protocol, because Playwright's touchscreen can only tap. */
export async function createTouchPointer(page: Page): Promise<Pointer> {
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: point => dispatchTouch('touchStart', [point]),
    move: point => dispatchTouch('touchMove', [point]),
    release: () => dispatchTouch('touchEnd', []),
  };
}

export async function getCenter(locator: Locator): Promise<Point> {
  // Also waits until the element's animation has ended.
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragPointer(pointer: Pointer, start: Point, end: Point) {
  await pointer.press(start);
  for (let moveNumber = 1; moveNumber <= MOVE_COUNT; moveNumber++) {
    const progress = moveNumber / MOVE_COUNT;
    await pointer.move({
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    });
  }
  await setTimeout(RELEASE_DELAY_MS);
  await pointer.release();
}
