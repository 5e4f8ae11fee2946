import { issueResetCode } from '../backend/src/services/accounts/passwordChanges.ts';
import sharp from 'sharp';
import { publishJanuary } from '../backend/src/testing/challenges.ts';
import { makePhoto } from '../backend/src/testing/photos.ts';
import { PASSWORD } from '../backend/src/testing/testServer.ts';
import { button, choosePhotos, expect, field, signIn, tab, test } from './support/fixtures.ts';
import { confirm, expectShown, openChallenge } from './support/steps.ts';

test('sign-in shows its errors inline, keeps what was typed, and retries after "No connection"', async ({
  server,
  phone,
}) => {
  const { email } = await server.member('Ana');
  const page = await phone();
  await button(page, 'Sign in').click();
  await expectShown(page, /^Enter an e-mail address/, 'Enter your password.');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('not my password');
  await button(page, 'Sign in').click();
  await expectShown(page, 'That e-mail and password do not match.');
  await tab(page, 'Sign up').click();
  await button(page, 'Create account').click();
  await expectShown(page, 'An account with this e-mail already exists.');

  await tab(page, 'Sign in').click();
  await field(page, 'Password').fill(PASSWORD);
  await server.halt();
  await button(page, 'Sign in').click();
  await expectShown(page, 'No connection');
  await server.resume();
  await button(page, 'Retry').click();
  await expectShown(page, 'Hello, Ana');
  await page.reload();
  await expectShown(page, 'Hello, Ana');
});

test('a reset code, then a change of password, each set a password that works', async ({
  server,
  phone,
}) => {
  const { email } = await server.visitor().signUp('ana@example.com', 'long forgotten');
  const page = await phone();
  await button(page, 'Forgot your password?').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Reset code').fill((await issueResetCode(server.context, email))!);
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Set password').click();
  await expectShown(page, 'Forgot your password?');
  await signIn(page, email);
  await field(page, 'Display name').fill('Ana');
  await button(page, 'Continue').click();

  await tab(page, 'Profile').click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('something newer');
  await button(page, 'Save').click();
  await expectShown(page, 'Password changed.');
  await server.visitor().signIn(email, 'something newer');
});

test('a sideways photo is resized and turned upright in the app, and leaving a form asks first', async ({
  server,
  phone,
}) => {
  const ana = await server.member('Ana');
  const page = await phone(ana);
  await tab(page, 'Profile').click();
  await button(page, 'Edit profile').click();
  await choosePhotos(page, () => button(page, 'Gallery').click(), Buffer.from('not a photo'));
  await expectShown(page, /could not be read as a photo/);
  await choosePhotos(
    page,
    () => button(page, 'Camera').click(),
    await sharp(await makePhoto(1, 5400, 3600))
      .withMetadata({ orientation: 6 })
      .toBuffer(),
  );
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Cancel').click();
  await confirm(page, 'Cancel');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  const { avatarUrl } = await ana.ok('GET /account');
  expect(await sharp((await ana.send(`GET ${avatarUrl}`)).body).metadata()).toMatchObject({
    width: 1067,
    height: 1600,
  });
});

test('an invite link fills in the code, also after signing up first', async ({ server, phone }) => {
  const { creator, challenge } = await publishJanuary(server, { visibility: 'private' });
  const host = await phone(creator, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openChallenge(host, challenge);
  await button(host, 'Share invitation').click();
  await expectShown(host, /^Invitation copied/);
  const link = /https:\S+/.exec(await host.evaluate(() => navigator.clipboard.readText()))![0];

  const page = await phone();
  await page.goto(link);
  await tab(page, 'Sign up').click();
  await field(page, 'E-mail').fill('bo@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Display name').fill('Bo');
  await button(page, 'Continue').click();
  await expect(field(page, 'Join with code')).toHaveValue(challenge.inviteCode!);
  await button(page, 'Join').click();
  await expectShown(page, '2 of 50 participants');
});
