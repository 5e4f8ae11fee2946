import { PRIVATE_CHALLENGE_SEATS, Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { flag } from '../../database/columns.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { PARTICIPATIONS, type ParticipationRow } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';
import type { ChallengeView } from '../lookups/challenges.ts';
import { enterStandings, leaveStandings } from '../scores/standings.ts';

/** A person's pending entries hold up final results only while they are active. */
async function countSeat(
  tx: Writer,
  { challengeId, userId }: ParticipationRow,
  change: 1 | -1,
): Promise<void> {
  await tx.execute(sql`
    UPDATE challenges SET participantCount = participantCount + ${change},
      pendingCount = pendingCount + ${change} * (
        SELECT COUNT(*) FROM entries
        WHERE userId = ${userId} AND challengeId = ${challengeId} AND status = 'pending')
    WHERE id = ${challengeId}`);
}

export async function storeState(
  tx: Writer,
  { challengeId, userId, state: before }: ParticipationRow,
  state: ParticipationRow['state'],
): Promise<void> {
  await tx.execute(
    sql`UPDATE participations SET state = ${state}, leftBeforeRemoval = ${flag(before === 'left' && state === 'removed')}
      WHERE userId = ${userId} AND challengeId = ${challengeId}`,
  );
}

/** Someone who returns keeps their score, their zone and their place among equals. */
export async function returnToSeat(
  tx: Writer,
  challenge: ChallengeRow,
  participation: ParticipationRow,
): Promise<void> {
  await storeState(tx, participation, 'active');
  await countSeat(tx, participation, 1);
  await enterStandings(tx, challenge, participation);
}

function firstParticipation(
  { now }: Context,
  { id: userId, timeZone }: Caller,
  challengeId: string,
  state: ParticipationRow['state'],
): ParticipationRow {
  return { userId, challengeId, joinedAt: now(), timeZone, score: 0, state, leftBeforeRemoval: 0 };
}

export async function takeSeat(
  context: Context,
  tx: Writer,
  caller: Caller,
  { challenge, participation: earlier }: ChallengeView,
): Promise<void> {
  if (earlier) {
    return returnToSeat(tx, challenge, earlier);
  }
  const participation = firstParticipation(context, caller, challenge.id, 'active');
  await tx.insert(PARTICIPATIONS, participation);
  await countSeat(tx, participation, 1);
  await enterStandings(tx, challenge, participation);
}

/** A host who takes no part is kept like a creator who has left: they see and manage it, unranked. */
export async function hostWithoutSeat(
  context: Context,
  tx: Writer,
  caller: Caller,
  challengeId: string,
): Promise<void> {
  await tx.insert(PARTICIPATIONS, firstParticipation(context, caller, challengeId, 'left'));
}

export function requireFreeSeat({ visibility, participantCount }: ChallengeRow): void {
  if (visibility === 'private' && participantCount >= PRIVATE_CHALLENGE_SEATS) {
    throw new Refusal(
      'challenge_full',
      `This challenge is full: it holds ${PRIVATE_CHALLENGE_SEATS} people.`,
    );
  }
}

export async function vacateSeat(
  { events }: Context,
  tx: Writer,
  challenge: ChallengeRow,
  participation: ParticipationRow,
  state: 'left' | 'removed',
): Promise<void> {
  const { challengeId, userId } = participation;
  await storeState(tx, participation, state);
  if (participation.state === 'active') {
    await countSeat(tx, participation, -1);
    await leaveStandings(tx, challenge, userId);
    tx.afterCommit(() => events.publish({ type: 'participationEnded', challengeId, userId }));
  }
}
