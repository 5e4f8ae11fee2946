import { randomUUID } from 'node:crypto';
import { ENTRIES_PER_PARTICIPANT, type Challenge } from '@wlc/domain';
import { inBatches } from '../database/batches.ts';
import { insertInto } from '../database/inserts.ts';
import { sql } from '../database/sql.ts';
import { ENTRIES } from '../models/Entry.ts';
import { allPages, createChallenge, decide, join, log, tryLog } from '../testing/challenges.ts';
import type { Client } from '../testing/client.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

async function inChallenges(count: number) {
  const [moderator, member] = [await server.moderator(), await server.member()];
  const challenges: Challenge[] = [];
  while (challenges.length < count) {
    challenges.push(
      await join(member, await createChallenge(moderator, { startDate: '2027-01-10' })),
    );
  }
  return { moderator, member, challenges };
}

/** One real rejection, copied until there are `count`. */
async function reject(moderator: Client, member: Client, challenge: Challenge, count: number) {
  const entry = await log(member, challenge, 'Meal');
  await decide(moderator, entry, 'rejected');
  await server.context.db.write(async tx => {
    const row = (await tx.first(ENTRIES, sql`FROM entries WHERE id = ${entry.id}`))!;
    const copies = Array.from({ length: count - 1 }, () => ({
      ...row,
      id: randomUUID(),
      photoKey: null,
    }));
    for (const batch of inBatches(copies)) {
      await tx.execute(insertInto(ENTRIES, batch));
    }
  });
}

test.each([
  [20, 0],
  [21, 1],
])('Home for someone in %i challenges holds 20, and counts %i more', async (count, more) => {
  const { member } = await inChallenges(count);
  const { challenges, moreChallenges } = await member.ok('GET /home');
  expect([challenges.length, moreChallenges]).toEqual([20, more]);
});

test('a reply stops once it holds 3,000 entries, and the list goes on from there', async () => {
  const { moderator, member, challenges } = await inChallenges(4);
  for (const [index, count] of [1500, 1499, 1, 1500].entries()) {
    await reject(moderator, member, challenges[index]!, count);
  }
  const home = await member.ok('GET /home');
  expect([home.challenges.length, home.moreChallenges]).toEqual([3, 1]);
  expect((await member.ok('GET /challenges?mine=true')).items).toHaveLength(3);
  expect((await allPages(member, '/challenges?mine=true')).map(({ id }) => id)).toEqual(
    challenges.map(({ id }) => id).reverse(),
  );
});

test('a challenge takes 2,000 entries from one person, and no more', async () => {
  const {
    moderator,
    member,
    challenges: [challenge],
  } = await inChallenges(1);
  await reject(moderator, member, challenge!, ENTRIES_PER_PARTICIPANT - 1);
  expect(await tryLog(member, challenge!, 'Weigh-in')).toBe('201');
  expect(await tryLog(member, challenge!, 'Meal')).toBe('403 forbidden');
});
