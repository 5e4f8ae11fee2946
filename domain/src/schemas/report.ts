import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { personSchema } from './account.ts';
import { idField, textField } from './fields.ts';

const targetTypeField = z.enum(['post', 'comment', 'message'], 'Choose post, comment or message.');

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

/** A report as a moderator sees it: with the reported item, and nothing around it. */
export const openReportSchema = reportSchema.extend({
  target: z.object({
    author: personSchema,
    title: z.string().nullable(),
    text: z.string(),
    imageKeys: z.array(z.string()),
    hidden: z.boolean(),
  }),
});
export type OpenReport = z.infer<typeof openReportSchema>;
