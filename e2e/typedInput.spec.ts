import { issueResetCode } from '../backend/src/services/accounts/passwordChanges.ts';
import { publishJanuary, times } from '../backend/src/testing/challenges.ts';
import { PASSWORD } from '../backend/src/testing/testServer.ts';
import { button, expect, field, signIn, tab, test } from './support/fixtures.ts';
import { expectShown, openChallenge } from './support/steps.ts';

test('two possible codes get a message, and the whole pasted invitation joins', async ({
  server,
  phone,
}) => {
  const { creator, challenge } = await publishJanuary(server, {
    visibility: 'private',
    title: 'SUMMER streak',
  });
  const host = await phone(creator, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openChallenge(host, challenge);
  await button(host, 'Share invitation').click();
  await expectShown(host, /^Invitation copied/);
  const invitation = await host.evaluate(() => navigator.clipboard.readText());

  for (const [index, pasted] of [invitation, invitation.split('\n')[0]!].entries()) {
    const page = await phone(await server.member());
    await tab(page, 'Challenges').click();
    await field(page, 'Join with code').fill(`summer ${challenge.inviteCode}`);
    await button(page, 'Join').click();
    await expectShown(page, /^Both SUMMER and \w{6} could be the code/);
    await field(page, 'Join with code').fill(pasted);
    await button(page, 'Join').click();
    await expectShown(page, `${index + 2} of 50 participants`);
  }
});

test('water settings take litres and any digits, and name the cause of a doubt', async ({
  server,
  phone,
}) => {
  const ana = await server.member('Ana');
  const page = await phone(ana);
  await page.goto('/app/home/hydration');
  const goal = field(page, 'Daily goal (ml)');
  const interval = field(page, 'Interval (minutes)');
  async function save(goalText: string, cupText: string, intervalText: string) {
    await goal.fill(goalText);
    await field(page, 'Cup size (ml)').fill(cupText);
    await interval.fill(intervalText);
    await button(page, 'Save settings').click();
  }
  await expect(interval).toHaveAttribute('inputmode', 'numeric');
  await expect(goal).not.toHaveAttribute('inputmode');

  await save('1.500 l', '0.3', '90 ml');
  await expectShown(
    page,
    '1.500 could mean 1.5 or 1500. Enter it in millilitres.',
    'This is not a whole number of millilitres. For litres, add "l".',
    'Use minutes here, not "ml".',
  );
  await save('2,5 l', '٣٠٠', '90.0');
  await expect
    .poll(() => ana.ok('GET /hydration/settings'))
    .toMatchObject({ goalMl: 2500, cupMl: 300, intervalMin: 90 });
});

test('a common password is refused beside its field', async ({ phone }) => {
  const page = await phone();
  await tab(page, 'Sign up').click();
  await field(page, 'E-mail').fill('ana@example.com');
  await field(page, 'Password').fill('password');
  await button(page, 'Create account').click();
  await expectShown(page, /^This password is too common/);
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expectShown(page, 'Set up your profile');
});

test('after ten wrong passwords, a reset code lets the person in at once', async ({
  server,
  phone,
}) => {
  const { email } = await server.visitor().signUp('ana@example.com', 'long forgotten');
  await times(10, () => server.visitor().send('POST /auth/login', { email, password: 'a guess' }));
  const page = await phone();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('another guess');
  await button(page, 'Sign in').click();
  await expectShown(page, /^The limit is 10 wrong passwords/);

  await button(page, 'Forgot your password?').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Reset code').fill((await issueResetCode(server.context, email))!);
  await field(page, 'New password').fill('iloveyou');
  await button(page, 'Set password').click();
  await expectShown(page, /^This password is too common/);
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Set password').click();
  await expectShown(page, 'Forgot your password?');
  await signIn(page, email);
});

test('a misspelt e-mail is changed in the profile, with the password', async ({
  server,
  phone,
}) => {
  const ana = await server.visitor().signUp('aan@example.com', PASSWORD);
  await ana.ok('PATCH /account', { displayName: 'Ana' });
  const page = await phone(ana);
  await tab(page, 'Profile').click();
  await button(page, 'Change e-mail').click();
  await expect(field(page, 'E-mail')).toHaveValue(ana.email);
  async function save(email: string, password: string) {
    await field(page, 'E-mail').fill(email);
    await field(page, 'Password').fill(password);
    await button(page, 'Save').click();
  }
  await save('ana@example.com', 'not my password');
  await expectShown(page, 'That password is not right.');
  await save((await server.member()).email, PASSWORD);
  await expectShown(page, 'An account with this e-mail already exists.');
  await save('Ana@example.com', PASSWORD);
  await expectShown(page, 'Your e-mail is ana@example.com.', 'ana@example.com');
  expect((await server.visitor().signIn('ana@example.com', PASSWORD)).id).toBe(ana.id);
});

test('the second of two activities with one name gets the message', async ({ server, phone }) => {
  const ana = await server.member('Ana');
  const page = await phone(ana);
  await page.goto('/app/challenge-editor');
  await field(page, 'Title').fill('Walking club');
  await field(page, 'Name').fill('Walk 5 km');
  await button(page, 'Add activity').click();
  await field(page, 'Name').nth(1).fill('walk 5km');
  await field(page, 'Points').nth(1).fill('२५');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Activity 2', exact: true })).toContainText(
    'Activity 1 already has this name.',
  );
  await expect(field(page, 'Name').first()).toHaveAttribute('aria-invalid', 'false');
  await field(page, 'Name').nth(1).fill('Walk 10 km');
  await button(page, 'Save').click();
  await expectShown(page, 'Saved.');
  expect((await ana.ok('GET /challenges?mine=true')).items).toMatchObject([
    { activities: [{ name: 'Walk 5 km' }, { name: 'Walk 10 km', points: 25 }] },
  ]);
});
