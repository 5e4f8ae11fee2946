import type { Context } from '../../context/context.ts';
import { sql } from '../../database/sql.ts';
import type { Caller } from '../../requests/caller.ts';
import { confirmPassword } from '../accounts/passwordChanges.ts';
import { endSignIns } from '../accounts/signIns.ts';
import { lockUser } from '../lookups/users.ts';
import { eraseChallengeHistory, lockChallengesOf, withdrawFromChallenges } from './challenges.ts';
import { withdrawFromCommunity } from './community.ts';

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
