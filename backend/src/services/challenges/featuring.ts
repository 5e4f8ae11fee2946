import { Refusal, type Challenge } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { Caller } from '../../requests/caller.ts';
import { lockChallengeFor } from '../lookups/challenges.ts';
import { requireManager } from '../permissions/permissions.ts';
import { readChallenge } from './browsing.ts';

/** Features the month's first published challenge, unless it has a featured one already. */
export async function ensureFeatured(tx: Writer, month: string | null): Promise<void> {
  if (
    month === null ||
    (await tx.lock(sql`SELECT id FROM challenges WHERE featuredMonth = ${month}`))
  ) {
    return;
  }
  const first = await tx.lock<{ id: string }>(
    sql`SELECT id FROM challenges WHERE month = ${month} ORDER BY seq LIMIT 1`,
  );
  if (first) {
    await tx.execute(sql`UPDATE challenges SET featuredMonth = month WHERE id = ${first.id}`);
  }
}

export function featureChallenge(context: Context, caller: Caller, id: string): Promise<Challenge> {
  return context.db.write(async tx => {
    const { challenge } = await lockChallengeFor(tx, caller, id);
    requireManager(challenge, caller);
    if (challenge.month === null) {
      throw new Refusal('forbidden', 'Only a public challenge can be featured.');
    }
    await tx.execute(
      sql`UPDATE challenges SET featuredMonth = NULL WHERE featuredMonth = ${challenge.month}`,
    );
    await tx.execute(sql`UPDATE challenges SET featuredMonth = month WHERE id = ${id}`);
    return readChallenge(context, caller, id, tx);
  });
}
