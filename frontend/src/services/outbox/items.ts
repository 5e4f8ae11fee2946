import { z } from 'zod';
import { MIGRATIONS } from '../../storage/migrations.ts';
import { storedFormat } from '../../storage/storedFormat.ts';

const entry = z.object({
  kind: z.literal('entry'),
  challengeId: z.string(),
  challengeTitle: z.string(),
  activityId: z.string(),
  activityName: z.string(),
  note: z.string().nullable(),
  loggedAt: z.string(),
  /** The app's own reckoning, for showing it until the server answers. */
  dayDate: z.string(),
  resubmitOf: z.string().nullable(),
});

const post = z.object({
  kind: z.literal('post'),
  groupId: z.string(),
  groupName: z.string(),
  title: z.string(),
  description: z.string(),
});

const water = z.object({
  kind: z.literal('water'),
  amountMl: z.number(),
  loggedAt: z.string(),
  dayDate: z.string(),
});

const itemSchema = z.object({
  id: z.string(),
  order: z.number(),
  content: z.discriminatedUnion('kind', [entry, post, water]),
  /** `key` is null until the photo is uploaded. */
  photos: z.array(z.object({ name: z.string(), key: z.string().nullable() })),
  /** Why it is "Not sent"; null while it is queued. */
  failure: z.string().nullable(),
  /** How long it has been tried against nothing but server errors. */
  erringMs: z.number(),
});

export const itemFormat = storedFormat(MIGRATIONS.outboxItem, itemSchema);

export type Content = z.infer<typeof itemSchema>['content'];
export type Kind = Content['kind'];
export type OutboxItem<K extends Kind = Kind> = z.infer<typeof itemSchema> & {
  content: Extract<Content, { kind: K }>;
};

/** Stored, but damaged or from a newer app. It stays until its owner discards it. */
export interface UnreadableItem {
  id: string;
  text: string;
}

export function isKind<K extends Kind>(item: OutboxItem, kind: K): item is OutboxItem<K> {
  return item.content.kind === kind;
}
