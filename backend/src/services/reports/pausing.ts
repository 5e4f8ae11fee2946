import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { ROWS_PER_STEP } from '../../database/steps.ts';
import { REPORTS } from '../../models/Report.ts';
import { isSuspended } from '../lookups/suspensions.ts';
import { refreshReportedItem } from './counting.ts';
import { lockSubjects } from './locks.ts';

export const REPORTS_PER_STEP = Math.ceil(ROWS_PER_STEP / 5);

/**
 * One step of pausing a suspended person's open reports, or of opening them again. Each step asks
 * which is due, so a suspension and its lifting may overlap.
 */
export async function pauseOrResumeReportsBy(tx: Writer, reporterId: string): Promise<boolean> {
  const [from, to] = (await isSuspended(tx, reporterId)) ? ['open', 'paused'] : ['paused', 'open'];
  const reports = await tx.select(
    REPORTS.pick('seq', 'targetType', 'targetId'),
    sql`FROM reports WHERE state = ${from} AND reporterId = ${reporterId} LIMIT ${REPORTS_PER_STEP}`,
  );
  await lockSubjects(tx, reports);
  for (const report of reports) {
    await tx.execute(
      sql`UPDATE reports SET state = ${to} WHERE seq = ${report.seq} AND state = ${from}`,
    );
    await refreshReportedItem(tx, report);
  }
  return reports.length > 0;
}
