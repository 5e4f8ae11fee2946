import type { Page, Route } from '@playwright/test';
import { button } from './fixtures.ts';
import { lineOf } from './requestLines.ts';
import { expectShown } from './steps.ts';

/** Handles the page's API requests, each written as `'POST /entries'`. Resolves to the way to stop. */
async function intercept(page: Page, handle: (route: Route, request: string) => Promise<void>) {
  let isOver = false;
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    route => (isOver ? route.fallback() : handle(route, lineOf(route.request()))),
  );
  return () => void (isOver = true);
}

/** The API is out of reach, while the app's files still load, as an installed app's do. */
export function cutConnection(page: Page) {
  return intercept(page, route => route.abort());
}

/** The server carries `lost` out, and the connection drops before its reply. */
export function dropConnectionAfter(page: Page, lost: string) {
  let hasDropped = false;
  return intercept(page, async (route, request) => {
    if (request === lost && !hasDropped) {
      hasDropped = true;
      await route.fetch();
    }
    await (hasDropped ? route.abort() : route.fallback());
  });
}

/** Requests that start with `slow` stay on their way until they are let through. */
export async function holdRequests(page: Page, slow: string) {
  let letThrough!: () => void;
  const released = new Promise<void>(resolve => (letThrough = resolve));
  await intercept(page, async (route, request) => {
    await (request.startsWith(slow) && released);
    await route.fallback();
  });
  return letThrough;
}

/** Requests that start with `refused` get a 503 in the server's own form. */
export function answerUnavailable(page: Page, server: { now(): number }, refused: string) {
  return intercept(page, (route, request) =>
    request.startsWith(refused)
      ? route.fulfill({
          status: 503,
          headers: { 'X-Server-Time': new Date(server.now()).toISOString() },
          json: { code: 'unavailable', message: 'Photos are unavailable just now.' },
        })
      : route.fallback(),
  );
}

/** Presses a button whose request arrives and gets no reply. Resolves to the way to reconnect. */
export async function pressAndStayCutOff(page: Page, label: string, request: string) {
  const reconnect = await dropConnectionAfter(page, request);
  await button(page, label).click();
  await expectShown(page, /^No connection/);
  return reconnect;
}

/** The same, with the connection then back. */
export async function pressAndLoseReply(page: Page, label: string, request: string) {
  (await pressAndStayCutOff(page, label, request))();
}
