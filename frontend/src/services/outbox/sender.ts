import { Refusal } from '@wlc/domain';
import { exclusively } from '../../device/locks';
import { currentSignIn } from '../../store/auth.ts';
import { useOutbox } from '../../store/outbox.ts';
import { BackOff } from '../backOff.ts';
import { refreshChallenges } from '../cache/challengeCopies.ts';
import { messageOf } from '../failures.ts';
import type { LocalPhoto } from '../photos/types.ts';
import { createRecord, uploadPhotos, type Receipt } from './delivery.ts';
import {
  isListed,
  lanesHeldBy,
  lanesOf,
  recallOf,
  type Content,
  type StoredItem,
} from '../../storage/outboxItems.ts';
import { addItem, allItems, amendItem, loadOutbox, readItem, removeItem } from './outboxStorage.ts';
import { isLasting, isServerFault, sharesTrouble } from './retryPolicy.ts';

/** What became of an item: the server's record of it, or why it is Not sent. */
export type Outcome = { receipt: Receipt } | { failure: string };
type OutcomeListener = (outcome: Outcome) => void;

const backOff = new BackOff(1000, 5 * 60_000);
const outcomeListeners = new Map<string, OutcomeListener>();

/** The tries that have failed since the back-off last ran out. */
let setbacks: { item: StoredItem; error: unknown }[] = [];
let upload: { id: string; controller: AbortController } | undefined;

function settle(id: string, outcome: Outcome): void {
  outcomeListeners.get(id)?.(outcome);
  outcomeListeners.delete(id);
}

async function deliver(userId: string, item: StoredItem): Promise<void> {
  const { id } = item;
  upload = { id, controller: new AbortController() };
  const keys = await uploadPhotos(userId, item, upload.controller);
  // The item may have been discarded during the upload.
  if (await readItem(userId, id)) {
    const receipt = await createRecord(userId, item, keys);
    await removeItem(userId, id);
    settle(id, { receipt });
  }
}

/** Throws when the item should be tried again later. */
async function attempt(userId: string, item: StoredItem): Promise<void> {
  const { id } = item;
  useOutbox.setState({ sending: { id, progress: 0 } });
  try {
    await deliver(userId, item);
  } catch (error) {
    if (!isLasting(error, item)) {
      if (isServerFault(error)) {
        await amendItem(userId, id, { erringMs: item.erringMs + backOff.nextWaitMs });
      }
      throw error;
    }
    const failure = messageOf(error);
    // A refused recall has found nothing to delete, and no screen could show it.
    await (isListed(item) ? amendItem(userId, id, { failure }) : removeItem(userId, id));
    settle(id, { failure });
    // A refusal often means that the app's picture of a challenge is out of date.
    refreshChallenges();
  } finally {
    useOutbox.setState({ sending: null });
  }
}

/** The oldest item that heads its lane, and would not just meet a trouble that another has met. */
function nextToTry(items: StoredItem[]): StoredItem | undefined {
  const blockedLanes = new Set<string>();
  // No item shares the trouble of one that its owner cannot see: a recall, or a discarded one.
  const isShown = (item: StoredItem): boolean =>
    isListed(item) && items.some(({ id }) => id === item.id);
  for (const candidate of items.filter(item => item.failure === null)) {
    const mustWait =
      lanesOf(candidate).some(lane => blockedLanes.has(lane)) ||
      setbacks.some(
        ({ item, error }) =>
          item.id === candidate.id || (isShown(item) && sharesTrouble(error, item, candidate)),
      );
    if (!mustWait) {
      return candidate;
    }
    lanesHeldBy(candidate).forEach(lane => blockedLanes.add(lane));
  }
  return undefined;
}

function retryAll(): Promise<void> {
  setbacks = [];
  return sendQueued();
}

async function drain(): Promise<void> {
  for (;;) {
    const { userId } = useOutbox.getState();
    const next = nextToTry(allItems());
    if (!next || userId === null || userId !== currentSignIn()?.user.id) {
      break;
    }
    try {
      // Another tab may have dealt with the item while this one waited for its turn.
      const item = await readItem(userId, next.id);
      await (item?.failure === null ? attempt(userId, item) : loadOutbox(userId));
    } catch (error) {
      setbacks.push({ item: next, error });
      useOutbox.setState(({ delays }) => ({ delays: { ...delays, [next.id]: messageOf(error) } }));
    }
  }
  if (setbacks.length === 0) {
    backOff.reset();
  } else if (!backOff.isWaiting) {
    backOff.schedule(() => void retryAll());
  }
}

/** Sends, oldest first, every item that need not wait. */
export function sendQueued(): Promise<void> {
  return exclusively('outbox sender', drain);
}

/** Forgets the back-off: on foreground, on reconnect, and on Retry. */
export function sendNow(): Promise<void> {
  backOff.reset();
  return retryAll();
}

function ownerId(): string {
  const { userId } = useOutbox.getState();
  if (userId === null) {
    throw new Refusal('unauthorized');
  }
  return userId;
}

/** Resolves once the item is saved, without waiting for it to be sent. */
export async function enqueue(
  content: StoredItem['content'],
  photos: LocalPhoto[] = [],
  onOutcome?: OutcomeListener,
): Promise<StoredItem> {
  const item = await addItem(ownerId(), content, photos);
  if (onOutcome) {
    outcomeListeners.set(item.id, onOutcome);
  }
  void sendQueued();
  return item;
}

export async function retryItem(id: string): Promise<void> {
  await amendItem(ownerId(), id, { failure: null, erringMs: 0 });
  void sendNow();
}

/** A try of the item may have arrived, or be on its way, so a recall follows it. */
export async function discardItem({
  id,
  content,
}: {
  id: string;
  content?: Content;
}): Promise<void> {
  const userId = ownerId();
  if (content && content.kind !== 'waterRemoval' && content.kind !== 'withdrawal') {
    await addItem(userId, recallOf(id, content), []);
  }
  await removeItem(userId, id);
  outcomeListeners.delete(id);
  if (upload?.id === id) {
    upload.controller.abort();
  }
  // Other items may have been waiting behind this one.
  void sendNow();
}
