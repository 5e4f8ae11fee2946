import { INVITE_CODE_LENGTH, Refusal, type Challenge } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { randomCode } from '../../random/randomCode.ts';
import type { Caller } from '../../requests/caller.ts';
import { lockChallengeFor } from '../lookups/challenges.ts';
import { requireManager } from '../permissions/permissions.ts';
import { readChallenge } from './browsing.ts';

export async function unusedInviteCode(tx: Writer): Promise<string> {
  const code = randomCode(INVITE_CODE_LENGTH);
  const taken = await tx.exists(sql`FROM challenges WHERE inviteCode = ${code}`);
  return taken ? unusedInviteCode(tx) : code;
}

export function replaceInviteCode(
  context: Context,
  caller: Caller,
  id: string,
): Promise<Challenge> {
  return context.db.write(async tx => {
    const { challenge } = await lockChallengeFor(tx, caller, id);
    requireManager(challenge, caller);
    if (challenge.visibility === 'public') {
      throw new Refusal('forbidden', 'A public challenge has no invite code.');
    }
    await tx.execute(
      sql`UPDATE challenges SET inviteCode = ${await unusedInviteCode(tx)} WHERE id = ${id}`,
    );
    return readChallenge(context, caller, id, tx);
  });
}
