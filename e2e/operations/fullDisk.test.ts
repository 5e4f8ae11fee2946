import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFileSync, existsSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  allPages,
  decide,
  entryFor,
  join,
  log,
  times,
} from '../../backend/src/testing/challenges.ts';
import { eventually, openChat } from '../../backend/src/testing/chat.ts';
import { Client } from '../../backend/src/testing/client.ts';
import { makePhoto } from '../../backend/src/testing/photos.ts';
import { PASSWORD } from '../../backend/src/testing/testServer.ts';
import {
  Installation,
  launch,
  ROOT,
  runningChallenge,
  scratchFolder,
  signUp,
  stop,
} from './installation.ts';

const MB = 1024 * 1024;
const UNAVAILABLE = '503 unavailable';
const POST = { title: 'Lunch', description: 'Soup' };
const ACTIVITIES = Array.from({ length: 10 }, (_, index) => ({
  name: `Habit ${index}`,
  points: 5,
  proofRequired: index === 0,
  frequency: 'daily',
}));

// A mount namespace needs either root's right to mount or a user namespace. Some containers allow
// neither, and there the disk is only pretended.
const NAMESPACE = [['--mount'], ['--mount', '--user', '--map-root-user']].find(
  flags => spawnSync('unshare', [...flags, 'mount', '-t', 'tmpfs', 'tmpfs', '/tmp']).status === 0,
);

/** An installation on a disk of 64 MB that only it can see. */
async function onSmallDisk(flags: string[]) {
  const mountPoint = scratchFolder();
  const mount = 'mount -t tmpfs -o size=64m tmpfs "$0" && echo mounted && exec sleep 600';
  const keeper = launch('unshare', [...flags, 'sh', '-c', mount, mountPoint]);
  await eventually(() => expect(keeper.output).toContain('mounted'));
  const wlc = path.join(scratchFolder(), 'wlc');
  const enter = `nsenter --target ${keeper.pid} --preserve-credentials ${flags.slice(0, 2).join(' ')}`;
  writeFileSync(wlc, `#!/bin/sh\nexec ${enter} "${ROOT}/backend/dist/wlc.js" "$@"`, {
    mode: 0o755,
  });
  const disk = `/proc/${keeper.pid}/root${mountPoint}`;
  return {
    site: await new Installation({ DATA_DIR: `${mountPoint}/data` }, wlc).serve(),
    hasBallast: () => existsSync(`${disk}/data/ballast`),
    fillLeaving(bytes: number) {
      const { bavail, bsize } = statfsSync(disk);
      appendFileSync(`${disk}/filler`, Buffer.alloc(bavail * bsize - bytes));
    },
    free: () => rmSync(`${disk}/filler`),
  };
}

function limitFilesTo(site: Installation, bytes: string) {
  execFileSync('prlimit', [`--pid=${site.server.pid}`, `--fsize=${bytes}:`]);
}

/** The same for any machine: the server is told of such a disk, and its writes really fail. */
async function onPretendedDisk(): ReturnType<typeof onSmallDisk> {
  const freeBytesFile = path.join(scratchFolder(), 'free');
  writeFileSync(freeBytesFile, String(60 * MB));
  const site = await new Installation({
    NODE_OPTIONS: `--require "${path.join(__dirname, 'pretendedDisk.cjs')}"`,
    DISK_BYTES: String(64 * MB),
    FREE_BYTES_FILE: freeBytesFile,
  }).serve();
  function fillLeaving(bytes: number) {
    writeFileSync(freeBytesFile, String(bytes));
    limitFilesTo(site, bytes === 0 ? '1000' : 'unlimited');
  }
  return {
    site,
    hasBallast: () => existsSync(`${site.env.DATA_DIR}/ballast`),
    fillLeaving,
    free: () => fillLeaving(60 * MB),
  };
}

async function community(site: Installation) {
  const [host, ana] = (await times(2, () => signUp(site))) as [Client, Client];
  await site.wlc('moderator', 'add', host.id);
  const challenge = await runningChallenge(host, { activities: ACTIVITIES });
  const group = await host.ok('POST /groups', { name: 'Running' });
  await join(ana, challenge);
  await ana.ok(`POST /groups/${group.id}/join`);
  const acknowledged: string[] = [];
  const cupDay = { loggedAt: new Date().toISOString(), dayDate: challenge.startDate };

  async function noting(line: string, body: object) {
    const id = randomUUID();
    const outcome = await ana.outcome(line, { ...body, id });
    acknowledged.push(...(outcome === '201' ? [id] : []));
    return outcome;
  }
  const idsAt = async (path: string) =>
    (await allPages(ana, `${path}?limit=100`)).map(({ id }) => id);

  return {
    host,
    ana,
    challenge,
    checkIn: async (habit: number) =>
      noting('POST /entries', await entryFor(ana, challenge, `Habit ${habit}`)),
    drink: () => noting('POST /hydration/logs', { ...cupDay, amountMl: 250 }),
    post: () => noting(`POST /groups/${group.id}/posts`, POST),
    upload: async () =>
      (await ana.raw('POST /media').attach('file', await makePhoto(), 'a.jpg')).status,
    signIn: () =>
      new Client(site).outcome('POST /auth/login', { email: ana.email, password: PASSWORD }),
    refresh: () => ana.outcome('POST /auth/refresh', { refreshToken: ana.refreshToken }),
    health: () => new Client(site).outcome('GET /health'),
    acknowledged,
    /** All that was acknowledged is there, and nothing that was refused. */
    async expectNothingLost() {
      const stored = [
        ...(await idsAt(`/challenges/${challenge.id}/entries`)),
        ...(await idsAt(`/groups/${group.id}/posts`)),
        ...(await idsAt('/hydration/logs')),
      ];
      expect(stored.sort()).toEqual([...acknowledged].sort());
      expect((await site.wlc('check')).output).toContain('all in order');
    },
  };
}

