import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PublishReminder } from '../../components/challenge/PublishReminder.tsx';
import { Card } from '../../components/common/Card.tsx';
import { LinkRow, SectionTitle } from '../../components/common/Rows.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { ScrollPage } from '../../components/common/Scrolling.tsx';
import { useHome } from '../../hooks/useHome.ts';
import { challengesTab } from '../../routes.ts';
import { countOf } from '../../wording/numbers.ts';

export function ModeratorScreen(): ReactElement {
  const { navigate } = useNavigation();
  const home = useHome().data;
  return (
    <Screen title="Moderator mode">
      <ScrollPage>
        {home?.monthToPublish && <PublishReminder month={home.monthToPublish} />}
        <SectionTitle title="Review" />
        <Card>
          <LinkRow
            icon="check-decagram-outline"
            label="Validation queue"
            detail={home && `${countOf(home.toReview, 'proof')} waiting`}
            onPress={() => navigate('ValidationQueue')}
          />
          <LinkRow
            icon="flag-outline"
            label="Reports"
            detail="Posts, comments, messages, profiles and challenges"
            onPress={() => navigate('Reports')}
          />
          <LinkRow
            icon="account-lock-outline"
            label="Suspended members"
            onPress={() => navigate('Suspensions')}
          />
        </Card>
        <SectionTitle title="Publish" />
        <Card>
          <LinkRow
            icon="trophy-outline"
            label="New monthly challenge"
            onPress={() => navigate('ChallengeEditor', { visibility: 'public' })}
          />
          <LinkRow
            icon="calendar-edit-outline"
            label="Manage monthly challenges"
            detail="Open one to edit, feature, copy or delete it"
            onPress={() => navigate('Tabs', challengesTab({ view: 'monthly' }))}
          />
          <LinkRow
            icon="account-group-outline"
            label="New group"
            detail="Edit or delete a group from its feed"
            onPress={() => navigate('GroupEditor')}
          />
        </Card>
      </ScrollPage>
    </Screen>
  );
}
