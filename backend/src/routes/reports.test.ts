import { randomUUID } from 'node:crypto';
import { OPEN_REPORTS_PER_ITEM, REPORTS_PER_DAY } from '@wlc/domain';
import { sql } from '../database/sql.ts';
import { addModerationTables } from '../migrations/008-moderation.ts';
import { REPORTS } from '../models/Report.ts';
import { REPORTED_COPIES } from '../models/ReportedCopy.ts';
import { sweepPhotos } from '../services/media/uploads.ts';
import { allPages, joinNew, log, publishJanuary, tallyOf, times } from '../testing/challenges.ts';
import { openGroup, report, storeRows, storeUsers } from '../testing/community.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();
const DAY_MS = 24 * 60 * 60_000;

function keptCopies() {
  return server.context.db.select(REPORTED_COPIES, sql`FROM reported_copies`);
}

describe('the daily limit', () => {
  test('takes 20 of a burst, lets repeats through, and ends 24 hours later', async () => {
    const reporter = await server.member();
    const [first, late, ...others] = await storeUsers(server, REPORTS_PER_DAY + 6);
    const id = randomUUID();
    expect(await times(3, () => report(reporter, 'user', first!, { id })).then(tallyOf)).toEqual({
      201: 1,
      200: 2,
    });
    expect(tallyOf(await Promise.all(others.map(user => report(reporter, 'user', user))))).toEqual({
      201: REPORTS_PER_DAY - 1,
      '429 rate_limited': 5,
    });
    expect([
      await report(reporter, 'user', first!, { id }),
      await report(reporter, 'user', first!),
    ]).toEqual(['200', '200']);

    await server.halt();
    await server.resume();
    server.travelTo(server.now() + DAY_MS - 1000);
    const refused = await reporter.send('POST /reports', {
      targetType: 'user',
      targetId: late!.id,
    });
    expect([refused.body.message, refused.headers['retry-after']]).toEqual([
      'The limit is 20 reports a day. Try again in 1 min.',
      '1',
    ]);
    server.travelTo(server.now() + 1000);
    expect(await report(reporter, 'user', late!)).toBe('201');
  });

  test.each(['kept', 'open'])(
    'counts each report of an edit, the last report being %s',
    async state => {
      const { moderator, author, members, write, openReports } = await openGroup(server, 1);
      const post = await write('Disputed');
      for (let made = 0; made < REPORTS_PER_DAY; made += 1) {
        expect(await report(members[0]!, 'post', post)).toBe(
          state === 'kept' || made === 0 ? '201' : '200',
        );
        if (state === 'kept') {
          await moderator.ok(`POST /reports/${(await openReports())[0].id}/resolve`, {
            action: 'keep',
          });
        }
        await author.ok(`PATCH /posts/${post.id}`, { title: `Edit ${made}` });
      }
      expect(await report(members[0]!, 'post', post)).toBe('429 rate_limited');
    },
  );
});

test('the list has one row an item, oldest first, and an item takes 100 reports', async () => {
  const { moderator, members, write } = await openGroup(server, 3);
  const [first, second] = [await write('First'), await write('Second')];
  const comment = await members[2]!.ok(`POST /posts/${second.id}/comments`, { text: 'Rude' });
  await report(members[0]!, 'post', first, { reason: 'Spam' });
  await report(members[0]!, 'comment', comment);
  await report(members[1]!, 'post', first);
  await report(members[0]!, 'post', second);
  await report(members[2]!, 'post', first, { reason: 'Unkind' });
  const crowd = await storeUsers(server, OPEN_REPORTS_PER_ITEM - 2);
  await storeRows(server, REPORTS, crowd.length, index => ({
    id: randomUUID(),
    targetType: 'comment' as const,
    targetId: comment.id,
    reporterId: crowd[index]!.id,
    reason: `Reason ${index}`,
    state: 'open' as const,
    createdAt: 0,
  }));
  expect([
    await report(members[1]!, 'comment', comment),
    await report(moderator, 'comment', comment),
  ]).toEqual(['201', '409 already_reported']);
  for (const limit of [1, 2, 3]) {
    expect(await allPages(moderator, `/reports?limit=${limit}`)).toMatchObject([
      {
        reporterId: members[0]!.id,
        count: 3,
        reasons: ['Spam', 'Unkind'],
        target: { title: 'First', hidden: true },
      },
      {
        count: OPEN_REPORTS_PER_ITEM,
        reasons: { length: 5 },
        target: { text: 'Rude' },
        laterVersions: [],
      },
      { count: 1, reasons: [], target: { title: 'Second', hidden: false } },
    ]);
  }
});

