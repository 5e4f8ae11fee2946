import { Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { finishOrLeaveToUpkeep } from '../../context/finishing.ts';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { isClosed, REPORTS, type ReportRow } from '../../models/Report.ts';
import type { Caller } from '../../requests/caller.ts';
import { clearDeletedPost } from '../groups/clearing.ts';
import { requireModerator } from '../permissions/permissions.ts';
import { resolveReportsOn } from '../reports/closing.ts';
import { refreshReportedItem } from '../reports/counting.ts';
import { lockSubjects } from '../reports/locks.ts';
import { TARGETS } from './targets.ts';

type Action = 'keep' | 'remove';

async function findReport(db: Reader, id: string): Promise<ReportRow> {
  const report = await db.first(REPORTS, sql`FROM reports WHERE id = ${id}`);
  if (!report) {
    throw new Refusal('not_found', 'This report is no longer open.');
  }
  return report;
}

/** Repeating a resolution succeeds. Contradicting one is refused, since nothing would change. */
function requireResolvedAs(
  action: Action,
  { targetType, state }: ReportRow,
  exists: boolean,
): void {
  const { noun } = TARGETS[targetType];
  const isKept = exists && state !== 'upheld';
  if (isKept !== (action === 'keep')) {
    throw new Refusal(
      'already_resolved',
      exists
        ? `A moderator has already ${isKept ? 'kept' : 'cleared'} this ${noun}.`
        : `This ${noun} has already been deleted.`,
    );
  }
}

export async function resolveReport(
  context: Context,
  caller: Caller,
  id: string,
  action: Action,
): Promise<void> {
  requireModerator(caller);
  const subject = await findReport(context.db, id);
  const { targetType, targetId } = subject;
  const target = TARGETS[targetType];
  await context.db.write(async tx => {
    await lockSubjects(tx, [subject]);
    const report = await findReport(tx, id);
    const exists = (await target.read(tx, targetId)) !== undefined;
    if (isClosed(report) || !exists) {
      return requireResolvedAs(action, report, exists);
    }
    await resolveReportsOn(
      tx,
      targetType,
      [{ id: targetId }],
      action === 'keep' ? 'resolved' : 'upheld',
    );
    await (action === 'keep'
      ? refreshReportedItem(tx, subject)
      : target.remove(context, tx, targetId));
  });
  if (targetType === 'post' && action === 'remove') {
    await finishOrLeaveToUpkeep(context, 'clearing a post', () =>
      clearDeletedPost(context, targetId),
    );
  }
}
