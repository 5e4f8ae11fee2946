import { z } from 'zod';
import { entryInput, entrySchema } from '../schemas/entry.ts';
import { pageOf, pageQuery, tombstoneSchema } from '../schemas/fields.ts';
import {
  decisionResultSchema,
  decisionsInput,
  reviewCountsSchema,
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
    summary: 'Approve or reject proofs',
    body: decisionsInput,
    reply: z.object({ results: z.array(decisionResultSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
