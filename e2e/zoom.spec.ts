import type { Locator, Page } from '@playwright/test';
import { joinNew, log, publishJanuary } from '../backend/src/testing/challenges.ts';
import type { TestServer } from '../backend/src/testing/testServer.ts';
import { button, expect, test } from './support/fixtures.ts';
import { openChallenge } from './support/steps.ts';

type Point = [x: number, y: number];
type Stroke = [from: Point, to: Point];

const STEPS = 20;
const WHOLE = { scale: 1, x: 0, y: 0 };

/** A finger for each stroke. Playwright's own touchscreen can only tap. */
async function touch(page: Page, ...strokes: Stroke[]) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step += 1) {
    const between = (from: number, to: number) => from + ((to - from) * step) / STEPS;
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(([from, to], id) => ({
        id,
        x: between(from[0], to[0]),
        y: between(from[1], to[1]),
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Moves two fingers from one distance apart to another. */
function pinch(page: Page, from: number, to: number) {
  const finger = (side: number): Stroke => [
    [195 + (side * from) / 2, 250],
    [195 + (side * to) / 2, 250],
  ];
  return touch(page, finger(-1), finger(1));
}

async function dragMouse(page: Page, from: Point, to: Point) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: STEPS });
  await page.mouse.up();
}

const positionOf = (photo: Locator) =>
  photo.evaluate(element => {
    const { a, e, f } = new DOMMatrix(getComputedStyle(element).transform);
    return { scale: a, x: e, y: f };
  });

/** Within 5 pixels: a gesture spends its first step on being recognised. */
const about = (pixels: number) => expect.closeTo(pixels, -1);

async function logProof(server: TestServer) {
  const { creator, challenge } = await publishJanuary(server);
  const ana = await joinNew(server, challenge, 'Ana');
  await log(ana, challenge, 'Meal');
  return { creator, challenge, ana };
}

test('two fingers zoom an opened photo up to five times, and one drags it as far as its edge', async ({
  server,
  phone,
}) => {
  const { challenge, ana } = await logProof(server);
  const page = await phone(ana, { hasTouch: true, isMobile: true });
  await openChallenge(page, challenge, 'Progress');
  await button(page, /^Open photo/).click();
  const photo = page.getByRole('dialog').getByRole('img', { name: /^Photo of/ });
  await expect(photo.locator('img')).toBeVisible();
  const position = () => positionOf(photo);

  await pinch(page, 100, 300);
  await expect.poll(async () => (await position()).scale).toBeGreaterThan(1.5);
  expect((await position()).scale).toBeLessThanOrEqual(3);
  await pinch(page, 20, 380);
  await expect.poll(position).toMatchObject({ scale: 5 });
  expect(await page.evaluate(() => visualViewport!.scale)).toBe(1);

  const { x, y } = await position();
  await touch(page, [
    [200, 300],
    [140, 340],
  ]);
  await expect.poll(position).toEqual({ scale: 5, x: about(x - 60), y: about(y + 40) });
  for (let drags = 0; drags < 4; drags += 1) {
    await touch(page, [
      [40, 300],
      [360, 300],
    ]);
  }
  await expect.poll(position).toMatchObject({ x: 2 * page.viewportSize()!.width });

  await pinch(page, 380, 20);
  await expect.poll(position).toEqual(WHOLE);
  await button(page, 'Zoom in').tap();
  await expect.poll(position).toEqual({ ...WHOLE, scale: 2.5 });
  await button(page, 'Close').tap();
  await expect(photo).toBeHidden();
});

test('a reviewer zooms with the button and drags with the mouse', async ({ server, phone }) => {
  const page = await phone((await logProof(server)).creator);
  await page.goto('/app/review');
  await button(page, /^Proof: /).click();
  await expect(button(page, 'Approve')).toBeEnabled();
  const photo = page.getByRole('img', { name: "Ana's proof" });
  const { width } = (await photo.boundingBox())!;
  const position = () => positionOf(photo);

  await dragMouse(page, [200, 250], [260, 210]);
  expect(await position()).toEqual(WHOLE);
  await button(page, 'Zoom in').click();
  await dragMouse(page, [200, 250], [260, 210]);
  await expect.poll(position).toEqual({ scale: 2.5, x: about(60), y: about(-40) });
  await dragMouse(page, [20, 250], [380, 250]);
  await expect.poll(position).toMatchObject({ x: 0.75 * width });
  await button(page, 'Zoom out').click();
  await expect.poll(position).toEqual(WHOLE);
});
