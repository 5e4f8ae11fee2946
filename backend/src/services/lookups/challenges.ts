import { deliveryClosesAt, Refusal, statusOn, type ChallengeStatus } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { CHALLENGES, type ChallengeRow } from '../../models/Challenge.ts';
import { PARTICIPATIONS, type ParticipationRow } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';
import { dateIn } from '../../time/timeZones.ts';
import { canSeeChallenge } from '../permissions/permissions.ts';

/** A challenge, and one person's part in it. */
export interface ChallengeView {
  challenge: ChallengeRow;
  participation: ParticipationRow | undefined;
}

export function findParticipation(
  db: Reader,
  challengeId: string,
  userId: string,
): Promise<ParticipationRow | undefined> {
  return db.first(
    PARTICIPATIONS,
    sql`FROM participations WHERE userId = ${userId} AND challengeId = ${challengeId}`,
  );
}

export function findChallenge(db: Reader, id: string): Promise<ChallengeRow | undefined> {
  return db.first(CHALLENGES, sql`FROM challenges WHERE id = ${id}`);
}

/** Everything that changes a challenge's seats, entries or scores takes this lock first. */
export async function lockChallenge(tx: Writer, id: string): Promise<ChallengeRow | undefined> {
  return (await tx.lock(CHALLENGES, sql`FROM challenges WHERE id = ${id}`))[0];
}

export async function viewFor(
  db: Reader,
  userId: string,
  challenge: ChallengeRow | undefined,
): Promise<ChallengeView> {
  const participation = challenge && (await findParticipation(db, challenge.id, userId));
  if (!challenge || !canSeeChallenge(challenge, participation)) {
    throw new Refusal('not_found', 'This challenge was not found.');
  }
  return { challenge, participation };
}

export async function findChallengeFor(
  db: Reader,
  caller: Pick<Caller, 'id'>,
  id: string,
): Promise<ChallengeView> {
  return viewFor(db, caller.id, await findChallenge(db, id));
}

export async function lockChallengeFor(
  tx: Writer,
  caller: Pick<Caller, 'id'>,
  id: string,
): Promise<ChallengeView> {
  return viewFor(tx, caller.id, await lockChallenge(tx, id));
}

/** A challenge's status in the zone where the caller joined it, or else in their phone's zone. */
export function statusFor(
  { now }: Context,
  { challenge, participation }: ChallengeView,
  caller: Pick<Caller, 'timeZone'>,
): ChallengeStatus {
  return statusOn(challenge, dateIn((participation ?? caller).timeZone, now()));
}

export function hasFinalResults(
  { now }: Context,
  challenge: Pick<ChallengeRow, 'startDate' | 'endDate' | 'pendingCount'>,
): boolean {
  return now() >= deliveryClosesAt(challenge) && challenge.pendingCount === 0;
}
