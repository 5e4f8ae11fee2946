import type { Reader } from '../../database/database.ts';
import { list, sql } from '../../database/sql.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import { SIGN_INS } from '../../models/SignIn.ts';

const ACCESS = SIGN_INS.as('s').pick('id').and(PARTICIPATIONS.as('p').pick('state').orNull());

/** For each of these sign-ins that has not ended: whether its user is active in the challenge. */
export async function chatAccessOf(
  db: Reader,
  challengeId: string,
  signInIds: string[],
): Promise<Map<string, boolean>> {
  const rows = await db.select(
    ACCESS,
    sql`FROM sign_ins s
    LEFT JOIN participations p ON p.userId = s.userId AND p.challengeId = ${challengeId}
    WHERE s.id IN ${list(signInIds)}`,
  );
  return new Map(rows.map(({ id, state }) => [id, state === 'active']));
}
