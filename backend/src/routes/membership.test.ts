import { CHALLENGES } from '../models/Challenge.ts';
import {
  allPages,
  createChallenge,
  decide,
  join,
  joinNew,
  log,
  publishJanuary,
  tallyOf,
  times,
  tryLog,
} from '../testing/challenges.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const PRIVATE = { visibility: 'private' };

test('60 joins at once fill exactly 50 seats, the creator’s among them', async () => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const members = await times(60, () => server.member());
  const outcomes = await Promise.all(
    members.map(member => member.outcome('POST /challenges/join', { code: challenge.inviteCode })),
  );
  expect(tallyOf(outcomes)).toEqual({ 201: 49, '409 challenge_full': 11 });
  expect((await creator.ok(`GET ${path}`)).participantCount).toBe(50);
  expect(await allPages(creator, `${path}/participants?limit=7`)).toHaveLength(50);

  await members[outcomes.indexOf('201')]!.ok(`POST ${path}/leave`);
  const lastTwo = members.filter((_, index) => outcomes[index] !== '201').slice(0, 2);
  expect(
    tallyOf(
      await Promise.all(
        lastTwo.map(member =>
          member.outcome('POST /challenges/join', { code: challenge.inviteCode }),
        ),
      ),
    ),
  ).toEqual({ 201: 1, '409 challenge_full': 1 });
});

test('publishing enrols nobody, a double tap joins once, and the end closes joining and leaving', async () => {
  const { challenge, path } = await publishJanuary(server);
  expect(challenge).toMatchObject({
    participantCount: 0,
    me: null,
    inviteCode: null,
    month: '2027-01',
  });
  const [ana, late] = [await server.member(), await server.member()];
  server.travelTo('2027-01-31T23:59:59Z');
  await ana.freshToken();
  expect(tallyOf(await times(12, () => ana.outcome(`POST ${path}/join`)))).toEqual({
    201: 1,
    200: 11,
  });
  server.travelTo('2027-02-01T00:00:00Z');
  expect([
    await late.outcome(`POST ${path}/join`),
    await ana.outcome(`POST ${path}/leave`),
  ]).toEqual(['422 challenge_ended', '422 challenge_ended']);
});

test('leaving keeps entries and review, and rejoining restores the score', async () => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const ana = await joinNew(server, challenge);
  await log(ana, challenge, 'Weigh-in');
  await decide(creator, await log(ana, challenge, 'Meal'));
  server.travelTo('2027-01-02T12:00:00Z');
  const pending = await log(ana, challenge, 'Meal');
  await ana.ok(`POST ${path}/leave`);
  await creator.ok(`POST ${path}/leave`);
  expect(await ana.ok(`GET ${path}`)).toMatchObject({
    participantCount: 0,
    me: { state: 'left', score: 60, rank: null },
  });
  expect(await tryLog(ana, challenge, 'Meal')).toBe('403 not_participant');
  expect(await decide(creator, pending)).toBe('applied');
  expect(await ana.outcome(`POST ${path}/join`)).toBe('403 forbidden');
  expect((await join(ana, challenge)).me).toMatchObject({ state: 'active', score: 70, rank: 1 });
  expect(await tryLog(ana, challenge, 'Meal')).toBe('409 already_logged');
  expect((await creator.ok(`GET ${path}/leaderboard?week=1`)).items).toMatchObject([{ score: 70 }]);
});

test('a challenge that I am no longer in is listed on request, if it holds entries of mine', async () => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const [ana, bo, cy] = await times(3, () => joinNew(server, challenge));
  await log(ana, challenge, 'Weigh-in');
  await log(bo, challenge, 'Meal');
  await creator.ok(`DELETE ${path}/participants/${bo.id}`);
  await Promise.all([ana, cy, creator].map(person => person.ok(`POST ${path}/leave`)));
  const listed = (query: string) =>
    Promise.all(
      [ana, bo, cy, creator].map(async person =>
        (await person.ok(`GET /challenges?${query}`)).items.map(({ me }) => me.state),
      ),
    );
  expect(await listed('mine=true')).toEqual([[], [], [], ['left']]);
  expect(await listed('mine=true&includeLeft=true')).toEqual([['left'], ['removed'], [], ['left']]);
});

