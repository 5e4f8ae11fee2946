import type { Page } from '@playwright/test';
import { makePhoto } from '../../backend/src/testing/photos.ts';
import { button, choosePhotos, expect, shown, tab } from './fixtures.ts';

export async function addPhotos(page: Page, ...seeds: number[]) {
  await choosePhotos(
    page,
    () => button(page, 'Gallery').click(),
    ...(await Promise.all(seeds.map(seed => makePhoto(seed)))),
  );
  await expect(button(page, `Remove photo ${seeds.length}`)).toBeVisible();
}

export async function openChallenge(page: Page, { id }: { id: string }, segment?: string) {
  await page.goto(`/app/challenges/challenge/${id}`);
  await expect(button(page, 'Challenge options')).toBeVisible();
  await (segment && tab(page, segment).click());
}

export async function submitWithPhoto(page: Page, seed: number) {
  await addPhotos(page, seed);
  await button(page, 'Submit').click();
  await expect(button(page, 'Submit')).toBeHidden();
  // The address follows the screen a moment later, and a reload goes by the address.
  await expect(page).not.toHaveURL(/\/log\//);
}

export async function chooseFromMenu(page: Page, opener: string | RegExp, action: string) {
  await button(page, opener).click();
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

export async function confirm(page: Page, label: string) {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

export async function expectShown(page: Page, ...texts: (string | RegExp)[]) {
  for (const text of texts) {
    await expect(shown(page, text)).toBeVisible();
  }
}

/** A figure or a leaderboard row, by the sentence that a screen reader says for it. */
export const spoken = (page: Page, sentence: string | RegExp) =>
  page.getByRole('group', { name: sentence, exact: true });

/** Until the app's files and what it has shown are stored. */
export async function untilStored(page: Page) {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await untilWritten(page);
}

/** Until the writes under way have ended, since a reload aborts them. */
export async function untilWritten(page: Page) {
  await page.evaluate(async () => {
    const result = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const storage = await result(indexedDB.open('wlc'));
    // A read waits for the writes begun before it.
    await result(storage.transaction('entries').objectStore('entries').count());
    storage.close();
  });
}
