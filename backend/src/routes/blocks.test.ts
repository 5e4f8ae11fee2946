import { randomUUID } from 'node:crypto';
import { BLOCKS_PER_ACCOUNT } from '@wlc/domain';
import { BLOCKS } from '../models/Block.ts';
import { allPages, joinNew, publishJanuary, times } from '../testing/challenges.ts';
import { eventually, openChat } from '../testing/chat.ts';
import type { Client } from '../testing/client.ts';
import { openGroup, report, storeRows, storeUsers } from '../testing/community.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

async function textsAt(reader: Client, path: string) {
  return (await allPages(reader, path)).map(({ text }) => text);
}

test('a block hides posts and comments from the blocker alone, until it is undone', async () => {
  const { author: bully, members, write, titlesFor } = await openGroup(server, 2);
  const [ana, other] = members as [Client, Client];
  const [mine, theirs] = [await write('Mine', {}, ana), await write('Theirs')];
  await bully.ok(`POST /posts/${mine.id}/comments`, { text: 'Rude' });
  await other.ok(`POST /posts/${mine.id}/comments`, { text: 'Kind' });
  const seenBy = async (reader: Client) => [
    await titlesFor(reader),
    await textsAt(reader, `/posts/${mine.id}/comments?limit=1`),
    (await reader.ok(`GET /users/${bully.id}/posts`)).items.length,
    await reader.outcome(`GET /posts/${theirs.id}`),
    await reader.outcome(`GET /posts/${theirs.id}/comments`),
    (await reader.ok(`GET /users/${bully.id}`)).blocked,
  ];
  const everything = [['Theirs', 'Mine'], ['Rude', 'Kind'], 1, '200', '200', false];
  const profileBefore = await bully.ok(`GET /users/${ana.id}`);

  await times(3, () => ana.ok(`PUT /users/${bully.id}/block`));
  expect(await seenBy(ana)).toEqual([
    ['Mine'],
    ['Kind'],
    0,
    '404 not_found',
    '404 not_found',
    true,
  ]);
  expect([
    await seenBy(other),
    await seenBy(bully),
    await bully.ok(`GET /users/${ana.id}`),
  ]).toEqual([everything, everything, profileBefore]);
  await times(2, () => ana.ok(`DELETE /users/${bully.id}/block`));
  expect(await seenBy(ana)).toEqual(everything);
});

test('a block holds at once in an open chat, and in its history', async () => {
  const { challenge, path } = await publishJanuary(server);
  const [ana, bully, other] = (await times(3, () => joinNew(server, challenge))) as [
    Client,
    Client,
    Client,
  ];
  const open = (person: Client) => openChat(server.url, person, challenge.id);
  const [anas, bullys, others] = [await open(ana), await open(bully), await open(other)];
  await bullys.say('Before');
  await ana.ok(`PUT /users/${bully.id}/block`);
  await bullys.say('During');
  await anas.say('Mine');
  for (const query of ['limit=1', 'limit=1&since=1970-01-01T00:00:00Z']) {
    expect(await textsAt(ana, `${path}/messages?${query}`)).toEqual(['Mine']);
    expect(await textsAt(other, `${path}/messages?${query}`)).toEqual(['Mine', 'During', 'Before']);
  }
  await ana.ok(`DELETE /users/${bully.id}/block`);
  await bullys.say('After');
  const all = ['Before', 'During', 'Mine', 'After'];
  await eventually(() =>
    expect([anas.texts(), bullys.texts(), others.texts()]).toEqual([
      ['Before', 'Mine', 'After'],
      all,
      all,
    ]),
  );
});

test('a block is no bar to reporting, nor to moderating', async () => {
  const { moderator, author, members, write, openReports } = await openGroup(server, 1);
  const post = await write('Nasty');
  await Promise.all([moderator, members[0]!].map(who => who.ok(`PUT /users/${author.id}/block`)));
  expect([await report(members[0]!, 'post', post), await openReports()]).toMatchObject([
    '201',
    [{ target: { title: 'Nasty' } }],
  ]);
  expect(await moderator.outcome(`DELETE /posts/${post.id}`)).toBe('204');
});

test('an account blocks up to 1,000 others, and lists them newest first', async () => {
  const ana = await server.member();
  const [last, extra, ...earlier] = await storeUsers(server, BLOCKS_PER_ACCOUNT + 1);
  await storeRows(server, BLOCKS, earlier.length, index => ({
    blockerId: ana.id,
    blockedId: earlier[index]!.id,
  }));
  const block = ({ id }: { id: string }) => ana.outcome(`PUT /users/${id}/block`);
  expect([
    await block(ana),
    await block({ id: randomUUID() }),
    await block(last!),
    await block(last!),
    await block(extra!),
  ]).toEqual(['403 forbidden', '404 not_found', '204', '204', '403 forbidden']);
  expect((await allPages(ana, '/blocks?limit=100')).map(({ id }) => id)).toEqual(
    [...earlier, last!].map(({ id }) => id).reverse(),
  );
  await ana.ok(`DELETE /users/${last!.id}/block`);
  expect(await block(extra!)).toBe('204');
});
