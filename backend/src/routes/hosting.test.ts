import { PRIVATE_CHALLENGE_SEATS } from '@wlc/domain';
import { sql } from '../database/sql.ts';
import { allPages, join, joinNew, log, publishJanuary, times } from '../testing/challenges.ts';
import type { Client } from '../testing/client.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const PRIVATE = { visibility: 'private' };

async function namesIn(reader: Client, path: string, query: string) {
  const people = await allPages(reader, `${path}/participants?limit=2&${query}`);
  return people.map(({ displayName }) => displayName);
}

test('the host reads a member’s month, with the notes of no-proof entries', async () => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const [ana, ben] = [
    await joinNew(server, challenge, 'Ana'),
    await joinNew(server, challenge, 'Ben'),
  ];
  await log(ana, challenge, 'Weigh-in', { note: '81 kg' });
  const meal = await log(ana, challenge, 'Meal');
  const month = `${path}/participants/${ana.id}/entries`;
  expect(await allPages(creator, `${month}?limit=1`)).toMatchObject([
    { photoKey: meal.photoKey, status: 'pending' },
    { note: '81 kg', status: 'approved', decisions: [], activity: { name: 'Weigh-in' } },
  ]);
  expect(await creator.ok(`GET ${path}/participants/${ben.id}/entries`)).toMatchObject({
    items: [],
    member: { displayName: 'Ben' },
    challenge: { startDate: '2027-01-01' },
  });
  expect(await ben.outcome(`GET ${month}`)).toBe('403 forbidden');
  await ana.ok('DELETE /account', { password: PASSWORD });
  expect(await creator.outcome(`GET ${month}`)).toBe('404 not_found');
});

test('a moderator in a private challenge finds its creator’s month empty, and no other open', async () => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const [ana, moderator] = [await joinNew(server, challenge), await server.moderator()];
  await log(ana, challenge, 'Meal');
  const monthOf = ({ id }: Client) => `GET ${path}/participants/${id}/entries`;
  expect(await moderator.outcome(monthOf(creator))).toBe('404 not_found');
  await join(moderator, challenge);
  expect((await moderator.ok(monthOf(creator))).items).toEqual([]);
  expect(await moderator.outcome(monthOf(ana))).toBe('403 forbidden');
  expect(await ana.outcome(monthOf(creator))).toBe('403 forbidden');
});

test.each([
  ['few', 0],
  ['many', 10_000],
])('a search among %s finds the start of any word, in any case or accent', async (_, padding) => {
  const { creator, challenge, path } = await publishJanuary(server);
  for (const name of ['Ánna Annersson', 'Mary-Ann', 'ANNE', 'Joanna', '김민수', 'Anna Annersson']) {
    await joinNew(server, challenge, name);
  }
  await server.member('Annie Outside');
  await (
    await joinNew(server, challenge, 'Ann Renamed')
  ).ok('PATCH /account', { displayName: 'Bea' });
  const pad = (change: number) =>
    server.context.db.write(tx =>
      tx.execute(sql`UPDATE challenges SET participantCount = participantCount + ${change}`),
    );
  const search = async (text: string) =>
    (await namesIn(creator, path, `search=${encodeURIComponent(text)}`)).sort();

  await pad(padding);
  expect(await search(' ann')).toEqual(['ANNE', 'Anna Annersson', 'Mary-Ann', 'Ánna Annersson']);
  expect(await search('mary ann')).toEqual(['Mary-Ann']);
  expect(await search('민수')).toEqual(['김민수']);
  expect(await search('be')).toEqual(['Bea']);
  expect([await search('%'), await search("' OR 1=1")]).toEqual([[], []]);
  await pad(-padding);
});

