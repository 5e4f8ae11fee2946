import { Refusal, type Page, type PageQuery, type SuspendedPerson } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { finishOrLeaveToUpkeep } from '../../context/finishing.ts';
import type { Reader } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { sql } from '../../database/sql.ts';
import { writeInSteps } from '../../database/steps.ts';
import { SUSPENSIONS } from '../../models/Suspension.ts';
import { USERS } from '../../models/User.ts';
import type { Caller } from '../../requests/caller.ts';
import { presentSeqPage, seqBelow } from '../../requests/paging.ts';
import { presentSuspension } from '../accounts/presenter.ts';
import { endSignIns } from '../accounts/signIns.ts';
import { findUser } from '../lookups/otherUsers.ts';
import { PERSON, presentPerson } from '../lookups/users.ts';
import { requireModerator } from '../permissions/permissions.ts';
import { pauseOrResumeReportsBy } from '../reports/pausing.ts';

const SUSPENDED_PERSON = SUSPENSIONS.as('s').and(PERSON.orNull());

function updateReportsBy(context: Context, userId: string): Promise<void> {
  return finishOrLeaveToUpkeep(context, 'pausing or resuming reports', () =>
    writeInSteps(context.db, tx => pauseOrResumeReportsBy(tx, userId)),
  );
}

/** Suspending someone again changes only the reason. */
export async function suspendUser(
  context: Context,
  caller: Caller,
  userId: string,
  reason: string,
): Promise<void> {
  requireModerator(caller);
  await context.db.write(async tx => {
    await lockRows(tx, USERS, [userId]);
    if ((await findUser(tx, userId)).role === 'moderator') {
      throw new Refusal('forbidden', 'A moderator cannot be suspended.');
    }
    if (
      (await tx.execute(
        sql`UPDATE suspensions SET reason = ${reason} WHERE userId = ${userId}`,
      )) === 0
    ) {
      await tx.insert(SUSPENSIONS, { userId, reason, suspendedAt: context.now() });
    }
    await endSignIns(context, tx, { userId });
  });
  await updateReportsBy(context, userId);
}

export async function liftSuspension(
  context: Context,
  caller: Caller,
  userId: string,
): Promise<void> {
  requireModerator(caller);
  await context.db.write(tx => tx.execute(sql`DELETE FROM suspensions WHERE userId = ${userId}`));
  await updateReportsBy(context, userId);
}

export async function listSuspensions(
  db: Reader,
  caller: Caller,
  query: PageQuery,
): Promise<Page<SuspendedPerson>> {
  requireModerator(caller);
  const rows = await db.select(
    SUSPENDED_PERSON,
    sql`FROM suspensions s LEFT JOIN users u ON u.id = s.userId
    WHERE s.seq < ${seqBelow(query)} AND u.deletionRequestedAt IS NULL
    ORDER BY s.seq DESC LIMIT ${query.limit + 1}`,
  );
  return presentSeqPage(rows, query, row => ({
    ...presentPerson(row.userId, row),
    ...presentSuspension(row),
  }));
}
