import type { Page } from '@playwright/test';
import { REPORTS_PER_DAY } from '@wlc/domain';
import { join, publishJanuary, times } from '../backend/src/testing/challenges.ts';
import { openChat } from '../backend/src/testing/chat.ts';
import { checkBothThemes } from './support/axe.ts';
import { button, expect, field, shown, tab } from './support/fixtures.ts';
import { groupWithPost } from './support/groups.ts';
import { pressAndStayCutOff } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { chooseFromMenu, confirm, expectShown } from './support/steps.ts';

/** A name with its marks, by what a screen reader says for it. */
const named = (page: Page, spoken: string) => page.getByRole('img', { name: spoken, exact: true });

async function report(page: Page, menu: string, reason: string) {
  await chooseFromMenu(page, menu, 'Report');
  await field(page, 'Reason (optional)').fill(reason);
  await confirm(page, 'Report');
}

test('reports on one post are one row, with what was reported and how it reads now', async ({
  server,
  phoneAt,
}) => {
  const { moderator, ana, post } = await groupWithPost(server);
  for (const [reason, description] of [
    ['Spam', 'Buy my tea'],
    ['Unsafe advice', 'Nothing to see'],
  ]) {
    const reporter = await server.member();
    await reporter.ok('POST /reports', { targetType: 'post', targetId: post.id, reason });
    await ana.ok(`PATCH /posts/${post.id}`, { description });
  }
  const page = await phoneAt(moderator, 'profile/reports');
  await expectShown(page, '2 reports', 'Spam', 'Unsafe advice');
  await expect(button(page, 'Keep')).toHaveCount(1);
  await expect(page.getByText(/^(As .+|Round the lake|Buy my tea|Nothing to see)$/)).toHaveText([
    'As first reported',
    'Round the lake',
    'As reported later',
    'Buy my tea',
    'As it is now',
    'Nothing to see',
  ]);
  await checkBothThemes(page, 'reports-edited');
  await button(page, /^Ana /).click();
  await expect(button(page, 'Member options')).toBeVisible();
});

test('a reported profile loses its name and avatar, and its owner is asked for a new name', async ({
  server,
  phoneAt,
}) => {
  const [moderator, ana] = [await server.moderator(), await server.member('Ana')];
  const bo = await server.member('Rude name');
  await bo.ok('PATCH /account', { avatarKey: await bo.upload(), goal: 'Run 5 km' });
  const his = await phoneAt(bo, 'home');
  const hers = await phoneAt(ana, `groups/member/${bo.id}`);
  await button(hers, 'Member options').click();
  await expect(hers.getByRole('dialog').getByRole('button')).toHaveText([
    /Report/,
    /Block/,
    'Cancel',
  ]);
  await confirm(hers, 'Cancel');
  await report(hers, 'Member options', 'Look at it');
  await expectShown(hers, /^Reported/);

  const staff = await phoneAt(moderator, 'profile/reports');
  await expectShown(staff, /^Their profile/, 'Rude name', 'Look at it');
  await checkBothThemes(staff, 'reports-profile');
  await button(staff, 'Remove').click();
  await expectShown(staff, /^It loses its name and avatar/);
  await confirm(staff, 'Remove');
  await expectShown(staff, 'No open reports');

  await tab(his, 'Profile').click();
  await expectShown(his, 'Choose a new name', /^A moderator cleared your name/);
  await checkBothThemes(his, 'name-cleared');
  await field(his, 'Display name').fill('Bo');
  await button(his, 'Continue').click();
  await expect(tab(his, 'Profile')).toBeVisible();
  expect(await bo.ok('GET /account')).toMatchObject({
    displayName: 'Bo',
    avatarUrl: null,
    goal: 'Run 5 km',
  });
});

test('a report whose profile a moderator has cleared says that nothing is left', async ({
  server,
  phoneAt,
}) => {
  const [moderator, ana] = [await server.moderator(), await server.member('Ana')];
  const bo = await server.member('Rude name');
  await ana.ok('POST /reports', { targetType: 'user', targetId: bo.id });
  const staff = await phoneAt(moderator, 'profile/reports');
  await button(staff, /^Rude name /).click();
  await chooseFromMenu(staff, 'Member options', 'Clear name');
  await confirm(staff, 'Clear');
  await expectShown(staff, 'Name cleared.');
  await button(staff, 'Back').click();
  await expectShown(staff, 'Rude name', 'As it is now', 'No name or avatar');
});

test('a reported challenge has its words replaced, and goes on', async ({ server, phoneAt }) => {
  const { challenge, path } = await publishJanuary(server, { visibility: 'private' });
  const [moderator, ana] = [await server.moderator(), await server.member('Ana')];
  await join(ana, challenge);
  const hers = await phoneAt(ana, `challenges/challenge/${challenge.id}`);
  await report(hers, 'Challenge options', 'Starving');
  await expectShown(hers, /^Reported/);

  const staff = await phoneAt(moderator, 'profile/reports');
  await expectShown(staff, /^Their challenge/, challenge.title, 'Starving');
  await checkBothThemes(staff, 'reports-challenge');
  await button(staff, 'Remove').click();
  await expectShown(staff, /^Its words are replaced/);
  await confirm(staff, 'Remove');
  await expectShown(staff, 'No open reports');
  const { title, me } = await ana.ok(`GET ${path}`);
  expect([title === challenge.title, me.state]).toEqual([false, 'active']);
});

