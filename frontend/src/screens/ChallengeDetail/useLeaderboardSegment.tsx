import { useNavigation } from '@react-navigation/native';
import { spanOfWeek, weekCount, weekOf, type LeaderboardRow } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/common/Button.tsx';
import { Chips } from '../../components/common/Choices.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import type { ListContent } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import type { ChallengeProgress } from '../../services/challengeProgress.ts';
import { useLeaderboard, type LeaderboardView } from '../../hooks/useLeaderboard.ts';
import { reviewsMember } from '../../services/reviewing.ts';
import { serverNow } from '../../services/serverClock.ts';
import { formatSpan } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { describeResults } from '../../wording/results.ts';
import { RankRow } from './RankRow.tsx';

export function useLeaderboardSegment(
  { challenge, today }: ChallengeProgress,
  isShown: boolean,
): ListContent<LeaderboardRow> & { pinned: ReactElement | undefined; isAroundMe: boolean } {
  const { navigate } = useNavigation();
  const account = useAccount();
  const [view, setView] = useState<LeaderboardView>({ week: undefined, aroundMe: false });
  const { firstPage, loadEarlier, ...pages } = useLeaderboard(challenge.id, view, isShown);
  const weeksBegun = Math.max(0, Math.min(weekCount(challenge), weekOf(challenge, today)));
  const periods = [
    { value: undefined, label: 'Whole challenge' },
    ...Array.from({ length: weeksBegun }, (_, index) => ({
      value: index + 1,
      label: `Week ${index + 1}`,
    })),
  ];
  const me = firstPage?.me;
  const awaited = challenge.me?.pendingPoints ?? 0;
  const basis = `${view.week ? `${formatSpan(spanOfWeek(challenge, view.week))}. ` : ''}Approved points count, and equal scores share a rank.${awaited > 0 ? ` Your ${countOf(awaited, 'point')} awaiting review will count once approved.` : ''}`;

  return {
    pages,
    isAroundMe: view.aroundMe,
    keyOf: row => row.userId,
    render: row => (
      <RankRow
        row={row}
        isMe={row.userId === account.id}
        isCreator={row.userId === challenge.creatorId}
        onOpen={
          reviewsMember(account, challenge, row.userId)
            ? () => navigate('MemberMonth', { challengeId: challenge.id, userId: row.userId })
            : undefined
        }
      />
    ),
    empty: (
      <EmptyState
        icon="podium"
        title="Nobody here yet"
        line="Whoever joins first leads the board."
      />
    ),
    header: (
      <>
        <Chips
          label="Period"
          options={periods}
          value={view.week}
          onChange={week => setView({ ...view, week })}
        />
        {firstPage && (
          <Notice
            tone={firstPage.final ? 'success' : 'neutral'}
            text={`${describeResults(challenge, firstPage, { id: account.id, now: serverNow() })} ${basis}`}
          />
        )}
        {loadEarlier && (
          <Button kind="quiet" icon="chevron-up" label="Show higher ranks" onPress={loadEarlier} />
        )}
      </>
    ),
    pinned: me ? (
      <Row>
        <Column grow>
          <RankRow row={me} isMe isPinned />
        </Column>
        <IconButton
          filled
          icon={view.aroundMe ? 'format-vertical-align-top' : 'crosshairs-gps'}
          label={view.aroundMe ? 'Back to the top' : 'People around me'}
          onPress={() => setView({ ...view, aroundMe: !view.aroundMe })}
        />
      </Row>
    ) : undefined,
  };
}
