import { fieldRefusal, readInviteCode, Refusal, type Challenge } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { CHALLENGES, type ChallengeRow } from '../../models/Challenge.ts';
import type { Caller } from '../../requests/caller.ts';
import type { Created } from '../../requests/replay.ts';
import {
  findParticipation,
  lockChallenge,
  lockChallengeFor,
  statusFor,
  type ChallengeView,
} from '../lookups/challenges.ts';
import { lockUser } from '../lookups/users.ts';
import { readChallenge } from './browsing.ts';
import { requireFreeSeat, takeSeat, vacateSeat } from './seats.ts';

async function joinIfAllowed(
  context: Context,
  tx: Writer,
  caller: Caller,
  view: ChallengeView,
): Promise<Created<Challenge>> {
  const { challenge, participation } = view;
  const isNew = participation?.state !== 'active';
  if (isNew) {
    if (participation?.state === 'removed') {
      throw new Refusal('removed');
    }
    if (statusFor(context, view, caller) === 'ended') {
      throw new Refusal('challenge_ended');
    }
    requireFreeSeat(challenge);
    await lockUser(tx, caller.id);
    await takeSeat(context, tx, caller, view);
  }
  return { record: await readChallenge(context, caller, challenge.id, tx), isNew };
}

export function joinChallenge(
  context: Context,
  caller: Caller,
  id: string,
): Promise<Created<Challenge>> {
  return context.db.write(async tx => {
    const view = await lockChallengeFor(tx, caller, id);
    const { visibility, creatorId } = view.challenge;
    if (
      visibility === 'private' &&
      view.participation?.state === 'left' &&
      creatorId !== caller.id
    ) {
      throw new Refusal('forbidden', 'Rejoin this challenge with its invite code.');
    }
    return joinIfAllowed(context, tx, caller, view);
  });
}

async function lockChallengeWithCode(
  tx: Writer,
  code: string | null,
): Promise<ChallengeRow | undefined> {
  // The lock goes through the id, as all others do: through the code's index it could deadlock.
  const [id] = await tx.pluck(
    CHALLENGES,
    'id',
    sql`FROM challenges WHERE inviteCode = ${code} AND EXISTS (
      SELECT 1 FROM users u WHERE u.id = creatorId AND u.deletionRequestedAt IS NULL)`,
  );
  const challenge = id === undefined ? undefined : await lockChallenge(tx, id);
  return challenge?.inviteCode === code ? challenge : undefined;
}

export function joinByCode(
  context: Context,
  caller: Caller,
  typed: string,
  address: string,
): Promise<Created<Challenge>> {
  const limit = {
    rate: 'wrongCodes',
    who: caller.id,
    address,
    failure: 'code_not_found',
  } as const;
  return context.limits.limitFailures(limit, () =>
    context.db.write(async tx => {
      const challenge = await lockChallengeWithCode(tx, readInviteCode(typed));
      const view = challenge && {
        challenge,
        participation: await findParticipation(tx, challenge.id, caller.id),
      };
      if (!view || statusFor(context, view, caller) === 'ended') {
        throw fieldRefusal('code_not_found', 'code');
      }
      return joinIfAllowed(context, tx, caller, view);
    }),
  );
}

export function leaveChallenge(context: Context, caller: Caller, id: string): Promise<void> {
  return context.db.write(async tx => {
    const view = await lockChallengeFor(tx, caller, id);
    if (view.participation?.state !== 'active') {
      return;
    }
    if (statusFor(context, view, caller) === 'ended') {
      throw new Refusal('challenge_ended');
    }
    await vacateSeat(context, tx, view.challenge, view.participation, 'left');
  });
}
