import {
  audiencesOpenTo,
  mayReview,
  Refusal,
  type Page,
  type PageQuery,
  type ProgressEntry,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import { list, sql } from '../../database/sql.ts';
import { ENTRIES, type EntryRow } from '../../models/Entry.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, seqBelow } from '../../requests/paging.ts';
import { findChallengeFor } from '../lookups/challenges.ts';
import { findReviewable } from '../lookups/entries.ts';
import { presentEntries } from './presenter.ts';

async function presentPage(
  db: Reader,
  rows: EntryRow[],
  query: PageQuery,
): Promise<Page<ProgressEntry>> {
  const { items, nextCursor } = cutPage(rows, query, row => row.seq);
  return { items: await presentEntries(db, items), nextCursor };
}

export async function listMyEntries(
  { db }: Context,
  caller: Caller,
  challengeId: string,
  query: PageQuery,
): Promise<Page<ProgressEntry>> {
  await findChallengeFor(db, caller, challengeId);
  const rows = await db.select(
    ENTRIES,
    sql`FROM entries
    WHERE userId = ${caller.id} AND challengeId = ${challengeId} AND seq < ${seqBelow(query)}
    ORDER BY seq DESC LIMIT ${query.limit + 1}`,
  );
  return presentPage(db, rows, query);
}

/** A member's proofs from before this entry, as far as the caller may review each. */
export async function listEarlierProofs(
  { db }: Context,
  caller: Caller,
  entryId: string,
  query: PageQuery,
): Promise<Page<ProgressEntry>> {
  const entry = await findReviewable(db, entryId);
  if (!entry || !mayReview(caller, entry)) {
    throw new Refusal('not_found');
  }
  // After a hand-over, moderators still must not see what the creator decided.
  const audiences = audiencesOpenTo(caller, entry);
  const rows = await db.select(
    ENTRIES,
    sql`FROM entries
    WHERE userId = ${entry.userId} AND challengeId = ${entry.challengeId} AND audience IN ${list(audiences)}
      AND photoKey IS NOT NULL AND seq < ${Math.min(entry.seq, seqBelow(query))}
    ORDER BY seq DESC LIMIT ${query.limit + 1}`,
  );
  return presentPage(db, rows, query);
}
