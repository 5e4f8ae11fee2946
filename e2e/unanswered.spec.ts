import type { Page } from '@playwright/test';
import { SAFE_TO_RETRY } from './everyAction/action.ts';
import { cooking, newWorld, type World } from './everyAction/world.ts';
import { test as base, button, expect, field } from './support/fixtures.ts';
import { chooseFromMenu, confirm, expectShown } from './support/steps.ts';

const test = base.extend<{ post: World & { page: Page; path: string } }>({
  async post({ server, phone }, use) {
    const world = await newWorld(server);
    const { soup } = await cooking(world, world.bo);
    const page = await phone(world.ana, { serviceWorkers: 'block' });
    await page.goto(`/app/groups/post/${soup.id}`);
    await expectShown(page, '0 comments');
    await use({ ...world, page, path: `/posts/${soup.id}` });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

const loseReplies = (page: Page, url: string) =>
  page.route(url, route => route.fetch().then(() => route.abort()));

// For `route.fetch`, which does not go through the browser.
test.use({ ignoreHTTPSErrors: true });

test('"No connection" is said only of a change that never left, also on a signal that carries requests one way', async ({
  post: { page, path, ana },
}) => {
  await loseReplies(page, '**');
  await page.getByRole('checkbox', { name: '0 likes' }).click();
  await expectShown(page, 'Offline', SAFE_TO_RETRY);

  await field(page, 'Comment').fill('Tasty');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText(/No connection$/);
  expect(await ana.ok(`GET ${path}`)).toMatchObject({ likeCount: 1, commentCount: 0 });
});

test('leaving an unanswered comment does not call it unsaved', async ({ post: { page } }) => {
  await field(page, 'Comment').fill('Tasty');
  await loseReplies(page, '**/comments');
  await button(page, 'Send').click();
  await expectShown(page, SAFE_TO_RETRY);
  await button(page, 'Back').click();
  await expectShown(page, 'Leave without knowing?');
});

test('a report on its way cannot be dismissed, so its failure is shown with the reason kept', async ({
  post: { page },
}) => {
  let cut = () => {};
  const untilCut = new Promise<void>(resolve => (cut = resolve));
  await page.route('**/reports', route => untilCut.then(() => route.abort()));
  await chooseFromMenu(page, 'Options: Soup', 'Report');
  await field(page, 'Reason (optional)').fill('Too salty');
  await Promise.all([page.waitForRequest('**/reports'), confirm(page, 'Report')]);
  await page.keyboard.press('Escape');
  cut();
  await expectShown(page, SAFE_TO_RETRY);
  await expect(field(page, 'Reason (optional)')).toHaveValue('Too salty');

  await page.keyboard.press('Escape');
  await expect(field(page, 'Reason (optional)')).toBeHidden();
});
