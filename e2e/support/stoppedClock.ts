import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures.ts';

/** Runs out the page's short timers and lets no other fire, however slow the machine is. */
export async function stopClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
}

/** Waits for `locator` under a stopped clock, which creeps on because the cache tells screens by timer. */
export async function creepUntilVisible(locator: Locator) {
  await expect(async () => {
    await locator.page().clock.runFor(1);
    expect(await locator.isVisible()).toBe(true);
  }).toPass({ intervals: [100], timeout: 15_000 });
}

/**
 * Two mouse clicks at one point of `target`, the second a fifth of a second, by the page's clock,
 * after `replacement` has appeared. A locator's click would wait for the shield.
 */
export async function doubleTapAcross(
  target: Locator,
  replacement: Locator,
  afterFirstTap?: () => unknown,
) {
  const page = target.page();
  await target.click({ trial: true });
  await stopClock(page);
  const { x, y, width, height } = (await target.boundingBox())!;
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await tap();
  await afterFirstTap?.();
  await creepUntilVisible(replacement);
  await page.clock.runFor(200);
  await tap();
  await page.clock.resume();
}
