import fs from 'node:fs';
import type { Page } from '@playwright/test';
import { button, expect, field, tab, test as base } from './support/fixtures.ts';
import { expectShown, untilStored } from './support/steps.ts';

const test = base.extend({
  async webBuildFolder({ webBuildFolder }, use, testInfo) {
    const copy = testInfo.outputPath('build');
    fs.cpSync(webBuildFolder, copy, { recursive: true });
    await use(copy);
    fs.rmSync(copy, { recursive: true });
  },
});

/** Turns the build into another, as an upgrade does. Its pages have the title "New build". */
function upgrade(folder: string) {
  const script = fs.readdirSync(`${folder}/assets`).find(name => /^index-.*\.js$/.test(name))!;
  fs.renameSync(`${folder}/assets/${script}`, `${folder}/assets/index-new.js`);
  for (const file of [`${folder}/index.html`, `${folder}/serviceWorker.js`]) {
    const text = fs.readFileSync(file, 'utf8');
    fs.writeFileSync(
      file,
      text.replace(script, 'index-new.js').replace(/<title>[^<]*/, '<title>New build'),
    );
  }
}

const comeToFront = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Leaves the page alone for longer than it waits before moving to a new build. */
async function upgradeAndIdle(page: Page, folder: string) {
  upgrade(folder);
  await expect(async () => {
    await comeToFront(page);
    expect(await page.evaluate(async () => (await fetch('/app/')).text())).toContain('New build');
  }).toPass();
  await page.clock.runFor(10_000);
}

test('the first load after an upgrade ends in the new build, which then starts offline', async ({
  server,
  phone,
  webBuildFolder,
}) => {
  const page = await phone(await server.member('Ana'));
  await untilStored(page);
  upgrade(webBuildFolder);
  await page.goto('/app/profile');
  await expect(page).toHaveTitle('New build');
  await expectShown(page, 'Edit profile');
  await server.halt();
  await page.reload();
  await expectShown(page, 'Offline', 'Edit profile');
  await expect(page).toHaveTitle('New build');
  await server.resume();
});

for (const serviceWorkers of ['allow', 'block'] as const) {
  test(`an open page moves to the new build once its form is saved (service workers: ${serviceWorkers})`, async ({
    server,
    phone,
    webBuildFolder,
  }) => {
    const page = await phone(await server.member('Ana'), { serviceWorkers });
    await (serviceWorkers === 'allow' && untilStored(page));
    await page.reload();
    await tab(page, 'Profile').click();
    await button(page, 'Edit profile').click();
    await field(page, 'Goal (optional)').fill('Walk to work');
    await upgradeAndIdle(page, webBuildFolder);
    await expect(field(page, 'Goal (optional)')).toHaveValue('Walk to work');
    await expect(page).toHaveTitle('Weight Loss Community');
    await button(page, 'Save').click();
    await expect(page).toHaveTitle('New build');
    await expectShown(page, 'Walk to work', 'Edit profile');
  });
}

test('text carried from Sign in to Sign up holds the new build off', async ({
  phone,
  webBuildFolder,
}) => {
  const page = await phone(undefined, { serviceWorkers: 'block' });
  await field(page, 'E-mail').fill('ana@example.com');
  await tab(page, 'Sign up').click();
  await upgradeAndIdle(page, webBuildFolder);
  await expect(field(page, 'E-mail')).toHaveValue('ana@example.com');
  await expect(page).toHaveTitle('Weight Loss Community');
});
