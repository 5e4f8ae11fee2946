import type { Page } from '@playwright/test';
import { decide, joinNew, log, publishJanuary } from '../backend/src/testing/challenges.ts';
import { checkBothThemes } from './support/axe.ts';
import { button, expect, field, shown, tab } from './support/fixtures.ts';
import { test } from './support/quickFixtures.ts';
import { chooseFromMenu, confirm, expectShown, spoken } from './support/steps.ts';

const PRIVATE = { visibility: 'private' };
const decision = (page: Page, sentence: RegExp) => page.getByRole('listitem', { name: sentence });

async function rejectInstead(page: Page, entry: string, reason: string) {
  await button(page, new RegExp(`^Reject instead: ${entry}`)).click();
  await field(page, 'Reason').fill(reason);
  await confirm(page, 'Reject');
}

test('an approval is taken back with a reason, the member is told, and it is given again', async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge } = await publishJanuary(server, PRIVATE);
  const [ana, bo] = [
    await joinNew(server, challenge, 'Ana'),
    await joinNew(server, challenge, 'Bo'),
  ];
  await decide(creator, await log(ana, challenge, 'Meal', { note: 'Lentil soup' }));
  await decide(creator, await log(bo, challenge, 'Meal'), 'rejected', 'Too dark');

  const host = await phoneAt(creator, 'review');
  await tab(host, 'Reviewed').click();
  await expect(button(host, /See their month$/)).toHaveText([/Bo/, /Ana/]);
  await checkBothThemes(host, 'reviewed');
  await button(host, /^Reject instead: Ana/).click();
  await confirm(host, 'Reject');
  await expectShown(host, 'Give a reason.');
  await checkBothThemes(host, 'second-look-reason');
  await field(host, 'Reason').fill('That is a cake');
  await confirm(host, 'Reject');
  await expectShown(host, 'Rejecting', 'Rejecting: Ana, Meal, Fri 1 Jan');
  await expect(decision(host, /^Rejected by .*Creator, 1 Jan, .*That is a cake$/)).toBeVisible();
  await expect(button(host, /See their month$/)).toHaveText([/Ana/, /Bo/]);
  expect((await ana.ok('GET /account')).points).toBe(0);

  const member = await phoneAt(ana, 'home');
  await expectShown(member, /That is a cake/);

  await button(host, /^Approve instead: Ana/).click();
  await button(host, 'Undo').click();
  await button(host, /^Approve instead: Ana/).click();
  await expect(decision(host, /^Approved by .*Creator/)).toHaveCount(2);
  await member.goto(`/app/challenges/challenge/${challenge.id}?segment=leaderboard`);
  await expect(spoken(member, 'Rank 1: Ana (you), 10 points')).toBeVisible();
});

test('each second look that does not count says why', async ({ server, phoneAt }) => {
  const { creator, challenge } = await publishJanuary(server);
  const other = await server.moderator('Max');
  const proofBy = async (name: string, status: string) => {
    const member = await joinNew(server, challenge, name);
    const entry = await log(member, challenge, 'Meal');
    await decide(creator, entry, status);
    return { member, entry };
  };
  const ana = await proofBy('Ana', 'rejected');
  const bo = await proofBy('Bo', 'approved');
  const cy = await proofBy('Cy', 'rejected');
  const page = await phoneAt(creator, 'review');
  await tab(page, 'Reviewed').click();
  await expect(button(page, /^Approve instead: Ana/)).toBeEnabled();

  await log(ana.member, challenge, 'Meal');
  await bo.member.ok(`DELETE /entries/${bo.entry.id}`);
  await other.ok('POST /reviews', {
    decisions: [{ entryId: cy.entry.id, from: 'rejected', status: 'approved' }],
  });
  // The list stays as it was seen until all three have been answered.
  await page.route('**/reviews/decided*', route => void route);
  await button(page, /^Approve instead: Cy/).click();
  await rejectInstead(page, 'Bo', 'Wrong day');
  await button(page, /^Approve instead: Ana/).click();
  await expectShown(
    page,
    /Cy, Meal, Fri 1 Jan: already approved by another reviewer/,
    /Bo, Meal, Fri 1 Jan: withdrawn, or no longer yours to review/,
    /Ana, Meal, Fri 1 Jan: another entry has taken its place/,
  );
  expect((await ana.member.ok('GET /account')).points).toBe(0);
});

test('a reviewer is warned that a rejection cannot be answered, and final results end second looks', async ({
  server,
  phoneAt,
  travelTo,
}) => {
  const { creator, challenge } = await publishJanuary(server, PRIVATE);
  const ana = await joinNew(server, challenge, 'Ana');
  await decide(creator, await log(ana, challenge, 'Meal'));
  server.travelTo('2027-02-02T12:00:00Z');
  const page = await phoneAt(creator, `month/${challenge.id}/${ana.id}`);
  await button(page, /^Reject instead: Ana/).click();
  await expectShown(page, /^They can no longer resubmit/);
  await field(page, 'Reason').fill('Wrong day');
  await travelTo('2027-02-06T12:00:00Z');
  await confirm(page, 'Reject');
  await expectShown(page, /Ana, Meal, Fri 1 Jan: the results are final/);
  await expectShown(page, 'The results are final, so decisions stand.');
  await expect(button(page, /^Reject instead/)).toBeHidden();
  expect((await ana.ok('GET /account')).points).toBe(10);
});

