import { VISIBILITIES, type ChallengeOwnership, type Role, type Visibility } from './roles.ts';

// Who reviews an entry. Its audience names the queues that it goes to, a user reads some queues,
// and everything else follows from those two. A creator's queue is named by their id, and the
// moderators' two by the challenge's visibility. The database stores these names.

/** Who, beside its owner, sees and reviews a proof. Only its owner can make it `both`. */
export const PROOF_AUDIENCES = ['creator', 'moderators', 'both'] as const;
export type ProofAudience = (typeof PROOF_AUDIENCES)[number];

/** An entry's owner and audience, with its challenge's visibility and creator. */
export interface ReviewSubject extends ChallengeOwnership {
  userId: string;
  audience: ProofAudience;
}

interface Reviewer {
  id: string;
  role: Role;
}

export const OVERDUE_AFTER_MS = 168 * 60 * 60_000;

/** The audience of a member's new entry, and of a pending one until they ask a moderator. */
export function proofAudience(
  { visibility, creatorId }: ChallengeOwnership,
  memberId: string,
): ProofAudience {
  return visibility === 'private' && creatorId !== null && creatorId !== memberId
    ? 'creator'
    : 'moderators';
}

/** The queues of an entry. One that a deleted creator decided has none: only its owner sees it. */
export function entryQueues({ audience, visibility, creatorId }: ReviewSubject): string[] {
  return [
    ...(audience !== 'moderators' && creatorId !== null ? [creatorId] : []),
    ...(audience === 'creator' ? [] : [visibility]),
  ];
}

/** The queues that a user reads, for all challenges or for those of one visibility. */
export function reviewerQueues({ id, role }: Reviewer, only?: Visibility): string[] {
  const visibilities: readonly Visibility[] = only ? [only] : VISIBILITIES;
  return [
    ...(role === 'moderator' ? visibilities : []),
    ...(visibilities.includes('private') ? [id] : []),
  ];
}

/** Whether a user may see and decide someone's entry, whatever its status. */
export function mayReview(user: Reviewer, entry: ReviewSubject): boolean {
  const queues = reviewerQueues(user);
  return entry.userId !== user.id && entryQueues(entry).some(queue => queues.includes(queue));
}

/** Which of one member's entries in a challenge a user may see. */
export function audiencesOpenTo(
  user: Reviewer,
  member: Omit<ReviewSubject, 'audience'>,
): ProofAudience[] {
  return PROOF_AUDIENCES.filter(audience => mayReview(user, { ...member, audience }));
}