test('a report past the daily limit is refused, and its reason stays', async ({
  server,
  phoneAt,
}) => {
  const { group, write } = await groupWithPost(server);
  const bo = await server.member('Bo');
  for (const { id } of await times(REPORTS_PER_DAY, index => write(`Run ${index}`))) {
    await bo.ok('POST /reports', { targetType: 'post', targetId: id });
  }
  await write('One too many');
  const page = await phoneAt(bo, `groups/group/${group.id}`);
  await report(page, 'Options: One too many', 'Carefully worded');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(String(REPORTS_PER_DAY));
  await expect(field(page, 'Reason (optional)')).toHaveValue('Carefully worded');
  await checkBothThemes(page, 'report-limit');
});

test('a moderator removes a comment and a post where they read them, then deletes the group', async ({
  server,
  phoneAt,
}) => {
  const { moderator, ana, group, post, write } = await groupWithPost(server);
  await write('Second run');
  await ana.ok(`POST /posts/${post.id}/comments`, { text: 'Buy my tea' });
  const hers = await phoneAt(ana, `groups/group/${group.id}`);
  await expectShown(hers, 'Second run');
  await expect(button(hers, 'Delete group')).toBeHidden();
  const page = await phoneAt(moderator, 'groups');
  await button(page, /^Running/).click();
  await button(page, /^First run/).click();
  await chooseFromMenu(page, 'Options: Buy my tea', 'Remove');
  await confirm(page, 'Remove');
  await expectShown(page, '0 comments');
  await chooseFromMenu(page, 'Options: First run', 'Remove');
  await confirm(page, 'Remove');
  await expectShown(page, 'Second run');
  await expect(shown(page, 'First run')).toBeHidden();
  await checkBothThemes(page, 'group-as-moderator');

  await button(page, 'Delete group').click();
  await confirm(page, 'Delete');
  await expectShown(page, 'Group deleted.');
  await expect(shown(page, 'Running')).toBeHidden();
  await hers.reload();
  await expectShown(hers, 'Not available');
  await expect(button(hers, 'New post')).toBeHidden();
});

test('publishing a group again after it arrived and was deleted says so, and then makes it anew', async ({
  server,
  phoneAt,
}) => {
  const [moderator, other] = [await server.moderator(), await server.moderator()];
  const page = await phoneAt(moderator, 'group-editor');
  await field(page, 'Name').fill('Running');
  const reconnect = await pressAndStayCutOff(page, 'Publish', 'POST /groups');
  await other.ok(`DELETE /groups/${(await other.ok('GET /groups')).items[0].id}`);
  reconnect();
  await button(page, 'Retry').click();
  await expectShown(page, /a moderator has deleted it since/);
  await button(page, 'Publish').click();
  await expect(field(page, 'Name')).toBeHidden();
  expect((await other.ok('GET /groups')).items).toMatchObject([{ name: 'Running' }]);
});

test('a name cannot imitate the mark of a moderator or a creator', async ({ server, phoneAt }) => {
  const { creator, challenge } = await publishJanuary(server, { visibility: 'private' });
  await creator.ok('PATCH /account', { displayName: 'Cy' });
  const [ana, poser] = [await server.moderator('Ana'), await server.member('Ana 🛡 Moderator')];
  const group = await ana.ok('POST /groups', { name: 'Running' });
  for (const member of [creator, ana, poser]) {
    await (member !== creator && join(member, challenge));
    await (await openChat(server.url, member, challenge.id)).say('Trust me');
    await member.ok(`POST /groups/${group.id}/join`);
    await member.ok(`POST /groups/${group.id}/posts`, { title: 'Rules', description: 'Trust me' });
  }
  const reader = await server.member('Bo');
  await join(reader, challenge);
  const page = await phoneAt(reader, `chat/${challenge.id}`);
  const filledParts = (spoken: string) =>
    named(page, spoken)
      .first()
      .evaluate(name =>
        [...name.children]
          .filter(part => getComputedStyle(part).backgroundColor !== 'rgba(0, 0, 0, 0)')
          .map(part => part.lastChild?.textContent),
      );

  expect(await filledParts('Creator, named Cy')).toEqual(['Creator']);
  for (const [place, link] of Object.entries({
    chat: `chat/${challenge.id}`,
    feed: `groups/group/${group.id}`,
  })) {
    await page.goto(`/app/${link}`);
    expect(await filledParts('Moderator, named Ana')).toEqual(['Moderator']);
    expect(await filledParts('Member, named Ana 🛡 Moderator')).toEqual([]);
    await checkBothThemes(page, `marks-${place}`);
  }
  await button(page, /^Moderator, named Ana/).click();
  await expectShown(page, 'Level 1');
  await expect(named(page, 'Moderator, named Ana')).toHaveCount(2);
  await checkBothThemes(page, 'marks-profile');
  await page.goto(`/app/challenges/challenge/${challenge.id}`);
  await expect(named(page, 'Creator, named Cy')).toBeVisible();
  await checkBothThemes(page, 'marks-challenge');
});
