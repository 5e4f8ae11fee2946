import type { ProgressEntry, ReviewCounts, ReviewItem, ReviewQuery } from '@wlc/domain';
import { usePages, useRecord, type Loaded, type Paged } from './useQueries.ts';

const QUEUE_PAGE = 60;

export type QueueFilters = Omit<ReviewQuery, 'cursor' | 'limit'>;

export function useReviewQueue(filters: QueueFilters): Paged<ReviewItem> {
  return usePages('listReviews', { query: { ...filters, limit: QUEUE_PAGE } });
}

export function useReviewCounts(): Loaded<ReviewCounts> {
  return useRecord('countReviews');
}

export function useEarlierProofs(id: string): Paged<ProgressEntry> {
  return usePages('listEarlierProofs', { params: { id } });
}
