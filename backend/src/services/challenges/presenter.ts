import {
  pendingPoints,
  possiblePoints,
  type Activity,
  type Challenge,
  type MyParticipation,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import type { ParticipationRow } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';
import { isoOf } from '../../time/instants.ts';
import { dayStartsIn } from '../../time/timeZones.ts';
import { entrySummariesOf } from '../entries/presenter.ts';
import { activitiesOf, presentActivity } from '../lookups/activities.ts';
import { statusFor, type ChallengeView } from '../lookups/challenges.ts';
import { overdueWithCreator } from '../lookups/entries.ts';
import { findPerson } from '../lookups/users.ts';
import { rankOf, WHOLE_CHALLENGE } from '../scores/standings.ts';

async function presentParticipation(
  { now }: Context,
  db: Reader,
  challenge: ChallengeRow,
  activities: Activity[],
  { userId, state, joinedAt, score, timeZone }: ParticipationRow,
): Promise<MyParticipation> {
  const entries = await entrySummariesOf(db, challenge.id, userId);
  const mayBeOverdue =
    challenge.visibility === 'private' && entries.some(({ status }) => status === 'pending');
  const overdue = mayBeOverdue
    ? await overdueWithCreator(db, { challengeId: challenge.id, userId }, now())
    : [];
  return {
    state,
    joinedAt: isoOf(joinedAt),
    score,
    pendingPoints: pendingPoints(activities, entries),
    rank: state === 'active' ? await rankOf(db, challenge, WHOLE_CHALLENGE, score) : null,
    timeZone,
    dayStarts: dayStartsIn(timeZone, challenge),
    overdueWithCreator: overdue.filter(({ audience }) => audience === 'creator').length,
    marks: entries,
  };
}

export async function presentChallenge(
  context: Context,
  db: Reader,
  caller: Caller,
  view: ChallengeView,
): Promise<Challenge> {
  const { challenge, participation } = view;
  const { id, title, description, visibility, month, startDate, endDate, creatorId } = challenge;
  const activities = (await activitiesOf(db, id)).map(presentActivity);
  const creator = await findPerson(db, creatorId);
  return {
    id,
    title,
    description,
    visibility,
    month,
    startDate,
    endDate,
    inviteCode: creatorId === caller.id ? challenge.inviteCode : null,
    creatorId: creator?.id ?? null,
    creator,
    status: statusFor(context, view, caller),
    activities,
    participantCount: challenge.participantCount,
    possiblePoints: possiblePoints({ startDate, endDate, activities }),
    featured: challenge.featuredMonth !== null,
    me: participation
      ? await presentParticipation(context, db, challenge, activities, participation)
      : null,
  };
}
