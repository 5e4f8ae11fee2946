import { z } from 'zod';
import { MIGRATIONS } from './migrations.ts';
import { storedFormat } from './storedFormat.ts';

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
  forYesterday: z.boolean(),
});

/** Takes back the entry whose id is `entryId`, whether or not it has arrived yet. */
const withdrawal = entry
  .pick({
    challengeId: true,
    challengeTitle: true,
    activityId: true,
    activityName: true,
    dayDate: true,
  })
  .extend({ kind: z.literal('withdrawal'), entryId: z.string() });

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

/** Takes back the cup whose id is `logId`. */
const waterRemoval = z.object({
  kind: z.literal('waterRemoval'),
  logId: z.string(),
  amountMl: z.number(),
  dayDate: z.string(),
});

/** Follows a discarded item, a try of which may have arrived all the same. No screen lists it. */
const recall = z.object({
  kind: z.literal('recall'),
  recordId: z.string(),
  of: z.discriminatedUnion('kind', [
    // An older app did not record the activity.
    entry
      .pick({ kind: true, challengeId: true, activityId: true, activityName: true })
      .partial({ activityId: true }),
    z.object({ kind: z.enum(['post', 'water', 'message']) }),
  ]),
});

export type Recall = z.infer<typeof recall>;

const itemSchema = z.object({
  id: z.string(),
  order: z.number(),
  content: z.discriminatedUnion('kind', [entry, withdrawal, post, water, waterRemoval, recall]),
  /** `key` is null until the photo is uploaded. */
  photos: z.array(z.object({ name: z.string(), key: z.string().nullable() })),
  /** Why it is "Not sent"; null while it is queued. */
  failure: z.string().nullable(),
  /** How long it has been tried against nothing but server errors. */
  erringMs: z.number(),
});

export const itemFormat = storedFormat(MIGRATIONS.outboxItem, itemSchema);

export type StoredItem = z.infer<typeof itemSchema>;
export type Content = Exclude<StoredItem['content'], Recall>;
export type Kind = Content['kind'];
export type OutboxItem<K extends Kind = Kind> = StoredItem & {
  content: Extract<Content, { kind: K }>;
};

/** Stored, but damaged or from a newer app. It stays until its owner discards it. */
export interface UnreadableItem {
  id: string;
  text: string;
}

/** Items of one lane must reach the server in order. Any other item may pass one that waits. */
function laneOf({ content }: StoredItem): string {
  switch (content.kind) {
    case 'entry':
      return `${content.activityId} ${content.dayDate}`;
    case 'post':
      return content.groupId;
    case 'water':
    case 'waterRemoval':
      return 'water';
    case 'withdrawal':
      return content.entryId;
    case 'recall':
      return content.recordId;
  }
}

/** The activity in which an item frees a slot. */
function activityFreedBy({ content }: StoredItem): string | undefined {
  if (content.kind === 'recall') {
    return content.of.kind === 'entry' ? content.of.activityId : undefined;
  }
  return content.kind === 'withdrawal' ? content.activityId : undefined;
}

/** The lanes that must wait for as long as this item does. */
export function lanesHeldBy(item: StoredItem): string[] {
  const freed = activityFreedBy(item);
  return freed === undefined ? [laneOf(item)] : [laneOf(item), freed];
}

/** An entry also follows its activity's withdrawals: of any day, since a once activity has one slot. */
export function lanesOf(item: StoredItem): string[] {
  const { content } = item;
  return content.kind === 'entry' ? [laneOf(item), content.activityId] : [laneOf(item)];
}

export function isKind<K extends Kind>(item: OutboxItem, kind: K): item is OutboxItem<K> {
  return item.content.kind === kind;
}

export function isListed(item: StoredItem): item is OutboxItem {
  return item.content.kind !== 'recall';
}

/** A recall keeps none of the discarded text. */
export function recallOf(recordId: string, of: Recall['of']): Recall {
  return recall.parse({ kind: 'recall', recordId, of });
}
