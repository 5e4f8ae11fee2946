import { useNavigation } from '@react-navigation/native';
import { isDaily } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { isDayApproved, type ChallengeProgress } from '../../services/challengeProgress.ts';
import { DONE_GRADIENT } from '../../theme/colors.ts';

export function NextActivity({
  myChallenges,
}: {
  myChallenges: ChallengeProgress[];
}): ReactElement | null {
  const { navigate } = useNavigation();
  const running = myChallenges.filter(({ canLog }) => canLog);
  const choices = running.flatMap(({ left }) => left);
  // A daily activity is gone at midnight; a once activity can wait.
  const next = choices.find(isDaily) ?? choices[0];
  if (next) {
    return (
      <Button
        pill
        icon="plus"
        label={`Log ${next.name}`}
        onPress={() =>
          navigate('LogActivity', { challengeId: next.challengeId, activityId: next.id })
        }
      />
    );
  }
  const id = running[0]?.challenge.id;
  return id === undefined ? null : (
    <Button
      pill
      icon="check"
      stops={running.every(isDayApproved) ? DONE_GRADIENT : undefined}
      label="Today is done"
      onPress={() => navigate('ChallengeDetail', { id, segment: 'progress' })}
    />
  );
}
