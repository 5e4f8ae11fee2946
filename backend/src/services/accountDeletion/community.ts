import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { throughIndex } from '../../database/indexHints.ts';
import { lockRows } from '../../database/locks.ts';
import { list, sql } from '../../database/sql.ts';
import { ROWS_PER_STEP, writeInSteps } from '../../database/steps.ts';
import { TOPIC_GROUPS } from '../../models/Group.ts';
import { GROUP_MEMBERS } from '../../models/GroupMember.ts';
import { deleteBlocksOf } from '../accounts/blocks.ts';
import { blankCommentsOf, blankPostsOf, clearPostsOf, deleteLikesOf } from '../groups/clearing.ts';
import { deleteCopiesOf, deleteReportsBy } from '../reports/erasing.ts';

async function leaveSomeGroups(tx: Writer, userId: string): Promise<boolean> {
  const theirs = sql`FROM group_members ${throughIndex('PRIMARY')} WHERE userId = ${userId}`;
  const listed = await tx.pluck(GROUP_MEMBERS, 'groupId', sql`${theirs} LIMIT ${ROWS_PER_STEP}`);
  await lockRows(tx, TOPIC_GROUPS, listed);
  // Another node may have done this step while the locks were awaited.
  const ids = await tx.pluck(
    GROUP_MEMBERS,
    'groupId',
    sql`${theirs} AND groupId IN ${list(listed)}`,
  );
  await tx.execute(
    sql`UPDATE topic_groups SET memberCount = memberCount - 1 WHERE id IN ${list(ids)}`,
  );
  await tx.execute(
    sql`DELETE FROM group_members WHERE userId = ${userId} AND groupId IN ${list(ids)}`,
  );
  return listed.length === ROWS_PER_STEP;
}

/** Takes a deleted account out of groups, posts, reports and blocks. */
export async function withdrawFromCommunity(context: Context, userId: string): Promise<void> {
  const steps: ((tx: Writer) => Promise<boolean>)[] = [
    tx => leaveSomeGroups(tx, userId),
    tx => deleteReportsBy(tx, userId),
    tx => blankPostsOf(context, tx, userId),
    tx => blankCommentsOf(context, tx, userId),
    tx => deleteLikesOf(tx, userId),
    tx => clearPostsOf(context, tx, userId),
    tx => deleteCopiesOf(tx, userId),
    tx => deleteBlocksOf(tx, userId),
  ];
  for (const step of steps) {
    await writeInSteps(context.db, step);
  }
  await context.db.write(tx => tx.execute(sql`DELETE FROM suspensions WHERE userId = ${userId}`));
}
