import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { entrySummarySchema } from './challenge.ts';
import { idField, instantField, mediaKeyField, optionalTextField } from './fields.ts';

export const entryInput = z.object({
  id: idField.optional(),
  activityId: idField,
  note: optionalTextField(TEXT_LIMITS.note),
  photoKey: mediaKeyField.nullish(),
  loggedAt: instantField.nullish(),
  resubmitOf: idField.nullish(),
});
export type EntryInput = z.output<typeof entryInput>;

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

  /** It is pending, and there is no moderator (but its owner) to review it. */
  needsAnotherModerator: z.boolean(),
});
export type ProgressEntry = z.infer<typeof entrySchema>;
