import { REPORTS_TO_HIDE_A_POST } from '@wlc/domain';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';

/** A post is hidden for as long as enough people's reports on it are open. */
export async function refreshHiding(tx: Writer, postId: string): Promise<void> {
  await tx.execute(sql`
    UPDATE posts SET hidden = (
      SELECT COUNT(*) >= ${REPORTS_TO_HIDE_A_POST} FROM reports
      WHERE targetId = ${postId} AND targetType = 'post' AND state = 'open')
    WHERE id = ${postId}`);
}
