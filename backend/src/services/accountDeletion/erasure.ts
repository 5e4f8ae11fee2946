import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { list, sql } from '../../database/sql.ts';
import { changeInSteps, changeSome, ROWS_PER_STEP, writeInSteps } from '../../database/steps.ts';
import { ENTRIES } from '../../models/Entry.ts';

async function deleteSomeEntries(tx: Writer, userId: string): Promise<boolean> {
  const seqs = await tx.pluck(
    ENTRIES,
    'seq',
    sql`FROM entries WHERE userId = ${userId} LIMIT ${ROWS_PER_STEP}`,
  );
  // An entry's decisions would go with it, but each entry can have dozens.
  if (await changeSome(tx, sql`DELETE FROM decisions WHERE entrySeq IN ${list(seqs)}`)) {
    return true;
  }
  await tx.execute(sql`DELETE FROM entries WHERE seq IN ${list(seqs)}`);
  return seqs.length === ROWS_PER_STEP;
}

/** Erases what is left of a withdrawn account. None of it counts anywhere, so no parent is locked. */
export async function eraseAccount({ db, now }: Context, userId: string): Promise<void> {
  await writeInSteps(db, tx => deleteSomeEntries(tx, userId));
  for (const statement of [
    sql`UPDATE entries SET reviewerId = NULL, reason = NULL WHERE reviewerId = ${userId}`,
    sql`UPDATE decisions SET reviewerId = NULL, reason = NULL WHERE reviewerId = ${userId}`,
    sql`DELETE FROM past_reviews WHERE queue = ${userId}`,
    sql`DELETE FROM participations WHERE userId = ${userId}`,
    sql`DELETE FROM withdrawals WHERE userId = ${userId}`,
    sql`DELETE FROM comments WHERE authorId = ${userId}`,
    sql`DELETE FROM cleared_names WHERE userId = ${userId}`,
    sql`DELETE FROM user_badges WHERE userId = ${userId}`,
    sql`DELETE FROM water_logs WHERE userId = ${userId}`,
    sql`DELETE FROM hydration_settings WHERE userId = ${userId}`,
  ]) {
    await changeInSteps(db, statement);
  }
  await db.write(tx =>
    tx.execute(sql`UPDATE users SET points = 0, erasedAt = ${now()} WHERE id = ${userId}`),
  );
}
