import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AddButton } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { GroupSummary } from '../../components/posts/GroupSummary.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useGroups } from '../../hooks/useGroups.ts';
import { countOf } from '../../wording/numbers.ts';

export function GroupsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const isModerator = useAccount().role === 'moderator';
  return (
    <Screen
      title="Groups"
      subtitle="Swap recipes, routes and encouragement"
      floating={
        isModerator && <AddButton label="New group" onPress={() => navigate('GroupEditor')} />
      }
    >
      <PagedList
        pages={useGroups()}
        keyOf={({ id }) => id}
        render={group => (
          <Card
            label={`${group.name}, ${countOf(group.memberCount, 'member')}${group.joined ? ', joined' : ''}`}
            onPress={() => navigate('GroupFeed', { id: group.id })}
          >
            <GroupSummary group={group} folded />
          </Card>
        )}
        empty={
          <EmptyState
            icon="account-group-outline"
            title="No groups yet"
            line={
              isModerator
                ? 'Publish the first one with the + button.'
                : 'They appear here when a moderator publishes them.'
            }
          />
        }
      />
    </Screen>
  );
}
