import { setImmediate } from 'node:timers/promises';
import { monthOf, type Challenge, type Page, type PageQuery } from '@wlc/domain';
import { backlog } from '../../config/backlog.ts';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { CHALLENGES, type ChallengeRow } from '../../models/Challenge.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, seqAbove, seqBelow } from '../../requests/paging.ts';
import { dateIn } from '../../time/timeZones.ts';
import { findChallengeFor, findParticipation } from '../lookups/challenges.ts';
import { presentChallenge } from './presenter.ts';

export async function readChallenge(
  context: Context,
  caller: Caller,
  id: string,
  db: Reader = context.db,
): Promise<Challenge> {
  return presentChallenge(context, db, caller, await findChallengeFor(db, caller, id));
}

// Someone can be in any number of challenges, each with hundreds of entries.
const ENTRIES_PER_REPLY = 3000;
const CHALLENGES_PER_TURN = 5;
// As many as Home shows. A longer list is long work, and gives way to new connections.
const PROMPT_CHALLENGES = 20;

/** The first of these challenges: as many as one reply can hold, and at least one. */
export async function presentChallenges(
  context: Context,
  caller: Caller,
  rows: ChallengeRow[],
): Promise<Challenge[]> {
  const { db } = context;
  const presented: Challenge[] = [];
  let entries = 0;
  for (const challenge of rows) {
    const participation = await findParticipation(db, challenge.id, caller.id);
    const shown = await presentChallenge(context, db, caller, { challenge, participation });
    presented.push(shown);
    entries += shown.me?.marks.length ?? 0;
    if (entries >= ENTRIES_PER_REPLY) {
      break;
    }
    if (presented.length % CHALLENGES_PER_TURN === 0) {
      await (presented.length > PROMPT_CHALLENGES ? backlog.cleared() : setImmediate());
    }
  }
  return presented;
}

const LISTED_CHALLENGE = CHALLENGES.as('c');

type Switch = 'true' | 'false';

/** The caller's challenges come newest first; a month's in the order they were published. */
export async function listChallenges(
  context: Context,
  caller: Caller,
  query: PageQuery & { month?: string; mine?: Switch; includeLeft?: Switch },
): Promise<Page<Challenge>> {
  const month = query.month ?? monthOf(dateIn(caller.timeZone, context.now()));
  const leftWithEntries = sql`OR EXISTS (
    SELECT 1 FROM entries e WHERE e.userId = p.userId AND e.challengeId = p.challengeId)`;
  const source =
    query.mine === 'true'
      ? sql`participations p JOIN challenges c ON c.id = p.challengeId
          WHERE p.userId = ${caller.id} AND c.deletedAt IS NULL AND c.seq < ${seqBelow(query)}
            AND (p.state = 'active' OR (c.visibility = 'private' AND c.creatorId = p.userId)
              ${query.includeLeft === 'true' ? leftWithEntries : sql``})
          ORDER BY c.seq DESC`
      : sql`challenges c WHERE c.month = ${month} AND c.seq > ${seqAbove(query)} ORDER BY c.seq`;
  const rows = await context.db.select(
    LISTED_CHALLENGE,
    sql`FROM ${source} LIMIT ${query.limit + 1}`,
  );
  const items = await presentChallenges(context, caller, rows.slice(0, query.limit));
  return { items, nextCursor: cutPage(rows, { limit: items.length }, row => row.seq).nextCursor };
}
