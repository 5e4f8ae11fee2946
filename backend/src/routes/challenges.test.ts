import { randomUUID } from 'node:crypto';
import { homeSchema } from '@wlc/domain';
import { sql } from '../database/sql.ts';
import {
  createChallenge,
  JANUARY,
  join,
  joinNew,
  log,
  publishJanuary,
  tallyOf,
  times,
} from '../testing/challenges.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

test('a span counts both ends, holds 62 days, and starts today at the earliest', async () => {
  server.travelTo('2027-01-01T23:00:00Z');
  const [ana, hana] = [await server.member(), await server.member('Hana', 'Pacific/Auckland')];
  const refusal = async (member: typeof ana, changes: object) =>
    (await member.send('POST /challenges', { ...JANUARY, visibility: 'private', ...changes })).body
      .fields;
  expect(await refusal(ana, { endDate: '2027-03-03' })).toBeUndefined();
  expect(await refusal(ana, { endDate: '2027-01-01' })).toBeUndefined();
  expect(await refusal(ana, { endDate: '2027-03-04' })).toEqual({
    endDate: 'A challenge lasts at most 62 days.',
  });
  expect(await refusal(ana, { endDate: '2027-02-30' })).toEqual({
    endDate: 'Choose a real date, as YYYY-MM-DD.',
  });
  expect(await refusal(ana, { endDate: '2026-12-31' })).toEqual({
    endDate: 'The end cannot be before the start.',
  });
  expect(await refusal(hana, {})).toEqual({ startDate: 'The start cannot be in the past.' });
  expect(await refusal(ana, { activities: [{ ...JANUARY.activities[0], points: 101 }] })).toEqual({
    'activities.0.points': 'Enter a whole number from 1 to 100.',
  });
});

test('an edit changes only what it names, and gives the leaderboard its new weeks', async () => {
  const { creator, challenge, path } = await publishJanuary(server, {
    visibility: 'private',
    startDate: '2027-01-05',
    endDate: '2027-01-06',
  });
  const longer = await creator.ok(`PATCH ${path}`, { endDate: '2027-02-20', visibility: 'public' });
  expect(longer).toMatchObject({
    description: JANUARY.description,
    visibility: 'private',
    activities: challenge.activities,
    possiblePoints: 520,
  });
  expect((await creator.ok(`GET ${path}/leaderboard?week=7`)).items).toHaveLength(1);
  const reordered = await creator.ok(`PATCH ${path}`, {
    endDate: '2027-01-12',
    activities: [...JANUARY.activities].reverse(),
  });
  expect(reordered.activities).toEqual([...challenge.activities].reverse());
  expect(await creator.outcome(`PATCH ${path}`, { startDate: '2027-01-13' })).toBe('422 invalid');
});

test('the second of two activities with one name is refused, and stored twins stop no other edit', async () => {
  const later = { ...JANUARY, startDate: '2027-01-05' };
  const { creator, path } = await publishJanuary(server, later);
  const activities = [...JANUARY.activities, { ...JANUARY.activities[1], name: ' ＭＥ al' }];
  for (const route of ['POST /challenges', `PATCH ${path}`]) {
    const { status, body } = await creator.send(route, { ...later, activities });
    expect([status, body.fields]).toEqual([
      422,
      { 'activities.2.name': 'Activity 1 already has this name.' },
    ]);
  }

  await server.context.db.write(tx => tx.execute(sql`UPDATE activities SET name = 'Meal'`));
  const stored = await creator.ok(`GET ${path}`);
  expect(stored.activities).toMatchObject([{ name: 'Meal' }, { name: 'Meal' }]);
  expect(await creator.ok(`PATCH ${path}`, { title: 'Two meals' })).toEqual({
    ...stored,
    title: 'Two meals',
  });
});

test('editing stops once it has started for the editor or for any participant', async () => {
  const { creator, challenge, path } = await publishJanuary(server);
  expect(await creator.outcome(`PATCH ${path}`, { title: 'Too late' })).toBe(
    '409 challenge_started',
  );
  server.travelTo('2026-12-31T12:00:00Z');
  expect(
    await (await server.moderator()).outcome(`PATCH ${path}`, { title: 'Any moderator' }),
  ).toBe('200');
  await joinNew(server, challenge, 'Hana', 'Pacific/Auckland');
  expect(await creator.outcome(`PATCH ${path}`, { title: 'Too late' })).toBe(
    '409 challenge_started',
  );
});

