import { Refusal } from '@wlc/domain';
import { exclusively } from '../../device/locks';
import { currentSignIn } from '../../store/auth.ts';
import { useOutbox } from '../../store/outbox.ts';
import { BackOff } from '../backOff.ts';
import { refreshChallenges } from '../cache/challengeCopies.ts';
import { DeviceFault, messageOf } from '../failures.ts';
import type { LocalPhoto } from '../photos/types.ts';
import { createRecord, uploadPhotos, type Receipt } from './delivery.ts';
import { laneOf, type Content, type OutboxItem } from '../../storage/outboxItems.ts';
import { addItem, amendItem, loadOutbox, readItem, removeItem } from './outboxStorage.ts';
import { isLasting, isServerFault, sharesTrouble } from './retryPolicy.ts';

/** What became of an item: the server's record of it, or why it is Not sent. */
export type Outcome = { receipt: Receipt } | { failure: string };
type OutcomeListener = (outcome: Outcome) => void;

const backOff = new BackOff(1000, 5 * 60_000);
const outcomeListeners = new Map<string, OutcomeListener>();

/** The tries that have failed since the back-off last ran out. */
let setbacks: { item: OutboxItem; error: unknown }[] = [];
let upload: { id: string; controller: AbortController } | undefined;

/** Keeps Discard apart from the request that creates the item's record. */
function whileNotBeingCreated<Result>(id: string, work: () => Promise<Result>): Promise<Result> {
  return exclusively(`outbox item ${id}`, work);
}

function settle(id: string, outcome: Outcome): void {
  outcomeListeners.get(id)?.(outcome);
  outcomeListeners.delete(id);
}

async function deliver(userId: string, item: OutboxItem): Promise<void> {
  const { id } = item;
  upload = { id, controller: new AbortController() };
  const keys = await uploadPhotos(userId, item, upload.controller);
  await whileNotBeingCreated(id, async () => {
    if (await readItem(userId, id)) {
      const receipt = await createRecord(userId, item, keys);
      await removeItem(userId, id);
      settle(id, { receipt });
    }
  });
}

/** Throws when the item should be tried again later. */
async function attempt(userId: string, item: OutboxItem): Promise<void> {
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
    await amendItem(userId, id, { failure });
    settle(id, { failure });
    // A refusal often means that the app's picture of a challenge is out of date.
    refreshChallenges();
  } finally {
    useOutbox.setState({ sending: null });
  }
}

/** The oldest item that heads its lane, and would not just meet a trouble that another has met. */
function nextToTry(items: OutboxItem[]): OutboxItem | undefined {
  const blockedLanes = new Set<string>();
  for (const candidate of items.filter(item => item.failure === null)) {
    const mustWait =
      blockedLanes.has(laneOf(candidate)) ||
      setbacks.some(
        ({ item, error }) => item.id === candidate.id || sharesTrouble(error, item, candidate),
      );
    if (!mustWait) {
      return candidate;
    }
    blockedLanes.add(laneOf(candidate));
  }
  return undefined;
}

function retryAll(): Promise<void> {
  setbacks = [];
  return sendQueued();
}

async function drain(): Promise<void> {
  for (;;) {
    const { userId, items } = useOutbox.getState();
    const next = nextToTry(items);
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

/** Resolves once the item is saved. Sending goes on behind. */
export async function enqueue(
  content: Content,
  photos: LocalPhoto[] = [],
  onOutcome?: OutcomeListener,
): Promise<OutboxItem> {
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

export async function discardItem(id: string): Promise<void> {
  const userId = ownerId();
  await whileNotBeingCreated(id, async () => {
    if (!(await removeItem(userId, id))) {
      throw new DeviceFault('Too late to discard: it has just been sent.');
    }
  });
  outcomeListeners.delete(id);
  if (upload?.id === id) {
    upload.controller.abort();
  }
  // Other items may have been waiting behind this one.
  void sendNow();
}
