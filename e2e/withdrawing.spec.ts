import type { Page } from '@playwright/test';
import { decide, log } from '../backend/src/testing/challenges.ts';
import { DONE_GRADIENT, MAIN_GRADIENT } from '../frontend/src/theme/colors.ts';
import { checkBothThemes } from './support/axe.ts';
import { button, expect, field, shown, tab } from './support/fixtures.ts';
import { anaInJanuary } from './support/habits.ts';
import { cutConnection, holdRequests } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { confirm, expectShown, spoken } from './support/steps.ts';

async function withdraw(page: Page, subject: string) {
  await button(page, `Withdraw ${subject}`).click();
  await confirm(page, 'Withdraw');
}

async function logWalk(page: Page, note: string) {
  await button(page, /Walk 5 points/).click();
  await field(page, 'Note (optional)').fill(note);
  await button(page, 'Submit').click();
  await expect(button(page, 'Submit')).toBeHidden();
}

test('a withdrawn entry takes its points with it, and a withdrawn proof leaves the queue', async ({
  server,
  phoneAt,
}) => {
  const { ana, creator, challenge, link } = await anaInJanuary(server);
  await log(ana, challenge, 'Walk');
  const { photoKey } = await log(ana, challenge, 'Meal', { note: 'Wrong photo' });
  const reviewer = await phoneAt(creator, 'review');
  await expect(button(reviewer, /^Proof: Ana/)).toBeVisible();
  const page = await phoneAt(ana, link);
  await expectShown(page, '2/2');
  await button(page, 'Log for yesterday').scrollIntoViewIfNeeded();
  await checkBothThemes(page, 'checklist-withdraw');

  await button(page, 'Withdraw Walk').click();
  await expectShown(page, /^You can log it again\..* its 5 points taken back\.$/);
  await checkBothThemes(page, 'withdraw-question');
  await confirm(page, 'Withdraw');
  await expectShown(page, 'Walk is withdrawn.', '1/2');
  await tab(page, 'Progress').click();
  await expect(spoken(page, 'Score: 0')).toBeVisible();
  await withdraw(page, 'Meal, Sun 10 Jan');
  await expectShown(page, 'No entries yet');
  await expect(page.getByRole('img', { name: 'Sun 10 Jan: nothing logged' })).toBeVisible();
  await tab(page, 'Home').click();
  await expectShown(page, '2 left today', '0 of 465 points');

  await reviewer.reload();
  await expectShown(reviewer, 'Nothing to review');
  expect(await creator.outcome(`GET /media/${photoKey}`)).toMatch(/^404/);
});

