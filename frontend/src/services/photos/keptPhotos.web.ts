import { createStore, del, get, keys, set } from 'idb-keyval';
import { blobOf } from './blobs.ts';
import type { LocalPhoto } from './types.ts';

const store = createStore('wlc-outbox', 'photos');
const addresses = new Map<string, string>();

export async function keepPhoto(name: string, photo: LocalPhoto): Promise<void> {
  await set(name, await blobOf(photo), store);
}

export async function openKeptPhoto(name: string): Promise<LocalPhoto | undefined> {
  const blob = await get<Blob>(name, store);
  if (!blob) {
    return undefined;
  }
  const uri = addresses.get(name) ?? URL.createObjectURL(blob);
  addresses.set(name, uri);
  return { uri };
}

export async function dropKeptPhoto(name: string): Promise<void> {
  await del(name, store);
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

export function listKeptPhotos(): Promise<string[]> {
  return keys<string>(store);
}
