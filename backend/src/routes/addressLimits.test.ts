import { tallyOf, times } from '../testing/challenges.ts';
import type { Client } from '../testing/client.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

async function statusFrom(
  address: string,
  route: string,
  body: object,
  person: Client = server.visitor(),
) {
  return String((await person.raw(route).set('X-Forwarded-For', address).send(body)).status);
}

const login = (index: number) => ({ email: `${index}@example.com`, password: PASSWORD });

test('one network makes 300 sign-ups an hour, and an IPv6 subnet is one network', async () => {
  expect(
    tallyOf(
      await times(302, index =>
        statusFrom(`2001:db8::${index + 1}`, 'POST /auth/signup', login(index)),
      ),
    ),
  ).toEqual({ 201: 300, 429: 2 });
  expect(await statusFrom('192.0.2.1', 'POST /auth/signup', login(999))).toBe('201');
});

test('one network tries 300 wrong passwords, whatever the accounts', async () => {
  expect(
    tallyOf(await times(302, index => statusFrom('192.0.2.1', 'POST /auth/login', login(index)))),
  ).toEqual({ 401: 300, 429: 2 });
});

test('one network tries 300 wrong reset codes, whatever the accounts', async () => {
  const reset = (index: number) =>
    statusFrom('192.0.2.1', 'POST /auth/reset', { ...login(index), code: '2222-2222-2222' });
  expect(tallyOf(await times(302, reset))).toEqual({ 401: 300, 429: 2 });
});

test('one network tries 300 wrong invite codes, whatever the accounts', async () => {
  const members = await times(31, () => server.member());
  expect(
    tallyOf(
      await times(310, index =>
        statusFrom('192.0.2.1', 'POST /challenges/join', { code: '222222' }, members[index % 31]),
      ),
    ),
  ).toEqual({ 404: 300, 429: 10 });
});
