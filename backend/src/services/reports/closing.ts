import type { ReportTargetType } from '@wlc/domain';
import { inBatches } from '../../database/batches.ts';
import type { Writer } from '../../database/database.ts';
import { list, sql } from '../../database/sql.ts';
import { CLOSED_STATES } from '../../models/Report.ts';
import { deleteCopies } from './copies.ts';

// Only an item kept again and again, each time against a crowd, has more.
const MOST_FORGOTTEN_PER_EDIT = 1000;

/** Closes the reports on these items, which must be locked, and drops the copies kept of them. */
export async function resolveReportsOn(
  tx: Writer,
  targetType: ReportTargetType,
  targets: { id: string }[],
  state: 'resolved' | 'upheld' = 'resolved',
): Promise<void> {
  for (const ids of inBatches(targets.map(({ id }) => id))) {
    const theirs = sql`targetId IN ${list(ids)} AND targetType = ${targetType}`;
    // `NOT IN` keeps the statement off the index of states, which holds every open report.
    const closed = await tx.execute(
      sql`UPDATE reports SET state = ${state} WHERE ${theirs} AND state NOT IN ${CLOSED_STATES}`,
    );
    if (closed > 0) {
      await tx.execute(sql`DELETE FROM reported_items WHERE ${theirs}`);
      await deleteCopies(tx, theirs);
    }
  }
}

/** A moderator judged the item as it was. Once it is edited, those who reported it may do so again. */
export async function allowReportsAgain(
  tx: Writer,
  targetType: ReportTargetType,
  targetId: string,
): Promise<void> {
  await tx.execute(sql`DELETE FROM reports
    WHERE targetId = ${targetId} AND targetType = ${targetType} AND state IN ${CLOSED_STATES}
    LIMIT ${MOST_FORGOTTEN_PER_EDIT}`);
}