test('someone removed cannot come back until readmitted', async () => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const ana = await joinNew(server, challenge);
  const rejoin = () => ana.outcome('POST /challenges/join', { code: challenge.inviteCode });
  await creator.ok(`DELETE ${path}/participants/${ana.id}`);
  await ana.ok(`POST ${path}/leave`);
  expect([await rejoin(), await tryLog(ana, challenge, 'Weigh-in')]).toEqual([
    '403 removed',
    '403 removed',
  ]);
  expect((await creator.ok(`GET ${path}/participants?state=removed`)).items).toMatchObject([
    { userId: ana.id },
  ]);
  await creator.ok(`POST ${path}/participants/${ana.id}/readmit`);
  expect((await creator.ok(`GET ${path}`)).participantCount).toBe(1);
  expect(await rejoin()).toBe('201');
});

test('a code is found however it is typed, and is shown to the creator alone', async () => {
  const { challenge } = await publishJanuary(server, PRIVATE);
  expect(challenge.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  await server.context.db.write(({ model, transaction }) =>
    model(CHALLENGES).update(
      { inviteCode: 'K7M2QX' },
      { where: { id: challenge.id }, transaction },
    ),
  );
  expect(
    await (await server.member()).ok('POST /challenges/join', { code: ' k7m-2qx ' }),
  ).toMatchObject({ id: challenge.id, inviteCode: null, participantCount: 2 });
});

test('malformed, unknown, replaced, deleted and ended codes all give "Code not found"', async () => {
  const { creator, challenge, path } = await publishJanuary(server, PRIVATE);
  const deleted = await createChallenge(creator, PRIVATE);
  const ended = await createChallenge(creator, { ...PRIVATE, endDate: '2027-01-01' });
  await creator.ok(`DELETE /challenges/${deleted.id}`);
  const { inviteCode } = await creator.ok(`POST ${path}/invite-code`);
  server.travelTo('2027-01-02T00:00:00Z');
  const ana = await server.member();
  for (const code of [
    '',
    'O0O0O0',
    '222222',
    challenge.inviteCode,
    deleted.inviteCode,
    ended.inviteCode,
  ]) {
    const reply = await ana.send('POST /challenges/join', { code });
    expect([reply.status, reply.body.code, reply.body.message]).toEqual([
      404,
      'code_not_found',
      'Code not found',
    ]);
  }
  expect(await ana.outcome('POST /challenges/join', { code: inviteCode })).toBe('201');
});

test('ten wrong codes stop even the right one, while an office of 50 mistyping twice meets no limit', async () => {
  const { challenge } = await publishJanuary(server, PRIVATE);
  const guess = (member: Parameters<typeof log>[0], code: unknown) =>
    member.outcome('POST /challenges/join', { code });
  const office = await times(49, async () => {
    const member = await server.member();
    return [
      await guess(member, '222222'),
      await guess(member, '333333'),
      await guess(member, challenge.inviteCode),
    ].join();
  });
  expect(tallyOf(office)).toEqual({ '404 code_not_found,404 code_not_found,201': 49 });
  const guesser = await server.member();
  expect(tallyOf(await times(12, () => guess(guesser, '222222')))).toEqual({
    '404 code_not_found': 10,
    '429 rate_limited': 2,
  });
  expect(await guess(guesser, challenge.inviteCode)).toBe('429 rate_limited');
});

test('a code is found in pasted text, and text with two codes costs no guess', async () => {
  const { challenge } = await publishJanuary(server, PRIVATE);
  const { inviteCode } = challenge;
  const ana = await server.member();
  const paste = (code: string) => ana.send('POST /challenges/join', { code });
  for (const { body } of await times(11, () => paste(`${inviteCode} or SUMMER`))) {
    expect(body).toMatchObject({
      code: 'invalid',
      fields: { code: `Both ${inviteCode} and SUMMER could be the code. Enter only the code.` },
    });
  }
  expect((await paste('code '.repeat(40_000))).body.fields).toEqual({
    code: 'This is too long. Enter only the invite code.',
  });
  for (const text of [
    `${inviteCode}.`,
    `“${inviteCode}”`,
    `#${inviteCode}`,
    `Code: ${inviteCode}`,
    `Join "SUMMER" on Weight Loss Community with code ${inviteCode}.`,
  ]) {
    expect((await paste(text)).body.id).toBe(challenge.id);
  }
});