test('deleting needs that nobody else is active or has an entry, and a replay does not undo it', async () => {
  const { creator, challenge, path } = await publishJanuary(server, { visibility: 'private' });
  const ana = await joinNew(server, challenge);
  expect(await creator.outcome(`DELETE ${path}`)).toBe('409 has_participants');
  await ana.ok(`POST ${path}/leave`);
  await log(creator, challenge, 'Meal');
  expect(await creator.outcome(`DELETE ${path}`)).toBe('204');
  expect(await creator.outcome(`GET ${path}`)).toBe('404 not_found');
  expect(await createChallenge(creator, { id: challenge.id })).toEqual({
    id: challenge.id,
    deleted: true,
  });

  const second = await createChallenge(creator, { visibility: 'private', id: randomUUID() });
  await join(ana, second);
  await log(ana, second, 'Weigh-in');
  await ana.ok(`POST /challenges/${second.id}/leave`);
  expect(await creator.outcome(`DELETE /challenges/${second.id}`)).toBe('409 has_participants');
  expect((await creator.ok('GET /challenges?mine=true')).items).toMatchObject([{ id: second.id }]);
});

test('exactly one challenge of a month is featured, whatever happens to the others', async () => {
  server.travelTo('2026-12-20T12:00:00Z');
  const moderators = await times(4, () => server.moderator());
  const [moderator] = moderators;
  await Promise.all(moderators.map(each => createChallenge(each)));
  const month = async (name = '2027-01') =>
    (await moderator!.ok(`GET /challenges?month=${name}`)).items;
  const featuredAt = async (name?: string) =>
    (await month(name)).flatMap(({ featured }, index) => (featured ? [index] : []));
  const ids = (await month()).map(({ id }) => id);
  expect(await featuredAt()).toHaveLength(1);
  await Promise.all(ids.map(id => moderator!.ok(`POST /challenges/${id}/feature`)));
  await moderator!.ok(`POST /challenges/${ids[2]}/feature`);
  expect(await featuredAt()).toEqual([2]);
  await moderator!.ok(`DELETE /challenges/${ids[2]}`);
  expect(await featuredAt()).toEqual([0]);
  await moderator!.ok(`PATCH /challenges/${ids[0]}`, {
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  });
  expect([await featuredAt(), await featuredAt('2027-02')]).toEqual([[0], [0]]);
});

test('Home features the phone’s month, and reminds moderators of an empty next one from the 20th', async () => {
  const { creator, challenge } = await publishJanuary(server);
  const [ana, hana] = [await server.member(), await server.member('Hana', 'Pacific/Auckland')];
  const home = async (member: typeof ana) => homeSchema.parse(await member.ok('GET /home'));
  expect(await home(ana)).toMatchObject({
    featured: { id: challenge.id },
    challenges: [],
    toReview: 0,
  });
  await join(hana, challenge);
  server.travelTo('2027-01-19T12:00:00Z');
  expect([(await home(creator)).monthToPublish, (await home(hana)).challenges.length]).toEqual([
    null,
    1,
  ]);
  server.travelTo('2027-01-31T12:00:00Z');
  expect([(await home(creator)).monthToPublish, (await home(ana)).monthToPublish]).toEqual([
    '2027-02',
    null,
  ]);
  expect(await home(hana)).toMatchObject({ featured: null, challenges: [] });
  await createChallenge(creator, { startDate: '2027-02-01', endDate: '2027-02-28' });
  expect((await home(creator)).monthToPublish).toBeNull();
});

test('an account creates ten private challenges a day', async () => {
  server.travelTo('2026-12-20T12:00:00Z');
  const ana = await server.member();
  const create = () => ana.outcome('POST /challenges', { ...JANUARY, visibility: 'private' });
  expect(tallyOf(await times(12, create))).toEqual({ 201: 10, '429 rate_limited': 2 });
  server.travelTo('2026-12-21T12:00:00Z');
  expect(await create()).toBe('201');
});
