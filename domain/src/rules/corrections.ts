import { Refusal } from '../refusal.ts';
import { admitEntry, type EntryAttempt } from './admission.ts';
import { entriesInSlot, isDaily, type EntryStatus, type EntrySummary } from './slots.ts';

/** Why an entry cannot be withdrawn; undefined if it can. */
export function withdrawalRefusal(status: EntryStatus, resultsFinal: boolean): Refusal | undefined {
  if (resultsFinal) {
    return new Refusal('results_final');
  }
  return status === 'rejected' ? new Refusal('entry_rejected') : undefined;
}

/** A photo is kept for as long as points rest on it and a reviewer may want another look. */
export function mayErasePhoto(status: EntryStatus, resultsFinal: boolean): boolean {
  return status === 'rejected' || (status === 'approved' && resultsFinal);
}

/** Whether the slot of `entry`, one of `entries`, could be filled again if it were withdrawn now. */
export function canLogAgain(
  situation: Pick<EntryAttempt, 'challenge' | 'activity' | 'participation' | 'entries'>,
  entry: EntrySummary,
  now: number,
): boolean {
  const { activity } = situation;
  const entries = situation.entries.filter(other => other.id !== entry.id);
  const rejection = entriesInSlot(entries, activity, entry.dayDate).at(-1);
  const attempt = { ...situation, entries, hasPhoto: true, tappedAt: now, receivedAt: now };
  const ways = [
    { resubmitOf: null },
    { resubmitOf: null, forYesterday: true },
    { resubmitOf: rejection?.id ?? null },
  ];
  return ways
    .map(way => admitEntry({ ...attempt, ...way }))
    .some(
      admitted =>
        !(admitted instanceof Refusal) &&
        (!isDaily(activity) || admitted.dayDate === entry.dayDate),
    );
}
