import type { Page } from '@playwright/test';
import { joinNew, publishJanuary, times } from '../backend/src/testing/challenges.ts';
import { issueResetCode } from '../backend/src/services/accounts/passwordChanges.ts';
import { PASSWORD } from '../backend/src/testing/testServer.ts';
import { checkBothThemes } from './support/axe.ts';
import { button, expect, field, shown, signIn } from './support/fixtures.ts';
import { groupWithPost } from './support/groups.ts';
import { cutConnection } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { confirm, expectShown } from './support/steps.ts';
import { storedText } from './support/storage.ts';

async function tryToSignIn(page: Page, email: string) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expectShown(page, 'You cannot sign in');
}

test('suspending a bully brings back the posts that they hid, signs them out and tells them why', async ({
  server,
  phoneAt,
}) => {
  const { moderator, ana, group, post, write } = await groupWithPost(server);
  const posts = [post, await write('Second run')];
  const bullies = await times(3, index => server.member(`Bully ${index}`));
  for (const bully of bullies) {
    for (const { id } of posts) {
      await bully.ok('POST /reports', { targetType: 'post', targetId: id, reason: 'Spam' });
    }
  }
  const bully = bullies[0]!;
  const feed = `groups/group/${group.id}`;
  const [author, reader] = [
    await phoneAt(ana, feed),
    await phoneAt(await server.member('Cy'), feed),
  ];
  await expect(author.getByText(/^Hidden from others/)).toHaveCount(2);
  await expectShown(reader, 'No posts yet');
  const theirs = await phoneAt(bully, 'home');
  await expectShown(theirs, 'Hello, Bully 0');

  const staff = await phoneAt(moderator, 'profile/reports');
  await expect(staff.getByText('3 reports')).toHaveCount(2);
  await button(staff, 'Reported by Bully 0. View profile').first().click();
  await button(staff, 'Member options').click();
  await checkBothThemes(staff, 'member-menu');
  await confirm(staff, 'Suspend');
  await expect(field(staff, 'Reason')).toBeVisible();
  await expect(async () => {
    await confirm(staff, 'Suspend');
    await expect(shown(staff, 'Give a reason.')).toBeVisible({ timeout: 500 });
  }).toPass();
  await checkBothThemes(staff, 'suspend');
  await staff.getByRole('radio', { name: 'False reports' }).click();
  await confirm(staff, 'Suspend');
  await expectShown(staff, /^Suspended .+ Reason: False reports$/);
  await checkBothThemes(staff, 'member-suspended');

  for (const page of [author, reader]) {
    await page.reload();
    await expectShown(page, 'First run', 'Second run');
    await expect(page.getByText(/^Hidden from others/)).toHaveCount(0);
  }
  await button(staff, 'Back').click();
  await expect(staff.getByText('2 reports')).toHaveCount(2);
  await expect(button(staff, /^Reported by Bully 0/)).toHaveCount(0);

  await theirs.reload();
  await expectShown(theirs, /^You were signed out/);
  await tryToSignIn(theirs, bully.email);
  await expectShown(theirs, /False reports.*help@example\.com/s);
  await checkBothThemes(theirs, 'suspended');

  await staff.goto('/app/profile/moderator');
  await button(staff, 'Suspended members').click();
  await expectShown(staff, 'Bully 0', 'False reports');
  await checkBothThemes(staff, 'suspensions');
  await button(staff, 'Lift suspension').click();
  await confirm(staff, 'Lift');
  await expectShown(staff, 'Nobody is suspended');
  await checkBothThemes(staff, 'suspensions-empty');
  await button(theirs, 'Back to sign-in').click();
  await signIn(theirs, bully.email);
});

test('someone suspended in a chat is signed out, and deleting their account wipes what their phone kept', async ({
  server,
  phoneAt,
}) => {
  const { creator, challenge } = await publishJanuary(server);
  const bo = await joinNew(server, challenge, 'Bo');
  const page = await phoneAt(bo, `chat/${challenge.id}`);
  await expectShown(page, 'No messages yet');
  const reconnect = await cutConnection(page);
  await page.reload();
  await expectShown(page, 'Offline');
  await field(page, 'Message').fill('Never sent');
  await button(page, 'Send').click();
  await expectShown(page, 'Failed: No connection');
  const opened = page.waitForEvent('websocket');
  reconnect();
  await opened;

  await creator.ok(`PUT /users/${bo.id}/suspension`, { reason: 'Bullying' });
  await expectShown(page, /^You were signed out/);
  await tryToSignIn(page, bo.email);
  expect(await storedText(page)).toContain('Never sent');
  await button(page, 'Delete my account').click();
  await confirm(page, 'Delete');
  await expectShown(page, 'Your account has been deleted.', 'Forgot your password?');
  expect(await storedText(page)).not.toContain(bo.id);
  expect(await creator.outcome(`GET /users/${bo.id}`)).toBe('404 not_found');
});

test('a suspended account whose password has changed meanwhile is not said to be deleted', async ({
  server,
  phone,
}) => {
  const [moderator, bo] = [await server.moderator(), await server.member('Bo')];
  await moderator.ok(`PUT /users/${bo.id}/suspension`, { reason: 'Bullying' });
  const page = await phone();
  await tryToSignIn(page, bo.email);
  const code = await issueResetCode(server.context, bo.email);
  await bo.ok('POST /auth/reset', { email: bo.email, code, password: 'something newer' });
  await button(page, 'Delete my account').click();
  await confirm(page, 'Delete');
  await expectShown(page, 'That e-mail and password do not match.', 'You cannot sign in');
  expect(await moderator.outcome(`GET /users/${bo.id}`)).toBe('200');
});
