import type { Page } from '@playwright/test';
import { joinNew, log } from '../backend/src/testing/challenges.ts';
import { checkBothThemes } from './support/axe.ts';
import { button, expect, tab } from './support/fixtures.ts';
import { anaInJanuary } from './support/habits.ts';
import { cutConnection } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { expectShown, submitWithPhoto } from './support/steps.ts';

const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

test('a proof for yesterday, logged offline, reaches the reviewer as that and not as late', async ({
  server,
  phoneAt,
}) => {
  const { ana, creator, link, storedEntries } = await anaInJanuary(server);
  const page = await phoneAt(ana, link);
  await button(page, 'Log for yesterday').click();
  await expectShown(page, 'For Sat 9 Jan');
  await expect(choice(page, 'Yesterday')).toBeChecked();
  await checkBothThemes(page, 'log-yesterday');
  const reconnect = await cutConnection(page);
  await submitWithPhoto(page, 1);
  await expectShown(page, '0/2');
  await tab(page, 'Progress').click();
  await expectShown(page, 'Sat 9 Jan, for yesterday · January reset', 'Queued');
  reconnect();
  await expectShown(page, 'Sat 9 Jan, for yesterday', 'Pending');
  expect(await storedEntries()).toMatchObject([{ dayDate: '2027-01-09', sentLate: false }]);

  const reviewer = await phoneAt(creator, 'review');
  await expect(button(reviewer, /^Proof: Ana/)).toHaveAccessibleName(/Sat 9 Jan.*for yesterday/i);
  await expect(button(reviewer, /^Proof: Ana/)).not.toHaveAccessibleName(/late/i);
});

test('yesterday is offered only where it is open', async ({ server, phoneAt }) => {
  const { ana, challenge, link } = await anaInJanuary(server);
  await log(ana, challenge, 'Meal', { forYesterday: true });
  const page = await phoneAt(ana, link);
  await button(page, 'Log activity').click();
  await expect(choice(page, /Meal/)).toBeChecked();
  await expect(choice(page, 'Yesterday')).toBeHidden();
  await choice(page, /Walk/).click();
  await expect(choice(page, 'Today')).toBeChecked();
  await choice(page, 'Yesterday').click();
  await button(page, 'Submit').click();
  await expectShown(page, 'Logged: 5 points.', '0/2');
  await expect(button(page, 'Log for yesterday')).toBeHidden();

  const joinedToday = await phoneAt(await joinNew(server, challenge), link);
  await expectShown(joinedToday, '0/2');
  await expect(button(joinedToday, 'Log for yesterday')).toBeHidden();
});

test('yesterday’s points count towards what is still within reach', async ({ server, phoneAt }) => {
  const { ana, link } = await anaInJanuary(server);
  // 80% is 372 points: 25 days of 15 reach it, and the 24 from today on would not.
  server.travelTo('2027-01-08T12:00:00Z');
  const page = await phoneAt(ana, link);
  await tab(page, 'Progress').click();
  await expectShown(page, /That is within reach\.$/);
});

for (const [day, named, submittedAt, stored] of [
  ['Yesterday', 'Sat 9 Jan', '00:01', { dayDate: '2027-01-09', forYesterday: true }],
  ['Today', 'Sun 10 Jan', '08:00', { dayDate: '2027-01-10', forYesterday: true }],
] as const) {
  test(`a form set to ${day} at 23:58 and sent at ${submittedAt} keeps its date`, async ({
    server,
    phoneAt,
    travelTo,
  }) => {
    const { ana, challenge, storedEntries } = await anaInJanuary(server);
    server.travelTo('2027-01-10T23:58:00Z');
    const page = await phoneAt(ana, `log/${challenge.id}`);
    await choice(page, /Walk/).click();
    await choice(page, day).click();
    await travelTo(`2027-01-11T${submittedAt}:00Z`);
    await expectShown(page, `A new day has begun. This still counts for ${named}.`, `For ${named}`);
    await button(page, 'Submit').click();
    await expect.poll(storedEntries).toMatchObject([{ ...stored, status: 'approved' }]);
  });
}

test('a form whose day has closed says so, and sends nothing until another is chosen', async ({
  server,
  phoneAt,
  travelTo,
}) => {
  const { ana, link, storedEntries } = await anaInJanuary(server);
  const page = await phoneAt(ana, link);
  await button(page, 'Log for yesterday').click();
  await choice(page, /Walk/).click();
  await travelTo('2027-01-11T08:00:00Z');
  const closed = 'Sat 9 Jan can no longer be logged. Choose another day.';
  await expectShown(page, closed, 'For Sat 9 Jan');
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText(closed);
  await checkBothThemes(page, 'log-day-closed');
  await choice(page, 'Yesterday').click();
  await expectShown(page, 'For Sun 10 Jan');
  await button(page, 'Submit').click();
  await expect.poll(storedEntries).toMatchObject([{ dayDate: '2027-01-10' }]);
});
