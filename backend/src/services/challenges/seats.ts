import type { Context } from '../../context/context.ts';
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
  { challengeId, userId }: ParticipationRow,
  state: ParticipationRow['state'],
): Promise<void> {
  await tx.execute(
    sql`UPDATE participations SET state = ${state} WHERE userId = ${userId} AND challengeId = ${challengeId}`,
  );
}

/** Someone who returns keeps their score, their zone and their place among equals. */
export async function takeSeat(
  { now }: Context,
  tx: Writer,
  caller: Caller,
  { challenge, participation: earlier }: ChallengeView,
): Promise<void> {
  const participation = earlier ?? {
    userId: caller.id,
    challengeId: challenge.id,
    joinedAt: now(),
    timeZone: caller.timeZone,
    score: 0,
    state: 'active',
  };
  await (earlier ? storeState(tx, earlier, 'active') : tx.insert(PARTICIPATIONS, participation));
  await countSeat(tx, participation, 1);
  await enterStandings(tx, challenge, participation);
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
