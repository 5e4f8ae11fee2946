import { managesChallenge } from '@wlc/domain';
import type { ReactElement } from 'react';
import { OnlyFor } from '../../components/common/NotForYou.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useMyChallenges } from '../../hooks/useChallenges.ts';

function NothingToReview(): ReactElement {
  return (
    <EmptyState
      icon="check-decagram-outline"
      title="Nothing to review"
      line="New proofs appear here as they arrive."
    />
  );
}

/** No proof will ever arrive for a member who has created no challenge. */
function EmptyMemberQueue(): ReactElement {
  const account = useAccount();
  const managesNone = useMyChallenges().data?.every(mine => !managesChallenge(mine, account));
  return managesNone ? (
    <OnlyFor audience="moderators and the creators of private challenges" />
  ) : (
    <NothingToReview />
  );
}

export function EmptyQueue(): ReactElement {
  return useAccount().role === 'moderator' ? <NothingToReview /> : <EmptyMemberQueue />;
}