test('offline, a withdrawal looks queued, and the slot logged again keeps its order', async ({
  server,
  phoneAt,
}) => {
  const { ana, challenge, link, storedEntries } = await anaInJanuary(server);
  await log(ana, challenge, 'Walk', { note: 'First' });
  const page = await phoneAt(ana, link);
  await tab(page, 'Progress').click();
  await expectShown(page, 'First');
  const reconnect = await cutConnection(page);
  await withdraw(page, 'Walk, Sun 10 Jan');
  await expectShown(page, 'Withdrawal queued', 'First');
  await expect(spoken(page, 'Score: 5')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Sun 10 Jan: approved' })).toBeVisible();
  await shown(page, 'First').scrollIntoViewIfNeeded();
  await checkBothThemes(page, 'withdrawal-queued');
  await tab(page, 'Today').click();
  await expectShown(page, 'Withdrawal queued', '0/2');
  await button(page, 'Log for yesterday').scrollIntoViewIfNeeded();
  await checkBothThemes(page, 'checklist-withdrawal-queued');

  await logWalk(page, 'Second');
  await withdraw(page, 'Walk');
  await logWalk(page, 'Third');
  await expectShown(page, 'Queued');
  reconnect();
  await expectShown(page, 'Approved');
  await expect.poll(storedEntries).toMatchObject([{ note: 'Third' }]);
  expect((await ana.ok('GET /account')).points).toBe(5);
});

test('a queued withdrawal can be discarded only where that keeps its entry', async ({
  server,
  phoneAt,
}) => {
  const { ana, challenge, link, storedEntries } = await anaInJanuary(server);
  const meal = await log(ana, challenge, 'Meal');
  const page = await phoneAt(ana, link);
  await expectShown(page, '1/2');
  const reconnect = await cutConnection(page);
  await logWalk(page, 'Never sent');
  await withdraw(page, 'Walk');
  await withdraw(page, 'Meal');
  // My entries were never fetched, so each withdrawal has a card of its own.
  await tab(page, 'Progress').click();
  await expectShown(page, 'Withdrawing Walk', 'Withdrawing Meal');
  await expect(button(page, 'Discard')).toHaveCount(1);
  await button(page, 'Discard').click();
  await confirm(page, 'Discard');
  await expect(shown(page, 'Withdrawing Meal')).toBeHidden();
  reconnect();
  await expectShown(page, 'Walk is withdrawn.');
  expect(await storedEntries()).toMatchObject([{ id: meal.id }]);
});

test('a day that closes while the question is open is warned of before its entry goes', async ({
  server,
  phoneAt,
  travelTo,
}) => {
  const { ana, challenge, link, storedEntries } = await anaInJanuary(server);
  await log(ana, challenge, 'Walk');
  server.travelTo('2027-01-11T23:50:00Z');
  const page = await phoneAt(ana, link);
  await tab(page, 'Progress').click();
  await button(page, 'Withdraw Walk, Sun 10 Jan').click();
  await expectShown(page, /^You can log it again\./);
  await travelTo('2027-01-12T00:01:00Z');
  await confirm(page, 'Withdraw');
  await expectShown(page, /^You cannot log Sun 10 Jan again\./);
  expect(await storedEntries()).toHaveLength(1);
  await confirm(page, 'Withdraw');
  await expect.poll(storedEntries).toEqual([]);
});

test('an entry withdrawn while it is on its way does not stay', async ({ server, phoneAt }) => {
  const { ana, link, storedEntries } = await anaInJanuary(server);
  const page = await phoneAt(ana, link);
  const letThrough = await holdRequests(page, 'POST /entries');
  await logWalk(page, 'Regretted');
  await expectShown(page, 'Sending');
  await withdraw(page, 'Walk');
  await expectShown(page, '0/2');
  letThrough();
  await expectShown(page, 'Walk is withdrawn.', '0/2');
  expect([await storedEntries(), (await ana.ok('GET /account')).points]).toEqual([[], 0]);
});

test('a day that cannot be logged again is warned of, and a refusal brings the entry back', async ({
  server,
  phoneAt,
}) => {
  const { ana, creator, challenge, link } = await anaInJanuary(server);
  const meal = await log(ana, challenge, 'Meal');
  server.travelTo('2027-01-12T12:00:00Z');
  const page = await phoneAt(ana, link);
  await tab(page, 'Progress').click();
  await button(page, 'Withdraw Meal, Sun 10 Jan').click();
  await expectShown(page, /^You cannot log Sun 10 Jan again\./);
  await decide(creator, meal, 'rejected', 'Too dark');
  await confirm(page, 'Withdraw');
  await expectShown(page, /^This entry was rejected, so /, 'Rejected', 'Too dark');
  await button(page, 'Discard').click();
  await confirm(page, 'Discard');

  await button(page, 'Erase photo of Meal, Sun 10 Jan').click();
  await confirm(page, 'Erase');
  await expectShown(page, 'The photo is erased.', 'Rejected');
  await expect(button(page, /^Open photo/)).toBeHidden();
  expect(await creator.outcome(`GET /media/${meal.photoKey}`)).toMatch(/^404/);
});

test('once results are final an entry cannot be withdrawn, and its photo can be erased', async ({
  server,
  phoneAt,
  travelTo,
}) => {
  const { ana, creator, challenge, link, storedEntries } = await anaInJanuary(server);
  await decide(creator, await log(ana, challenge, 'Meal'));
  server.travelTo('2027-02-04T11:50:00Z');
  const page = await phoneAt(ana, link);
  await tab(page, 'Progress').click();
  const erase = button(page, /^Erase photo/);
  await expect(button(page, /^Withdraw/)).toBeVisible();
  await expect(erase).toBeHidden();

  const reconnect = await cutConnection(page);
  await withdraw(page, 'Meal, Sun 10 Jan');
  await expectShown(page, 'Withdrawal queued');
  await travelTo('2027-02-04T12:01:00Z');
  reconnect();
  await expectShown(page, 'The results are final, so this can no longer be changed.', 'Approved');
  await expect(erase).toBeVisible();
  await expect(button(page, /^Withdraw/)).toBeHidden();
  await erase.scrollIntoViewIfNeeded();
  await checkBothThemes(page, 'withdrawal-refused');
  await erase.click();
  await confirm(page, 'Erase');
  await expect.poll(storedEntries).toMatchObject([{ status: 'approved', photoKey: null }]);
});

test('the day’s bar is green only once every entry is approved', async ({ server, phoneAt }) => {
  const { ana, creator, challenge, link } = await anaInJanuary(server);
  await log(ana, challenge, 'Walk');
  const meal = await log(ana, challenge, 'Meal');
  const page = await phoneAt(ana, link);
  const firstStop = page.getByRole('progressbar', { name: 'Logged today' }).locator('stop').first();
  await expectShown(page, '2/2');
  await expect(firstStop).toHaveAttribute('stop-color', MAIN_GRADIENT[0]);
  await decide(creator, meal);
  await page.reload();
  await expect(firstStop).toHaveAttribute('stop-color', DONE_GRADIENT[0]);
});
