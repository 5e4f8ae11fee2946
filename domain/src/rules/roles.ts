export const ROLES = ['member', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const VISIBILITIES = ['public', 'private'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export interface ChallengeOwnership {
  visibility: Visibility;
  /** Null once the creator's account is deleted. */
  creatorId: string | null;
}

export function hostsChallenge(challenge: ChallengeOwnership, userId: string): boolean {
  return challenge.visibility === 'private' && challenge.creatorId === userId;
}

export function managesChallenge(
  challenge: ChallengeOwnership,
  user: { id: string; role: Role },
): boolean {
  return challenge.visibility === 'public'
    ? user.role === 'moderator'
    : challenge.creatorId === user.id;
}
