import type { Page } from '@playwright/test';

// Playwright's own `storageState` does not carry blobs, and queued photos are blobs.

/** A blob's `content` is its bytes in base64, or in a fixture the name of the file with them. */
export type StoredValue = string | { type: string; content: string };

export interface StoredDatabase {
  name: string;
  version: number;
  stores: Record<string, Record<string, StoredValue>>;
}

/** A page of the server's origin on which the app does not run, and so holds no database open. */
const leaveApp = (page: Page) => page.goto('/health');

export async function readDatabases(page: Page): Promise<StoredDatabase[]> {
  await leaveApp(page);
  return page.evaluate(async () => {
    const result = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const base64 = async (blob: Blob) =>
      btoa(String.fromCharCode(...new Uint8Array(await blob.arrayBuffer())));
    const databases: StoredDatabase[] = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      const stores: StoredDatabase['stores'] = {};
      for (const storeName of database.objectStoreNames) {
        const store = () => database.transaction(storeName).objectStore(storeName);
        stores[storeName] = {};
        for (const key of await result(store().getAllKeys())) {
          const value = await result(store().get(key));
          stores[storeName][String(key)] =
            value instanceof Blob ? { type: value.type, content: await base64(value) } : value;
        }
      }
      databases.push({ name: database.name, version: database.version, stores });
      database.close();
    }
    return databases;
  });
}

export async function replaceDatabases(page: Page, replacements: StoredDatabase[]) {
  await leaveApp(page);
  await page.evaluate(async databases => {
    const result = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const blobOf = ({ type, content }: Exclude<StoredValue, string>) =>
      new Blob([Uint8Array.from(atob(content), byte => byte.charCodeAt(0))], { type });
    for (const { name } of await indexedDB.databases()) {
      await result(indexedDB.deleteDatabase(name!));
    }
    for (const { name, version, stores } of databases) {
      const opening = indexedDB.open(name, version);
      opening.onupgradeneeded = () => {
        for (const [storeName, values] of Object.entries(stores)) {
          const store = opening.result.createObjectStore(storeName);
          for (const [key, value] of Object.entries(values)) {
            store.put(typeof value === 'string' ? value : blobOf(value), key);
          }
        }
      };
      (await result(opening)).close();
    }
  }, replacements);
}

export function blobsIn(databases: StoredDatabase[]) {
  return databases
    .flatMap(({ stores }) => Object.values(stores).flatMap(values => Object.entries(values)))
    .flatMap(([key, value]) => (typeof value === 'string' ? [] : [{ key, blob: value }]));
}
