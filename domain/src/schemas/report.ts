import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { personSchema } from './account.ts';
import { idField, textField } from './fields.ts';

const targetTypeField = z.enum(
  ['post', 'comment', 'message', 'user', 'challenge'],
  'Choose post, comment, message, user or challenge.',
);

export const reportInput = z.object({
  id: idField.optional(),
  targetType: targetTypeField,
  targetId: idField,
  reason: textField(TEXT_LIMITS.reason).default(''),
});

export const resolutionInput = z.object({
  action: z.enum(['keep', 'remove'], 'Choose keep or remove.'),
});

export const reportSchema = z.object({
  id: z.string(),
  targetType: targetTypeField,
  targetId: z.string(),
  reporterId: z.string(),
  reason: z.string(),
  state: z.enum(['open', 'resolved']),
  createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;
export type ReportTargetType = Report['targetType'];

/** An item's words and photos at one moment, and nothing around it. */
export const reportedItemSchema = z.object({
  /** Null for a challenge whose creator has deleted their account. */
  author: personSchema.nullable(),
  title: z.string().nullable(),
  text: z.string(),
  imageKeys: z.array(z.string()),
  hidden: z.boolean(),
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;

/** The oldest open report on an item, standing for them all. */
export const openReportSchema = reportSchema.extend({
  /** The item as it was when it was first reported. */
  target: reportedItemSchema,
  /** The last few other states in which it was reported, ending with how it reads now. Empty if it has not changed. */
  laterVersions: z.array(reportedItemSchema).default([]),
  count: z.number().default(1),
  /** The first few reasons given. */
  reasons: z.array(z.string()).default([]),
  /** The first few who reported it. As one is suspended, the next takes their place. */
  reporters: z.array(personSchema).default([]),
});
export type OpenReport = z.infer<typeof openReportSchema>;
