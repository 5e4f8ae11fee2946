import { useNavigation } from '@react-navigation/native';
import { monthOf } from '@wlc/domain';
import type { ReactElement } from 'react';
import { PictureCard } from '../../components/challenge/PictureCard.tsx';
import { Button } from '../../components/common/Button.tsx';
import { SectionTitle } from '../../components/common/Rows.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { ScrollPage } from '../../components/common/Scrolling.tsx';
import { EmptyState, Waiting } from '../../components/common/States.tsx';
import { Badges } from '../../components/profile/Badges.tsx';
import { progressIn } from '../../services/challengeProgress.ts';
import { useHome } from '../../hooks/useHome.ts';
import { useDayTurns, useToday } from '../../hooks/useToday.ts';
import { challengesTab } from '../../routes.ts';
import { useWholeOutbox } from '../../hooks/useOutboxItems.ts';
import { formatDay } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { Attention } from './Attention.tsx';
import { Greeting } from './Greeting.tsx';
import { MyChallengeCard } from './MyChallengeCard.tsx';
import { NextActivity } from './NextActivity.tsx';
import { WaterCard } from './WaterCard.tsx';

export function HomeScreen(): ReactElement {
  const { navigate } = useNavigation();
  const home = useHome();
  const outbox = useWholeOutbox();
  const today = useToday();
  const { challenges = [], moreChallenges = 0, featured, badges = [] } = home.data ?? {};
  useDayTurns(challenges);
  const myChallenges = challenges
    .map(challenge => progressIn(challenge, outbox))
    .filter(({ status }) => status !== 'ended');
  const hasTakenPart = badges.length > 0;
  const browse = (): void =>
    navigate('Tabs', challengesTab({ view: 'monthly', month: monthOf(today) }));

  return (
    <Screen
      title="Home"
      subtitle={formatDay(today)}
      floating={<NextActivity myChallenges={myChallenges} />}
    >
      <ScrollPage onRefresh={home.refetch}>
        <Greeting />
        <Attention home={home.data} myChallenges={myChallenges} />
        {!home.data && <Waiting on={home} shape="pictures" />}
        {featured?.month === monthOf(today) && (
          <>
            <SectionTitle title="This month" />
            <PictureCard challenge={featured} />
          </>
        )}
        {myChallenges.length > 0 && <SectionTitle title="My challenges" />}
        {myChallenges.map(progress => (
          <MyChallengeCard key={progress.challenge.id} progress={progress} />
        ))}
        {moreChallenges > 0 && (
          <Button
            kind="quiet"
            label={`See ${countOf(moreChallenges, 'more challenge')}`}
            onPress={() => navigate('Tabs', challengesTab({ view: 'mine' }))}
          />
        )}
        {home.data && myChallenges.length === 0 && (
          <EmptyState
            icon="trophy-outline"
            title={hasTakenPart ? 'Join your next challenge' : 'Join your first challenge'}
            line="Small daily habits are easier with company."
            action={{ label: 'Browse challenges', onPress: browse }}
          />
        )}
        <WaterCard />
        {badges.length > 0 && (
          <>
            <SectionTitle title="Recent badges" />
            <Badges earned={badges} />
          </>
        )}
      </ScrollPage>
    </Screen>
  );
}
