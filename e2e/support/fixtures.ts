import path from 'node:path';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Client } from '../../backend/src/testing/client.ts';
import { PASSWORD, TestServer } from '../../backend/src/testing/testServer.ts';

export { expect };

interface Fixtures {
  webBuildFolder: string;
  /** The real server, over TLS. Its clock starts at 2027-01-10T12:00Z and runs. */
  server: TestServer;
  /** Opens the app on a phone of its own: signed in as `person`, or on the Welcome screen. */
  phone: (person?: Client, options?: BrowserContextOptions) => Promise<Page>;
  /** Moves the server's clock and every phone's. */
  travelTo: (instant: string) => Promise<void>;
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
/** Text on the screen in front: those under it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

export async function signIn(page: Page, email: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(shown(page, /^(Hello, .+|Set up your profile)$/)).toBeVisible();
}

/** Answers the file chooser that `open` brings up. */
export async function choosePhotos(page: Page, open: () => Promise<void>, ...jpegs: Buffer[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await chooser.setFiles(
    jpegs.map(buffer => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })),
  );
}

export const test = base.extend<Fixtures>({
  webBuildFolder: path.resolve(process.env.WEB_BUILD ?? 'frontend/dist'),

  async server({ webBuildFolder }, use) {
    const env = { BEHIND_PROXY: 'false', SUPPORT_CONTACT: 'help@example.com' };
    const server = await new TestServer().start({ ticking: true, env, webBuildFolder });
    await use(server);
    await server.stop();
  },

  async phone({ browser, server }, use) {
    const crashes: Error[] = [];
    await use(async (person, options) => {
      const context = await browser.newContext({
        baseURL: server.url,
        ...(person?.timeZone && { timezoneId: person.timeZone }),
        ...options,
      });
      context.on('weberror', crash => crashes.push(crash.error()));
      await context.clock.setSystemTime(server.now());
      const page = await context.newPage();
      await page.goto('/app/');
      if (person) {
        await signIn(page, person.email);
      }
      return page;
    });
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(crashes).toEqual([]);
  },

  async travelTo({ browser, server }, use) {
    await use(async instant => {
      server.travelTo(instant);
      await Promise.all(
        browser.contexts().map(context => context.clock.setSystemTime(server.now())),
      );
    });
  },
});
