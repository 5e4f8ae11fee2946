import { randomUUID } from 'node:crypto';
import { accountSchema } from '@wlc/domain';
import { sql } from '../database/sql.ts';
import { listModerators, setRole } from '../services/accounts/moderators.ts';
import { issueResetCode } from '../services/accounts/passwordChanges.ts';
import { hashPassword } from '../services/accounts/passwords.ts';
import { tallyOf, times } from '../testing/challenges.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();
const DAY = 24 * 60 * 60_000;

const logIn = (email: string, password: string) =>
  server.visitor().outcome('POST /auth/login', { email, password });

test('an e-mail is trimmed and lower-cased, and is taken once', async () => {
  const ana = await server.visitor().signUp('  Ana@Example.COM ', PASSWORD);
  expect(accountSchema.parse(await ana.ok('GET /account'))).toMatchObject({
    email: 'ana@example.com',
    displayName: null,
    role: 'member',
    points: 0,
    level: 1,
  });
  const outcomes = await Promise.all(
    Array.from({ length: 8 }, () =>
      server
        .visitor()
        .outcome('POST /auth/signup', { email: 'BO@example.com', password: PASSWORD }),
    ),
  );
  expect(outcomes.sort()).toEqual(['201', ...Array(7).fill('409 email_taken')]);
});

test('every character of a password counts', async () => {
  const password = ` ${'x'.repeat(126)}y`;
  await server.visitor().signUp('ana@example.com', password);
  expect(await logIn('ana@example.com', password)).toBe('200');
  expect(await logIn('ana@example.com', password.trim())).toBe('401 invalid_credentials');
  expect(await logIn('ana@example.com', password.replace('y', 'z'))).toBe(
    '401 invalid_credentials',
  );
  expect(await logIn('nobody@example.com', password)).toBe('401 invalid_credentials');
});

test('bad input is refused field by field', async () => {
  const reply = await server
    .visitor()
    .send('POST /auth/signup', { email: 'ana@', password: 'short' });
  expect(reply.status).toBe(422);
  expect(reply.body.fields).toEqual({
    email: 'Enter an e-mail address such as name@example.com.',
    password: 'Use at least 8 characters.',
  });
  const broken = await server.visitor().raw('POST /auth/signup').type('json').send('{"email":');
  expect([broken.status, broken.body.code]).toEqual([400, 'malformed']);
  expect(await server.visitor().outcome('POST /auth/signup', { email: 'x'.repeat(300_000) })).toBe(
    '413 too_large',
  );
});

test('an access token lasts 15 minutes, and a refresh token 90 days from its last use', async () => {
  const ana = await server.member();
  const refresh = () =>
    server.visitor().send('POST /auth/refresh', { refreshToken: ana.refreshToken });
  server.travelTo(server.now() + 15 * 60_000 - 1000);
  expect((await ana.raw('GET /account')).status).toBe(200);
  server.travelTo(server.now() + 1000);
  expect((await ana.raw('GET /account')).status).toBe(401);
  for (const days of [89, 89]) {
    server.travelTo(server.now() + days * DAY);
    expect((await refresh()).body.refreshToken).toBe(ana.refreshToken);
  }
  server.travelTo(server.now() + 90 * DAY);
  expect((await refresh()).status).toBe(401);
});

test('sign-out and role changes hold from the next request', async () => {
  const ana = await server.member();
  const otherPhone = await server.visitor().signIn(ana.email, PASSWORD);
  await setRole(server.context, ana.id, 'moderator');
  expect((await ana.ok('GET /account')).role).toBe('moderator');
  expect(await ana.outcome('POST /auth/logout')).toBe('204');
  expect(await ana.outcome('GET /account')).toBe('401 unauthorized');
  expect(await ana.outcome('POST /auth/refresh', { refreshToken: ana.refreshToken })).toBe(
    '401 unauthorized',
  );
  expect(await otherPhone.outcome('GET /account')).toBe('200');
});

test('changing the password ends the other sign-ins', async () => {
  const ana = await server.member();
  const otherPhone = await server.visitor().signIn(ana.email, PASSWORD);
  const change = (currentPassword: string) =>
    ana.outcome('POST /account/password', { currentPassword, password: 'a new password' });
  expect(await change('not my password')).toBe('403 wrong_password');
  expect(await change(PASSWORD)).toBe('204');
  expect(await ana.outcome('GET /account')).toBe('200');
  expect(await otherPhone.outcome('GET /account')).toBe('401 unauthorized');
  expect(await logIn(ana.email, 'a new password')).toBe('200');
});

test('a reset code works once, for 24 hours, however it is typed', async () => {
  const ana = await server.member();
  const reset = (code: string | null) =>
    server
      .visitor()
      .outcome('POST /auth/reset', { email: ana.email, code, password: 'a new password' });
  const expired = await issueResetCode(server.context, ana.email);
  server.travelTo(server.now() + DAY);
  expect(await reset(expired)).toBe('401 invalid_credentials');
  const code = (await issueResetCode(server.context, ana.email))!;
  expect(await reset(` “${code.toLowerCase().replaceAll('-', ' ')}”.`)).toBe('204');
  expect(await reset(code)).toBe('401 invalid_credentials');
  expect(await ana.outcome('GET /account')).toBe('401 unauthorized');
  expect(await logIn(ana.email, 'a new password')).toBe('200');
});

test('ten wrong passwords stop further tries, even sent together, and right ones never count', async () => {
  const ana = await server.member();
  const together = (password: string) =>
    Promise.all(Array.from({ length: 15 }, () => logIn(ana.email, password)));
  expect(await together(PASSWORD)).toEqual(Array(15).fill('200'));
  expect((await together('wrong password')).sort()).toEqual([
    ...Array(10).fill('401 invalid_credentials'),
    ...Array(5).fill('429 rate_limited'),
  ]);
  const refused = await server
    .visitor()
    .send('POST /auth/login', { email: ana.email, password: PASSWORD });
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect(refused.body.message).toContain('10 wrong passwords');
});

