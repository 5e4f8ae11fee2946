import type { Page } from '@playwright/test';
import { join, publishJanuary } from '../backend/src/testing/challenges.ts';
import { openChat } from '../backend/src/testing/chat.ts';
import { PASSWORD, type TestServer } from '../backend/src/testing/testServer.ts';
import { checkBothThemes } from './support/axe.ts';
import { button, expect, field, shown, tab } from './support/fixtures.ts';
import { cutConnection } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { chooseFromMenu, confirm, expectShown } from './support/steps.ts';
import { storedText } from './support/storage.ts';

/** Ana and Bo share a group and a chat. Each of Bo's writings has the word "rude". */
async function neighbours(server: TestServer) {
  const { creator, challenge } = await publishJanuary(server);
  const group = await creator.ok('POST /groups', { name: 'Running' });
  const [ana, bo] = [await server.member('Ana'), await server.member('Bo')];
  for (const member of [ana, bo]) {
    await member.ok(`POST /groups/${group.id}/join`);
    await join(member, challenge);
  }
  const posts = `POST /groups/${group.id}/posts`;
  const post = await ana.ok(posts, { title: 'First run', description: 'Round the lake' });
  const bosPost = await bo.ok(posts, { title: 'A rude post', description: 'Too slow' });
  await bo.ok(`POST /posts/${post.id}/comments`, { text: 'A rude comment' });
  await (await openChat(server.url, ana, challenge.id)).say('Good morning');
  const bosChat = await openChat(server.url, bo, challenge.id);
  await bosChat.say('A rude message');
  return { ana, bo, challenge, group, post, bosPost, bosChat };
}

async function say(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
  await expect(button(page, `Options: ${text}`)).toBeVisible();
}

async function blockFromProfile(page: Page) {
  await chooseFromMenu(page, 'Member options', 'Block');
  await confirm(page, 'Block');
  await expectShown(page, 'Blocked.', 'You have blocked them');
}

test('a block takes their posts, comments and messages off my screens and my phone, and off nobody else’s', async ({
  server,
  phoneAt,
}) => {
  const { ana, bo, challenge, group, post, bosPost } = await neighbours(server);
  const page = await phoneAt(ana, `chat/${challenge.id}`);
  await expectShown(page, 'A rude message');
  await expect.poll(() => storedText(page)).toContain('A rude message');
  await page.goto(`/app/groups/post/${bosPost.id}`);
  await expectShown(page, 'A rude post');
  await expect.poll(() => storedText(page)).toContain('A rude post');
  await page.goto(`/app/groups/group/${group.id}`);
  await button(page, /^First run/).click();
  await expectShown(page, 'A rude comment');
  await expect
    .poll(async () => (await storedText(page)).match(/A rude \w+/g)?.sort())
    .toEqual(['A rude comment', 'A rude message', 'A rude post', 'A rude post']);

  await button(page, /^Bo /).click();
  await blockFromProfile(page);
  await checkBothThemes(page, 'member-blocked');
  expect(await storedText(page)).not.toContain('rude');
  const reconnect = await cutConnection(page);
  await button(page, 'Back').click();
  await expectShown(page, 'Offline', 'Round the lake');
  await expect(shown(page, /rude/)).toBeHidden();
  await button(page, 'Back').click();
  await expectShown(page, 'Running', 'First run');
  await expect(page.getByText(/rude/)).toHaveCount(0);
  reconnect();

  const his = await phoneAt(bo, `groups/post/${post.id}`);
  await expectShown(his, 'First run', 'A rude comment');
  await button(his, /^Ana /).click();
  await expectShown(his, 'Level 1', 'First run');
  await expect(his.getByText(/block/i)).toHaveCount(0);

  await page.goto(`/app/groups/group/${group.id}`);
  await expectShown(page, 'First run');
  await expect(page.getByText(/rude/)).toHaveCount(0);
  await tab(page, 'Profile').click();
  await button(page, 'Blocked members').click();
  await expectShown(page, 'Bo');
  await checkBothThemes(page, 'blocked');
  await button(page, 'Unblock Bo').click();
  await expectShown(page, 'Nobody is blocked');
  await checkBothThemes(page, 'blocked-empty');
  await tab(page, 'Groups').click();
  await expectShown(page, 'A rude post');
});

test('blocking from a chat message empties the open chat of them, and unblocking brings back what was said meanwhile', async ({
  server,
  phoneAt,
}) => {
  const { ana, bo, challenge } = await neighbours(server);
  const [page, his] = [
    await phoneAt(ana, `chat/${challenge.id}`),
    await phoneAt(bo, `chat/${challenge.id}`),
  ];
  await field(page, 'Message').fill('Half written');
  await chooseFromMenu(page, 'Options: A rude message', 'View profile');
  await blockFromProfile(page);
  await button(page, 'Back').click();
  await expect(field(page, 'Message')).toHaveValue('Half written');

  await say(his, 'Still rude');
  await say(page, 'Lovely day');
  await expectShown(his, 'Lovely day', 'A rude message');
  await expect(page.getByText(/rude/)).toHaveCount(0);

  // An address that opens the profile above the chat would reload the app, so history leads there.
  await page.goForward();
  await button(page, 'Unblock').click();
  await expectShown(page, 'A rude post');
  await button(page, 'Back').click();
  await expectShown(page, 'A rude message', 'Still rude');
});

test('a block made on another device clears this one once the profile is opened', async ({
  server,
  phoneAt,
}) => {
  const { ana, bo, group } = await neighbours(server);
  const page = await phoneAt(ana, `groups/group/${group.id}`);
  await expect.poll(() => storedText(page)).toContain('A rude post');
  await ana.ok(`PUT /users/${bo.id}/block`);
  await button(page, /^Bo /).click();
  await expectShown(page, 'You have blocked them');
  await expect.poll(() => storedText(page)).not.toContain('rude');
});

test('the messages of an account that is deleted leave an open chat', async ({
  server,
  phoneAt,
}) => {
  const { ana, bo, challenge, bosChat } = await neighbours(server);
  const page = await phoneAt(ana, `chat/${challenge.id}`);
  await say(page, 'Anyone there?');
  await bosChat.say('Rude again');
  await expectShown(page, 'Rude again');
  await bo.ok('DELETE /account', { password: PASSWORD });
  await expect(page.getByText('Message deleted')).toHaveCount(2);
  await expect(shown(page, 'Bo')).toBeHidden();
  await expect.poll(() => storedText(page)).not.toMatch(/rude/i);
});

test('a feed whose first pages hold only blocked posts goes on to those that follow', async ({
  server,
  phoneAt,
}) => {
  const { ana, group } = await neighbours(server);
  const page = await phoneAt(ana, 'groups');
  // The server sends such a page after passing over a thousand posts.
  const emptyPages: Record<string, string> = { '': 'second', second: 'third' };
  await page.route(`**/groups/${group.id}/posts*`, async route => {
    const url = new URL(route.request().url());
    const nextCursor = emptyPages[url.searchParams.get('cursor') ?? ''];
    const response = await route.fetch({ url: url.origin + url.pathname });
    await route.fulfill({ response, ...(nextCursor && { json: { items: [], nextCursor } }) });
  });
  await button(page, /^Running/).click();
  await expectShown(page, 'First run');
});
