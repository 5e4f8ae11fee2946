import type { ReportTargetType } from '@wlc/domain';
import { executeForValues } from '../../database/batches.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';

export function resolveReportsOn(
  tx: Writer,
  targetType: ReportTargetType,
  targets: { id: string }[],
): Promise<void> {
  return executeForValues(
    tx,
    targets.map(({ id }) => id),
    ids => sql`
    UPDATE reports SET state = 'resolved'
    WHERE targetId IN ${ids} AND targetType = ${targetType} AND state = 'open'`,
  );
}
