import { readdir, readFile } from 'node:fs/promises';
import { join as joinPath } from 'node:path';
import { runUpkeep } from '../jobs/upkeep.ts';
import {
  createChallenge,
  decide,
  entryFor,
  JANUARY,
  join,
  joinNew,
  log,
  publishJanuary,
} from '../testing/challenges.ts';
import { openChat } from '../testing/chat.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const SECRET = 'zebrafish';

/** Every row of every table, and every byte in the data folder. */
async function allThatIsStored() {
  const { db, settings } = server.context;
  const { sequelize } = db.engine;
  const tables = await sequelize.getQueryInterface().showAllTables();
  const rows = await Promise.all(tables.map(table => sequelize.query(`SELECT * FROM ${table}`)));
  const files = (await readdir(settings.dataDir, { recursive: true, withFileTypes: true })).filter(
    entry => entry.isFile(),
  );
  const contents = await Promise.all(
    files.map(file => readFile(joinPath(file.parentPath, file.name))),
  );
  return Buffer.concat([Buffer.from(JSON.stringify(rows)), ...contents]);
}

test('deletion hides a person at once and the job erases them, leaving everyone else right', async () => {
  const { creator: moderator, challenge: open } = await publishJanuary(server);
  const ana = await joinNew(server, open, 'Ana');
  const gone = await server.visitor().signUp(`${SECRET}@example.com`, PASSWORD);
  const photos: Buffer[] = [];
  const photo = async () => {
    const key = await gone.upload();
    for (const query of ['', '?size=thumb']) {
      photos.push((await gone.send(`GET /media/${key}${query}`)).body);
    }
    return key;
  };
  await gone.ok('PATCH /account', {
    displayName: `${SECRET} name`,
    goal: `${SECRET} goal`,
    avatarKey: await photo(),
  });
  await photo();
  await join(gone, open);
  await log(gone, open, 'Weigh-in', { note: `${SECRET} note`, photoKey: await photo() });
  await log(gone, open, 'Meal', { note: `${SECRET} pending`, photoKey: await photo() });
  await createChallenge(gone, {
    visibility: 'private',
    title: `${SECRET} alone`,
    activities: [{ ...JANUARY.activities[0], name: SECRET }],
  });

  const theirs = await createChallenge(gone, { visibility: 'private' });
  await join(ana, theirs);
  await decide(gone, await log(ana, theirs, 'Meal'), 'rejected', `${SECRET} reason`);
  const decided = await log(ana, theirs, 'Meal');
  await decide(gone, decided);
  server.travelTo('2027-01-02T11:00:00Z');
  const undecided = await log(ana, theirs, 'Meal');
  const chat = await openChat(server.url, gone, theirs.id);
  await chat.say(`${SECRET} message`, { imageKey: await photo() });

  const group = await moderator.ok('POST /groups', { name: 'Running' });
  await Promise.all([ana, gone].map(member => member.ok(`POST /groups/${group.id}/join`)));
  const anas = await ana.ok(`POST /groups/${group.id}/posts`, {
    title: 'By Ana',
    description: 'Stays',
  });
  const post = await gone.ok(`POST /groups/${group.id}/posts`, {
    title: `${SECRET} title`,
    description: `${SECRET} `.repeat(280),
    imageKeys: [await photo()],
  });
  for (const [member, { id }] of [
    [gone, anas],
    [ana, anas],
    [ana, post],
  ]) {
    await member.ok(`PUT /posts/${id}/like`);
    await member.ok(`POST /posts/${id}/comments`, {
      text: member === gone ? `${SECRET} comment` : 'Nice',
    });
  }
  await gone.ok('POST /reports', {
    targetType: 'post',
    targetId: anas.id,
    reason: `${SECRET} report`,
  });
  await gone.ok('POST /hydration/logs', {
    amountMl: 250,
    loggedAt: '2027-01-02T10:00:00Z',
    dayDate: '2027-01-02',
  });
  expect((await allThatIsStored()).includes(SECRET)).toBe(true);

  expect(await gone.outcome('DELETE /account', { password: 'not my password' })).toBe(
    '403 wrong_password',
  );
  expect(await gone.outcome('DELETE /account', { password: PASSWORD })).toBe('204');
  expect([await chat.closed, await gone.outcome('GET /account')]).toEqual([
    4401,
    '401 unauthorized',
  ]);

  async function expectOthersRight() {
    expect(await ana.outcome(`GET /users/${gone.id}`)).toBe('404 not_found');
    expect(await ana.ok(`GET /challenges/${open.id}/leaderboard`)).toMatchObject({
      items: [{ userId: ana.id, rank: 1 }],
      pendingCount: 0,
    });
    expect(await ana.ok(`GET /challenges/${theirs.id}`)).toMatchObject({
      participantCount: 1,
      creator: null,
      status: 'active',
      me: { score: 10, pendingPoints: 10 },
    });
    expect((await ana.ok(`GET /challenges/${theirs.id}/messages`)).items).toMatchObject([
      { text: 'Message deleted', sender: null, senderId: null },
    ]);
    expect((await ana.ok(`GET /groups/${group.id}/posts`)).items).toMatchObject([
      { id: anas.id, likeCount: 1, commentCount: 1 },
    ]);
    expect((await ana.ok(`GET /groups/${group.id}`)).memberCount).toBe(1);
    expect(await moderator.outcome('POST /challenges/join', { code: theirs.inviteCode })).toBe(
      '404 code_not_found',
    );
    expect((await moderator.ok('GET /reviews')).items).toMatchObject([{ id: undecided.id }]);
    expect((await moderator.ok(`GET /reviews/${undecided.id}/earlier`)).items).toEqual([]);
    expect([
      await moderator.outcome(`GET /media/${undecided.photoKey}`),
      await moderator.outcome(`GET /media/${decided.photoKey}`),
    ]).toEqual(['200', '404 not_found']);
  }
  await expectOthersRight();
  await runUpkeep(server.context);
  await expectOthersRight();

  const stored = await allThatIsStored();
  expect(stored.includes(SECRET)).toBe(false);
  expect(photos.filter(jpeg => stored.includes(jpeg))).toEqual([]);
  server.travelTo('2027-01-03T11:00:00Z');
  expect([
    await decide(moderator, undecided),
    await decide(moderator, await log(ana, theirs, 'Meal')),
  ]).toEqual(['applied', 'applied']);
  expect((await ana.ok('GET /account')).points).toBe(30);
  await server.visitor().signUp(`${SECRET}@example.com`, PASSWORD);
});

