import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import net from 'node:net';
import sharp from 'sharp';
import { WATER_LOGS } from '../models/WaterLog.ts';
import { DAILY_LIMITS, type DailyKind } from '../rateLimits/dailyLimits.ts';
import { createChallenge, entryFor, join, log, tallyOf, times } from '../testing/challenges.ts';
import { eventually, openChat } from '../testing/chat.ts';
import type { Client } from '../testing/client.ts';
import { makePhoto } from '../testing/photos.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const PRIVATE = { visibility: 'private', startDate: '2027-01-10' };
const POST = { title: 'Lunch', description: 'Soup' };
const CUP = { amountMl: 250, loggedAt: '2027-01-10T08:00:00Z', dayDate: '2027-01-10' };

const leaveRoomFor = (left: number, kind: DailyKind, { id }: Client) =>
  server.context.limits.spend({ kind, who: id, amount: DAILY_LIMITS[kind].most - left });

async function community() {
  const [ana, host] = [await server.member(), await server.moderator()];
  const challenge = await createChallenge(host, PRIVATE);
  const group = await host.ok('POST /groups', { name: 'Running' });
  await host.ok(`POST /groups/${group.id}/join`);
  const post = await host.ok(`POST /groups/${group.id}/posts`, POST);
  await join(ana, challenge);
  await ana.ok(`POST /groups/${group.id}/join`);
  // A new day forgets what it took to get here.
  server.travelTo('2027-01-11T06:00:00Z');
  return { ana, host, challenge, group, post };
}

type Community = Awaited<ReturnType<typeof community>>;
type Row = [DailyKind, number, (c: Community, turn: number) => Promise<[string, object?]>, string];

const ROWS: Row[] = [
  ['posts', 200, async c => [`POST /groups/${c.group.id}/posts`, POST], '201'],
  ['comments', 1000, async c => [`POST /posts/${c.post.id}/comments`, { text: 'Nice' }], '201'],
  ['likes', 2000, async c => [`PUT /posts/${c.post.id}/like`], '204'],
  ['cups', 1000, async () => ['POST /hydration/logs', CUP], '201'],
  ['withdrawals', 1000, async () => [`DELETE /entries/${randomUUID()}`], '404 not_found'],
  ['joins', 200, async c => [`POST /groups/${c.group.id}/join`], '204'],
  ['edits', 1000, async (_, turn) => ['PATCH /account', { goal: `Goal ${turn}` }], '200'],
  ['publications', 200, async (_, turn) => ['POST /groups', { name: `Group ${turn}` }], '201'],
  ['blocks', 200, async () => [`PUT /users/${(await server.member()).id}/block`], '204'],
  [
    'entries',
    3000,
    async (c, turn) => [
      'POST /entries',
      await entryFor(c.host, c.challenge, turn === 1 ? 'Weigh-in' : 'Meal'),
    ],
    '201',
  ],
];

test.each(ROWS)('%s: %i a day, for each account', async (kind, most, request, allowed) => {
  const c = await community();
  await leaveRoomFor(1, kind, c.host);
  expect(await c.host.outcome(...(await request(c, 1)))).toBe(allowed);
  const { status, headers, body } = await c.host.send(...(await request(c, 2)));
  expect([status, headers['retry-after'], body.message]).toEqual([
    429,
    String(18 * 60 * 60),
    `The limit is ${most} ${DAILY_LIMITS[kind].what} a day. Try again in 18 hours.`,
  ]);
  await expect(leaveRoomFor(0, kind, c.ana)).resolves.toBeDefined();
  server.travelTo('2027-01-12T00:00:00Z');
  expect(await c.host.outcome(...(await request(c, 3)))).toBe(allowed);
});

test('20,000 decisions a day are counted one by one, and a request that does not fit costs nothing', async () => {
  const { host } = await community();
  const decide = (count: number) =>
    host.outcome('POST /reviews', {
      decisions: Array.from({ length: count }, () => ({
        entryId: randomUUID(),
        status: 'approved',
      })),
    });
  await server.context.limits.spend({ kind: 'decisions', who: host.id, amount: 20_000 - 5 });
  expect([await decide(6), await decide(5), await decide(1)]).toEqual([
    '429 rate_limited',
    '200',
    '429 rate_limited',
  ]);
});

test('a replay and a refusal cost nothing, and a replay is answered past the limit', async () => {
  const { ana, group, challenge } = await community();
  const create = (id: string, path = group.id) =>
    ana.outcome(`POST /groups/${path}/posts`, { ...POST, id });
  const [first, second] = [randomUUID(), randomUUID()];
  await leaveRoomFor(2, 'posts', ana);
  expect([
    await create(first),
    await create(first),
    await create(second, randomUUID()),
    await create(second),
    await create(randomUUID()),
    await create(first),
  ]).toEqual(['201', '200', '404 not_found', '201', '429 rate_limited', '200']);

  await leaveRoomFor(0, 'joins', ana);
  const byCode = () => ana.outcome('POST /challenges/join', { code: challenge.inviteCode });
  expect([await byCode(), await ana.outcome(`POST /challenges/${challenge.id}/join`)]).toEqual([
    '200',
    '200',
  ]);
  expect((await log(ana, challenge, 'Weigh-in')).status).toBe('approved');
  await ana.ok(`POST /challenges/${challenge.id}/leave`);
  expect(await byCode()).toBe('429 rate_limited');
});

