import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { idField, mediaKeyField, nameField, seenValues, textField } from './fields.ts';

const editableFields = z.object({
  name: nameField(TEXT_LIMITS.groupName),
  description: textField(TEXT_LIMITS.groupDescription),
  coverKey: mediaKeyField.nullish(),
});

export const groupChanges = editableFields.partial().extend(seenValues);
export const groupInput = editableFields.extend({
  id: idField.optional(),
  description: editableFields.shape.description.default(''),
});

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  coverKey: z.string().nullable(),
  memberCount: z.number(),
  joined: z.boolean(),
});
export type Group = z.infer<typeof groupSchema>;
