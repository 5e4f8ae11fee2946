import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { personSchema } from './account.ts';
import { entrySummarySchema } from './challenge.ts';
import { idField, instantField, mediaKeyField, optionalTextField } from './fields.ts';

export const entryInput = z.object({
  id: idField.optional(),
  activityId: idField,
  note: optionalTextField(TEXT_LIMITS.note),
  photoKey: mediaKeyField.nullish(),
  loggedAt: instantField.nullish(),
  resubmitOf: idField.nullish(),
  forYesterday: z.boolean('Send true or false.').nullish(),
});
export type EntryInput = z.output<typeof entryInput>;

export const verdictField = z.enum(['approved', 'rejected'], 'Choose approved or rejected.');

/** A member or a reviewer, marked if they created the private challenge that the entry is in. */
export const entryPersonSchema = personSchema.extend({ isCreator: z.boolean().default(false) });

export const pastDecisionSchema = z.object({
  status: verdictField,
  /** Null once that account is deleted. */
  reviewer: entryPersonSchema.nullable(),
  reason: z.string().nullable(),
  decidedAt: z.string(),
});
export type PastDecision = z.infer<typeof pastDecisionSchema>;

export const entrySchema = entrySummarySchema.extend({
  challengeId: z.string(),
  userId: z.string(),
  note: z.string().nullable(),
  photoKey: z.string().nullable(),
  reviewerId: z.string().nullable(),
  reason: z.string().nullable(),
  resubmitOf: z.string().nullable(),
  /** The tap. */
  loggedAt: z.string(),
  /** The server's receipt. */
  createdAt: z.string(),
  forYesterday: z.boolean().default(false),
  /** With no proof and pending, this is why it waits. */
  sentLate: z.boolean().default(false),
  /** Its owner has opened it to moderators as well as the creator. */
  moderatorAsked: z.boolean().default(false),
  /** Oldest first. An entry that was approved at once has none. */
  decisions: z.array(pastDecisionSchema).default([]),
  /** It is pending, and there is no moderator (but its owner) to review it. */
  needsAnotherModerator: z.boolean(),
});
export type ProgressEntry = z.infer<typeof entrySchema>;

/** A decision that its member should hear of: a rejection, or a second look. */
export const decisionNoticeSchema = pastDecisionSchema.omit({ reviewer: true }).extend({
  entryId: z.string(),
  challengeId: z.string(),
  challengeTitle: z.string(),
  activityId: z.string(),
  activityName: z.string(),
  dayDate: z.string(),
  isSecondLook: z.boolean(),
});
export type DecisionNotice = z.infer<typeof decisionNoticeSchema>;
