import {
  applyEdit,
  DEFAULT_HYDRATION_SETTINGS,
  hydrationSettingsSchema,
  parseOrRefuse,
  type HydrationChanges,
  type HydrationSettings,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { flag } from '../../database/columns.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { HYDRATION_SETTINGS } from '../../models/HydrationSettings.ts';
import type { Caller } from '../../requests/caller.ts';
import { isoOf } from '../../time/instants.ts';
import { lockUser } from '../lookups/users.ts';

const SETTINGS = HYDRATION_SETTINGS.pick(
  'goalMl',
  'cupMl',
  'startTime',
  'endTime',
  'intervalMin',
  'enabled',
  'savedAt',
);

export async function readHydrationSettings(
  db: Reader,
  userId: string,
): Promise<HydrationSettings> {
  const row = await db.first(SETTINGS, sql`FROM hydration_settings WHERE userId = ${userId}`);
  return row
    ? { ...row, enabled: row.enabled === 1, savedAt: isoOf(row.savedAt) }
    : DEFAULT_HYDRATION_SETTINGS;
}

function savedAtOf({ savedAt }: HydrationSettings): number {
  return savedAt ? Date.parse(savedAt) : -Infinity;
}

async function storeSettings(
  tx: Writer,
  userId: string,
  settings: HydrationSettings,
  savedAt: number,
): Promise<HydrationSettings> {
  const row = { ...settings, userId, enabled: flag(settings.enabled), savedAt };
  await tx.model(HYDRATION_SETTINGS).upsert(row, { transaction: tx.transaction });
  return { ...settings, savedAt: isoOf(savedAt) };
}

/** The last save wins, not the last to arrive. Answers with the settings now stored. */
export function saveHydrationSettings(
  { db, now }: Context,
  { id: userId }: Caller,
  settings: HydrationSettings,
): Promise<HydrationSettings> {
  const savedAt = Math.min(now(), settings.savedAt ? Date.parse(settings.savedAt) : Infinity);
  return db.write(async tx => {
    await lockUser(tx, userId);
    const stored = await readHydrationSettings(tx, userId);
    return savedAtOf(stored) <= savedAt ? storeSettings(tx, userId, settings, savedAt) : stored;
  });
}

export function updateHydrationSettings(
  { db, now }: Context,
  { id: userId }: Caller,
  edit: HydrationChanges,
): Promise<HydrationSettings> {
  return db.write(async tx => {
    await lockUser(tx, userId);
    const stored = await readHydrationSettings(tx, userId);
    const edited = parseOrRefuse(hydrationSettingsSchema, applyEdit(stored, edit));
    // Devices take the settings with the later `savedAt`, so it must always rise.
    return storeSettings(tx, userId, edited, Math.max(now(), savedAtOf(stored) + 1));
  });
}
