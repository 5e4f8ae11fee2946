import type { Page } from '@playwright/test';
import {
  createChallenge,
  joinNew,
  log,
  publishJanuary,
} from '../backend/src/testing/challenges.ts';
import type { Client } from '../backend/src/testing/client.ts';
import { checkBothThemes } from './support/axe.ts';
import { button, expect, field, shown, tab } from './support/fixtures.ts';
import { pressAndLoseReply } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { chooseFromMenu, confirm, expectShown, spoken, untilWritten } from './support/steps.ts';

const PRIVATE = { visibility: 'private' };
const people = (page: Page) => button(page, /\d points? · /);
const onlyHost = (page: Page) => page.getByRole('switch', { name: /^Host without taking part/ });
const challengesOf = async (person: Client) => (await person.ok('GET /challenges?mine=true')).items;

async function describeWalkingClub(page: Page) {
  await field(page, 'Title').fill('Walking club');
  await field(page, 'Name').fill('Walk');
}

test('a host searches participants and puts the quietest first; a member only searches', async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge } = await publishJanuary(server, PRIVATE);
  const ana = await joinNew(server, challenge, 'Ana María');
  const bo = await joinNew(server, challenge, 'Bo Marsh');
  await joinNew(server, challenge, 'Omar');
  for (const [index, person] of [bo, creator, ana].entries()) {
    server.travelTo(Date.UTC(2027, 0, 2 + index, 12));
    await log(person, challenge, 'Weigh-in');
  }
  const link = `challenges/challenge/${challenge.id}/participants`;
  const host = await phoneAt(creator, link);
  await host.getByRole('radio', { name: 'Quietest first' }).click();
  await expect(people(host)).toHaveText([
    /Omar.*nothing logged yet/,
    /Bo Marsh.*last logged 2 Jan/,
    /Creator.*Creator.*last logged 3 Jan/,
    /Ana María.*last logged 4 Jan/,
  ]);
  await checkBothThemes(host, 'participants-host');
  await field(host, 'Search by name').pressSequentially('mar');
  await expect(people(host)).toHaveText([/Bo Marsh/, /Ana María/]);
  await expect(field(host, 'Search by name')).toBeFocused();
  await field(host, 'Search by name').fill('zed');
  await expectShown(host, 'Nobody found');

  const member = await phoneAt(ana, link);
  await field(member, 'Search by name').fill('bo');
  await expect(people(member)).toHaveText([/Bo Marsh.*joined 1 Jan/]);
  await expect(member.getByRole('radio').or(button(member, /^Options/))).toHaveCount(0);
});

test('someone who has left is removed, and after the end readmitting restores a place', async ({
  server,
  phoneAt,
  travelTo,
}) => {
  const { creator, challenge, path } = await publishJanuary(server, {
    ...PRIVATE,
    takePart: false,
  });
  const [ana, bo] = [
    await joinNew(server, challenge, 'Ana'),
    await joinNew(server, challenge, 'Bo'),
  ];
  await log(ana, challenge, 'Weigh-in');
  await creator.ok(`DELETE ${path}/participants/${ana.id}`);
  await bo.ok(`POST ${path}/leave`);
  const link = `challenges/challenge/${challenge.id}`;

  const host = await phoneAt(creator, `${link}/participants`);
  await tab(host, 'Left').click();
  await expect(people(host)).toHaveText([/Bo/]);
  await chooseFromMenu(host, 'Options: Bo', 'Remove');
  await confirm(host, 'Remove');
  await expectShown(host, 'Nobody has left.');
  const leaver = await phoneAt(bo, 'challenges');
  await field(leaver, 'Join with code').fill(challenge.inviteCode!);
  await button(leaver, 'Join').click();
  await expectShown(leaver, /removed/);

  await travelTo('2027-02-10T12:00:00Z');
  await tab(host, 'Removed').click();
  for (const name of ['Ana', 'Bo']) {
    await chooseFromMenu(host, `Options: ${name}`, 'Readmit');
    await expectShown(host, /puts them straight back in the results, unless they had left/);
    await confirm(host, 'Readmit');
    await expectShown(host, `${name} has been readmitted.`);
  }
  const member = await phoneAt(ana, `${link}?segment=leaderboard`);
  await expect(spoken(member, /^Rank/)).toHaveAccessibleName('Rank 1: Ana (you), 50 points');
});

test('Remove is offered until the results are final', async ({ server, phoneAt }) => {
  const { creator, challenge } = await publishJanuary(server, PRIVATE);
  await joinNew(server, challenge, 'Ana');
  await log(await joinNew(server, challenge, 'Bo'), challenge, 'Meal');
  server.travelTo('2027-02-10T12:00:00Z');
  const asked = (page: Page) => page.waitForResponse(/\/leaderboard\?/);
  const host = await phoneAt(creator, `challenges/challenge/${challenge.id}`);
  await expectShown(host, /^Provisional/);
  await chooseFromMenu(host, 'Challenge options', 'Participants');
  await chooseFromMenu(host, 'Options: Bo', 'Remove');
  // Bo's proof was all that the results waited for.
  await Promise.all([asked(host), confirm(host, 'Remove')]);
  await expect(people(host)).toHaveText([/Creator/, /Ana/]);
  await button(host, 'Options: Ana').click();
  await expect(button(host, 'See their month')).toBeVisible();
  await expect(button(host, 'Remove')).toBeHidden();
});

