import { randomUUID } from 'node:crypto';
import {
  Refusal,
  type OpenReport,
  type Page,
  type PageQuery,
  type Report,
  type reportInput,
} from '@wlc/domain';
import type { z } from 'zod';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { NewRow } from '../../database/table.ts';
import { REPORTS, type ReportRow } from '../../models/Report.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, seqAbove } from '../../requests/paging.ts';
import { createOnce, requireOwnId, type Created } from '../../requests/replay.ts';
import { isoOf } from '../../time/instants.ts';
import { lockUser } from '../lookups/users.ts';
import { requireModerator } from '../permissions/permissions.ts';
import { resolveReportsOn } from '../reports/closing.ts';
import { refreshHiding } from '../reports/hiding.ts';
import { TARGETS } from './targets.ts';

function presentReport({
  id,
  targetType,
  targetId,
  reporterId,
  reason,
  state,
  createdAt,
}: NewRow<ReportRow>): Report {
  return { id, targetType, targetId, reporterId, reason, state, createdAt: isoOf(createdAt) };
}

export async function replayReport(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<Report | undefined> {
  const stored = await db.first(REPORTS, sql`FROM reports WHERE id = ${id}`);
  if (!stored) {
    return undefined;
  }
  requireOwnId(stored.reporterId, caller.id);
  return presentReport(stored);
}

/** One report a person for each item, so that the same three cannot hide a kept post again. */
export function createReport(
  { db, now }: Context,
  caller: Caller,
  { id = randomUUID(), targetType, targetId, reason }: z.output<typeof reportInput>,
): Promise<Created<Report>> {
  const target = TARGETS[targetType];
  const subject = { targetType, targetId, reporterId: caller.id };
  return db.write(async tx => {
    const { model, transaction } = tx;
    await target.lock(tx, targetId);
    await lockUser(tx, caller.id);
    const repeated = await model(REPORTS).findOne({ where: subject, transaction });
    if (repeated?.state === 'resolved' && repeated.id !== id) {
      // An item that was removed is refused as not found.
      await target.authorSeenBy(tx, caller, targetId);
      throw new Refusal('already_reported');
    }
    if (repeated && repeated.id !== id && reason !== '') {
      await model(REPORTS).update({ reason }, { where: { id: repeated.id }, transaction });
    }
    return createOnce(await replayReport(tx, caller, repeated?.id ?? id), async () => {
      if ((await target.authorSeenBy(tx, caller, targetId)) === caller.id) {
        throw new Refusal('forbidden', 'You cannot report what you wrote. Delete it instead.');
      }
      const row = { ...subject, id, reason, state: 'open' as const, createdAt: now() };
      await model(REPORTS).create(row, { transaction });
      if (targetType === 'post') {
        await refreshHiding(tx, targetId);
      }
      return presentReport(row);
    });
  });
}

async function withTarget(db: Reader, report: ReportRow): Promise<OpenReport[]> {
  const target = await TARGETS[report.targetType].present(db, report.targetId);
  return target ? [{ ...presentReport(report), target }] : [];
}

export async function listOpenReports(
  db: Reader,
  caller: Caller,
  query: PageQuery,
): Promise<Page<OpenReport>> {
  requireModerator(caller);
  const rows = await db.select(
    REPORTS,
    sql`FROM reports WHERE state = 'open' AND seq > ${seqAbove(query)} ORDER BY seq LIMIT ${query.limit + 1}`,
  );
  const { items, nextCursor } = cutPage(rows, query, row => row.seq);
  return {
    items: (await Promise.all(items.map(report => withTarget(db, report)))).flat(),
    nextCursor,
  };
}

/** Repeating a resolution succeeds. Contradicting one is refused, since nothing would change. */
async function requireResolvedAs(
  db: Reader,
  { targetType, targetId }: ReportRow,
  action: 'keep' | 'remove',
): Promise<void> {
  const isKept = await db.exists(
    sql`FROM ${TARGETS[targetType].table} WHERE id = ${targetId} AND deletedAt IS NULL`,
  );
  if (isKept !== (action === 'keep')) {
    throw new Refusal(
      'already_resolved',
      isKept
        ? `A moderator has already kept this ${targetType}.`
        : `This ${targetType} has already been deleted.`,
    );
  }
}

export function resolveReport(
  context: Context,
  caller: Caller,
  id: string,
  action: 'keep' | 'remove',
): Promise<void> {
  requireModerator(caller);
  return context.db.write(async tx => {
    const report = await tx.model(REPORTS).findOne({ where: { id }, transaction: tx.transaction });
    if (!report) {
      throw new Refusal('not_found', 'This report is no longer open.');
    }
    const { targetType, targetId } = report;
    await TARGETS[targetType].lock(tx, targetId);
    if (!(await tx.exists(sql`FROM reports WHERE id = ${id} AND state = 'open'`))) {
      return requireResolvedAs(tx, report, action);
    }
    await resolveReportsOn(tx, targetType, [{ id: targetId }]);
    if (action === 'remove') {
      await TARGETS[targetType].remove(context, tx, sql`id = ${targetId}`);
    } else if (targetType === 'post') {
      await refreshHiding(tx, targetId);
    }
  });
}
