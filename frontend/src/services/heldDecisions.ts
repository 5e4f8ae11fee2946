import { NUMBER_LIMITS, type Decision, type DecisionResult, type ReviewItem } from '@wlc/domain';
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
import { refresh } from './cache/queryClient.ts';
import { requireConnection } from './connection.ts';
import { isWorthKeeping, messageOf, Unreachable, UnreadableReply } from './failures.ts';
import { newId } from './ids.ts';
import { serverNow } from './serverClock.ts';

// A decision is held back for Undo, and stays on disk until the server has answered it.

const UNDO_MS = 5000;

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

function takeFromQueue({ decisions }: Batch): void {
  setState({
    decidedIds: new Set([...getState().decidedIds, ...decisions.map(({ entryId }) => entryId)]),
  });
}

function returnToQueue(decisions: Decision[]): void {
  const decidedIds = new Set(getState().decidedIds);
  decisions.forEach(({ entryId }) => decidedIds.delete(entryId));
  setState({ decidedIds });
}

/** Null when the decision holds, also because an earlier request of ours had arrived. */
function whyLost(decision: Decision, result: DecisionResult, userId: string): string | null {
  if (result.outcome === 'already_reviewed' && result.status) {
    const isMine = result.reviewerId === userId;
    return isMine && result.status === decision.status
      ? null
      : `already ${result.status} by ${isMine ? 'you' : 'another reviewer'}.`;
  }
  return result.outcome === 'applied' ? null : 'it could no longer be decided.';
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
  const lost: string[] = [];
  const unknown: Decision[] = [];
  try {
    while (unanswered.length > 0) {
      const decisions = unanswered.slice(0, NUMBER_LIMITS.decisions.max);
      const body = { decisions: decisions.map(({ label, ...decision }) => decision) };
      const { results } = await call('decide', { body }, { ...KEEP_ALIVE, userId });
      for (const decision of unanswered.splice(0, decisions.length)) {
        // A result whose outcome is new to this app has been left out of the reply.
        const result = results.find(({ entryId }) => entryId === decision.entryId);
        const why = result && whyLost(decision, result, userId);
        lost.push(...(why ? [`${decision.label}: ${why}`] : []));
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
      lost.push(...unanswered.map(({ label }) => `${label}: ${messageOf(error)}`));
      returnToQueue(unanswered);
    }
  }
  reportUnknown(unknown);
  await disk.removeItem(keyOf(userId, batch.id)).catch(() => undefined);
  setState(state => ({
    due: state.due.filter(other => other !== batch),
    lost: [...state.lost, ...lost],
  }));
  if (getState().due.length === 0) {
    backOff.reset();
    setState({ delay: null });
  }
  refresh('listReviews', 'countReviews');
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
export function decide(proofs: ReviewItem[], verdict: Omit<Decision, 'entryId'>): void {
  requireConnection();
  tapLightly();
  const batch = {
    id: newId(),
    sendAt: serverNow() + UNDO_MS,
    decisions: proofs.map(proof => ({
      ...verdict,
      entryId: proof.id,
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
