import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../components/common/Notice.tsx';
import { serverNow } from '../../services/serverClock.ts';
import type { ChallengeProgress } from '../../services/challengeProgress.ts';
import { countOf } from '../../wording/numbers.ts';

const FINAL_SHOWN_FOR_MS = 3 * 24 * 60 * 60_000;

/** Shown while a rejection can be answered, and for a few days after one that cannot. */
export function RejectionNotice({
  progress: { challenge, entries, rejections },
}: {
  progress: ChallengeProgress;
}): ReactElement | null {
  const { navigate } = useNavigation();
  const final = entries.filter(
    entry =>
      entry.status === 'rejected' &&
      entry.resubmittedLater &&
      !rejections.includes(entry) &&
      serverNow() - Date.parse(entry.reviewedAt ?? '') < FINAL_SHOWN_FOR_MS,
  );
  const count = rejections.length + final.length;
  return count === 0 ? null : (
    <Notice
      tone="warning"
      icon="camera-retake-outline"
      text={`${countOf(count, 'proof was', 'proofs were')} rejected in ${challenge.title}.${rejections.length > 0 ? ' You can try again.' : ''}`}
      action={{
        label: 'See why',
        onPress: () => navigate('ChallengeDetail', { id: challenge.id, segment: 'progress' }),
      }}
    />
  );
}
