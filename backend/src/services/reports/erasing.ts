import type { Writer } from '../../database/database.ts';
import { list, sql } from '../../database/sql.ts';
import { CLOSED_STATES, REPORTS } from '../../models/Report.ts';
import { REPORTED_COPIES } from '../../models/ReportedCopy.ts';
import { resolveReportsOn } from './closing.ts';
import { deleteCopies } from './copies.ts';
import { isAbout, refreshReportedItem } from './counting.ts';
import { lockSubjects } from './locks.ts';
import { REPORTS_PER_STEP } from './pausing.ts';

// Each function is one step of deleting an account, and resolves to whether there is more to do.

export async function deleteReportsBy(tx: Writer, reporterId: string): Promise<boolean> {
  const reports = await tx.select(
    REPORTS.pick('seq', 'targetType', 'targetId'),
    sql`FROM reports WHERE reporterId = ${reporterId} LIMIT ${REPORTS_PER_STEP}`,
  );
  await lockSubjects(tx, reports);
  for (const report of reports) {
    await tx.execute(sql`DELETE FROM reports WHERE seq = ${report.seq}`);
    await refreshReportedItem(tx, report);
    if (
      !(await tx.exists(
        sql`FROM reports WHERE ${isAbout(report)} AND state NOT IN ${CLOSED_STATES}`,
      ))
    ) {
      await deleteCopies(tx, isAbout(report));
    }
  }
  await tx.execute(sql`DELETE FROM recent_reports WHERE reporterId = ${reporterId}`);
  return reports.length > 0;
}

/** Drops the copies kept of what the user wrote, and closes the reports on their profile. */
export async function deleteCopiesOf(tx: Writer, authorId: string): Promise<boolean> {
  await lockSubjects(tx, [{ targetType: 'user', targetId: authorId }]);
  await resolveReportsOn(tx, 'user', [{ id: authorId }]);
  const copies = await tx.pluck(
    REPORTED_COPIES,
    'seq',
    sql`FROM reported_copies WHERE authorId = ${authorId} LIMIT ${REPORTS_PER_STEP}`,
  );
  await deleteCopies(tx, sql`seq IN ${list(copies)}`);
  return copies.length > 0;
}