test('a common password cannot be chosen anywhere, and one already in use still works', async () => {
  const ana = await server.member();
  const { email } = ana;
  const code = await issueResetCode(server.context, email);
  const password = 'PassWord';
  for (const reply of [
    await server.visitor().send('POST /auth/signup', { email: 'bo@example.com', password }),
    await ana.send('POST /account/password', { currentPassword: PASSWORD, password }),
    await server.visitor().send('POST /auth/reset', { email, code, password }),
  ]) {
    expect(reply.body).toMatchObject({
      code: 'invalid',
      fields: { password: expect.stringContaining('too common') },
    });
  }

  const hash = await hashPassword(server.context, password);
  await server.context.db.write(tx =>
    tx.execute(sql`UPDATE credentials SET passwordHash = ${hash}`),
  );
  expect(await logIn(email, password)).toBe('200');
  expect(
    await ana.outcome('POST /account/password', { currentPassword: password, password: PASSWORD }),
  ).toBe('204');
});

test.each(['192.0.2.1', '192.0.2.2'])(
  'after ten wrong passwords from 192.0.2.1, a reset from %s lets the person in at once',
  async resetAddress => {
    const { email } = await server.member();
    const statusFrom = async (address: string, route: string, body: object) =>
      String((await server.visitor().raw(route).set('X-Forwarded-For', address).send(body)).status);
    const tryPassword = (password: string) =>
      statusFrom('192.0.2.1', 'POST /auth/login', { email, password });
    const guessEleven = async () => tallyOf(await times(11, () => tryPassword('a guess')));

    expect(await guessEleven()).toEqual({ 401: 10, 429: 1 });
    const code = await issueResetCode(server.context, email);
    expect(await tryPassword(PASSWORD)).toBe('429');
    const password = 'a new password';
    expect(await statusFrom(resetAddress, 'POST /auth/reset', { email, code, password })).toBe(
      '204',
    );
    expect(await tryPassword(password)).toBe('200');
    expect(await guessEleven()).toEqual({ 401: 10, 429: 1 });
  },
);

test('ten wrong reset codes stop further codes, and not the password', async () => {
  const { email } = await server.member();
  const reset = (code: string | null) =>
    server.visitor().outcome('POST /auth/reset', { email, code, password: 'a new password' });
  const code = await issueResetCode(server.context, email);
  expect(tallyOf(await times(12, () => reset('2222-2222-2222')))).toEqual({
    '401 invalid_credentials': 10,
    '429 rate_limited': 2,
  });
  expect(await reset(code)).toBe('429 rate_limited');
  expect(await logIn(email, PASSWORD)).toBe('200');
});

test('a profile keeps what a change leaves out, and others see only part of it', async () => {
  const [ana, bo] = [await server.member(), await server.member()];
  const avatarKey = await ana.upload();
  await ana.ok('PATCH /account', {
    displayName: ' 李明 ',
    goal: 'Walk $1 more',
    avatarKey,
    role: 'moderator',
  });
  expect(await ana.ok('PATCH /account', {})).toMatchObject({
    goal: 'Walk $1 more',
    role: 'member',
  });
  expect(await bo.ok(`GET /users/${ana.id}`)).toEqual({
    id: ana.id,
    displayName: '李明',
    blocked: false,
    suspension: null,
    avatarUrl: `/media/${avatarKey}`,
    isModerator: false,
    level: 1,
    badges: [],
  });
  expect(await bo.outcome(`GET /media/${avatarKey}`)).toBe('200');
  expect(await ana.ok('PATCH /account', { goal: ' ', avatarKey: null })).toMatchObject({
    goal: null,
    avatarUrl: null,
  });
  expect(await bo.outcome(`GET /media/${avatarKey}`)).toBe('404 not_found');
});

test('accounts and sign-ins survive a restart', async () => {
  const ana = await server.member('Ana');
  await server.halt();
  await server.resume();
  expect((await ana.ok('GET /account')).displayName).toBe('Ana');
});

test('the OpenAPI document carries the limits that requests are checked against', async () => {
  const { paths } = await server.visitor().ok('GET /openapi.json');
  const { schema } = paths['/challenges'].post.requestBody.content['application/json'];
  expect(schema.properties.title).toMatchObject({ minLength: 3, maxLength: 60 });
});

test('the list of moderators leaves out members', async () => {
  const [{ id, email }] = [await server.moderator('Mo'), await server.member()];
  expect(await listModerators(server.context)).toEqual([{ id, email, displayName: 'Mo' }]);
});

test('only the repeat of a request that set the password is refused with `fields.requestId`', async () => {
  const ana = await server.member();
  const password = 'quite another one';
  const { email } = await server.member();
  const code = await issueResetCode(server.context, email);
  for (const [route, body, field] of [
    ['POST /auth/signup', { email: 'new@example.com', password }, 'email'],
    ['POST /account/password', { currentPassword: PASSWORD, password }, 'currentPassword'],
    ['POST /auth/reset', { email, code, password }, 'code'],
  ] as const) {
    const refusedFields = async (requestId?: string) =>
      Object.keys((await ana.send(route, { ...body, requestId })).body.fields ?? {});
    const requestId = randomUUID();
    await ana.ok(route, { ...body, requestId });
    expect([
      await refusedFields(requestId),
      await refusedFields(randomUUID()),
      await refusedFields(),
    ]).toEqual([[field, 'requestId'], [field], [field]]);
  }
});