test.each([
  ...(NAMESPACE ? [{ kind: 'mounted', install: () => onSmallDisk(NAMESPACE) }] : []),
  { kind: 'pretended', install: onPretendedDisk },
])(
  'as a small $kind disk fills, posts and photos stop first, then all writes, and nothing is lost',
  async ({ install }) => {
    const { site, hasBallast, fillLeaving, free } = await install();
    const c = await community(site);
    const { ana, host, challenge } = c;
    const proof = await log(ana, challenge, 'Habit 0');
    c.acknowledged.push(proof.id);
    const mistake = await log(ana, challenge, 'Habit 9');
    expect([await c.post(), hasBallast()]).toEqual(['201', true]);
    const postId = c.acknowledged.pop();
    const chat = await openChat(site.url, ana, challenge.id);

    // Into the reserve.
    fillLeaving(4 * MB);
    expect({
      post: await c.post(),
      comment: await ana.outcome(`POST /posts/${postId}/comments`, { text: 'Nice' }),
      chat: (await chat.say('Hello')).code,
      upload: await c.upload(),
      signUp: await ana.outcome('POST /auth/signup', {
        email: 'a@example.com',
        password: PASSWORD,
      }),
    }).toEqual({
      post: UNAVAILABLE,
      comment: UNAVAILABLE,
      chat: 'unavailable',
      upload: 503,
      signUp: UNAVAILABLE,
    });
    expect({
      signIn: await c.signIn(),
      home: await ana.outcome('GET /home'),
      photo: await host.outcome(`GET /media/${proof.photoKey}`),
      checkIn: await c.checkIn(1),
      review: await decide(host, proof, 'approved'),
      withdraw: await ana.outcome(`DELETE /entries/${mistake.id}`),
      deletePost: await ana.outcome(`DELETE /posts/${postId}`),
      health: await c.health(),
    }).toEqual({
      signIn: '200',
      home: '200',
      photo: '200',
      checkIn: '201',
      review: 'applied',
      withdraw: '204',
      deletePost: '204',
      health: '200',
    });

    // Something else takes the last byte, and the ballast is given up.
    fillLeaving(0);
    expect([await c.checkIn(2), await c.signIn(), await c.post(), hasBallast()]).toEqual([
      '201',
      '200',
      UNAVAILABLE,
      false,
    ]);

    // It takes that room too.
    fillLeaving(0);
    expect([await c.checkIn(3), await c.signIn()]).toEqual([UNAVAILABLE, UNAVAILABLE]);
    await eventually(async () => expect(await c.health()).toBe(UNAVAILABLE));
    expect([await c.refresh(), await ana.outcome('GET /home')]).toEqual(['200', '200']);

    free();
    await eventually(async () => expect(await c.health()).toBe('200'));
    expect([await c.checkIn(3), await c.post(), await c.upload()]).toEqual(['201', '201', 201]);
    await stop(site.server, 'SIGKILL');
    await site.serve();
    await c.expectNothingLost();
    expect(hasBallast()).toBe(true);
  },
);

test('past a limit on file size, writes get 503 and reads go on, and nothing is lost', async () => {
  const site = await new Installation().serve();
  const c = await community(site);
  expect(await c.checkIn(1)).toBe('201');

  limitFilesTo(site, '1000');
  expect([await c.checkIn(2), await c.drink(), await c.signIn(), await c.upload()]).toEqual([
    UNAVAILABLE,
    UNAVAILABLE,
    UNAVAILABLE,
    503,
  ]);
  expect([await c.health(), await c.refresh(), await c.ana.outcome('GET /home')]).toEqual([
    UNAVAILABLE,
    '200',
    '200',
  ]);

  limitFilesTo(site, 'unlimited');
  await eventually(async () => expect(await c.health()).toBe('200'));
  expect([await c.checkIn(2), await c.drink(), await c.upload()]).toEqual(['201', '201', 201]);
  await c.expectNothingLost();
});
