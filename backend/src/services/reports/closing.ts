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

/** A moderator kept the post as it was. Once it is edited, those who reported it may do so again. */
export async function allowReportsAgain(tx: Writer, postId: string): Promise<void> {
  await tx.execute(
    sql`DELETE FROM reports WHERE targetId = ${postId} AND targetType = 'post' AND state = 'resolved'`,
  );
}
