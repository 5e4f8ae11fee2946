import { Refusal, type Page, type PageQuery, type Participant } from '@wlc/domain';
import { z } from 'zod';
import type { Reader, Writer } from '../../database/database.ts';
import { sql, type Sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import type { ParticipationRow } from '../../models/Participation.ts';
import { presentName, type PersonColumns } from '../accounts/users.ts';
import type { Caller, Context } from '../context.ts';
import { isoOf } from '../instants.ts';
import { cutPage, readCursor } from '../paging.ts';
import { requireListAccess, requireManager } from '../permissions.ts';
import {
  findChallengeFor,
  findParticipation,
  hasFinalResults,
  lockChallengeFor,
} from './lookup.ts';
import { storeState, vacateSeat } from './seats.ts';

const joinPosition = z.tuple([z.int(), z.string()]);
export type JoinPosition = z.infer<typeof joinPosition>;

/** Participants in the order they joined, from just after a position. */
export function participantsAfter<More = unknown>(
  db: Reader,
  { challengeId, state }: Pick<ParticipationRow, 'challengeId' | 'state'>,
  [joinedAt, userId]: JoinPosition = [-1, ''],
  limit: number,
  moreColumns: Sql = sql``,
): Promise<(ParticipationRow & PersonColumns & More)[]> {
  return db.select(sql`
    SELECT p.*, u.displayName, u.avatarKey ${moreColumns}
    FROM participations p JOIN users u ON u.id = p.userId
    WHERE p.challengeId = ${challengeId} AND p.state = ${state}
      AND p.joinedAt >= ${joinedAt} AND (p.joinedAt > ${joinedAt} OR p.userId > ${userId})
    ORDER BY p.joinedAt, p.userId LIMIT ${limit}`);
}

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
