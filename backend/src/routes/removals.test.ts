import { randomUUID } from 'node:crypto';
import { sql } from '../database/sql.ts';
import { ROWS_PER_STEP } from '../database/steps.ts';
import { runUpkeep } from '../jobs/upkeep.ts';
import { COMMENTS } from '../models/Comment.ts';
import { GROUP_MEMBERS } from '../models/GroupMember.ts';
import { POST_LIKES } from '../models/PostLike.ts';
import { findProblems } from '../services/operations/check.ts';
import { joinNew, publishJanuary, times } from '../testing/challenges.ts';
import { openChat } from '../testing/chat.ts';
import { openGroup, report, stoppingAfter, storeRows, storeUsers } from '../testing/community.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

test('a moderator deletes any comment or post, hidden or not, which closes its reports', async () => {
  const { moderator, author, members, write, titlesFor, openReports } = await openGroup(server, 3);
  const post = await write('Nasty');
  const comment = await author.ok(`POST /posts/${post.id}/comments`, { text: 'Rude' });
  const remove = async (who = moderator) => [
    await who.outcome(`DELETE /comments/${comment.id}`),
    await who.outcome(`DELETE /posts/${post.id}`),
  ];
  expect(await remove(members[0])).toEqual(['403 forbidden', '403 forbidden']);
  await report(members[0]!, 'comment', comment);
  await Promise.all(members.map(member => report(member, 'post', post)));
  expect([await remove(), await remove(), await titlesFor(author), await openReports()]).toEqual([
    ['204', '204'],
    ['404 not_found', '404 not_found'],
    [],
    [],
  ]);
});

test('a moderator clears a name or an avatar, and its owner chooses another', async () => {
  const [moderator, ana] = [await server.moderator(), await server.member('Nasty')];
  const avatarKey = await ana.upload();
  await ana.ok('PATCH /account', { avatarKey });
  await times(2, () => moderator.ok(`DELETE /users/${ana.id}/name`));
  expect(await ana.ok('GET /account')).toMatchObject({
    displayName: null,
    nameCleared: true,
    avatarUrl: expect.any(String),
  });
  expect(await server.context.db.exists(sql`FROM name_keys WHERE userId = ${ana.id}`)).toBe(false);
  await times(2, () => moderator.ok(`DELETE /users/${ana.id}/avatar`));
  expect(await moderator.outcome(`GET /media/${avatarKey}`)).toBe('404 not_found');
  expect(await ana.ok('PATCH /account', { displayName: 'Ana' })).toMatchObject({
    displayName: 'Ana',
    nameCleared: false,
    avatarUrl: null,
  });
  expect(await moderator.outcome(`DELETE /users/${ana.id}/name`)).toBe('204');
});

describe.each(['post', 'group'])('deleting a large %s', kind => {
  const CROWD = ROWS_PER_STEP + 50;

  async function busyGroup() {
    const scene = await openGroup(server, 1);
    const { author, members, group, write, path } = scene;
    const post = await write('Busy', { imageKeys: [await author.upload()] });
    const comment = await author.ok(`POST /posts/${post.id}/comments`, { text: 'Rude' });
    await report(members[0]!, 'comment', comment);
    const crowd = (await storeUsers(server, CROWD)).map(({ id }) => id);
    await storeRows(server, GROUP_MEMBERS, CROWD, at => ({
      groupId: group.id,
      userId: crowd[at],
      joinedAt: 0,
    }));
    await storeRows(server, POST_LIKES, CROWD, at => ({ postId: post.id, userId: crowd[at] }));
    await storeRows(server, COMMENTS, CROWD, at => ({
      id: randomUUID(),
      postId: post.id,
      authorId: crowd[at],
      text: 'Me too',
      createdAt: 0,
    }));
    const { db } = server.context;
    await db.write(async tx => {
      await tx.execute(sql`UPDATE topic_groups SET memberCount = memberCount + ${CROWD}`);
      await tx.execute(
        sql`UPDATE posts SET likeCount = ${CROWD}, commentCount = commentCount + ${CROWD}`,
      );
    });
    const remains = [
      sql`FROM posts WHERE title <> ''`,
      sql`FROM comments WHERE text <> ''`,
      sql`FROM post_likes`,
      sql`FROM reported_copies`,
      sql`FROM uncleared_posts`,
      sql`FROM media WHERE purpose <> 'discarded'`,
      ...(kind === 'group' ? [sql`FROM group_members`] : []),
    ];
    return {
      ...scene,
      post,
      comment,
      remove: () => scene.moderator.ok(`DELETE ${kind === 'post' ? `/posts/${post.id}` : path}`),
      hasRemains: async () =>
        (await Promise.all(remains.map(from => db.exists(from)))).includes(true),
    };
  }

  test('leaves nothing by the time it is answered, even with upkeep at the same work', async () => {
    const { remove, hasRemains } = await busyGroup();
    const removal = remove().then(hasRemains);
    await times(2, () => runUpkeep(server.context));
    expect(await removal).toBe(false);
  });

  test.each([1, 3])(
    'hides it all when cut off after %i steps, and upkeep finishes',
    async steps => {
      const { author, post, comment, write, openReports, remove, hasRemains } = await busyGroup();
      await stoppingAfter(server, steps, remove);
      for (const route of [
        `GET /posts/${post.id}`,
        `GET /posts/${post.id}/comments`,
        `PUT /posts/${post.id}/like`,
        `GET /media/${post.imageKeys[0]}`,
      ]) {
        expect([route, await author.outcome(route)]).toEqual([route, '404 not_found']);
      }
      expect([
        (await author.ok(`GET /users/${author.id}/posts`)).items,
        await openReports(),
        await write('Busy', { id: post.id }),
        await author.ok(`POST /posts/${post.id}/comments`, { id: comment.id, text: 'Rude' }),
        await findProblems(server.context),
        await hasRemains(),
      ]).toEqual([
        [],
        [],
        { id: post.id, deleted: true },
        { id: comment.id, deleted: true },
        [],
        true,
      ]);
      await runUpkeep(server.context);
      expect(await hasRemains()).toBe(false);
    },
  );
});

