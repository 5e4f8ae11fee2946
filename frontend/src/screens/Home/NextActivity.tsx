import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import type { Standing } from '../../services/standing.ts';
import { DONE_GRADIENT } from '../../theme/colors.ts';

export function NextActivity({ standings }: { standings: Standing[] }): ReactElement | null {
  const { navigate } = useNavigation();
  const running = standings.filter(({ canLog }) => canLog);
  const choices = running.flatMap(({ left }) => left);
  // A daily activity is gone at midnight; a once activity can wait.
  const next = choices.find(({ frequency }) => frequency === 'daily') ?? choices[0];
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
      stops={DONE_GRADIENT}
      label="Today is done"
      onPress={() => navigate('ChallengeDetail', { id, segment: 'progress' })}
    />
  );
}
