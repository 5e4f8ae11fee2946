import type { Challenge } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/common/Button.tsx';
import { Segments } from '../../components/common/Choices.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList, type ListContent } from '../../components/common/Scrolling.tsx';
import { Text } from '../../components/common/Text.tsx';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useChallenge } from '../../hooks/useChallenges.ts';
import { useChallengeProgress } from '../../hooks/useEntries.ts';
import type { Paged } from '../../hooks/useQueries.ts';
import type { DetailSegment, ScreenProps } from '../../routes.ts';
import { isOnlyHosting } from '../../services/challengeProgress.ts';
import { showMenu } from '../../store/overlays.ts';
import { Overview } from './Overview.tsx';
import { TodaySegment } from './TodaySegment.tsx';
import { useChallengeMenu } from './useChallengeMenu.ts';
import { useLeaderboardSegment } from './useLeaderboardSegment.tsx';
import { useMainAction } from './useMainAction.tsx';
import { useProgressSegment } from './useProgressSegment.tsx';

const NO_ROWS: Paged<never> = {
  data: [],
  error: null,
  hasMore: false,
  isLoadingMore: false,
  loadMore: () => undefined,
  refetch: () => Promise.resolve(),
};

/** Lets one list show any segment's rows, so that the segments above them keep their focus. */
function asElements<Item>({
  pages,
  keyOf,
  render,
  ...rest
}: ListContent<Item>): ListContent<{ key: string; draw: () => ReactElement }> {
  return {
    ...rest,
    pages: {
      ...pages,
      data: pages.data?.map(item => ({ key: keyOf(item), draw: () => render(item) })),
    },
    keyOf: row => row.key,
    render: row => row.draw(),
  };
}

function Detail({
  challenge,
  refetch,
  opening,
}: {
  challenge: Challenge;
  refetch: () => Promise<unknown>;
  opening: DetailSegment;
}): ReactElement {
  const progress = useChallengeProgress(challenge);
  const [segment, setSegment] = useState(opening);
  const myEntries = useProgressSegment(progress, segment === 'progress');
  const { pinned, isAroundMe, ...leaderboard } = useLeaderboardSegment(
    progress,
    segment === 'leaderboard',
  );
  const actions = useChallengeMenu(progress);
  const { header, pages, ...list } = {
    today: () =>
      asElements({
        pages: NO_ROWS,
        keyOf: String,
        render: () => <></>,
        header: <TodaySegment progress={progress} />,
      }),
    progress: () => asElements(myEntries),
    leaderboard: () => asElements(leaderboard),
  }[segment]();
  const hasProgress = !isOnlyHosting(challenge, useAccount().id) && challenge.me !== null;
  const segments = [
    { value: 'today', label: progress.status === 'ended' ? 'Recap' : 'Today' },
    ...(hasProgress ? [{ value: 'progress', label: 'Progress' } as const] : []),
    { value: 'leaderboard', label: 'Leaderboard' },
  ] as const;
  const mainAction = useMainAction(progress);
  const myRow = segment === 'leaderboard' && pinned;

  return (
    <Screen
      title="Challenge"
      actions={
        <IconButton
          icon="dots-horizontal"
          label="Challenge options"
          onPress={() => showMenu(challenge.title, actions)}
        />
      }
      footer={
        (myRow || mainAction) && (
          <>
            {myRow}
            {mainAction}
          </>
        )
      }
    >
      <PagedList
        // A jump starts at the top of its own list.
        key={String(isAroundMe)}
        {...list}
        pages={{ ...pages, refetch: () => Promise.all([refetch(), pages.refetch()]) }}
        header={
          <>
            {segment === 'today' ? (
              <Overview progress={progress} />
            ) : (
              <Text role="heading" variant="title" numberOfLines={1}>
                {challenge.title}
              </Text>
            )}
            <Segments label="Challenge" options={segments} value={segment} onChange={setSegment} />
            {header}
          </>
        }
      />
    </Screen>
  );
}

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>): ReactElement {
  const { id, segment } = route.params;
  const challenge = useChallenge(id);
  const opening = segment === 'progress' || segment === 'leaderboard' ? segment : 'today';
  return challenge.data ? (
    <Detail key={id} challenge={challenge.data} refetch={challenge.refetch} opening={opening} />
  ) : (
    <WaitingScreen title="Challenge" on={challenge} />
  );
}
