import type { Context } from '../../context/context.ts';
import { sql } from '../../database/sql.ts';
import { writeInSteps } from '../../database/steps.ts';
import { REPORTS } from '../../models/Report.ts';
import { SUSPENSIONS } from '../../models/Suspension.ts';
import { clearDeletedGroupsAndPosts } from '../groups/clearing.ts';
import { pauseOrResumeReportsBy } from '../reports/pausing.ts';

/** For upkeep: takes up each suspension, lifting and deletion that a crash cut short. */
export async function finishModeration(context: Context): Promise<void> {
  const { db } = context;
  const suspended = await db.pluck(
    SUSPENSIONS,
    'userId',
    sql`FROM suspensions s
    WHERE EXISTS (SELECT 1 FROM reports r WHERE r.state = 'open' AND r.reporterId = s.userId)`,
  );
  const lifted = await db.pluck(
    REPORTS,
    'reporterId',
    sql`FROM (SELECT DISTINCT reporterId FROM reports WHERE state = 'paused') r
    WHERE NOT EXISTS (SELECT 1 FROM suspensions s WHERE s.userId = r.reporterId)`,
  );
  for (const userId of [...suspended, ...lifted]) {
    await writeInSteps(db, tx => pauseOrResumeReportsBy(tx, userId));
  }
  await clearDeletedGroupsAndPosts(context);
}
