import { Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import type { ParticipationRow } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';
import {
  findParticipation,
  hasFinalResults,
  lockChallengeFor,
  statusFor,
  type ChallengeView,
} from '../lookups/challenges.ts';
import { requireManager } from '../permissions/permissions.ts';
import { requireFreeSeat, returnToSeat, storeState, vacateSeat } from './seats.ts';

interface Target {
  id: string;
  userId: string;
}

async function lockManaged(
  tx: Writer,
  caller: Caller,
  { id, userId }: Target,
): Promise<{ challenge: ChallengeRow; participation: ParticipationRow; own: ChallengeView }> {
  const own = await lockChallengeFor(tx, caller, id);
  const { challenge } = own;
  requireManager(challenge, caller);
  const participation = await findParticipation(tx, id, userId);
  const hasAccount = sql`FROM users WHERE id = ${userId} AND deletionRequestedAt IS NULL`;
  if (!participation || !(await tx.exists(hasAccount))) {
    throw new Refusal('not_found', 'That person is not in this challenge.');
  }
  if (userId === caller.id) {
    throw new Refusal('forbidden', 'You cannot remove or readmit yourself.');
  }
  return { challenge, participation, own };
}

export function removeParticipant(context: Context, caller: Caller, target: Target): Promise<void> {
  return context.db.write(async tx => {
    const { challenge, participation } = await lockManaged(tx, caller, target);
    if (participation.state === 'removed') {
      return;
    }
    if (hasFinalResults(context, challenge)) {
      throw new Refusal('challenge_ended', 'The results are final, so nobody can be removed.');
    }
    await vacateSeat(context, tx, challenge, participation, 'removed');
  });
}

/**
 * After the end nobody can rejoin, so readmitting does it for them. That holds for final results
 * too: removing the last member with an entry pending makes them final at once.
 */
export function readmitParticipant(
  context: Context,
  caller: Caller,
  target: Target,
): Promise<void> {
  return context.db.write(async tx => {
    const { challenge, participation, own } = await lockManaged(tx, caller, target);
    if (participation.state !== 'removed') {
      return;
    }
    // In either's time zone: a host who sees the end does not expect the person to have to rejoin.
    const hasEnded = [own, { challenge, participation }].some(
      view => statusFor(context, view, caller) === 'ended',
    );
    if (!hasEnded || participation.leftBeforeRemoval === 1) {
      return storeState(tx, participation, 'left');
    }
    requireFreeSeat(challenge);
    await returnToSeat(tx, challenge, participation);
  });
}
