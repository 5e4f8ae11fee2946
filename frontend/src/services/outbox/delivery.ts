import { entrySummarySchema, Refusal, type Post, type ProgressEntry } from '@wlc/domain';
import { useOutbox } from '../../store/outbox.ts';
import { call } from '../api/call.ts';
import { uploadPhoto } from '../api/media.ts';
import { CHALLENGE_HOLDERS, editChallenge, refreshChallenges } from '../cache/challengeCopies.ts';
import { cacheSaved } from '../cache/persistence.ts';
import { cancelFetches, editCached, queryClient, refresh } from '../cache/queryClient.ts';
import { DeviceFault, UnreadableReply } from '../failures.ts';
import { rememberWaterLogs } from '../hydration.ts';
import { openKeptPhoto } from '../photos/keptPhotos';
import type { OutboxItem } from './items.ts';
import { amendItem } from './outboxStorage.ts';

function headedBy<Item extends { id: string }>(item: Item) {
  return <Page extends { items: Item[] }>(page: Page, pageIndex: number): Page => {
    const others = page.items.filter(other => other.id !== item.id);
    return { ...page, items: pageIndex === 0 ? [item, ...others] : others };
  };
}

async function cacheEntry(entry: ProgressEntry): Promise<void> {
  const { id, challengeId } = entry;
  await cancelFetches(...CHALLENGE_HOLDERS, 'listMyEntries');
  editChallenge(challengeId, ({ me, ...challenge }) => ({
    ...challenge,
    me: me && {
      ...me,
      marks: [...me.marks.filter(other => other.id !== id), entrySummarySchema.parse(entry)],
    },
  }));
  editCached('listMyEntries', headedBy(entry), { params: { id: challengeId } });
  refreshChallenges();
}

async function cachePost(post: Post): Promise<void> {
  await cancelFetches('listGroupPosts');
  editCached('listGroupPosts', headedBy(post), { params: { id: post.groupId } });
  refresh('listGroupPosts', 'listUserPosts');
}

/** Creates the record and caches it, so that it is never missing from both outbox and cache. */
async function create(userId: string, { id, content }: OutboxItem, keys: string[]): Promise<void> {
  if (content.kind === 'entry') {
    const { activityId, note, loggedAt, resubmitOf } = content;
    const body = { id, activityId, note, loggedAt, resubmitOf, photoKey: keys[0] };
    const entry = await call('createEntry', { body }, { userId });
    await ('deleted' in entry ? undefined : cacheEntry(entry));
  } else if (content.kind === 'post') {
    const body = { id, title: content.title, description: content.description, imageKeys: keys };
    const post = await call('createPost', { params: { id: content.groupId }, body }, { userId });
    await ('deleted' in post ? undefined : cachePost(post));
  } else {
    const { amountMl, loggedAt, dayDate } = content;
    await rememberWaterLogs([
      await call('createWaterLog', { body: { id, amountMl, loggedAt, dayDate } }, { userId }),
    ]);
  }
  await cacheSaved();
}

/** Saves each key as it comes, so that another try does not upload that photo again. */
async function uploadPhotos(userId: string, { id, photos }: OutboxItem): Promise<string[]> {
  const keys: string[] = [];
  for (const { name, key } of photos) {
    if (key !== null) {
      keys.push(key);
      continue;
    }
    const photo = await openKeptPhoto(name);
    if (!photo) {
      throw new DeviceFault('Its photo is no longer on this device.');
    }
    const onProgress = (fraction: number): void =>
      useOutbox.setState({ sending: { id, progress: (keys.length + fraction) / photos.length } });
    keys.push(await uploadPhoto(photo, { userId, onProgress }));
    await amendItem(userId, id, {
      photos: photos.map((other, at) => ({ ...other, key: keys[at] ?? other.key })),
    });
  }
  return keys;
}

export async function deliver(userId: string, item: OutboxItem): Promise<void> {
  const keys = await uploadPhotos(userId, item);
  try {
    await create(userId, item, keys);
  } catch (error) {
    if (error instanceof UnreadableReply) {
      // The status says that the server has the record, and it would answer the same again.
      return void queryClient.invalidateQueries();
    }
    if (error instanceof Refusal && error.code === 'bad_media_key') {
      // A key has expired, so the next try uploads again.
      await amendItem(userId, item.id, {
        photos: item.photos.map(({ name }) => ({ name, key: null })),
      });
    }
    throw error;
  }
}
