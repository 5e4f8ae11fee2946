import type { ReactElement } from 'react';
import { Avatar } from '../../components/common/Avatar.tsx';
import { Column } from '../../components/common/Layout.tsx';
import { Pill } from '../../components/common/Pill.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { Text } from '../../components/common/Text.tsx';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { PostCard } from '../../components/posts/PostCard.tsx';
import { Badges } from '../../components/profile/Badges.tsx';
import { useAccount, usePublicProfile } from '../../hooks/useAccount.ts';
import { useFeed } from '../../hooks/usePosts.ts';
import type { ScreenProps } from '../../routes.ts';
import { nameOf } from '../../wording/people.ts';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { id } = route.params;
  const profile = usePublicProfile(id);
  const posts = useFeed('listUserPosts', id);
  const title = useAccount().id === id ? 'My posts' : 'Member';
  const { data: member } = profile;
  if (!member) {
    return <WaitingScreen title={title} on={profile} />;
  }
  return (
    <Screen title={title}>
      <PagedList
        pages={posts}
        keyOf={post => post.id}
        render={post => <PostCard post={post} />}
        header={
          <>
            <Column centred gap="sm">
              <Avatar person={member} size={80} />
              <Text variant="title" centred>
                {nameOf(member)}
              </Text>
              <Pill tone="info" icon="star-four-points" label={`Level ${member.level}`} />
            </Column>
            {member.badges.length > 0 && <Badges earned={member.badges} />}
          </>
        }
        empty={
          <EmptyState
            icon="post-outline"
            title="No posts yet"
            line="Posts in groups appear here."
          />
        }
      />
    </Screen>
  );
}
