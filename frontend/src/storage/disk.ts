import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const disk = createAsyncStorage('wlc');

/** All that belongs to one user lies under this prefix. */
export function userKey(userId: string, name = ''): string {
  return `user/${userId}/${name}`;
}

export async function keysUnder(...prefixes: string[]): Promise<string[]> {
  return (await disk.getAllKeys()).filter(key => prefixes.some(prefix => key.startsWith(prefix)));
}

export async function storedUserIds(): Promise<string[]> {
  return [...new Set((await keysUnder('user/')).flatMap(key => key.split('/')[1] ?? []))];
}

export async function readAll(keys: string[]): Promise<[key: string, text: string][]> {
  const entries = Object.entries(keys.length === 0 ? {} : await disk.getMany(keys));
  return entries.filter((entry): entry is [string, string] => entry[1] !== null);
}

export async function removeUnder(...prefixes: string[]): Promise<void> {
  await disk.removeMany(await keysUnder(...prefixes));
}
