import { BLOCKS_PER_ACCOUNT, Refusal, type Page, type PageQuery, type Person } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { sql } from '../../database/sql.ts';
import { changeSome } from '../../database/steps.ts';
import { BLOCKS } from '../../models/Block.ts';
import { USERS } from '../../models/User.ts';
import type { Caller } from '../../requests/caller.ts';
import { presentSeqPage, seqBelow } from '../../requests/paging.ts';
import { findUser } from '../lookups/otherUsers.ts';
import { lockUser, PERSON, presentPerson } from '../lookups/users.ts';

const BLOCKED_PERSON = BLOCKS.as('b').and(PERSON);

export function hasBlocked(db: Reader, blockerId: string, blockedId: string): Promise<boolean> {
  return db.exists(sql`FROM blocks WHERE blockedId = ${blockedId} AND blockerId = ${blockerId}`);
}

export function blockUser({ db }: Context, caller: Caller, blockedId: string): Promise<void> {
  if (blockedId === caller.id) {
    throw new Refusal('forbidden', 'You cannot block yourself.');
  }
  return db.write(async tx => {
    await lockRows(tx, USERS, [caller.id, blockedId]);
    await lockUser(tx, caller.id);
    await findUser(tx, blockedId);
    if (await hasBlocked(tx, caller.id, blockedId)) {
      return;
    }
    const blocks = await tx.pluck(BLOCKS, 'seq', sql`FROM blocks WHERE blockerId = ${caller.id}`);
    if (blocks.length >= BLOCKS_PER_ACCOUNT) {
      throw new Refusal(
        'forbidden',
        `You can block at most ${BLOCKS_PER_ACCOUNT} people. Unblock someone first.`,
      );
    }
    await tx.insert(BLOCKS, { blockerId: caller.id, blockedId });
  });
}

export async function unblockUser(
  { db }: Context,
  caller: Caller,
  blockedId: string,
): Promise<void> {
  await db.write(tx =>
    tx.execute(sql`DELETE FROM blocks WHERE blockedId = ${blockedId} AND blockerId = ${caller.id}`),
  );
}

export async function listBlocks(
  db: Reader,
  caller: Caller,
  query: PageQuery,
): Promise<Page<Person>> {
  const rows = await db.select(
    BLOCKED_PERSON,
    sql`FROM blocks b JOIN users u ON u.id = b.blockedId
    WHERE b.blockerId = ${caller.id} AND b.seq < ${seqBelow(query)} AND u.deletionRequestedAt IS NULL
    ORDER BY b.seq DESC LIMIT ${query.limit + 1}`,
  );
  return presentSeqPage(rows, query, row => presentPerson(row.blockedId, row));
}

/** One step of deleting an account: the blocks by it and of it. Resolves to whether there are more. */
export async function deleteBlocksOf(tx: Writer, userId: string): Promise<boolean> {
  return (
    (await changeSome(tx, sql`DELETE FROM blocks WHERE blockerId = ${userId}`)) ||
    changeSome(tx, sql`DELETE FROM blocks WHERE blockedId = ${userId}`)
  );
}
