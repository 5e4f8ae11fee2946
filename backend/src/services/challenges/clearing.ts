import type { Context } from '../../context/context.ts';
import { finishOrLeaveToUpkeep } from '../../context/finishing.ts';
import type { Database, Writer } from '../../database/database.ts';
import { throughIndex } from '../../database/indexHints.ts';
import { list, sql } from '../../database/sql.ts';
import { changeSome, ROWS_PER_STEP, walkInSteps, writeInSteps } from '../../database/steps.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { MESSAGES } from '../../models/Message.ts';
import { PENDING_REVIEWS } from '../../models/PendingReview.ts';
import { UNCLEARED_CHALLENGES } from '../../models/UnclearedChallenge.ts';
import { releaseMessages } from '../chat/messages.ts';
import { activitiesOf } from '../lookups/activities.ts';
import { findChallenge, lockChallenge } from '../lookups/challenges.ts';
import { discardPhotos } from '../media/attachments.ts';
import { dequeueUncounted } from '../reviewQueues/queues.ts';

const LOGGED = ENTRIES.pick('seq', 'photoKey');

/** One step under the challenge's lock. Resolves to whether there is more to do. */
type Step = (tx: Writer, challenge: ChallengeRow) => Promise<boolean>;

const emptyQueues: Step = async (tx, { id }) => {
  const seqs = await tx.pluck(
    PENDING_REVIEWS,
    'entrySeq',
    sql`FROM pending_reviews WHERE challengeId = ${id} LIMIT ${ROWS_PER_STEP}`,
  );
  await dequeueUncounted(tx, seqs);
  return seqs.length === ROWS_PER_STEP;
};

const deleteChat: Step = async (tx, { id }) => {
  const seqs = await tx.pluck(
    MESSAGES,
    'seq',
    sql`FROM messages WHERE challengeId = ${id} LIMIT ${ROWS_PER_STEP}`,
  );
  await releaseMessages(tx, sql`seq IN ${list(seqs)}`);
  await tx.execute(sql`DELETE FROM messages WHERE seq IN ${list(seqs)}`);
  return seqs.length === ROWS_PER_STEP;
};

const STEPS: Step[] = [
  emptyQueues,
  (tx, { id }) =>
    changeSome(
      tx,
      sql`UPDATE participations SET state = 'left' WHERE challengeId = ${id} AND state = 'active'`,
    ),
  (tx, { id }) => changeSome(tx, sql`DELETE FROM past_reviews WHERE challengeId = ${id}`),
  (tx, { seq }) => changeSome(tx, sql`DELETE FROM standings WHERE challengeSeq = ${seq}`),
  (tx, { seq }) => changeSome(tx, sql`DELETE FROM score_counts WHERE challengeSeq = ${seq}`),
  deleteChat,
];

/** Entries stay, unseen, as the record of points. What was written on them goes. */
function blankEntries(db: Database, challengeId: string, activityId: string): Promise<void> {
  return walkInSteps(db, 0, async (tx, after) => {
    await lockChallenge(tx, challengeId);
    const entries = await tx.select(
      LOGGED,
      sql`FROM entries ${throughIndex('entries_by_activity')} WHERE activityId = ${activityId} AND seq > ${after}
        ORDER BY seq LIMIT ${ROWS_PER_STEP}`,
    );
    const seqs = list(entries.map(({ seq }) => seq));
    if (await changeSome(tx, sql`DELETE FROM decisions WHERE entrySeq IN ${seqs}`)) {
      return after;
    }
    await discardPhotos(
      tx,
      entries.map(({ photoKey }) => photoKey),
    );
    await tx.execute(
      sql`UPDATE entries SET note = NULL, photoKey = NULL, reason = NULL
        WHERE seq IN ${seqs} AND COALESCE(note, photoKey, reason) IS NOT NULL`,
    );
    return entries[ROWS_PER_STEP - 1]?.seq;
  });
}

async function clearChallenge(db: Database, id: string): Promise<void> {
  const mark = sql`FROM uncleared_challenges WHERE challengeId = ${id}`;
  const challenge = (await db.exists(mark)) && (await findChallenge(db, id));
  if (!challenge) {
    return;
  }
  for (const step of STEPS) {
    await writeInSteps(db, async tx => {
      await lockChallenge(tx, id);
      return step(tx, challenge);
    });
  }
  for (const activity of await activitiesOf(db, id)) {
    await blankEntries(db, id, activity.id);
  }
  await db.write(tx => tx.execute(sql`DELETE ${mark}`));
}

/** Erases the notes, photos and chat that `retireChallenge` left. Does nothing to any other. */
export function finishDeletedChallenge(context: Context, id: string): Promise<void> {
  return finishOrLeaveToUpkeep(context, 'clearing a deleted challenge', () =>
    clearChallenge(context.db, id),
  );
}

export async function finishDeletedChallenges(context: Context): Promise<void> {
  const from = sql`FROM uncleared_challenges`;
  for (const id of await context.db.pluck(UNCLEARED_CHALLENGES, 'challengeId', from)) {
    await finishDeletedChallenge(context, id);
  }
}
