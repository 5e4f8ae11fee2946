import { monthOf, Refusal, type Challenge } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import type { Caller } from '../../requests/caller.ts';
import { findChallenge, lockChallengeFor, type ChallengeView } from '../lookups/challenges.ts';
import { requireManager } from '../permissions/permissions.ts';
import { readChallenge } from './browsing.ts';

const CHALLENGE_ID = CHALLENGES.pick('id');

function featuredIn(month: string): Sql {
  return sql`FROM challenges WHERE featuredMonth = ${month}`;
}

function firstPublishedIn(month: string, count: number): Sql {
  return sql`FROM challenges WHERE month = ${month} ORDER BY seq LIMIT ${count}`;
}

/**
 * Locks the challenges that may gain or lose the featured place of these months, along with
 * `others`: the featured one and the first two, since the first may be leaving.
 */
export async function lockFeatureCandidates(
  tx: Writer,
  months: (string | null)[],
  others: string[] = [],
): Promise<void> {
  const ids = [...others];
  for (const month of new Set(months.filter(month => month !== null))) {
    ids.push(...(await tx.pluck(CHALLENGES, 'id', featuredIn(month))));
    ids.push(...(await tx.pluck(CHALLENGES, 'id', firstPublishedIn(month, 2))));
  }
  await lockRows(tx, CHALLENGES, ids);
}

/** `lockChallengeFor`, for a change that may alter which challenge is featured. */
export async function lockChallengeWithItsMonth(
  tx: Writer,
  caller: Caller,
  id: string,
  newStartDate?: string,
): Promise<ChallengeView> {
  const month = (await findChallenge(tx, id))?.month;
  if (month) {
    await lockFeatureCandidates(tx, [month, newStartDate ? monthOf(newStartDate) : null], [id]);
  }
  return lockChallengeFor(tx, caller, id);
}

/** Features the month's first published challenge, unless the month has a featured one already. */
export async function ensureFeatured(tx: Writer, month: string | null): Promise<void> {
  // These reads lock, in case a challenge was published since the candidates were listed.
  if (month === null || (await tx.lock(CHALLENGE_ID, featuredIn(month))).length > 0) {
    return;
  }
  const [first] = await tx.lock(CHALLENGE_ID, firstPublishedIn(month, 1));
  if (first) {
    await tx.execute(sql`UPDATE challenges SET featuredMonth = month WHERE id = ${first.id}`);
  }
}

export function featureChallenge(context: Context, caller: Caller, id: string): Promise<Challenge> {
  return context.db.write(async tx => {
    const { challenge } = await lockChallengeWithItsMonth(tx, caller, id);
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
