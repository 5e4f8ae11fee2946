import type { Page } from '@playwright/test';
import type { Client } from '../../backend/src/testing/client.ts';
import type { TestServer } from '../../backend/src/testing/testServer.ts';
import { expect, shown } from '../support/fixtures.ts';

/** For `expect.poll`, whose own waits would add up to minutes over the table. */
export const OFTEN = { intervals: [15, 15, 30, 50] };

/** Runs in the page. Notes every alert, however briefly it shows, and counts open requests. */
function watchPage() {
  const watched = { alerts: [] as string[], openRequests: 0 };
  Object.assign(window, { watched });

  const wordsIn = (node: Node): string =>
    node instanceof Element
      ? node.matches('[aria-hidden=true], [role=button]')
        ? ''
        : [...node.childNodes].map(wordsIn).join('')
      : (node.textContent ?? '');
  const noted = new WeakMap<Element, string>();
  new MutationObserver(() => {
    for (const alert of document.querySelectorAll('[role=alert]')) {
      if (noted.get(alert) !== wordsIn(alert)) {
        noted.set(alert, wordsIn(alert));
        watched.alerts.push(wordsIn(alert));
      }
    }
  }).observe(document.body, { subtree: true, childList: true, characterData: true });

  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    watched.openRequests += 1;
    this.addEventListener('loadend', () => (watched.openRequests -= 1));
    send.call(this, body);
  };
}

declare const watched: { alerts: string[]; openRequests: number };

/** One page that stays loaded: who is signed in on it, its clock, its radio and what it has said. */
export class Device {
  readonly page: Page;
  private readonly server: TestServer;

  constructor(page: Page, server: TestServer) {
    this.page = page;
    this.server = server;
  }

  async start() {
    await this.page.evaluate(watchPage);
    await this.untilWelcome();
    return this;
  }

  /** Signs in as another tab would, which takes neither typing nor a reload. */
  async signIn(person: Client, path: string) {
    const user = await person.ok('GET /account');
    const { accessToken, refreshToken } = person;
    await this.page.evaluate(url => history.replaceState(null, '', url), `/app/${path}`);
    await this.storeSignIn(
      JSON.stringify({ version: 1, value: { accessToken, refreshToken, user } }),
    );
  }

  async signOut() {
    await this.storeSignIn(null);
    await this.untilWelcome();
  }

  /** The toasts and errors that have appeared since this was last asked. */
  takeAlerts() {
    return this.page.evaluate(() => watched.alerts.splice(0));
  }

  /** Until no request is open, and no sender or write to storage is at work. */
  async untilIdle() {
    const jobs = () =>
      this.page.evaluate(async () => {
        const { held = [] } = await navigator.locks.query();
        return held.length + watched.openRequests;
      });
    // Asked twice, because one job's end may start another.
    await expect.poll(async () => (await jobs()) || jobs(), OFTEN).toBe(0);
  }

  /** Switches the radio, and tells the app as a phone would, also when it was on all along. */
  async setOnline(isOnline: boolean) {
    await this.page.context().setOffline(!isOnline);
    await expect.poll(() => this.page.evaluate(() => navigator.onLine), OFTEN).toBe(isOnline);
    await this.page.evaluate(`navigator.connection.dispatchEvent(new Event('change'))`);
  }

  /** Jumps over a wait of the app's, on the server's clock too. */
  async skip(ms: number) {
    this.server.travelTo(this.server.now() + ms);
    await this.page.clock.fastForward(ms);
  }

  /** Only `page.clock.runFor` moves the page's time during `work`, however slow the machine is. */
  async withClockStopped(work: () => Promise<void>) {
    const { clock } = this.page;
    const now = this.server.now();
    // A running clock would be past `now` by the time it was asked to pause there.
    await clock.setFixedTime(now);
    await clock.pauseAt(now);
    await clock.setSystemTime(now);
    await work();
    await clock.resume();
  }

  private untilWelcome() {
    return expect(shown(this.page, 'Forgot your password?')).toBeVisible();
  }

  private storeSignIn(stored: string | null) {
    return this.page.evaluate(async text => {
      const opening = indexedDB.open('wlc');
      await new Promise(resolve => (opening.onsuccess = resolve));
      const writing = opening.result.transaction('entries', 'readwrite');
      const entries = writing.objectStore('entries');
      void (text === null ? entries.delete('signIn') : entries.put(text, 'signIn'));
      await new Promise(resolve => (writing.oncomplete = resolve));
      opening.result.close();
      new BroadcastChannel('wlc').postMessage('signIn');
    }, stored);
  }
}
