import type { Context } from '../../context/context.ts';
import { finishOrLeaveToUpkeep } from '../../context/finishing.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { CREDENTIALS } from '../../models/Credential.ts';
import { USERS } from '../../models/User.ts';
import type { Caller } from '../../requests/caller.ts';
import { confirmPassword } from '../accounts/passwordChanges.ts';
import { endSignIns } from '../accounts/signIns.ts';
import { indexName } from '../lookups/nameKeys.ts';
import { lockUser } from '../lookups/users.ts';
import { deletePendingEntriesOf, giveUpChallengesOf, vacateSeatsOf } from './challenges.ts';
import { withdrawFromCommunity } from './community.ts';
import { eraseAccount } from './erasure.ts';
import { blankMessagesOf } from './messages.ts';
import { discardPhotosOf } from './photos.ts';

/** From this commit on, reads hide all that is the person's, and `lockUser` lets them add nothing. */
async function closeAccount(context: Context, tx: Writer, userId: string): Promise<void> {
  const { model, transaction } = tx;
  const { authId } = await lockUser(tx, userId);
  await endSignIns(context, tx, { userId });
  await model(CREDENTIALS).destroy({ where: { authId }, transaction });
  await indexName(tx, userId, null);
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
}

/** Takes a closed account out of everything that others count or wait for. Safe to repeat. */
async function withdrawAccount(context: Context, userId: string): Promise<void> {
  await vacateSeatsOf(context, userId);
  await blankMessagesOf(context, userId);
  await deletePendingEntriesOf(context.db, userId);
  await giveUpChallengesOf(context, userId);
  await withdrawFromCommunity(context, userId);
  await discardPhotosOf(context.db, userId);
}

/** Takes away all that others could see. `eraseDeletedAccounts` does the rest. */
export async function deleteConfirmedAccount(context: Context, userId: string): Promise<void> {
  await context.db.write(tx => closeAccount(context, tx, userId));
  await finishOrLeaveToUpkeep(context, 'withdrawing a deleted account', () =>
    withdrawAccount(context, userId),
  );
}

export async function deleteAccount(
  context: Context,
  caller: Caller,
  password: string,
  address: string,
): Promise<void> {
  await confirmPassword(context, caller, { password, field: 'password', address });
  await deleteConfirmedAccount(context, caller.id);
}

/** A phone wipes its outbox when this is true, so it is false for an id never known here. */
export function wasDeleted({ db }: Context, id: string): Promise<boolean> {
  return db.exists(sql`FROM users WHERE id = ${id} AND deletionRequestedAt IS NOT NULL`);
}

/** Also finishes any withdrawal that was cut short. An account that fails holds up no other. */
export async function eraseDeletedAccounts(context: Context): Promise<void> {
  const deleted = await context.db.pluck(
    USERS,
    'id',
    sql`FROM users WHERE erasedAt IS NULL AND deletionRequestedAt IS NOT NULL`,
  );
  const failures: unknown[] = [];
  for (const userId of deleted) {
    await withdrawAccount(context, userId)
      .then(() => eraseAccount(context, userId))
      .catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}
