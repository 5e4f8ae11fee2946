import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { gzipSync } from 'node:zlib';
import bcrypt from 'bcrypt';
import { createChallenge, log, tallyOf, times } from '../testing/challenges.ts';
import { eventually } from '../testing/chat.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

afterEach(() => jest.restoreAllMocks());

/** A request that the test can abandon. `status` stays undefined until it is answered. */
function begin(line: string, headers: http.OutgoingHttpHeaders) {
  const [method, path] = line.split(' ');
  const request = http.request(server.url + path, { method, headers, agent: false });
  const watched = Object.assign(request, { status: undefined as number | undefined });
  return watched.on('error', () => {}).on('response', reply => (watched.status = reply.statusCode));
}

const signInFrom = (address: string, email: string) =>
  begin('POST /auth/login', { 'X-Forwarded-For': address }).end(
    JSON.stringify({ email, password: PASSWORD }),
  );
const waitingIn = (queue: 'passwords' | 'largeBodies') =>
  server.context.queues[queue]['all'].waiting;

/** Holds every check of a password until the test lets them go. */
function holdPasswordChecks() {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  const checks = jest.spyOn(bcrypt, 'compare').mockImplementation(() => released.then(() => true));
  return { checks, release };
}

test('sign-ins whose clients have left are never checked, and others do not wait behind them', async () => {
  const [ana, bo] = await times(2, () => server.member());
  const { checks, release } = holdPasswordChecks();
  const abandoned = Array.from({ length: 40 }, () => signInFrom('192.0.2.1', ana!.email));
  await eventually(() => expect(waitingIn('passwords')).toBe(39));
  const honest = signInFrom('192.0.2.1', bo!.email);
  await eventually(() => expect(checks).toHaveBeenCalledTimes(2));
  abandoned.forEach(request => request.destroy());
  await eventually(() => expect(waitingIn('passwords')).toBe(0));
  release();
  await eventually(() => expect(honest.status).toBe(200));
  await server.visitor().signIn(ana!.email, PASSWORD);
  expect(checks).toHaveBeenCalledTimes(3);
});

test('320 password checks may wait for one network, and the next is refused at once', async () => {
  const ana = await server.member();
  const { release } = holdPasswordChecks();
  const flood = Array.from({ length: 322 }, () => signInFrom('192.0.2.1', ana.email));
  await eventually(() => expect(flood.flatMap(({ status }) => status ?? [])).toEqual([429]));
  expect(waitingIn('passwords')).toBe(320);
  await server.member();
  flood.forEach(request => request.destroy());
  await eventually(() => expect(waitingIn('passwords')).toBe(0));
  release();
  await server.visitor().signIn(ana.email, PASSWORD);
});

test("large bodies that dawdle are read 4 at a time, and do not hold up their sender's check-in", async () => {
  const ana = await server.member();
  const challenge = await createChallenge(ana, { visibility: 'private', startDate: '2027-01-10' });
  const headers = { Authorization: `Bearer ${ana.accessToken}`, 'Content-Length': 200_000 };
  const slow = Array.from({ length: 6 }, () => begin('PATCH /account', headers));
  slow.forEach(request => request.write('{'));
  await eventually(() => expect(waitingIn('largeBodies')).toBe(2));
  expect((await log(ana, challenge, 'Weigh-in')).status).toBe('approved');
  slow.forEach(request => request.destroy());
  await eventually(() => expect(server.context.queues.largeBodies['all'].running).toBe(0));

  const zipped = begin('PATCH /account', { ...headers, 'Content-Encoding': 'gzip' });
  zipped.removeHeader('Content-Length');
  zipped.end(gzipSync(JSON.stringify({ goal: 'Run', padding: 'x'.repeat(200_000) })));
  await eventually(() => expect(zipped.status).toBe(200));
});

test.each([`/users/${randomUUID()}/deletion`, '/about', '/openapi.json', '/health', '/app/'])(
  'one network may ask for %s 3,000 times a minute, whatever else it has asked for',
  async path => {
    const statusFrom = async (address: string, asked = path) =>
      (await server.visitor().raw(`GET ${asked}`).set('X-Forwarded-For', address)).status;
    const consume = jest.spyOn(server.context.limits, 'consume');
    const usual = await statusFrom('192.0.2.1');
    const [counted] = consume.mock.calls;
    await times(2998, () => server.context.limits.consume(...counted!));
    expect([
      await statusFrom('192.0.2.1'),
      await statusFrom('198.51.100.7, 192.0.2.1'),
      await statusFrom('192.0.2.2'),
      await statusFrom('192.0.2.1', path === '/health' ? '/about' : '/health'),
    ]).toEqual([usual, 429, usual, 200]);
  },
);

