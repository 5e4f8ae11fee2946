import { REPORTS_TO_HIDE_A_POST } from '@wlc/domain';
import { BIGINT, flag, INTEGER, nullable } from '../../database/columns.ts';
import type { Writer } from '../../database/database.ts';
import { computed } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';
import type { ReportSubject } from '../../models/Report.ts';
import { REPORTED_ITEMS } from '../../models/ReportedItem.ts';

const OPEN_REPORTS = computed('total', INTEGER, sql`COUNT(*)`).and(
  computed('firstReportSeq', nullable(BIGINT), sql`MIN(seq)`),
);

/** Matches an item's rows in `reports`, `reported_items` or `reported_copies`. */
export function isAbout({ targetType, targetId }: ReportSubject): Sql {
  return sql`targetId = ${targetId} AND targetType = ${targetType}`;
}

/**
 * Counts a locked item's open reports, for the moderators' list. A post is hidden for as long as
 * it has enough of them.
 */
export async function refreshReportedItem(tx: Writer, subject: ReportSubject): Promise<void> {
  const { targetType, targetId } = subject;
  const { total = 0, firstReportSeq = null } =
    (await tx.first(
      OPEN_REPORTS,
      sql`FROM reports WHERE ${isAbout(subject)} AND state = 'open'`,
    )) ?? {};
  await tx.execute(sql`DELETE FROM reported_items WHERE ${isAbout(subject)}`);
  if (firstReportSeq !== null) {
    await tx.insert(REPORTED_ITEMS, { targetType, targetId, firstReportSeq, total });
  }
  if (targetType === 'post') {
    await tx.execute(
      sql`UPDATE posts SET hidden = ${flag(total >= REPORTS_TO_HIDE_A_POST)} WHERE id = ${targetId}`,
    );
  }
}
