import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../components/common/Notice.tsx';
import { recentRejections, type ChallengeProgress } from '../../services/challengeProgress.ts';
import { countOf } from '../../wording/numbers.ts';

export function RejectionNotice({
  progress,
}: {
  progress: ChallengeProgress;
}): ReactElement | null {
  const { navigate } = useNavigation();
  const { challenge, rejections } = progress;
  const count = recentRejections(progress).length;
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
