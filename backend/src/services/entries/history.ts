import { Refusal, type Page, type PageQuery, type ProgressEntry } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { sql } from '../../database/sql.ts';
import type { EntryRow } from '../../models/Entry.ts';
import type { Caller } from '../../requests/caller.ts';
import { presentSeqPage, seqBelow } from '../../requests/paging.ts';
import { findChallengeFor } from '../lookups/challenges.ts';
import { isInAudience } from '../permissions/permissions.ts';
import { findReviewable } from '../reviewQueues/queues.ts';
import { hasModeratorBesides, presentEntry } from './presenter.ts';

export async function listMyEntries(
  { db }: Context,
  caller: Caller,
  challengeId: string,
  query: PageQuery,
): Promise<Page<ProgressEntry>> {
  await findChallengeFor(db, caller, challengeId);
  const rows = await db.select<EntryRow>(sql`
    SELECT * FROM entries
    WHERE userId = ${caller.id} AND challengeId = ${challengeId} AND seq < ${seqBelow(query)}
    ORDER BY seq DESC LIMIT ${query.limit + 1}`);
  const hasModerator = await hasModeratorBesides(db, caller.id);
  return presentSeqPage(rows, query, row => presentEntry(row, hasModerator));
}

/** Those with the same audience, so a takeover shows moderators nothing that the creator decided. */
export async function listEarlierProofs(
  { db }: Context,
  caller: Caller,
  entryId: string,
  query: PageQuery,
): Promise<Page<ProgressEntry>> {
  const entry = await findReviewable(db, entryId);
  if (!entry || entry.userId === caller.id || !isInAudience(entry, caller)) {
    throw new Refusal('not_found');
  }
  const rows = await db.select<EntryRow>(sql`
    SELECT * FROM entries
    WHERE userId = ${entry.userId} AND challengeId = ${entry.challengeId} AND audience = ${entry.audience}
      AND photoKey IS NOT NULL AND seq < ${Math.min(entry.seq, seqBelow(query))}
    ORDER BY seq DESC LIMIT ${query.limit + 1}`);
  return presentSeqPage(rows, query, presentEntry);
}
