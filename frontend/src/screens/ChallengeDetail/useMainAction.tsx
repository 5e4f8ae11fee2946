import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Text } from '../../components/common/Text.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useAction } from '../../hooks/useAction.ts';
import { changeChallenge } from '../../hooks/useChallenges.ts';
import { isOnlyHosting, type ChallengeProgress } from '../../services/challengeProgress.ts';
import { challengesTab } from '../../routes.ts';
import { lateJoinNote } from './completion.ts';

/** What is pinned at the foot: Log activity or Join, when either is possible. */
export function useMainAction(progress: ChallengeProgress): ReactElement | null {
  const { navigate } = useNavigation();
  const action = useAction();
  const { challenge, status, canLog } = progress;
  const { id, me, creatorId } = challenge;
  const myId = useAccount().id;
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
  if (challenge.visibility === 'private' && creatorId !== myId) {
    return (
      <Button
        kind="plain"
        label="Rejoin with a code"
        onPress={() => navigate('Tabs', challengesTab(undefined))}
      />
    );
  }
  const note = lateJoinNote(progress);
  const wayBack = isOnlyHosting(challenge, myId) ? 'Take part' : 'Rejoin';
  return (
    <>
      {note !== null && (
        <Text variant="caption" centred>
          {note}
        </Text>
      )}
      <Button
        label={me ? wayBack : 'Join'}
        busy={action.isBusy}
        onPress={() =>
          action.perform(() => changeChallenge('joinChallenge', id), {
            done: 'You are in. Good luck!',
          })
        }
      />
    </>
  );
}
