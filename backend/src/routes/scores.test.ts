import type { Challenge } from '@wlc/domain';
import {
  allPages,
  createChallenge,
  decide,
  JANUARY,
  join,
  joinNew,
  log,
  publishJanuary,
  times,
} from '../testing/challenges.ts';
import type { Client } from '../testing/client.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const DAILY = {
  activities: [
    { name: 'Walk', points: 10, proofRequired: false, frequency: 'daily' },
    JANUARY.activities[1],
  ],
};

/** Sends these days' walks now. The reviewer approves those that wait for being so late. */
async function walkOn(
  { member, reviewer }: Record<'member' | 'reviewer', Client>,
  challenge: Challenge,
  from: number,
  to: number,
) {
  for (let day = from; day <= to; day += 1) {
    const loggedAt = new Date(Date.UTC(2027, 0, day, 13)).toISOString();
    const entry = await log(member, challenge, 'Walk', { loggedAt });
    if (entry.status === 'pending') {
      await decide(reviewer, entry);
    }
  }
}

const badgesOf = async (member: Client) =>
  (await member.ok('GET /account')).badges.map(({ code }) => code).sort();

test('ties share a rank and are listed by join time, on every page and from any side', async () => {
  const { creator, challenge, path } = await publishJanuary(server, DAILY);
  const members = [];
  for (const name of ['Third', 'First', 'Second', 'Idle', 'Gone', 'Idler']) {
    server.travelTo(server.now() + 1000);
    members.push(await joinNew(server, challenge, name));
  }
  await members[4]!.ok(`POST ${path}/leave`);
  server.travelTo('2027-01-31T20:00:00Z');
  for (const [index, from] of [
    [2, 1],
    [1, 1],
    [0, 2],
  ] as const) {
    await walkOn({ member: members[index]!, reviewer: creator }, challenge, from, 31);
    await log(members[index]!, challenge, 'Weigh-in');
  }
  const lines = (items: { rank: number; displayName: string; score: number }[]) =>
    items.map(row => `${row.rank} ${row.displayName} ${row.score}`);
  const whole = ['1 First 360', '1 Second 360', '3 Third 350', '4 Idle 0', '4 Idler 0'];
  for (const limit of [1, 2, 3, 30]) {
    expect(lines(await allPages(members[0]!, `${path}/leaderboard?limit=${limit}`))).toEqual(whole);
  }
  const around = await members[3]!.ok(`GET ${path}/leaderboard?around=me&limit=3`);
  expect([lines(around.items), around.me.rank, around.nextCursor]).toEqual([
    whole.slice(2),
    4,
    null,
  ]);
  const above = await members[3]!.ok(`GET ${path}/leaderboard?cursor=${around.previousCursor}`);
  expect([lines(above.items), above.me.rank, above.previousCursor]).toEqual([
    whole.slice(0, 2),
    4,
    null,
  ]);
  expect(lines((await members[0]!.ok(`GET ${path}/leaderboard?week=1&limit=3`)).items)).toEqual([
    '1 First 70',
    '1 Second 70',
    '3 Third 60',
  ]);
  expect(lines((await members[0]!.ok(`GET ${path}/leaderboard?week=5&limit=1`)).items)).toEqual([
    '1 Third 80',
  ]);
  expect(await members[0]!.outcome(`GET ${path}/leaderboard?week=6`)).toBe('422 invalid');
});

test('results are provisional until delivery has closed and no active participant waits', async () => {
  const { creator, challenge, path } = await publishJanuary(server);
  const [ana, leaver, cheat] = await times(3, () => joinNew(server, challenge));
  const [entry] = await Promise.all(
    [ana!, leaver!, cheat!].map(member => log(member, challenge, 'Meal')),
  );
  await leaver!.ok(`POST ${path}/leave`);
  const board = () => ana!.ok(`GET ${path}/leaderboard`);
  server.travelTo('2027-02-04T12:00:00Z');
  expect(await board()).toMatchObject({ final: false, pendingCount: 2, me: { score: 0 } });
  expect(await creator.outcome(`DELETE ${path}/participants/${cheat!.id}`)).toBe('204');
  await decide(creator, entry);
  expect(await board()).toMatchObject({ final: true, pendingCount: 0 });
  expect(await creator.outcome(`DELETE ${path}/participants/${ana!.id}`)).toBe(
    '422 challenge_ended',
  );
  server.travelTo('2027-02-04T11:59:59Z');
  expect((await board()).final).toBe(false);
});

