import {
  createChallenge,
  joinNew,
  log,
  publishJanuary,
  times,
} from '../backend/src/testing/challenges.ts';
import { button, expect, shown } from './support/fixtures.ts';
import { test } from './support/quickFixtures.ts';
import { expectShown, spoken } from './support/steps.ts';

const FEBRUARY = { title: 'February steps', startDate: '2027-02-01', endDate: '2027-02-28' };

test("an open Home shows the new month's challenge when the month turns", async ({
  server,
  phoneAt,
  travelTo,
}) => {
  const { creator } = await publishJanuary(server);
  await createChallenge(creator, FEBRUARY);
  server.travelTo('2027-01-31T23:55:00Z');
  const page = await phoneAt(await server.member(), 'home');
  await expectShown(page, 'January reset');
  await travelTo('2027-02-01T00:00:01Z');
  await expectShown(page, 'Mon 1 Feb', 'February steps');
  await expect(shown(page, 'January reset')).toBeHidden();
});

test('an open, empty queue shows a proof that arrives', async ({ server, phoneAt }) => {
  const { creator, challenge } = await publishJanuary(server);
  const page = await phoneAt(creator, 'review');
  await expectShown(page, 'Nothing to review');
  await log(await joinNew(server, challenge, 'Ana'), challenge, 'Meal');
  await page.clock.fastForward(10_000);
  await expect(button(page, /^Proof: Ana/)).toBeVisible();
  await expectShown(page, 'All (1)');
});

test('a filter on the queue goes with its chip', async ({ server, phoneAt }) => {
  const { creator, challenge } = await publishJanuary(server);
  const other = await createChallenge(creator, { title: 'Soup month' });
  await log(await joinNew(server, challenge, 'Ana'), challenge, 'Meal');
  await log(await joinNew(server, other, 'Bo'), other, 'Meal');
  const page = await phoneAt(creator, 'review');
  await page.getByRole('radio', { name: 'Soup month (1)' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: /^Select: Bo/ }).click();
  await button(page, 'Approve 1').click();
  await page.clock.fastForward(5000);
  await expect(page.getByRole('radio', { name: /^Soup month/ })).toBeHidden();
  await expect(button(page, /^Proof: Ana/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'All (1)' })).toBeChecked();
});

test('"People around me" finds me again after "Show higher ranks", also after a restart', async ({
  server,
  phoneAt,
}) => {
  const { challenge } = await publishJanuary(server);
  await times(40, async index =>
    log(await joinNew(server, challenge, `Ahead ${index}`), challenge, 'Weigh-in'),
  );
  const hana = await joinNew(server, challenge, 'Hana');
  const page = await phoneAt(hana, `challenges/challenge/${challenge.id}?segment=leaderboard`);
  async function findMeAndLookHigher() {
    await button(page, 'People around me').click();
    await expect(spoken(page, 'Rank 41: Hana (you), 0 points')).toBeInViewport();
    await button(page, 'Show higher ranks').click();
    await expect(button(page, 'Show higher ranks')).toBeHidden();
  }
  await findMeAndLookHigher();
  await button(page, 'Back to the top').click();
  await findMeAndLookHigher();
  await page.reload();
  await findMeAndLookHigher();
});

test('a joined challenge that is weeks away says how far', async ({ server, phoneAt }) => {
  const challenge = await createChallenge(await server.moderator(), FEBRUARY);
  const page = await phoneAt(await joinNew(server, challenge), 'home');
  await expect(shown(page, /^Starts /)).toHaveText('Starts in 22 days');
  await button(page, /^February steps/).click();
  await expectShown(page, 'Scheduled', 'Starts in 22 days');
});
