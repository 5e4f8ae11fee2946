import { randomUUID } from 'node:crypto';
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
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

test('50 identical submissions at once give one entry, with or without an id', async () => {
  const { challenge, path } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  const withId = await entryFor(ana, challenge, 'Meal', { id: randomUUID() });
  expect(tallyOf(await times(50, () => ana.outcome('POST /entries', withId)))).toEqual({
    201: 1,
    200: 49,
  });
  expect(tallyOf(await times(50, () => tryLog(ana, challenge, 'Weigh-in')))).toEqual({
    201: 1,
    '409 already_logged': 49,
  });
  expect((await ana.ok(`GET ${path}/entries`)).items).toHaveLength(2);
  expect((await ana.ok('GET /account')).points).toBe(50);
});

test('a pending entry holds its slot against a second phone, and a rejection frees it', async () => {
  const { creator, challenge } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  const bodies = await times(2, () => entryFor(ana, challenge, 'Meal'));
  const replies = await Promise.all(bodies.map(body => ana.send('POST /entries', body)));
  expect(
    replies.map(({ status, body }) => `${status} ${body.message ?? body.status}`).sort(),
  ).toEqual(['201 pending', '409 Already logged']);
  await decide(creator, replies.find(reply => reply.ok)!.body, 'rejected');
  expect((await ana.ok('GET /account')).points).toBe(0);
  expect(await tryLog(ana, challenge, 'Meal')).toBe('201');
});

test('an activity with no proof is approved at once, for the creator too, with a photo or not', async () => {
  const { creator, challenge } = await publishJanuary(server, { visibility: 'private' });
  const ana = await joinNew(server, challenge);
  expect((await log(creator, challenge, 'Weigh-in')).status).toBe('approved');
  expect((await log(ana, challenge, 'Weigh-in', { photoKey: await ana.upload() })).status).toBe(
    'approved',
  );
  server.travelTo('2027-01-02T12:00:00Z');
  expect(await tryLog(ana, challenge, 'Weigh-in')).toBe('409 already_logged');
  expect((await creator.ok('GET /reviews')).total).toBe(0);
});

test('a replay answers before any other rule, and an id is its owner’s alone', async () => {
  const { challenge, path } = await publishJanuary(server);
  const [ana, bo] = [await joinNew(server, challenge), await joinNew(server, challenge)];
  const entry = await log(ana, challenge, 'Meal', { id: randomUUID(), note: 'Soup' });
  await ana.ok(`POST ${path}/leave`);
  server.travelTo('2027-03-01T00:00:00Z');
  for (const body of [{ id: entry.id }, { id: entry.id.toUpperCase(), activityId: randomUUID() }]) {
    const reply = await ana.send('POST /entries', body);
    expect([reply.status, reply.body]).toEqual([200, entry]);
  }
  expect(await tryLog(bo, challenge, 'Weigh-in', { id: entry.id })).toBe('409 id_taken');
});

test('refusals come in a fixed order, and a refused entry leaves its photo usable', async () => {
  const { challenge } = await publishJanuary(server);
  const [ana, outsider] = [await joinNew(server, challenge), await server.member()];
  const meal = (member: typeof ana, more: object) =>
    tryLog(member, challenge, 'Meal', { photoKey: null, ...more });
  expect(await meal(outsider, { activityId: randomUUID(), note: 5 })).toBe('422 invalid');
  expect(await meal(outsider, { activityId: randomUUID() })).toBe('404 not_found');
  expect(await meal(outsider, {})).toBe('403 not_participant');
  expect(await meal(ana, {})).toBe('422 photo_required');
  expect(await meal(ana, { photoKey: await outsider.upload() })).toBe('422 bad_media_key');
  const { photoKey: used } = await log(ana, challenge, 'Meal');
  const spare = await ana.upload();
  expect(await meal(ana, {})).toBe('422 photo_required');
  expect(await meal(ana, { photoKey: 'nonsense' })).toBe('409 already_logged');
  expect(await meal(ana, { photoKey: spare })).toBe('409 already_logged');
  server.travelTo('2027-01-02T06:00:00Z');
  expect(await meal(ana, { photoKey: used })).toBe('422 bad_media_key');
  expect(await meal(ana, { photoKey: spare })).toBe('201');
});

test('a note holds 280 characters, however many bytes they take', async () => {
  const { challenge, path } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  expect(await tryLog(ana, challenge, 'Weigh-in', { note: '😀'.repeat(281) })).toBe('422 invalid');
  await log(ana, challenge, 'Weigh-in', { note: '😀'.repeat(280) });
  expect((await ana.ok(`GET ${path}/entries`)).items[0].note).toBe('😀'.repeat(280));
});

describe('resubmitting', () => {
  async function rejectedOnTheNinth() {
    const { creator, challenge } = await publishJanuary(server);
    const ana = await joinNew(server, challenge);
    server.travelTo('2027-01-03T12:00:00Z');
    const first = await log(ana, challenge, 'Meal');
    server.travelTo('2027-01-09T12:00:00Z');
    await decide(creator, first, 'rejected', 'Too dark');
    return { creator, challenge, ana, first };
  }

  test('counts for the rejected day, once, and leaves today free', async () => {
    const { creator, challenge, ana, first } = await rejectedOnTheNinth();
    const second = await log(ana, challenge, 'Meal', {
      resubmitOf: first.id,
      loggedAt: '2027-01-03T13:00:00Z',
    });
    expect(second).toMatchObject({ dayDate: '2027-01-03', loggedAt: '2027-01-09T12:00:00.000Z' });
    expect(await tryLog(ana, challenge, 'Meal', { resubmitOf: first.id })).toBe(
      '409 already_logged',
    );
    expect((await log(ana, challenge, 'Meal')).dayDate).toBe('2027-01-09');
    expect((await creator.ok('GET /reviews')).items).toMatchObject([
      { flags: ['resubmitted'], answerable: false },
      { flags: [], answerable: true },
    ]);
    await decide(creator, second, 'rejected');
    for (const retry of [
      { resubmitOf: second.id },
      { resubmitOf: first.id },
      { loggedAt: '2027-01-03T14:00:00Z' },
    ]) {
      expect(await tryLog(ana, challenge, 'Meal', retry)).toBe('422 too_late');
    }
  });

  test('is free on the day itself', async () => {
    const { creator, challenge, ana } = await rejectedOnTheNinth();
    let entry = await log(ana, challenge, 'Meal');
    for (let round = 0; round < 3; round += 1) {
      await decide(creator, entry, 'rejected');
      entry = await log(ana, challenge, 'Meal', { resubmitOf: entry.id });
    }
    expect(entry).toMatchObject({ dayDate: '2027-01-09', resubmittedLater: false });
  });

  test('stops at the end, though approvals after it still count', async () => {
    const { creator, challenge, ana, first } = await rejectedOnTheNinth();
    const waiting = await log(ana, challenge, 'Meal');
    server.travelTo('2027-02-01T00:00:00Z');
    expect(await tryLog(ana, challenge, 'Meal', { resubmitOf: first.id })).toBe(
      '422 challenge_ended',
    );
    expect((await creator.ok('GET /reviews')).items[0].answerable).toBe(false);
    await decide(creator, waiting);
    expect((await ana.ok('GET /account')).points).toBe(10);
  });

  test('needs an entry of one’s own', async () => {
    const { challenge, first } = await rejectedOnTheNinth();
    expect(
      await tryLog(await joinNew(server, challenge), challenge, 'Meal', { resubmitOf: first.id }),
    ).toBe('404 not_found');
  });
});
