import { Refusal, type Challenge } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Caller } from '../../requests/caller.ts';
import { lockChallengeFor } from '../lookups/challenges.ts';
import { overdueWithCreator } from '../lookups/entries.ts';
import { changeAudience } from '../reviewQueues/queues.ts';
import { readChallenge } from './browsing.ts';

/** Only a member can do this for their entries: they were told that the creator alone sees them. */
export function askModerator(context: Context, caller: Caller, id: string): Promise<Challenge> {
  return context.db.write(async tx => {
    const { challenge } = await lockChallengeFor(tx, caller, id);
    if (challenge.visibility === 'public') {
      throw new Refusal('forbidden', 'Moderators already review a public challenge.');
    }
    const overdue = await overdueWithCreator(
      tx,
      { challengeId: id, userId: caller.id },
      context.now(),
    );
    if (overdue.length === 0) {
      throw new Refusal('nothing_overdue');
    }
    await changeAudience(
      tx,
      overdue.filter(({ audience }) => audience === 'creator'),
      'both',
    );
    return readChallenge(context, caller, id, tx);
  });
}
