import { useOutbox } from '../../store/outbox.ts';
import { DeviceFault } from '../failures.ts';
import { newId } from '../ids.ts';
import { dropKeptPhoto, keepPhoto, listKeptPhotos } from '../photos/keptPhotos';
import type { LocalPhoto } from '../photos/types.ts';
import { serverNow } from '../serverClock.ts';
import { disk, keysUnder, readAll, userKey } from '../../storage/disk.ts';
import { exclusively } from '../../device/locks';
import { tellOtherTabs } from '../../device/otherTabs';
import {
  isListed,
  itemFormat,
  type OutboxItem,
  type StoredItem,
  type UnreadableItem,
} from '../../storage/outboxItems.ts';

// One key an item, so that two tabs never write over each other's.
export const OUTBOX_FOLDER = 'outbox/';

/** Changes take turns, so that the copy in memory cannot fall behind the disk. */
export function withOutboxLock<Result>(work: () => Promise<Result>): Promise<Result> {
  // Tabs of every released version must agree on this name.
  return exclusively('outbox shelf', work);
}

export function keptPhotoName(itemId: string, index: number): string {
  return `${itemId}-${index}.jpg`;
}

function keyOf(userId: string, id = ''): string {
  return userKey(userId, OUTBOX_FOLDER + id);
}

/** Every readable item, recalls included, oldest first. */
export function allItems(): StoredItem[] {
  const { items, recalls } = useOutbox.getState();
  return [...items, ...recalls].sort((a, b) => a.order - b.order);
}

function inOrder(stored: StoredItem[]): { items: OutboxItem[]; recalls: StoredItem[] } {
  stored.sort((a, b) => a.order - b.order);
  return { items: stored.filter(isListed), recalls: stored.filter(item => !isListed(item)) };
}

function show(userId: string, id: string, item?: StoredItem): void {
  useOutbox.setState(state =>
    state.userId === userId
      ? {
          ...inOrder(
            [...state.items, ...state.recalls].filter(other => other.id !== id).concat(item ?? []),
          ),
          unreadable: state.unreadable.filter(other => other.id !== id),
        }
      : state,
  );
  tellOtherTabs('outbox');
}

export function loadOutbox(userId: string): Promise<void> {
  return withOutboxLock(async () => {
    const items: StoredItem[] = [];
    const unreadable: UnreadableItem[] = [];
    for (const [key, text] of await readAll(await keysUnder(keyOf(userId)))) {
      const item = itemFormat.decode(text);
      if (item) {
        items.push(item);
      } else {
        unreadable.push({ id: key.slice(keyOf(userId).length), text });
      }
    }
    useOutbox.setState({ userId, ...inOrder(items), unreadable });
  });
}

export function readItem(userId: string, id: string): Promise<StoredItem | undefined> {
  return itemFormat.read(keyOf(userId, id));
}

/** Resolves once the item and its photos are safe on disk. */
export function addItem(
  userId: string,
  content: StoredItem['content'],
  photos: LocalPhoto[],
): Promise<StoredItem> {
  return withOutboxLock(async () => {
    const id = newId();
    const kept = photos.map((photo, index) => ({ photo, name: keptPhotoName(id, index) }));
    const item = {
      id,
      order: Math.max(serverNow(), (allItems().at(-1)?.order ?? 0) + 1),
      content,
      photos: kept.map(({ name }) => ({ name, key: null })),
      failure: null,
      erringMs: 0,
    };
    try {
      await Promise.all(kept.map(({ name, photo }) => keepPhoto(name, photo)));
      await itemFormat.write(keyOf(userId, id), item);
    } catch {
      throw new DeviceFault(
        'This could not be saved on your device. Free some space and try again.',
      );
    }
    show(userId, id, item);
    return item;
  });
}

/** Does nothing if the item has gone meanwhile. */
export function amendItem(userId: string, id: string, changes: Partial<StoredItem>): Promise<void> {
  return withOutboxLock(async () => {
    const stored = await readItem(userId, id);
    const item = stored && { ...stored, ...changes };
    if (item) {
      await itemFormat.write(keyOf(userId, id), item);
    }
    show(userId, id, item);
  });
}

export function removeItem(userId: string, id: string): Promise<void> {
  return withOutboxLock(async () => {
    const item = await readItem(userId, id);
    await disk.removeItem(keyOf(userId, id));
    show(userId, id);
    // A photo left behind goes at the next start.
    await Promise.all(
      item?.photos.map(({ name }) => dropKeptPhoto(name).catch(() => undefined)) ?? [],
    );
  });
}

/** Photos whose item, of any user, is gone. A photo's name starts with its item's id. */
export function dropStrayPhotos(): Promise<void> {
  return withOutboxLock(async () => {
    const ids = new Set((await disk.getAllKeys()).map(key => key.split(OUTBOX_FOLDER)[1]));
    const strays = (await listKeptPhotos()).filter(
      name => !ids.has(name.replace(/-\d+\.jpg$/, '')),
    );
    await Promise.all(strays.map(dropKeptPhoto));
  });
}
