import { joinNew, publishJanuary } from '../backend/src/testing/challenges.ts';
import { button, expect, field, shown, signIn, tab, test } from './support/fixtures.ts';
import { confirm, expectShown, submitWithPhoto, untilStored } from './support/steps.ts';

test('a photo proof logged with the API unreachable survives a reload, and is pending once it is back', async ({
  server,
  phone,
}) => {
  const { creator, challenge } = await publishJanuary(server);
  const page = await phone(await joinNew(server, challenge));
  await expectShown(page, 'Log Meal');
  await untilStored(page);
  await server.halt();
  await button(page, 'Log Meal').click();
  await submitWithPhoto(page, 1);
  await page.reload();
  await expectShown(page, 'Offline', 'Queued');
  await button(page, /^January reset, \d+ days left, 0 of/).click();
  await expectShown(page, 'Queued');
  await server.resume();
  await expect(shown(page, 'Pending')).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, 'Offline')).toBeHidden();
  const [proof] = (await creator.ok('GET /reviews')).items;
  expect(await creator.outcome(`GET /media/${proof.photoKey}`)).toBe('200');
});

test('a cold start with no network, days later, knows the day and what is already queued', async ({
  server,
  phone,
  travelTo,
}) => {
  const { challenge, path } = await publishJanuary(server);
  const ana = await joinNew(server, challenge, 'Ana');
  const page = await phone(ana);
  await expectShown(page, 'My challenges');
  await untilStored(page);
  await server.halt();
  await travelTo('2027-01-20T12:00:00Z');
  await page.reload();
  await expectShown(page, 'Offline', 'Hello, Ana', '12 days left');
  for (const outcome of [/^Queued. It will be sent/, 'Already logged']) {
    await button(page, /^Weigh-in/).click();
    await expectShown(page, 'For Wed 20 Jan');
    await button(page, 'Submit').click();
    await expectShown(page, outcome);
  }
  await travelTo('2027-01-22T23:00:00Z');
  await server.resume();
  await page.goto('/app/home');
  await expectShown(page, '50 points so far');
  expect((await ana.ok(`GET ${path}/entries`)).items).toMatchObject([{ dayDate: '2027-01-20' }]);
});

test('two tabs of one account lose no item and sign nobody out', async ({
  server,
  phone,
  travelTo,
}) => {
  const ana = await server.member();
  const first = await phone(ana);
  const tabs = [first, await first.context().newPage()];
  for (const page of tabs) {
    await page.goto('/app/home/hydration');
    await expectShown(page, '+1 cup');
  }
  await first.context().setOffline(true);
  await travelTo('2027-01-10T13:00:00Z');
  await Promise.all(tabs.map(page => button(page, '+1 cup').click({ clickCount: 3 })));
  await Promise.all(tabs.map(page => expectShown(page, '75%')));
  await first.context().setOffline(false);
  await expect.poll(async () => (await ana.ok('GET /hydration/logs')).items.length).toBe(6);
  for (const page of tabs) {
    await page.reload();
    await expectShown(page, '75%');
    await expect(shown(page, 'Queued')).toBeHidden();
  }
});

test('a refused entry stays as Not sent, with its reason, note and photo, and sign-out warns of it', async ({
  server,
  phone,
}) => {
  const { creator, challenge, path } = await publishJanuary(server);
  const [ana, bo] = [await joinNew(server, challenge, 'Ana'), await server.member('Bo')];
  const page = await phone(ana);
  await Promise.all([page.waitForResponse(path), button(page, 'Log Meal').click()]);
  await field(page, 'Note (optional)').fill('Lentil soup');
  await creator.ok(`DELETE ${path}/participants/${ana.id}`);
  await submitWithPhoto(page, 1);
  await expectShown(page, '1 item not sent');

  async function switchTo(email: string, warning: RegExp) {
    await tab(page, 'Profile').click();
    await button(page, 'Sign out').click();
    await expectShown(page, warning);
    await confirm(page, 'Sign out');
    await signIn(page, email);
  }
  await switchTo(bo.email, /^1 item has not been sent/);
  await expectShown(page, 'Hello, Bo', 'Join your first challenge');
  await expect(shown(page, '1 item not sent')).toBeHidden();
  await switchTo(ana.email, /^You can sign in again/);
  await button(page, 'View').click();
  await expectShown(page, 'Not sent', 'You were removed from this challenge.', 'Lentil soup');
  await expect(page.getByRole('img', { name: 'Photo 1' }).first()).toBeAttached();
  await button(page, 'Discard').click();
  await confirm(page, 'Discard');
  await expectShown(page, 'Everything is sent');
});

test('when saving fails, the form says so and keeps its content', async ({ server, phone }) => {
  const { challenge } = await publishJanuary(server);
  const page = await phone(await joinNew(server, challenge));
  await button(page, /^Weigh-in/).click();
  await field(page, 'Note (optional)').fill('82.4 kg');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Submit').click();
  await expectShown(page, /could not be saved on your device/);
  await expect(field(page, 'Note (optional)')).toHaveValue('82.4 kg');
});
