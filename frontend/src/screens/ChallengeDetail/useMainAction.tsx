import { useNavigation } from '@react-navigation/native';
import type { Challenge } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Text } from '../../components/common/Text.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { changeChallenge, joinByCode } from '../../hooks/useChallenges.ts';
import type { ChallengeProgress } from '../../services/challengeProgress.ts';
import { challengesTab } from '../../routes.ts';
import { lateJoinNote } from './completion.ts';

/** What is pinned at the foot: Log activity or Join, when either is possible. */
export function useMainAction(progress: ChallengeProgress): ReactElement | null {
  const { navigate } = useNavigation();
  const action = useAction();
  const { challenge, status, canLog } = progress;
  const { id, me, inviteCode } = challenge;
  if (canLog) {
    return (
      <Button
        icon="plus"
        label="Log activity"
        onPress={() => navigate('LogActivity', { challengeId: id })}
      />
    );
  }
  if (status === 'ended' || (me && me.state !== 'left')) {
    return null;
  }
  if (challenge.visibility === 'private' && inviteCode === null) {
    return (
      <Button
        kind="plain"
        label="Rejoin with a code"
        onPress={() => navigate('Tabs', challengesTab(undefined))}
      />
    );
  }
  const note = lateJoinNote(progress);
  const join = (): Promise<Challenge> =>
    inviteCode === null ? changeChallenge('joinChallenge', id) : joinByCode(inviteCode);
  return (
    <>
      {note !== null && (
        <Text variant="caption" centred>
          {note}
        </Text>
      )}
      <Button
        label={me ? 'Rejoin' : 'Join'}
        busy={action.isBusy}
        onPress={() => action.perform(join, { done: 'You are in. Good luck!' })}
      />
    </>
  );
}
