import { randomUUID } from 'node:crypto';
import {
  fieldRefusal,
  Refusal,
  type Page,
  type PageQuery,
  type Tombstone,
  type WaterLog,
  type waterLogInput,
} from '@wlc/domain';
import type { z } from 'zod';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { NewRow } from '../../database/table.ts';
import { WATER_LOGS, type WaterLogRow } from '../../models/WaterLog.ts';
import type { Caller } from '../../requests/caller.ts';
import { presentSeqPage, seqAbove } from '../../requests/paging.ts';
import { createOnce, requireOwnId, tombstone, type Created } from '../../requests/replay.ts';
import { isoOf } from '../../time/instants.ts';
import { lockUser } from '../lookups/users.ts';

// Home holds all of a date's cups, and looks through those taken back as well.
const CUPS_PER_DATE = 500;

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
    sql`FROM water_logs WHERE userId = ${userId} AND dayDate = ${dayDate} AND deletedAt IS NULL`,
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
      AND deletedAt IS NULL
    ORDER BY seq LIMIT ${query.limit + 1}`,
  );
  return presentSeqPage(rows, query, presentWaterLog);
}

export async function replayWaterLog(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<WaterLog | Tombstone | undefined> {
  const stored = await db.first(WATER_LOGS, sql`FROM water_logs WHERE id = ${id}`);
  if (!stored) {
    return undefined;
  }
  requireOwnId(stored.userId, caller.id);
  return stored.deletedAt === null ? presentWaterLog(stored) : tombstone(id);
}

export function logWater(
  { db }: Context,
  caller: Caller,
  { id = randomUUID(), amountMl, loggedAt, dayDate }: z.output<typeof waterLogInput>,
): Promise<Created<WaterLog | Tombstone>> {
  return db.write(async tx => {
    await lockUser(tx, caller.id);
    return createOnce(await replayWaterLog(tx, caller, id), async () => {
      const lastAllowed = await tx.pluck(
        WATER_LOGS,
        'seq',
        sql`FROM water_logs WHERE userId = ${caller.id} AND dayDate = ${dayDate}
        LIMIT 1 OFFSET ${CUPS_PER_DATE - 1}`,
      );
      if (lastAllowed.length > 0) {
        throw fieldRefusal('invalid', 'dayDate', `A day can hold at most ${CUPS_PER_DATE} cups.`);
      }
      const row = {
        id,
        userId: caller.id,
        amountMl,
        loggedAt: Date.parse(loggedAt),
        dayDate,
        deletedAt: null,
      };
      await tx.insert(WATER_LOGS, row);
      return presentWaterLog(row);
    });
  });
}

export function deleteWaterLog({ db, now }: Context, caller: Caller, id: string): Promise<void> {
  return db.write(async tx => {
    const matched = await tx.execute(sql`
      UPDATE water_logs SET amountMl = 0, deletedAt = ${now()} WHERE id = ${id} AND userId = ${caller.id}`);
    if (matched === 0) {
      throw new Refusal('not_found');
    }
  });
}
