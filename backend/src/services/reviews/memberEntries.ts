import {
  audiencesOpenTo,
  hostsChallenge,
  managesChallenge,
  PROOF_AUDIENCES,
  proofAudience,
  Refusal,
  type MemberEntries,
  type PageQuery,
  type ProofAudience,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { list, sql } from '../../database/sql.ts';
import { ENTRIES } from '../../models/Entry.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, seqBelow } from '../../requests/paging.ts';
import { findChallenge, viewFor } from '../lookups/challenges.ts';
import { PERSON, presentPerson } from '../lookups/users.ts';
import { reviewItems } from './items.ts';

/** A member's month, as far as the caller may review each entry. Their own is theirs to see. */
export async function listMemberEntries(
  context: Context,
  caller: Caller,
  { id, userId }: { id: string; userId: string },
  query: PageQuery,
): Promise<MemberEntries> {
  const { db } = context;
  const challenge = await findChallenge(db, id);
  if (challenge?.deletedAt !== null) {
    throw new Refusal('not_found', 'This challenge was not found.');
  }
  const isOwn = userId === caller.id;
  const audiences: readonly ProofAudience[] = isOwn
    ? PROOF_AUDIENCES
    : audiencesOpenTo(caller, { ...challenge, userId });
  const visible = sql`FROM entries
    WHERE userId = ${userId} AND challengeId = ${id} AND audience IN ${list(audiences)}`;
  // A moderator learns nothing of a private challenge until they join it or have an entry to review.
  if (!managesChallenge(challenge, caller) && !(await db.exists(visible))) {
    await viewFor(db, caller.id, challenge);
    if (!audiences.includes(proofAudience(challenge, userId))) {
      throw new Refusal('forbidden', 'Only whoever reviews these entries can see them.');
    }
  }
  const member = await db.first(
    PERSON,
    sql`FROM participations p JOIN users u ON u.id = p.userId
      WHERE p.userId = ${userId} AND p.challengeId = ${id} AND u.deletionRequestedAt IS NULL`,
  );
  if (!member) {
    throw new Refusal('not_found', 'That person is not in this challenge.');
  }
  const seqs = await db.pluck(
    ENTRIES,
    'seq',
    sql`${visible} AND seq < ${seqBelow(query)} ORDER BY seq DESC LIMIT ${query.limit + 1}`,
  );
  const { items, nextCursor } = cutPage(seqs, query, seq => seq);
  const { title, visibility, startDate, endDate } = challenge;
  return {
    items: await reviewItems(context, items),
    nextCursor,
    member: { ...presentPerson(userId, member), isCreator: hostsChallenge(challenge, userId) },
    challenge: { id, title, visibility, startDate, endDate },
  };
}
