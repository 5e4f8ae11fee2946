import { PASSWORD } from '../backend/src/testing/testServer.ts';
import { button, expect, field, tab } from './support/fixtures.ts';
import { cutConnection, holdRequests, pressAndLoseReply } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { changesSentBy } from './support/requestLines.ts';
import { expectShown } from './support/steps.ts';
import { stopClock } from './support/stoppedClock.ts';

test('Retry after a lost reply to sign-up leads into the new account', async ({ phone }) => {
  const page = await phone();
  await tab(page, 'Sign up').click();
  await field(page, 'E-mail').fill('ana@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await pressAndLoseReply(page, 'Create account', 'POST /auth/signup');
  await button(page, 'Retry').click();
  await expectShown(page, 'Set up your profile');
});

test('Retry after a lost reply to a password change confirms it, also with a corrected password', async ({
  server,
  phoneAt,
}) => {
  const ana = await server.member();
  const page = await phoneAt(ana, 'profile');
  for (const [current, sent, wanted] of [
    [PASSWORD, 'something newer', 'something newer'],
    ['something newer', 'the nweest of all', 'the newest of all'],
  ]) {
    await button(page, 'Change password').click();
    await field(page, 'Current password').fill(current);
    await field(page, 'New password').fill(sent);
    await pressAndLoseReply(page, 'Save', 'POST /account/password');
    await field(page, 'New password').fill(wanted);
    await button(page, 'Retry').click();
    await expectShown(page, 'Password changed.');
    await expect(field(page, 'New password')).toBeHidden();
    expect((await server.visitor().signIn(ana.email, wanted)).id).toBe(ana.id);
  }
});

test('a password change ends as last typed when only the second of three tries had arrived', async ({
  server,
  phoneAt,
}) => {
  const ana = await server.member();
  const page = await phoneAt(ana, 'change-password');
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('never got there');
  const reconnect = await cutConnection(page);
  await button(page, 'Save').click();
  await expectShown(page, /^No connection/);
  reconnect();
  await field(page, 'New password').fill('the nweest of all');
  await page.route('/account/password', route => route.fetch().then(() => route.abort()), {
    times: 2,
  });
  await button(page, 'Save').click();
  const logIn = (password: string) =>
    server.visitor().outcome('POST /auth/login', { email: ana.email, password });
  await expect.poll(() => logIn(PASSWORD)).not.toBe('200');
  await expectShown(page, /^No connection/);
  await field(page, 'New password').fill('the newest of all');
  await button(page, 'Retry').click();
  await expectShown(page, 'Password changed.');
  expect(await logIn('the newest of all')).toBe('200');
});

test('an unanswered sign-up is no way into that account once it is in use', async ({
  server,
  phone,
}) => {
  const page = await phone();
  await tab(page, 'Sign up').click();
  await field(page, 'E-mail').fill('ana@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await pressAndLoseReply(page, 'Create account', 'POST /auth/signup');
  const ana = await server.visitor().signIn('ana@example.com', PASSWORD);
  await ana.ok('PATCH /account', { displayName: 'Ana' });
  await field(page, 'Password').fill('chosen by a stranger');
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toContainText('already');
  expect((await server.visitor().signIn(ana.email, PASSWORD)).id).toBe(ana.id);
});

test('a sign-up that the browser itself sent twice leads into the new account', async ({
  phone,
}) => {
  const page = await phone();
  await page.route('/auth/signup', route => route.fetch().then(() => route.fallback()));
  await tab(page, 'Sign up').click();
  await field(page, 'E-mail').fill('ana@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expectShown(page, 'Set up your profile');
});

test('swapped passwords are refused, and not taken for a change whose reply was lost', async ({
  server,
  phoneAt,
}) => {
  const page = await phoneAt(await server.member(), 'change-password');
  const sent = changesSentBy(page);
  await field(page, 'Current password').fill('the one that I want');
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expectShown(page, 'That password is not right.');
  expect(sent).toEqual(['POST /account/password']);
});

test('a made-up reset code and a taken e-mail are refused, and cost no try at signing in', async ({
  server,
  phone,
}) => {
  const ana = await server.member();
  const page = await phone();
  const sent = changesSentBy(page);
  await tab(page, 'Sign up').click();
  await field(page, 'E-mail').fill(ana.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('already');
  await tab(page, 'Sign in').click();
  await button(page, 'Forgot your password?').click();
  await field(page, 'Reset code').fill('AAAA-AAAA-AAAA');
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Set password').click();
  await expectShown(page, 'That code is wrong, used or expired.');
  expect(sent).toEqual(['POST /auth/signup', 'POST /auth/reset']);
});

test('Retry after a lost reply to an account deletion confirms it', async ({ server, phoneAt }) => {
  const page = await phoneAt(await server.member(), 'delete-account');
  await field(page, 'Your password').fill(PASSWORD);
  // Left to its timers, the app would find the connection again and sign out before Retry.
  await stopClock(page);
  await pressAndLoseReply(page, 'Delete my account', 'DELETE /account');
  await button(page, 'Retry').click();
  await page.clock.resume();
  await expectShown(page, 'Your account has been deleted.', 'Forgot your password?');
});

test('leaving during a slow save offers no Discard, and the save is seen through', async ({
  server,
  phoneAt,
}) => {
  const ana = await server.member('Ana');
  const page = await phoneAt(ana, 'edit-profile');
  await field(page, 'Display name').fill('Anna');
  const letThrough = await holdRequests(page, 'PATCH /account');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expectShown(page, 'Still saving. One moment.');
  await expect(button(page, 'Discard')).toBeHidden();
  await expect(button(page, 'Cancel')).toBeDisabled();
  await expect(field(page, 'Display name')).not.toBeEditable();
  letThrough();
  await expectShown(page, 'Hello, Anna');
  expect(await page.getByRole('alert').allTextContents()).toEqual([]);
});

test('leaving after a lost reply says that it may have been saved, also with the old value put back', async ({
  server,
  phoneAt,
}) => {
  const page = await phoneAt(await server.member('Ana'), 'edit-profile');
  await field(page, 'Display name').fill('Anna');
  await pressAndLoseReply(page, 'Save', 'PATCH /account');
  await field(page, 'Display name').fill('Ana');
  await button(page, 'Cancel').click();
  await expectShown(page, /this may have been saved/);
  await button(page, 'Leave').click();
  await expectShown(page, 'Hello, Anna');
});