test("a host reaches a member's month from three places, and a fellow member from none", async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge } = await publishJanuary(server, PRIVATE);
  const [ana, bo] = [
    await joinNew(server, challenge, 'Ana'),
    await joinNew(server, challenge, 'Bo'),
  ];
  const erased = await log(ana, challenge, 'Meal');
  await decide(creator, erased, 'rejected', 'Too dark');
  await ana.ok(`DELETE /entries/${erased.id}/photo`);
  server.travelTo('2027-01-03T12:00:00Z');
  await log(ana, challenge, 'Weigh-in', { note: 'A hard week' });
  await log(ana, challenge, 'Meal', { forYesterday: true });
  const leaderboard = `challenges/challenge/${challenge.id}?segment=leaderboard`;

  const host = await phoneAt(creator, leaderboard);
  const expectMonthThenBack = async () => {
    await expectShown(host, 'A hard week', 'Photo erased', 'Too dark', 'For yesterday');
    await expect(host.getByRole('img', { name: 'Sat 2 Jan: pending' })).toBeVisible();
    await expect(spoken(host, 'Points: 50')).toBeVisible();
    await button(host, 'Back').click();
  };
  await expect(spoken(host, 'Rank 2: Creator, named Creator (you), 0 points')).toBeVisible();
  await checkBothThemes(host, 'leaderboard-host');
  await button(host, 'Rank 1: Ana, 50 points. See their month').click();
  await expectShown(host, 'Their days');
  await checkBothThemes(host, 'member-month');
  await expectMonthThenBack();
  await chooseFromMenu(host, 'Challenge options', 'Participants');
  await chooseFromMenu(host, 'Options: Ana', 'See their month');
  await expectMonthThenBack();
  await button(host, 'Back').click();
  await chooseFromMenu(host, 'Challenge options', 'Review proofs');
  await button(host, 'Proof: Ana, Meal, Sat 2 Jan, For yesterday').click();
  await expect(button(host, 'Approve')).toBeEnabled();
  await checkBothThemes(host, 'full-view');
  await button(host, 'Ana, January reset. See their month').click();
  await expectShown(host, 'Their days');
  // The keys of the screen beneath must not approve the proof that is open there.
  await host.keyboard.press('a');
  await expectMonthThenBack();
  await expect(button(host, 'Approve')).toBeEnabled();
  await expect(button(host, 'Undo')).toBeHidden();

  const fellow = await phoneAt(bo, leaderboard);
  await expect(spoken(fellow, 'Rank 1: Ana, 50 points')).toBeVisible();
  await fellow.goto(`/app/month/${challenge.id}/${ana.id}`);
  await expectShown(fellow, 'Only whoever reviews these entries can see them.');
  await expect(shown(fellow, 'A hard week')).toBeHidden();
});

test('a no-proof entry that was rejected waits when resubmitted, and "Select all" passes it over', async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge } = await publishJanuary(server, PRIVATE);
  const ana = await joinNew(server, challenge, 'Ana');
  const first = await log(ana, challenge, 'Weigh-in');
  const host = await phoneAt(creator, `month/${challenge.id}/${ana.id}`);
  await rejectInstead(host, 'Ana', 'You were away');
  await button(host, 'Back').click();
  await expect.poll(async () => (await ana.ok('GET /account')).points).toBe(0);
  const member = await phoneAt(ana, 'home');
  await expectShown(member, /You were away/);

  await log(ana, challenge, 'Weigh-in', { resubmitOf: first.id, note: 'At the hotel gym' });
  await log(ana, challenge, 'Meal');
  await host.goto('/app/review');
  await expect(host.getByRole('checkbox')).toHaveCount(1);
  await button(host, 'Select all').click();
  await button(host, 'Approve 1').click();
  await button(host, 'Entry: Ana, Weigh-in, Fri 1 Jan, Resubmitted. At the hotel gym').click();
  await expectShown(host, 'At the hotel gym', /^No photo needed\. It answers a rejection/);
  await checkBothThemes(host, 'full-view-no-photo');
  await button(host, 'Approve').click();
  await button(host, 'Back').click();
  await expect.poll(async () => (await ana.ok('GET /account')).points).toBe(60);
});

test('a moderator who was asked sees and decides only what was opened to them', async ({
  server,
  phoneAt,
}) => {
  const { challenge, path } = await publishJanuary(server, PRIVATE);
  const [ana, mia] = [await joinNew(server, challenge, 'Ana'), await server.moderator('Mia')];
  await log(ana, challenge, 'Meal', { note: 'Soup' });
  await log(ana, challenge, 'Weigh-in', { note: 'For the creator alone' });
  server.travelTo('2027-01-10T12:00:00Z');
  await log(ana, challenge, 'Meal');
  await ana.ok(`POST ${path}/ask-moderator`);
  const member = await phoneAt(ana, `challenges/challenge/${challenge.id}?segment=leaderboard`);
  await expectShown(
    member,
    /^Provisional\. 1 entry waits for review by the creator, Creator\. 1 entry waits for review by a moderator or the creator, Creator\. Entries logged offline can arrive until/,
  );

  const page = await phoneAt(mia, 'review');
  await button(page, /^Proof: Ana/).click();
  await button(page, /See their month$/).click();
  await expectShown(page, 'Their days', /only entries that you may review/);
  await expect(shown(page, 'For the creator alone')).toBeHidden();
  await button(page, /^Approve: Ana/).click();
  await expect(decision(page, /^Approved by Moderator, named Mia/)).toBeVisible();
  await button(page, 'Back').click();
  await expectShown(page, 'Nothing to review');
  await member.reload();
  await expect(spoken(member, 'Rank 1: Ana (you), 60 points')).toBeVisible();
});
