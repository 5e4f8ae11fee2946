import type { Post, ProgressEntry } from '@wlc/domain';
import { useOutbox } from '../../store/outbox.ts';
import { showToast } from '../../store/overlays.ts';
import { whyItWaits } from '../../wording/entries.ts';
import { call } from '../api/call.ts';
import { uploadPhoto } from '../api/media.ts';
import { cachedChallenge } from '../cache/challengeCopies.ts';
import { cacheEntry } from '../cache/entryCopies.ts';
import { cacheSaved } from '../cache/persistence.ts';
import { cancelFetches, editCached, headedBy, queryClient, refresh } from '../cache/queryClient.ts';
import { DeviceFault, isRefusal, UnreadableReply } from '../failures.ts';
import { storeWaterLog } from '../hydration/waterLogs.ts';
import { openKeptPhoto } from '../photos/keptPhotos';
import type { StoredItem } from '../../storage/outboxItems.ts';
import { amendItem } from './outboxStorage.ts';
import { deleteEntry, recallRecord } from './recall.ts';

/** From the outbox, since an entry that is days late has usually outlived the screen that logged it. */
function announceWait(entry: ProgressEntry): void {
  const reason = whyItWaits(entry, cachedChallenge(entry.challengeId));
  if (reason !== null) {
    showToast(`Logged. ${reason}`, 'warning');
  }
}

async function cachePost(post: Post): Promise<void> {
  await cancelFetches('listGroupPosts');
  editCached('listGroupPosts', headedBy(post), { params: { id: post.groupId } });
  refresh('listGroupPosts', 'listUserPosts');
}

/** The server's record of a delivered entry. No other kind of item needs one. */
export type Receipt = ProgressEntry | undefined;

async function createAndCache(
  userId: string,
  { id, content }: StoredItem,
  keys: string[],
): Promise<Receipt> {
  switch (content.kind) {
    case 'entry': {
      const { activityId, note, loggedAt, resubmitOf, forYesterday } = content;
      const body = { id, activityId, note, loggedAt, resubmitOf, forYesterday, photoKey: keys[0] };
      const entry = await call('createEntry', { body }, { userId });
      if ('deleted' in entry) {
        return undefined;
      }
      await cacheEntry(entry);
      announceWait(entry);
      return entry;
    }
    case 'withdrawal':
      return void (await deleteEntry(userId, content.challengeId, content.entryId));
    case 'post': {
      const body = { id, title: content.title, description: content.description, imageKeys: keys };
      const post = await call('createPost', { params: { id: content.groupId }, body }, { userId });
      return void ('deleted' in post || (await cachePost(post)));
    }
    case 'water': {
      const { amountMl, loggedAt, dayDate } = content;
      const log = await call(
        'createWaterLog',
        { body: { id, amountMl, loggedAt, dayDate } },
        { userId },
      );
      return void (await storeWaterLog(id, 'deleted' in log ? undefined : log));
    }
    case 'waterRemoval':
      await call('deleteWaterLog', { params: { id: content.logId } }, { userId });
      return void (await storeWaterLog(content.logId, undefined));
    case 'recall':
      return void (await recallRecord(userId, content));
  }
}

/** Saves each key as it comes, so that another try does not upload that photo again. */
export async function uploadPhotos(
  userId: string,
  { id, photos }: StoredItem,
  controller: AbortController,
): Promise<string[]> {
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
    keys.push(await uploadPhoto(photo, { userId, onProgress, controller }));
    await amendItem(userId, id, {
      photos: photos.map((other, at) => ({ ...other, key: keys[at] ?? other.key })),
    });
  }
  return keys;
}

/** Creates the record and caches it, so that it is never missing from both outbox and cache. */
export async function createRecord(
  userId: string,
  item: StoredItem,
  keys: string[],
): Promise<Receipt> {
  try {
    const receipt = await createAndCache(userId, item, keys);
    await cacheSaved();
    return receipt;
  } catch (error) {
    if (error instanceof UnreadableReply) {
      // The status says that the server has the record, and it would answer the same again.
      return void queryClient.invalidateQueries();
    }
    if (isRefusal(error, 'bad_media_key')) {
      // A key has expired, so the next try uploads again.
      await amendItem(userId, item.id, {
        photos: item.photos.map(({ name }) => ({ name, key: null })),
      });
    }
    throw error;
  }
}
