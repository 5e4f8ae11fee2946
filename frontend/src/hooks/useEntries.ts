import {
  deliveryClosesAt,
  type Challenge,
  type EntrySummary,
  type ProgressEntry,
} from '@wlc/domain';
import { call } from '../services/api/call.ts';
import { cacheChallenge } from '../services/cache/challengeCopies.ts';
import { forgetEntryPhoto } from '../services/cache/entryCopies.ts';
import { activityOf, progressIn, type ChallengeProgress } from '../services/challengeProgress.ts';
import { lostDayWarning, withdrawEntry } from '../services/withdrawEntry.ts';
import { isKind, type OutboxItem } from '../storage/outboxItems.ts';
import { ask } from '../store/overlays.ts';
import { countOf } from '../wording/numbers.ts';
import { perform } from './useAction.ts';
import { useWholeOutbox } from './useOutboxItems.ts';
import { usePages, useRecord, type Paged } from './useQueries.ts';
import { useClockReading, useToday } from './useToday.ts';

export function useChallengeProgress(challenge: Challenge): ChallengeProgress {
  return progressIn(challenge, useWholeOutbox(), useToday(challenge));
}

export function useMyEntries(id: string, enabled: boolean): Paged<ProgressEntry> {
  return usePages('listMyEntries', { params: { id } }, { enabled });
}

/** A challenge's entries and withdrawals in the outbox, newest first. */
export function useUnsentIn(challengeId: string): OutboxItem<'entry' | 'withdrawal'>[] {
  return useWholeOutbox()
    .filter(item => isKind(item, 'entry') || isKind(item, 'withdrawal'))
    .filter(({ content }) => content.challengeId === challengeId)
    .reverse();
}

/** Undefined while the server is being asked. If it cannot be, results count as still open. */
export function useResultsFinal(challenge: Challenge, enabled: boolean): boolean | undefined {
  const canBeFinal = useClockReading(now => now >= deliveryClosesAt(challenge));
  const { data, error } = useRecord(
    'getLeaderboard',
    { params: { id: challenge.id }, query: { limit: 1 } },
    { enabled: enabled && canBeFinal },
  );
  return canBeFinal && (data?.final ?? (error ? false : undefined));
}

export async function askToWithdraw(challenge: Challenge, entry: EntrySummary): Promise<boolean> {
  const { name = 'this entry', points = 0 } = activityOf(challenge, entry) ?? {};
  const loss =
    entry.status === 'approved' ? `, and its ${countOf(points, 'point')} taken back` : '';
  const warning = lostDayWarning(challenge.id, entry.id);
  const isConfirmed = await ask({
    title: `Withdraw ${name}?`,
    message: `${warning ?? 'You can log it again.'} The entry is erased with any photo and note${loss}.`,
    icon: 'undo-variant',
    confirm: 'Withdraw',
    destructive: true,
  });
  if (!isConfirmed) {
    return false;
  }
  // The day can close while the question is open, and then its promise no longer holds.
  return warning === null && lostDayWarning(challenge.id, entry.id) !== null
    ? askToWithdraw(challenge, entry)
    : perform(() => withdrawEntry(challenge, entry));
}

export async function eraseEntryPhoto(id: string): Promise<void> {
  await call('eraseEntryPhoto', { params: { id } });
  await forgetEntryPhoto(id);
}

export function askModerator(id: string): Promise<Challenge> {
  return call('askModerator', { params: { id } }).then(cacheChallenge);
}
