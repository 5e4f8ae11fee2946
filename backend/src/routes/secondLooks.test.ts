import { DECISIONS_PER_ENTRY } from '@wlc/domain';
import {
  allPages,
  decide,
  joinNew,
  log,
  publishJanuary,
  tallyOf,
  times,
} from '../testing/challenges.ts';
import type { Client } from '../testing/client.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const TAKE_BACK = { from: 'approved', status: 'rejected', reason: 'Not a meal' };
const RESTORE = { from: 'rejected', status: 'approved' };

async function lookAgain(reviewer: Client, entry: { id: string }, decision: object) {
  const decisions = [{ entryId: entry.id, ...decision }];
  return (await reviewer.ok('POST /reviews', { decisions })).results[0].outcome;
}

test('an approval is taken back once, the member is told why, and each decision is kept', async () => {
  const { creator, challenge, path } = await publishJanuary(server);
  const [member, second] = [await joinNew(server, challenge), await server.moderator('Second')];
  const meal = await log(member, challenge, 'Meal');
  await decide(creator, meal);
  expect((await member.ok('GET /home')).notices).toEqual([]);
  expect(await decide(second, meal, 'rejected')).toBe('already_reviewed');

  server.travelTo('2027-01-02T09:00:00Z');
  await second.freshToken();
  expect(tallyOf(await times(4, () => lookAgain(second, meal, TAKE_BACK)))).toEqual({
    applied: 1,
    already_reviewed: 3,
  });
  expect(await member.ok('GET /home')).toMatchObject({
    account: { points: 0 },
    notices: [{ entryId: meal.id, activityName: 'Meal', reason: 'Not a meal', isSecondLook: true }],
  });

  expect(await lookAgain(creator, meal, RESTORE)).toBe('applied');
  expect(await member.ok('GET /home')).toMatchObject({
    account: { points: 10 },
    notices: [{ status: 'approved', reason: null }],
  });
  expect((await member.ok(`GET ${path}/entries`)).items[0].decisions).toMatchObject([
    { status: 'approved', reviewer: { id: creator.id }, decidedAt: '2027-01-01T12:00:00.000Z' },
    { status: 'rejected', reviewer: { displayName: 'Second' }, reason: 'Not a meal' },
    { status: 'approved', reviewer: { id: creator.id }, decidedAt: '2027-01-02T09:00:00.000Z' },
  ]);
});

test('a second look needs a change of status, and a reason to take points back', async () => {
  const { creator, challenge } = await publishJanuary(server);
  const entry = await log(await joinNew(server, challenge), challenge, 'Weigh-in');
  for (const [decision, field] of [
    [{ ...TAKE_BACK, reason: ' ' }, 'decisions.0.reason'],
    [{ from: 'approved', status: 'approved' }, 'decisions.0.from'],
  ] as const) {
    const reply = await creator.send('POST /reviews', {
      decisions: [{ entryId: entry.id, ...decision }],
    });
    expect([reply.status, Object.keys(reply.body.fields)[0]]).toEqual([422, field]);
  }
});

test('a rejected no-proof entry is resubmitted for review, and then holds the slot', async () => {
  const { creator, challenge } = await publishJanuary(server);
  const member = await joinNew(server, challenge);
  const first = await log(member, challenge, 'Weigh-in');
  expect(await lookAgain(member, first, TAKE_BACK)).toBe('own_entry');
  expect(await lookAgain(creator, first, TAKE_BACK)).toBe('applied');
  const second = await log(member, challenge, 'Weigh-in');
  expect(second).toMatchObject({ status: 'pending', resubmitOf: first.id });
  expect(await lookAgain(creator, first, RESTORE)).toBe('slot_taken');
  expect((await member.ok('GET /home')).notices).toEqual([]);

  await member.ok(`DELETE /entries/${second.id}`);
  expect((await member.ok('GET /home')).notices).toMatchObject([{ entryId: first.id }]);
  const third = await log(member, challenge, 'Weigh-in');
  expect(third.status).toBe('pending');
  await decide(creator, third, 'rejected');
  expect(await lookAgain(creator, first, RESTORE)).toBe('applied');
  expect(await lookAgain(creator, third, RESTORE)).toBe('slot_taken');
  expect((await member.ok('GET /account')).points).toBe(50);
});

test('a second look after the end reaches Home, and final results take none', async () => {
  const { creator, challenge } = await publishJanuary(server);
  const member = await joinNew(server, challenge);
  const entry = await log(member, challenge, 'Weigh-in');
  server.travelTo('2027-02-04T11:59:59Z');
  expect(await lookAgain(creator, entry, TAKE_BACK)).toBe('applied');
  expect(await member.ok('GET /home')).toMatchObject({
    challenges: [],
    notices: [{ challengeTitle: 'January reset', reason: 'Not a meal' }],
  });
  server.travelTo('2027-02-04T12:00:00Z');
  expect(await lookAgain(creator, entry, RESTORE)).toBe('results_final');
  expect((await creator.ok('GET /reviews/decided')).items).toMatchObject([{ resultsFinal: true }]);
  server.travelTo('2027-02-18T12:00:00Z');
  expect((await member.ok('GET /home')).notices).toEqual([]);
});

test('Reviewed lists each entry once, by its latest decision', async () => {
  const { creator, challenge } = await publishJanuary(server);
  const meals = await times(5, async () =>
    log(await joinNew(server, challenge), challenge, 'Meal'),
  );
  for (const meal of meals.slice(0, 4)) {
    await decide(creator, meal);
  }
  await lookAgain(creator, meals[1], TAKE_BACK);
  const listed = await allPages(creator, '/reviews/decided?limit=3');
  expect(listed.map(({ id }) => id)).toEqual([1, 3, 2, 0].map(index => meals[index].id));
});

test('an entry takes only so many decisions, and the last can be a rejection', async () => {
  const { creator, challenge, path } = await publishJanuary(server);
  const member = await joinNew(server, challenge);
  const meal = await log(member, challenge, 'Meal');
  await decide(creator, meal);
  const decisions = Array.from({ length: DECISIONS_PER_ENTRY }, (_, index) => ({
    entryId: meal.id,
    ...(index % 2 === 0 ? TAKE_BACK : RESTORE),
  }));
  const { results } = await creator.ok('POST /reviews', { decisions });
  expect(tallyOf(results.map(({ outcome }: { outcome: string }) => outcome))).toEqual({
    applied: DECISIONS_PER_ENTRY - 1,
    too_many_decisions: 1,
  });
  const [entry] = (await member.ok(`GET ${path}/entries`)).items;
  expect([entry.status, entry.decisions.length]).toEqual(['rejected', DECISIONS_PER_ENTRY]);
});
