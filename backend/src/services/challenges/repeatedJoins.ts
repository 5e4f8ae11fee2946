import { readInviteCode } from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { Caller } from '../../requests/caller.ts';

/** Whether a join would find the caller in the challenge already, and so store nothing. */
export function hasJoined(
  db: Reader,
  caller: Caller,
  challenge: { id: string } | { code: string },
): Promise<boolean> {
  const isNamed =
    'id' in challenge
      ? sql`c.id = ${challenge.id}`
      : sql`c.inviteCode = ${readInviteCode(challenge.code)}`;
  return db.exists(sql`
    FROM challenges c JOIN participations p ON p.challengeId = c.id
    WHERE ${isNamed} AND p.userId = ${caller.id} AND p.state = 'active'`);
}
