import type { Page } from '@playwright/test';
import { joinNew, publishJanuary } from '../backend/src/testing/challenges.ts';
import { PASSWORD } from '../backend/src/testing/testServer.ts';
import { button, expect, field, shown, tab, test } from './support/fixtures.ts';
import {
  addPhotos,
  chooseFromMenu,
  expectShown,
  openChallenge,
  spoken,
  submitWithPhoto,
} from './support/steps.ts';

async function signUp(page: Page, name: string) {
  await tab(page, 'Sign up').click();
  await field(page, 'E-mail').fill(`${name}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Display name').fill(name);
  await button(page, 'Continue').click();
}

test('acceptance 1-7: the challenge loop', async ({ phone, travelTo }) => {
  const [ana, bo] = [await phone(), await phone()];
  let code = '';

  await test.step('1: a new user lands on an empty Home', async () => {
    await signUp(ana, 'Ana');
    await expectShown(ana, 'Join your first challenge');
  });

  await test.step('2: a private challenge is saved as scheduled, with a code', async () => {
    await tab(ana, 'Challenges').click();
    await button(ana, 'Create').click();
    await field(ana, 'Title').fill('Lunch club');
    await field(ana, 'Name').fill('Meal');
    await field(ana, 'Points').fill('25');
    await ana.getByRole('switch', { name: /^Photo proof/ }).click();
    await button(ana, 'Add activity').click();
    await field(ana, 'Name').last().fill('Walk');
    await expectShown(ana, /^1,050 possible points over 30 days/);
    await button(ana, 'Save').click();
    await expectShown(ana, 'Lunch club', 'Scheduled');
    code = (await shown(ana, /^Code [2-9A-Z]{6}$/).innerText()).slice(-6);
  });

  await test.step('4: a wrong code is not found', async () => {
    await signUp(bo, 'Bo');
    await tab(bo, 'Challenges').click();
    await field(bo, 'Join with code').fill('222222');
    await button(bo, 'Join').click();
    await expectShown(bo, 'Code not found');
    await expect(field(bo, 'Join with code')).toHaveValue('222222');
  });

  await test.step('3: the right code joins', async () => {
    await field(bo, 'Join with code').fill(` ${code.toLowerCase()}`);
    await button(bo, 'Join').click();
    await expectShown(bo, '2 of 50 participants');
  });

  await test.step('5: a proof cannot be submitted without its photo', async () => {
    await travelTo('2027-01-11T00:00:05Z');
    await button(bo, 'Log activity').click();
    await button(bo, 'Submit').click();
    await expectShown(
      bo,
      'For Mon 11 Jan',
      'Required',
      'This activity needs a photo.',
      /^Only you and Ana/,
    );
    await submitWithPhoto(bo, 1);
    await expectShown(bo, 'Pending');
  });

  await test.step('6: approval moves the score, the points and the leaderboard', async () => {
    await tab(bo, 'Leaderboard').click();
    await expect(spoken(bo, 'Rank 1: Creator, named Ana, 0 points')).toBeVisible();
    await tab(ana, 'Home').click();
    await button(ana, /^1 to review/).click();
    await button(ana, /^Proof: Bo, Meal/).click();
    await button(ana, 'Approve').click();
    await expect(spoken(bo, 'Rank 1: Bo (you), 25 points')).toBeVisible({ timeout: 45_000 });
    await expect(spoken(bo, 'Rank 2: Creator, named Ana, 0 points')).toBeVisible();
    await tab(bo, 'Profile').click();
    await expect(spoken(bo, 'Points: 25')).toBeVisible();
  });

  await test.step('7: the same activity cannot be logged twice in a day', async () => {
    await tab(bo, 'Challenges').click();
    await button(bo, 'Log activity').click();
    await bo.getByRole('radio', { name: /Meal/ }).click();
    await addPhotos(bo, 2);
    await button(bo, 'Submit').click();
    await expectShown(bo, 'Already logged');
    await expect(button(bo, 'Remove photo 1')).toBeVisible();
  });
});

test('acceptance 8: a message appears on the other device within 2 seconds', async ({
  server,
  phone,
}) => {
  const { creator, challenge } = await publishJanuary(server, { visibility: 'private' });
  const [ana, bo] = [await phone(creator), await phone(await joinNew(server, challenge, 'Bo'))];
  for (const page of [ana, bo]) {
    await openChallenge(page, challenge);
    const connected = page.waitForEvent('websocket');
    await button(page, 'Chat').click();
    await connected;
    await expectShown(page, 'No messages yet');
  }
  await field(ana, 'Message').fill('<b>Hello</b>');
  await button(ana, 'Send').click();
  await expect(shown(bo, '<b>Hello</b>')).toBeVisible({ timeout: 2000 });
});

test('acceptance 9 and 11: a post heads the feed and can be edited; offline it is queued, then published', async ({
  server,
  phone,
}) => {
  const [moderator, member] = [await server.moderator(), await server.member('Ana')];
  const group = await moderator.ok('POST /groups', { name: 'Running' });
  await moderator.ok(`POST /groups/${group.id}/join`);
  await moderator.ok(`POST /groups/${group.id}/posts`, {
    title: 'Older post',
    description: 'Words',
  });
  const ana = await phone(member);
  const titles = () => ana.getByRole('button', { name: /^Options: / });
  async function write(title: string) {
    await button(ana, 'New post').click();
    await field(ana, 'Title').fill(title);
    await field(ana, 'Description').fill('Five kilometres.');
    await addPhotos(ana, 1, 2);
    await button(ana, 'Publish').click();
  }
  await tab(ana, 'Groups').click();
  await button(ana, /^Running/).click();
  await button(ana, 'Join group').click();

  await write('First run');
  await expect(titles().first()).toHaveAccessibleName('Options: First run');
  await expect(ana.getByRole('button', { name: /^Open image/ }).locator('img')).toHaveCount(2);
  await chooseFromMenu(ana, 'Options: First run', 'Edit');
  await field(ana, 'Title').fill('First run ever');
  await button(ana, 'Save').click();
  await expect(titles().first()).toHaveAccessibleName('Options: First run ever');

  await ana.context().setOffline(true);
  await write('From the air');
  await expectShown(ana, 'Offline', 'From the air', 'Queued', 'First run ever');
  await ana.context().setOffline(false);
  await expect(titles().first()).toHaveAccessibleName('Options: From the air');
  await expect(shown(ana, 'Queued')).toBeHidden();
  expect((await moderator.ok(`GET /groups/${group.id}/posts`)).items).toMatchObject([
    { imageKeys: [{}, {}].map(() => expect.any(String)) },
    {},
    {},
  ]);
});

test('acceptance 10: eight cups of 250 ml reach a goal of 2000', async ({ server, phone }) => {
  const member = await server.member();
  const ana = await phone(member);
  await button(ana, /^Water today/).click();
  for (let cups = 0; cups < 8; cups += 1) {
    await button(ana, '+1 cup').click();
  }
  await expectShown(
    ana,
    '100%',
    'Goal reached. No more reminders today.',
    'Reminders need the phone app.',
  );
  await expect.poll(async () => (await member.ok('GET /hydration/logs')).items.length).toBe(8);

  await field(ana, 'Daily goal (ml)').fill('25');
  await button(ana, 'Save settings').click();
  await expectShown(ana, 'Enter a whole number from 500 to 5000.');
  await field(ana, 'Daily goal (ml)').fill('2,500');
  await button(ana, 'Save settings').click();
  await expectShown(ana, '80%');
  await button(ana, 'Back').click();
  await expectShown(ana, '2,000 of 2,500 ml');
});

test('acceptance 12: deleting the account signs out, and others no longer see the profile', async ({
  server,
  phone,
}) => {
  const leaver = await server.member('Ana');
  const [ana, bo] = [await phone(leaver), await phone(await server.member('Bo'))];
  await bo.goto(`/app/home/member/${leaver.id}`);
  await expectShown(bo, 'Ana');
  await tab(ana, 'Profile').click();
  await button(ana, 'Delete account').click();
  await field(ana, 'Your password').fill('not my password');
  await button(ana, 'Delete my account').click();
  await expectShown(ana, 'That password is not right.');
  await field(ana, 'Your password').fill(PASSWORD);
  await button(ana, 'Delete my account').click();
  await expect(button(ana, 'Sign in')).toBeVisible();
  await bo.reload();
  await expectShown(bo, 'Not available');
  await expect(shown(bo, 'Ana')).toBeHidden();
});
