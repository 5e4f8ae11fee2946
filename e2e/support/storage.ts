import type { Page } from '@playwright/test';

/** Every key and value that the app has stored in this browser, as one text. */
export function storedText(page: Page) {
  return page.evaluate(async () => {
    const result = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const storage = await result(indexedDB.open('wlc'));
    const entries = storage.transaction('entries').objectStore('entries');
    const stored = await Promise.all([result(entries.getAllKeys()), result(entries.getAll())]);
    storage.close();
    return stored.flat().join('\n');
  });
}
