import { randomUUID } from 'node:crypto';
import {
  OPEN_REPORTS_PER_ITEM,
  Refusal,
  REPORTS_PER_DAY,
  type Report,
  type reportInput,
} from '@wlc/domain';
import type { z } from 'zod';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { NewRow } from '../../database/table.ts';
import { RECENT_REPORTS } from '../../models/RecentReport.ts';
import { isClosed, REPORTS, type ReportRow, type ReportSubject } from '../../models/Report.ts';
import { RateRefusal } from '../../rateLimits/rateLimits.ts';
import type { Caller } from '../../requests/caller.ts';
import { requireOwnId, type Created } from '../../requests/replay.ts';
import { isoOf } from '../../time/instants.ts';
import { isSuspended } from '../lookups/suspensions.ts';
import { lockUser } from '../lookups/users.ts';
import { keepCopy } from '../reports/copies.ts';
import { isAbout, refreshReportedItem } from '../reports/counting.ts';
import { lockSubjects } from '../reports/locks.ts';
import { goneRefusal, TARGETS, type Item } from './targets.ts';

const DAY_MS = 24 * 60 * 60_000;

export function presentReport(row: NewRow<ReportRow>): Report {
  const { id, targetType, targetId, reporterId, reason } = row;
  const state = isClosed(row) ? 'resolved' : 'open';
  return { id, targetType, targetId, reporterId, reason, state, createdAt: isoOf(row.createdAt) };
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

/** Counts over any 24 hours, under the reporter's lock. */
async function countAgainstLimit(tx: Writer, reporterId: string, now: number): Promise<void> {
  const theirs = sql`FROM recent_reports WHERE reporterId = ${reporterId}`;
  await tx.execute(sql`DELETE ${theirs} AND createdAt <= ${now - DAY_MS}`);
  const recent = await tx.pluck(RECENT_REPORTS, 'createdAt', theirs);
  if (recent.length >= REPORTS_PER_DAY) {
    throw new RateRefusal(`${REPORTS_PER_DAY} reports a day`, Math.min(...recent) + DAY_MS - now);
  }
  await tx.insert(RECENT_REPORTS, { reporterId, createdAt: now });
}

async function readItem(db: Reader, { targetType, targetId }: ReportSubject): Promise<Item> {
  const item = await TARGETS[targetType].read(db, targetId);
  if (!item) {
    throw goneRefusal(targetType);
  }
  return item;
}

/** A second report of an item adds to the first. It counts only if it has an edit to show. */
async function addToReport(
  tx: Writer,
  report: ReportRow,
  reason: string,
  now: number,
): Promise<Report> {
  const item = await readItem(tx, report);
  if (isClosed(report)) {
    throw report.state === 'upheld'
      ? new Refusal(
          'already_reported',
          'You have reported this before, and a moderator dealt with it.',
        )
      : new Refusal('already_reported');
  }
  if (await keepCopy(tx, report, item)) {
    await countAgainstLimit(tx, report.reporterId, now);
  }
  const changed = { ...report, reason: reason || report.reason };
  await tx.execute(sql`UPDATE reports SET reason = ${changed.reason} WHERE seq = ${report.seq}`);
  return presentReport(changed);
}

/** One report a person for each item, so that the same three cannot hide a kept post again. */
export function createReport(
  { db, now }: Context,
  caller: Caller,
  { id = randomUUID(), targetType, targetId, reason }: z.output<typeof reportInput>,
): Promise<Created<Report>> {
  const subject = { targetType, targetId };
  return db.write(async tx => {
    // A profile and its reporter are rows of one table, so they are locked together.
    await lockSubjects(tx, [subject, { targetType: 'user', targetId: caller.id }]);
    await lockUser(tx, caller.id);
    if (await isSuspended(tx, caller.id)) {
      throw new Refusal('unauthorized');
    }
    const replayed = await replayReport(tx, caller, id);
    if (replayed) {
      return { record: replayed, isNew: false };
    }
    const earlier = await tx.first(
      REPORTS,
      sql`FROM reports WHERE ${isAbout(subject)} AND reporterId = ${caller.id}`,
    );
    if (earlier) {
      return { record: await addToReport(tx, earlier, reason, now()), isNew: false };
    }
    await TARGETS[targetType].requireAccess(tx, caller, targetId);
    const item = await readItem(tx, subject);
    if (item.authorId === caller.id) {
      throw new Refusal('forbidden', `You cannot report your own ${TARGETS[targetType].noun}.`);
    }
    if (
      await tx.exists(
        sql`FROM reported_items WHERE ${isAbout(subject)} AND total >= ${OPEN_REPORTS_PER_ITEM}`,
      )
    ) {
      throw new Refusal(
        'already_reported',
        `Thank you. ${OPEN_REPORTS_PER_ITEM} people have reported this already, and a moderator will look at it.`,
      );
    }
    const row = {
      ...subject,
      id,
      reporterId: caller.id,
      reason,
      state: 'open' as const,
      createdAt: now(),
    };
    await countAgainstLimit(tx, caller.id, row.createdAt);
    await tx.insert(REPORTS, row);
    await keepCopy(tx, subject, item);
    await refreshReportedItem(tx, subject);
    return { record: presentReport(row), isNew: true };
  });
}
