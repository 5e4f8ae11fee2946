import type { Page } from '@playwright/test';
import { joinNew, log, publishJanuary } from '../backend/src/testing/challenges.ts';
import { PASSWORD, type TestServer } from '../backend/src/testing/testServer.ts';
import { button, expect, field, shown, tab } from './support/fixtures.ts';
import { groupWithPost } from './support/groups.ts';
import { answerUnavailable, cutConnection, holdRequests } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { confirm, expectShown, submitWithPhoto, untilWritten } from './support/steps.ts';
import { creepUntilVisible, stopClock } from './support/stoppedClock.ts';

async function restartOffline(page: Page, link: string) {
  const reconnect = await cutConnection(page);
  await untilWritten(page);
  await page.goto(`/app/${link}`);
  await expectShown(page, 'Offline');
  return async () => {
    reconnect();
    await page.clock.fastForward(30_000);
  };
}

test('a photo that gets 503 lets an entry and a cup pass, says why it waits, and can be discarded', async ({
  server,
  phoneAt,
}) => {
  const { challenge, path } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  const page = await phoneAt(ana, 'home');
  const recover = await answerUnavailable(page, server, 'POST /media');
  await button(page, 'Log Meal').click();
  await submitWithPhoto(page, 1);
  await button(page, 'Log Weigh-in').click();
  await button(page, 'Submit').click();
  await expectShown(page, '50 points so far');
  await button(page, /^Water today/).click();
  await button(page, '+1 cup').click();
  await expect.poll(async () => (await ana.ok('GET /hydration/logs')).items).toHaveLength(1);

  await button(page, 'Back').click();
  await expectShown(page, '1 item queued until the server is ready');
  await button(page, 'View').click();
  await expectShown(page, /^Waiting to be tried again.*Photos are unavailable just now/);
  await button(page, 'Discard').click();
  await confirm(page, 'Discard');
  await expectShown(page, 'Everything is sent');
  recover();
  await page.reload();
  await expectShown(page, 'Everything is sent');
  expect((await ana.ok(`GET ${path}/entries`)).items).toMatchObject([{ photoKey: null }]);
});

test('a challenge just joined can be opened and logged after a restart offline', async ({
  server,
  phoneAt,
}) => {
  const { challenge } = await publishJanuary(server, { visibility: 'private' });
  const ana = await server.member();
  const page = await phoneAt(ana, 'home');
  await button(page, 'Browse challenges').click();
  await field(page, 'Join with code').fill(challenge.inviteCode!);
  await button(page, 'Join').click();
  await expectShown(page, '2 of 50 participants');

  const reconnect = await restartOffline(page, 'home');
  await expect(button(page, /^January reset/)).toBeVisible();
  await tab(page, 'Challenges').click();
  await tab(page, 'Mine').click();
  await button(page, /^January reset, active/).click();
  await button(page, /^Weigh-in/).click();
  await button(page, 'Submit').click();
  await expectShown(page, 'Queued');
  await reconnect();
  await expect.poll(async () => (await ana.ok('GET /account')).points).toBe(50);
});

test('a monthly challenge that I have joined is listed offline without a visit first', async ({
  server,
  phoneAt,
}) => {
  const { challenge } = await publishJanuary(server);
  const page = await phoneAt(await joinNew(server, challenge), 'home');
  await expectShown(page, 'Log Meal');
  await restartOffline(page, 'challenges');
  await expect(button(page, /^January reset/)).toBeVisible();
});

test('a member posts offline without ever having opened Groups', async ({ server, phoneAt }) => {
  const { ana, group } = await groupWithPost(server);
  const page = await phoneAt(ana, 'home');
  await expectShown(page, 'Join your first challenge');
  const reconnect = await restartOffline(page, 'groups');
  await button(page, /^Running/).click();
  await button(page, 'New post').click();
  await field(page, 'Title').fill('From the hills');
  await field(page, 'Description').fill('No signal here');
  await button(page, 'Publish').click();
  await expectShown(page, 'Waiting until you are back online.');
  await reconnect();
  await expect
    .poll(async () => (await ana.ok(`GET /groups/${group.id}/posts`)).items[0].title)
    .toBe('From the hills');
});

