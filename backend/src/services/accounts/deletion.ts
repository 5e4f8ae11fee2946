import { executeForFound } from '../../database/batches.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import {
  eraseChallengeHistory,
  lockChallengesOf,
  withdrawFromChallenges,
} from '../challenges/departure.ts';
import { blankMessages } from '../chat/messages.ts';
import type { Caller, Context } from '../context.ts';
import { blankComments } from '../groups/comments.ts';
import { blankPosts } from '../groups/posts.ts';
import { refreshHiding } from '../reports/reports.ts';
import { confirmPassword } from './passwordChanges.ts';
import { endSignIns } from './signIns.ts';
import { lockUser } from './users.ts';

async function withdrawFromCommunity(context: Context, tx: Writer, userId: string): Promise<void> {
  await blankMessages(context, tx, sql`senderId = ${userId}`);
  await blankPosts(context, tx, sql`authorId = ${userId}`);
  await blankComments(context, tx, sql`authorId = ${userId}`);
  const reported = await tx.select<{ targetId: string }>(sql`
    SELECT targetId FROM reports WHERE reporterId = ${userId} AND targetType = 'post' AND state = 'open'`);
  await executeForFound(
    tx,
    sql`SELECT postId FROM post_likes WHERE userId = ${userId}`,
    ids => sql`UPDATE posts SET likeCount = likeCount - 1 WHERE id IN ${ids} AND deletedAt IS NULL`,
  );
  await executeForFound(
    tx,
    sql`SELECT groupId FROM group_members WHERE userId = ${userId}`,
    ids => sql`UPDATE topic_groups SET memberCount = memberCount - 1 WHERE id IN ${ids}`,
  );
  await executeForFound(
    tx,
    sql`SELECT id FROM media WHERE ownerId = ${userId} AND purpose = 'cover'`,
    keys => sql`UPDATE topic_groups SET coverKey = NULL WHERE coverKey IN ${keys}`,
  );
  for (const statement of [
    sql`UPDATE messages SET senderId = NULL, changedAt = ${context.now()} WHERE senderId = ${userId}`,
    sql`DELETE FROM post_likes WHERE userId = ${userId}`,
    sql`DELETE FROM group_members WHERE userId = ${userId}`,
    sql`DELETE FROM reports WHERE reporterId = ${userId}`,
  ]) {
    await tx.execute(statement);
  }
  for (const { targetId } of reported) {
    await refreshHiding(tx, targetId);
  }
}

/** Takes away at once all that others could see. `eraseDeletedAccounts` does the rest. */
export async function deleteAccount(
  context: Context,
  caller: Caller,
  password: string,
  address: string,
): Promise<void> {
  const { authId } = await confirmPassword(context, caller, {
    password,
    field: 'password',
    address,
  });
  const userId = caller.id;
  await context.db.write(async tx => {
    const { models, transaction } = tx;
    await lockChallengesOf(tx, userId);
    await lockUser(tx, userId);
    await endSignIns(context, tx, { userId });
    await withdrawFromChallenges(context, tx, userId);
    await withdrawFromCommunity(context, tx, userId);
    await models.Media.update(
      { purpose: 'discarded' },
      { where: { ownerId: userId }, transaction },
    );
    await models.Credential.destroy({ where: { authId }, transaction });
    await models.User.update(
      {
        displayName: null,
        avatarKey: null,
        goal: null,
        role: 'member',
        deletionRequestedAt: context.now(),
      },
      { where: { id: userId }, transaction },
    );
  });
}

/** Phones wipe an outbox on this word, so an id that this database never knew is not deleted. */
export async function wasDeleted({ db }: Context, id: string): Promise<boolean> {
  return Boolean(
    await db.first(sql`SELECT 1 FROM users WHERE id = ${id} AND deletionRequestedAt IS NOT NULL`),
  );
}

/** One transaction an account, so that other writes get their turn. */
export async function eraseDeletedAccounts({ db, now }: Context): Promise<void> {
  const deleted = await db.select<{ id: string }>(
    sql`SELECT id FROM users WHERE erasedAt IS NULL AND deletionRequestedAt IS NOT NULL`,
  );
  for (const { id } of deleted) {
    await db.write(async tx => {
      await eraseChallengeHistory(tx, id);
      for (const statement of [
        sql`DELETE FROM comments WHERE authorId = ${id}`,
        sql`DELETE FROM user_badges WHERE userId = ${id}`,
        sql`DELETE FROM water_logs WHERE userId = ${id}`,
        sql`DELETE FROM hydration_settings WHERE userId = ${id}`,
        sql`UPDATE users SET points = 0, erasedAt = ${now()} WHERE id = ${id}`,
      ]) {
        await tx.execute(statement);
      }
    });
  }
}
