import type { Context } from '../../context/context.ts';
import { sql } from '../../database/sql.ts';
import { COMMENTS } from '../../models/Comment.ts';
import { CREDENTIALS } from '../../models/Credential.ts';
import { HYDRATION_SETTINGS } from '../../models/HydrationSettings.ts';
import { MEDIA } from '../../models/Media.ts';
import { USERS } from '../../models/User.ts';
import { USER_BADGES } from '../../models/UserBadge.ts';
import { WATER_LOGS } from '../../models/WaterLog.ts';
import type { Caller } from '../../requests/caller.ts';
import { confirmPassword } from '../accounts/passwordChanges.ts';
import { endSignIns } from '../accounts/signIns.ts';
import { lockUser } from '../lookups/users.ts';
import { eraseChallengeHistory, lockChallengesOf, withdrawFromChallenges } from './challenges.ts';
import { lockCommunityOf, withdrawFromCommunity } from './community.ts';

export async function deleteAccount(
  context: Context,
  caller: Caller,
  password: string,
  address: string,
): Promise<void> {
  await confirmPassword(context, caller, { password, field: 'password', address });
  await deleteConfirmedAccount(context, caller.id);
}

/** Takes away at once all that others could see. `eraseDeletedAccounts` does the rest. */
export async function deleteConfirmedAccount(context: Context, userId: string): Promise<void> {
  await context.db.write(async tx => {
    const { model, transaction } = tx;
    await lockChallengesOf(tx, userId);
    await lockCommunityOf(tx, userId);
    const { authId } = await lockUser(tx, userId);
    await endSignIns(context, tx, { userId });
    // The lists are read again, because the user could add to them until their own row was locked.
    await withdrawFromChallenges(context, tx, userId, await lockChallengesOf(tx, userId));
    await withdrawFromCommunity(context, tx, userId, await lockCommunityOf(tx, userId));
    await model(MEDIA).update(
      { purpose: 'discarded' },
      { where: { ownerId: userId }, transaction },
    );
    await model(CREDENTIALS).destroy({ where: { authId }, transaction });
    await model(USERS).update(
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

/** A phone wipes its outbox when this is true, so it is false for an id never known here. */
export function wasDeleted({ db }: Context, id: string): Promise<boolean> {
  return db.exists(sql`FROM users WHERE id = ${id} AND deletionRequestedAt IS NOT NULL`);
}

/** Erases each account in its own transaction, so that other writes get their turn. */
export async function eraseDeletedAccounts({ db, now }: Context): Promise<void> {
  const deleted = await db.pluck(
    USERS,
    'id',
    sql`FROM users WHERE erasedAt IS NULL AND deletionRequestedAt IS NOT NULL`,
  );
  for (const userId of deleted) {
    await db.write(async tx => {
      const { model, transaction } = tx;
      await eraseChallengeHistory(tx, userId);
      await model(COMMENTS).destroy({ where: { authorId: userId }, transaction });
      await model(USER_BADGES).destroy({ where: { userId }, transaction });
      await model(WATER_LOGS).destroy({ where: { userId }, transaction });
      await model(HYDRATION_SETTINGS).destroy({ where: { userId }, transaction });
      await model(USERS).update(
        { points: 0, erasedAt: now() },
        { where: { id: userId }, transaction },
      );
    });
  }
}