/** Leaves the server halted. */
async function failMessage(server: TestServer, page: Page) {
  await expectShown(page, 'No messages yet');
  await server.halt();
  await field(page, 'Message').fill('Anyone there?');
  await button(page, 'Send').click();
  await expectShown(page, 'Failed: No connection');
}

test('a failed chat message is still there after a restart, and is sent once', async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge, path } = await publishJanuary(server, { visibility: 'private' });
  const page = await phoneAt(creator, `chat/${challenge.id}`);
  await failMessage(server, page);
  await server.resume();
  await untilWritten(page);
  await page.reload();
  await expectShown(page, 'Anyone there?');
  await button(page, 'Retry').click();
  await expectShown(page, /^You · /);
  await expect(button(page, 'Retry')).toBeHidden();
  expect((await creator.ok(`GET ${path}/messages`)).items).toMatchObject([
    { text: 'Anyone there?' },
  ]);
});

test("a chat message's Retry works after an outage without waiting for any timer", async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge } = await publishJanuary(server, { visibility: 'private' });
  const page = await phoneAt(creator, `chat/${challenge.id}`);
  await failMessage(server, page);
  await Promise.all([page.waitForEvent('requestfailed'), stopClock(page)]);
  await server.resume();
  await button(page, 'Retry').click();
  await creepUntilVisible(shown(page, /^You · /));
});

test('a decision held for Undo survives a reload with an expired token', async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  await log(ana, challenge, 'Meal');
  const page = await phoneAt(creator, 'review');
  await page.getByRole('checkbox').click();
  server.travelTo('2027-01-01T13:00:00Z');
  await button(page, 'Approve 1').click();
  await untilWritten(page);
  await page.reload();
  await expectShown(page, 'Nothing to review');
  await page.clock.fastForward(5000);
  await expect.poll(async () => (await ana.ok('GET /account')).points).toBe(10);
});

test('a proof whose photo got 503 can be approved once the photo loads', async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  await log(ana, challenge, 'Meal');
  const page = await phoneAt(creator, 'home');
  const recover = await answerUnavailable(page, server, 'GET /media/');
  await button(page, /^1 to review/).click();
  await button(page, /^Proof:/).click();
  await expectShown(page, /^The photo did not load/);
  await expect(button(page, 'Approve')).toBeDisabled();
  recover();
  await page.clock.fastForward(60_000);
  await button(page, 'Approve').click();
  await page.clock.fastForward(5000);
  await expect.poll(async () => (await ana.ok('GET /account')).points).toBe(10);
});

test("a deleted member's profile does not return from the cache", async ({ server, phoneAt }) => {
  const { ana } = await groupWithPost(server);
  const link = `groups/member/${ana.id}`;
  const page = await phoneAt(await server.member(), link);
  await expectShown(page, 'Ana', 'First run');
  await untilWritten(page);
  await ana.ok('DELETE /account', { password: PASSWORD });
  await page.reload();
  await expectShown(page, 'Not available');
  await restartOffline(page, link);
  await expectShown(page, 'No connection');
  await expect(shown(page, 'Ana')).toBeHidden();
});

test('sign-out does not wait for a server that never answers', async ({ server, phoneAt }) => {
  const page = await phoneAt(await server.member(), 'profile');
  await holdRequests(page, 'POST /auth/logout');
  await button(page, 'Sign out').click();
  const [request] = await Promise.all([
    page.waitForRequest('/auth/logout'),
    confirm(page, 'Sign out'),
  ]);
  await expectShown(page, 'Forgot your password?');
  expect(request.failure()).toBeNull();
});
