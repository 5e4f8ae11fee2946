import { useNavigation } from '@react-navigation/native';
import { isDaily, type Challenge } from '@wlc/domain';
import type { ReactElement } from 'react';
import { ChecklistRow } from '../../components/challenge/ChecklistRow.tsx';
import { DayTurnNote } from '../../components/challenge/DayTurnNote.tsx';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { ProgressBar } from '../../components/common/ProgressBar.tsx';
import { Text } from '../../components/common/Text.tsx';
import { OutboxCard } from '../../components/outbox/OutboxCard.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { perform } from '../../hooks/useAction.ts';
import { leaveChallenge } from '../../hooks/useChallenges.ts';
import { useUnsentIn } from '../../hooks/useEntries.ts';
import {
  isDayApproved,
  isOnlyHosting,
  openYesterday,
  todaysEntry,
  type ChallengeProgress,
} from '../../services/challengeProgress.ts';
import { formatDay } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { AskModerator } from './AskModerator.tsx';
import { InviteCard } from './InviteCard.tsx';
import { Recap, ResultNotice } from './Recap.tsx';

function Checklist({ progress }: { progress: ChallengeProgress }): ReactElement {
  const { navigate } = useNavigation();
  const { challenge, today, canLog, left } = progress;
  const { activities } = challenge;
  // A once activity can as well be logged today.
  const missed = openYesterday(progress).find(isDaily);
  const done = activities.length - left.length;
  return (
    <Card>
      <Row>
        <Text role="heading" variant="section" grow>
          {canLog ? formatDay(today) : 'Activities'}
        </Text>
        <Text variant="label" color="accent">
          {canLog ? `${done}/${activities.length}` : countOf(challenge.possiblePoints, 'point')}
        </Text>
      </Row>
      {canLog && (
        <ProgressBar
          label="Logged today"
          value={done}
          of={activities.length}
          isConfirmed={isDayApproved(progress)}
        />
      )}
      {activities.map(activity => (
        <ChecklistRow
          key={activity.id}
          challenge={challenge}
          activity={activity}
          entry={todaysEntry(progress, activity)}
          canLog={canLog}
        />
      ))}
      {missed && (
        <Button
          kind="quiet"
          label="Log for yesterday"
          onPress={() =>
            navigate('LogActivity', {
              challengeId: challenge.id,
              activityId: missed.id,
              day: 'yesterday',
            })
          }
        />
      )}
    </Card>
  );
}

function LeaveButton({ challenge: { id, visibility } }: { challenge: Challenge }): ReactElement {
  const way = visibility === 'private' ? ' with the invite code' : '';
  const question = {
    title: 'Leave this challenge?',
    message: `You drop off the leaderboard and the chat. Your points stay, and you can rejoin${way} until it ends.`,
    icon: 'exit-run',
    confirm: 'Leave',
    destructive: true,
  } as const;
  return (
    <Button
      kind="quiet"
      label="Leave challenge"
      onPress={() => perform(() => leaveChallenge(id), { question })}
    />
  );
}

export function TodaySegment({ progress }: { progress: ChallengeProgress }): ReactElement {
  const { challenge, status } = progress;
  const { id, title, inviteCode, me } = challenge;
  const notSent = useUnsentIn(id).filter(({ failure }) => failure !== null);
  const isHost = isOnlyHosting(challenge, useAccount().id);
  const isOpen = status !== 'ended';
  return (
    <>
      {me?.state === 'removed' && (
        <Notice
          tone="warning"
          icon="account-off-outline"
          text="You were removed from this challenge. Your entries and points stay."
        />
      )}
      {isHost && (
        <Notice icon="crown-outline" text="You host this challenge without taking part." />
      )}
      {isHost && !isOpen && <ResultNotice challenge={challenge} />}
      <AskModerator challenge={challenge} />
      {notSent.map(item => (
        <OutboxCard key={item.id} item={item} />
      ))}
      {!isOpen && me?.state === 'active' ? (
        <Recap challenge={challenge} me={me} />
      ) : (
        <Checklist progress={progress} />
      )}
      {isOpen && <DayTurnNote challenge={challenge} />}
      {isOpen && inviteCode !== null && <InviteCard title={title} code={inviteCode} />}
      {isOpen && me?.state === 'active' && <LeaveButton challenge={challenge} />}
    </>
  );
}
