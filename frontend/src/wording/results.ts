import { deliveryClosesAt, type Challenge, type Leaderboard } from '@wlc/domain';
import { formatMoment } from './dates.ts';
import { countOf } from './numbers.ts';
import { nameOf } from './people.ts';

/** Whom the pending entries wait for, a sentence for each. */
function describePending(
  { creator, creatorId }: Challenge,
  { pendingCount, pendingWith }: Leaderboard,
  readerId: string,
): string[] {
  const host =
    creatorId === readerId ? 'you' : `the creator${creator ? `, ${nameOf(creator)}` : ''}`;
  const withEither = Math.max(0, pendingWith.creator + pendingWith.moderators - pendingCount);
  const shares: [number, string][] = [
    [pendingWith.creator - withEither, ` by ${host}`],
    [withEither, ` by a moderator or ${host}`],
    [pendingWith.moderators - withEither, ' by a moderator'],
    // A reply cached by an earlier version does not say.
    [pendingCount - pendingWith.creator - pendingWith.moderators, ''],
  ];
  return shares
    .filter(([count]) => count > 0)
    .map(([count, by]) => `${countOf(count, 'entry waits', 'entries wait')} for review${by}.`);
}

/** That the results are final, or what they wait for and from whom. */
export function describeResults(
  challenge: Challenge,
  board: Leaderboard,
  reader: { id: string; now: number },
): string {
  if (board.final) {
    return 'Final results.';
  }
  const closesAt = deliveryClosesAt(challenge);
  const closing =
    reader.now < closesAt && `Entries logged offline can arrive until ${formatMoment(closesAt)}.`;
  return ['Provisional.', ...describePending(challenge, board, reader.id), closing]
    .filter(Boolean)
    .join(' ');
}
