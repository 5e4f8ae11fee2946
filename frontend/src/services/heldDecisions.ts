import { NUMBER_LIMITS, type Decision, type ReviewItem } from '@wlc/domain';
import { tapLightly } from '../device/haptics';
import { disk, keysUnder, readAll, userKey } from '../storage/disk.ts';
import { MIGRATIONS } from '../storage/migrations.ts';
import { storedFormat } from '../storage/storedFormat.ts';
import { currentSignIn } from '../store/auth.ts';
import { batchSchema, NO_DECISIONS, useDecisions, type Batch } from '../store/decisions.ts';
import { showToast } from '../store/overlays.ts';
import { countOf } from '../wording/numbers.ts';
import { describeProof } from '../wording/proofs.ts';
import { call } from './api/call.ts';
import { KEEP_ALIVE } from './api/keepAlive';
import { BackOff } from './backOff.ts';
import { refreshChallenges } from './cache/challengeCopies.ts';
import { editCached, refresh } from './cache/queryClient.ts';
import { requireConnection } from './connection.ts';
import { describeLosses, whyLost, type Loss } from './decisionOutcomes.ts';
import { isWorthKeeping, messageOf, Unreachable, UnreadableReply } from './failures.ts';
import { newId } from './ids.ts';
import { serverNow } from './serverClock.ts';

// A decision is held back for Undo, and stays on disk until the server has answered it.

const UNDO_MS = 5000;
// A browser refuses a request that is to outlive its page if the body is over 64 KiB.
const REQUEST_BYTES = 60_000;
const MOST_BYTES_PER_CHARACTER = 3;
const LISTS_OF_DECIDED = ['listReviewed', 'listMemberEntries'] as const;

const format = storedFormat(MIGRATIONS.heldDecisions, batchSchema);
const backOff = new BackOff(1000, 60_000);
const beingSent = new Set<Batch>();
const { getState, setState } = useDecisions;

function reviewerId(): string {
  return currentSignIn()?.user.id ?? '';
}

function keyOf(userId: string, batchId = ''): string {
  return userKey(userId, `decisions/${batchId}`);
}

/** A second look is about an entry that has left the queue for good. */
function pendingIdsOf(decisions: Decision[]): string[] {
  return decisions
    .filter(({ from = 'pending' }) => from === 'pending')
    .map(({ entryId }) => entryId);
}

function takeFromQueue({ decisions }: Batch): void {
  setState({
    decidedIds: new Set([...getState().decidedIds, ...pendingIdsOf(decisions)]),
  });
}

function returnToQueue(decisions: Decision[]): void {
  const decidedIds = new Set(getState().decidedIds);
  pendingIdsOf(decisions).forEach(id => decidedIds.delete(id));
  setState({ decidedIds });
}

/** Fewer than the server takes when their reason, which they share, is long. */
function decisionsPerRequest({ decisions: [first] }: Batch): number {
  const bytes = JSON.stringify({ ...first, label: undefined }).length * MOST_BYTES_PER_CHARACTER;
  return Math.min(NUMBER_LIMITS.decisions.max, Math.max(1, Math.floor(REQUEST_BYTES / bytes)));
}

/** Until the lists are fetched again, they must not offer the same decision a second time. */
function showInLists(decisions: Decision[]): void {
  const statuses = new Map(decisions.map(({ entryId, status }) => [entryId, status]));
  for (const name of LISTS_OF_DECIDED) {
    editCached(name, page => ({
      ...page,
      items: page.items.map(item => ({ ...item, status: statuses.get(item.id) ?? item.status })),
    }));
  }
}

/** These proofs show again if the server still has them in the queue. */
function reportUnknown(decisions: Decision[]): void {
  if (decisions.length > 0) {
    returnToQueue(decisions);
    showToast(
      `The app cannot tell what became of ${countOf(decisions.length, 'decision')}. Please update it.`,
      'warning',
    );
  }
}

