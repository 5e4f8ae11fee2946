import { useNavigation } from '@react-navigation/native';
import type { Group } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Button, IconButton } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { OutboxCard } from '../../components/outbox/OutboxCard.tsx';
import { GroupSummary } from '../../components/posts/GroupSummary.tsx';
import { PostCard } from '../../components/posts/PostCard.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { perform, useAction } from '../../hooks/useAction.ts';
import { deleteGroup, setMembership, useGroup } from '../../hooks/useGroups.ts';
import { useOutboxItems } from '../../hooks/useOutboxItems.ts';
import { useFeed } from '../../hooks/usePosts.ts';
import type { ScreenProps } from '../../routes.ts';
import type { Question } from '../../store/overlays.ts';

function deletionQuestion({ name }: Group): Question {
  return {
    title: `Delete ${name}?`,
    message: 'All its posts and comments are deleted for everyone. This cannot be undone.',
    icon: 'trash-can-outline',
    confirm: 'Delete',
    destructive: true,
  };
}

export function GroupFeedScreen({ route }: ScreenProps<'GroupFeed'>): ReactElement {
  const { id } = route.params;
  const { navigate, goBack } = useNavigation();
  const isModerator = useAccount().role === 'moderator';
  const group = useGroup(id).data;
  const feed = useFeed('listGroupPosts', id);
  const action = useAction();
  const unsent = useOutboxItems('post').filter(
    item => item.content.groupId === id && !feed.data?.some(post => post.id === item.id),
  );
  return (
    <Screen
      title="Group"
      actions={
        isModerator &&
        group && (
          <Row gap="none">
            <IconButton
              icon="pencil-outline"
              label="Edit group"
              onPress={() => navigate('GroupEditor', { id })}
            />
            <IconButton
              icon="trash-can-outline"
              label="Delete group"
              onPress={() =>
                perform(() => deleteGroup(id).then(goBack), {
                  question: deletionQuestion(group),
                  done: 'Group deleted.',
                })
              }
            />
          </Row>
        )
      }
      floating={
        group?.joined && (
          <Button
            pill
            icon="pencil-plus-outline"
            label="New post"
            onPress={() => navigate('PostEditor', { groupId: id })}
          />
        )
      }
    >
      <PagedList
        skeleton="pictures"
        pages={feed}
        keyOf={post => post.id}
        render={post => <PostCard post={post} />}
        header={
          <>
            {group && (
              <Card>
                <GroupSummary group={group} />
                <Button
                  kind={group.joined ? 'quiet' : 'main'}
                  label={group.joined ? 'Leave group' : 'Join group'}
                  busy={action.isBusy}
                  onPress={() => action.perform(() => setMembership(group, !group.joined))}
                />
              </Card>
            )}
            {unsent.map(item => (
              <OutboxCard key={item.id} item={item} />
            ))}
          </>
        }
        empty={
          unsent.length > 0 ? undefined : (
            <EmptyState
              icon="post-outline"
              title="No posts yet"
              line={
                group?.joined
                  ? 'Be the first to share something.'
                  : 'Join the group to write the first one.'
              }
            />
          )
        }
      />
    </Screen>
  );
}
