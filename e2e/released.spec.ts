import { AWAY_MS, deliveredRecord, expectedRecord } from './released/delivery.ts';
import { blobsIn, replaceDatabases } from './released/indexedDb.ts';
import type { Queued } from './released/record/outbox.ts';
import { readBytes, readFixture, RELEASES } from './released/releases.ts';
import { switchToRelease, type People } from './released/serving.ts';
import { button, expect, field, shown, signIn, tab, test } from './support/fixtures.ts';
import { confirm, expectShown, untilStored } from './support/steps.ts';

function databasesOf(device: string) {
  const databases = readFixture(device, 'indexedDb.json');
  for (const { blob } of blobsIn(databases)) {
    blob.content = readBytes(device, blob.content).toString('base64');
  }
  return databases;
}

for (const release of RELEASES) {
  test(`a browser updated from ${release} shows everything offline, then delivers every item`, async ({
    server,
    phone,
    travelTo,
  }) => {
    const device = `${release}/browser`;
    const { screens, draft, outboxes, hydration } = readFixture(device, 'expected.json');
    const { groups } = readFixture(release, 'sqlite/community.json');
    const outboxOf = (name: keyof People): Queued[] =>
      outboxes.filter(({ owner }) => owner === name);
    const people = await switchToRelease(server, release);
    const { ana, bo } = people;
    async function expectDelivered(name: keyof People) {
      for (const item of outboxOf(name)) {
        const record = await expectedRecord(people[name], item, device);
        await expect.poll(() => deliveredRecord(people[name], item)).toMatchObject(record);
      }
    }

    const page = await phone();
    await expect(button(page, 'Sign in')).toBeVisible();
    await untilStored(page);
    await replaceDatabases(page, databasesOf(device));
    await server.halt();

    for (const [path, texts] of Object.entries<string[]>(screens)) {
      await page.goto(path);
      await expectShown(page, 'Offline', ...texts);
    }
    await page.goto(draft.path);
    await expect(field(page, 'Title')).toHaveValue(draft.title);
    await page.goto('/app/home/unsent');
    const { failure } = outboxOf('ana').find(item => item.failure !== null)!;
    await expectShown(page, 'Not sent', failure!);
    const photoWidths = () =>
      page
        .getByAltText(/^Photo \d$/)
        .evaluateAll((images: HTMLImageElement[]) => images.map(image => image.naturalWidth));
    await expect
      .poll(photoWidths)
      .toEqual(outboxOf('ana').flatMap(item => item.photos.map(() => 64)));

    await travelTo(new Date(server.now() + AWAY_MS).toISOString());
    await server.resume();
    await expect(shown(page, 'Offline')).toBeHidden({ timeout: 60_000 });
    await ana.ok(`POST /groups/${groups.recipes}/join`);
    await button(page, 'Retry').click();
    await expectShown(page, 'Everything is sent');
    await expectDelivered('ana');
    await expect.poll(() => ana.ok('GET /hydration/settings')).toMatchObject(hydration.settings);

    expect(await deliveredRecord(bo, outboxOf('bo')[0]!)).toBeUndefined();
    await tab(page, 'Profile').click();
    await button(page, 'Sign out').click();
    await confirm(page, 'Sign out');
    await signIn(page, bo.email);
    await expectDelivered('bo');
  });
}
