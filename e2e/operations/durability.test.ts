import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { seededRandom } from '../../backend/src/demo/seededRandom.ts';
import { decide, join, log, times } from '../../backend/src/testing/challenges.ts';
import { eventually } from '../../backend/src/testing/chat.ts';
import type { Client } from '../../backend/src/testing/client.ts';
import { PASSWORD } from '../../backend/src/testing/testServer.ts';
import {
  createMysqlDatabase,
  Installation,
  runningChallenge,
  scratchFolder,
  signUp,
  stop,
} from './installation.ts';

const CLEAN = { code: 0, output: expect.stringContaining('all in order') };
const ACTIVITIES = Array.from({ length: 10 }, (_, index) => ({
  name: `Meal ${index}`,
  points: 7,
  proofRequired: true,
  frequency: 'daily',
}));

const photosIn = (folder: string) =>
  readdirSync(path.join(folder, 'media'), { recursive: true }).filter(name =>
    String(name).endsWith('.jpg'),
  );

/** Members upload, log and are reviewed without pause, and note what the server acknowledged. */
async function startTraffic(site: Installation) {
  const [creator, ...members] = await times(9, () => signUp(site));
  const challenge = await runningChallenge(creator!, { activities: ACTIVITIES });
  await Promise.all(members.map(member => join(member, challenge)));
  const acknowledged: { member: Client; id: string; photoKey: string; status?: string }[] = [];
  let isRunning = true;

  const workers = members.map(async member => {
    // Rejections free the slot again, so the traffic never runs out of things to log.
    for (let turn = 0; isRunning; turn += 1) {
      try {
        const { id, photoKey } = await log(member, challenge, `Meal ${turn % 10}`);
        const noted = acknowledged[acknowledged.push({ member, id, photoKey }) - 1]!;
        const status = turn % 23 === 0 ? 'approved' : 'rejected';
        await decide(creator!, noted, status);
        noted.status = status;
      } catch {
        await creator!
          .ok('GET /reviews?limit=1')
          .then(({ items }) => items[0] && decide(creator!, items[0], 'rejected'))
          .catch(() => {});
      }
      await sleep(30);
    }
  });
  return { acknowledged, challenge, stop: () => ((isRunning = false), Promise.all(workers)) };
}

test('killed 20 times while logging, uploading and approving, it keeps every acknowledged write', async () => {
  const site = await new Installation().serve();
  const traffic = await startTraffic(site);
  const random = seededRandom(9);
  for (let kills = 0; kills < 20; kills += 1) {
    const before = traffic.acknowledged.length;
    await eventually(() => expect(traffic.acknowledged.length).toBeGreaterThan(before + 4));
    await sleep(random() * 200);
    await stop(site.server, 'SIGKILL');
    await site.serve();
  }
  await traffic.stop();

  const database = new Sqlite(path.join(site.env.DATA_DIR!, 'wlc.sqlite'));
  const statuses = new Map(
    database.prepare('SELECT id, status FROM entries').raw().all() as [string, string][],
  );
  for (const { member, id, photoKey, status } of traffic.acknowledged) {
    expect([statuses.has(id), await member.outcome(`GET /media/${photoKey}`)]).toEqual([
      true,
      '200',
    ]);
    // One that this test's tidying rejected first was answered "already reviewed".
    expect(status && statuses.get(id)).not.toBe('pending');
  }
  expect(await site.wlc('check')).toEqual(CLEAN);
  console.log(`${traffic.acknowledged.length} acknowledged entries survived 20 kills`);

  const { member, photoKey } = traffic.acknowledged[0]!;
  database.prepare('UPDATE participations SET score = score + 1 WHERE userId = ?').run(member.id);
  database.close();
  rmSync(path.join(site.env.DATA_DIR!, 'media', photoKey.slice(0, 2), `${photoKey}.jpg`));
  expect(await site.wlc('check')).toEqual({
    code: 1,
    output: expect.stringMatching(
      new RegExp(`Wrong score of participant ${member.id}\nMissing photo file .*${photoKey}`),
    ),
  });
}, 400_000);

/** A restored server has a new token secret, so they refresh. */
async function moveTo(site: Installation, member: Client) {
  member.server = site;
  const { refreshToken } = member;
  member.accessToken = (await member.ok('POST /auth/refresh', { refreshToken })).accessToken;
  return member;
}

async function expectPhotosServed(
  site: Installation,
  proofs: { member: Client; photoKey: string }[],
) {
  for (const { member, photoKey } of proofs) {
    expect(await (await moveTo(site, member)).outcome(`GET /media/${photoKey}`)).toBe('200');
  }
}

