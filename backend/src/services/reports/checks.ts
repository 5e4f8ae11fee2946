import { REPORTS_TO_HIDE_A_POST } from '@wlc/domain';
import { sql, type Sql } from '../../database/sql.ts';
import { CLOSED_STATES } from '../../models/Report.ts';

/** For `wlc check`. Each statement selects the ids of the rows that are wrong. */
export const REPORT_CHECKS: Record<string, Sql> = {
  'report count of item': sql`SELECT targetId AS id FROM (
      SELECT targetId, targetType, firstReportSeq, total FROM reported_items
      UNION ALL SELECT targetId, targetType, MIN(seq), -COUNT(*) FROM reports WHERE state = 'open'
      GROUP BY targetId, targetType) sides
    GROUP BY targetId, targetType, firstReportSeq HAVING SUM(total) <> 0`,
  'hiding of post': sql`SELECT id FROM posts p WHERE deletedAt IS NULL AND hidden <> EXISTS (
    SELECT 1 FROM reported_items
    WHERE targetId = p.id AND targetType = 'post' AND total >= ${REPORTS_TO_HIDE_A_POST})`,
  'kept copy of item': sql`SELECT targetId AS id FROM reported_copies c WHERE NOT EXISTS (
    SELECT 1 FROM reports r
    WHERE r.targetId = c.targetId AND r.targetType = c.targetType AND r.state NOT IN ${CLOSED_STATES})`,
};
