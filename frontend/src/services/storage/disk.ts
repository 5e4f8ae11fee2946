import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export const disk = createAsyncStorage('wlc');

/** The shape of one kind of stored value. A new `version` needs a migration from the old one. */
export interface Format<Value> {
  encode(value: Value): string;
  /** Undefined for what is missing, damaged or of another version. */
  decode(text: string | null | undefined): Value | undefined;
  read(key: string): Promise<Value | undefined>;
  write(key: string, value: Value): Promise<void>;
}

export function storedFormat<Value>(version: number, schema: z.ZodType<Value>): Format<Value> {
  const envelope = z.object({ version: z.literal(version), value: schema });
  const format: Format<Value> = {
    encode: value => JSON.stringify({ version, value }),
    decode(text) {
      try {
        return envelope.parse(JSON.parse(text ?? '')).value;
      } catch {
        return undefined;
      }
    },
    read: async key => format.decode(await disk.getItem(key)),
    write: (key, value) => disk.setItem(key, format.encode(value)),
  };
  return format;
}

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