test('a backup taken under load, even after interrupted ones, restores whole', async () => {
  const site = await new Installation().serve();
  const traffic = await startTraffic(site);
  const backup = path.join(scratchFolder(), 'backup');
  await eventually(() => expect(traffic.acknowledged.length).toBeGreaterThan(40));
  const promised = [...traffic.acknowledged];
  expect((await site.wlc('backup', backup)).code).toBe(0);

  await eventually(() =>
    expect(traffic.acknowledged.length).toBeGreaterThan(photosIn(backup).length / 2 + 60),
  );
  const copied = photosIn(backup).length;
  const interrupted = site.start('backup', backup);
  await eventually(() => expect(photosIn(backup).length).toBeGreaterThan(copied));
  await stop(interrupted, 'SIGKILL');
  await traffic.stop();

  const restored = new Installation();
  expect(await restored.wlc('restore', backup)).toEqual(CLEAN);
  await restored.serve();
  await expectPhotosServed(restored, promised);
  expect((await site.wlc('backup', backup)).code).toBe(0);
  expect(await restored.wlc('restore', backup)).toMatchObject({
    code: 1,
    output: expect.stringContaining('is not empty'),
  });
}, 300_000);

test('a backup copies only new photos, drops erased ones, and never writes over other things', async () => {
  const site = await new Installation().serve();
  const [ana, bo] = await times(2, () => signUp(site));
  const backup = scratchFolder();
  const challenge = await runningChallenge(bo!);
  await join(ana!, challenge);
  await log(ana!, challenge, 'Weigh-in', { note: 'zebrafish', photoKey: await ana!.upload() });
  expect((await site.wlc('backup', backup)).output).toContain('1 photos, 1 of them new');
  await log(bo!, challenge, 'Meal');
  expect((await site.wlc('backup', backup)).output).toContain('2 photos, 1 of them new');
  await ana!.ok('DELETE /account', { password: PASSWORD });
  await site.wlc('backup', backup);
  const database = path.join(backup, 'wlc.sqlite');
  expect([
    photosIn(backup).length,
    readFileSync(database).includes('zebrafish'),
    statSync(database).mode & 0o777,
  ]).toEqual([2, false, 0o600]);

  const documents = scratchFolder();
  writeFileSync(path.join(documents, 'thesis.txt'), '');
  expect((await site.wlc('backup', documents)).output).toContain('holds other files');
  expect((await site.wlc('backup', site.env.DATA_DIR!)).output).toContain('holds other files');
  const other = new Installation();
  expect((await other.wlc('backup', backup)).output).toContain('There is no database');
  expect(existsSync(other.env.DATA_DIR!)).toBe(false);
  expect((await (await other.serve()).wlc('backup', backup)).output).toContain(
    'another installation',
  );
});

test('the documented dump of a MySQL database, taken under load, restores whole', async () => {
  const [live, empty] = [await createMysqlDatabase(), await createMysqlDatabase()];
  const site = await new Installation({ DATABASE_URL: live.url }).serve();
  const ana = await signUp(site);
  await ana.ok('PATCH /account', { displayName: '李明 😀' });
  const traffic = await startTraffic(site);
  await eventually(() => expect(traffic.acknowledged.length).toBeGreaterThan(40), 60_000);
  const promised = [...traffic.acknowledged];

  function client(command: string, url: string, ...flags: string[]) {
    const { hostname, port, username, password, pathname } = new URL(url);
    const login = [`--host=${hostname}`, `--port=${port || 3306}`, `--user=${username}`];
    const env = { ...process.env, MYSQL_PWD: decodeURIComponent(password) };
    return promisify(execFile)(command, [...login, ...flags, pathname.slice(1)], { env });
  }
  const dump = path.join(scratchFolder(), 'wlc.sql');
  await client(
    'mariadb-dump',
    live.url,
    '--single-transaction',
    '--default-character-set=utf8mb4',
    `--result-file=${dump}`,
  );
  await traffic.stop();
  const restored = new Installation({ DATABASE_URL: empty.url });
  cpSync(path.join(site.env.DATA_DIR!, 'media'), path.join(restored.env.DATA_DIR!, 'media'), {
    recursive: true,
  });
  await client('mariadb', empty.url, `--execute=source ${dump}`);

  expect(await restored.wlc('check')).toEqual(CLEAN);
  await restored.serve();
  await expectPhotosServed(restored, promised);
  expect((await (await moveTo(restored, ana)).ok('GET /account')).displayName).toBe('李明 😀');
  await Promise.all([site, restored].map(({ server }) => stop(server)));
  await Promise.all([live.drop(), empty.drop()]);
}, 300_000);