test('provisional results tell the host that they wait for them, and the file says so too', async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge } = await publishJanuary(server, PRIVATE);
  await log(await joinNew(server, challenge, 'Ana'), challenge, 'Meal');
  await log(creator, challenge, 'Meal');
  server.travelTo('2027-02-10T12:00:00Z');
  const host = await phoneAt(creator, `challenges/challenge/${challenge.id}`);
  await expectShown(
    host,
    'Provisional. 1 entry waits for review by you. 1 entry waits for review by a moderator.',
  );
  const download = host.waitForEvent('download');
  await chooseFromMenu(host, 'Challenge options', 'Export results (CSV)');
  expect((await download).suggestedFilename()).toBe('January-reset-provisional-results.csv');
});

test('a creator with no moderator is told in the editor, and hosts without taking part', async ({
  server,
  phoneAt,
}) => {
  const ana = await server.member('Ana');
  const page = await phoneAt(ana, 'challenge-editor');
  const warning = shown(page, /^Nobody could review your own proofs/);
  await describeWalkingClub(page);
  await expect(warning).toBeHidden();
  await page.getByRole('switch', { name: /photo/i }).click();
  await warning.scrollIntoViewIfNeeded();
  await checkBothThemes(page, 'editor-no-moderator');
  await onlyHost(page).click();
  await expect(warning).toBeHidden();
  await untilWritten(page);
  await page.reload();
  await expect(onlyHost(page)).toBeChecked();
  await button(page, 'Save').click();
  await expectShown(page, 'Upcoming (1)', 'Hosting');
  await checkBothThemes(page, 'mine-hosting');

  const [challenge] = await challengesOf(ana);
  const bo = await joinNew(server, challenge, 'Bo');
  const member = await phoneAt(bo, `challenges/challenge/${challenge.id}?segment=leaderboard`);
  await expect(spoken(member, /^Rank/)).toHaveAccessibleName('Rank 1: Bo (you), 0 points');

  await server.moderator();
  const counted = member.waitForResponse('**/reviews/counts');
  await member.goto('/app/challenge-editor');
  await counted;
  await member.getByRole('switch', { name: /photo/i }).click();
  await expect(member.getByRole('switch', { name: /photo/i })).toBeChecked();
  await expect(shown(member, /^Nobody could review/)).toBeHidden();
});

test('a creator with no moderator is also told when an edit asks for photos', async ({
  server,
  phoneAt,
}) => {
  const ana = await server.member('Ana');
  const { id } = await createChallenge(ana, {
    ...PRIVATE,
    startDate: '2027-01-20',
    activities: [{ name: 'Walk', points: 10, proofRequired: false, frequency: 'daily' }],
  });
  const page = await phoneAt(ana, `challenge-editor?editId=${id}`);
  await page.getByRole('switch', { name: /photo/i }).click();
  await expectShown(page, /^Nobody could review your own proofs/);
});

test('a member whose creator is absent is told when there is no moderator to ask', async ({
  server,
  phoneAt,
}) => {
  const { challenge } = await publishJanuary(server, PRIVATE);
  const ana = await joinNew(server, challenge, 'Ana');
  await log(ana, challenge, 'Meal');
  server.travelTo('2027-01-10T12:00:00Z');
  const page = await phoneAt(ana, `challenges/challenge/${challenge.id}`);
  await expectShown(page, 'There is no moderator yet who could review for you.');
  await server.moderator();
  await page.reload();
  await expect(button(page, 'Ask a moderator')).toBeVisible();
  await expect(shown(page, /^There is no moderator/)).toBeHidden();
});

for (const [first, state] of [
  ['take part', 'left'],
  ['only host', 'active'],
]) {
  test(`a create that said "${first}" and lost its reply ends as the switch says`, async ({
    server,
    phoneAt,
  }) => {
    const ana = await server.member();
    const page = await phoneAt(ana, 'challenge-editor');
    await describeWalkingClub(page);
    await (first === 'only host' && onlyHost(page).click());
    await pressAndLoseReply(page, 'Save', 'POST /challenges');
    const [{ id }] = await challengesOf(ana);
    await onlyHost(page).click();
    await button(page, 'Save').click();
    await expectShown(page, 'Saved.');
    expect(await challengesOf(ana)).toMatchObject([{ id, me: { state } }]);
    await expect(shown(page, 'Hosting')).toBeVisible({ visible: state === 'left' });
  });
}
