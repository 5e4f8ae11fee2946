import type { Page } from '@playwright/test';
import type { Client } from '../../backend/src/testing/client.ts';
import { PASSWORD } from '../../backend/src/testing/testServer.ts';
import { test as base, button, expect, field } from './fixtures.ts';

interface Fixtures {
  /** A phone of its own, signed in as `person` straight onto the screen at `/app/{link}`. */
  phoneAt: (person: Client, link: string) => Promise<Page>;
}

/** Phones with no animation and no service worker, whose requests a test can intercept and pass on. */
export const test = base.extend<Fixtures>({
  contextOptions: { reducedMotion: 'reduce' },
  serviceWorkers: 'block',
  ignoreHTTPSErrors: true,

  async phoneAt({ phone }, use) {
    await use(async (person, link) => {
      const page = await phone();
      // The link waits in the address bar for the sign-in, which saves loading the app again.
      await page.evaluate(path => history.replaceState(null, '', path), `/app/${link}`);
      await field(page, 'E-mail').fill(person.email);
      await field(page, 'Password').fill(PASSWORD);
      await field(page, 'Password').press('Enter');
      await expect(button(page, 'Sign in')).toBeHidden();
      return page;
    });
  },
});
