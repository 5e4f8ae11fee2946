import { randomUUID } from 'node:crypto';
import {
  fieldRefusal,
  proofAudience,
  Refusal,
  slotOf,
  type EntryInput,
  type ProgressEntry,
  type Tombstone,
} from '@wlc/domain';
import type { Reader, Writer } from '../../database/database.ts';
import { insertInto, sql } from '../../database/sql.ts';
import type { ActivityRow } from '../../models/Activity.ts';
import type { EntryRow } from '../../models/Entry.ts';
import { flag } from '../../models/table.ts';
import { lockUser } from '../accounts/users.ts';
import { activitiesOf, lockChallenge, viewFor, type ChallengeView } from '../challenges/lookup.ts';
import type { Caller, Context, Created } from '../context.ts';
import { attachPhotos } from '../media/attachments.ts';
import { isSamePicture } from '../media/fingerprint.ts';
import { requireActive } from '../permissions.ts';
import { createOnce, requireOwnId, tombstone } from '../replay.ts';
import { enqueue } from '../reviews/queues.ts';
import { awardPoints, grantBadge } from '../scores/awards.ts';
import { placeEntry } from './placement.ts';
import { hasModeratorBesides, marksOf, presentEntry } from './presenter.ts';

export async function replayEntry(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<ProgressEntry | Tombstone | undefined> {
  const stored = await db.first<EntryRow & { deletedAt: number | null }>(sql`
    SELECT e.*, c.deletedAt FROM entries e JOIN challenges c ON c.id = e.challengeId WHERE e.id = ${id}`);
  if (!stored) {
    return undefined;
  }
  requireOwnId(stored.userId, caller.id);
  return stored.deletedAt === null
    ? presentEntry(stored, await hasModeratorBesides(db, caller.id))
    : tombstone(id);
}

/** Whether the member used this picture before, in another slot of this challenge. */
async function isReusedPhoto(
  tx: Writer,
  userId: string,
  activity: ActivityRow,
  dayDate: string,
  photoKey: string | null,
): Promise<boolean> {
  const photo = await tx.first<{ fingerprint: string }>(
    sql`SELECT fingerprint FROM media WHERE id = ${photoKey}`,
  );
  const inOtherSlot = activity.frequency === 'daily' ? sql`OR e.dayDate <> ${dayDate}` : sql``;
  const others = await tx.select<{ fingerprint: string }>(sql`
    SELECT m.fingerprint FROM entries e JOIN media m ON m.id = e.photoKey
    WHERE e.userId = ${userId} AND e.challengeId = ${activity.challengeId}
      AND (e.activityId <> ${activity.id} ${inOtherSlot})`);
  return (
    photo !== undefined && others.some(other => isSamePicture(photo.fingerprint, other.fingerprint))
  );
}

async function storeEntry(
  context: Context,
  tx: Writer,
  { challenge, participation }: ChallengeView,
  userId: string,
  input: EntryInput & { id: string },
): Promise<ProgressEntry> {
  const { id, activityId, note = null } = input;
  const photoKey = input.photoKey || null;
  const activities = await activitiesOf(tx, challenge.id);
  const activity = activities.find(candidate => candidate.id === activityId);
  const earlier = (await marksOf(tx, challenge.id, userId)).filter(
    mark => mark.activityId === activityId,
  );
  if (!activity || (input.resubmitOf && !earlier.some(entry => entry.id === input.resubmitOf))) {
    throw new Refusal('not_found', 'That activity or entry was not found.');
  }
  requireActive(participation);
  const now = context.now();
  const placement = placeEntry({ challenge, activity, participation, earlier, input, now });
  const { dayDate } = placement;
  const needsReview = activity.proofRequired === 1;
  if (needsReview && photoKey === null) {
    throw fieldRefusal('photo_required', 'photoKey');
  }
  if (placement.isSlotTaken) {
    throw new Refusal('already_logged');
  }
  await attachPhotos(context, tx, [photoKey], {
    ownerId: userId,
    purpose: 'proof',
    recordId: id,
    field: 'photoKey',
  });

  const entry: Omit<EntryRow, 'seq'> = {
    id,
    challengeId: challenge.id,
    activityId,
    userId,
    dayDate,
    slot: slotOf(activity, dayDate),
    note,
    photoKey,
    status: needsReview ? 'pending' : 'approved',
    audience: proofAudience(challenge, userId),
    reviewerId: null,
    reason: null,
    resubmitOf: placement.resubmitOf,
    resubmittedLater: flag(placement.resubmittedLater),
    sentLate: flag(placement.sentLate),
    reusedPhoto: flag(
      needsReview && (await isReusedPhoto(tx, userId, activity, dayDate, photoKey)),
    ),
    loggedAt: placement.loggedAt,
    createdAt: now,
    reviewedAt: needsReview ? null : now,
  };
  await tx.execute(insertInto(sql`entries`, entry));
  await grantBadge(context, tx, userId, 'first_entry');
  await (needsReview
    ? enqueue(tx, challenge, entry)
    : awardPoints(context, tx, { challenge, activities, activity, participation, dayDate }));
  return presentEntry(entry, await hasModeratorBesides(tx, userId));
}

export function logEntry(
  context: Context,
  caller: Caller,
  input: EntryInput,
): Promise<Created<ProgressEntry | Tombstone>> {
  const { id = randomUUID(), activityId } = input;
  return context.db.write(async tx => {
    const owner = await tx.first<{ challengeId: string }>(
      sql`SELECT challengeId FROM activities WHERE id = ${activityId}`,
    );
    const locked = owner && (await lockChallenge(tx, owner.challengeId));
    await lockUser(tx, caller.id);
    return createOnce(await replayEntry(tx, caller, id), async () =>
      storeEntry(context, tx, await viewFor(tx, caller.id, locked), caller.id, { ...input, id }),
    );
  });
}
