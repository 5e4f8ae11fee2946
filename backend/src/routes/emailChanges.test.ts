import { issueResetCode } from '../services/accounts/passwordChanges.ts';
import { tallyOf, times } from '../testing/challenges.ts';
import type { Client } from '../testing/client.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();
const EMAIL = 'ana@example.com';

const change = (person: Client, email: string, password = PASSWORD) =>
  person.outcome('POST /account/email', { email, password });
const logIn = (email: string) =>
  server.visitor().outcome('POST /auth/login', { email, password: PASSWORD });

test('the new address signs in, the old one is free, and a repeat succeeds', async () => {
  const ana = await server.member();
  const before = await ana.ok('GET /account');
  const body = { email: ' Ana@Example.COM ', password: PASSWORD };
  expect(await ana.ok('POST /account/email', body)).toEqual({ ...before, email: EMAIL });
  expect(await ana.ok('POST /account/email', body)).toEqual({ ...before, email: EMAIL });
  expect([await logIn(EMAIL), await logIn(ana.email)]).toEqual(['200', '401 invalid_credentials']);
  expect(await change(await server.member(), ana.email)).toBe('200');
});

test('of those who ask for one address together, one gets it', async () => {
  const members = await times(8, () => server.member());
  expect(tallyOf(await Promise.all(members.map(member => change(member, EMAIL))))).toEqual({
    200: 1,
    '409 email_taken': 7,
  });
});

test('it takes the password, under the same limit as signing in', async () => {
  const ana = await server.member();
  expect(await change(ana, 'ana@example')).toBe('422 invalid');
  expect(tallyOf(await times(11, () => change(ana, EMAIL, 'a guess')))).toEqual({
    '403 wrong_password': 10,
    '429 rate_limited': 1,
  });
  expect([await change(ana, EMAIL), await logIn(ana.email)]).toEqual(
    Array(2).fill('429 rate_limited'),
  );
  expect((await ana.ok('GET /account')).email).toBe(ana.email);
});

test('a reset code for the old address stops working, and one for the new outlives a repeat', async () => {
  const ana = await server.member();
  const reset = (email: string, code: string | null) =>
    server.visitor().outcome('POST /auth/reset', { email, code, password: 'a new password' });
  const oldCode = await issueResetCode(server.context, ana.email);
  await change(ana, EMAIL);
  expect([await reset(ana.email, oldCode), await reset(EMAIL, oldCode)]).toEqual(
    Array(2).fill('401 invalid_credentials'),
  );
  const newCode = await issueResetCode(server.context, EMAIL);
  await change(ana, EMAIL);
  expect(await reset(EMAIL, newCode)).toBe('204');
});
