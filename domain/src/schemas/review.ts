import { z } from 'zod';
import { NUMBER_LIMITS, TEXT_LIMITS } from '../limits.ts';
import { ENTRY_STATUSES } from '../rules/slots.ts';
import { activitySchema, challengeSchema, visibilityField } from './challenge.ts';
import { entryPersonSchema, entrySchema, verdictField } from './entry.ts';
import { idField, optionalTextField, pageOf, pageQuery } from './fields.ts';

const { decisions } = NUMBER_LIMITS;

export const reviewQuery = pageQuery.extend({
  challengeId: idField.optional(),
  activityId: idField.optional(),
  userId: idField.optional(),
  visibility: visibilityField.optional(),
  order: z.enum(['oldest', 'newest'], 'Choose oldest or newest.').default('oldest'),
});
export type ReviewQuery = z.output<typeof reviewQuery>;

export const reviewedQuery = reviewQuery.omit({ userId: true, order: true });
export type ReviewedQuery = z.output<typeof reviewedQuery>;

export const decisionInput = z
  .object({
    entryId: idField,
    status: verdictField,
    reason: optionalTextField(TEXT_LIMITS.reason),
    /** The status that the reviewer saw; `pending` if absent. */
    from: z.enum(ENTRY_STATUSES, 'Choose pending, approved or rejected.').optional(),
  })
  .refine(({ from, status }) => from !== status, {
    path: ['from'],
    error: 'A second look must change the status.',
  })
  .refine(({ from, reason }) => from !== 'approved' || Boolean(reason), {
    path: ['reason'],
    error: 'Give a reason for taking an approval back.',
  });
export type Decision = z.output<typeof decisionInput>;

export const decisionsInput = z.object({
  decisions: z
    .array(decisionInput, 'Send a list of decisions.')
    .min(decisions.min, 'Send at least one decision.')
    .max(decisions.max, `Send at most ${decisions.max} decisions at once.`),
});

export const decisionResultSchema = z.object({
  entryId: z.string(),
  outcome: z.enum([
    'applied',
    'already_reviewed',
    'own_entry',
    'not_found',
    'results_final',
    'slot_taken',
    'too_many_decisions',
  ]),
  /** With `already_reviewed`: the decision that stands, and who made it. */
  status: z.enum(ENTRY_STATUSES).optional(),
  reviewerId: z.string().nullish(),
});
export type DecisionResult = z.infer<typeof decisionResultSchema>;

const reviewedChallenge = challengeSchema.pick({ id: true, title: true, visibility: true });

export const reviewItemSchema = entrySchema.extend({
  member: entryPersonSchema,
  activity: activitySchema,
  challenge: reviewedChallenge,
  flags: z.array(z.enum(['overdue', 'sent_late', 'resubmitted', 'reused_photo', 'for_yesterday'])),
  /** False when the member could not resubmit after a rejection now. */
  answerable: z.boolean(),
  /** The challenge's results are final, so there is no second look. */
  resultsFinal: z.boolean().default(false),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type ReviewFlag = ReviewItem['flags'][number];

export const reviewQueueSchema = pageOf(reviewItemSchema).extend({ total: z.number() });
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;

export const memberEntriesSchema = pageOf(reviewItemSchema).extend({
  member: entryPersonSchema,
  challenge: reviewedChallenge.extend({ startDate: z.string(), endDate: z.string() }),
});
export type MemberEntries = z.infer<typeof memberEntriesSchema>;

/** What waits for the caller, counted for the queue's filters. */
export const reviewCountsSchema = z.object({
  public: z.number(),
  private: z.number(),
  /** False when nobody could review the caller's proofs in a challenge of their own. */
  hasOtherModerator: z.boolean().default(true),
  challenges: z.array(
    reviewedChallenge.extend({
      pending: z.number(),
      activities: z.array(z.object({ id: z.string(), name: z.string(), pending: z.number() })),
    }),
  ),
});
export type ReviewCounts = z.infer<typeof reviewCountsSchema>;
