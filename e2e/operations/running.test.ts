import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { log } from '../../backend/src/testing/challenges.ts';
import { eventually, openChat } from '../../backend/src/testing/chat.ts';
import { Client } from '../../backend/src/testing/client.ts';
import { PASSWORD } from '../../backend/src/testing/testServer.ts';
import { freePort, Installation, runningChallenge, signUp, stop } from './installation.ts';

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ BEHIND_PROXY: 'maybe' }, 'BEHIND_PROXY must be true or false'],
  [{ DATABASE_URL: 'postgres://localhost/wlc' }, 'DATABASE_URL must look like mysql://'],
  [{ REDIS_URL: 'localhost' }, 'REDIS_URL must look like redis://'],
  [{ TLS_CERT: 'cert.pem' }, 'set both'],
  [{ BEHIND_PROXY: 'false', TLS_CERT: 'no.pem', TLS_KEY: 'no.pem' }, 'Set TLS_CERT and TLS_KEY'],
  [{ DATA_DIR: __filename }, 'Set DATA_DIR'],
])('%j is refused with its fix, and no stack', async (settings, fix) => {
  const { code, output } = await new Installation(settings).wlc('serve');
  expect([code, output.includes('    at '), output]).toEqual([
    1,
    false,
    expect.stringContaining(fix),
  ]);
});

test('a busy port and an absent database are named, and its password is not', async () => {
  const { env } = await new Installation().serve();
  expect((await new Installation({ PORT: env.PORT }).wlc('serve')).output).toContain(
    'change HOST or PORT',
  );
  const { output } = await new Installation({
    DATABASE_URL: `mysql://wlc:hunter2@127.0.0.1:${await freePort()}/wlc`,
  }).wlc('serve');
  expect([output.includes('Check DATABASE_URL'), output.includes('hunter2')]).toEqual([
    true,
    false,
  ]);
});

test('by default it serves TLS that its own authority vouches for, from an owner-only folder', async () => {
  const site = await new Installation({ BEHIND_PROXY: '' }).serve();
  await (await signUp(site)).upload();
  const folder = site.env.DATA_DIR!;
  const [reply] = await once(
    https.get(`${site.url}/app/`, {
      ca: readFileSync(path.join(folder, 'localhost-ca.crt')),
      agent: false,
    }),
    'response',
  );
  expect(reply.resume().statusCode).toBe(200);
  const open = ['', ...readdirSync(folder, { recursive: true })].filter(
    name => statSync(path.join(folder, String(name))).mode & 0o077,
  );
  expect(open).toEqual([]);
});

test('moderators and reset codes are managed while it runs', async () => {
  const site = await new Installation().serve();
  const ana = await signUp(site);
  expect((await site.wlc('moderator', 'add', ana.email)).code).toBe(1);
  await site.wlc('moderator', 'add', ` ${ana.id.toUpperCase()}`);
  expect([
    (await ana.ok('GET /account')).role,
    (await site.wlc('moderator', 'list')).output,
  ]).toEqual(['moderator', expect.stringContaining(ana.id)]);
  await site.wlc('moderator', 'remove', ana.id);
  expect((await ana.ok('GET /account')).role).toBe('member');
  const [code] = (await site.wlc('reset-code', ana.email.toUpperCase())).output.split('\n');
  expect(
    await new Client(site).outcome('POST /auth/reset', {
      email: ana.email,
      code,
      password: 'a new password',
    }),
  ).toBe('204');
});

test('told to stop, it finishes requests under way; its logs are JSON with nothing of the users’', async () => {
  const site = await new Installation({ LOG_LEVEL: 'http' }).serve();
  const ana = await signUp(site);
  const challenge = await runningChallenge(ana, { title: 'zebrafish' });
  await log(ana, challenge, 'Meal', { note: 'zebrafish' });
  await ana.send('GET /zebrafish?zebrafish');
  const chat = await openChat(site.url, ana, challenge.id);
  await chat.say('zebrafish');

  const slow = http.request(`${site.url}/account`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${ana.accessToken}`, Expect: '100-continue' },
  });
  await once(slow, 'continue');
  const stopped = stop(site.server);
  expect(await chat.closed).toBe(1001);
  const [reply] = await once(slow.end('{"goal":"zebrafish"}'), 'response');
  expect([reply.resume().statusCode, await stopped]).toEqual([200, 0]);

  const { output } = site.server;
  await eventually(() =>
    expect(output.match(/^\{.*/gm)!.map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ route: '/entries', status: 201 }),
    ),
  );
  expect(
    ['zebrafish', PASSWORD, ana.email, ana.accessToken, ana.refreshToken].filter(secret =>
      output.includes(secret),
    ),
  ).toEqual([]);
});

test('a database newer than the program is refused untouched', async () => {
  const site = await new Installation().serve();
  await stop(site.server);
  const file = path.join(site.env.DATA_DIR!, 'wlc.sqlite');
  new Sqlite(file).exec("INSERT INTO migrations VALUES ('999-future')").close();
  const before = readFileSync(file);
  expect(await site.wlc('serve')).toEqual({
    code: 1,
    output: expect.stringContaining('newer than this program'),
  });
  expect(readFileSync(file).equals(before)).toBe(true);
});
