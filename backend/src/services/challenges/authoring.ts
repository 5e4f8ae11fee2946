import { randomUUID } from 'node:crypto';
import {
  challengeInputOn,
  monthOf,
  parseOrRefuse,
  type ActivityInput,
  type Challenge,
  type ChallengeInput,
  type Tombstone,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { flag } from '../../database/columns.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { ACTIVITIES } from '../../models/Activity.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import { RateRefusal } from '../../rateLimits/rateLimits.ts';
import type { Caller } from '../../requests/caller.ts';
import { createOnce, requireOwnId, tombstone, type Created } from '../../requests/replay.ts';
import { dateIn } from '../../time/timeZones.ts';
import { activitiesOf } from '../lookups/activities.ts';
import { findChallenge } from '../lookups/challenges.ts';
import { lockUser } from '../lookups/users.ts';
import { requireModerator } from '../permissions/permissions.ts';
import { readChallenge } from './browsing.ts';
import { ensureFeatured, lockFeatureCandidates } from './featuring.ts';
import { unusedInviteCode } from './inviteCodes.ts';
import { hostWithoutSeat, takeSeat } from './seats.ts';

const PRIVATE_PER_DAY = 10;
const DAY_MS = 24 * 60 * 60_000;

export function monthFor({ visibility, startDate }: ChallengeInput): string | null {
  return visibility === 'public' ? monthOf(startDate) : null;
}

/** An activity that keeps its name keeps its id, so a phone that missed the edit can still log it. */
export async function saveActivities(
  tx: Writer,
  challengeId: string,
  activities: ActivityInput[],
): Promise<void> {
  const { model, transaction } = tx;
  const ids = new Map((await activitiesOf(tx, challengeId)).map(({ name, id }) => [name, id]));
  const rows = activities.map((activity, position) => {
    const id = ids.get(activity.name) ?? randomUUID();
    ids.delete(activity.name);
    return { ...activity, id, challengeId, position, proofRequired: flag(activity.proofRequired) };
  });
  await model(ACTIVITIES).destroy({ where: { challengeId }, transaction });
  await model(ACTIVITIES).bulkCreate(rows, { transaction });
}

async function requireDailyAllowance(tx: Writer, creatorId: string, now: number): Promise<void> {
  const [oldest, ...others] = await tx.select(
    CHALLENGES.pick('createdAt'),
    sql`FROM challenges
    WHERE creatorId = ${creatorId} AND createdAt > ${now - DAY_MS} AND visibility = 'private'
    ORDER BY createdAt`,
  );
  if (oldest && others.length + 1 >= PRIVATE_PER_DAY) {
    throw new RateRefusal(
      `${PRIVATE_PER_DAY} new private challenges a day`,
      oldest.createdAt + DAY_MS - now,
    );
  }
}

export async function replayChallenge(
  context: Context,
  caller: Caller,
  id: string,
  db: Reader = context.db,
): Promise<Challenge | Tombstone | undefined> {
  const stored = await findChallenge(db, id);
  if (!stored) {
    return undefined;
  }
  requireOwnId(stored.creatorId, caller.id);
  return stored.deletedAt === null ? readChallenge(context, caller, id, db) : tombstone(id);
}

async function storeChallenge(
  context: Context,
  tx: Writer,
  caller: Caller,
  id: string,
  input: ChallengeInput,
): Promise<Challenge> {
  const { title, description, visibility, startDate, endDate } = input;
  const now = context.now();
  const isPrivate = visibility === 'private';
  if (isPrivate) {
    await requireDailyAllowance(tx, caller.id, now);
  } else {
    requireModerator(caller);
  }
  parseOrRefuse(challengeInputOn(dateIn(caller.timeZone, now)), input);
  const created = await tx.model(CHALLENGES).create(
    {
      id,
      title,
      description,
      visibility,
      startDate,
      endDate,
      month: monthFor(input),
      featuredMonth: null,
      inviteCode: isPrivate ? await unusedInviteCode(tx) : null,
      creatorId: caller.id,
      participantCount: 0,
      pendingCount: 0,
      createdAt: now,
      deletedAt: null,
    },
    { transaction: tx.transaction },
  );
  await saveActivities(tx, id, input.activities);
  await ensureFeatured(tx, created.month);
  if (isPrivate && input.takePart === false) {
    await hostWithoutSeat(context, tx, caller, id);
  } else if (isPrivate) {
    await takeSeat(context, tx, caller, { challenge: created, participation: undefined });
  }
  return readChallenge(context, caller, id, tx);
}

export function createChallenge(
  context: Context,
  caller: Caller,
  input: ChallengeInput,
): Promise<Created<Challenge | Tombstone>> {
  const { id = randomUUID() } = input;
  return context.db.write(async tx => {
    await lockFeatureCandidates(tx, [monthFor(input)]);
    await lockUser(tx, caller.id);
    return createOnce(await replayChallenge(context, caller, id, tx), () =>
      storeChallenge(context, tx, caller, id, input),
    );
  });
}
