import { decide, joinNew, log, publishJanuary, tryLog } from '../testing/challenges.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const ACTIVITIES = [
  { name: 'Walk', points: 10, proofRequired: false, frequency: 'daily' },
  { name: 'Meal', points: 10, proofRequired: true, frequency: 'daily' },
];
const YESTERDAY = { forYesterday: true };

async function january(timeZone?: string) {
  const published = await publishJanuary(server, { activities: ACTIVITIES });
  return { ...published, member: await joinNew(server, published.challenge, 'Ana', timeZone) };
}

test('an entry for yesterday counts for the day before the tap, and is not late', async () => {
  const { creator, challenge, member } = await january('Asia/Tokyo');
  server.travelTo('2027-01-05T14:59:00Z');
  expect(await log(member, challenge, 'Walk', YESTERDAY)).toMatchObject({
    dayDate: '2027-01-04',
    status: 'approved',
    forYesterday: true,
    sentLate: false,
  });
  expect(await tryLog(member, challenge, 'Walk', YESTERDAY)).toBe('409 already_logged');
  expect(await tryLog(member, challenge, 'Walk')).toBe('201');

  server.travelTo('2027-01-05T15:30:00Z');
  const meal = await log(member, challenge, 'Meal', {
    ...YESTERDAY,
    loggedAt: '2027-01-05T14:59:00Z',
  });
  expect((await creator.ok('GET /reviews')).items).toMatchObject([
    { dayDate: '2027-01-04', flags: ['for_yesterday'], answerable: true },
  ]);
  await decide(creator, meal, 'rejected');
  expect(await tryLog(member, challenge, 'Meal', { resubmitOf: meal.id })).toBe('201');
});

test('yesterday must be a day of the challenge and of the member, and today must be too', async () => {
  const { challenge, member } = await january();
  expect(await tryLog(member, challenge, 'Walk', YESTERDAY)).toBe('422 invalid');
  server.travelTo('2027-01-10T23:00:00Z');
  const newcomer = await joinNew(server, challenge);
  expect(await tryLog(newcomer, challenge, 'Walk', YESTERDAY)).toBe('422 invalid');
  server.travelTo('2027-01-11T01:00:00Z');
  expect(await tryLog(newcomer, challenge, 'Walk', YESTERDAY)).toBe('201');
  server.travelTo('2027-02-01T00:00:00Z');
  expect(await tryLog(member, challenge, 'Walk', YESTERDAY)).toBe('422 challenge_ended');
});

test('yesterday is no way around the one later resubmission', async () => {
  const { creator, challenge, member } = await january();
  await decide(creator, await log(member, challenge, 'Meal'), 'rejected');
  server.travelTo('2027-01-02T12:00:00Z');
  await decide(creator, await log(member, challenge, 'Meal', YESTERDAY), 'rejected');
  expect(await tryLog(member, challenge, 'Meal', YESTERDAY)).toBe('422 too_late');
});

test('an old stamp is no answer to a final rejection, whichever entry of the slot it fell on', async () => {
  const { creator, challenge, member } = await january();
  const first = await log(member, challenge, 'Meal');
  const lookAgain = (from: string, status: string) =>
    creator.ok('POST /reviews', { decisions: [{ entryId: first.id, from, status, reason: 'Hm' }] });
  await decide(creator, first, 'rejected');
  await decide(creator, await log(member, challenge, 'Meal'), 'rejected');
  await lookAgain('rejected', 'approved');
  server.travelTo('2027-02-02T12:00:00Z');
  await lookAgain('approved', 'rejected');
  expect(await tryLog(member, challenge, 'Meal', { loggedAt: '2027-01-01T13:00:00Z' })).toBe(
    '422 challenge_ended',
  );
});

test.each([
  ['2027-01-05T00:00:00.000Z', {}, 'approved'],
  ['2027-01-05T00:00:00.001Z', {}, 'pending'],
  ['2027-01-04T00:00:00.000Z', YESTERDAY, 'approved'],
  ['2027-01-04T00:00:00.001Z', YESTERDAY, 'pending'],
])('a tap of 2 January that arrives at %s with %j is %s', async (arrival, more, status) => {
  const { challenge, member } = await january();
  server.travelTo(arrival);
  const entry = await log(member, challenge, 'Walk', { loggedAt: '2027-01-02T18:00:00Z', ...more });
  expect(entry).toMatchObject({ status, sentLate: true });
});

test('a month filled in afterwards waits for a reviewer, who can list it by its member', async () => {
  const { creator, challenge, path, member } = await january();
  const other = await joinNew(server, challenge);
  await log(other, challenge, 'Meal');
  server.travelTo('2027-02-03T12:00:00Z');
  for (let day = 1; day <= 31; day += 1) {
    await log(member, challenge, 'Walk', {
      loggedAt: new Date(Date.UTC(2027, 0, day, 18)).toISOString(),
    });
  }
  server.travelTo('2027-02-05T12:00:00Z');
  expect(await member.ok(`GET ${path}/leaderboard`)).toMatchObject({
    me: { score: 0 },
    final: false,
    pendingWith: { creator: 0, moderators: 32 },
  });
  const batch = await creator.ok(`GET /reviews?userId=${member.id}&limit=100`);
  expect([batch.total, batch.items.length, batch.items[0].flags]).toEqual([31, 31, ['sent_late']]);
  expect((await other.ok(`GET /reviews?userId=${member.id}`)).total).toBe(0);
});