test('writes that race a deletion leave nothing behind', async () => {
  const { creator, challenge, path } = await publishJanuary(server);
  const other = await createChallenge(creator);
  const gone = await joinNew(server, challenge);
  const entry = await log(gone, challenge, 'Meal');
  const replies = await Promise.all([
    gone.send('DELETE /account', { password: PASSWORD }),
    gone.send(`POST /challenges/${other.id}/join`),
    gone.send('POST /entries', await entryFor(gone, challenge, 'Weigh-in')),
    creator.send('POST /reviews', { decisions: [{ entryId: entry.id, status: 'approved' }] }),
  ]);
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  await runUpkeep(server.context);
  expect([
    (await creator.ok(`GET ${path}`)).participantCount,
    (await creator.ok(`GET /challenges/${other.id}`)).participantCount,
  ]).toEqual([0, 0]);
});

test('deletion takes the covers that the person uploaded, and no other', async () => {
  const [leaver, stayer] = [await server.moderator(), await server.moderator()];
  const createGroup = async (name: string) =>
    leaver.ok('POST /groups', { name, description: '', coverKey: await leaver.upload() });
  await createGroup('Running');
  const [cooking, coverKey] = [await createGroup('Cooking'), await stayer.upload()];
  await stayer.ok(`PATCH /groups/${cooking.id}`, { coverKey });
  await leaver.ok('DELETE /account', { password: PASSWORD });
  expect((await stayer.ok('GET /groups')).items).toMatchObject([{ coverKey: null }, { coverKey }]);
  expect(await stayer.outcome(`GET /media/${coverKey}`)).toBe('200');
});