test('a moderator sees who reported an item, five at a time, and nobody suspended or deleted', async () => {
  const { moderator, author, members, openReports } = await openGroup(server, 7);
  for (const [index, member] of members.entries()) {
    await member.ok('PATCH /account', { displayName: `Bully ${index}` });
    await report(member, 'user', author);
  }
  const expected = (...indexes: number[]) =>
    indexes.map(index => ({
      id: members[index]!.id,
      displayName: `Bully ${index}`,
      avatarUrl: null,
      isModerator: false,
    }));
  expect((await openReports())[0].reporters).toEqual(expected(0, 1, 2, 3, 4));
  await moderator.ok(`PUT /users/${members[0]!.id}/suspension`, { reason: 'False reports' });
  await members[2]!.ok('DELETE /account', { password: PASSWORD });
  expect((await openReports())[0].reporters).toEqual(expected(1, 3, 4, 5, 6));
});

test('a moderator sees each reported state of a post and its photos, until it is resolved', async () => {
  const { moderator, author, members, write, openReports } = await openGroup(server, 2);
  const [reported, stays, unreported] = await times(3, () => author.upload());
  const post = await write('Nasty', { imageKeys: [reported, stays] });
  const edit = (changes: object) => author.ok(`PATCH /posts/${post.id}`, changes);
  await report(members[0]!, 'post', post);
  await edit({ title: 'Never reported', imageKeys: [stays, unreported] });
  await edit({ title: 'Worse', imageKeys: [stays] });
  await report(members[1]!, 'post', post);
  await edit({ title: 'Sweet' });
  await sweepPhotos(server.context);
  const photosFor = (reader = moderator) =>
    Promise.all(
      [reported, stays, unreported].map(
        async key => (await reader.send(`GET /media/${key}`)).status,
      ),
    );
  const [row] = await openReports();
  expect(row).toMatchObject({
    target: { title: 'Nasty', imageKeys: [reported, stays], author: { id: author.id } },
    laterVersions: [{ title: 'Worse' }, { title: 'Sweet' }],
  });
  expect([await photosFor(), await photosFor(members[0]), await photosFor(author)]).toEqual([
    [200, 200, 404],
    [404, 200, 404],
    [404, 200, 404],
  ]);
  await moderator.ok(`POST /reports/${row.id}/resolve`, { action: 'keep' });
  expect([await photosFor(), await keptCopies()]).toEqual([[404, 200, 404], []]);
  expect(await server.context.db.exists(sql`FROM media WHERE purpose = 'reported'`)).toBe(false);
});

test('a reported profile shows as it was, and removing it clears the name and avatar', async () => {
  const { moderator, author, members, openReports } = await openGroup(server, 1);
  const [nasty, next] = await times(2, () => author.upload());
  await author.ok('PATCH /account', { displayName: 'Nasty', avatarKey: nasty, goal: 'Private' });
  expect([await report(author, 'user', author), await report(members[0]!, 'user', author)]).toEqual(
    ['403 forbidden', '201'],
  );
  await author.ok('PATCH /account', { displayName: 'Sweet', avatarKey: next });
  const [row] = await openReports();
  const seesAvatar = (reader = moderator) => reader.outcome(`GET /media/${nasty}`);
  expect([row, await seesAvatar(), await seesAvatar(members[0])]).toMatchObject([
    {
      target: { title: 'Nasty', text: '', imageKeys: [nasty] },
      laterVersions: [{ title: 'Sweet', imageKeys: [next] }],
    },
    '200',
    '404 not_found',
  ]);

  const resolve = (action: string) =>
    moderator.outcome(`POST /reports/${row.id}/resolve`, { action });
  expect([await resolve('remove'), await resolve('keep'), await seesAvatar()]).toEqual([
    '204',
    '409 already_resolved',
    '404 not_found',
  ]);
  expect(await author.ok('GET /account')).toMatchObject({
    displayName: null,
    avatarUrl: null,
    nameCleared: true,
  });
  expect(await report(members[0]!, 'user', author)).toBe('409 already_reported');
  await author.ok('PATCH /account', { displayName: 'Nasty again' });
  expect(await report(members[0]!, 'user', author)).toBe('201');
});

