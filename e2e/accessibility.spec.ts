import type { Page } from '@playwright/test';
import { seedCommunity } from '../backend/src/demo/community.ts';
import { PASSWORD } from '../backend/src/testing/testServer.ts';
import { checkAccessibility } from './support/axe.ts';
import { button, expect, signIn, tab, test } from './support/fixtures.ts';

// With SCREENSHOTS=folder this also saves a picture of each screen; SIZE=320x568 sets the window.
const [width = 390, height = 844] = process.env.SIZE?.split('x').map(Number) ?? [];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on any screen, ${colorScheme}`, async ({
    server,
    phone,
    travelTo,
  }) => {
    test.setTimeout(900_000);
    await travelTo('2027-01-21T09:30:00Z');
    const { host, moderator, challenges } = await seedCommunity(server.context, () => PASSWORD);
    const open = () =>
      phone(undefined, { colorScheme, viewport: { width, height }, reducedMotion: 'reduce' });
    let page: Page = await open();

    async function check(name: string, ready: string | RegExp, skeletons = 0) {
      await expect(page.getByText(ready).filter({ visible: true }).first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(skeletons);
      await checkAccessibility(page, `${colorScheme}-${name}`);
    }
    async function visit(path: string, name: string, ready: string | RegExp) {
      await page.goto(`/app/${path}`);
      await check(name, ready);
    }

    await check('welcome', 'Forgot your password?');
    await button(page, 'Forgot your password?').click();
    await check('reset', /help@example.com/);
    await button(page, 'Back to sign-in').click();
    await signIn(page, (await server.visitor().signUp('new@example.com', PASSWORD)).email);
    await check('profile-setup', 'Set up your profile');
    await page.getByLabel('Display name').fill('Sam');
    await button(page, 'Continue').click();
    await check('home-empty', 'Join your first challenge');
    await visit(
      `challenges/challenge/${challenges.thisMonth.id}`,
      'detail-outsider',
      /You can still earn/,
    );

    page = await open();
    await signIn(page, host.email);
    await check('home', 'My challenges');
    await visit('challenges', 'challenges', 'Cook it yourself');
    await tab(page, 'Mine').click();
    await check('mine', /Running/);
    await visit('challenge-editor', 'editor', 'Activity 1');
    await visit(
      `challenges/challenge/${challenges.amongFriends.id}`,
      'detail-private',
      'Invite code',
    );
    await button(page, 'Challenge options').click();
    await check('menu', 'Replace invite code');
    await button(page, 'Delete').click();
    await check('question', 'This cannot be undone.');
    await visit(
      `challenges/challenge/${challenges.amongFriends.id}/participants`,
      'participants',
      'Kenji Mori',
    );
    await visit(`challenges/challenge/${challenges.thisMonth.id}`, 'detail', 'Weigh-in');
    await tab(page, 'Progress').click();
    await page.getByText('My days').scrollIntoViewIfNeeded();
    await check('progress', 'Day streak');
    await tab(page, 'Leaderboard').click();
    await page.getByRole('group', { name: /^Rank/ }).nth(4).scrollIntoViewIfNeeded();
    await check('leaderboard', /Provisional/);
    await visit(`challenges/challenge/${challenges.lastMonth.id}`, 'recap', 'Final results.');
    await visit(`log/${challenges.thisMonth.id}`, 'log', /see your photo/);
    await visit(`chat/${challenges.thisMonth.id}`, 'chat', /Welcome back/);
    await visit('groups', 'groups', 'Running');
    await button(page, /^Healthy eating/).click();
    await check('feed', 'A 15-minute dinner');
    await button(page, 'New post').click();
    await check('post-editor', 'Images (optional)');
    await button(page, 'Cancel').click();
    await button(page, '1 comment').first().click();
    await check('post', /Saving this/);
    await button(page, 'Open image 1').click();
    await expect(button(page, 'Zoom in')).toBeVisible();
    await check('photo', /./);
    await visit('home/hydration', 'hydration', '+1 cup');
    await visit('profile', 'profile', 'Edit profile');
    await visit(`profile/member/${host.id}`, 'member', 'Sunday batch cooking');
    await visit('profile/notifications', 'notifications', 'Reminders need the phone app.');
    await visit('edit-profile', 'edit-profile', 'Display name');
    await visit('change-email', 'change-email', 'You will sign in with this address.');
    await visit('change-password', 'change-password', 'Current password');
    await visit('delete-account', 'delete-account', 'This cannot be undone');

    await page.goto('/app/home/hydration');
    await expect(button(page, '+1 cup')).toBeVisible();
    await page.context().setOffline(true);
    await button(page, '+1 cup').click();
    await button(page, 'Back').click();
    await check('home-offline', /queued until/);
    await button(page, 'View').click();
    await check('unsent', '250 ml of water');
    await tab(page, 'Challenges').click();
    await button(page, 'Next month').click();
    await check('failed', 'No connection');

    page = await open();
    await signIn(page, moderator.email);
    await visit('profile/moderator', 'moderator', /has no challenge yet/);
    await visit('profile/reports', 'reports', 'Posted in the wrong group?');
    await visit('group-editor', 'group-editor', 'Cover (optional)');
    await visit('review', 'queue', /^All \(/);
    await button(page, /^Proof:/)
      .first()
      .click();
    await check('proof', 'Their earlier proofs');
    await button(page, 'Reject').click();
    await check('reject', 'The photo is unclear');

    // The server never answers these.
    await page.context().route(
      url => /^\/(reviews|challenges|groups)$/.test(url.pathname),
      () => {},
    );
    for (const [path, title] of [
      ['review', 'Validation queue'],
      ['challenges', 'Monthly'],
      ['groups', 'Groups'],
    ] as const) {
      await page.goto(`/app/${path}`);
      await check(`loading-${path}`, title, 1);
    }
  });
}
