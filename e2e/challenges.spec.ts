import { readFile } from 'node:fs/promises';
import {
  decide,
  join,
  joinNew,
  log,
  publishJanuary,
  times,
} from '../backend/src/testing/challenges.ts';
import { button, expect, field, shown, tab, test } from './support/fixtures.ts';
import {
  chooseFromMenu,
  confirm,
  expectShown,
  openChallenge,
  spoken,
  submitWithPhoto,
} from './support/steps.ts';

test('a month: publish, join late, log, reject, resubmit, approve, weekly view, and the end', async ({
  server,
  phone,
  travelTo,
}) => {
  await travelTo('2026-12-20T12:00:00Z');
  const moderator = await phone(await server.moderator());
  await expectShown(moderator, 'January 2027 has no challenge yet.');
  await button(moderator, 'Publish').click();
  await field(moderator, 'Title').fill('January reset');
  await field(moderator, 'Name').fill('Meal');
  await moderator.getByRole('switch').click();
  await button(moderator, 'Add activity').click();
  await field(moderator, 'Name').last().fill('Weigh-in');
  await field(moderator, 'Points').last().fill('500');
  await tab(moderator, 'Once').last().click();
  await button(moderator, 'Publish').click();
  await expectShown(moderator, 'Enter a whole number from 1 to 100.');
  await field(moderator, 'Points').last().fill('50');
  await expectShown(moderator, /^360 possible points/);
  await expect(shown(moderator, 'Enter a whole number from 1 to 100.')).toBeHidden();
  await moderator.reload();
  await expectShown(moderator, 'This is the draft you left.', /^360 possible points over 31 days/);
  await button(moderator, 'Publish').click();
  await expect(button(moderator, /^January reset, featured/)).toBeVisible();

  await travelTo('2027-01-09T12:00:00Z');
  const ana = await phone(await server.member('=1+1'));
  await button(ana, /^January reset/).click();
  await expectShown(ana, /^You can still earn 280 of 360 points: not enough/);
  await button(ana, 'Join').click();
  await button(ana, 'Log activity').click();
  await submitWithPhoto(ana, 1);
  await button(ana, 'Back').click();
  await button(ana, 'Log Weigh-in').click();
  await button(ana, 'Submit').click();
  await expectShown(ana, 'Today is done', '50 points so far', 'First entry');

  async function openProof() {
    await moderator.goto('/app/home');
    await button(moderator, /^1 to review/).click();
    await button(moderator, /^Proof:/).click();
  }
  async function leaveQueue() {
    const sent = moderator.waitForResponse(
      reply =>
        reply.request().method() === 'POST' && reply.url().endsWith('/reviews') && reply.ok(),
    );
    await button(moderator, 'Back').click();
    await sent;
  }
  await travelTo('2027-01-16T12:00:00Z');
  await expect(button(ana, 'Log Meal')).toBeVisible();
  await openProof();
  await button(moderator, 'Reject').click();
  await moderator.getByRole('radio', { name: 'The photo is unclear' }).click();
  await confirm(moderator, 'Reject');
  await leaveQueue();

  await ana.reload();
  await button(ana, 'Details').click();
  await expectShown(ana, 'My days', 'The photo is unclear');
  await button(ana, 'Resubmit').click();
  await expectShown(ana, 'For Sat 9 Jan');
  await submitWithPhoto(ana, 2);
  await expectShown(ana, '10 points awaiting review');

  await openProof();
  await expectShown(moderator, 'Resubmitted');
  await moderator.keyboard.press('r');
  await expectShown(moderator, /a rejection costs them its points/);
  await confirm(moderator, 'Cancel');
  await expect(button(moderator, 'Approve')).toBeEnabled();
  await moderator.keyboard.press('a');
  await leaveQueue();

  await tab(ana, 'Leaderboard').click();
  await ana.getByRole('radio', { name: 'Week 2' }).click();
  await expect(spoken(ana, 'Rank 1: =1+1 (you), 60 points')).toBeVisible();
  await ana.getByRole('radio', { name: 'Week 3' }).click();
  await expect(spoken(ana, 'Rank 1: =1+1 (you), 0 points')).toBeVisible();

  await travelTo('2027-02-01T12:00:00Z');
  await tab(ana, 'Recap').click();
  await expectShown(ana, 'You showed up on 1 day.', /^Provisional/);
  await expect(button(ana, 'Log activity')).toBeHidden();
  await travelTo('2027-02-05T12:00:00Z');
  await moderator.goto('/app/challenges');
  await button(moderator, 'Previous month').click();
  await button(moderator, /^January reset/).click();
  await tab(moderator, 'Leaderboard').click();
  await expectShown(moderator, /^Final results/);
  const download = moderator.waitForEvent('download');
  await chooseFromMenu(moderator, 'Challenge options', 'Export results (CSV)');
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    "\uFEFFrank,name,score,percent,completed,entries sent late,challenge,results\r\n1,'=1+1,60,16,no,0,January reset,final\r\n",
  );
});

