import { PROOF_AUDIENCES, proofAudience, reviewerQueues } from '@wlc/domain';
import type { Writer } from '../../database/database.ts';
import { list, sql } from '../../database/sql.ts';
import { REVIEWABLE } from '../lookups/entries.ts';
import { changeAudience } from './queues.ts';

/** Passes on what a deleted creator had not decided, once their challenges have no creator. */
export async function handOverQueue(tx: Writer, formerCreatorId: string): Promise<void> {
  const ownQueues = reviewerQueues({ id: formerCreatorId, role: 'member' });
  const waiting = await tx.select(
    REVIEWABLE,
    sql`FROM pending_reviews r JOIN entries e ON e.seq = r.entrySeq
      JOIN challenges c ON c.id = e.challengeId WHERE r.queue IN ${list(ownQueues)}`,
  );
  for (const audience of PROOF_AUDIENCES) {
    const entries = waiting.filter(entry => proofAudience(entry, entry.userId) === audience);
    await changeAudience(tx, entries, audience);
  }
}
