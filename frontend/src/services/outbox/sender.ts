import { Refusal } from '@wlc/domain';
import { currentSignIn } from '../../store/auth.ts';
import { useOutbox } from '../../store/outbox.ts';
import { BackOff } from '../backOff.ts';
import { refreshChallenges } from '../cache/challengeCopies.ts';
import { DeviceFault, messageOf, UnreadableReply } from '../failures.ts';
import type { LocalPhoto } from '../photos/types.ts';
import { exclusively } from '../../device/locks';
import { deliver } from './delivery.ts';
import type { Content, OutboxItem } from './items.ts';
import { addItem, amendItem, loadOutbox, readItem, removeItem } from './outboxStorage.ts';

const GIVE_UP_ON_ERRORS_AFTER_MS = 60 * 60_000;
// Signed out, timed out, app too old and rate limited: none of these is about the item.
const PASSING_STATUSES = [401, 408, 426, 429];

const backOff = new BackOff(1000, 5 * 60_000);

/** A fault of the server's that is worth trying again, but not for ever. */
function isServerFault(error: unknown): boolean {
  return (
    error instanceof UnreadableReply ||
    (error instanceof Refusal && (error.status === 500 || error.code === 'bad_media_key'))
  );
}

/** Why this item should stop being tried, or null if the trouble may pass. */
function lastingFailure(error: unknown, item: OutboxItem): string | null {
  const isLasting = isServerFault(error)
    ? item.erringMs >= GIVE_UP_ON_ERRORS_AFTER_MS
    : error instanceof DeviceFault ||
      (error instanceof Refusal && error.status < 500 && !PASSING_STATUSES.includes(error.status));
  return isLasting ? messageOf(error) : null;
}

/** Throws when the whole queue should wait. */
async function attempt(userId: string, item: OutboxItem): Promise<void> {
  useOutbox.setState({ sending: { id: item.id, progress: 0 } });
  try {
    await deliver(userId, item);
    await removeItem(userId, item.id);
    backOff.reset();
  } catch (error) {
    const failure = lastingFailure(error, item);
    if (failure === null) {
      if (isServerFault(error)) {
        await amendItem(userId, item.id, { erringMs: item.erringMs + backOff.nextWaitMs });
      }
      throw error;
    }
    await amendItem(userId, item.id, { failure });
    // A refusal often means that the app's picture of a challenge is out of date.
    refreshChallenges();
  } finally {
    useOutbox.setState({ sending: null });
  }
}

async function drain(): Promise<void> {
  while (!backOff.isWaiting) {
    const { userId, items } = useOutbox.getState();
    const next = items.find(item => item.failure === null);
    if (!next || userId === null || userId !== currentSignIn()?.user.id) {
      return;
    }
    try {
      // Another tab may have dealt with it while this one waited for its turn.
      const item = await readItem(userId, next.id);
      await (item?.failure === null ? attempt(userId, item) : loadOutbox(userId));
    } catch {
      backOff.schedule(() => void sendQueued());
    }
  }
}

/** Sends in order until the outbox is empty or must wait. */
export function sendQueued(): Promise<void> {
  return exclusively('outbox sender', drain);
}

/** Forgets the back-off: on foreground, on reconnect, and on Retry. */
export function sendNow(): Promise<void> {
  backOff.reset();
  return sendQueued();
}

function ownerId(): string {
  const { userId } = useOutbox.getState();
  if (userId === null) {
    throw new Refusal('unauthorized');
  }
  return userId;
}

/** Resolves once it is saved. Sending goes on behind. */
export async function enqueue(content: Content, photos: LocalPhoto[] = []): Promise<OutboxItem> {
  const item = await addItem(ownerId(), content, photos);
  void sendQueued();
  return item;
}

export async function retryItem(id: string): Promise<void> {
  await amendItem(ownerId(), id, { failure: null, erringMs: 0 });
  void sendNow();
}

export function discardItem(id: string): Promise<void> {
  return removeItem(ownerId(), id);
}