test('only a private challenge’s host sees who last logged, and the quietest first', async () => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const [ana, ben] = [
    await joinNew(server, challenge, 'Ana'),
    await joinNew(server, challenge, 'Ben'),
  ];
  await log(ben, challenge, 'Meal');
  server.travelTo('2027-01-03T08:00:00Z');
  await log(ana, challenge, 'Meal');
  expect(await allPages(creator, `${path}/participants?limit=2&order=quietest`)).toMatchObject([
    { displayName: 'Creator', lastLoggedAt: null },
    { displayName: 'Ben', lastLoggedAt: '2027-01-01T12:00:00.000Z' },
    { displayName: 'Ana', lastLoggedAt: '2027-01-03T08:00:00.000Z' },
  ]);
  expect(await namesIn(creator, path, 'order=quietest&search=b')).toEqual(['Ben']);
  expect(JSON.stringify(await ana.ok(`GET ${path}/participants`))).not.toMatch('lastLoggedAt');
  expect(await ana.outcome(`GET ${path}/participants?order=quietest`)).toBe('403 forbidden');
});

test('someone who left can be removed, and readmitting after the end restores who was in', async () => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const [ana, ben] = [
    await joinNew(server, challenge, 'Ana'),
    await joinNew(server, challenge, 'Ben'),
  ];
  await log(ana, challenge, 'Weigh-in');
  await log(ana, challenge, 'Meal');
  await ben.ok(`POST ${path}/leave`);
  expect(await namesIn(creator, path, 'state=left')).toEqual(['Ben']);
  expect(await ana.outcome(`GET ${path}/participants?state=left`)).toBe('403 forbidden');
  await times(2, () => creator.ok(`DELETE ${path}/participants/${ben.id}`));
  expect(await ben.outcome('POST /challenges/join', { code: challenge.inviteCode })).toBe(
    '403 removed',
  );

  server.travelTo('2027-02-05T12:00:00Z');
  await creator.ok(`DELETE ${path}/participants/${ana.id}`);
  expect((await creator.ok(`GET ${path}/leaderboard`)).final).toBe(true);
  for (const { id } of [ana, ana, ben]) {
    await creator.ok(`POST ${path}/participants/${id}/readmit`);
  }
  expect(await creator.ok(`GET ${path}/leaderboard`)).toMatchObject({
    items: [{ displayName: 'Ana', score: 50 }, { displayName: 'Creator' }],
    final: false,
  });
});

test.each([
  ['neither', 'America/Los_Angeles', '2027-01-31T23:00:00Z', 'left'],
  ['only the host', 'America/Los_Angeles', '2027-02-01T01:00:00Z', 'active'],
  ['only the member', 'Australia/Sydney', '2027-01-31T23:00:00Z', 'active'],
])('readmitting when it has ended for %s', async (_, timeZone, now, state) => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const ana = await joinNew(server, challenge, 'Ana', timeZone);
  await creator.ok(`DELETE ${path}/participants/${ana.id}`);
  server.travelTo(now);
  await creator.ok(`POST ${path}/participants/${ana.id}/readmit`);
  expect((await ana.ok(`GET ${path}`)).me.state).toBe(state);
});

test('readmitting after the end cannot overfill a private challenge', async () => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const removed = await joinNew(server, challenge);
  await creator.ok(`DELETE ${path}/participants/${removed.id}`);
  for (let seat = 1; seat < PRIVATE_CHALLENGE_SEATS; seat += 1) {
    await joinNew(server, challenge);
  }
  server.travelTo('2027-02-01T12:00:00Z');
  expect(await creator.outcome(`POST ${path}/participants/${removed.id}/readmit`)).toBe(
    '409 challenge_full',
  );
});

test('the results file names its challenge and says whether it is provisional', async () => {
  const { creator, path } = await publishJanuary(server, { ...PRIVATE, title: '=Früh/"fit"' });
  for (const [now, standing] of [
    ['2027-02-04T11:00:00Z', 'provisional'],
    ['2027-02-04T12:00:00Z', 'final'],
  ] as const) {
    server.travelTo(now);
    const { text, headers } = await creator.send(`GET ${path}/results.csv`);
    expect(text.split('\r\n').slice(0, 2)).toEqual([
      '\uFEFFrank,name,score,percent,completed,entries sent late,challenge,results',
      `1,Creator,0,0,no,0,"'=Früh/""fit""",${standing}`,
    ]);
    expect(headers['content-disposition']).toMatch(`h-fit-${standing}-results.csv`);
  }
});
