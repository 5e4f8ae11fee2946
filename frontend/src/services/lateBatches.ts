import type { ReviewItem } from '@wlc/domain';
import { groupBy } from 'es-toolkit/array';

/** A no-proof entry that waits only because it arrived very late. */
export function waitsForBeingLate({ activity, sentLate, resubmitOf }: ReviewItem): boolean {
  return !activity.proofRequired && sentLate && resubmitOf === null;
}

/** One member's late entries in one challenge, as far as they have been loaded. */
export interface LateBatch extends Pick<ReviewItem, 'id' | 'member' | 'challenge'> {
  entries: ReviewItem[];
}

export type QueueTile = ReviewItem | LateBatch;

export function isBatch(tile: QueueTile): tile is LateBatch {
  return 'entries' in tile;
}

function batchIdOf({ userId, challengeId }: ReviewItem): string {
  return `${userId}/${challengeId}`;
}

/**
 * The queue with each batch in the place of its first entry. A lone late entry is a batch only
 * while others may be out of sight, which is when the queue is not `whole`.
 */
export function withLateBatches(items: ReviewItem[], { whole }: { whole: boolean }): QueueTile[] {
  const batches = groupBy(items.filter(waitsForBeingLate), batchIdOf);
  return items.flatMap((item): QueueTile[] => {
    const id = batchIdOf(item);
    const entries = waitsForBeingLate(item) ? batches[id] : undefined;
    if (!entries || (whole && entries.length === 1)) {
      return [item];
    }
    const { member, challenge } = item;
    return entries[0] === item ? [{ id, member, challenge, entries }] : [];
  });
}
