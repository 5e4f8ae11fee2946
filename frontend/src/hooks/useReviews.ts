import type { ProgressEntry, ReviewCounts, ReviewItem, ReviewQuery } from '@wlc/domain';
import { useEffect } from 'react';
import { onForegroundChange } from '../device/foreground.ts';
import { releaseDecisions } from '../services/heldDecisions.ts';
import { waitsForBeingLate } from '../services/lateBatches.ts';
import { useDecisions } from '../store/decisions.ts';
import {
  useAllPages,
  usePages,
  useRecord,
  type Loaded,
  type Paged,
  type Pages,
} from './useQueries.ts';

const QUEUE_PAGE = 60;
const FULL_PAGE = { limit: 100 };
const REFRESH_MS = 10_000;

export type QueueFilters = Omit<ReviewQuery, 'cursor' | 'limit'>;

/** Leaves out what I have decided, which the server may not have heard of yet. */
function useUndecided(pages: Paged<ReviewItem>): Paged<ReviewItem> {
  const decidedIds = useDecisions(state => state.decidedIds);
  return { ...pages, data: pages.data?.filter(({ id }) => !decidedIds.has(id)) };
}

export function useReviewQueue(filters: QueueFilters): Paged<ReviewItem> {
  const query = { ...filters, limit: QUEUE_PAGE };
  return useUndecided(usePages('listReviews', { query }, { everyMs: REFRESH_MS }));
}

/** All of them or none, so that a batch is never decided on a part of it. */
export function useLateEntries(challengeId: string, userId: string): Paged<ReviewItem> {
  const query = { challengeId, userId, ...FULL_PAGE };
  const pages = useUndecided(useAllPages('listReviews', { query }));
  return { ...pages, data: pages.hasMore ? undefined : pages.data?.filter(waitsForBeingLate) };
}

export function useReviewed(challengeId: string | undefined): Paged<ReviewItem> {
  return usePages('listReviewed', { query: { challengeId } });
}

export function useMemberEntries(id: string, userId: string): Pages<'listMemberEntries'> {
  return useAllPages('listMemberEntries', { params: { id, userId }, query: FULL_PAGE });
}

export function useReviewCounts(): Loaded<ReviewCounts> & { updatedAt: number } {
  return useRecord('countReviews', {}, { everyMs: REFRESH_MS });
}

/** Whether anyone could review my proofs in a challenge of my own. True until the server says. */
export function useHasOtherModerator(): boolean {
  return useRecord('countReviews').data?.hasOtherModerator ?? true;
}

export function useEarlierProofs(id: string): Paged<ProgressEntry> {
  return usePages('listEarlierProofs', { params: { id } });
}

/** For a screen on which entries are decided: Undo ends on leaving it or the app. */
export function useUndoWhileOpen(): void {
  useEffect(() => {
    const stopWatching = onForegroundChange(isInFront => isInFront || releaseDecisions());
    return () => {
      stopWatching();
      releaseDecisions();
    };
  }, []);
}