test('removing a reported challenge replaces its words and keeps the scores', async () => {
  const { creator, challenge, path } = await publishJanuary(server, { visibility: 'private' });
  const [moderator, outsider, ana] = [
    await server.moderator(),
    await server.member(),
    await joinNew(server, challenge),
  ];
  await log(ana, challenge, 'Weigh-in');
  const outcomes = await Promise.all(
    [creator, outsider, ana].map(who => report(who, 'challenge', challenge)),
  );
  expect(outcomes).toEqual(['403 forbidden', '404 not_found', '201']);
  const [row] = (await moderator.ok('GET /reports')).items;
  expect(row.target).toMatchObject({
    author: { id: creator.id },
    title: 'January reset',
    text: 'Cook, and weigh in once.\n\nMeal\nWeigh-in',
  });
  await times(2, () => moderator.ok(`POST /reports/${row.id}/resolve`, { action: 'remove' }));
  expect(await ana.ok(`GET ${path}`)).toMatchObject({
    title: 'Challenge',
    description: '',
    participantCount: 2,
    activities: [
      { name: 'Activity 1', points: 10 },
      { name: 'Activity 2', points: 50 },
    ],
  });
  expect((await ana.ok('GET /account')).points).toBe(50);
});

test('a kept challenge can be reported again once edited, and deleting it closes its reports', async () => {
  const { creator, challenge, path } = await publishJanuary(server, { startDate: '2027-01-20' });
  const [ana, other] = [await server.member(), await server.moderator()];
  const open = async () => (await other.ok('GET /reports')).items;
  await report(ana, 'challenge', challenge);
  await other.ok(`POST /reports/${(await open())[0].id}/resolve`, { action: 'keep' });
  expect(await report(ana, 'challenge', challenge)).toBe('409 already_reported');
  await creator.ok(`PATCH ${path}`, { title: 'Nasty' });
  expect(await report(ana, 'challenge', challenge)).toBe('201');
  await creator.ok(`PATCH ${path}`, { title: 'Sweet' });
  expect(await open()).toMatchObject([
    { target: { title: 'Nasty' }, laterVersions: [{ title: 'Sweet' }] },
  ]);
  await creator.ok(`DELETE ${path}`);
  expect([await open(), await keptCopies()]).toEqual([[], []]);
});

test('deleting an account drops the copies of its words, and its challenge stays reported', async () => {
  const { creator, challenge, path } = await publishJanuary(server, {
    visibility: 'private',
    startDate: '2027-01-20',
  });
  const [moderator, ana] = [await server.moderator(), await joinNew(server, challenge)];
  await report(ana, 'user', creator);
  await report(ana, 'challenge', challenge);
  await report(creator, 'user', ana);
  await creator.ok(`PATCH ${path}`, { title: 'Edited' });
  await creator.ok('DELETE /account', { password: PASSWORD });
  expect([(await moderator.ok('GET /reports')).items, await keptCopies()]).toMatchObject([
    [{ targetType: 'challenge', target: { author: null, title: 'Edited' }, laterVersions: [] }],
    [],
  ]);
});

test('the migration lists the reports that were open before it, and can run twice', async () => {
  const { author, members, write, openReports } = await openGroup(server, 2);
  const post = await write('Nasty');
  const comment = await author.ok(`POST /posts/${post.id}/comments`, { text: 'Rude' });
  await storeRows(server, REPORTS, 4, index => ({
    id: randomUUID(),
    targetType: index < 2 ? ('post' as const) : ('comment' as const),
    targetId: index < 2 ? post.id : comment.id,
    reporterId: members[index % 2]!.id,
    reason: '',
    state: index === 2 ? ('resolved' as const) : ('open' as const),
    createdAt: 0,
  }));
  const { db, settings } = server.context;
  const dialect = settings.databaseUrl === null ? 'sqlite' : 'mysql';
  await db.write(tx => addModerationTables({ tx, dialect }));
  await db.write(tx => addModerationTables({ tx, dialect }));
  await author.ok(`PATCH /posts/${post.id}`, { title: 'Sweet' });
  expect(await openReports()).toMatchObject([
    { count: 2, target: { title: 'Nasty' }, laterVersions: [{ title: 'Sweet' }] },
    { count: 1, target: { text: 'Rude' }, laterVersions: [] },
  ]);
});
