import { managesChallenge, type Participant } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { Segments } from '../../components/common/Choices.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { Byline } from '../../components/posts/Byline.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { perform } from '../../hooks/useAction.ts';
import { changeParticipant, useChallenge, useParticipants } from '../../hooks/useChallenges.ts';
import type { ScreenProps } from '../../routes.ts';
import type { MenuAction } from '../../store/overlays.ts';
import { formatMoment } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { nameOf } from '../../wording/people.ts';

function actionFor(challengeId: string, participant: Participant): MenuAction {
  const name = nameOf(participant);
  const question = {
    title: `Remove ${name}?`,
    message:
      'They drop off the leaderboard and the chat, and cannot rejoin until you readmit them.',
    icon: 'account-remove-outline',
    confirm: 'Remove',
    destructive: true,
  } as const;
  return participant.state === 'removed'
    ? {
        label: 'Readmit',
        icon: 'account-check-outline',
        run: () =>
          perform(() => changeParticipant('readmitParticipant', challengeId, participant.userId), {
            done: `${name} may join again.`,
          }),
      }
    : {
        label: 'Remove',
        icon: question.icon,
        destructive: true,
        run: () =>
          perform(() => changeParticipant('removeParticipant', challengeId, participant.userId), {
            question,
            done: `${name} has been removed.`,
          }),
      };
}

export function ParticipantsScreen({ route }: ScreenProps<'Participants'>): ReactElement {
  const { id } = route.params;
  const account = useAccount();
  const challenge = useChallenge(id).data;
  const [state, setState] = useState<'active' | 'removed'>('active');
  const isManager = challenge !== undefined && managesChallenge(challenge, account);
  return (
    <Screen title="Participants">
      <PagedList
        pages={useParticipants(id, state)}
        keyOf={({ userId }) => userId}
        header={
          isManager && (
            <Segments
              label="Participants"
              value={state}
              onChange={setState}
              options={[
                { value: 'active', label: 'Active' },
                { value: 'removed', label: 'Removed' },
              ]}
            />
          )
        }
        render={participant => (
          <Byline
            person={{ ...participant, id: participant.userId }}
            detail={`${countOf(participant.score, 'point')} · joined ${formatMoment(participant.joinedAt)}`}
            menu={
              isManager && participant.userId !== account.id
                ? { title: nameOf(participant), actions: [actionFor(id, participant)] }
                : undefined
            }
          />
        )}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title="Nobody here"
            line={
              state === 'active' ? 'People appear here as they join.' : 'Nobody has been removed.'
            }
          />
        }
      />
    </Screen>
  );
}