test('Home tells of a rejection that cannot be answered too, for two weeks', async ({
  server,
  phone,
  travelTo,
}) => {
  const { creator, challenge } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  const first = await log(ana, challenge, 'Meal');
  server.travelTo('2027-01-05T12:00:00Z');
  await decide(creator, first, 'rejected');
  await decide(creator, await log(ana, challenge, 'Meal', { resubmitOf: first.id }), 'rejected');
  const page = await phone(ana);
  await expectShown(page, 'Meal for Fri 1 Jan was rejected');
  await expect(button(page, 'Resubmit')).toBeHidden();
  await travelTo('2027-01-20T12:00:00Z');
  await expect(button(page, 'Details')).toBeHidden();
});

test('a creator edits, copies, removes, readmits and deletes; a member leaves', async ({
  server,
  phone,
}) => {
  const { creator, challenge } = await publishJanuary(server, {
    visibility: 'private',
    startDate: '2027-01-05',
  });
  const member = await joinNew(server, challenge, 'Bo');
  const [host, bo] = [await phone(creator), await phone(member)];
  await openChallenge(host, challenge);
  await chooseFromMenu(host, 'Challenge options', 'Edit');
  await field(host, 'Title').fill('Renamed');
  await button(host, 'Save').click();
  await expectShown(host, 'Renamed');
  await chooseFromMenu(host, 'Challenge options', 'Replace invite code');
  await confirm(host, 'Replace');
  await expect(shown(host, challenge.inviteCode!)).toBeHidden();

  await chooseFromMenu(host, 'Challenge options', 'Participants');
  await chooseFromMenu(host, 'Options: Bo', 'Remove');
  await confirm(host, 'Remove');
  await expectShown(host, 'Bo has been removed.');
  await openChallenge(bo, challenge);
  await expectShown(bo, /^You were removed/);
  await tab(host, 'Removed').click();
  await chooseFromMenu(host, 'Options: Bo', 'Readmit');
  await expectShown(host, 'Nobody has been removed.');
  await join(member, await creator.ok(`GET /challenges/${challenge.id}`));
  await openChallenge(bo, challenge);
  await button(bo, 'Leave challenge').click();
  await confirm(bo, 'Leave');
  await expectShown(bo, 'Rejoin with a code', '1 of 50 participants');

  await button(host, 'Back').click();
  await chooseFromMenu(host, 'Challenge options', 'Copy as a new challenge');
  await field(host, 'Title').fill('The copy');
  await button(host, 'Save').click();
  await expectShown(host, 'Upcoming (2)');
  await button(host, /^Renamed/).click();
  await chooseFromMenu(host, 'Challenge options', 'Delete');
  await confirm(host, 'Delete');
  await expectShown(host, 'Upcoming (1)', 'The copy');
});

test('someone who left a private challenge still finds their entries', async ({
  server,
  phone,
}) => {
  const { challenge, path } = await publishJanuary(server, { visibility: 'private' });
  const ana = await joinNew(server, challenge, 'Ana');
  await log(ana, challenge, 'Weigh-in', { note: 'Down a kilo' });
  await ana.ok(`POST ${path}/leave`);
  const page = await phone(ana);
  await tab(page, 'Challenges').click();
  await tab(page, 'Mine').click();
  await expectShown(page, 'No longer in (1)');
  await button(page, new RegExp(`^${challenge.title}`)).click();
  await tab(page, 'Progress').click();
  await expectShown(page, 'Down a kilo');
});

test('a traveller is told when the challenge day turns, and the leaderboard jumps to the people around them', async ({
  server,
  phone,
}) => {
  const { challenge } = await publishJanuary(server);
  await times(40, async index =>
    log(await joinNew(server, challenge, `Ahead ${index}`), challenge, 'Weigh-in'),
  );
  const hana = await joinNew(server, challenge, 'Hana', 'Pacific/Auckland');
  server.travelTo('2027-01-15T18:00:00-08:00');
  const page = await phone(hana, { timezoneId: 'America/Los_Angeles' });
  await openChallenge(page, challenge);
  await expectShown(page, 'Sat 16 Jan', /Pacific\/Auckland.*starts at 03:00 your time/);
  await tab(page, 'Leaderboard').click();
  await expect(spoken(page, 'My rank 41: Hana (you), 0 points')).toBeInViewport();
  await button(page, 'People around me').click();
  await expect(spoken(page, 'Rank 41: Hana (you), 0 points')).toBeInViewport();
  await button(page, 'Show higher ranks').click();
  await expect(spoken(page, /^Rank 1: Ahead/).nth(9)).toBeAttached();
  await expect(button(page, 'Show higher ranks')).toBeHidden();
});