test('perfect from 8 January is 290 and completes it; from the 9th is 280 and does not', async () => {
  const { creator, challenge, path } = await publishJanuary(server, DAILY);
  const [eighth, ninth] = [await joinNew(server, challenge), await joinNew(server, challenge)];
  server.travelTo('2027-01-31T20:00:00Z');
  for (const [member, from, score, completed] of [
    [eighth, 8, 290, true],
    [ninth, 9, 280, false],
  ] as const) {
    await log(member, challenge, 'Weigh-in');
    await walkOn({ member, reviewer: creator }, challenge, from, 31);
    expect(await member.ok(`GET ${path}`)).toMatchObject({ possiblePoints: 360, me: { score } });
    expect((await badgesOf(member)).includes('challenge_completed')).toBe(completed);
  }
});

test('a streak spans challenges and any order of approval, and the first entry counts while pending', async () => {
  const { creator, challenge } = await publishJanuary(server);
  const other = await createChallenge(creator);
  const ana = await joinNew(server, challenge);
  await join(ana, other);
  server.travelTo('2027-01-09T12:00:00Z');
  const entries = await times(7, index =>
    log(ana, index % 2 ? other : challenge, 'Meal', {
      loggedAt: `2027-01-0${index + 2}T12:00:00Z`,
    }),
  );
  expect(await badgesOf(ana)).toEqual(['first_entry']);
  await log(ana, challenge, 'Weigh-in', { loggedAt: '2027-01-05T12:00:00Z' });
  for (const index of [6, 0, 5, 1, 4, 2]) {
    await decide(creator, entries[index]);
  }
  expect(await badgesOf(ana)).toEqual(['first_entry']);
  await decide(creator, entries[3]);
  expect(await badgesOf(ana)).toEqual(['first_entry', 'streak_7']);
});

test('499 points is level 1 and 500 is level 2, and deleting the challenge takes none back', async () => {
  const activities = [100, 100, 100, 100, 99, 1].map((points, index) => ({
    name: `Step ${index}`,
    points,
    proofRequired: false,
    frequency: 'once',
  }));
  const { creator, challenge, path } = await publishJanuary(server, {
    visibility: 'private',
    activities,
  });
  await times(5, index => log(creator, challenge, `Step ${index}`));
  expect(await creator.ok('GET /account')).toMatchObject({ points: 499, level: 1 });
  const last = await log(creator, challenge, 'Step 5', { photoKey: await creator.upload() });
  await creator.ok(`DELETE ${path}`);
  expect(await creator.ok('GET /account')).toMatchObject({
    points: 500,
    level: 2,
    badges: [{}, {}],
  });
  expect(await creator.ok('POST /entries', { id: last.id })).toEqual({
    id: last.id,
    deleted: true,
  });
  expect(await creator.outcome(`GET /media/${last.photoKey}`)).toBe('404 not_found');
});

test('the results file is UTF-8 for a spreadsheet, and names stay text', async () => {
  const { creator, challenge, path } = await publishJanuary(server, DAILY);
  const members = [];
  for (const name of ['=1+1', '李明, "Li"', '@x;=2', '-3']) {
    server.travelTo(server.now() + 1000);
    members.push(await joinNew(server, challenge, name));
  }
  server.travelTo('2027-01-31T20:00:00Z');
  await walkOn({ member: members[1]!, reviewer: creator }, challenge, 3, 31);
  await creator.freshToken();
  const reply = await creator.raw(`GET ${path}/results.csv`).responseType('arraybuffer');
  expect(reply.headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(reply.body.toString().split('\r\n')).toEqual([
    '\uFEFFrank,name,score,percent,completed,entries sent late,challenge,results',
    '1,"李明, ""Li""",290,80,yes,28,January reset,provisional',
    "2,'=1+1,0,0,no,0,January reset,provisional",
    `2,"'@x;=2",0,0,no,0,January reset,provisional`,
    "2,'-3,0,0,no,0,January reset,provisional",
    '',
  ]);
});
