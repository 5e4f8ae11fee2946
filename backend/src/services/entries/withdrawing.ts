import { mayErasePhoto, Refusal, withdrawalRefusal, type Tombstone } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { sql } from '../../database/sql.ts';
import { CHALLENGES, type ChallengeRow } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { WITHDRAWALS } from '../../models/Withdrawal.ts';
import type { Caller } from '../../requests/caller.ts';
import { tombstone } from '../../requests/replay.ts';
import { hasFinalResults, lockChallenge } from '../lookups/challenges.ts';
import { findReviewable, type ReviewableWithScore } from '../lookups/entries.ts';
import { lockUser } from '../lookups/users.ts';
import { discardPhotos } from '../media/attachments.ts';
import { dequeue } from '../reviewQueues/queues.ts';
import { awardFor, takeBackPoints } from '../scores/awards.ts';

const NO_SUCH_ENTRY = 'This entry was not found.';

/** What a create answers when its id has been withdrawn. */
export async function replayWithdrawal(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<Tombstone | undefined> {
  const withdrawals = await db.select(WITHDRAWALS, sql`FROM withdrawals WHERE entryId = ${id}`);
  if (withdrawals.some(({ userId }) => userId === caller.id)) {
    return tombstone(id);
  }
  if (withdrawals.some(({ hadArrived }) => hadArrived === 1)) {
    throw new Refusal('id_taken');
  }
  return undefined;
}

async function lockOwnEntry(
  tx: Writer,
  caller: Caller,
  id: string,
): Promise<{ entry: ReviewableWithScore; challenge: ChallengeRow } | undefined> {
  const own = sql`FROM entries WHERE id = ${id} AND userId = ${caller.id}`;
  await lockRows(tx, CHALLENGES, await tx.pluck(ENTRIES, 'challengeId', own));
  await lockUser(tx, caller.id);
  // The entry may have arrived, or been decided, while the locks were awaited.
  const entry = await findReviewable(tx, id);
  const challenge = entry?.userId === caller.id && (await lockChallenge(tx, entry.challengeId));
  return entry && challenge ? { entry, challenge } : undefined;
}

/** Resolves to whether the entry was withdrawn before. If not, it may yet be on its way. */
async function turnAwayIfUnknown(tx: Writer, userId: string, entryId: string): Promise<boolean> {
  const earlier = await tx.first(
    WITHDRAWALS,
    sql`FROM withdrawals WHERE entryId = ${entryId} AND userId = ${userId}`,
  );
  if (!earlier && !(await tx.exists(sql`FROM entries WHERE id = ${entryId}`))) {
    await tx.insert(WITHDRAWALS, { entryId, userId, hadArrived: 0 });
  }
  return earlier?.hadArrived === 1;
}

export async function withdrawEntry(context: Context, caller: Caller, id: string): Promise<void> {
  const isWithdrawn = await context.db.write(async tx => {
    const owned = await lockOwnEntry(tx, caller, id);
    if (!owned) {
      return turnAwayIfUnknown(tx, caller.id, id);
    }
    const { entry, challenge } = owned;
    const refusal = withdrawalRefusal(entry.status, hasFinalResults(context, challenge));
    if (refusal) {
      throw refusal;
    }
    if (entry.status === 'pending') {
      await dequeue(tx, entry);
    }
    await discardPhotos(tx, [entry.photoKey]);
    await tx.execute(sql`DELETE FROM entries WHERE seq = ${entry.seq}`);
    await tx.insert(WITHDRAWALS, { entryId: id, userId: caller.id, hadArrived: 1 });
    if (entry.status === 'approved') {
      await takeBackPoints(tx, await awardFor(tx, challenge, entry));
    }
    return true;
  });
  if (!isWithdrawn) {
    throw new Refusal('not_found', NO_SUCH_ENTRY);
  }
}

export function eraseEntryPhoto(context: Context, caller: Caller, id: string): Promise<void> {
  return context.db.write(async tx => {
    const owned = await lockOwnEntry(tx, caller, id);
    if (!owned) {
      throw new Refusal('not_found', NO_SUCH_ENTRY);
    }
    const { seq, status, photoKey } = owned.entry;
    if (photoKey !== null && !mayErasePhoto(status, hasFinalResults(context, owned.challenge))) {
      throw status === 'pending'
        ? new Refusal('photo_in_use', 'This photo has not been reviewed yet.')
        : new Refusal('photo_in_use');
    }
    await discardPhotos(tx, [photoKey]);
    await tx.execute(sql`UPDATE entries SET photoKey = NULL WHERE seq = ${seq}`);
  });
}
