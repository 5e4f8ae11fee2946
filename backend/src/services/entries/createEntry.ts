import { randomUUID } from 'node:crypto';
import {
  admitEntry,
  isInSlot,
  proofAudience,
  Refusal,
  slotOf,
  type EntryInput,
  type ProgressEntry,
  type Tombstone,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { flag } from '../../database/columns.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { NewRow } from '../../database/table.ts';
import { ACTIVITIES, type ActivityRow } from '../../models/Activity.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import { ENTRIES, type EntryRow } from '../../models/Entry.ts';
import { MEDIA } from '../../models/Media.ts';
import type { Caller } from '../../requests/caller.ts';
import { createOnce, requireOwnId, tombstone, type Created } from '../../requests/replay.ts';
import { dayStartsIn } from '../../time/timeZones.ts';
import { activitiesOf, presentActivity } from '../lookups/activities.ts';
import { lockChallenge, viewFor, type ChallengeView } from '../lookups/challenges.ts';
import { lockUser } from '../lookups/users.ts';
import { attachPhotos } from '../media/attachments.ts';
import { isSamePicture } from '../media/fingerprint.ts';
import { requireActive } from '../permissions/permissions.ts';
import { enqueue } from '../reviewQueues/queues.ts';
import { awardPoints } from '../scores/awards.ts';
import { grantBadge } from '../scores/badges.ts';
import {
  awaitsModerator,
  entrySummariesOf,
  hasModeratorBesides,
  presentEntries,
  presentEntry,
} from './presenter.ts';
import { replayWithdrawal } from './withdrawing.ts';

const REPLAYED_ENTRY = ENTRIES.as('e').and(CHALLENGES.as('c').pick('deletedAt'));
const FINGERPRINT = MEDIA.as('m').pick('fingerprint');
const EARLIER_PHOTO = ENTRIES.as('e').pick('activityId', 'dayDate').and(FINGERPRINT);
const CHALLENGE_OF_ACTIVITY = ACTIVITIES.pick('challengeId');

export async function replayEntry(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<ProgressEntry | Tombstone | undefined> {
  const stored = await db.first(
    REPLAYED_ENTRY,
    sql`FROM entries e JOIN challenges c ON c.id = e.challengeId WHERE e.id = ${id}`,
  );
  if (!stored) {
    return replayWithdrawal(db, caller, id);
  }
  requireOwnId(stored.userId, caller.id);
  return stored.deletedAt === null ? (await presentEntries(db, [stored]))[0] : tombstone(id);
}

/** Whether the member used this picture before, in another slot of this challenge. */
async function isReusedPhoto(
  tx: Writer,
  userId: string,
  activity: ActivityRow,
  dayDate: string,
  photoKey: string,
): Promise<boolean> {
  const photo = await tx.first(FINGERPRINT, sql`FROM media m WHERE m.id = ${photoKey}`);
  const earlier = await tx.select(
    EARLIER_PHOTO,
    sql`FROM entries e JOIN media m ON m.id = e.photoKey
    WHERE e.userId = ${userId} AND e.challengeId = ${activity.challengeId}`,
  );
  const others = earlier.filter(entry => !isInSlot(entry, activity, dayDate));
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
  const { visibility, creatorId } = challenge;
  const photoKey = input.photoKey || null;
  const activities = await activitiesOf(tx, challenge.id);
  const activity = activities.find(candidate => candidate.id === activityId);
  if (!activity) {
    throw new Refusal('not_found', 'That activity or entry was not found.');
  }
  const entries = await entrySummariesOf(tx, challenge.id, userId);
  const now = context.now();
  const admitted = admitEntry({
    challenge,
    activity: presentActivity(activity),
    participation: participation && {
      ...participation,
      dayStarts: dayStartsIn(participation.timeZone, challenge),
    },
    entries,
    hasPhoto: photoKey !== null,
    resubmitOf: input.resubmitOf ?? null,
    forYesterday: input.forYesterday ?? false,
    tappedAt: input.loggedAt ? Date.parse(input.loggedAt) : now,
    receivedAt: now,
  });
  if (admitted instanceof Refusal) {
    throw admitted;
  }
  requireActive(participation);
  const { dayDate, status } = admitted;
  const needsReview = status === 'pending';
  await attachPhotos(context, tx, [photoKey], {
    ownerId: userId,
    purpose: 'proof',
    recordId: id,
    field: 'photoKey',
  });

  const entry: NewRow<EntryRow> = {
    id,
    challengeId: challenge.id,
    activityId,
    userId,
    dayDate,
    slot: slotOf(activity, dayDate),
    note,
    photoKey,
    status,
    audience: proofAudience(challenge, userId),
    reviewerId: null,
    reason: null,
    resubmitOf: admitted.resubmitOf,
    resubmittedLater: flag(admitted.resubmittedLater),
    sentLate: flag(admitted.sentLate),
    reusedPhoto: flag(
      needsReview &&
        photoKey !== null &&
        (await isReusedPhoto(tx, userId, activity, dayDate, photoKey)),
    ),
    loggedAt: admitted.loggedAt,
    createdAt: now,
    reviewedAt: needsReview ? null : now,
    forYesterday: flag(admitted.forYesterday),
  };
  const seq = await tx.insert(ENTRIES, entry);
  if (entries.length === 0) {
    await grantBadge(context, tx, userId, 'first_entry');
  }
  await (needsReview
    ? enqueue(tx, { ...entry, seq, visibility, creatorId })
    : awardPoints(context, tx, { challenge, activities, activity, participation, dayDate }));
  return presentEntry(
    entry,
    [],
    !awaitsModerator(entry) || (await hasModeratorBesides(tx, userId)),
  );
}

export function createEntry(
  context: Context,
  caller: Caller,
  input: EntryInput,
): Promise<Created<ProgressEntry | Tombstone>> {
  const { id = randomUUID(), activityId } = input;
  return context.db.write(async tx => {
    const owner = await tx.first(
      CHALLENGE_OF_ACTIVITY,
      sql`FROM activities WHERE id = ${activityId}`,
    );
    const locked = owner && (await lockChallenge(tx, owner.challengeId));
    await lockUser(tx, caller.id);
    return createOnce(await replayEntry(tx, caller, id), async () =>
      storeEntry(context, tx, await viewFor(tx, caller.id, locked), caller.id, { ...input, id }),
    );
  });
}
