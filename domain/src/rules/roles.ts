import type { Account } from '../schemas/account.ts';
import type { Challenge } from '../schemas/challenge.ts';

type Owned = Pick<Challenge, 'visibility' | 'creatorId'>;

/** Who, beside its owner, sees and reviews a proof. */
export type ProofAudience = 'creator' | 'moderators';

export function managesChallenge(challenge: Owned, user: Pick<Account, 'id' | 'role'>): boolean {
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
