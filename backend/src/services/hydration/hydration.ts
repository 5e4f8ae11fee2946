import { randomUUID } from 'node:crypto';
import {
  DEFAULT_HYDRATION_SETTINGS,
  type HydrationSettings,
  type Page,
  type PageQuery,
  type WaterLog,
  type waterLogInput,
} from '@wlc/domain';
import type { z } from 'zod';
import type { Context } from '../../context/context.ts';
import { flag } from '../../database/columns.ts';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { NewRow } from '../../database/table.ts';
import { HYDRATION_SETTINGS } from '../../models/HydrationSettings.ts';
import { WATER_LOGS, type WaterLogRow } from '../../models/WaterLog.ts';
import type { Caller } from '../../requests/caller.ts';
import { presentSeqPage, seqAbove } from '../../requests/paging.ts';
import { createOnce, requireOwnId, type Created } from '../../requests/replay.ts';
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

/** The last save wins, not the last to arrive. Answers with the settings now stored. */
export function saveHydrationSettings(
  { db, now }: Context,
  { id: userId }: Caller,
  settings: HydrationSettings,
): Promise<HydrationSettings> {
  const savedAt = Math.min(now(), settings.savedAt ? Date.parse(settings.savedAt) : Infinity);
  return db.write(async tx => {
    const { model, transaction } = tx;
    await lockUser(tx, userId);
    const stored = await model(HYDRATION_SETTINGS).findByPk(userId, { transaction });
    if (!stored || stored.savedAt <= savedAt) {
      await model(HYDRATION_SETTINGS).upsert(
        { ...settings, userId, enabled: flag(settings.enabled), savedAt },
        { transaction },
      );
    }
    return readHydrationSettings(tx, userId);
  });
}

function presentWaterLog({
  id,
  userId,
  amountMl,
  loggedAt,
  dayDate,
}: NewRow<WaterLogRow>): WaterLog {
  return { id, userId, amountMl, loggedAt: isoOf(loggedAt), dayDate };
}

export async function waterLogsOn(
  db: Reader,
  userId: string,
  dayDate: string,
): Promise<WaterLog[]> {
  const rows = await db.select(
    WATER_LOGS,
    sql`FROM water_logs WHERE userId = ${userId} AND dayDate = ${dayDate}`,
  );
  return rows.map(presentWaterLog);
}

export async function listWaterLogs(
  db: Reader,
  caller: Caller,
  query: PageQuery & { from?: string; to?: string },
): Promise<Page<WaterLog>> {
  const { from = '0000-01-01', to = '9999-12-31' } = query;
  const rows = await db.select(
    WATER_LOGS,
    sql`FROM water_logs
    WHERE userId = ${caller.id} AND dayDate BETWEEN ${from} AND ${to} AND seq > ${seqAbove(query)}
    ORDER BY seq LIMIT ${query.limit + 1}`,
  );
  return presentSeqPage(rows, query, presentWaterLog);
}

export async function replayWaterLog(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<WaterLog | undefined> {
  const stored = await db.first(WATER_LOGS, sql`FROM water_logs WHERE id = ${id}`);
  if (!stored) {
    return undefined;
  }
  requireOwnId(stored.userId, caller.id);
  return presentWaterLog(stored);
}

export function logWater(
  { db }: Context,
  caller: Caller,
  { id = randomUUID(), amountMl, loggedAt, dayDate }: z.output<typeof waterLogInput>,
): Promise<Created<WaterLog>> {
  return db.write(async tx => {
    await lockUser(tx, caller.id);
    return createOnce(await replayWaterLog(tx, caller, id), async () => {
      const row = { id, userId: caller.id, amountMl, loggedAt: Date.parse(loggedAt), dayDate };
      await tx.insert(WATER_LOGS, row);
      return presentWaterLog(row);
    });
  });
}