test('a deleted group is gone from every list, takes nothing new, and replays as a tombstone', async () => {
  const { moderator, author, group, path } = await openGroup(server, 0);
  const coverKey = await moderator.upload();
  await moderator.ok(`PATCH ${path}`, { coverKey });
  await stoppingAfter(server, 1, () => moderator.ok(`DELETE ${path}`));
  expect([
    (await author.ok('GET /groups')).items,
    (await author.ok('GET /home')).groups,
    await moderator.ok('POST /groups', { id: group.id, name: 'Running' }),
  ]).toEqual([[], [], { id: group.id, deleted: true }]);
  expect([
    await author.outcome(`POST ${path}/posts`, { title: 'Late', description: 'Words' }),
    await moderator.outcome(`POST ${path}/join`),
    await moderator.outcome(`PATCH ${path}`, { name: 'Back' }),
    await moderator.outcome(`DELETE ${path}`),
    await author.outcome(`GET /media/${coverKey}`),
  ]).toEqual(Array(5).fill('404 not_found'));
});

test('a person vanishes from the first step of their deletion', async () => {
  const { challenge, path } = await publishJanuary(server);
  const { moderator, members, write, titlesFor, openReports, ...scene } = await openGroup(
    server,
    1,
  );
  const [leaver, ana] = [await joinNew(server, challenge), await joinNew(server, challenge)];
  await leaver.ok(`POST ${scene.path}/join`);
  const [avatarKey, postKey, imageKey] = await times(3, () => leaver.upload());
  await leaver.ok('PATCH /account', { avatarKey });
  const [stays, goes] = [
    await write('Stays'),
    await write('Goes', { imageKeys: [postKey] }, leaver),
  ];
  const comment = await leaver.ok(`POST /posts/${stays.id}/comments`, { text: 'Goes' });
  const message = await (
    await openChat(server.url, leaver, challenge.id)
  ).say('Goes', { imageKey });
  for (const [type, target] of Object.entries({ post: goes, comment, message, user: leaver })) {
    expect(await report(ana, type, target)).toBe('201');
  }
  await report(leaver, 'post', stays);
  await members[0]!.ok(`PUT /users/${leaver.id}/block`);
  await moderator.ok(`PUT /users/${leaver.id}/suspension`, { reason: 'Spam' });

  await server.context.db.write(tx =>
    tx.execute(sql`UPDATE users SET deletionRequestedAt = ${server.now()} WHERE id = ${leaver.id}`),
  );
  expect([
    await titlesFor(ana),
    (await ana.ok(`GET /posts/${stays.id}/comments`)).items,
    (await ana.ok(`GET ${path}/messages`)).items,
    await openReports(),
    (await members[0]!.ok('GET /blocks')).items,
    (await moderator.ok('GET /suspensions')).items,
  ]).toMatchObject([
    ['Stays'],
    [],
    [{ text: 'Message deleted', deleted: true, senderId: null, sender: null, imageKey: null }],
    [],
    [],
    [],
  ]);
  for (const gone of [
    `/posts/${goes.id}`,
    ...[avatarKey, postKey, imageKey].map(key => `/media/${key}`),
  ]) {
    expect([await ana.outcome(`GET ${gone}`), await moderator.outcome(`GET ${gone}`)]).toEqual(
      Array(2).fill('404 not_found'),
    );
  }
});