test('3,000 chat messages a day, and a replay is answered past that', async () => {
  const { ana, challenge } = await community();
  const chat = await openChat(server.url, ana, challenge.id);
  await server.context.limits.spend({ kind: 'messages', who: ana.id, amount: 2999 });
  const last = { type: 'message.send', id: randomUUID(), text: 'Good night' };
  [last, { ...last, id: randomUUID() }, last].forEach(frame =>
    chat.socket.send(JSON.stringify(frame)),
  );
  await eventually(() =>
    expect(chat.frames).toMatchObject([
      { type: 'message.new' },
      { type: 'error', message: expect.stringContaining('3000 messages a day') },
      { type: 'message.new', message: { id: last.id } },
    ]),
  );
});

test('one date holds 500 cups', async () => {
  const ana = await server.member();
  const drink = (cup: object) => ana.outcome('POST /hydration/logs', { ...CUP, ...cup });
  const id = randomUUID();
  await drink({ id });
  await server.context.db.write(async tx => {
    for (let count = 2; count < 500; count += 1) {
      const row = { ...CUP, id: randomUUID(), userId: ana.id, loggedAt: 0, deletedAt: null };
      await tx.insert(WATER_LOGS, row);
    }
  });
  expect([
    await drink({}),
    await drink({}),
    await drink({ id }),
    await drink({ dayDate: '2027-01-09' }),
  ]).toEqual(['201', '422 invalid', '200', '201']);
});

test('an account keeps its 100 most recently used sign-ins', async () => {
  const [oldest, ana] = [await server.member(), server.visitor()];
  server.travelTo(server.now() + 1000);
  await times(99, () => ana.signIn(oldest.email, PASSWORD));
  expect(await oldest.outcome('GET /account')).toBe('200');
  await ana.signIn(oldest.email, PASSWORD);
  expect([await oldest.outcome('GET /account'), await ana.outcome('GET /account')]).toEqual([
    '401 unauthorized',
    '200',
  ]);
});

describe('uploads', () => {
  const upload = async (member: Client, file: Buffer) =>
    String((await member.raw('POST /media').attach('file', file, 'photo.jpg')).status);
  const incoming = () => readdir(server.context.folder.incoming);

  /** Says that 1 MB is coming, sends a little of it, and waits. */
  function dawdle(member: Client) {
    const request = http.request(`${server.url}/media`, {
      method: 'POST',
      agent: false,
      headers: {
        Authorization: `Bearer ${member.accessToken}`,
        'Content-Type': 'multipart/form-data; boundary=edge',
        'Content-Length': 1024 * 1024,
      },
    });
    request.write(
      `--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n${'x'.repeat(100)}`,
    );
    return request.on('error', () => {});
  }

  test('250 MB a day includes what was refused or never finished', async () => {
    const ana = await server.member();
    await server.context.limits.spend({ kind: 'uploadKb', who: ana.id, amount: 248 * 1024 });
    const unfinished = dawdle(ana);
    await eventually(async () => expect(await incoming()).toHaveLength(1));
    unfinished.destroy();
    await eventually(async () => expect(await incoming()).toEqual([]));
    expect(await upload(ana, Buffer.alloc(1000 * 1024))).toBe('415');
    expect(await upload(ana, Buffer.concat([await makePhoto()], 24 * 1024))).toBe('429');
    expect(await upload(ana, Buffer.concat([await makePhoto()], 22 * 1024))).toBe('201');
  });

  test('a photo that grows when it is rebuilt counts at its stored size', async () => {
    const ana = await server.member();
    const small = await sharp(await makePhoto(1, 1600, 1200))
      .jpeg({ quality: 1 })
      .toBuffer();
    await leaveRoomFor(Math.ceil(small.length / 1024) + 1, 'uploadKb', ana);
    expect(await upload(ana, small)).toBe('429');
  });

  test('4 arrive at once and 40 wait, holding up neither a check-in nor another account', async () => {
    const { ana, host, challenge } = await community();
    await ana.freshToken();
    const refused: string[] = [];
    const slow = Array.from({ length: 45 }, () =>
      dawdle(ana).on('response', reply => refused.push(String(reply.statusCode))),
    );
    await eventually(async () =>
      expect([refused, (await incoming()).length]).toEqual([['429'], 4]),
    );
    expect((await log(ana, challenge, 'Weigh-in')).status).toBe('approved');
    await host.upload();
    slow.forEach(request => request.destroy());
    await eventually(async () => expect(await incoming()).toEqual([]));
    const photo = await makePhoto();
    expect(tallyOf(await times(30, () => upload(ana, photo)))).toEqual({ 201: 30 });
  });

  test('one that falls silent for a minute is cut off', async () => {
    const { setTimeout } = net.Socket.prototype;
    const hastened = jest.spyOn(net.Socket.prototype, 'setTimeout').mockImplementation(function (
      this: net.Socket,
      ms,
    ) {
      return setTimeout.call(this, ms === 60_000 ? 50 : ms);
    });
    const [error] = await once(dawdle(await server.member()), 'error');
    hastened.mockRestore();
    expect(error.code).toBe('ECONNRESET');
    await eventually(async () => expect(await incoming()).toEqual([]));
  });
});
