import { z } from 'zod';
import type { Reader } from '../../database/database.ts';
import { sql, type Sql } from '../../database/sql.ts';
import type { ParticipationRow } from '../../models/Participation.ts';
import type { PersonColumns } from './users.ts';

export const joinPosition = z.tuple([z.int(), z.string()]);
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
