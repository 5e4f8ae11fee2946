import { z } from 'zod';
import { entryInput, entrySchema } from '../schemas/entry.ts';
import { pageOf, pageQuery, tombstoneSchema } from '../schemas/fields.ts';
import {
  decisionResultSchema,
  decisionsInput,
  memberEntriesSchema,
  reviewCountsSchema,
  reviewedQuery,
  reviewItemSchema,
  reviewQuery,
  reviewQueueSchema,
} from '../schemas/review.ts';
import type { Endpoint } from './endpoint.ts';

export const entryEndpoints = {
  createEntry: {
    method: 'post',
    path: '/entries',
    summary: 'Log an activity',
    body: entryInput,
    creates: true,
    reply: entrySchema.or(tombstoneSchema),
  },
  withdrawEntry: {
    method: 'delete',
    path: '/entries/{id}',
    summary: 'Withdraw my pending or approved entry',
  },
  eraseEntryPhoto: {
    method: 'delete',
    path: '/entries/{id}/photo',
    summary: 'Erase the photo of my rejected entry, or of an approved one once results are final',
  },
  listMemberEntries: {
    method: 'get',
    path: '/challenges/{id}/participants/{userId}/entries',
    summary: "A member's entries that I may review, newest first",
    query: pageQuery,
    reply: memberEntriesSchema,
  },
  listMyEntries: {
    method: 'get',
    path: '/challenges/{id}/entries',
    summary: 'My entries, newest first',
    query: pageQuery,
    reply: pageOf(entrySchema),
  },
  listReviews: {
    method: 'get',
    path: '/reviews',
    summary: 'Proofs that I may review',
    query: reviewQuery,
    reply: reviewQueueSchema,
  },
  listReviewed: {
    method: 'get',
    path: '/reviews/decided',
    summary: 'Decided entries that I may review, the latest decision first',
    query: reviewedQuery,
    reply: pageOf(reviewItemSchema),
  },
  countReviews: {
    method: 'get',
    path: '/reviews/counts',
    summary: 'How many proofs wait for me, and where',
    reply: reviewCountsSchema,
  },
  listEarlierProofs: {
    method: 'get',
    path: '/reviews/{id}/earlier',
    summary: "The same member's earlier proofs in that challenge, newest first",
    query: pageQuery,
    reply: pageOf(entrySchema),
  },
  decide: {
    method: 'post',
    path: '/reviews',
    summary: 'Approve or reject entries, or take a second look',
    body: decisionsInput,
    reply: z.object({ results: z.array(decisionResultSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
