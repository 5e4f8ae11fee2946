import { Refusal, type Page, type PageQuery, type Participant } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { PARTICIPATIONS, type ParticipationRow } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, readCursor } from '../../requests/paging.ts';
import { isoOf } from '../../time/instants.ts';
import {
  findChallengeFor,
  findParticipation,
  hasFinalResults,
  lockChallengeFor,
} from '../lookups/challenges.ts';
import { joinPosition, participantsAfter } from '../lookups/participants.ts';
import { PERSON, presentName } from '../lookups/users.ts';
import { requireListAccess, requireManager } from '../permissions/permissions.ts';
import { storeState, vacateSeat } from './seats.ts';

const PARTICIPANT = PARTICIPATIONS.as('p').pick('userId', 'score', 'joinedAt').and(PERSON);

export async function listParticipants(
  { db }: Context,
  caller: Caller,
  challengeId: string,
  query: PageQuery & { state: 'active' | 'removed' },
): Promise<Page<Participant>> {
  const { challenge, participation } = await findChallengeFor(db, caller, challengeId);
  const { state } = query;
  if (state === 'removed') {
    requireManager(challenge, caller);
  }
  requireListAccess(challenge, participation, caller);
  const rows = await participantsAfter(
    db,
    PARTICIPANT,
    { challengeId, state },
    readCursor(query, joinPosition),
    query.limit + 1,
  );
  const { items, nextCursor } = cutPage(rows, query, row => [row.joinedAt, row.userId]);
  return {
    items: items.map(row => ({
      userId: row.userId,
      ...presentName(row),
      score: row.score,
      joinedAt: isoOf(row.joinedAt),
      state,
    })),
    nextCursor,
  };
}

interface Target {
  id: string;
  userId: string;
}

async function lockManaged(
  tx: Writer,
  caller: Caller,
  { id, userId }: Target,
): Promise<{ challenge: ChallengeRow; participation: ParticipationRow }> {
  const { challenge } = await lockChallengeFor(tx, caller, id);
  requireManager(challenge, caller);
  const participation = await findParticipation(tx, id, userId);
  if (!participation) {
    throw new Refusal('not_found', 'That person is not in this challenge.');
  }
  if (userId === caller.id) {
    throw new Refusal('forbidden', 'You cannot remove or readmit yourself.');
  }
  return { challenge, participation };
}

export function removeParticipant(context: Context, caller: Caller, target: Target): Promise<void> {
  return context.db.write(async tx => {
    const { challenge, participation } = await lockManaged(tx, caller, target);
    if (participation.state !== 'removed' && hasFinalResults(context, challenge)) {
      throw new Refusal('challenge_ended', 'The results are final, so nobody can be removed.');
    }
    await vacateSeat(context, tx, challenge, participation, 'removed');
  });
}

export function readmitParticipant(
  context: Context,
  caller: Caller,
  target: Target,
): Promise<void> {
  return context.db.write(async tx => {
    const { participation } = await lockManaged(tx, caller, target);
    if (participation.state === 'removed') {
      await storeState(tx, participation, 'left');
    }
  });
}
