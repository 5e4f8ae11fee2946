import type { ProgressEntry, ReviewCounts, ReviewItem, ReviewQuery } from '@wlc/domain';
import { usePages, useRecord, type Loaded, type Paged } from './useQueries.ts';

const QUEUE_PAGE = 60;
const REFRESH_MS = 10_000;

export type QueueFilters = Omit<ReviewQuery, 'cursor' | 'limit'>;

export function useReviewQueue(filters: QueueFilters): Paged<ReviewItem> {
  return usePages(
    'listReviews',
    { query: { ...filters, limit: QUEUE_PAGE } },
    { everyMs: REFRESH_MS },
  );
}

export function useReviewCounts(): Loaded<ReviewCounts> & { updatedAt: number } {
  return useRecord('countReviews', {}, { everyMs: REFRESH_MS });
}

export function useEarlierProofs(id: string): Paged<ProgressEntry> {
  return usePages('listEarlierProofs', { params: { id } });
}
