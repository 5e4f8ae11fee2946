export const ROLES = ['member', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const VISIBILITIES = ['public', 'private'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

interface Owned {
  visibility: Visibility;
  creatorId: string | null;
}

/** Who, beside its owner, sees and reviews a proof. */
export type ProofAudience = 'creator' | 'moderators';

export function managesChallenge(challenge: Owned, user: { id: string; role: Role }): boolean {
  return challenge.visibility === 'public'
    ? user.role === 'moderator'
    : challenge.creatorId === user.id;
}

/** `creatorId` is null once the creator's account is deleted, and moderators take over. */
export function proofAudience({ visibility, creatorId }: Owned, memberId: string): ProofAudience {
  return visibility === 'private' && creatorId !== null && creatorId !== memberId
    ? 'creator'
    : 'moderators';
}
