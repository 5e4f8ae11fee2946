import {
  createChallenge,
  join,
  joinNew,
  log,
  publishJanuary,
  tryLog,
} from '../testing/challenges.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

test('a challenge opens at midnight in the zone that each member joined in, and travel does not move it', async () => {
  const { challenge, path } = await publishJanuary(server);
  server.travelTo('2026-12-30T00:00:00Z');
  const auckland = await joinNew(server, challenge, 'Hana', 'Pacific/Auckland');
  const losAngeles = await joinNew(server, challenge, 'Noah', 'America/Los_Angeles');
  for (const [member, opening] of [
    [auckland, '2026-12-31T11:00:00.000Z'],
    [losAngeles, '2027-01-01T08:00:00.000Z'],
  ] as const) {
    server.travelTo(Date.parse(opening) - 1);
    expect((await member.ok(`GET ${path}`)).status).toBe('scheduled');
    expect(await tryLog(member, challenge, 'Meal')).toBe('422 challenge_not_started');
    server.travelTo(opening);
    const { status, me } = await member.ok(`GET ${path}`);
    expect([status, me.dayStarts[0], me.dayStarts.length]).toEqual(['active', opening, 32]);
  }
  auckland.timeZone = 'America/Los_Angeles';
  server.travelTo('2027-01-15T18:00:00-08:00');
  await auckland.ok(`POST ${path}/leave`);
  await join(auckland, challenge);
  expect((await log(auckland, challenge, 'Meal')).dayDate).toBe('2027-01-16');
});

test('someone who has not joined sees the status in their own zone', async () => {
  const { path } = await publishJanuary(server);
  server.travelTo('2026-12-31T12:00:00Z');
  expect((await (await server.member('Hana', 'Pacific/Auckland')).ok(`GET ${path}`)).status).toBe(
    'active',
  );
  expect(
    (await (await server.member('Noah', 'America/Los_Angeles')).ok(`GET ${path}`)).status,
  ).toBe('scheduled');
});

test('a 25-hour day is one day', async () => {
  server.travelTo('2027-11-07T00:10:00-04:00');
  const ana = await server.member('Ana', 'America/New_York');
  const challenge = await createChallenge(ana, {
    visibility: 'private',
    startDate: '2027-11-07',
    endDate: '2027-11-08',
  });
  expect(await tryLog(ana, challenge, 'Meal')).toBe('201');
  server.travelTo('2027-11-07T23:50:00-05:00');
  expect(await tryLog(ana, challenge, 'Meal')).toBe('409 already_logged');
});

test('taps that arrive together count for their own days, and are flagged as sent late', async () => {
  const { creator, challenge } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  server.travelTo('2027-01-18T00:59:00Z');
  for (const day of [10, 11, 12, 17]) {
    await log(ana, challenge, 'Meal', { loggedAt: `2027-01-${day}T20:00:00Z` });
  }
  const { items } = await creator.ok('GET /reviews');
  expect(items.map(({ dayDate, flags }) => [dayDate, ...flags])).toEqual([
    ['2027-01-10', 'sent_late'],
    ['2027-01-11', 'sent_late'],
    ['2027-01-12', 'sent_late'],
    ['2027-01-17'],
  ]);
});

test('a stamp in the future counts as now, and one before joining as the moment of joining', async () => {
  const { challenge } = await publishJanuary(server);
  server.travelTo('2027-01-08T09:00:00Z');
  const ana = await joinNew(server, challenge);
  server.travelTo('2027-01-10T09:00:00Z');
  expect((await log(ana, challenge, 'Meal', { loggedAt: '2027-01-20T09:00:00Z' })).dayDate).toBe(
    '2027-01-10',
  );
  expect(
    await log(ana, challenge, 'Meal', { loggedAt: '1970-01-01T00:00:00Z', dayDate: '2027-01-02' }),
  ).toMatchObject({ dayDate: '2027-01-08', loggedAt: '2027-01-08T09:00:00.000Z' });
});

test('a tap made in time is accepted until delivery closes', async () => {
  const { challenge } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  server.travelTo('2027-02-02T21:00:00Z');
  expect((await log(ana, challenge, 'Meal', { loggedAt: '2027-01-31T21:00:00Z' })).dayDate).toBe(
    '2027-01-31',
  );
  expect(await tryLog(ana, challenge, 'Weigh-in', { loggedAt: '2027-02-01T00:00:00Z' })).toBe(
    '422 challenge_ended',
  );
  server.travelTo('2027-02-04T11:59:59Z');
  expect(await tryLog(ana, challenge, 'Meal', { loggedAt: '2027-01-30T21:00:00Z' })).toBe('201');
  server.travelTo('2027-02-04T12:00:01Z');
  expect(await tryLog(ana, challenge, 'Meal', { loggedAt: '2027-01-29T21:00:00Z' })).toBe(
    '422 too_late',
  );
});
