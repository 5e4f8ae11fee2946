import type { ReportTargetType } from '@wlc/domain';
import type { Writer } from '../../database/database.ts';
import { sql, type Sql } from '../../database/sql.ts';

/** `targetIds` is a bracketed list or subquery. */
export async function resolveReportsOn(
  tx: Writer,
  targetType: ReportTargetType,
  targetIds: Sql,
): Promise<void> {
  await tx.execute(sql`
    UPDATE reports SET state = 'resolved'
    WHERE targetId IN ${targetIds} AND targetType = ${targetType} AND state = 'open'`);
}
