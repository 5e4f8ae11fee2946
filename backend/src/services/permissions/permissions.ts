import { managesChallenge, outsiderRefusal, Refusal, type ChallengeOwnership } from '@wlc/domain';
import type { ChallengeRow } from '../../models/Challenge.ts';
import type { ParticipationRow } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';

type Membership = Pick<ParticipationRow, 'state'> | undefined;

export function requireModerator(caller: Caller): void {
  if (caller.role !== 'moderator') {
    throw new Refusal('forbidden', 'Only moderators can do that.');
  }
}

export function requireManager(challenge: ChallengeOwnership, caller: Caller): void {
  if (!managesChallenge(challenge, caller)) {
    throw new Refusal('forbidden', 'Only whoever manages this challenge can do that.');
  }
}

/** A private challenge does not exist for someone who has never been in it. */
export function canSeeChallenge(challenge: ChallengeRow, participation: Membership): boolean {
  return (
    challenge.deletedAt === null &&
    (challenge.visibility === 'public' || participation !== undefined)
  );
}

export function requireActive<Row extends NonNullable<Membership>>(
  participation: Row | undefined,
): asserts participation is Row {
  if (participation?.state !== 'active') {
    throw outsiderRefusal(participation?.state);
  }
}

/** Refuses whoever may not see the participant list and the leaderboard. */
export function requireListAccess(
  challenge: ChallengeOwnership,
  participation: Membership,
  caller: Caller,
): void {
  if (challenge.visibility === 'private' && !managesChallenge(challenge, caller)) {
    requireActive(participation);
  }
}

export function requireAuthorOrModerator(authorId: string, caller: Caller): void {
  if (caller.role !== 'moderator') {
    requireAuthor(authorId, caller);
  }
}

export function requireAuthor(authorId: string | null, caller: Caller): void {
  if (authorId !== caller.id) {
    throw new Refusal('forbidden', 'Only its author can do that.');
  }
}
