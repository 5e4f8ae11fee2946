import { joinNew, log, publishJanuary } from '../backend/src/testing/challenges.ts';
import type { TestServer } from '../backend/src/testing/testServer.ts';
import { checkBothThemes } from './support/axe.ts';
import { button, expect, field } from './support/fixtures.ts';
import { test } from './support/quickFixtures.ts';
import { confirm, expectShown, spoken } from './support/steps.ts';

const HABITS = ['Walk', 'Water', 'Sleep', 'Stretch'];
const noonOf = (day: number) => new Date(Date.UTC(2027, 0, day, 12)).toISOString();

/** Ana and Bo in a private January, which has just ended. */
async function endedMonth(server: TestServer) {
  const activities = [...HABITS, 'Meal'].map(name => ({
    name,
    points: 10,
    proofRequired: name === 'Meal',
    frequency: 'daily',
  }));
  const { creator, challenge } = await publishJanuary(server, {
    visibility: 'private',
    activities,
  });
  const [ana, bo] = [
    await joinNew(server, challenge, 'Ana'),
    await joinNew(server, challenge, 'Bo'),
  ];
  server.travelTo('2027-02-02T12:00:00Z');
  return { creator, challenge, ana, bo };
}

test('a month filled in afterwards is one decision, with Undo, over any number of pages', async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge, ana, bo } = await endedMonth(server);
  for (let day = 1; day <= 28; day += 1) {
    await Promise.all(HABITS.map(name => log(ana, challenge, name, { loggedAt: noonOf(day) })));
  }
  await log(ana, challenge, 'Meal', { loggedAt: noonOf(31) });
  await log(bo, challenge, 'Walk', { loggedAt: noonOf(3), note: 'No signal at sea' });
  const member = await phoneAt(ana, `challenges/challenge/${challenge.id}?segment=leaderboard`);
  await expect(spoken(member, 'Rank 1: Ana (you), 0 points')).toBeVisible();
  await expectShown(member, /^Provisional\. 114 entries wait for review by the creator/);

  const host = await phoneAt(creator, 'review');
  const batch = button(
    host,
    'Batch: Ana, 112 late entries, January reset, 1,120 points, Sent late',
  );
  await expect(batch).toBeVisible();
  await expect(
    button(host, 'Entry: Bo, Walk, Sun 3 Jan, Sent late. No signal at sea'),
  ).toBeVisible();
  await button(host, 'Select all').click();
  await expect(button(host, 'Approve 1')).toBeVisible();
  await checkBothThemes(host, 'queue-late');
  await batch.click();
  await expectShown(
    host,
    '112 late entries · 1,120 points',
    'Walk · 28 days',
    'Fri 1 Jan – Thu 28 Jan',
  );
  await expectShown(host, /^Received 2 Feb, 12:00/);
  await checkBothThemes(host, 'late-batch');
  await button(host, 'Approve all').click();
  await expectShown(host, 'Approving: Ana, 112 late entries');
  await button(host, 'Undo').click();
  await batch.click();
  await button(host, 'Approve all').click();
  await expect.poll(async () => (await creator.ok('GET /reviews')).total).toBe(2);
  await member.reload();
  await expect(spoken(member, 'Rank 1: Ana (you), 1,120 points')).toBeVisible();
});

test('a batch opens whole from a part of it, and one entry is decided apart from the rest', async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge, ana } = await endedMonth(server);
  for (const day of [1, 2, 5]) {
    await log(ana, challenge, 'Walk', { loggedAt: noonOf(day) });
  }
  await log(ana, challenge, 'Water', { loggedAt: noonOf(9), note: 'The phone was off' });
  const host = await phoneAt(creator, `review?challengeId=${challenge.id}`);
  await host.getByRole('radio', { name: 'Water (1)' }).click();
  await button(host, /^Batch: Ana, 1\+ late entries/).click();
  await expectShown(host, '4 late entries · 40 points', 'Fri 1 Jan – Sat 2 Jan, Tue 5 Jan');
  await expectShown(host, 'The phone was off');
  await button(host, 'Approve: Ana, Water, Sat 9 Jan').click();
  await expectShown(host, '3 late entries · 30 points');
  await button(host, 'Reject all').click();
  await expectShown(host, 'They can no longer resubmit 3 of them.');
  await field(host, 'Reason (optional)').fill('Filled in afterwards');
  await confirm(host, 'Reject');
  await button(host, 'Back').click();
  await expect.poll(async () => (await creator.ok('GET /reviews')).total).toBe(0);

  const member = await phoneAt(ana, `challenges/challenge/${challenge.id}?segment=progress`);
  await expectShown(member, 'Filled in afterwards');
  expect((await ana.ok('GET /account')).points).toBe(10);
});
