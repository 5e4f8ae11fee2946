import { mayReview, proofAudience, type ChallengeOwnership, type Role } from '@wlc/domain';

/** Whether a member's entries in a challenge come to this user for review. */
export function reviewsMember(
  user: { id: string; role: Role },
  challenge: ChallengeOwnership,
  userId: string,
): boolean {
  return mayReview(user, { ...challenge, userId, audience: proofAudience(challenge, userId) });
}
