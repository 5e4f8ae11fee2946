import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Redis } from 'ioredis';
import { readSettings } from '../../backend/src/config/settings.ts';
import { loadCertificate } from '../../backend/src/config/tls.ts';
import { decide, join, log, tallyOf, times } from '../../backend/src/testing/challenges.ts';
import { eventually, openChat } from '../../backend/src/testing/chat.ts';
import { Client } from '../../backend/src/testing/client.ts';
import { makePhoto } from '../../backend/src/testing/photos.ts';
import {
  createMysqlDatabase,
  freePort,
  Installation,
  launch,
  ROOT,
  runningChallenge,
  scratchFolder,
  signUp,
  stop,
} from './installation.ts';

let nodes: Installation[];
let redis: ReturnType<typeof launch>;
let redisPort: number;
let dropDatabase: () => Promise<void>;
const front = { url: '', now: () => Date.now() };

async function startRedis() {
  redis = launch('redis-server', [
    '--bind',
    '127.0.0.1',
    '--port',
    String(redisPort),
    '--save',
    '',
  ]);
  await eventually(() => expect(redis.output).toContain('Ready to accept'));
}

/** The shipped file, with only its addresses and paths changed. */
async function startNginx() {
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  await loadCertificate(readSettings({ DATA_DIR: folder }));
  const port = await freePort();
  const site = readFileSync(path.join(ROOT, 'nginx/wlc.conf'), 'utf8')
    .replace(/node(\d):8443/g, (_, number) => `127.0.0.1:${nodes[number - 1]!.env.PORT}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('/etc/nginx/tls/cert.pem', `${folder}/localhost.crt`)
    .replace('/etc/nginx/tls/key.pem', `${folder}/localhost.key`);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map(kind => `${kind}_temp_path ${folder}/${kind};`)
    .join('');
  writeFileSync(
    `${folder}/nginx.conf`,
    `daemon off; pid ${folder}/pid; events {} http { access_log off; ${temporary}\n${site} }`,
  );
  launch('nginx', ['-e', 'stderr', '-c', `${folder}/nginx.conf`]);
  front.url = `https://127.0.0.1:${port}`;
  await eventually(() => new Client(front).ok('GET /health'));
}

beforeAll(async () => {
  const database = await createMysqlDatabase();
  dropDatabase = database.drop;
  redisPort = await freePort();
  await startRedis();
  const shared = {
    DATABASE_URL: database.url,
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    DATA_DIR: scratchFolder(),
  };
  // Together, on an empty database and an empty folder.
  nodes = await times(2, () => new Installation(shared).serve());
  await startNginx();
});

afterAll(() => dropDatabase());

async function twoInAChallenge() {
  const [ana, bo] = await times(2, () => signUp(front));
  const challenge = await runningChallenge(ana!);
  await join(bo!, challenge);
  return { ana: ana!, bo: bo!, challenge };
}

const on = (node: number, person: Client) =>
  Object.assign(new Client(nodes[node]!), { ...person, server: nodes[node]! });

test('a message crosses between nodes, and so does a removal', async () => {
  const { ana, bo, challenge } = await twoInAChallenge();
  const direct = [
    await openChat(nodes[0]!.url, ana, challenge.id),
    await openChat(nodes[1]!.url, bo, challenge.id),
  ];
  const proxied = await openChat(front.url, ana, challenge.id);
  await direct[0]!.say('From the first');
  await direct[1]!.say('From the second');
  for (const chat of [...direct, proxied]) {
    await eventually(() =>
      expect(chat.texts().sort()).toEqual(['From the first', 'From the second']),
    );
  }
  await on(0, ana).ok(`DELETE /challenges/${challenge.id}/participants/${bo.id}`);
  expect(await direct[1]!.closed).toBe(4403);
});

test('approvals racing on both nodes pay once', async () => {
  const { ana, bo, challenge } = await twoInAChallenge();
  const entry = await log(bo, challenge, 'Meal');
  expect(tallyOf(await times(40, index => decide(on(index % 2, ana), entry)))).toEqual({
    applied: 1,
    already_reviewed: 39,
  });
  expect((await bo.ok('GET /account')).points).toBe(10);
});

test('a daily limit counts across nodes, and a refused request does not', async () => {
  const ana = await signUp(front);
  const decideOn = (node: number, count: number) =>
    on(node, ana).outcome('POST /reviews', {
      decisions: Array.from({ length: count }, () => ({
        entryId: crypto.randomUUID(),
        status: 'approved',
      })),
    });
  const redis = new Redis(redisPort);
  expect(await decideOn(0, 1)).toBe('200');
  const [count] = await redis.keys(`wlc:daily:*:decisions:${ana.id}`);
  await redis.incrby(count!, 20_000 - 3).finally(() => redis.disconnect());
  expect([await decideOn(1, 3), await decideOn(1, 2), await decideOn(0, 1)]).toEqual([
    '429 rate_limited',
    '200',
    '429 rate_limited',
  ]);
});

test('limits count across nodes, by an address that the caller cannot choose', async () => {
  const { email } = await signUp(front);
  const statuses = [];
  for (let guess = 0; guess < 12; guess += 1) {
    const reply = await new Client(front)
      .raw('POST /auth/login')
      .set('X-Forwarded-For', `192.0.2.${guess}`)
      .send({ email, password: 'a wrong guess' });
    statuses.push(String(reply.status));
  }
  expect(tallyOf(statuses)).toEqual({ 401: 10, 429: 2 });
});

test('nginx lets a 5 MB photo through, and refuses a larger one in our words', async () => {
  const ana = await signUp(front);
  const photo = await makePhoto();
  await ana.upload(Buffer.concat([photo], 5_242_880));
  const reply = await ana.raw('POST /media').set('Content-Length', '7000000');
  expect([reply.status, reply.body.code]).toEqual([413, 'too_large']);
});

test('with Redis down logging and reviewing go on, and on its return chats are told to catch up', async () => {
  const { ana, bo, challenge } = await twoInAChallenge();
  const [anas, bos] = [
    await openChat(nodes[0]!.url, ana, challenge.id),
    await openChat(nodes[1]!.url, bo, challenge.id),
  ];
  await stop(redis, 'SIGKILL');
  expect(await decide(ana, await log(bo, challenge, 'Meal'))).toBe('applied');
  expect((await anas.say('Into the void')).text).toBe('Into the void');
  await startRedis();
  expect(await bos.closed).toBe(1001);
  expect((await bo.ok(`GET /challenges/${challenge.id}/messages`)).items).toMatchObject([
    { text: 'Into the void' },
  ]);
});

test('with Redis down a node goes on counting from where it was', async () => {
  const ana = await signUp(nodes[0]!);
  const guess = () => ana.outcome('POST /challenges/join', { code: '222222' });
  await times(6, guess);
  await stop(redis, 'SIGKILL');
  expect(tallyOf(await times(6, guess))).toEqual({
    '404 code_not_found': 4,
    '429 rate_limited': 2,
  });
  await startRedis();
});

test('when one node is killed, clients carry on through the other', async () => {
  const { ana, bo, challenge } = await twoInAChallenge();
  await stop(nodes[0]!.server, 'SIGKILL');
  await log(bo, challenge, 'Weigh-in');
  expect(await decide(ana, await log(bo, challenge, 'Meal'))).toBe('applied');
  await eventually(
    async () =>
      expect((await (await openChat(front.url, bo, challenge.id)).say('Still here')).text).toBe(
        'Still here',
      ),
    45_000,
  );
  expect((await ana.ok(`GET /challenges/${challenge.id}/leaderboard`)).items[0]).toMatchObject({
    userId: bo.id,
    score: 60,
  });
  expect((await nodes[1]!.wlc('check')).code).toBe(0);
});
