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
