import { z } from 'zod';
import { NUMBER_LIMITS, TEXT_LIMITS } from '../limits.ts';
import { ENTRY_STATUSES } from '../rules/slots.ts';
import { personSchema } from './account.ts';
import { activitySchema, challengeSchema, visibilityField } from './challenge.ts';
import { entrySchema } from './entry.ts';
import { idField, optionalTextField, pageOf, pageQuery } from './fields.ts';

const { decisions } = NUMBER_LIMITS;

export const reviewQuery = pageQuery.extend({
  challengeId: idField.optional(),
  activityId: idField.optional(),
  visibility: visibilityField.optional(),
  order: z.enum(['oldest', 'newest'], 'Choose oldest or newest.').default('oldest'),
});
export type ReviewQuery = z.output<typeof reviewQuery>;

export const decisionInput = z.object({
  entryId: idField,
  status: z.enum(['approved', 'rejected'], 'Choose approved or rejected.'),
  reason: optionalTextField(TEXT_LIMITS.reason),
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
  outcome: z.enum(['applied', 'already_reviewed', 'own_entry', 'not_found']),
  /** With `already_reviewed`: the decision that stands, and who made it. */
  status: z.enum(ENTRY_STATUSES).optional(),
  reviewerId: z.string().nullish(),
});
export type DecisionResult = z.infer<typeof decisionResultSchema>;

const reviewedChallenge = challengeSchema.pick({ id: true, title: true, visibility: true });

export const reviewItemSchema = entrySchema.extend({
  member: personSchema,
  activity: activitySchema,
  challenge: reviewedChallenge,
  flags: z.array(z.enum(['overdue', 'sent_late', 'resubmitted', 'reused_photo'])),
  /** False when the member could not resubmit after a rejection now. */
  answerable: z.boolean(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type ReviewFlag = ReviewItem['flags'][number];

export const reviewQueueSchema = pageOf(reviewItemSchema).extend({ total: z.number() });
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;

/** What waits for the caller, counted for the queue's filters. */
export const reviewCountsSchema = z.object({
  public: z.number(),
  private: z.number(),
  challenges: z.array(
    reviewedChallenge.extend({
      pending: z.number(),
      activities: z.array(z.object({ id: z.string(), name: z.string(), pending: z.number() })),
    }),
  ),
});
export type ReviewCounts = z.infer<typeof reviewCountsSchema>;