async function send(batch: Batch): Promise<void> {
  const userId = reviewerId();
  const unanswered = [...batch.decisions];
  const lost: Loss[] = [];
  const standing: Decision[] = [];
  const unknown: Decision[] = [];
  try {
    while (unanswered.length > 0) {
      const decisions = unanswered.slice(0, decisionsPerRequest(batch));
      const body = { decisions: decisions.map(({ label, ...decision }) => decision) };
      const { results } = await call('decide', { body }, { ...KEEP_ALIVE, userId });
      for (const decision of unanswered.splice(0, decisions.length)) {
        // A result whose outcome is new to this app has been left out of the reply.
        const result = results.find(({ entryId }) => entryId === decision.entryId);
        const why = result && whyLost(decision, result, userId);
        lost.push(...(why ? [{ label: decision.label, why }] : []));
        standing.push(...(why === null ? [decision] : []));
        unknown.push(...(result ? [] : [decision]));
      }
    }
  } catch (error) {
    if (isWorthKeeping(error)) {
      setState({ delay: error instanceof Unreachable ? 'No connection.' : messageOf(error) });
      return backOff.schedule(() => void sendDueDecisions());
    }
    if (error instanceof UnreadableReply) {
      unknown.push(...unanswered);
    } else {
      lost.push(...unanswered.map(({ label }) => ({ label, why: messageOf(error) })));
      returnToQueue(unanswered);
    }
  }
  reportUnknown(unknown);
  await disk.removeItem(keyOf(userId, batch.id)).catch(() => undefined);
  showInLists(standing);
  setState(state => ({
    due: state.due.filter(other => other !== batch),
    lost: [...state.lost, ...describeLosses(batch, lost)],
  }));
  if (getState().due.length === 0) {
    backOff.reset();
    setState({ delay: null });
  }
  refresh('listReviews', 'countReviews', ...LISTS_OF_DECIDED);
  refreshChallenges();
}

export async function sendDueDecisions(): Promise<void> {
  const waiting = getState().due.filter(batch => !beingSent.has(batch));
  waiting.forEach(batch => beingSent.add(batch));
  await Promise.all(waiting.map(batch => send(batch).finally(() => beingSent.delete(batch))));
}

/** Ends Undo for these batches, or for all, and sends them. */
export function releaseDecisions(batches: Batch[] = getState().held): void {
  setState(({ held, due }) => ({
    held: held.filter(batch => !batches.includes(batch)),
    due: [...due, ...held.filter(batch => batches.includes(batch))],
  }));
  void sendDueDecisions();
}

/** Throws when the server cannot be asked, since the queue on screen may be out of date. */
export function decide(
  proofs: ReviewItem[],
  verdict: Pick<Decision, 'status' | 'reason'>,
  about: Pick<Batch, 'lateEntriesOf'> = {},
): void {
  requireConnection();
  tapLightly();
  const batch = {
    id: newId(),
    sendAt: serverNow() + UNDO_MS,
    ...about,
    decisions: proofs.map(proof => ({
      ...verdict,
      entryId: proof.id,
      from: proof.status,
      label: describeProof(proof),
    })),
  };
  // On a full disk the batch is still sent, from memory.
  format.write(keyOf(reviewerId(), batch.id), batch).catch(() => undefined);
  takeFromQueue(batch);
  setState(({ held }) => ({ held: [...held, batch] }));
  setTimeout(() => releaseDecisions([batch]), UNDO_MS);
}

/** Takes back the latest batch that is still held. */
export async function undoDecisions(): Promise<void> {
  const batch = getState().held.at(-1);
  if (batch) {
    setState(({ held }) => ({ held: held.slice(0, -1) }));
    await disk.removeItem(keyOf(reviewerId(), batch.id));
    returnToQueue(batch.decisions);
  }
}

/** Sends the batches that an earlier run of the app left unanswered. */
export async function restoreDecisions(userId: string): Promise<void> {
  // Another tab may still hold the batch for Undo, so its time is waited out and the disk asked again.
  async function sendUnlessUndone(key: string, batch: Batch): Promise<void> {
    if ((await disk.getItem(key)) === null) {
      returnToQueue(batch.decisions);
    } else if (reviewerId() === userId) {
      setState(({ due }) => ({ due: [...due, batch] }));
      await sendDueDecisions();
    }
  }
  for (const [key, text] of await readAll(await keysUnder(keyOf(userId)))) {
    const batch = format.decode(text);
    if (batch) {
      takeFromQueue(batch);
      setTimeout(
        () => void sendUnlessUndone(key, batch),
        Math.min(UNDO_MS, batch.sendAt - serverNow()),
      );
    }
  }
}

/** At sign-out. Unanswered batches stay on disk for their reviewer's return. */
export function forgetDecisions(): void {
  backOff.reset();
  setState(NO_DECISIONS);
}

export function dismissLostDecisions(count: number): void {
  setState(({ lost }) => ({ lost: lost.slice(count) }));
}
