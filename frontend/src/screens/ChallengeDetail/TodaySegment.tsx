import { entriesInSlot, slotHolder, type Challenge } from '@wlc/domain';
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
import { perform } from '../../hooks/useAction.ts';
import { leaveChallenge } from '../../hooks/useChallenges.ts';
import type { ChallengeProgress } from '../../services/challengeProgress.ts';
import { useOutboxItems } from '../../hooks/useOutboxItems.ts';
import { formatDay } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { InviteCard } from './InviteCard.tsx';
import { Recap } from './Recap.tsx';

function Checklist({
  progress: { challenge, today, entries, canLog, left },
}: {
  progress: ChallengeProgress;
}): ReactElement {
  const { activities } = challenge;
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
      {canLog && <ProgressBar label="Logged today" value={done} of={activities.length} />}
      {activities.map(activity => (
        <ChecklistRow
          key={activity.id}
          activity={activity}
          entry={
            slotHolder(entries, activity, today) ?? entriesInSlot(entries, activity, today).at(-1)
          }
          canLog={canLog}
        />
      ))}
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
  const notSent = useOutboxItems('entry').filter(
    ({ content, failure }) => content.challengeId === id && failure !== null,
  );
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
