import { z } from 'zod';
import { disk } from './disk.ts';
import type { MigrationStep } from './migrations.ts';

/** How one kind of value is stored. */
export interface StoredFormat<Value> {
  encode(value: Value): string;
  /** Undefined for a value that is missing, damaged or from a newer app. */
  decode(text: string | null | undefined): Value | undefined;
  read(key: string): Promise<Value | undefined>;
  write(key: string, value: Value): Promise<void>;
}

/**
 * Each value carries its own version and is migrated as it is read. No kill or full disk can then
 * leave the store half migrated, and what an older browser tab still writes is read correctly.
 */
export function storedFormat<Value>(
  migrations: readonly MigrationStep[],
  schema: z.ZodType<Value>,
): StoredFormat<Value> {
  const latest = migrations.length + 1;
  const envelope = z.object({ version: z.int().min(1).max(latest), value: z.unknown() });
  const format: StoredFormat<Value> = {
    encode: value => JSON.stringify({ version: latest, value }),
    decode(text) {
      try {
        const { version, value } = envelope.parse(JSON.parse(text ?? ''));
        return schema.parse(
          migrations.slice(version - 1).reduce((older, step) => step(older), value),
        );
      } catch {
        return undefined;
      }
    },
    read: async key => format.decode(await disk.getItem(key)),
    write: (key, value) => disk.setItem(key, format.encode(value)),
  };
  return format;
}