test('8 requests may be pipelined behind one, and a connection that sends more is closed', async () => {
  async function repliesTo(count: number) {
    const socket = net.connect(Number(new URL(server.url).port), '127.0.0.1');
    let received = '';
    socket.on('data', chunk => (received += chunk)).on('error', () => {});
    const head = 'GET /about HTTP/1.1\r\nHost: localhost\r\n';
    socket.write(`${`${head}\r\n`.repeat(count - 1)}${head}Connection: close\r\n\r\n`);
    await once(socket, 'close').catch(() => {});
    return received.match(/HTTP\/1.1 200/g)?.length ?? 0;
  }
  expect(await repliesTo(9)).toBe(9);
  expect(await repliesTo(10)).toBeLessThan(10);

  const parsed = jest.fn();
  subscribe('http.server.request.start', parsed);
  await repliesTo(1000);
  unsubscribe('http.server.request.start', parsed);
  expect(parsed).toHaveBeenCalledTimes(10);
});

test('hundreds of requests at once from one account are all answered', async () => {
  const ana = await server.member();
  expect(tallyOf(await times(200, () => ana.outcome('GET /home')))).toEqual({ 200: 200 });
});

describe('a place in a queue is given back', () => {
  const connect = () => net.connect(Number(new URL(server.url).port), '127.0.0.1');
  const runningIn = (queue: 'largeBodies' | 'webFiles' | 'exports' | 'uploads') =>
    server.context.queues[queue]['all'].running;

  test.each([
    ['POST /auth/login', 'largeBodies', { 'Content-Encoding': 'gzip' }],
    ['POST /auth/login', 'largeBodies', { 'Transfer-Encoding': 'chunked' }],
    ['POST /media', 'uploads', { 'Content-Type': 'multipart/form-data; boundary=edge' }],
  ] as const)('when %s is cut off in %s (%j)', async (line, queue, headers) => {
    const ana = await server.member();
    const request = begin(line, { ...headers, Authorization: `Bearer ${ana.accessToken}` });
    request.write(gzipSync('{"email":"ana@example.com"}').subarray(0, 12));
    await eventually(() => expect(runningIn(queue)).toBe(1));
    request.destroy();
    await eventually(() => expect(runningIn(queue)).toBe(0));
  });

  test('when a connection closes with downloads pipelined behind a slow request', async () => {
    const ana = await server.member();
    const challenge = await createChallenge(ana, {
      visibility: 'private',
      startDate: '2027-01-10',
    });
    const { checks, release } = holdPasswordChecks();
    const body = JSON.stringify({ email: ana.email, password: PASSWORD });
    const rest = `HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${ana.accessToken}\r\n`;
    const socket = connect();
    socket.write(
      `POST /auth/login ${rest}Content-Length: ${body.length}\r\n\r\n${body}` +
        `GET /app/ ${rest}\r\nGET /challenges/${challenge.id}/results.csv ${rest}\r\n`,
    );
    await eventually(() => expect(checks).toHaveBeenCalled());
    await ana.ok('GET /home');
    socket.destroy();
    await ana.ok('GET /home');
    release();
    await eventually(() => expect([runningIn('webFiles'), runningIn('exports')]).toEqual([0, 0]));
  });
});

test('a body over 1 KB is checked in a turn, and a smaller one at once', async () => {
  const ana = await server.member();
  const turns = jest.spyOn(server.context.queues.turns, 'run');
  async function turnsFor(bytes: number) {
    turns.mockClear();
    await ana.raw('PATCH /account').type('json').send('{"goal":"Run"}'.padEnd(bytes)).expect(200);
    return turns.mock.calls.length;
  }
  expect([await turnsFor(1024), await turnsFor(1025), await turnsFor(100_000)]).toEqual([1, 2, 2]);
});

test.each([
  ['', Buffer.from('\uFEFF{"displayName":"Zoë"}'), 200],
  ['; charset="UTF-16LE"', Buffer.from('{"displayName":"Zoë"}', 'utf16le'), 200],
  ['; charset=iso-8859-1', Buffer.from('{"displayName":"Zoë"}', 'latin1'), 200],
  ['; charset=unheard-of', Buffer.from('{"displayName":"Zoë"}'), 400],
])('a body is decoded as application/json%s says', async (charset, body, status) => {
  const ana = await server.member('Ana');
  const request = begin('PATCH /account', {
    Authorization: `Bearer ${ana.accessToken}`,
    'Content-Type': `application/json${charset}`,
  }).end(body);
  await eventually(() => expect(request.status).toBe(status));
  expect((await ana.ok('GET /account')).displayName).toBe(status === 200 ? 'Zoë' : 'Ana');
});

test('one network loads 60 photos each for 5 members, beside a backlog of cups', async () => {
  const members = await times(5, () => server.member());
  const ana = members[0]!;
  const photoKeys = await Promise.all(members.map(member => member.upload()));
  const cup = { amountMl: 50, loggedAt: '2027-01-10T11:00:00Z', dayDate: '2027-01-10' };
  const outcomes = await Promise.all([
    times(100, () => ana.outcome('POST /hydration/logs', cup)),
    ...members.map((member, index) =>
      times(60, () => member.outcome(`GET /media/${photoKeys[index]}?size=thumb`)),
    ),
  ]);
  expect(tallyOf(outcomes.flat())).toEqual({ 200: 300, 201: 100 });
});
