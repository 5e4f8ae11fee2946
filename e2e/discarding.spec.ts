import type { Page } from '@playwright/test';
import { joinNew, publishJanuary } from '../backend/src/testing/challenges.ts';
import { button, expect, field, shown } from './support/fixtures.ts';
import { groupWithPost } from './support/groups.ts';
import { cutConnection, dropConnectionAfter, holdRequests } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { confirm, expectShown, untilWritten } from './support/steps.ts';

async function discard(page: Page) {
  await button(page, 'Discard').click();
  await confirm(page, 'Discard');
}

const untilDeleted = (page: Page) =>
  page.waitForResponse(reply => reply.request().method() === 'DELETE');

test('a post discarded while its request is on its way goes at once, and is not left published', async ({
  server,
  phoneAt,
}) => {
  const { ana, group } = await groupWithPost(server);
  const page = await phoneAt(ana, `groups/group/${group.id}`);
  const letThrough = await holdRequests(page, `POST /groups/${group.id}/posts`);
  await button(page, 'New post').click();
  await field(page, 'Title').fill('Regretted');
  await field(page, 'Description').fill('Too much said');
  await Promise.all([
    page.waitForRequest(request => request.method() === 'POST'),
    button(page, 'Publish').click(),
  ]);
  await discard(page);
  await expect(shown(page, 'Regretted')).toBeHidden();
  await Promise.all([untilDeleted(page), letThrough()]);
  await expect(shown(page, 'Regretted')).toBeHidden();
  expect((await ana.ok(`GET /groups/${group.id}/posts`)).items).toMatchObject([
    { title: 'First run' },
  ]);
});

test('a cup discarded after a lost reply is taken back, also after a restart', async ({
  server,
  phoneAt,
}) => {
  const ana = await server.member();
  const page = await phoneAt(ana, 'home');
  const storedCups = async () => (await ana.ok('GET /hydration/logs')).items.length;
  await button(page, /^Water today/).click();
  const reconnect = await dropConnectionAfter(page, 'POST /hydration/logs');
  await button(page, '+1 cup').click();
  await expect.poll(storedCups).toBe(1);
  await button(page, 'Back').click();
  await button(page, 'View').click();
  await discard(page);
  await expectShown(page, 'Everything is sent');
  await untilWritten(page);
  await page.goto('about:blank');
  reconnect();
  await page.goto('/app/');
  await expect.poll(storedCups).toBe(0);
});

test('an entry discarded after a lost reply is withdrawn', async ({ server, phoneAt }) => {
  const { challenge } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  const points = async () => (await ana.ok('GET /account')).points;
  const page = await phoneAt(ana, 'home');
  await button(page, 'Log Meal').click();
  await page.getByRole('radio', { name: /^Weigh-in/ }).click();
  const reconnect = await dropConnectionAfter(page, 'POST /entries');
  await button(page, 'Submit').click();
  await button(page, 'View').click();
  await discard(page);
  await expectShown(page, 'Everything is sent');
  await expect.poll(points).toBe(50);
  reconnect();
  await expect.poll(points).toBe(0);
});

test('a chat message discarded after its echo was lost is deleted', async ({ server, phone }) => {
  const { creator, challenge, path } = await publishJanuary(server, { visibility: 'private' });
  const page = await phone(creator);
  await page.routeWebSocket(/\/ws/, socket => socket.connectToServer().onMessage(() => {}));
  await page.goto(`/app/chat/${challenge.id}`);
  await expectShown(page, 'No messages yet');
  await field(page, 'Message').fill('Regretted');
  await page.waitForLoadState('networkidle');
  const reconnect = await cutConnection(page);
  await button(page, 'Send').click();
  const storedTexts = async () =>
    (await creator.ok(`GET ${path}/messages`)).items.map(({ text }) => text);
  await expect.poll(storedTexts).toEqual(['Regretted']);
  await button(page, 'Discard').click();
  reconnect();
  await expect.poll(storedTexts).not.toContain('Regretted');
});
