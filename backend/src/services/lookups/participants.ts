import { z } from 'zod';
import type { Reader } from '../../database/database.ts';
import type { Selection } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import type { ParticipationRow } from '../../models/Participation.ts';

export const joinPosition = z.tuple([z.int(), z.string()]);
export type JoinPosition = z.infer<typeof joinPosition>;

/** Participants in join order after a position, selected from `participations p` and `users u`. */
export function participantsAfter<Row>(
  db: Reader,
  selection: Selection<Row>,
  { challengeId, state }: Pick<ParticipationRow, 'challengeId' | 'state'>,
  [joinedAt, userId]: JoinPosition = [-1, ''],
  limit: number,
): Promise<Row[]> {
  return db.select(
    selection,
    sql`FROM participations p JOIN users u ON u.id = p.userId
    WHERE p.challengeId = ${challengeId} AND p.state = ${state} AND u.deletionRequestedAt IS NULL
      AND p.joinedAt >= ${joinedAt} AND (p.joinedAt > ${joinedAt} OR p.userId > ${userId})
    ORDER BY p.joinedAt, p.userId LIMIT ${limit}`,
  );
}
