import { z } from 'zod';
import { NUMBER_LIMITS, TEXT_LIMITS } from '../limits.ts';
import { personSchema } from './account.ts';
import { idField, mediaKeyField, nameField, seenValues, textField } from './fields.ts';

const { postImages } = NUMBER_LIMITS;

const editableFields = z.object({
  title: nameField(TEXT_LIMITS.postTitle),
  description: textField(TEXT_LIMITS.postDescription),
  imageKeys: z
    .array(mediaKeyField, 'Send a list of photo keys.')
    .max(postImages.max, `Use at most ${postImages.max} images.`),
});

export const postChanges = editableFields.partial().extend(seenValues);
export const postInput = editableFields.extend({
  id: idField.optional(),
  imageKeys: editableFields.shape.imageKeys.default([]),
});

export const postSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  authorId: z.string(),
  author: personSchema,
  title: z.string(),
  description: z.string(),
  imageKeys: z.array(z.string()),
  likeCount: z.number(),
  commentCount: z.number(),
  liked: z.boolean(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
  /** Hidden by reports; only its author still gets it. */
  hidden: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

export const commentInput = z.object({
  id: idField.optional(),
  text: textField(TEXT_LIMITS.comment),
});

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  author: personSchema,
  text: z.string(),
  createdAt: z.string(),
});
export type Comment = z.infer<typeof commentSchema>;
