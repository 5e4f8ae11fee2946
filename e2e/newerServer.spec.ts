import type { Page } from '@playwright/test';
import { joinNew, log, publishJanuary } from '../backend/src/testing/challenges.ts';
import { button, expect, shown, tab, test } from './support/fixtures.ts';
import { expectShown, submitWithPhoto, untilWritten } from './support/steps.ts';

// The test itself fetches the replies that it rewrites.
const REWRITING = { ignoreHTTPSErrors: true };
const isApi = ({ pathname }: URL) => !pathname.startsWith('/app');

/** From the next load on, lists each time that the page says that it is cut off. */
async function watchForNoConnection(page: Page) {
  const sightings: string[] = [];
  await page.exposeFunction('sighted', (text: string) => sightings.push(text));
  await page.addInitScript(`
    new MutationObserver(() => /No connection|Offline/.exec(document.body?.textContent)?.forEach(sighted))
      .observe(document, { subtree: true, childList: true, characterData: true })`);
  return sightings;
}

function withNewWords(key: string, value: unknown) {
  const additions = {
    badges: { code: 'streak_30', title: '30 days', earnedAt: '' },
    flags: 'from_the_future',
  };
  if (Array.isArray(value)) {
    return key in additions ? [additions[key], ...value] : value;
  }
  if (key === 'outcome') {
    return 'from_the_future';
  }
  return value instanceof Object ? { ...value, newField: 1 } : value;
}

test('unknown flags, badges, fields, outcomes and refusals lose nothing, and are no lost connection', async ({
  server,
  phone,
}) => {
  const { creator, challenge, path } = await publishJanuary(server, { visibility: 'private' });
  await log(await joinNew(server, challenge, 'Ana'), challenge, 'Meal');
  await log(creator, challenge, 'Weigh-in');
  server.travelTo('2027-01-10T12:00:00Z');
  const page = await phone(creator, REWRITING);
  const sightings = await watchForNoConnection(page);
  await page.route(
    ({ pathname }) => /^\/(home|account|reviews)$/.test(pathname),
    async route => {
      const response = await route.fetch();
      await route.fulfill({ response, json: JSON.parse(await response.text(), withNewWords) });
    },
  );
  const answer = (status: number, json: object) => route =>
    route.fulfill({
      status,
      json,
      headers: { 'X-Server-Time': new Date(server.now()).toISOString() },
    });
  await page.route(
    '/entries',
    answer(409, { code: 'on_a_break', message: 'This challenge is on a break.' }),
    { times: 1 },
  );
  await page.route('/groups', answer(200, { groups: 'in a new form' }));
  await page.reload();
  await expectShown(page, 'First entry', '1 to review');

  await button(page, /^1 to review/).click();
  await button(page, 'Proof: Ana, Meal, Fri 1 Jan, Overdue').click();
  await button(page, 'Approve').click();
  await expectShown(page, /cannot tell what became of 1 decision/);
  await button(page, 'Back').click();

  await tab(page, 'Groups').click();
  await expectShown(page, /could not read the server’s answer/);
  await tab(page, 'Home').click();

  await button(page, 'Log Meal').click();
  await submitWithPhoto(page, 1);
  await button(page, 'View').click();
  await expectShown(page, 'Not sent', 'This challenge is on a break.');
  await button(page, 'Retry').click();
  await expectShown(page, 'Everything is sent');
  expect((await creator.ok(`GET ${path}/entries`)).items).toHaveLength(2);
  expect(sightings).toEqual([]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a screen that keeps its old copy, because the reply cannot be read, says so', async ({
  server,
  phone,
}) => {
  const page = await phone(await server.member('Ana'), REWRITING);
  await expectShown(page, 'Join your first challenge');
  await untilWritten(page);
  const sightings = await watchForNoConnection(page);
  await page.route('/home', async route =>
    route.fulfill({ response: await route.fetch(), json: { home: 'in a new form' } }),
  );
  await page.reload();
  await expectShown(page, /^Please update the app.*out of date/, 'Join your first challenge');
  await page.unrouteAll({ behavior: 'wait' });
  await tab(page, 'Profile').click();
  await tab(page, 'Home').click();
  await expect(shown(page, /^Please update the app/)).toBeHidden();
  expect(sightings).toEqual([]);
});

test('an app that is too old asks to be updated, goes on logging, and sends it all once it is served', async ({
  server,
  phone,
  travelTo,
}) => {
  const { challenge, path } = await publishJanuary(server);
  const ana = await joinNew(server, challenge, 'Ana');
  const page = await phone(ana);
  const sightings = await watchForNoConnection(page);
  await page.reload();
  await expectShown(page, 'Log Meal');
  await page.route(isApi, route => {
    const headers = route.request().headers();
    expect(headers['x-app-version']).toMatch(/^\d+\.\d+\.\d+$/);
    return route.continue({ headers: { ...headers, 'x-app-version': '0.0.9' } });
  });

  await button(page, 'Log Meal').click();
  await expectShown(page, /^Please update the app/);
  await submitWithPhoto(page, 1);
  await travelTo('2027-01-20T12:00:00Z');
  await page.reload();
  await expectShown(
    page,
    /^Please update the app/,
    '1 item queued until the app is updated',
    'Hello, Ana',
  );
  await tab(page, 'Groups').click();
  await expectShown(page, 'This version of the app is too old. Please update it.');
  expect(sightings).toEqual([]);

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect
    .poll(async () => (await ana.ok(`GET ${path}/entries`)).items)
    .toMatchObject([{ dayDate: '2027-01-01', photoKey: expect.any(String) }]);
  await expect(shown(page, /^Please update the app/)).toBeHidden();
});
