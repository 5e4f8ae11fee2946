import { blankMessages, sendMessage } from '../backend/src/services/chat/messages.ts';
import { sql } from '../backend/src/database/sql.ts';
import { openContext } from '../backend/src/context/context.ts';
import { joinNew, publishJanuary, times } from '../backend/src/testing/challenges.ts';
import { openChat } from '../backend/src/testing/chat.ts';
import { makePhoto } from '../backend/src/testing/photos.ts';
import { button, choosePhotos, expect, field, shown, tab, test } from './support/fixtures.ts';
import { addPhotos, chooseFromMenu, confirm, expectShown, untilStored } from './support/steps.ts';

test('after an outage a chat has each missed message once, in order, and a failed one is retried by hand', async ({
  server,
  phone,
}) => {
  const { creator, challenge, path } = await publishJanuary(server, { visibility: 'private' });
  const older = await (await openChat(server.url, creator, challenge.id)).say('Regretted');
  const page = await phone(await joinNew(server, challenge, 'Bo'), {
    viewport: { width: 390, height: 3600 },
  });
  await page.goto(`/app/chat/${challenge.id}`);
  await expectShown(page, 'Regretted');
  await untilStored(page);
  server.travelTo('2027-01-01T13:00:00Z');
  await server.halt();
  await page.reload();
  await expectShown(page, 'Offline', 'Regretted');
  await server.resume();
  await page.waitForEvent('websocket', { timeout: 60_000 });
  await server.halt();
  await field(page, 'Message').fill('Anyone there?');
  await button(page, 'Send').click();
  await expectShown(page, 'Failed: No connection');

  const meanwhile = await openContext(server.context.settings, { now: server.now });
  const missed = Array.from({ length: 110 }, (_, index) => `Missed ${index}`);
  for (const text of missed) {
    await sendMessage(
      meanwhile,
      { id: creator.id, role: 'member', signInId: '', timeZone: 'UTC' },
      challenge.id,
      { text },
    );
  }
  await meanwhile.db.write(tx => blankMessages(meanwhile, tx, sql`id = ${older.id}`));
  await meanwhile.close();
  await server.resume();

  await expect(page.getByText(/^(Missed \d+|Regretted|Message deleted)$/)).toHaveText(
    [...missed.reverse(), 'Message deleted'],
    { timeout: 60_000 },
  );
  await expect(async () => {
    await button(page, 'Retry').click({ timeout: 1000 });
    await expectShown(page, /^You · /);
  }).toPass();
  expect((await creator.ok(`GET ${path}/messages?limit=2`)).items).toMatchObject([
    { text: 'Anyone there?' },
    { text: 'Missed 109' },
  ]);
});

test('a chat takes images, deletes, pages back, and shuts on someone who is removed', async ({
  server,
  phone,
}) => {
  const { creator, challenge, path } = await publishJanuary(server, { visibility: 'private' });
  const bo = await joinNew(server, challenge, 'Bo');
  const chat = await openChat(server.url, creator, challenge.id);
  await times(45, index => chat.say(`Earlier ${index}`));
  const page = await phone(bo);
  await page.goto(`/app/chat/${challenge.id}`);
  await expectShown(page, 'Earlier 44');
  await choosePhotos(page, () => button(page, 'Add an image').click(), await makePhoto());
  await expectShown(page, 'Remove image');
  await button(page, 'Send').click();
  await expect(button(page, 'Open image').locator('img')).toBeVisible();
  await chooseFromMenu(page, 'Options: image', 'Delete');
  await confirm(page, 'Delete');
  await expectShown(page, 'Message deleted');
  await expect(async () => {
    await page
      .getByText(/^Earlier/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(shown(page, 'Earlier 0')).toBeVisible({ timeout: 500 });
  }).toPass();
  await creator.ok(`DELETE ${path}/participants/${bo.id}`);
  await expectShown(page, 'You were removed from this challenge.');
});

test('a moderator publishes a group; a member likes, comments and reports; the moderator removes the post', async ({
  server,
  phone,
}) => {
  const author = await server.member('Ana');
  const [moderator, bo] = [
    await phone(await server.moderator()),
    await phone(await server.member('Bo')),
  ];
  await tab(moderator, 'Profile').click();
  await button(moderator, 'Moderator mode').click();
  await button(moderator, /^New group/).click();
  await field(moderator, 'Name').fill('Running');
  await addPhotos(moderator, 1);
  await button(moderator, 'Publish').click();
  await expect(field(moderator, 'Name')).toBeHidden();
  const [group] = (await author.ok('GET /groups')).items;
  await author.ok(`POST /groups/${group.id}/join`);
  const post = await author.ok(`POST /groups/${group.id}/posts`, {
    title: 'Buy my tea',
    description: 'It melts fat.',
  });

  await bo.goto(`/app/groups/post/${post.id}`);
  await button(bo, 'Join the group to comment').click();
  await field(bo, 'Comment').fill('Does it?');
  await button(bo, 'Send').click();
  await bo.getByRole('checkbox', { name: '0 likes' }).click();
  await expectShown(bo, '1 comment', '1 like');
  await chooseFromMenu(bo, 'Options: Does it?', 'Delete');
  await confirm(bo, 'Delete');
  await expectShown(bo, '0 comments');
  await chooseFromMenu(bo, 'Options: Buy my tea', 'Report');
  await bo.getByRole('radio', { name: 'Spam' }).click();
  await confirm(bo, 'Report');
  await expectShown(bo, /^Reported/);

  await button(moderator, /^Reports/).click();
  await expectShown(moderator, 'Buy my tea', 'Spam');
  await button(moderator, 'Remove').click();
  await confirm(moderator, 'Remove');
  await expectShown(moderator, 'No open reports');
  expect(await author.outcome(`GET /posts/${post.id}`)).toBe('404 not_found');
});
