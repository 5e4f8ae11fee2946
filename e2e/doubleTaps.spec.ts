import { joinNew, log, publishJanuary } from '../backend/src/testing/challenges.ts';
import type { TestServer } from '../backend/src/testing/testServer.ts';
import { button, expect } from './support/fixtures.ts';
import { groupWithPost } from './support/groups.ts';
import { holdRequests } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { changesSentBy } from './support/requestLines.ts';
import { expectShown, spoken } from './support/steps.ts';
import { doubleTapAcross, stopClock } from './support/stoppedClock.ts';

test('a double tap on Approve does not pay the next, unseen proof', async ({ server, phoneAt }) => {
  const { creator, challenge } = await publishJanuary(server);
  for (const name of ['Ana', 'Bo', 'Cy']) {
    await log(await joinNew(server, challenge, name), challenge, 'Meal');
  }
  const page = await phoneAt(creator, 'review');
  await button(page, /^Proof: Ana/).click();
  const nextPhoto = page.getByRole('img', { name: "Bo's proof" }).locator('img');
  await doubleTapAcross(button(page, 'Approve'), nextPhoto);
  await page.clock.fastForward(5000);
  await expect(button(page, 'Undo')).toBeHidden();
  await expect
    .poll(async () => (await creator.ok('GET /reviews')).items.map(item => item.member.displayName))
    .toEqual(['Bo', 'Cy']);
  await expect(nextPhoto).toBeVisible();
  await expect(button(page, 'Approve')).toBeEnabled();
});

async function twoReports(server: TestServer) {
  const { moderator, post, write } = await groupWithPost(server);
  const report = ({ id }) => moderator.ok('POST /reports', { targetType: 'post', targetId: id });
  return { moderator, first: await report(post), second: await report(await write('Second run')) };
}

for (const [reply, replyMs] of [
  ['a reply', 0],
  ['a slow reply', 2000],
  ['a slow refusal', 2000],
] as const) {
  test(`a second tap on Keep does not keep the report that moves up after ${reply}`, async ({
    server,
    phoneAt,
  }) => {
    const { moderator, first, second } = await twoReports(server);
    const page = await phoneAt(moderator, 'profile/reports');
    const sent = changesSentBy(page);
    const letThrough = await holdRequests(page, 'POST /reports');
    await expectShown(page, 'First run');
    if (reply === 'a slow refusal') {
      await moderator.ok(`POST /reports/${first.id}/resolve`, { action: 'remove' });
    }
    await doubleTapAcross(
      button(page, 'Keep').first(),
      page.getByRole('main').filter({ hasNotText: 'First run' }),
      () => page.clock.runFor(replyMs).then(letThrough),
    );
    await expect(button(page, 'Keep').and(page.locator(':disabled'))).toBeHidden();
    expect(sent).toEqual([`POST /reports/${first.id}/resolve`]);
    expect((await moderator.ok('GET /reports')).items).toMatchObject([{ id: second.id }]);
  });
}

test('a double tap beside a dialog closes it, and does nothing to the screen beneath', async ({
  server,
  phoneAt,
}) => {
  const page = await phoneAt((await twoReports(server)).moderator, 'profile/reports');
  await button(page, 'Remove').first().click();
  await expectShown(page, 'Remove this post?');
  await stopClock(page);
  // Back lies under this point.
  await page.mouse.click(36, 30);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.mouse.click(36, 30);
  await page.clock.runFor(1000);
  await expect(button(page, 'Keep')).toHaveCount(2);
});

test('a double tap on Join group does not leave it again', async ({ server, phoneAt }) => {
  const { group } = await groupWithPost(server);
  const page = await phoneAt(await server.member(), `groups/group/${group.id}`);
  const sent = changesSentBy(page);
  await doubleTapAcross(button(page, 'Join group'), button(page, 'Leave group'));
  await expect(button(page, /^(Join|Leave) group$/)).toBeEnabled();
  expect(sent).toEqual([`POST /groups/${group.id}/join`]);
  await expectShown(page, 'Joined', '2 members');
});

test('two quick taps on "+1 cup" are two cups, and a double tap takes back only the last', async ({
  server,
  phoneAt,
}) => {
  const ana = await server.member();
  const page = await phoneAt(ana, 'home/hydration');
  const drunk = (ml: number) => spoken(page, `Of 2,000 ml: ${ml}`);
  const storedCups = async () => (await ana.ok('GET /hydration/logs')).items.length;
  await doubleTapAcross(button(page, '+1 cup'), drunk(250));
  await expect.poll(storedCups).toBe(2);
  await expect(drunk(500)).toBeVisible();
  await doubleTapAcross(button(page, 'Take back the last cup'), drunk(250));
  await expect.poll(storedCups).toBe(1);
  await page.reload();
  await expect(drunk(250)).toBeVisible();
});
