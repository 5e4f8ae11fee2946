import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { runUpkeep } from '../jobs/upkeep.ts';
import {
  decide,
  entryFor,
  joinNew,
  log,
  publishJanuary,
  tallyOf,
  times,
  tryLog,
} from '../testing/challenges.ts';
import type { Client } from '../testing/client.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const AFTER_DELIVERY = '2027-02-04T12:00:00Z';
const WALK = { name: 'Walk', points: 10, proofRequired: false, frequency: 'daily' };

const withdraw = (member: Client, entry: { id: string }) =>
  member.outcome(`DELETE /entries/${entry.id}`);
const badgesOf = async (member: Client) =>
  (await member.ok('GET /account')).badges.map(({ code }: { code: string }) => code).sort();

test('withdrawing takes back exactly the points, frees the slot and erases photo and note', async () => {
  const { creator, challenge, path } = await publishJanuary(server);
  const member = await joinNew(server, challenge);
  await log(member, challenge, 'Weigh-in');
  const body = await entryFor(member, challenge, 'Meal', { id: randomUUID(), note: 'Soup' });
  const meal = await member.ok('POST /entries', body);
  await decide(creator, meal);

  expect(tallyOf(await times(5, () => withdraw(member, meal)))).toEqual({ 204: 5 });
  expect((await member.ok('GET /account')).points).toBe(50);
  expect((await member.ok(`GET ${path}/leaderboard?week=1`)).me.score).toBe(50);
  expect((await member.ok(`GET ${path}/entries`)).items).toHaveLength(1);
  expect((await creator.ok('GET /reviews/decided')).items).toEqual([]);
  expect(await member.outcome(`GET /media/${meal.photoKey}`)).toBe('404 not_found');
  await runUpkeep(server.context);
  expect(String(await readdir(server.context.folder.media, { recursive: true }))).not.toMatch(
    'jpg',
  );

  expect(await member.ok('POST /entries', body)).toEqual({ id: meal.id, deleted: true });
  expect(await creator.outcome('POST /entries', body)).toBe('409 id_taken');
  expect(await tryLog(member, challenge, 'Meal')).toBe('201');
});

test('a withdrawn proof leaves the queue, and a decision on it finds nothing', async () => {
  const { creator, challenge, path } = await publishJanuary(server);
  const member = await joinNew(server, challenge);
  const meal = await log(member, challenge, 'Meal');
  expect(await withdraw(creator, meal)).toBe('404 not_found');
  expect(await withdraw(member, meal)).toBe('204');
  expect(await decide(creator, meal)).toBe('not_found');
  expect(await creator.ok('GET /reviews')).toMatchObject({ items: [], total: 0 });
  expect((await member.ok(`GET ${path}/leaderboard`)).pendingCount).toBe(0);
});

test('a withdrawal that overtakes its entry turns that away, and nobody else’s', async () => {
  const { challenge } = await publishJanuary(server);
  const [member, other] = await times(2, () => joinNew(server, challenge));
  const [mine, theirs] = [{ id: randomUUID() }, { id: randomUUID() }];
  for (const entry of [mine, mine, theirs]) {
    expect(await withdraw(member!, entry)).toBe('404 not_found');
  }
  expect(await log(member!, challenge, 'Weigh-in', mine)).toEqual({ ...mine, deleted: true });
  expect(await tryLog(other!, challenge, 'Weigh-in', theirs)).toBe('201');
  expect((await member!.ok('GET /account')).points).toBe(0);
});

test('a rejection cannot be withdrawn, nor can anything once results are final', async () => {
  const { creator, challenge } = await publishJanuary(server);
  const member = await joinNew(server, challenge);
  const [rejected, weighIn] = [
    await log(member, challenge, 'Meal'),
    await log(member, challenge, 'Weigh-in'),
  ];
  await decide(creator, rejected, 'rejected');
  expect(await withdraw(member, rejected)).toBe('409 entry_rejected');
  const second = await log(member, challenge, 'Meal');

  server.travelTo(AFTER_DELIVERY);
  expect(await withdraw(member, second)).toBe('204');
  expect(await withdraw(member, second)).toBe('204');
  expect(await withdraw(member, weighIn)).toBe('409 results_final');
});

test('a photo is erased once rejected, or approved and final, and the entry stays', async () => {
  const { creator, challenge, path } = await publishJanuary(server);
  const member = await joinNew(server, challenge);
  const erase = (entry: { id: string }) => member.outcome(`DELETE /entries/${entry.id}/photo`);
  const rejected = await log(member, challenge, 'Meal', { note: 'Soup' });
  expect(await erase(rejected)).toBe('409 photo_in_use');
  await decide(creator, rejected, 'rejected');
  expect([await erase(rejected), await erase(rejected)]).toEqual(['204', '204']);
  const approved = await log(member, challenge, 'Meal');
  await decide(creator, approved);
  expect(await erase(approved)).toBe('409 photo_in_use');

  server.travelTo(AFTER_DELIVERY);
  expect(await erase(approved)).toBe('204');
  expect(await creator.outcome(`GET /media/${approved.photoKey}`)).toBe('404 not_found');
  expect((await member.ok(`GET ${path}/entries`)).items).toMatchObject([
    { status: 'approved', photoKey: null },
    { status: 'rejected', photoKey: null, note: 'Soup' },
  ]);
  expect((await member.ok('GET /account')).points).toBe(10);
});

test('badges that rested on an entry go with it, and return when earned again', async () => {
  const { challenge } = await publishJanuary(server, { endDate: '2027-01-08', activities: [WALK] });
  const member = await joinNew(server, challenge);
  const walks = [];
  for (let day = 1; day <= 8; day += 1) {
    server.travelTo(`2027-01-0${day}T12:00:00Z`);
    walks.push(await log(member, challenge, 'Walk'));
  }
  await withdraw(member, walks[0]);
  expect(await badgesOf(member)).toEqual(['challenge_completed', 'first_entry', 'streak_7']);
  await withdraw(member, walks[6]);
  expect(await badgesOf(member)).toEqual(['first_entry']);
  await log(member, challenge, 'Walk', { forYesterday: true });
  expect(await badgesOf(member)).toEqual(['challenge_completed', 'first_entry', 'streak_7']);
});
